import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { useOutboxEntries, useOutboxItems } from '../../state/outbox';
import { EntryChoices } from './EntryChoices';
import { FailureDetails } from './FailureDetails';

function FailureCard({ itemId }: { itemId: string }): ReactElement | null {
  const entry = useOutboxEntries().find(({ item }) => item.id === itemId);
  if (!entry) return null;
  return (
    <Card role="group" aria-label="Why it failed">
      <FailureDetails entry={entry} />
      <EntryChoices
        entry={{ ...entry, choices: entry.choices.filter((choice) => choice !== 'edit' && choice !== 'cancel') }}
      />
    </Card>
  );
}

/** For the editor: why this log's submission failed and what can be done about it. Nothing, if it has not. */
export function LogFailure({ logId }: { logId: string }): ReactElement | null {
  const failed = useOutboxItems().find((item) => item.logId === logId && item.kind === 'submit' && item.failure);
  return failed ? <FailureCard itemId={failed.id} /> : null;
}
