import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';

type Props = { onStep: (weeks: number) => void; children: ReactNode };

/** Arrows to either side of the week's main action. */
export function WeekStepper({ onStep, children }: Props): ReactElement {
  return (
    <Row>
      <IconButton stepper variant="outlined" icon="chevron-back" label="Previous week" onPress={() => onStep(-1)} />
      <View style={styles.middle}>{children}</View>
      <IconButton stepper variant="outlined" icon="chevron-forward" label="Next week" onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1 } });
