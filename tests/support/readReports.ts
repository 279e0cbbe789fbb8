import readXlsx from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** The text of each page, its lines joined by single spaces. */
export async function pdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(' ');

/** Rows by sheet name, read by another library than the one that wrote them. */
export async function sheetRows(bytes) {
  const sheets = await readXlsx(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
