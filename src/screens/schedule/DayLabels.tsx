import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACE, themed } from '../../theme';
import { dayName } from './dayNames';
import { useWeekGrid } from './WeekGrid';

export function DayLabel({ date, today }: { date: string; today: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      ink={date === today ? 'onFill' : 'secondary'}
      style={[styles.label, date === today && styles.today]}
    >
      {dayName(date)}
    </Text>
  );
}

/** Heads the columns. Each cell says its own day to a screen reader. */
export function DayLabels({ days, today }: { days: readonly string[]; today: string }): ReactElement | null {
  const styles = useStyles();
  const { isFolded, cellWidth } = useWeekGrid();
  if (isFolded) return null;
  return (
    <View aria-hidden style={styles.band}>
      {days.map((date) => (
        <View key={date} style={cellWidth}>
          <DayLabel date={date} today={today} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(({ page, tones }) => ({
  band: { backgroundColor: page, flexDirection: 'row', paddingVertical: 6 },
  label: { alignSelf: 'stretch', fontSize: 11, fontWeight: '800', paddingVertical: 2, textAlign: 'center' },
  today: { backgroundColor: tones.accent.ink, borderRadius: SPACE.xs },
}));
