import { useWindowDimensions, type ViewStyle } from 'react-native';

import { COLUMN } from '../../components/column';
import { SPACE, TARGET } from '../../theme';

/** Narrower margins than other pages have, so that seven glove-sized cells fit a 360 dp phone. */
export const WEEK_COLUMN: ViewStyle = { ...COLUMN, paddingHorizontal: SPACE.sm };

/** Where a row of seven does not fit, as with large text, the week folds and each cell names its own day. */
export function useWeekGrid(): { isFolded: boolean; cellWidth: ViewStyle } {
  const { width, fontScale } = useWindowDimensions();
  // A cell's text can grow by a sixth before it needs more room than a thumb does.
  const fitting = (width - 2 * SPACE.sm - 2) / (TARGET * Math.max(1, fontScale / 1.15));
  const columns = fitting >= 7 ? 7 : fitting >= 4 ? 4 : 3;
  return { isFolded: columns < 7, cellWidth: { width: `${Math.floor(10_000 / columns) / 100}%` } };
}
