import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { askToConfirm } from '../../components/overlay/dialogs';
import { showFailure } from '../../components/overlay/toasts';
import type { OutboxChoice } from '../../outbox/choices';
import type { OutboxItem } from '../../outbox/items';
import type { OutboxEntry } from '../../outbox/outboxEntries';
import { useAccount } from '../../state/account';

const LABELS: Record<OutboxChoice, string> = {
  retry: 'Retry',
  edit: 'Edit',
  cancel: 'Cancel',
  sendWithout: 'Send without it',
  keepMine: 'Keep mine',
  takeOther: 'Use the other',
};

const CANCEL_WARNINGS: Record<OutboxItem['kind'], string> = {
  submit: 'The log becomes a draft again. It still counts as one of this month’s submissions.',
  email: 'The log itself is not changed. An email that was already on its way may still arrive.',
  delete: 'The server keeps its copy of this log.',
};

/** Asks first where a slip of the thumb would cost something. */
async function isMeant(choice: OutboxChoice, { kind, failure }: OutboxItem): Promise<boolean> {
  if (choice === 'cancel') {
    return askToConfirm({
      title: 'Take it out of the outbox?',
      message: CANCEL_WARNINGS[kind],
      confirmLabel: 'Do not send',
      cancelLabel: 'Leave it',
      danger: true,
    });
  }
  if (choice !== 'takeOther') return true;
  const instead =
    failure?.cause === 'deleted' ? 'The log is deleted here too.' : 'The server’s version takes its place.';
  return askToConfirm({
    title: 'Discard your version?',
    message: `All that this phone has not sent of this log is lost, later edits and files included. ${instead}`,
    confirmLabel: 'Discard mine',
    danger: true,
  });
}

export function EntryChoices({ entry: { item, choices, state } }: { entry: OutboxEntry }): ReactElement | null {
  const navigation = useNavigation();
  const { outbox } = useAccount();
  if (choices.length === 0) return null;

  async function decide(choice: OutboxChoice): Promise<void> {
    if (choice === 'edit') return navigation.navigate('LogEditor', { logId: item.logId });
    if (await isMeant(choice, item)) await outbox[choice](item.id);
  }

  return (
    <ButtonRow>
      {choices.map((choice, position) => (
        <Button
          key={choice}
          label={LABELS[choice]}
          variant={state !== 'failed' ? 'quiet' : position === 0 ? 'primary' : 'secondary'}
          onPress={() => void decide(choice).catch(showFailure)}
          style={styles.choice}
        />
      ))}
    </ButtonRow>
  );
}

// Two to a line on a phone.
const styles = StyleSheet.create({ choice: { minWidth: 116 } });
