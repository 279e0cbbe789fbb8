/** The app's colours by day: paper is white in any theme. */
export const INK = { text: '#2b2016', faint: '#6b5a47', rule: '#e6d9c7', tint: '#f7f1e8', band: '#3d2817' } as const;

export const TONES = {
  accent: { ink: '#955d25', tint: '#f6e8d5' },
  danger: { ink: '#b3261e', tint: '#fbeae8' },
  warning: { ink: '#8d5e0a', tint: '#fbf1de' },
  success: { ink: '#3f6c2e', tint: '#eef4e6' },
  info: { ink: '#3c6e71', tint: '#e7f0ef' },
  neutral: { ink: '#6b5a47', tint: '#f2ebe0' },
} as const;

export type ReportTone = keyof typeof TONES;

/** A few words on a tinted ground. */
export type Banner = { text: string; tone: ReportTone };
