import type { LogContent } from '../../log/dailyLog';
import { workedHours } from '../../log/hours';
import { UNIT_NAMES, UNITS } from '../../log/vocabulary';
import { listedNames } from '../../people/namesakes';
import { nameKey } from '../../values/names';

/** A name, its role or unit, and its amount on each day. Amounts are in thousandths, so that they add up exactly. */
export type GridRow = { labels: [string, string]; thousandths: Map<string, number> };

/** People or minerals down the side, and days across. */
export type Grid = { heads: [string, string]; isHours: boolean; rows: GridRow[]; totals: GridRow[] };

type Amounts = GridRow['thousandths'];

function add(amounts: Amounts, day: string, thousandths: number): Amounts {
  return amounts.set(day, (amounts.get(day) ?? 0) + thousandths);
}

/** The row's amount over those days, or over all of them. */
export function amountOf({ thousandths }: GridRow, days: Iterable<string> = thousandths.keys()): number {
  let sum = 0;
  for (const day of days) sum += thousandths.get(day) ?? 0;
  return sum / 1000;
}

function totalRow(labels: GridRow['labels'], rows: readonly GridRow[]): GridRow {
  const thousandths: Amounts = new Map();
  for (const row of rows) for (const [day, amount] of row.thousandths) add(thousandths, day, amount);
  return { labels, thousandths };
}

/** Adds up the entries that share a key. Each sum comes with its last entry, which has the newest spelling. */
function tally<Entry>(
  logs: readonly LogContent[],
  entriesOf: (log: LogContent) => readonly Entry[],
  read: (entry: Entry) => { key: string; amount: number },
): { last: Entry; thousandths: Amounts }[] {
  const sums = new Map<string, { last: Entry; thousandths: Amounts }>();
  for (const log of logs) {
    for (const entry of entriesOf(log)) {
      const { key, amount } = read(entry);
      const amounts = sums.get(key)?.thousandths ?? new Map<string, number>();
      sums.set(key, { last: entry, thousandths: add(amounts, log.date, Math.round(amount * 1000)) });
    }
  }
  return [...sums.values()];
}

function byName(rows: GridRow[]): GridRow[] {
  const { compare } = new Intl.Collator();
  return rows.sort((a, b) => compare(a.labels[0], b.labels[0]) || compare(a.labels[1], b.labels[1]));
}

/** The logs come oldest first. People are told apart by id. */
export function hoursGrid(logs: readonly LogContent[]): Grid {
  const people = tally(
    logs,
    (log) => log.crew,
    (entry) => ({ key: entry.employeeId, amount: workedHours(entry) }),
  );
  const nameOf = listedNames(
    people.map(({ last }) => last),
    (entry) => entry.employeeId,
  );
  const rows = byName(
    people.map(({ last, thousandths }) => ({ labels: [nameOf(last), last.role ?? ''], thousandths })),
  );
  return { heads: ['Name', 'Role'], isHours: true, rows, totals: [totalRow(['Total', ''], rows)] };
}

/** The logs come oldest first. Units are never added to each other. */
export function mineralsGrid(logs: readonly LogContent[]): Grid {
  const minerals = tally(
    logs,
    (log) => log.minerals,
    ({ mineral, unit, quantity }) => ({ key: `${unit}|${nameKey(mineral)}`, amount: quantity }),
  );
  const rows = byName(
    minerals.map(({ last, thousandths }) => ({ labels: [last.mineral, UNIT_NAMES[last.unit]], thousandths })),
  );
  const totals = UNITS.map((unit) => UNIT_NAMES[unit]).flatMap((unit) => {
    const inUnit = rows.filter(({ labels }) => labels[1] === unit);
    return inUnit.length > 0 ? [totalRow(['Total', unit], inUnit)] : [];
  });
  return { heads: ['Mineral', 'Unit'], isHours: false, rows, totals };
}
