import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { cacheDirectory, makeDirectoryAsync, moveAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { printAsync, printToFileAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { REPORT_FORMATS, type ReportFormat } from '../../rules/report/fileName';
import { discardFile } from '../media/localFiles';
import type { ExportedFile } from './exportedFile';

export const SHARE_LABEL: string = 'Share';

const FOLDER = `${cacheDirectory}exports/`;
// A4 in points. Only iOS reads the margins; Android takes them from the page's style.
const PAPER = { width: 595, height: 842, margins: { top: 30, right: 30, bottom: 30, left: 30 } };

let swept: Promise<void> | undefined;

// Printers and other apps read a file long after the call returns, so it stays until the next run's first export.
async function placeFor(name: string): Promise<string> {
  await (swept ??= discardFile(FOLDER).catch((error: unknown) => console.warn('Old exports remain:', error)));
  const folder = `${FOLDER}${randomUUID()}/`;
  await makeDirectoryAsync(folder, { intermediates: true });
  return folder + encodeURIComponent(name);
}

function share(uri: string, format: ReportFormat): Promise<void> {
  const { mimeType, uti } = REPORT_FORMATS[format];
  return shareAsync(uri, { mimeType, UTI: uti });
}

async function print(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    const wasCancelled = (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE';
    if (!wasCancelled) throw error;
  }
}

export async function pdfFile(name: string, html: string): Promise<ExportedFile> {
  const uri = await placeFor(name);
  await moveAsync({ from: (await printToFileAsync({ html, ...PAPER })).uri, to: uri });
  return { name, share: () => share(uri, 'pdf'), print: () => print({ uri }) };
}

export async function spreadsheetFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  printedAs: () => string,
): Promise<ExportedFile> {
  const uri = await placeFor(name);
  new File(uri).write(bytes);
  return { name, share: () => share(uri, 'spreadsheet'), print: () => print({ html: printedAs(), ...PAPER }) };
}

/** iOS's print view cannot load local files, so photos go inside the page. */
export async function jpegDataUri(uri: string): Promise<string> {
  return `data:image/jpeg;base64,${await readAsStringAsync(uri, { encoding: 'base64' })}`;
}
