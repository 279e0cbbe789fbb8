import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../../state/account';
import { recoverPendingCapture } from '../../../state/capture';
import { explainCaptureFailure } from './explainCaptureFailure';

/** Takes the user back to their issue, with its photo, after Android ended the app behind the camera. */
export function useCaptureRecovery(): void {
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    function recover(): void {
      recoverPendingCapture(account).then((logId) => {
        if (logId) navigation.navigate('LogEditor', { logId, section: 'issues' });
      }, explainCaptureFailure);
    }
    recover();
    // The camera's result can reach the app after its first screen is drawn.
    const watching = AppState.addEventListener('change', (state) => state === 'active' && recover());
    return () => watching.remove();
  }, [account, navigation]);
}
