import { useState, type ReactElement } from 'react';

import { parseTime } from '../rules/values/clockTime';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

/** Takes a time as people type it ("630", "10pm"). On leaving, it shows HH:MM, or why that is no time. */
export function TimeField({ error, onBlur, ...field }: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  const time = parseTime(field.value);
  const ownError = typing || field.value === '' ? undefined : time.error;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="decimal-pad"
      placeholder="HH:MM"
      selectTextOnFocus
      {...field}
      // Shown, not written back, so that merely visiting the field changes nothing.
      value={typing ? field.value : (time.value ?? field.value)}
      error={error ?? ownError}
      // Not on focus: swapping the text then would undo its selection, and typing would add to it.
      onChangeText={(text) => {
        setTyping(true);
        field.onChangeText(text);
      }}
      onBlur={(event) => {
        setTyping(false);
        onBlur?.(event);
      }}
    />
  );
}
