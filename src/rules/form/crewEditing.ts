import { commonest, tally } from '../../utils/tally';
import { minutesBetween, type TimeSpan } from '../log/hours';
import type { Shift } from '../log/vocabulary';
import type { Employee, PlannedShift } from '../people/roster';
import { minuteOfDay, parseBreak, parseTime, timeAtMinute } from '../values/clockTime';
import { nameKey } from '../values/names';
import type { CrewRow, LogForm } from './logForm';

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

/** Day shifts have their middle from 06:00 to 18:00, and nights from 18:00 to 06:00. */
function suitsShift({ start, end }: TimeSpan, shift: Shift): boolean {
  const middle = timeAtMinute(minuteOfDay(start) + Math.floor(minutesBetween(start, end) / 2));
  if (shift === 'other') return true;
  return shift === 'day' ? middle >= '06:00' && middle <= '18:00' : middle >= '18:00' || middle <= '06:00';
}

/** What is planned for someone on the log's day, unless that is another site's work or another shift's. */
export function planFor(
  employee: Employee,
  { site, shift }: Pick<LogForm, 'site' | 'shift'>,
  planned: readonly PlannedShift[],
): PlannedShift | undefined {
  const plan = planned.find(({ employeeId }) => employeeId === employee.id);
  const isElsewhere = plan?.site && nameKey(site) !== '' && nameKey(plan.site) !== nameKey(site);
  return plan && !isElsewhere && suitsShift(plan, shift) ? plan : undefined;
}

/**
 * Adds a row for each employee, with the times planned for them on this shift, else the crew's usual times.
 * Someone who is on the crew already gets an empty second row beneath their first: a split shift.
 */
export function addCrew(
  form: Pick<LogForm, 'site' | 'shift' | 'crew'>,
  employees: readonly Employee[],
  planned: readonly PlannedShift[],
  newId: () => string,
): CrewRow[] {
  const usual = usualTimes(form.crew);
  return employees.reduce((crew, employee) => {
    const isOnCrew = crew.some((row) => row.employeeId === employee.id);
    const times = isOnCrew ? NO_TIMES : { ...usual, ...planFor(employee, form, planned) };
    return withCrewRow(crew, crewRowFor(employee, newId(), times));
  }, form.crew);
}

/** Puts the row beneath that person's others, or last. */
export function withCrewRow(crew: readonly CrewRow[], row: CrewRow): CrewRow[] {
  const position = crew.map(({ employeeId }) => employeeId).lastIndexOf(row.employeeId) + 1 || crew.length;
  return [...crew.slice(0, position), row, ...crew.slice(position)];
}

/** The rows that "Set times for all" changes. Split shifts keep theirs, which one span would make overlap. */
export function singleShiftRows(crew: readonly CrewRow[]): CrewRow[] {
  const rowCounts = tally(crew.map((row) => row.employeeId));
  return crew.filter((row) => rowCounts.get(row.employeeId) === 1);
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

/** Equal for the same times, however they were typed. */
export function timesKey(times: CrewTimes): string {
  const { start, end, breakMinutes } = tidyTimes(times);
  return `${start}-${end}/${breakMinutes || 0}`;
}

/** The times that most rows have; of two that are as common, the first. */
export function usualTimes(crew: readonly CrewTimes[]): CrewTimes {
  const timed = crew.filter((row) => row.start && row.end);
  return tidyTimes(commonest(timed, timesKey) ?? NO_TIMES);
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
