import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { showFailure } from '../../components/overlay/toasts';
import { takeOverEarlierAccount, useEarlierLogs } from '../../state/session';
import { plural } from '../../utils/plural';

const WITH_LOGS =
  'The account has been made again since. Sending moves them into this one, with their files, the roster and the schedule. Emails that went before do not go again.';

/** Offers what the phone holds of an account that had this email before. `dismissible` hides it until the next start. */
export function EarlierAccountNotice({ dismissible = false }: { dismissible?: boolean }): ReactElement | null {
  const [dismissed, setDismissed] = useState(false);
  const logs = useEarlierLogs();
  if (logs === undefined || dismissed) return null;

  return (
    <Notice
      tone="warning"
      title={`This phone holds ${logs > 0 ? plural(logs, 'log') : 'the settings'} of an earlier account with this email`}
      message={logs > 0 ? WITH_LOGS : 'Sending moves them into this account, with the roster and the schedule.'}
    >
      <ButtonRow>
        <Button label="Send them" onPress={() => void takeOverEarlierAccount().catch(showFailure)} />
        {dismissible && <Button label="Not now" variant="secondary" onPress={() => setDismissed(true)} />}
      </ButtonRow>
    </Notice>
  );
}
