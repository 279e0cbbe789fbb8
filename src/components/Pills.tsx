import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { Pill } from './Pill';
import { Text } from './Text';

type Props<Choice extends string> = {
  label: string;
  spokenLabel?: string;
  labelHidden?: boolean;
  choices: readonly Choice[];
  names: Record<Choice, string>;
  value: Choice | undefined;
  onChange: (choice: Choice) => void;
};

/** One choice of a few. */
export function Pills<Choice extends string>(props: Props<Choice>): ReactElement {
  const { label, spokenLabel, labelHidden, choices, names, value, onChange } = props;
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text aria-hidden variant="label" ink="secondary">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={spokenLabel ?? label} style={styles.row}>
        {choices.map((choice) => (
          <Pill key={choice} label={names[choice]} selected={choice === value} onPress={() => onChange(choice)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
