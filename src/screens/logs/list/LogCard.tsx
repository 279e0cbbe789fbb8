import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { LOG_STATUS_NAMES, type Shift } from '../../../rules/log/vocabulary';
import { formatDay } from '../../../rules/values/calendar';
import type { LogSummary } from '../../../state/logs';
import { useToFollowNote } from '../../../state/outbox';
import { SPACE, usePalette, type Tone } from '../../../theme';
import { plural } from '../../../utils/plural';
import { shiftName, siteName } from '../logNames';

const SHIFT_MARKS: Record<Shift, { icon: IconName; tone: Tone }> = {
  day: { icon: 'sunny', tone: 'accent' },
  night: { icon: 'moon', tone: 'info' },
  other: { icon: 'time-outline', tone: 'neutral' },
};

/** `openIssues` counts those that the log left open and no later one has fixed. */
type Props = { log: LogSummary; openIssues: number };

export const LogCard = memo(function LogCard({ log, openIssues }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, date, shift, status, violations, highIssues, lastError, lostFiles = [] } = log;
  const mark = SHIFT_MARKS[shift];
  const borderLeftColor = usePalette().tones[mark.tone].ink;
  const toFollow = useToFollowNote(id);
  const violationCount = plural(violations, 'violation');
  const high = highIssues > 0 ? plural(highIssues, 'High issue') : undefined;
  const open = openIssues > 0 ? `${openIssues} still open` : undefined;
  const lost = lostFiles.length > 0 ? `${plural(lostFiles.length, 'file')} lost` : undefined;
  const name = [formatDay(date), siteName(log), shiftName(log), LOG_STATUS_NAMES[status]];
  return (
    <Card
      aria-label={[...name, violationCount, high, open, lost, toFollow, lastError].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('LogEditor', { logId: id })}
      style={[styles.card, { borderLeftColor }]}
    >
      <Row wrap gap={SPACE.xs}>
        <View style={styles.name}>
          <Text variant="heading">{formatDay(date)}</Text>
          <Row gap={6}>
            <Icon name={mark.icon} size={20} ink={mark.tone} />
            <Text variant="detail" ink="secondary">
              {siteName(log)} · {shiftName(log)}
            </Text>
          </Row>
        </View>
        <View style={styles.standing}>
          <StatusChip status={status} />
          <Row gap={SPACE.xs}>
            {violations > 0 && <Icon name="warning" size={14} ink="danger" />}
            <Text variant="caption" ink={violations > 0 ? 'danger' : 'faint'}>
              {violationCount}
            </Text>
          </Row>
        </View>
      </Row>
      {(high ?? open ?? lost) && (
        <Row wrap gap={6}>
          {high && <Chip tone="danger" icon="flag" label={high} />}
          {open && <Chip tone="warning" icon="alert-circle" label={open} />}
          {lost && <Chip tone="danger" icon="cloud-offline" label={lost} />}
        </Row>
      )}
      {toFollow && (
        <Row gap={6}>
          <Icon name="mail" size={16} ink="secondary" />
          <Text variant="detail" style={styles.note}>
            {toFollow}
          </Text>
        </Row>
      )}
      {lastError ? (
        <Text variant="detail" ink="danger">
          {lastError}
        </Text>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderLeftWidth: 5, gap: 6, padding: SPACE.md },
  name: { flexBasis: 140, flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  note: { flex: 1 },
  standing: { alignItems: 'flex-end', gap: SPACE.xs },
});
