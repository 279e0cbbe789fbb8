import type { Employee, PlannedShift } from '../people/roster';
import { minuteOfDay, parseBreak, parseTime, timeAtMinute } from '../values/clockTime';
import type { CrewRow } from './logForm';

export type CrewTimes = Pick<CrewRow, 'start' | 'end' | 'breakMinutes'>;
export type TimeField = keyof CrewTimes;

export const STEP_MINUTES = 15;
export const NO_TIMES: CrewTimes = { start: '', end: '', breakMinutes: '' };

function timesOf({ start, end, breakMinutes }: CrewTimes): CrewTimes {
  return { start, end, breakMinutes };
}

export function crewRowFor({ id, name, role }: Employee, rowId: string, times: CrewTimes): CrewRow {
  return { id: rowId, employeeId: id, name, ...(role ? { role } : {}), ...timesOf(times) };
}

export function planFor(employee: Employee, planned: readonly PlannedShift[]): PlannedShift | undefined {
  return planned.find((shift) => shift.employeeId === employee.id);
}

/**
 * Adds a row for each employee, with the times planned for them that day, else those of the row above.
 * Someone who is on the crew already gets an empty second row beneath their first: a split shift.
 */
export function addCrew(
  crew: readonly CrewRow[],
  employees: readonly Employee[],
  planned: readonly PlannedShift[],
  newId: () => string,
): CrewRow[] {
  const rows = [...crew];
  for (const employee of employees) {
    const ownRow = rows.map((row) => row.employeeId).lastIndexOf(employee.id);
    if (ownRow >= 0) {
      rows.splice(ownRow + 1, 0, crewRowFor(employee, newId(), NO_TIMES));
    } else {
      const above = firstRowsOnly(rows).pop() ?? NO_TIMES;
      rows.push(crewRowFor(employee, newId(), { ...above, ...planFor(employee, planned) }));
    }
  }
  return rows;
}

/** Each person's first row, without the later parts of split shifts. */
function firstRowsOnly(crew: readonly CrewRow[]): CrewRow[] {
  const seen = new Set<string>();
  return crew.filter((row) => !seen.has(row.employeeId) && seen.add(row.employeeId));
}

/** The rows that "Set times for all" changes. Split shifts keep theirs, which one span would make overlap. */
export function singleShiftRows(crew: readonly CrewRow[]): CrewRow[] {
  const firstRows = new Set(firstRowsOnly(crew));
  const split = new Set(crew.filter((row) => !firstRows.has(row)).map((row) => row.employeeId));
  return crew.filter((row) => !split.has(row.employeeId));
}

export function setTimesForAll(crew: readonly CrewRow[], times: CrewTimes): CrewRow[] {
  const changing = new Set(singleShiftRows(crew));
  return crew.map((row) => (changing.has(row) ? { ...row, ...tidyTimes(times) } : row));
}

/** Gives each row the times that it had before. */
export function restoreTimes(crew: readonly CrewRow[], before: readonly CrewRow[]): CrewRow[] {
  const earlier = new Map(before.map((row) => [row.id, timesOf(row)]));
  return crew.map((row) => ({ ...row, ...earlier.get(row.id) }));
}

/** The times that most rows have. */
export function usualTimes(crew: readonly CrewRow[]): CrewTimes {
  const counts = new Map<string, number>();
  let usual = { times: NO_TIMES, count: 0 };
  for (const times of crew.filter((row) => row.start && row.end).map(tidyTimes)) {
    const key = JSON.stringify(times);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count > usual.count) usual = { times, count };
  }
  return usual.times;
}

/** "630" as "06:30" and "1h" as "60". What cannot be read stays as it was typed. */
export function tidyTime(field: TimeField, typed: string): string {
  if (typed.trim() === '') return '';
  return String((field === 'breakMinutes' ? parseBreak(typed) : parseTime(typed)).value ?? typed);
}

export function tidyTimes({ start, end, breakMinutes }: CrewTimes): CrewTimes {
  return {
    start: tidyTime('start', start),
    end: tidyTime('end', end),
    breakMinutes: tidyTime('breakMinutes', breakMinutes),
  };
}

/** The field a quarter of an hour later (1) or earlier (-1); undefined where there is no such step. */
export function stepTime(field: TimeField, typed: string, direction: 1 | -1): string | undefined {
  const step = direction * STEP_MINUTES;
  if (field === 'breakMinutes') {
    const minutes = parseBreak(typed).value;
    return minutes === undefined || (minutes === 0 && step < 0) ? undefined : String(Math.max(0, minutes + step));
  }
  const time = parseTime(typed).value;
  return time && timeAtMinute(minuteOfDay(time) + step);
}
