import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readRecipients, settleRecipients, type RecipientEntry } from '../rules/email/recipientEntry';
import { SPACE } from '../theme';
import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { Row } from './Row';
import { TextField } from './TextField';

type Props = {
  label: string;
  /** Read it with `readRecipients`, which counts the text that is not a chip yet. */
  value: RecipientEntry;
  onChange: (entry: RecipientEntry) => void;
  error?: string;
  hint?: string;
};

export function RecipientsField({ label, value, onChange, error, hint }: Props): ReactElement {
  const [checked, setChecked] = useState(false);

  function settle(entry: RecipientEntry): void {
    setChecked(true);
    onChange(settleRecipients(entry));
  }

  function type(typed: string): void {
    // Multiline, since a one-line field would join a pasted column of addresses into one word.
    if (/[\n,;]|@\S+\s$/.test(typed)) return settle({ ...value, typed });
    setChecked(false);
    onChange({ ...value, typed });
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value.typed}
        onChangeText={type}
        onBlur={() => setChecked(true)}
        error={(checked ? readRecipients(value).error : undefined) ?? error}
        hint={hint}
        placeholder="name@company.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        compact
        trailing={<IconButton icon="add-circle" ink="accent" label="Add address" onPress={() => settle(value)} />}
      />
      {value.addresses.length > 0 && (
        <Row wrap>
          {value.addresses.map((address) => (
            <Pill
              key={address}
              icon="close-circle"
              label={address}
              spokenLabel={`Remove ${address}`}
              onPress={() => onChange({ ...value, addresses: value.addresses.filter((other) => other !== address) })}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
