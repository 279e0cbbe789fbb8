import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SHIFT_NAMES, type Shift } from '../../rules/log/vocabulary';
import type { Employee } from '../../rules/people/roster';
import { SPACE } from '../../theme';
import type { Choose } from './useChosen';

type Props = {
  employees: readonly Employee[];
  shifts: readonly Shift[];
  chosen: ReadonlySet<string>;
  onChoose: Choose;
};

/** Ticks everyone listed, or those whose default shift is one of `shifts`. */
export function SelectMany({ employees, shifts, chosen, onChoose }: Props): ReactElement | null {
  const everyone = employees.map(({ id }) => id);
  const allChosen = everyone.every((id) => chosen.has(id));
  if (everyone.length === 0) return null;
  return (
    <Row wrap style={styles.row}>
      <Pill
        icon={allChosen ? 'close' : 'checkmark-done'}
        label={allChosen ? 'Select none' : 'Select all'}
        onPress={() => onChoose(everyone, !allChosen)}
      />
      {shifts.map((shift) => {
        const regulars = employees.filter(({ defaultShift }) => defaultShift === shift).map(({ id }) => id);
        if (regulars.length === 0 || regulars.length === everyone.length) return null;
        return (
          <Pill key={shift} label={`Select ${SHIFT_NAMES[shift]} shift`} onPress={() => onChoose(regulars, true)} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.md } });
