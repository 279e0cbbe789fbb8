import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { formatHours } from '../../rules/log/hours';
import type { Employee } from '../../rules/people/roster';
import type { HoursPair, ScheduleDay, ScheduleWeek } from '../../rules/people/schedule';
import { noonOn } from '../../rules/values/calendar';
import { distinctNames } from '../../rules/values/suggestions';
import { COLUMN_WIDTH, SPACE, themed } from '../../theme';

type Props = {
  employee: Employee;
  week: ScheduleWeek;
  today: string;
  onPressDay: (day: { employee: Employee; date: string }) => void;
};

function spokenHours({ plannedHours, actualHours }: HoursPair): string {
  return `planned ${formatHours(plannedHours)} hours, actual ${formatHours(actualHours)}`;
}

type DayProps = { name: string; day: ScheduleDay; isToday: boolean; onPress: () => void; share: ViewStyle };

function DayCell({ name, day, isToday, onPress, share }: DayProps): ReactElement {
  const styles = useStyles();
  const { date, planned, plannedHours, actualHours } = day;
  const dayName = format(noonOn(date), 'EEE d');
  const times = planned && `${planned.start}–${planned.end}`;
  const hours = plannedHours + actualHours > 0 && `${formatHours(plannedHours)}/${formatHours(actualHours)}`;
  const spoken = [name, dayName, times, hours && `${hours} hours planned/actual`, planned ? planned.site : 'no shift'];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, share, planned && styles.planned]}
    >
      <Text variant="label" ink={isToday ? 'onFill' : 'secondary'} style={isToday && styles.today}>
        {dayName}
      </Text>
      {times ? <Text variant="caption">{times}</Text> : <Icon name="add" size={16} ink="faint" />}
      {hours && (
        <Text variant="caption" ink="secondary">
          {hours}
        </Text>
      )}
    </Tappable>
  );
}

/** Seven days and their total. A phone is too narrow for seven glove-sized cells in a row, so there they fold. */
export const WeekCard = memo(function WeekCard({ employee, week, today, onPressDay }: Props): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const share: ViewStyle = { minWidth: room >= COLUMN_WIDTH ? '12.4%' : room >= 360 ? '24.9%' : '33.2%' };
  const sites = distinctNames(week.days.map((day) => day.planned?.site ?? ''));

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <ListRow title={employee.name} detail={[employee.role, ...sites].filter(Boolean).join(' · ')} />
      </View>
      <View style={styles.grid}>
        {week.days.map((day) => (
          <DayCell
            key={day.date}
            name={employee.name}
            day={day}
            isToday={day.date === today}
            onPress={() => onPressDay({ employee, date: day.date })}
            share={share}
          />
        ))}
        <View
          accessible
          role="group"
          aria-label={`${employee.name}, week, ${spokenHours(week)}`}
          style={[styles.cell, share, styles.total]}
        >
          <Text variant="label" ink="secondary">
            Week
          </Text>
          <Text variant="caption">{`${formatHours(week.plannedHours)} plan`}</Text>
          <Text variant="caption" ink="accent">{`${formatHours(week.actualHours)} actual`}</Text>
        </View>
      </View>
    </Card>
  );
});

const useStyles = themed(({ field, hairline, tones }) => ({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  head: { padding: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    borderColor: hairline,
    borderRightWidth: 1,
    borderTopWidth: 1,
    flexGrow: 1,
    gap: 2,
    minHeight: 66,
    paddingVertical: SPACE.sm,
  },
  planned: { backgroundColor: tones.accent.tint },
  today: { backgroundColor: tones.accent.ink, borderRadius: SPACE.xs, paddingHorizontal: SPACE.xs },
  total: { backgroundColor: field },
}));
