import type { ReactElement } from 'react';

import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatHours } from '../../rules/log/hours';
import type { Employee } from '../../rules/people/roster';
import { addHours, type HoursPair, type ScheduleWeek } from '../../rules/people/schedule';
import { useListedName } from '../../state/people';

const MOST_NAMED = 3;

export type WeekRow = { employee: Employee; week: ScheduleWeek };

function Overlaps({ rows }: { rows: readonly WeekRow[] }): ReactElement | null {
  const listedName = useListedName();
  const names = rows.filter(({ week }) => week.days.some((day) => day.overlaps)).map((row) => listedName(row.employee));
  if (names.length === 0) return null;
  const others = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '';
  return <Notice tone="warning" message={`Overlapping shifts: ${names.slice(0, MOST_NAMED).join(', ')}${others}`} />;
}

export function WeekSummary({ rows, leavers }: { rows: readonly WeekRow[]; leavers: HoursPair }): ReactElement {
  const { plannedHours, actualHours } = addHours([leavers, ...rows.map((row) => row.week)]);
  return (
    <>
      <FigureStrip
        figures={[
          { label: 'People', singular: 'Person', value: rows.length },
          { label: 'Planned h', value: formatHours(plannedHours) },
          { label: 'Actual h', value: formatHours(actualHours), ink: 'success' },
        ]}
      />
      {leavers.plannedHours + leavers.actualHours > 0 && (
        <Text variant="caption" ink="secondary">
          {`Includes ${formatHours(leavers.plannedHours)} h planned and ${formatHours(leavers.actualHours)} h actual of people no longer active.`}
        </Text>
      )}
      <Overlaps rows={rows} />
    </>
  );
}
