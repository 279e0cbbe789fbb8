import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { COLUMN, PAGE_CONTENT } from '../../../components/column';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { TextField } from '../../../components/TextField';
import { addCrew } from '../../../rules/form/crewEditing';
import { rowLimitProblem } from '../../../rules/form/formReview';
import type { Employee } from '../../../rules/people/roster';
import { searchKey } from '../../../rules/values/names';
import { matchesTyped } from '../../../rules/values/suggestions';
import { useAccount, useEmployees } from '../../../state/account';
import { useLogForm } from '../../../state/logs';
import { SPACE } from '../../../theme';
import type { StackParams } from '../../../types/routes';
import { plural } from '../../../utils/plural';
import { EmployeeSheet } from '../../roster/EmployeeSheet';
import { InactiveMatches } from '../../roster/InactiveMatches';
import { PickerRow } from '../../roster/PickerRow';
import { SelectMany } from '../../roster/SelectMany';
import { useChosen } from '../../roster/useChosen';
import { useOneAtATime } from './useOneAtATime';

type Props = NativeStackScreenProps<StackParams, 'EmployeePicker'>;

/** Opens over the editor, which keeps the log open. */
export function EmployeePickerScreen({ navigation, route }: Props): ReactElement {
  const { logId } = route.params;
  const { logs, schedule, newId } = useAccount();
  const form = useLogForm(logId, (whole) => whole);
  const roster = useEmployees();
  const [search, setSearch] = useState('');
  const [chosen, choose] = useChosen();
  const [addingNew, setAddingNew] = useState(false);

  const keyed = useMemo(
    () => roster.map((one) => ({ one, key: searchKey(`${one.name} ${one.role ?? ''}`) })),
    [roster],
  );
  const matches = matchesTyped(search);
  const matching = keyed.filter(({ key }) => matches(key)).map(({ one }) => one);
  const active = roster.filter((employee) => employee.active);
  const found = matching.filter((employee) => employee.active);
  const inactive = search.trim() !== '' || active.length === 0 ? matching.filter((employee) => !employee.active) : [];
  const onLog = new Set(form?.crew.map((row) => row.employeeId));

  function chooseNewcomer({ id }: Employee): void {
    choose([id], true);
    setSearch('');
  }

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
        CellRendererComponent={ListCell}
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
            shifts={form ? [form.shift] : []}
            chosen={chosen}
            onChoose={choose}
          />
        }
        ListEmptyComponent={
          inactive.length > 0 ? null : (
            <EmptyState
              icon="people-outline"
              title={roster.length > 0 ? 'Nobody matches that' : 'Nobody on the roster yet'}
              hint="Tap New employee to add someone."
            />
          )
        }
        ListFooterComponent={<InactiveMatches employees={inactive} onReactivated={chooseNewcomer} />}
      />
      {addingNew && (
        <EmployeeSheet
          initialName={matching.length === 0 ? search : ''}
          onSaved={chooseNewcomer}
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
