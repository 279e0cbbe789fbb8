import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { showFailure } from '../../components/overlay/toasts';
import type { Employee } from '../../rules/people/roster';
import { useAccount } from '../../state/account';
import { useListedName } from '../../state/people';
import { SPACE } from '../../theme';
import { employeeDetails } from './employeeDetails';

const MOST_SHOWN = 10;

type Props = { employees: readonly Employee[]; onReactivated: (employee: Employee) => void };

/** Inactive people whom a search has found, so that nobody is entered a second time. */
export function InactiveMatches({ employees, onReactivated }: Props): ReactElement {
  const { roster } = useAccount();
  const listedName = useListedName();
  return (
    <View style={styles.list}>
      {employees.slice(0, MOST_SHOWN).map((employee) => (
        <Card key={employee.id}>
          <ListRow
            title={`${listedName(employee)} is inactive`}
            detail={employeeDetails(employee, listedName(employee))}
            aside={
              <Button
                label="Reactivate"
                spokenLabel={`Reactivate ${listedName(employee)}`}
                variant="secondary"
                onPress={() => void roster.save({ ...employee, active: true }).then(onReactivated, showFailure)}
              />
            }
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
