import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { Card } from './Card';
import { Text, type Ink } from './Text';

export type Figure = { label: string; singular?: string; value: string | number; ink?: Ink };

/** Three or four big figures over small labels, summing up a screen. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <Card style={styles.strip}>
      {figures.map(({ label, singular = label, value, ink }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant="figure" ink={ink}>
            {value}
          </Text>
          <Text variant="label" ink="faint" style={styles.label}>
            {value === 1 ? singular : label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  figure: { alignItems: 'center', flexGrow: 1, gap: 2, maxWidth: '100%' },
  label: { textAlign: 'center' },
});
