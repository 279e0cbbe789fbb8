/** Text in `ink` is legible on `tint`, on cards and on the page. */
export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'info' | 'neutral';
export type ToneInks = { ink: string; tint: string };

export type Palette = {
  page: string;
  card: string;
  field: string;
  hairline: string;
  outline: string;
  text: string;
  secondary: string;
  faint: string;
  /** Text on a filled button or pill. */
  onFill: string;
  band: string;
  tones: Record<Tone, ToneInks>;
};

export const DAY: Palette = {
  page: '#f7f1e8',
  card: '#ffffff',
  field: '#f2ebe0',
  hairline: '#e6d9c7',
  outline: '#a8814b',
  text: '#2b2016',
  secondary: '#6b5a47',
  faint: '#786652',
  onFill: '#ffffff',
  band: '#3d2817',
  tones: {
    accent: { ink: '#955d25', tint: '#f6e8d5' },
    danger: { ink: '#b3261e', tint: '#fbeae8' },
    warning: { ink: '#8d5e0a', tint: '#fbf1de' },
    success: { ink: '#3f6c2e', tint: '#eef4e6' },
    info: { ink: '#3c6e71', tint: '#e7f0ef' },
    neutral: { ink: '#6b5a47', tint: '#f2ebe0' },
  },
};

export const NIGHT: Palette = {
  page: '#0a0a0a',
  card: '#161616',
  field: '#1c1c1c',
  hairline: '#2a2a2a',
  outline: '#6a6a6a',
  text: '#f2f2f2',
  secondary: '#a3a3a3',
  faint: '#939393',
  onFill: '#0a0a0a',
  band: '#000000',
  tones: {
    accent: { ink: '#e0a83a', tint: '#2a2416' },
    danger: { ink: '#e75e56', tint: '#3a1c17' },
    warning: { ink: '#d99a2b', tint: '#382a13' },
    success: { ink: '#7fb069', tint: '#1f2e17' },
    info: { ink: '#6fb3b8', tint: '#16292a' },
    neutral: { ink: '#a3a3a3', tint: '#222222' },
  },
};

/** Over the sign-in backdrop, by day and by night. */
export const FROSTED: Palette = {
  ...NIGHT,
  card: 'rgba(23, 16, 10, 0.7)',
  field: 'rgba(255, 244, 228, 0.1)',
  outline: '#a8906f',
  secondary: '#eadfce',
  faint: '#cdbfae',
  tones: { ...NIGHT.tones, danger: { ink: '#ffb4ab', tint: '#3a1c17' } },
};

/** The same by day and by night: what is drawn on the header band, the sync strip and the sign-in backdrop. */
export const CONSTANT_INKS = {
  bandText: '#ffffff',
  bandDim: '#cdbfae',
  bandGold: '#e0a83a',
  bandControl: 'rgba(255, 255, 255, 0.1)',
  strip: '#7c4f00',
  stripText: '#fde68a',
  stripAlarm: '#8f1d17',
  scrim: 'rgba(0, 0, 0, 0.6)',
  backdrop: '#17100a',
  backdropShade: ['rgba(10, 7, 4, 0.1)', 'rgba(10, 7, 4, 0.55)', 'rgba(10, 7, 4, 0.92)'],
} as const;
