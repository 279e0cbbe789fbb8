import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { showFailure, showToast } from '../../components/overlay/toasts';
import { Pills } from '../../components/Pills';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { COMMA_MEANINGS, readCrewList, type CommaMeaning, type NewPerson } from '../../rules/people/crewList';
import type { Employee } from '../../rules/people/roster';
import { useAccount, useEmployees } from '../../state/account';
import { SPACE, themed } from '../../theme';
import { plural } from '../../utils/plural';
import { employeeDetails } from './employeeDetails';

const COMMA_NAMES: Record<CommaMeaning, string> = { role: 'Their role', person: 'Another person', name: 'First name' };

function Skipped({ known }: { known: readonly Employee[] }): ReactElement {
  const names = known.map(({ name, active }) => (active ? name : `${name} (inactive)`));
  return (
    <Notice
      title={`${known.length} already on the roster, and skipped`}
      message={`${names.join('; ')}. Use Add employee for a different person of the same name.`}
    />
  );
}

function PeopleRead({ people }: { people: readonly NewPerson[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" aria-label="To be added">
      {people.map((person, position) => (
        <Row key={position} role="listitem" spread wrap gap={SPACE.xs} style={styles.person}>
          <Text variant="strong">{person.name}</Text>
          <Text variant="detail" ink="secondary">
            {employeeDetails(person)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

/** Mount it while it is open. */
export function AddListSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { roster } = useAccount();
  const employees = useEmployees();
  const [pasted, setPasted] = useState('');
  const [chosenCommas, setCommas] = useState<CommaMeaning>();
  // While they are being stored, the list is read against the roster as it was.
  const [rosterAtTap, setRosterAtTap] = useState<readonly Employee[]>();
  const against = rosterAtTap ?? employees;
  const { people, known, remarks, commas } = useMemo(
    () => readCrewList(pasted, against, chosenCommas),
    [pasted, against, chosenCommas],
  );
  const count = plural(people.length, 'person', 'people');

  async function add(): Promise<void> {
    setRosterAtTap(employees);
    try {
      await roster.addAll(people.map((person) => ({ ...person, active: true })));
      showToast(`${count} added${known.length > 0 ? `, ${known.length} already there` : ''}`);
      onClose();
    } catch (failure) {
      showFailure(failure);
      setRosterAtTap(undefined);
    }
  }

  return (
    <Sheet
      title="Add a list"
      onClose={() => closeUnlessEdited(people.length > 0, onClose)}
      footer={
        <Button
          label={people.length > 0 ? `Add ${count}` : 'Add people'}
          disabled={people.length === 0}
          busy={rosterAtTap !== undefined}
          onPress={() => void add()}
        />
      }
    >
      <TextField
        label="People"
        placeholder="Name, role, shift"
        hint="Paste rows from a spreadsheet, a CSV file or a chat message. Role and shift are optional."
        value={pasted}
        onChangeText={setPasted}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      {commas && (
        <Pills
          label="After a comma comes"
          choices={COMMA_MEANINGS}
          names={COMMA_NAMES}
          value={commas}
          onChange={setCommas}
        />
      )}
      {known.length > 0 && <Skipped known={known} />}
      {remarks.length > 0 && <Notice tone="warning" message={remarks.join('\n')} />}
      {people.length > 0 && <PeopleRead people={people} />}
    </Sheet>
  );
}

const useStyles = themed(({ hairline }) => ({
  person: { borderColor: hairline, borderTopWidth: 1, paddingVertical: SPACE.sm },
}));
