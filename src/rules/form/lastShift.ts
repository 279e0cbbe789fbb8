import type { LogContent } from '../log/dailyLog';
import type { Shift } from '../log/vocabulary';
import type { Employee, PlannedShift } from '../people/roster';
import { daysAfter } from '../values/calendar';
import { nameKey, tidyName } from '../values/names';
import { crewRowFor, NO_TIMES, planFor } from './crewEditing';
import type { LogForm, MineralRow } from './logForm';
import { usualCrew } from './usualCrew';

type Slot = Pick<LogForm, 'date' | 'site' | 'shift'>;

/** The log to copy from; that and the few of its site and shift before it; and the shift that the new log is for. */
export type ShiftPrecedent<Log> = { source: Log; recent: Log[]; shift: Shift };

const LOGS_TO_SEARCH = 100;
const RECENT_LOGS = 5;
const NEXT_SHIFT: Record<Shift, Shift> = { day: 'night', night: 'day', other: 'other' };

function followsAtOnce(later: Slot, earlier: Slot): boolean {
  if (earlier.shift === 'other' || later.shift !== NEXT_SHIFT[earlier.shift]) return false;
  return later.date === (earlier.shift === 'day' ? earlier.date : daysAfter(earlier.date, 1));
}

/** The shift that a new log is most likely for, given the site's logs, latest first. One odd shift moves nothing. */
function likelyShift(history: readonly Slot[], shown: Slot, isFiled: boolean): Shift {
  const [last, beforeLast = last] = history;
  if (!last) return shown.shift;
  const filesEveryShift = [0, 1, 2].every((position) => {
    const [later, earlier] = history.slice(position);
    return later && earlier && followsAtOnce(later, earlier);
  });
  if (isFiled) return NEXT_SHIFT[shown.shift];
  if (filesEveryShift) return NEXT_SHIFT[last.shift];
  return beforeLast?.shift === last.shift ? last.shift : shown.shift;
}

/**
 * Picks what "Start from last shift" copies, from filed logs that are given latest first. It keeps the shift on show,
 * unless that one is filed already, the last two were both another, or every shift is being filed in turn.
 * A site that was typed and a shift that was chosen are followed.
 */
export function findPrecedent<Log extends Slot>(
  logs: readonly Log[],
  form: Slot,
  shiftWasChosen: boolean,
): ShiftPrecedent<Log> | undefined {
  const earlier = logs.filter((log) => log.date <= form.date).slice(0, LOGS_TO_SEARCH);
  const at = (site: string): Log[] => {
    const key = nameKey(site);
    return earlier.filter((log) => nameKey(log.site) === key);
  };

  const [last] = [...at(form.site), ...earlier];
  if (!last) return undefined;
  const history = at(last.site);
  const isFiled = at(form.site.trim() || last.site).some((log) => log.date === form.date && log.shift === form.shift);
  const shift = shiftWasChosen ? form.shift : likelyShift(history, form, isFiled);

  const source = history.find((log) => log.shift === shift) ?? last;
  return { source, recent: history.filter((log) => log.shift === source.shift).slice(0, RECENT_LOGS), shift };
}

/** The last few logs of this log's own site and shift, from filed logs that are given latest first. */
export function logsBefore<Log extends Slot>(logs: readonly Log[], slot: Slot): Log[] {
  const { source, recent = [] } = findPrecedent(logs, slot, true) ?? {};
  return source?.shift === slot.shift && nameKey(source.site) === nameKey(slot.site) ? recent : [];
}

type Surroundings = {
  shift: Shift;
  roster: readonly Employee[];
  planned: readonly PlannedShift[];
  newId: () => string;
};

/**
 * Adds the last shift's site and mineral names to the form, with the usual crew of that log and those before it, and
 * takes nothing away. Quantities, issues and notes are never copied; nor are times from another kind of shift.
 */
export function startFrom(
  form: LogForm,
  recent: readonly [LogContent, ...LogContent[]],
  { shift, roster, planned, newId }: Surroundings,
): LogForm {
  const [last] = recent;
  const site = tidyName(form.site) === '' ? tidyName(last.site) : form.site;
  const available = new Map(roster.filter((employee) => employee.active).map((employee) => [employee.id, employee]));
  for (const row of form.crew) available.delete(row.employeeId);

  const crew = usualCrew(recent.map((log) => log.crew)).flatMap(({ employeeId, spans }) => {
    const employee = available.get(employeeId);
    if (!employee) return [];
    const times = shift === last.shift ? spans : [{ ...NO_TIMES, ...planFor(employee, { site, shift }, planned) }];
    return times.map((span) => crewRowFor(employee, newId(), span));
  });

  const keyOf = (row: Pick<MineralRow, 'mineral' | 'unit'>): string => `${row.unit}|${nameKey(row.mineral)}`;
  const present = new Set(form.minerals.map(keyOf));
  const minerals = last.minerals
    .filter((row) => !present.has(keyOf(row)) && present.add(keyOf(row)))
    .map((row) => ({ id: newId(), mineral: tidyName(row.mineral), quantity: '', unit: row.unit, carried: true }));

  return {
    ...form,
    site,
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
