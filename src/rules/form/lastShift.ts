import type { Shift } from '../log/vocabulary';
import type { Employee, PlannedShift } from '../people/roster';
import { daysAfter, localDay } from '../values/calendar';
import { nameKey, tidyName } from '../values/names';
import { crewRowFor, NO_TIMES, planFor, tidyTimes } from './crewEditing';
import type { LogForm, MineralRow } from './logForm';

type Slot = Pick<LogForm, 'date' | 'site' | 'shift'>;

/** The log to copy from, and the shift that the new log is for. */
export type ShiftPrecedent<Log> = { source: Log; shift: Shift };

const ORDER_IN_DAY: Record<Shift, number> = { day: 0, other: 1, night: 2 };
const NEXT_SHIFT: Record<Shift, Shift> = { day: 'night', night: 'day', other: 'other' };

function followsAtOnce(later: Slot, earlier: Slot): boolean {
  if (earlier.shift === 'other' || later.shift !== NEXT_SHIFT[earlier.shift]) return false;
  return later.date === (earlier.shift === 'day' ? earlier.date : daysAfter(earlier.date, 1));
}

/**
 * Picks what "Start from last shift" copies. Most supervisors repeat their last shift. One who files every shift, or
 * who has filed this day's Day already, is taken to the next, and starts from the last of that kind.
 * A site that was typed and a shift that was chosen are followed.
 */
export function findPrecedent<Log extends Slot>(
  logs: readonly Log[],
  form: Slot,
  shiftWasChosen: boolean,
): ShiftPrecedent<Log> | undefined {
  const earlier = logs
    .filter((log) => log.date <= form.date && log.site !== '')
    .sort((a, b) => (a.date === b.date ? ORDER_IN_DAY[b.shift] - ORDER_IN_DAY[a.shift] : a.date < b.date ? 1 : -1))
    .slice(0, 100);
  const at = (site: string): Log[] => earlier.filter((log) => nameKey(log.site) === nameKey(site));

  const [last] = [...at(form.site), ...earlier];
  if (!last) return undefined;
  const history = at(last.site);
  const beforeLast = history[1];

  const dayIsFiled = last.shift === 'day' && at(form.site.trim() || last.site)[0]?.date === form.date;
  const filesEveryShift = beforeLast && followsAtOnce(last, beforeLast);
  const guess = dayIsFiled || filesEveryShift ? NEXT_SHIFT[last.shift] : last.shift;
  const shift = shiftWasChosen ? form.shift : guess;
  return { source: history.find((log) => log.shift === shift) ?? last, shift };
}

type Surroundings = {
  shift: Shift;
  roster: readonly Employee[];
  planned: readonly PlannedShift[];
  newId: () => string;
};

/**
 * Adds the last shift's site, active crew and mineral names to the form, and takes nothing away from it.
 * Quantities, issues and notes are never copied; nor are times from another kind of shift.
 */
export function startFrom(form: LogForm, last: LogForm, { shift, roster, planned, newId }: Surroundings): LogForm {
  const available = new Map(roster.filter((employee) => employee.active).map((employee) => [employee.id, employee]));
  for (const row of form.crew) available.delete(row.employeeId);

  const crew = last.crew.flatMap((row) => {
    const employee = available.get(row.employeeId);
    if (!employee) return [];
    if (shift === last.shift) return [crewRowFor(employee, newId(), tidyTimes(row))];
    available.delete(employee.id);
    return [crewRowFor(employee, newId(), { ...NO_TIMES, ...planFor(employee, planned) })];
  });

  const keyOf = (row: MineralRow): string => `${row.unit}|${nameKey(row.mineral)}`;
  const present = new Set(form.minerals.map(keyOf));
  const minerals = last.minerals
    .filter((row) => tidyName(row.mineral) !== '' && !present.has(keyOf(row)) && present.add(keyOf(row)))
    .map((row) => ({ id: newId(), mineral: tidyName(row.mineral), quantity: '', unit: row.unit, carried: true }));

  return {
    ...form,
    site: tidyName(form.site) === '' ? tidyName(last.site) : form.site,
    shift,
    crew: [...form.crew, ...crew],
    minerals: [...form.minerals, ...minerals],
  };
}

/** Takes back what `startFrom` put in, and leaves whatever has been typed since. */
export function undoStart(form: LogForm, before: LogForm, started: LogForm): LogForm {
  const ownRows = new Set<object>([...before.crew, ...before.minerals]);
  const copied = new Set([...started.crew, ...started.minerals].filter((row) => !ownRows.has(row)));
  return {
    ...form,
    site: form.site === started.site ? before.site : form.site,
    shift: form.shift === started.shift ? before.shift : form.shift,
    crew: form.crew.filter((row) => !copied.has(row)),
    minerals: form.minerals.filter((row) => !copied.has(row)),
  };
}

/** A night shift written up before noon most likely began the day before: that day, where it is worth asking. */
export function likelyStartDay({ date, shift }: Pick<LogForm, 'date' | 'shift'>, now: number): string | undefined {
  const isThisMorning = date === localDay(now) && new Date(now).getHours() < 12;
  return shift === 'night' && isThisMorning ? daysAfter(date, -1) : undefined;
}
