import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../state/account';
import { useFirstPull, useUnreadableCount } from '../../../state/logs';
import { plural } from '../../../utils/plural';
import { EarlierAccountNotice } from '../../outbox/EarlierAccountNotice';

/** Says so when the list may lack logs that the server has. */
export function PullNotices(): ReactElement {
  const { runner } = useAccount();
  const firstPull = useFirstPull();
  const unreadable = useUnreadableCount();
  return (
    <>
      <EarlierAccountNotice dismissible />
      {firstPull === 'loading' && (
        <Notice
          icon="cloud-download-outline"
          title="Fetching your logs…"
          message="You can start a new one meanwhile."
        />
      )}
      {firstPull === 'failed' && (
        <Notice
          tone="warning"
          title="Your earlier logs have not all been fetched"
          message="They come once the server can be reached. You can start a new one meanwhile."
        >
          <Button label="Refresh" icon="refresh" variant="secondary" onPress={() => void runner.wake()} />
        </Notice>
      )}
      {unreadable > 0 && (
        <Notice
          tone="warning"
          title={`${plural(unreadable, 'log needs', 'logs need')} a newer version of this app`}
          message="Until you update, what another phone filed there is missing here. It is safe on the server."
        />
      )}
    </>
  );
}
