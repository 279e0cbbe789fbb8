import type { CrewEntry, MineralEntry } from '../log/dailyLog';
import { formatHours, totalHours, workedHours } from '../log/hours';
import { formatQuantity, mineralTotals, type MineralTotal } from '../log/quantity';
import { UNIT_NAMES } from '../log/vocabulary';
import { listedNames } from '../people/namesakes';
import { nameKey } from '../values/names';
import type { Change } from './changes';
import { oneLine, type Fact } from './text';

/** `share` is the column's part of the page's width. */
export type ReportColumn = { name: string; share: number; isNumeric?: boolean };
export type ReportTable = { columns: ReportColumn[]; rows: string[][]; totals: string[][] };

/** Each person's name, with what tells them from a namesake on this crew. */
export function crewNames(crew: readonly CrewEntry[]): (entry: CrewEntry) => string {
  return listedNames(crew, (entry) => entry.employeeId);
}

export function crewTable(crew: readonly CrewEntry[]): ReportTable {
  const nameOf = crewNames(crew);
  return {
    columns: [
      { name: 'Name', share: 0.32 },
      { name: 'Role', share: 0.23 },
      { name: 'Start', share: 0.09 },
      { name: 'End', share: 0.09 },
      { name: 'Break (min)', share: 0.15, isNumeric: true },
      { name: 'Hours', share: 0.12, isNumeric: true },
    ],
    rows: crew.map((entry) => [
      oneLine(nameOf(entry)),
      oneLine(entry.role ?? ''),
      entry.start,
      entry.end,
      String(entry.breakMinutes),
      formatHours(workedHours(entry)),
    ]),
    totals: crew.length > 1 ? [['Total hours', '', '', '', '', formatHours(totalHours(crew))]] : [],
  };
}

function mineralCells({ mineral, quantity, unit }: MineralTotal): string[] {
  return [oneLine(mineral), formatQuantity(quantity), UNIT_NAMES[unit]];
}

export function mineralTable(minerals: readonly MineralEntry[]): ReportTable {
  const keyOf = ({ mineral, unit }: MineralTotal): string => `${unit} ${nameKey(mineral)}`;
  const keys = minerals.map(keyOf);
  const addsRowsUp = (total: MineralTotal): boolean => keys.indexOf(keyOf(total)) < keys.lastIndexOf(keyOf(total));
  return {
    columns: [
      { name: 'Mineral', share: 0.64 },
      { name: 'Quantity', share: 0.24, isNumeric: true },
      { name: 'Unit', share: 0.12 },
    ],
    rows: minerals.map(mineralCells),
    totals: mineralTotals(minerals)
      .filter(addsRowsUp)
      .map((total) => mineralCells({ ...total, mineral: `Total ${total.mineral}` })),
  };
}

export function changeTable(changes: readonly Change[]): ReportTable {
  return {
    columns: [
      { name: 'What', share: 0.3 },
      { name: 'Was', share: 0.35 },
      { name: 'Now', share: 0.35 },
    ],
    rows: changes.map(({ what, was, now }) => [what, was, now]),
    totals: [],
  };
}

/** One figure per mineral and unit. */
export function mineralFigures(minerals: readonly MineralEntry[]): Fact[] {
  return mineralTotals(minerals)
    .map(mineralCells)
    .map(([label = '', ...amount]) => ({ label, value: amount.join(' ') }));
}
