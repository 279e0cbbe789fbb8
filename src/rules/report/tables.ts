import type { CrewEntry, MineralEntry } from '../log/dailyLog';
import { formatHours, totalHours, workedHours } from '../log/hours';
import { formatQuantity, mineralTotals, type MineralTotal } from '../log/quantity';
import { UNIT_NAMES } from '../log/vocabulary';
import { oneLine } from './text';

/** `share` is the column's part of the page's width. */
export type ReportColumn = { name: string; share: number; isNumeric?: boolean };
export type ReportTable = { columns: ReportColumn[]; rows: string[][]; totals: string[][] };

export function crewTable(crew: readonly CrewEntry[]): ReportTable {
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
      oneLine(entry.name),
      oneLine(entry.role ?? ''),
      entry.start,
      entry.end,
      String(entry.breakMinutes),
      formatHours(workedHours(entry)),
    ]),
    totals: [['Total hours', '', '', '', '', formatHours(totalHours(crew))]],
  };
}

function mineralCells({ mineral, quantity, unit }: MineralTotal): string[] {
  return [oneLine(mineral), formatQuantity(quantity), UNIT_NAMES[unit]];
}

export function mineralTable(minerals: readonly MineralEntry[]): ReportTable {
  return {
    columns: [
      { name: 'Mineral', share: 0.64 },
      { name: 'Quantity', share: 0.24, isNumeric: true },
      { name: 'Unit', share: 0.12 },
    ],
    rows: minerals.map(mineralCells),
    totals: mineralTotals(minerals).map((total) => mineralCells({ ...total, mineral: `Total ${total.mineral}` })),
  };
}
