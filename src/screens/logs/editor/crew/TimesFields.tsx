import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { FieldError } from '../../../../components/FieldError';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { STEP_MINUTES, stepTime, tidyTime, type CrewTimes, type TimeField } from '../../../../rules/form/crewEditing';
import type { FieldErrors } from '../../../../rules/form/formRows';
import { TIME_FIELD_NAMES } from '../../../../rules/form/problemPlaces';
import { SPACE } from '../../../../theme';
import { useWantedField } from '../useWantedField';

type Props = {
  /** The crew row, or what stands for all of them. */
  owner: { id: string; name: string };
  times: CrewTimes;
  errors: FieldErrors;
  onChange: (changes: Partial<CrewTimes>) => void;
  onLeave: () => void;
};

/** Start, end and break, each typed or moved by quarters of an hour. */
export function TimesFields(props: Props): ReactElement {
  return (
    <View style={styles.fields}>
      <SteppedField {...props} field="start" />
      <SteppedField {...props} field="end" />
      <SteppedField {...props} field="breakMinutes" />
    </View>
  );
}

function SteppedField({ field, owner, times, errors, onChange, onLeave }: Props & { field: TimeField }): ReactElement {
  const input = useWantedField(field, owner.id);
  const wasTypedIn = useRef(false);
  const name = TIME_FIELD_NAMES[field];
  const isBreak = field === 'breakMinutes';

  function stepButton(direction: 1 | -1): ReactElement {
    const stepped = stepTime(field, times[field], direction);
    const [down, up] = isBreak ? ['shorter', 'longer'] : ['earlier', 'later'];
    return (
      <Button
        stepper
        variant="secondary"
        label={`${direction > 0 ? '+' : '−'}${STEP_MINUTES}`}
        spokenLabel={`${name} ${STEP_MINUTES} minutes ${direction > 0 ? up : down}, ${owner.name}`}
        disabled={stepped === undefined}
        onPress={() => onChange({ [field]: stepped })}
        style={styles.step}
      />
    );
  }

  return (
    <View>
      <Row wrap gap={SPACE.xs}>
        <Text aria-hidden variant="label" ink="secondary" style={styles.label}>
          {name}
        </Text>
        <Row wrap gap={6} style={styles.controls}>
          <TextField
            ref={input}
            labelHidden
            label={`${name}${isBreak ? ' in minutes' : ''}, ${owner.name}`}
            placeholder={isBreak ? 'Minutes' : 'HH:MM'}
            keyboardType={isBreak ? 'number-pad' : 'decimal-pad'}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            aria-invalid={Boolean(errors[field])}
            value={times[field]}
            onChangeText={(text) => {
              wasTypedIn.current = true;
              onChange({ [field]: text });
            }}
            onBlur={() => {
              // Only after typing, so that visiting a field of a submitted log starts no revision.
              if (wasTypedIn.current) onChange({ [field]: tidyTime(field, times[field]) });
              wasTypedIn.current = false;
              onLeave();
            }}
            style={styles.input}
          />
          <Row gap={6}>
            {stepButton(-1)}
            {stepButton(1)}
          </Row>
        </Row>
      </Row>
      <FieldError message={errors[field] && `${name}: ${errors[field]}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  label: { minWidth: 48 },
  controls: { flexBasis: 200, flexGrow: 1 },
  input: { flexBasis: 84, flexGrow: 1 },
  step: { minHeight: 50, minWidth: 54, paddingHorizontal: SPACE.sm },
});
