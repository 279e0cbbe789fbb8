import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PAGE_CONTENT } from '../../components/column';
import { EmptyState } from '../../components/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { showFailure } from '../../components/overlay/toasts';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { formatHours } from '../../rules/log/hours';
import type { Employee } from '../../rules/people/roster';
import { addHours, mondayOf, type ScheduleWeek } from '../../rules/people/schedule';
import { daysAfter, localDay } from '../../rules/values/calendar';
import { useEmployees } from '../../state/account';
import { useScheduleWeek } from '../../state/schedule';
import { SPACE, usePalette } from '../../theme';
import { TabPage } from '../TabPage';
import { ShiftSheet } from './ShiftSheet';
import { WeekCard } from './WeekCard';
import { WeekStepper, weekName } from './WeekStepper';

function WeekTotals({ weeks }: { weeks: readonly ScheduleWeek[] }): ReactElement {
  const { plannedHours, actualHours } = addHours(weeks);
  return (
    <View style={styles.totals}>
      <FigureStrip
        figures={[
          { label: 'People', singular: 'Person', value: weeks.length },
          { label: 'Planned h', value: formatHours(plannedHours) },
          { label: 'Actual h', value: formatHours(actualHours), ink: 'accent' },
        ]}
      />
      <Text variant="caption" ink="secondary">
        Each day shows planned / actual hours. Planned hours include breaks; actual hours come from logs.
      </Text>
    </View>
  );
}

export function ScheduleScreen(): ReactElement {
  const navigation = useNavigation();
  const { faint } = usePalette();
  const employees = useEmployees();
  const today = localDay(useNow(60_000));
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [planning, setPlanning] = useState<{ employee: Employee; date: string }>();
  const monday = daysAfter(mondayOf(today), 7 * weeksAhead);
  const weekOf = useScheduleWeek(monday, useIsFocused(), showFailure);
  const rows = useMemo(
    () =>
      weekOf && employees.filter(({ active }) => active).map((employee) => ({ employee, week: weekOf(employee.id) })),
    [employees, weekOf],
  );

  return (
    <TabPage
      list
      title="Schedule"
      subtitle={weekName(monday)}
      footer={<WeekStepper weeksAhead={weeksAhead} onChange={setWeeksAhead} />}
    >
      <FlatList
        data={rows}
        keyExtractor={(row) => row.employee.id}
        renderItem={({ item }) => <WeekCard {...item} today={today} onPressDay={setPlanning} />}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={PAGE_CONTENT}
        ListHeaderComponent={rows?.length ? <WeekTotals weeks={rows.map((row) => row.week)} /> : null}
        ListEmptyComponent={
          rows ? (
            <EmptyState
              icon="calendar-outline"
              title="Nobody to schedule yet"
              hint="Add your crew to the roster, then plan their week here."
            >
              <Button
                label="Go to Roster"
                variant="secondary"
                onPress={() => navigation.navigate('Tabs', { screen: 'Roster' })}
              />
            </EmptyState>
          ) : (
            <ActivityIndicator aria-label="Loading the week" color={faint} />
          )
        }
      />
      {planning && weekOf && (
        <ShiftSheet {...planning} week={weekOf(planning.employee.id)} onClose={() => setPlanning(undefined)} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({ totals: { gap: SPACE.sm } });
