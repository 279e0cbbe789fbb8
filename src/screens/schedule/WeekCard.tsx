import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { formatDay, noonOn } from '../../rules/calendar';
import { formatHours } from '../../rules/hours';
import type { Employee } from '../../rules/roster';
import type { HoursPair, ScheduleDay, ScheduleWeek } from '../../rules/schedule';
import { distinctNames } from '../../rules/suggestions';
import { COLUMN_WIDTH, SPACE, themed } from '../../theme';

type Props = { employee: Employee; week: ScheduleWeek; today: string; onPressDay: (date: string) => void };

function spokenHours({ plannedHours, actualHours }: HoursPair): string {
  return `planned ${formatHours(plannedHours)} hours, actual ${formatHours(actualHours)}`;
}

function spokenDay({ date, planned, ...hours }: ScheduleDay): string {
  const plan = planned ? [`${planned.start} to ${planned.end}`, planned.site] : ['no shift'];
  return [formatDay(date), ...plan, spokenHours(hours)].filter(Boolean).join(', ');
}

/** Seven days and their total. A phone is too narrow for seven glove-sized cells in a row, so there they fold. */
export function WeekCard({ employee, week, today, onPressDay }: Props): ReactElement {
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
          <Tappable
            key={day.date}
            aria-label={`${employee.name}, ${spokenDay(day)}`}
            onPress={() => onPressDay(day.date)}
            style={[styles.cell, share, day.planned && styles.planned]}
          >
            <Text variant="label" ink={day.date === today ? 'accent' : 'secondary'}>
              {day.date === today ? 'Today' : format(noonOn(day.date), 'EEE d')}
            </Text>
            {day.planned ? (
              <Text variant="caption">{`${day.planned.start}–${day.planned.end}`}</Text>
            ) : (
              <Icon name="add" size={16} ink="faint" />
            )}
            {day.plannedHours + day.actualHours > 0 && (
              <Text variant="caption" ink="secondary">
                {`${formatHours(day.plannedHours)}/`}
                <Text variant="caption" ink="accent">
                  {formatHours(day.actualHours)}
                </Text>
              </Text>
            )}
          </Tappable>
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
}

const useStyles = themed(({ field, hairline, tones }) => ({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  head: { padding: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    borderTopColor: hairline,
    borderTopWidth: 1,
    flexGrow: 1,
    gap: 2,
    minHeight: 66,
    paddingVertical: SPACE.sm,
  },
  planned: { backgroundColor: tones.accent.tint },
  total: { backgroundColor: field },
}));
