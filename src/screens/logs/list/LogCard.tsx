import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { LOG_STATUS_NAMES } from '../../../rules/log/vocabulary';
import { formatDay } from '../../../rules/values/calendar';
import type { LogSummary } from '../../../state/logs';
import { SPACE } from '../../../theme';
import { plural } from '../../../utils/plural';
import { shiftName, siteName } from '../logNames';

export const LogCard = memo(function LogCard({ log }: { log: LogSummary }): ReactElement {
  const navigation = useNavigation();
  const { id, date, status, violations, lastError } = log;
  const violationCount = plural(violations, 'violation');
  const spoken = [formatDay(date), siteName(log), shiftName(log), LOG_STATUS_NAMES[status], violationCount, lastError];
  return (
    <Card
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('LogEditor', { logId: id })}
      style={styles.card}
    >
      <ListRow
        title={formatDay(date)}
        detail={`${siteName(log)} · ${shiftName(log)}`}
        aside={
          <View style={styles.standing}>
            <StatusChip status={status} />
            <Row gap={SPACE.xs}>
              {violations > 0 && <Icon name="warning" size={14} ink="danger" />}
              <Text variant="caption" ink={violations > 0 ? 'danger' : 'faint'}>
                {violationCount}
              </Text>
            </Row>
          </View>
        }
      />
      {lastError ? (
        <Text variant="detail" ink="danger">
          {lastError}
        </Text>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: SPACE.md },
  standing: { alignItems: 'flex-end', gap: SPACE.xs },
});
