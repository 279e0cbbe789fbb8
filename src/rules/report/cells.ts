import { formatHours } from '../log/hours';
import { printable } from './text';

/** A day is YYYY-MM-DD and a time HH:MM. The spreadsheet stores them as numbers, so that they sort and add up. */
export type SheetCell =
  string | number | undefined | { date: string; time?: string } | { time: string } | { hours: number };

/** One header row, then exactly one row per entry. */
export type Sheet = { name: string; rows: SheetCell[][] };

export function timeCell(time: string | undefined): SheetCell {
  return time === undefined ? undefined : { time };
}

/** The cell as the spreadsheet shows it. */
export function cellText(cell: SheetCell = ''): string {
  if (typeof cell !== 'object') return printable(String(cell));
  if ('hours' in cell) return formatHours(cell.hours);
  return ['date' in cell && cell.date, cell.time].filter(Boolean).join(' ');
}
