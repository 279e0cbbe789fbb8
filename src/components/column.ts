import type { ViewStyle } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '../theme';

/** Full width on a phone, a centred column on a tablet. */
export const COLUMN: ViewStyle = { alignSelf: 'center', maxWidth: COLUMN_WIDTH, width: '100%' };

/** The content container of a page's list or scroll view. */
export const PAGE_CONTENT: ViewStyle = { ...COLUMN, gap: SPACE.md, padding: SPACE.page };
