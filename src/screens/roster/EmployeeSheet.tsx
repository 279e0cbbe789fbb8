import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { askToConfirm, tell } from '../../components/overlay/dialogs';
import { showFailure, showToast } from '../../components/overlay/toasts';
import { Pills } from '../../components/Pills';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { readWith } from '../../rules/form/formRows';
import { SHIFT_NAMES, SHIFTS, type Shift } from '../../rules/log/vocabulary';
import { personKey } from '../../rules/people/namesakes';
import { employeeSchema, type Employee } from '../../rules/people/roster';
import { tidyName } from '../../rules/values/names';
import { useAccount, useEmployees } from '../../state/account';
import { useListedName } from '../../state/people';

const SHIFT_CHOICES = [...SHIFTS, 'none'] as const;
const SHIFT_CHOICE_NAMES = { ...SHIFT_NAMES, none: 'None' };

type Props = {
  /** Left out, the sheet adds a new one. */
  employee?: Employee;
  initialName?: string;
  onSaved?: (employee: Employee) => void;
  onClose: () => void;
};

function described({ name, role, active }: Employee): string {
  const details = [role, !active && 'inactive'].filter(Boolean);
  return details.length > 0 ? `${name} (${details.join(', ')})` : name;
}

function isSomeoneElse(namesake: Employee): Promise<boolean> {
  const otherwise = namesake.active ? '' : ' If not, go back and reactivate them.';
  return askToConfirm({
    title: 'Is this a different person?',
    message: `${described(namesake)} is already on the roster. People of one name are told apart by their roles.${otherwise}`,
    confirmLabel: 'Keep both',
    cancelLabel: 'Go back',
  });
}

/** Mount it while it is open. */
export function EmployeeSheet({ employee, initialName = '', onSaved, onClose }: Props): ReactElement {
  const { roster, newId } = useAccount();
  const employees = useEmployees();
  const listedName = useListedName();
  // The id is fixed before saving, so that a double tap adds one person.
  const [initial] = useState<Employee>(() => employee ?? { id: newId(), name: initialName, active: true });
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const { entry, errors } = readWith(employeeSchema, {
    ...typed,
    name: tidyName(typed.name),
    role: tidyName(typed.role ?? ''),
  });
  const [busy, setBusy] = useState(false);
  const typedKey = personKey(typed.name);
  const isNewName = !employee || typedKey !== personKey(employee.name);
  const namesake = employees.find(({ id, name }) => isNewName && id !== typed.id && personKey(name) === typedKey);

  function run(action: () => Promise<void>): void {
    setBusy(true);
    action()
      .catch(showFailure)
      .finally(() => setBusy(false));
  }

  async function save(active: boolean): Promise<void> {
    setTried(true);
    if (!entry || (namesake && !(await isSomeoneElse(namesake)))) return;
    const saved = await roster.save({ ...entry, active });
    if (active !== initial.active) showToast(`${saved.name} is ${active ? 'active again' : 'deactivated'}`);
    onSaved?.(saved);
    onClose();
  }

  async function remove(): Promise<void> {
    const name = listedName(initial);
    if (await roster.isOnALog(initial.id)) {
      const advice = initial.active ? 'Deactivate them instead.' : 'They stay inactive.';
      return tell(`${name} is on a log`, `Only someone who is on no log or draft can be deleted. ${advice}`);
    }
    const message = 'They leave the roster and the schedule on every phone.';
    if (!(await askToConfirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true }))) return;
    await roster.remove(initial.id);
    showToast(`${name} is deleted`);
    onClose();
  }

  return (
    <Sheet
      title={employee ? 'Edit employee' : 'New employee'}
      onClose={() => closeUnlessEdited(typed !== initial, onClose)}
      footer={<Button label="Save" disabled={busy} onPress={() => run(() => save(initial.active))} />}
    >
      <TextField
        label="Name"
        value={typed.name}
        onChangeText={(name) => setTyped({ ...typed, name })}
        error={tried ? errors.name : undefined}
        hint={namesake && `${described(namesake)} is already on the roster.`}
        autoFocus={!employee}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label="Role"
        placeholder="Optional"
        value={typed.role ?? ''}
        onChangeText={(role) => setTyped({ ...typed, role })}
        error={errors.role}
      />
      <Pills<Shift | 'none'>
        label="Default shift"
        choices={SHIFT_CHOICES}
        names={SHIFT_CHOICE_NAMES}
        value={typed.defaultShift ?? 'none'}
        onChange={(shift) => setTyped({ ...typed, defaultShift: shift === 'none' ? undefined : shift })}
      />
      {employee && (
        <>
          <ButtonRow>
            <Button
              label={employee.active ? 'Deactivate' : 'Reactivate'}
              variant={employee.active ? 'danger' : 'secondary'}
              disabled={busy}
              onPress={() => run(() => save(!employee.active))}
            />
            <Button
              label="Delete"
              icon="trash-outline"
              variant="secondary"
              disabled={busy}
              onPress={() => run(remove)}
            />
          </ButtonRow>
          <Text variant="caption" ink="faint">
            Inactive people leave the picker and the schedule, and stay on old logs. Someone who is on no log can be
            deleted.
          </Text>
        </>
      )}
    </Sheet>
  );
}
