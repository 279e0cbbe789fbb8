import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../../../components/Pill';
import { Row } from '../../../../components/Row';
import { SHIFT_NAMES, type Shift } from '../../../../rules/log/vocabulary';
import type { Employee } from '../../../../rules/people/roster';
import { SPACE } from '../../../../theme';
import type { Choose } from './PickerRow';

type Props = { employees: readonly Employee[]; shift?: Shift; chosen: ReadonlySet<string>; onChoose: Choose };

/** Ticks everyone listed, or those whose default shift is the log's. */
export function SelectMany({ employees, shift, chosen, onChoose }: Props): ReactElement | null {
  const everyone = employees.map(({ id }) => id);
  const regulars = employees.filter(({ defaultShift }) => defaultShift === shift).map(({ id }) => id);
  const allChosen = everyone.every((id) => chosen.has(id));
  if (everyone.length === 0) return null;
  return (
    <Row wrap style={styles.row}>
      <Pill
        icon={allChosen ? 'close' : 'checkmark-done'}
        label={allChosen ? 'Select none' : 'Select all'}
        onPress={() => onChoose(everyone, !allChosen)}
      />
      {shift && regulars.length > 0 && regulars.length < everyone.length && (
        <Pill label={`Select ${SHIFT_NAMES[shift]} shift`} onPress={() => onChoose(regulars, true)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.md } });
