import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../../components/TextField';
import { TimeField } from '../../../../components/TimeField';
import type { FieldErrors } from '../../../../rules/form/formRows';
import type { FixRow } from '../../../../rules/form/logForm';
import { useWantedField } from '../useWantedField';

type Props = {
  rowId: string;
  labels: Record<keyof FixRow, string>;
  value: FixRow;
  errors: FieldErrors;
  onChange: (changes: FixRow) => void;
};

/** A time and what was done, for an issue or for the fix of an earlier one. */
export function ActionFields({ rowId, labels, value, errors, onChange }: Props): ReactElement {
  const timeInput = useWantedField('time', rowId);
  const actionInput = useWantedField('actionTaken', rowId);
  return (
    <>
      <TimeField
        ref={timeInput}
        label={labels.time}
        returnKeyType="done"
        value={value.time ?? ''}
        error={errors.time}
        onChangeText={(text) => onChange({ time: text || undefined })}
        style={styles.time}
      />
      <TextField
        ref={actionInput}
        multiline
        compact
        label={labels.actionTaken}
        placeholder="Optional"
        value={value.actionTaken ?? ''}
        error={errors.actionTaken}
        onChangeText={(text) => onChange({ actionTaken: text || undefined })}
      />
    </>
  );
}

const styles = StyleSheet.create({ time: { maxWidth: 200 } });
