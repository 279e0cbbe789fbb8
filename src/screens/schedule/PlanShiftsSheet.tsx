import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/FieldError';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { askToConfirm } from '../../components/overlay/dialogs';
import { showFailure, showToast } from '../../components/overlay/toasts';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SHIFTS } from '../../rules/log/vocabulary';
import type { Employee } from '../../rules/people/roster';
import { effectOfSetting } from '../../rules/people/rota';
import { useAccount } from '../../state/account';
import type { WeekView } from '../../state/schedule';
import { SPACE } from '../../theme';
import { plural } from '../../utils/plural';
import { PickerRow } from '../roster/PickerRow';
import { SelectMany } from '../roster/SelectMany';
import { useChosen } from '../roster/useChosen';
import { dayName, weekName } from './dayNames';
import { ShiftFields, useShiftForm } from './ShiftFields';

const WORKING_DAYS = 5;

type Props = { employees: readonly Employee[]; view: WeekView; onClose: () => void };

/** One shift for several people and days of a week. */
export function PlanShiftsSheet({ employees, view, onClose }: Props): ReactElement {
  const { schedule } = useAccount();
  const form = useShiftForm();
  const [people, choosePeople] = useChosen();
  const [days, chooseDays] = useChosen(view.days.slice(0, WORKING_DAYS));
  const { times } = form;

  const personDays = [...people].flatMap((employeeId) => [...days].map((date) => ({ employeeId, date })));
  const alreadyPlanned = view.planned.filter((shift) => people.has(shift.employeeId) && days.has(shift.date));
  const missing =
    days.size === 0 ? 'Choose at least one day' : people.size === 0 ? 'Tick at least one person' : undefined;
  // Said beside the button too, since the fields may be scrolled out of sight.
  const problem = Object.values(form.errors).find(Boolean) ? 'Check the times and the site' : missing;

  async function set(): Promise<void> {
    form.showErrors();
    if (!times || missing) return;
    const shifts = personDays.map((day) => ({ ...day, ...times }));
    const { replaced, overlapping } = effectOfSetting(shifts, view.planned);
    const title = `Replace ${plural(replaced.length, 'planned shift')}?`;
    const message = 'Some of these people have other times or another site on those days.';
    if (replaced.length > 0 && !(await askToConfirm({ title, message, confirmLabel: 'Replace' }))) return;
    await schedule.set(shifts);
    showToast(
      `${plural(shifts.length, 'shift')} set${overlapping.length > 0 ? `, ${overlapping.length} overlapping` : ''}`,
    );
    onClose();
  }

  async function clear(): Promise<void> {
    const count = plural(alreadyPlanned.length, 'shift');
    if (!(await askToConfirm({ title: `Clear ${count}?`, confirmLabel: 'Clear', danger: true }))) return;
    await schedule.clear(alreadyPlanned);
    showToast(`${count} cleared`);
    onClose();
  }

  return (
    <Sheet
      title="Plan shifts"
      subtitle={weekName(view.days[0] ?? '')}
      onClose={() => closeUnlessEdited(form.isEdited || people.size > 0, onClose)}
      footer={
        <>
          <FieldError message={form.wasTried ? problem : undefined} />
          <ButtonRow>
            {alreadyPlanned.length > 0 && (
              <Button
                label={`Clear ${plural(alreadyPlanned.length, 'shift')}`}
                variant="danger"
                onPress={() => void clear().catch(showFailure)}
              />
            )}
            <Button
              label={personDays.length > 0 ? `Set ${plural(personDays.length, 'shift')}` : 'Set shifts'}
              onPress={() => void set().catch(showFailure)}
            />
          </ButtonRow>
        </>
      }
    >
      <ShiftFields form={form} />
      <View role="group" aria-label="Days" style={styles.field}>
        <Text aria-hidden variant="label" ink="secondary">
          Days
        </Text>
        <Row wrap>
          {view.days.map((date) => (
            <Pill
              key={date}
              several
              label={dayName(date)}
              selected={days.has(date)}
              onPress={() => chooseDays([date], !days.has(date))}
            />
          ))}
        </Row>
      </View>
      <View role="group" aria-label="People" style={styles.field}>
        <Text aria-hidden variant="label" ink="secondary">
          People
        </Text>
        <View>
          <SelectMany employees={employees} shifts={SHIFTS} chosen={people} onChoose={choosePeople} />
          {employees.map((employee) => (
            <PickerRow
              key={employee.id}
              employee={employee}
              isChosen={people.has(employee.id)}
              onChoose={choosePeople}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
