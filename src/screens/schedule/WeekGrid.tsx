import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { COLUMN } from '../../components/column';
import { Text } from '../../components/Text';
import { COLUMN_WIDTH, SPACE, TARGET } from '../../theme';

/** Narrower margins than other pages have, so that seven glove-sized cells fit a 360 dp phone. */
export const WEEK_COLUMN: ViewStyle = { ...COLUMN, paddingHorizontal: SPACE.sm };

const DAYS = 7;
const Columns = createContext(DAYS);

/** Works out how many days fit a row, from the screen and from how wide a time is in the user's text size. */
export function WeekGrid({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const [timeWidth, setTimeWidth] = useState(0);
  const fitting = (Math.min(width, COLUMN_WIDTH) - 2 * SPACE.sm - 2) / Math.max(TARGET, timeWidth + SPACE.sm);
  return (
    <Columns.Provider value={fitting >= DAYS ? DAYS : fitting >= 4 ? 4 : 3}>
      <View aria-hidden style={styles.probe} onLayout={({ nativeEvent }) => setTimeWidth(nativeEvent.layout.width)}>
        <Text variant="caption">00:00</Text>
      </View>
      {children}
    </Columns.Provider>
  );
}

/** Where seven do not fit, the week folds and each cell names its own day. */
export function useWeekGrid(): { isFolded: boolean; cellWidth: ViewStyle } {
  const columns = useContext(Columns);
  return { isFolded: columns < DAYS, cellWidth: { width: `${Math.floor(10_000 / columns) / 100}%` } };
}

const styles = StyleSheet.create({ probe: { opacity: 0, pointerEvents: 'none', position: 'absolute' } });
