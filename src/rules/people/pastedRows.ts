import Papa from 'papaparse';

import { tidyName } from '../values/names';

/** Most telling first: a comma may also be part of a name. */
const SEPARATORS = ['\t', ';', '|', ','] as const;
export type Separator = (typeof SEPARATORS)[number];

/** A code fence, Excel's hint about the separator, or the rule under a Markdown table's header. */
const FURNITURE = /^\s*(```.*|sep=.|[-|: ]+)$/gim;
/** What a messenger puts before each message that is copied with others: "[06/01, 07:12] Grace: ". */
const CHAT_STAMP = /^(\[[^\]\n]*\d[:.]\d\d[^\]\n]*\]|\d[\d/.]+, \d+:\d\d[^-\n]{0,6}-) [^:\n]+: ?/gm;
const BULLET = /^ *(\d{1,3} ?[.)]|\d{1,3} -|[-–•·▪]|\*(?= )) */gm;
const CONTROLS = /[^\P{Cc}\t\n]|[\u200e\u200f\ufeff]/gu;
/** What is left of a tab once it has passed through a chat or a PDF. */
const COLUMN_GAP = /(\S) {3,}(?=\S)/g;

/** Text from a spreadsheet, a file or a chat, without what copying it has added. */
export function plainLines(pasted: string): string {
  const lines = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(CONTROLS, '');
  return withTabsForGaps(lines.replace(FURNITURE, '').replace(CHAT_STAMP, '').replace(BULLET, ''));
}

function withTabsForGaps(text: string): string {
  const lines = text.split('\n').filter((line) => line.trim());
  const aligned = lines.filter((line) => line.search(COLUMN_GAP) >= 0 && !/[\t;|]|,.*,|, {3}/.test(line));
  return aligned.length > 1 && aligned.length * 2 > lines.length ? text.replace(COLUMN_GAP, '$1\t') : text;
}

export function separatorOf(text: string): Separator {
  const lines = text.split('\n');
  const counts = SEPARATORS.map((separator) => lines.filter((line) => line.includes(separator)).length);
  const most = Math.max(...counts);
  return SEPARATORS[counts.findIndex((count) => count > 0 && count * 2 >= most)] ?? ',';
}

/** Tidied cells, with no blank rows. */
export function rowsOf(text: string, delimiter: Separator): string[][] {
  const options = { delimiter, newline: '\n' } as const;
  const quoted = Papa.parse<string[]>(text.replace(/(^|[,;|]) +"/gm, '$1"'), options);
  // Quotes that do not enclose a cell are part of it, as in a nickname.
  const { data } = quoted.errors.length > 0 ? Papa.parse<string[]>(text, { ...options, quoteChar: '\0' }) : quoted;
  return data.map((cells) => cells.map(tidyName)).filter((cells) => cells.some(Boolean));
}
