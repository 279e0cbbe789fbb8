import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme';

type Props = ViewProps & {
  gap?: number;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  /** Moves what does not fit to the next line, as large text needs. */
  wrap?: boolean;
};

export function Row({ gap = SPACE.sm, spread, wrap, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
