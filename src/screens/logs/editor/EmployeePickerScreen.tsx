import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { COLUMN, PAGE_CONTENT } from '../../../components/column';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { TextField } from '../../../components/TextField';
import { addCrew } from '../../../rules/form/crewEditing';
import { rowLimitProblem } from '../../../rules/form/formReview';
import { searchKey } from '../../../rules/values/names';
import { matchesTyped } from '../../../rules/values/suggestions';
import { useAccount, useEmployees } from '../../../state/account';
import { useLogForm } from '../../../state/logs';
import { SPACE } from '../../../theme';
import type { StackParams } from '../../../types/routes';
import { plural } from '../../../utils/plural';
import { EmployeeSheet } from '../../roster/EmployeeSheet';
import { PickerRow } from './crew/PickerRow';
import { SelectMany } from './crew/SelectMany';
import { useOneAtATime } from './useOneAtATime';

type Props = NativeStackScreenProps<StackParams, 'EmployeePicker'>;

/** Opens over the editor, which keeps the log open. */
export function EmployeePickerScreen({ navigation, route }: Props): ReactElement {
  const { logId } = route.params;
  const { logs, schedule, newId } = useAccount();
  const form = useLogForm(logId, (whole) => whole);
  const roster = useEmployees();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [addingNew, setAddingNew] = useState(false);

  const active = useMemo(
    () => roster.flatMap((one) => (one.active ? [{ one, key: searchKey(`${one.name} ${one.role ?? ''}`) }] : [])),
    [roster],
  );
  const matches = matchesTyped(search);
  const found = active.filter(({ key }) => matches(key)).map(({ one }) => one);
  const onLog = new Set(form?.crew.map((row) => row.employeeId));

  const choose = useCallback((ids: readonly string[], on: boolean): void => {
    setChosen((before) => new Set(on ? [...before, ...ids] : [...before].filter((id) => !ids.includes(id))));
  }, []);

  const { run, busy, error } = useOneAtATime(async () => {
    const problem = rowLimitProblem('crew', (form?.crew.length ?? 0) + chosen.size);
    if (problem) throw new Error(problem);
    const planned = await schedule.load(form ? [form.date] : []);
    const employees = roster.filter((employee) => chosen.has(employee.id));
    logs.edit(logId, (current) => ({ ...current, crew: addCrew(current, employees, planned, newId) }));
    navigation.goBack();
  });

  return (
    <Page
      list
      title="Add from roster"
      subtitle={active.length > 0 ? `${chosen.size} of ${active.length} selected` : undefined}
      onBack={navigation.goBack}
      pinned={
        <View style={[COLUMN, styles.search]}>
          <TextField
            labelHidden
            label="Search the roster"
            placeholder="Search"
            autoCorrect={false}
            returnKeyType="search"
            value={search}
            onChangeText={setSearch}
          />
        </View>
      }
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <ButtonRow>
            <Button variant="secondary" icon="add" label="New employee" onPress={() => setAddingNew(true)} />
            <Button
              label={chosen.size > 0 ? `Add ${plural(chosen.size, 'person', 'people')}` : 'Add to crew'}
              disabled={chosen.size === 0}
              busy={busy}
              onPress={run}
            />
          </ButtonRow>
        </>
      }
    >
      <FlatList
        data={found}
        keyExtractor={(employee) => employee.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        windowSize={9}
        renderItem={({ item }) => (
          <PickerRow employee={item} isChosen={chosen.has(item.id)} isOnLog={onLog.has(item.id)} onChoose={choose} />
        )}
        ListHeaderComponent={
          <SelectMany
            employees={found.filter((employee) => !onLog.has(employee.id))}
            shift={form?.shift}
            chosen={chosen}
            onChoose={choose}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={active.length > 0 ? 'Nobody matches that' : 'Nobody on the roster yet'}
            hint="Tap New employee to add someone."
          />
        }
      />
      {addingNew && (
        <EmployeeSheet
          initialName={found.length === 0 ? search : ''}
          onSaved={(employee) => {
            choose([employee.id], true);
            setSearch('');
          }}
          onClose={() => setAddingNew(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACE.xs, paddingHorizontal: SPACE.page, paddingTop: SPACE.md },
  list: { ...PAGE_CONTENT, gap: 0, paddingTop: SPACE.sm },
});
