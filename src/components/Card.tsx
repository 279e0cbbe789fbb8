import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, themed } from '../theme';
import { Tappable } from './Tappable';

type Props = ViewProps & { onPress?: () => void };

export function Card({ style, onPress, ...rest }: Props): ReactElement {
  const styles = useStyles();
  if (onPress) return <Tappable {...rest} onPress={() => onPress()} style={[styles.card, style]} />;
  return <View {...rest} style={[styles.card, style]} />;
}

const useStyles = themed(({ card, hairline }) => ({
  card: {
    backgroundColor: card,
    borderColor: hairline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    gap: SPACE.md,
    padding: SPACE.lg,
  },
}));
