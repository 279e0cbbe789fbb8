import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { showFailure } from '../../components/overlay/toasts';
import { Sheet } from '../../components/Sheet';
import { formatHours } from '../../rules/log/hours';
import type { Employee } from '../../rules/people/roster';
import { effectOfSetting } from '../../rules/people/rota';
import { formatDay } from '../../rules/values/calendar';
import { useAccount } from '../../state/account';
import { useListedName } from '../../state/people';
import type { WeekView } from '../../state/schedule';
import { ShiftFields, useShiftForm } from './ShiftFields';

type Props = { employee: Employee; date: string; view: WeekView; onClose: () => void };

/** One person's day. */
export function ShiftSheet({ employee, date, view, onClose }: Props): ReactElement {
  const { schedule } = useAccount();
  const name = useListedName()(employee);
  const daysSoFar = view.weekOf(employee.id).days.filter((day) => day.date <= date);
  const { planned, actualHours = 0 } = daysSoFar.at(-1) ?? {};
  // An empty day starts from the shift before it, since most weeks repeat.
  const form = useShiftForm(daysSoFar.flatMap((day) => day.planned ?? []).at(-1));
  const personDay = { employeeId: employee.id, date };
  const shifts = form.times ? [{ ...personDay, ...form.times }] : [];

  function save(): void {
    form.showErrors();
    if (form.times) schedule.set(shifts).then(onClose, showFailure);
  }

  return (
    <Sheet
      title={name}
      subtitle={formatDay(date) + (actualHours > 0 ? ` · ${formatHours(actualHours)} hours worked` : '')}
      onClose={() => closeUnlessEdited(form.isEdited, onClose)}
      footer={
        <ButtonRow>
          {planned && (
            <Button
              label="Clear shift"
              variant="danger"
              onPress={() => void schedule.clear([personDay]).then(onClose, showFailure)}
            />
          )}
          <Button label="Save shift" onPress={save} />
        </ButtonRow>
      }
    >
      <ShiftFields form={form} />
      {effectOfSetting(shifts, view.planned).overlapping.length > 0 && (
        <Notice tone="warning" message="These times overlap this person’s shift of the day before or after." />
      )}
    </Sheet>
  );
}
