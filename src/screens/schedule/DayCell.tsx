import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { endsNextDay } from '../../rules/people/rota';
import type { ScheduleDay } from '../../rules/people/schedule';
import { themed } from '../../theme';
import { DayLabel } from './DayLabels';
import { dayName } from './dayNames';
import { useWeekGrid } from './WeekGrid';

type Props = { name: string; day: ScheduleDay; today: string; onPress: () => void };

function spoken(name: string, { date, planned, plannedHours, actualHours, overlaps }: ScheduleDay): string {
  const words = [
    name,
    dayName(date),
    planned && `${planned.start}–${planned.end}`,
    actualHours > 0 && `${actualHours} hours actual`,
    planned ? `${plannedHours} hours planned` : 'no shift',
    planned?.site,
    overlaps && 'overlaps another shift',
  ];
  return words.filter(Boolean).join(', ');
}

/** The planned start over its end, and beneath them the hours worked. */
export function DayCell({ name, day, today, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { isFolded, cellWidth } = useWeekGrid();
  const { date, planned, actualHours, overlaps } = day;
  const look = planned && (overlaps ? styles.overlapping : endsNextDay(planned) ? styles.night : styles.day);
  return (
    <Tappable
      aria-label={spoken(name, day)}
      onPress={onPress}
      style={[styles.cell, cellWidth, look, (planned || isFolded) && styles.fromTop]}
    >
      {isFolded && <DayLabel date={date} today={today} />}
      {planned && (
        <Text variant="caption" ink={overlaps ? 'danger' : 'text'} style={styles.times}>
          {`${planned.start}\n${planned.end}`}
        </Text>
      )}
      {overlaps && <Icon name="warning" size={14} ink="danger" />}
      {actualHours > 0 && (
        <Row gap={0} style={styles.worked}>
          <Icon name="checkmark" size={10} ink="onFill" />
          <Text variant="caption" ink="onFill" style={styles.hours}>
            {actualHours}
          </Text>
        </Row>
      )}
      {!planned && actualHours === 0 && <Icon name="add" size={16} ink="faint" />}
    </Tappable>
  );
}

const useStyles = themed(({ hairline, tones }) => ({
  cell: {
    alignItems: 'center',
    borderColor: hairline,
    borderRightWidth: 1,
    borderTopWidth: 1,
    justifyContent: 'center',
    paddingVertical: 2,
  },
  fromTop: { justifyContent: 'flex-start' },
  day: { backgroundColor: tones.accent.tint },
  night: { backgroundColor: tones.info.tint },
  overlapping: { backgroundColor: tones.danger.tint },
  times: { fontVariant: ['tabular-nums'], textAlign: 'center' },
  worked: { backgroundColor: tones.success.ink, borderRadius: 4, justifyContent: 'center', width: '94%' },
  hours: { fontSize: 11, fontWeight: '800' },
}));
