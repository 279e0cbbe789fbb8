import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { readWith, type RowReading } from '../form/formRows';
import { hoursProblem, workedHours, type TimeSpan, type WorkedSpan } from '../log/hours';
import { daysAfter, localDay, noonOn } from '../values/calendar';
import { parseTime } from '../values/clockTime';
import { tidyName } from '../values/names';
import { plannedShiftSchema, type Employee, type PlannedShift } from './roster';
import { overlappingShifts, personDayKey, type ShiftTimes } from './rota';

export type LoggedShift = { date: string; crew: readonly (WorkedSpan & { employeeId: string })[] };
export type HoursPair = { plannedHours: number; actualHours: number };
export type ScheduleDay = HoursPair & { date: string; planned?: PlannedShift; overlaps: boolean };
export type ScheduleWeek = HoursPair & { days: ScheduleDay[] };

export function mondayOf(day: string): string {
  return localDay(startOfISOWeek(noonOn(day)));
}

export function daysOfWeek(monday: string): string[] {
  return Array.from({ length: 7 }, (_, offset) => daysAfter(monday, offset));
}

/** A plan has no break, so its hours include any that will be taken. */
export function plannedHoursOf(span: TimeSpan): number {
  return workedHours({ ...span, breakMinutes: 0 });
}

export function addHours(pairs: readonly HoursPair[]): HoursPair {
  return {
    plannedHours: pairs.reduce((sum, pair) => sum + pair.plannedHours, 0),
    actualHours: pairs.reduce((sum, pair) => sum + pair.actualHours, 0),
  };
}

/** Gives any employee's week. A plan or a log counts on its own date, the day on which the shift started. */
export function weekLookup(
  dates: readonly string[],
  plans: readonly PlannedShift[],
  logs: readonly LoggedShift[],
): (employeeId: string) => ScheduleWeek {
  const planOn = new Map(plans.map((plan) => [personDayKey(plan), plan]));
  const overlapping = overlappingShifts(plans);
  const workedOn = new Map<string, number>();
  for (const { date, crew } of logs) {
    for (const entry of crew) {
      const key = personDayKey({ employeeId: entry.employeeId, date });
      workedOn.set(key, (workedOn.get(key) ?? 0) + workedHours(entry));
    }
  }

  return (employeeId) => {
    const days = dates.map((date) => {
      const key = personDayKey({ employeeId, date });
      const planned = planOn.get(key);
      const actualHours = workedOn.get(key) ?? 0;
      const overlaps = planned !== undefined && overlapping.has(planned);
      return { date, planned, overlaps, plannedHours: planned ? plannedHoursOf(planned) : 0, actualHours };
    });
    return { days, ...addHours(days) };
  };
}

/** What people who have left add to a week: all that they worked, and what was planned for them up to today. */
export function leaversHours(
  weekOf: (employeeId: string) => ScheduleWeek,
  roster: readonly Employee[],
  logs: readonly LoggedShift[],
  today: string,
): HoursPair {
  const leavers = new Set([
    ...roster.map(({ id }) => id),
    ...logs.flatMap(({ crew }) => crew.map((row) => row.employeeId)),
  ]);
  for (const { id, active } of roster) if (active) leavers.delete(id);
  const days = [...leavers].flatMap((id) => weekOf(id).days);
  return addHours(days.map((day) => (day.date > today ? { ...day, plannedHours: 0 } : day)));
}

const shiftTimesSchema = plannedShiftSchema.omit({ employeeId: true, date: true });

/** Reads a shift as typed. An error under `hours` is about both times together. */
export function readShiftTimes(typed: Required<ShiftTimes>): RowReading<ShiftTimes> {
  const start = parseTime(typed.start);
  const end = parseTime(typed.end);
  if (start.value === undefined || end.value === undefined) return { errors: { start: start.error, end: end.error } };

  const span = { start: start.value, end: end.value };
  const isTooShort = span.start !== span.end && plannedHoursOf(span) === 0;
  const hours = isTooShort
    ? 'That is too short for a shift. Check the start and the end'
    : hoursProblem({ ...span, breakMinutes: 0 });
  if (hours) return { errors: { hours } };
  return readWith(shiftTimesSchema, { ...span, site: tidyName(typed.site) || undefined });
}
