import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '../theme';
import { inkColor, type Ink } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; ink?: Ink; color?: string };

/** Decoration only: the words beside it, or its control's name, carry the meaning. */
export function Icon({ name, size = 20, ink = 'secondary', color }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkColor(palette, ink)} />;
}
