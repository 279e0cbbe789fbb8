import { utils, write, type WorkSheet } from 'xlsx';

import { sheetsOf, type Sheet, type SheetCell } from './sheets';
import type { ReportSource } from './source';
import { printable } from './text';

const WIDEST_COLUMN = 50;

// Spreadsheet programs read _x000A_ as a character's code, unless its first underscore is itself written so.
function storable(cell: SheetCell): SheetCell {
  return typeof cell === 'string' ? printable(cell).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : cell;
}

function worksheetOf({ rows }: Sheet): WorkSheet {
  const widths = rows[0]?.map((_, column) => Math.max(...rows.map((row) => String(row[column] ?? '').length)));
  return {
    ...utils.aoa_to_sheet(rows.map((row) => row.map(storable))),
    '!cols': widths?.map((width) => ({ wch: Math.min(width + 2, WIDEST_COLUMN) })),
  };
}

/** The bytes of the .xlsx file. The library is large: the phone loads this module only when it exports. */
export function workbookOf(source: ReportSource): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  for (const sheet of sheetsOf(source)) utils.book_append_sheet(book, worksheetOf(sheet), sheet.name);
  return new Uint8Array(write(book, { type: 'array', bookSST: true, compression: true }) as ArrayBuffer);
}
