import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { Row } from '../../../../components/Row';
import { changeRow, findRow } from '../../../../rules/form/rowEditing';
import { countedOn } from '../../../../rules/log/quantity';
import { useEditor, useForm, useRow } from '../editorContext';

type Props = { rowId: string; name: string };

/** For tallying loads through the shift. */
export function LoadCounter({ rowId, name }: Props): ReactElement {
  const { edit } = useEditor();
  const typed = useRow('minerals', rowId)?.quantity ?? '';
  const decimalMark = useForm((form) => form.decimalMark) ?? '.';

  // From the form as it is then, so that no tap is lost between two drawings.
  const count = (step: number): void =>
    edit((form) => {
      const quantity = countedOn(findRow(form, 'minerals', rowId)?.quantity ?? '', step, decimalMark);
      return quantity === undefined ? form : changeRow(form, 'minerals', rowId, { quantity });
    });

  return (
    <Row>
      <Button
        stepper
        variant="secondary"
        label="−1"
        spokenLabel={`−1 load, ${name}`}
        disabled={countedOn(typed, -1, decimalMark) === undefined}
        onPress={() => count(-1)}
        style={styles.fewer}
      />
      <Button
        stepper
        label="+1 load"
        spokenLabel={`+1 load, ${name}`}
        disabled={countedOn(typed, 1, decimalMark) === undefined}
        onPress={() => count(1)}
        style={styles.more}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ fewer: { flex: 1 }, more: { flex: 3 } });
