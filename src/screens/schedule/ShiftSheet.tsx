import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/FieldError';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { showFailure } from '../../components/overlay/toasts';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TimeField } from '../../components/TimeField';
import { formatHours } from '../../rules/log/hours';
import type { Employee } from '../../rules/people/roster';
import { plannedHoursOf, readPlannedShift, type ScheduleWeek } from '../../rules/people/schedule';
import { formatDay } from '../../rules/values/calendar';
import { useAccount } from '../../state/account';
import { SPACE } from '../../theme';

type Props = { employee: Employee; date: string; week: ScheduleWeek; onClose: () => void };

export function ShiftSheet({ employee, date, week, onClose }: Props): ReactElement {
  const { schedule } = useAccount();
  const plans = week.days.flatMap((day) => day.planned ?? []);
  const isPlanned = plans.some((plan) => plan.date === date);
  // An empty day starts from the shift before it, since most weeks repeat.
  const { start = '', end = '', site = '' } = plans.filter((plan) => plan.date <= date).pop() ?? {};
  const [edits, setEdits] = useState<{ start?: string; end?: string; site?: string }>();
  const [tried, setTried] = useState(false);
  const typed = { employeeId: employee.id, date, start, end, site, ...edits };
  const { entry, errors } = readPlannedShift(typed);

  const field = (name: 'start' | 'end' | 'site') => ({
    value: typed[name],
    error: tried ? errors[name] : undefined,
    onChangeText: (text: string) => setEdits({ ...edits, [name]: text }),
  });

  function save(): void {
    setTried(true);
    if (entry) schedule.set([entry]).then(onClose, showFailure);
  }

  return (
    <Sheet
      title={employee.name}
      subtitle={formatDay(date)}
      onClose={() => closeUnlessEdited(edits !== undefined, onClose)}
      footer={
        <ButtonRow>
          {isPlanned && (
            <Button
              label="Clear shift"
              variant="danger"
              onPress={() => void schedule.clear([{ employeeId: employee.id, date }]).then(onClose, showFailure)}
            />
          )}
          <Button label="Save shift" onPress={save} />
        </ButtonRow>
      }
    >
      <Row gap={SPACE.md} style={styles.times}>
        <TimeField label="Start" {...field('start')} style={styles.time} />
        <TimeField label="End" {...field('end')} style={styles.time} />
      </Row>
      <FieldError message={tried ? errors.hours : undefined} />
      {entry && <Text variant="strong">{`${formatHours(plannedHoursOf(entry))} hours, including breaks`}</Text>}
      <TextField label="Site" placeholder="Optional" autoCapitalize="words" {...field('site')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' }, time: { flex: 1 } });
