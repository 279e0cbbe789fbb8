import { daysAfter } from '../values/calendar';
import type { Employee, PersonDay, PlannedShift } from './roster';

// Planned shifts, many at a time.

export type ShiftTimes = Omit<PlannedShift, keyof PersonDay>;

export function personDayKey({ employeeId, date }: PersonDay): string {
  return employeeId + date;
}

export function endsNextDay({ start, end }: ShiftTimes): boolean {
  return end < start;
}

/** Gives, for each date that it is asked about, the one so many days on. A week's shifts have only seven dates. */
function shifting(days: number): (date: string) => string {
  const known = new Map<string, string>();
  return (date) => {
    const shifted = known.get(date) ?? daysAfter(date, days);
    known.set(date, shifted);
    return shifted;
  };
}

/** Both shifts of each overlapping pair. A person has one shift a day, so only one that runs past midnight can. */
export function overlappingShifts(shifts: readonly PlannedShift[]): Set<PlannedShift> {
  const byDay = new Map(shifts.map((shift) => [personDayKey(shift), shift]));
  const dayAfter = shifting(1);
  return new Set(
    shifts.filter(endsNextDay).flatMap((shift) => {
      const next = byDay.get(personDayKey({ ...shift, date: dayAfter(shift.date) }));
      return next && next.start < shift.end ? [shift, next] : [];
    }),
  );
}

/** What setting these shifts would do: the different ones that they replace, and those of them that would overlap. */
export function effectOfSetting(
  shifts: readonly PlannedShift[],
  planned: readonly PlannedShift[],
): { replaced: PlannedShift[]; overlapping: PlannedShift[] } {
  const byDay = new Map(shifts.map((shift) => [personDayKey(shift), shift]));
  const overlapping = overlappingShifts([...planned.filter((shift) => !byDay.has(personDayKey(shift))), ...shifts]);
  return {
    replaced: planned.filter(({ start, end, site, ...day }) => {
      const shift = byDay.get(personDayKey(day));
      return shift && (shift.start !== start || shift.end !== end || shift.site !== site);
    }),
    overlapping: shifts.filter((shift) => overlapping.has(shift)),
  };
}

/** Last week's shifts of active people, a week on. Days that are planned already are `kept` as they are. */
export function copiedWeek(
  lastWeek: readonly PlannedShift[],
  thisWeek: readonly PlannedShift[],
  roster: readonly Employee[],
): { copies: PlannedShift[]; kept: number } {
  const active = new Set(roster.filter((employee) => employee.active).map(({ id }) => id));
  const taken = new Set(thisWeek.map(personDayKey));
  const weekAfter = shifting(7);
  const moved = lastWeek
    .filter((shift) => active.has(shift.employeeId))
    .map((shift) => ({ ...shift, date: weekAfter(shift.date) }));
  const copies = moved.filter((shift) => !taken.has(personDayKey(shift)));
  return { copies, kept: moved.length - copies.length };
}
