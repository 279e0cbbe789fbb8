import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { tell } from '../../../components/overlay/dialogs';
import { useAccount } from '../../../state/account';
import { abandonCapture, recoverCapture, type Recovery } from '../../../state/capture';
import { explainCaptureFailure } from './explainCaptureFailure';
import { offerHeldVideo } from './offerHeldVideo';

/** Takes the user back to their issue, with what they captured, after the app was ended during the capture. */
export function useCaptureRecovery(): void {
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    function show({ source, logId, wasKept }: Recovery): void {
      if (logId) navigation.navigate('LogEditor', { logId, section: 'issues' });
      const title = 'The app closed during a recording';
      if (!wasKept) void tell(title, 'The recording could not be kept. Record it again if you can.');
      else if (source === 'audio') void tell(title, 'What was recorded until then is attached to its issue.');
    }

    function recover(): void {
      recoverCapture(account, offerHeldVideo(account)).then((found) => found && show(found), explainCaptureFailure);
    }

    abandonCapture();
    // Behind a camera that is still open, its file is not finished.
    if (AppState.currentState !== 'background') recover();
    const watching = AppState.addEventListener('change', (state) => state === 'active' && recover());
    return () => watching.remove();
  }, [account, navigation]);
}
