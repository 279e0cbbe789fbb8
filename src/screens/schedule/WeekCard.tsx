import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatHours } from '../../rules/log/hours';
import type { Employee } from '../../rules/people/roster';
import type { ScheduleWeek } from '../../rules/people/schedule';
import { distinctNames } from '../../rules/values/suggestions';
import { useListedName } from '../../state/people';
import { SPACE } from '../../theme';
import { DayCell } from './DayCell';

type Props = {
  employee: Employee;
  week: ScheduleWeek;
  today: string;
  onPressDay: (day: { employee: Employee; date: string }) => void;
};

/** One person's seven days, under their total. */
export const WeekCard = memo(function WeekCard({ employee, week, today, onPressDay }: Props): ReactElement {
  const name = useListedName()(employee);
  const { plannedHours, actualHours } = week;
  const sites = distinctNames(week.days.map((day) => day.planned?.site ?? '')).join(', ');

  return (
    <Card style={styles.card}>
      <Row
        spread
        wrap
        gap={0}
        accessible
        role="group"
        aria-label={`${name}, week, planned ${formatHours(plannedHours)} hours, actual ${formatHours(actualHours)}`}
        style={styles.head}
      >
        <Text variant="strong">
          {name}
          {sites !== '' && <Text variant="caption" ink="secondary">{`  ${sites}`}</Text>}
        </Text>
        <Text variant="caption" ink="secondary">
          {`${plannedHours} plan · `}
          <Text variant="caption" ink={actualHours > 0 ? 'success' : 'secondary'}>{`${actualHours} actual`}</Text>
        </Text>
      </Row>
      <View style={styles.grid}>
        {week.days.map((day) => (
          <DayCell
            key={day.date}
            name={name}
            day={day}
            today={today}
            onPress={() => onPressDay({ employee, date: day.date })}
          />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: SPACE.sm, overflow: 'hidden', padding: 0 },
  head: { columnGap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
