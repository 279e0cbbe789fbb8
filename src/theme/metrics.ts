import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 8, card: 12, sheet: 16, round: 999 } as const;

/** The least height and width of anything that can be tapped: our users wear gloves. */
export const TARGET = 48;
/** Content stops growing at this width, so that a tablet's lines stay readable. */
export const COLUMN_WIDTH = 720;

export const GREETING_FONT = 'DancingScript_700Bold';

export const TYPE = {
  display: { fontSize: 26, fontWeight: '900', letterSpacing: -0.4 },
  title: { fontSize: 20, fontWeight: '800', letterSpacing: -0.2 },
  heading: { fontSize: 16, fontWeight: '800' },
  figure: { fontSize: 22, fontWeight: '800', fontVariant: ['tabular-nums'] },
  body: { fontSize: 15, fontWeight: '500', lineHeight: 21 },
  strong: { fontSize: 15, fontWeight: '700', lineHeight: 21 },
  detail: { fontSize: 13, fontWeight: '600', lineHeight: 18 },
  caption: { fontSize: 12, fontWeight: '600', lineHeight: 16 },
  label: { fontSize: 11, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase' },
  greeting: { fontFamily: GREETING_FONT, fontSize: 27, lineHeight: 32 },
} satisfies Record<string, TextStyle>;
