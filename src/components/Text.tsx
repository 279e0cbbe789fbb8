import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPE, usePalette, type Palette, type Tone } from '../theme';

export type Ink = Tone | 'text' | 'secondary' | 'faint' | 'onFill';

export function inkColor(palette: Palette, ink: Ink): string {
  const isPlain = ink === 'text' || ink === 'secondary' || ink === 'faint' || ink === 'onFill';
  return isPlain ? palette[ink] : palette.tones[ink].ink;
}

type Props = TextProps & { variant?: keyof typeof TYPE; ink?: Ink };

export function Text({ variant = 'body', ink = 'text', style, ...rest }: Props): ReactElement {
  const color = inkColor(usePalette(), ink);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[TYPE[variant], { color, flexShrink: 1, minWidth: 0 }, style]}
    />
  );
}
