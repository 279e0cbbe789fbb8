import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { SSF, utils, write, type CellObject, type WorkSheet } from 'xlsx';

import { minuteOfDay } from '../values/clockTime';
import { cellText, type Sheet, type SheetCell } from './cells';
import { shortened } from './text';

const WIDEST_COLUMN = 60;
// A cell holds 32,767 code units, and a character takes at most two once escaped.
const MOST_CHARACTERS = 16_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);
// Spreadsheet programs disagree about the days before this one.
const FIRST_DAY = '1900-03-01';

const FORMATS = { time: 'hh:mm', date: 'yyyy-mm-dd', both: 'yyyy-mm-dd hh:mm' };
// Left to itself the library numbers a new format from 60, which readers take for a built-in one.
const FIRST_OWN_FORMAT = 164;
const formatTable = SSF as { load(format: string, id: number): void };
Object.values(FORMATS).forEach((format, place) => formatTable.load(format, FIRST_OWN_FORMAT + place));

function textCell(cell: SheetCell): CellObject {
  // Spreadsheet programs read _x000A_ as a character's code, unless its first underscore is itself written so.
  return { t: 's', v: shortened(cellText(cell), MOST_CHARACTERS).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') };
}

// Days are counted here, since the library would read a Date in this machine's zone.
function storable(cell: SheetCell): CellObject | number | undefined {
  if (typeof cell === 'string') return textCell(cell);
  if (typeof cell !== 'object') return cell;
  if ('hours' in cell) return { t: 'n', v: cell.hours, z: '0.00' };
  const partOfDay = minuteOfDay(cell.time ?? '00:00') / minutesInDay;
  if (!('date' in cell)) return { t: 'n', v: partOfDay, z: FORMATS.time };
  if (cell.date < FIRST_DAY) return textCell(cell);
  const days = (Date.parse(cell.date) - DAY_ZERO) / millisecondsInDay;
  return { t: 'n', v: days + partOfDay, z: cell.time ? FORMATS.both : FORMATS.date };
}

function worksheetOf({ rows }: Sheet): WorkSheet {
  const widths = rows[0]?.map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, cellText(row[column]).length), 0),
  );
  return {
    ...utils.aoa_to_sheet(rows.map((row) => row.map(storable))),
    '!cols': widths?.map((width) => ({ wch: Math.min(width + 2, WIDEST_COLUMN) })),
  };
}

/** The bytes of the .xlsx file. The library is large: the phone loads this module only when it exports. */
export function workbookOf(sheets: readonly Sheet[]): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  for (const sheet of sheets) utils.book_append_sheet(book, worksheetOf(sheet), sheet.name);
  return new Uint8Array(write(book, { type: 'array', bookSST: true, compression: true }) as ArrayBuffer);
}
