import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { OutboxEntry } from '../../outbox/overview';
import { VersionComparison } from './VersionComparison';

/** Why an item failed, with what the user needs in order to choose. */
export function FailureDetails({ entry: { item, reason } }: { entry: OutboxEntry }): ReactElement {
  const { failure } = item;
  return (
    <>
      <Notice tone="danger" message={reason} />
      {failure && 'current' in failure && <VersionComparison item={item} other={failure.current} />}
      {failure?.cause === 'deleted' && (
        <Text variant="detail" ink="secondary">
          Keep mine brings the log back. Use the other deletes it here too.
        </Text>
      )}
    </>
  );
}
