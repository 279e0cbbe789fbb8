import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TimeField } from '../../components/TimeField';
import type { FieldErrors } from '../../rules/form/formRows';
import { formatHours } from '../../rules/log/hours';
import type { ShiftTimes } from '../../rules/people/rota';
import { plannedHoursOf, readShiftTimes } from '../../rules/people/schedule';
import { SPACE } from '../../theme';

export type ShiftForm = {
  typed: Required<ShiftTimes>;
  /** Undefined until what is typed is a shift. */
  times?: ShiftTimes;
  errors: FieldErrors;
  isEdited: boolean;
  wasTried: boolean;
  change: (edits: Partial<ShiftTimes>) => void;
  showErrors: () => void;
};

export function useShiftForm({ start = '', end = '', site = '' }: Partial<ShiftTimes> = {}): ShiftForm {
  const [edits, setEdits] = useState<Partial<ShiftTimes>>();
  const [tried, setTried] = useState(false);
  const typed = { start, end, site, ...edits };
  const { entry, errors } = readShiftTimes(typed);
  return {
    typed,
    times: entry,
    errors: tried ? errors : {},
    isEdited: edits !== undefined,
    wasTried: tried,
    change: (more) => setEdits({ ...edits, ...more }),
    showErrors: () => setTried(true),
  };
}

export function ShiftFields({ form: { typed, times, errors, change } }: { form: ShiftForm }): ReactElement {
  const field = (name: keyof ShiftTimes) => ({
    value: typed[name],
    error: errors[name],
    onChangeText: (text: string) => change({ [name]: text }),
  });
  return (
    <>
      <Row gap={SPACE.md} style={styles.times}>
        <TimeField label="Start" {...field('start')} style={styles.time} />
        <TimeField label="End" {...field('end')} style={styles.time} />
      </Row>
      <FieldError message={errors.hours} />
      <TextField label="Site" placeholder="Optional" autoCapitalize="words" {...field('site')} />
      <Text variant="strong" ink={times ? 'text' : 'faint'}>
        {times ? `${formatHours(plannedHoursOf(times))} hours, including breaks` : 'Planned hours include breaks'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' }, time: { flex: 1 } });
