import { useMemo, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Failure } from '../../outbox/items';
import type { OutboxEntry } from '../../outbox/outboxEntries';
import { useAccount } from '../../state/account';
import { cameBack } from './cameBack';
import { stakesOf } from './conflictStakes';
import { VersionComparison } from './VersionComparison';

const ONE_STAYS = 'Keep mine replaces the server’s version. Use the other discards yours.';

const CONSEQUENCES: Partial<Record<Failure['cause'], string>> = {
  revision_conflict: ONE_STAYS,
  duplicate_log: `${ONE_STAYS} To keep both, edit your site, date or shift.`,
  deleted: 'Keep mine brings the log back. Use the other deletes it here too.',
};

/** Why an item failed, with what the user needs in order to choose. */
export function FailureDetails({ entry: { item, reason } }: { entry: OutboxEntry }): ReactElement {
  const { failure } = item;
  const { outbox } = useAccount();
  const stakes = useMemo(() => stakesOf(item, outbox.myVersions(item)), [item, outbox]);
  const consequence = failure && CONSEQUENCES[failure.cause];
  return (
    <>
      <Notice
        tone="danger"
        title={failure?.cause === 'refused' && !cameBack(item) ? 'The server did not accept it' : undefined}
        message={reason}
      />
      {stakes && <VersionComparison item={item} stakes={stakes} />}
      {consequence && (
        <Text variant="detail" ink="secondary">
          {consequence}
        </Text>
      )}
    </>
  );
}
