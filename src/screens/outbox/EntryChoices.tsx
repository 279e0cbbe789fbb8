import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { askToConfirm } from '../../components/overlay/dialogs';
import { showFailure } from '../../components/overlay/toasts';
import type { OutboxChoice } from '../../outbox/choices';
import type { OutboxEntry } from '../../outbox/outboxEntries';
import { useAccount } from '../../state/account';
import { cameBack } from './cameBack';
import { questionBefore } from './choiceQuestions';
import { stakesOf } from './conflictStakes';

const LABELS: Record<OutboxChoice, string> = {
  retry: 'Retry',
  edit: 'Edit',
  cancel: 'Cancel',
  sendWithout: 'Send without it',
  keepMine: 'Keep mine',
  takeOther: 'Use the other',
};

const LABELS_AFTER_RETURN: Partial<typeof LABELS> = { retry: 'Delete it again', cancel: 'Keep it' };

type Props = { entry: OutboxEntry; onChosen?: (choice: OutboxChoice) => void };

export function EntryChoices({ entry: { item, choices, state }, onChosen }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const [busy, setBusy] = useState<OutboxChoice>();
  if (choices.length === 0) return null;

  async function decide(choice: OutboxChoice): Promise<void> {
    if (choice === 'edit') return navigation.navigate('LogEditor', { logId: item.logId });
    const question = questionBefore(choice, item, stakesOf(item, outbox.myVersions(item)));
    if (question && !(await askToConfirm(question))) return;
    setBusy(choice);
    await outbox[choice](item.id).finally(() => setBusy(undefined));
    onChosen?.(choice);
  }

  return (
    <ButtonRow>
      {choices.map((choice, position) => (
        <Button
          key={choice}
          label={(cameBack(item) && LABELS_AFTER_RETURN[choice]) || LABELS[choice]}
          variant={state !== 'failed' ? 'quiet' : position === 0 ? 'primary' : 'secondary'}
          busy={busy === choice}
          disabled={busy !== undefined}
          onPress={() => void decide(choice).catch(showFailure)}
          style={styles.choice}
        />
      ))}
    </ButtonRow>
  );
}

// Two to a line on a phone.
const styles = StyleSheet.create({ choice: { minWidth: 116 } });
