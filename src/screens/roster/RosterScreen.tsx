import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { PAGE_CONTENT } from '../../components/column';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { ListRow } from '../../components/ListRow';
import type { Employee } from '../../rules/people/roster';
import { useEmployees } from '../../state/account';
import { SPACE } from '../../theme';
import { shiftName } from '../logs/logNames';
import { TabPage } from '../TabPage';
import { EmployeeSheet } from './EmployeeSheet';

function EmployeeCard({ employee, onPress }: { employee: Employee; onPress: () => void }): ReactElement {
  const { name, role, defaultShift, active } = employee;
  const details = [role, defaultShift && shiftName({ shift: defaultShift })].filter(Boolean);
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        title={name}
        detail={details.join(' · ')}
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
  const activeFirst = useMemo(() => [...employees].sort((a, b) => Number(b.active) - Number(a.active)), [employees]);
  const active = employees.filter((employee) => employee.active).length;
  const inactive = employees.length - active;

  return (
    <TabPage
      list
      title="Roster"
      subtitle={`${active} active${inactive > 0 ? ` · ${inactive} inactive` : ''}`}
      footer={<Button label="Add employee" icon="person-add" onPress={() => setEditing({})} />}
    >
      <FlatList
        data={activeFirst}
        keyExtractor={(employee) => employee.id}
        renderItem={({ item }) => <EmployeeCard employee={item} onPress={() => setEditing({ employee: item })} />}
        contentContainerStyle={[PAGE_CONTENT, styles.list]}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="Add your first employee"
            hint="Enter your crew once, then pick them for each log."
          />
        }
      />
      {editing && <EmployeeSheet employee={editing.employee} onClose={() => setEditing(undefined)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, card: { padding: SPACE.md } });
