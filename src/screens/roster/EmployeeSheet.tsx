import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { showFailure, showToast } from '../../components/overlay/toasts';
import { Pills } from '../../components/Pills';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { readWith } from '../../rules/form/formRows';
import { SHIFT_NAMES, SHIFTS, type Shift } from '../../rules/log/vocabulary';
import { employeeSchema, type Employee } from '../../rules/people/roster';
import { nameKey, tidyName } from '../../rules/values/names';
import { useAccount, useEmployees } from '../../state/account';

const SHIFT_CHOICES = [...SHIFTS, 'none'] as const;
const SHIFT_CHOICE_NAMES = { ...SHIFT_NAMES, none: 'None' };

type Props = {
  /** Left out, the sheet adds a new one. */
  employee?: Employee;
  initialName?: string;
  onSaved?: (employee: Employee) => void;
  onClose: () => void;
};

/** Mount it while it is open. */
export function EmployeeSheet({ employee, initialName = '', onSaved, onClose }: Props): ReactElement {
  const { roster, newId } = useAccount();
  const employees = useEmployees();
  // The id is fixed before saving, so that a double tap adds one person.
  const [initial] = useState<Employee>(() => employee ?? { id: newId(), name: initialName, active: true });
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const { entry, errors } = readWith(employeeSchema, {
    ...typed,
    name: tidyName(typed.name),
    role: tidyName(typed.role ?? ''),
  });
  const typedKey = nameKey(typed.name);
  const namesake = employees.find(({ id, name }) => id !== typed.id && nameKey(name) === typedKey);

  function save(active: boolean): void {
    setTried(true);
    if (!entry) return;
    roster.save({ ...entry, active }).then((saved) => {
      if (active !== initial.active) showToast(`${saved.name} is ${active ? 'active again' : 'deactivated'}`);
      onSaved?.(saved);
      onClose();
    }, showFailure);
  }

  return (
    <Sheet
      title={employee ? 'Edit employee' : 'New employee'}
      onClose={() => closeUnlessEdited(typed !== initial, onClose)}
      footer={<Button label="Save" onPress={() => save(initial.active)} />}
    >
      <TextField
        label="Name"
        value={typed.name}
        onChangeText={(name) => setTyped({ ...typed, name })}
        error={tried ? errors.name : undefined}
        hint={
          namesake &&
          `${namesake.name} is already on the roster${namesake.active ? '' : ', inactive'}. Saving keeps both.`
        }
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
          <Button
            label={employee.active ? 'Deactivate' : 'Reactivate'}
            variant={employee.active ? 'danger' : 'secondary'}
            onPress={() => save(!employee.active)}
          />
          <Text variant="caption" ink="faint">
            Inactive people leave the picker and the schedule, and stay on old logs.
          </Text>
        </>
      )}
    </Sheet>
  );
}
