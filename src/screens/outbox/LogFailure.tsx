import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import type { OutboxChoice } from '../../outbox/choices';
import { writesLog } from '../../outbox/items';
import { useAccount } from '../../state/account';
import { useChangeElsewhere, useLogSummary } from '../../state/logs';
import { useOutboxEntries, useOutboxItems } from '../../state/outbox';
import { plural } from '../../utils/plural';
import { EntryChoices } from './EntryChoices';
import { FailureDetails } from './FailureDetails';

const CHANGES_ELSEWHERE = {
  corrected: {
    title: 'Changed on another phone',
    message: 'The server has a newer version than this one. If you submit, you will see both and choose.',
  },
  deleted: {
    title: 'Deleted on another phone',
    message: 'If you submit, you will be asked whether to bring it back.',
  },
};

const GONE_FROM_HERE =
  'This phone cannot put that right. Another phone of this account will, if it still has what was lost.';

function FailureCard({ itemId }: { itemId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { logList } = useAccount();
  const entry = useOutboxEntries().find(({ item }) => item.id === itemId);
  if (!entry) return null;
  const { logId, failure } = entry.item;

  // "Use the other" may have taken this log away from under its editor.
  function leaveIfGone(choice: OutboxChoice): void {
    if (choice !== 'takeOther' || logList.summary(logId)) return;
    if (failure?.cause !== 'duplicate_log') navigation.goBack();
    else navigation.dispatch(StackActions.replace('LogEditor', { logId: failure.current.id }));
  }

  return (
    <Card role="group" aria-label="Why it failed">
      <FailureDetails entry={entry} />
      <EntryChoices
        entry={{ ...entry, choices: entry.choices.filter((choice) => choice !== 'edit' && choice !== 'cancel') }}
        onChosen={leaveIfGone}
      />
    </Card>
  );
}

/** For the editor: what stands between this log and the server, and what can be done about it. Usually nothing. */
export function LogFailure({ logId }: { logId: string }): ReactElement | null {
  const submits = useOutboxItems().filter((item) => item.logId === logId && writesLog(item));
  const failed = submits.find((item) => item.failure);
  const { refusal, lostFiles = [] } = useLogSummary(logId) ?? {};
  const change = useChangeElsewhere(logId);

  if (failed) return <FailureCard itemId={failed.id} />;
  if (submits.length > 0) return null;
  if (change) return <Notice tone="warning" {...CHANGES_ELSEWHERE[change]} />;
  if (refusal) return <Notice tone="warning" title="Why the last Submit did not go" message={refusal} />;
  if (lostFiles.length === 0) return null;
  const title = `The server has lost ${plural(lostFiles.length, 'file')} of this log`;
  return <Notice tone="warning" title={title} message={GONE_FROM_HERE} />;
}
