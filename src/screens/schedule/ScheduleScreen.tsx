import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCell } from '../../components/ListCell';
import { showFailure } from '../../components/overlay/toasts';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import type { Employee } from '../../rules/people/roster';
import { leaversHours, mondayOf } from '../../rules/people/schedule';
import { daysAfter, localDay } from '../../rules/values/calendar';
import { useEmployees } from '../../state/account';
import { useScheduleWeek } from '../../state/schedule';
import { SPACE, usePalette } from '../../theme';
import { TabPage } from '../TabPage';
import { CopyLastWeek } from './CopyLastWeek';
import { DayLabels } from './DayLabels';
import { weekName } from './dayNames';
import { PlanShiftsSheet } from './PlanShiftsSheet';
import { ShiftSheet } from './ShiftSheet';
import { WeekCard } from './WeekCard';
import { WEEK_COLUMN, WeekGrid } from './WeekGrid';
import { WeekStepper } from './WeekStepper';
import { WeekSummary } from './WeekSummary';

export function ScheduleScreen(): ReactElement {
  const navigation = useNavigation();
  const { faint } = usePalette();
  const roster = useEmployees();
  const today = localDay(useNow(60_000));
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [planning, setPlanning] = useState<{ employee: Employee; date: string } | 'several'>();
  const monday = daysAfter(mondayOf(today), 7 * weeksAhead);
  const view = useScheduleWeek(monday, useIsFocused(), showFailure);
  const active = useMemo(() => roster.filter((employee) => employee.active), [roster]);
  const rows = useMemo(
    () => view && active.map((employee) => ({ employee, week: view.weekOf(employee.id) })),
    [active, view],
  );
  const hasCrew = active.length > 0;
  const closeSheet = (): void => setPlanning(undefined);

  return (
    <TabPage
      list
      title="Schedule"
      subtitle={weekName(monday)}
      footer={
        <WeekStepper onStep={(weeks) => setWeeksAhead((before) => before + weeks)}>
          <Button label="Plan shifts" disabled={!hasCrew} onPress={() => setPlanning('several')} />
        </WeekStepper>
      }
    >
      <WeekGrid>
        <SectionList
          sections={rows && hasCrew ? [{ data: rows }] : []}
          stickySectionHeadersEnabled
          renderSectionHeader={() => <DayLabels days={view?.days ?? []} today={today} />}
          CellRendererComponent={ListCell}
          keyExtractor={(row) => row.employee.id}
          renderItem={({ item }) => <WeekCard {...item} today={today} onPressDay={setPlanning} />}
          initialNumToRender={8}
          maxToRenderPerBatch={7}
          windowSize={5}
          contentContainerStyle={[WEEK_COLUMN, styles.list]}
          ListHeaderComponent={
            view &&
            rows && (
              <View style={styles.header}>
                {roster.length > 0 && (
                  <WeekSummary rows={rows} leavers={leaversHours(view.weekOf, roster, view.logged, today)} />
                )}
                <Row wrap>
                  {hasCrew && <CopyLastWeek days={view.days} />}
                  {weeksAhead !== 0 && <Pill label="Back to this week" onPress={() => setWeeksAhead(0)} />}
                </Row>
              </View>
            )
          }
          ListFooterComponent={
            hasCrew ? (
              <Text variant="caption" ink="secondary">
                Times are the plan, breaks included. Ticked hours are from Queued and Submitted logs.
              </Text>
            ) : null
          }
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
      </WeekGrid>
      {view && planning === 'several' && <PlanShiftsSheet employees={active} view={view} onClose={closeSheet} />}
      {view && typeof planning === 'object' && <ShiftSheet {...planning} view={view} onClose={closeSheet} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACE.sm },
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
