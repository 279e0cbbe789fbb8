import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { PAGE_CONTENT } from '../../components/column';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { ListCell } from '../../components/ListCell';
import { ListRow } from '../../components/ListRow';
import type { Employee } from '../../rules/people/roster';
import { useEmployees } from '../../state/account';
import { useListedName } from '../../state/people';
import { SPACE } from '../../theme';
import { TabPage } from '../TabPage';
import { AddListSheet } from './AddListSheet';
import { employeeDetails } from './employeeDetails';
import { EmployeeSheet } from './EmployeeSheet';

function EmployeeCard({ employee, onPress }: { employee: Employee; onPress: () => void }): ReactElement {
  const { name, active } = employee;
  const title = useListedName()(employee);
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        title={title}
        detail={employeeDetails(employee, title)}
        leading={<Initials name={name} />}
        aside={!active && <Chip label="Inactive" tone="neutral" icon="pause-circle" />}
        trailing={<Icon name="chevron-forward" size={16} />}
      />
    </Card>
  );
}

export function RosterScreen(): ReactElement {
  const employees = useEmployees();
  const [editing, setEditing] = useState<{ employee?: Employee }>();
  const [addingList, setAddingList] = useState(false);
  const activeFirst = useMemo(() => [...employees].sort((a, b) => Number(b.active) - Number(a.active)), [employees]);
  const active = employees.filter((employee) => employee.active).length;
  const inactive = employees.length - active;

  return (
    <TabPage
      list
      title="Roster"
      subtitle={`${active} active${inactive > 0 ? ` · ${inactive} inactive` : ''}`}
      footer={
        <ButtonRow>
          <Button label="Add a list" icon="list" variant="secondary" onPress={() => setAddingList(true)} />
          <Button label="Add employee" icon="person-add" onPress={() => setEditing({})} />
        </ButtonRow>
      }
    >
      <FlatList
        data={activeFirst}
        CellRendererComponent={ListCell}
        keyExtractor={(employee) => employee.id}
        renderItem={({ item }) => <EmployeeCard employee={item} onPress={() => setEditing({ employee: item })} />}
        contentContainerStyle={[PAGE_CONTENT, styles.list]}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="Add your first employee"
            hint="Enter or paste your crew once, then pick them for each log."
          />
        }
      />
      {editing && <EmployeeSheet employee={editing.employee} onClose={() => setEditing(undefined)} />}
      {addingList && <AddListSheet onClose={() => setAddingList(false)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, card: { padding: SPACE.md } });
