import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { readWith, type RowReading } from '../form/formRows';
import { hoursProblem, workedHours, type TimeSpan, type WorkedSpan } from '../log/hours';
import { daysAfter, localDay, noonOn } from '../values/calendar';
import { parseTime } from '../values/clockTime';
import { tidyName } from '../values/names';
import { plannedShiftSchema, type PlannedShift } from './roster';

export type LoggedShift = { date: string; crew: readonly (WorkedSpan & { employeeId: string })[] };
export type HoursPair = { plannedHours: number; actualHours: number };
export type ScheduleDay = HoursPair & { date: string; planned?: PlannedShift };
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
  const planOn = new Map(plans.map((plan) => [plan.employeeId + plan.date, plan]));
  const workedOn = new Map<string, number>();
  for (const { date, crew } of logs) {
    for (const entry of crew) {
      const key = entry.employeeId + date;
      workedOn.set(key, (workedOn.get(key) ?? 0) + workedHours(entry));
    }
  }

  return (employeeId) => {
    const days = dates.map((date) => {
      const planned = planOn.get(employeeId + date);
      const actualHours = workedOn.get(employeeId + date) ?? 0;
      return { date, planned, plannedHours: planned ? plannedHoursOf(planned) : 0, actualHours };
    });
    return { days, ...addHours(days) };
  };
}

/** Reads a shift as typed. An error under `hours` is about both times together. */
export function readPlannedShift(typed: Required<PlannedShift>): RowReading<PlannedShift> {
  const start = parseTime(typed.start);
  const end = parseTime(typed.end);
  if (start.value === undefined || end.value === undefined) return { errors: { start: start.error, end: end.error } };

  const span = { start: start.value, end: end.value };
  const hours = hoursProblem({ ...span, breakMinutes: 0 });
  if (hours) return { errors: { hours } };
  return readWith(plannedShiftSchema, { ...typed, ...span, site: tidyName(typed.site) || undefined });
}
