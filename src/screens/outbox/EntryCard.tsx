import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip, type ChipProps } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import type { OutboxItem, RepairItem } from '../../outbox/items';
import type { OutboxEntry } from '../../outbox/outboxEntries';
import { dayAndShift, siteName } from '../logs/logNames';
import { ChangeRecipientsButton } from './emailAlerts/ChangeRecipientsButton';
import { EntryChoices } from './EntryChoices';
import { FailureDetails } from './FailureDetails';
import { FileList } from './FileList';
import { HeldLog } from './HeldLog';
import { formatInstant, formatWait } from './outboxWords';

const KIND_NAMES: Record<OutboxItem['kind'], string> = {
  submit: 'Log',
  email: 'Email',
  delete: 'Deletion',
  repair: 'Repair',
};

const LOSSES: Record<RepairItem['lost'], string> = {
  log: 'The server no longer has the version that was submitted.',
  files: 'The server has lost files of this log.',
};

const STATE_CHIPS: Record<OutboxEntry['state'], ChipProps> = {
  waiting: { label: 'Waiting', tone: 'warning', icon: 'time-outline' },
  sending: { label: 'Sending', tone: 'info', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

function NextTry({ at }: { at: number }): ReactElement {
  useNow(1000);
  return <Text variant="detail" ink="warning">{`Next try in ${formatWait(at - Date.now())}`}</Text>;
}

export function EntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { item, state, reason, nextTryAt, files } = entry;
  const kind = KIND_NAMES[item.kind];
  return (
    <Card role="group" aria-label={`${kind}, ${siteName(item.label)}, ${dayAndShift(item.label)}`}>
      <View style={styles.lines}>
        <Row wrap spread>
          <Text variant="label" ink="secondary">{`${kind} · ${formatInstant(item.createdAt)}`}</Text>
          <Chip {...STATE_CHIPS[state]} />
        </Row>
        <Text variant="heading">{siteName(item.label)}</Text>
        <Text variant="detail" ink="secondary">
          {dayAndShift(item.label)}
        </Text>
        {item.kind === 'email' && (
          <Text variant="detail" ink="secondary">{`To ${item.options.recipients.join(', ')}`}</Text>
        )}
        {item.kind === 'repair' && (
          <Text variant="detail">{`${LOSSES[item.lost]} Putting that right sends no email and uses no submission.`}</Text>
        )}
      </View>
      {item.heldBy && <HeldLog entry={entry} />}
      {state === 'failed' ? (
        <FailureDetails entry={entry} />
      ) : (
        <View style={styles.lines}>
          <Text variant="strong">{reason}</Text>
          {nextTryAt !== undefined && <NextTry at={nextTryAt} />}
        </View>
      )}
      {files.length > 0 && <FileList files={files} />}
      {item.kind === 'email' && state === 'failed' && <ChangeRecipientsButton item={item} />}
      <EntryChoices entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 } });
