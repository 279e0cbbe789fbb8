import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { tell } from '../../../components/overlay/dialogs';
import { showFailure } from '../../../components/overlay/toasts';
import { Tappable } from '../../../components/Tappable';
import { useInstallation } from '../../../state/installation';

const ASKING = 'This browser may clear logs that are not sent yet. Tap to install the app, which keeps them.';
const BY_HAND = [
  'On Android, open the browser’s menu and choose Add to Home screen.',
  'On an iPhone, tap Share, then Add to Home Screen. The app there starts empty, so send your logs from here first, then sign in there.',
].join('\n\n');

export function InstallNotice(): ReactElement | null {
  const { isWanted, offer } = useInstallation();
  if (!isWanted) return null;

  const install = (): void => void (offer?.() ?? tell('Install the app', BY_HAND)).catch(showFailure);
  return (
    <Tappable aria-label={ASKING} onPress={install}>
      <Notice icon="download" message={ASKING} />
    </Tappable>
  );
}
