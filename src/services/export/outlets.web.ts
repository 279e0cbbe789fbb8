import { REPORT_FORMATS } from '../../rules/report/fileName';
import { readBlob } from '../media/localFiles.web';
import type { ExportedFile } from './exportedFile';

export const SHARE_LABEL: string = 'Download';

let printFrame: HTMLIFrameElement | undefined;

// The frame stays until the next print: some browsers return from print() while their dialog still reads it.
async function print(html: string): Promise<void> {
  printFrame?.remove();
  const frame = (printFrame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true }));
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // "Save as PDF" names the file after the outer page.
  const appTitle = document.title;
  document.title = frame.contentDocument?.title ?? appTitle;
  frame.contentWindow?.addEventListener('afterprint', () => (document.title = appTitle));
  frame.contentWindow?.print();
}

async function download(name: string, file: Blob): Promise<void> {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser makes the PDF itself, in its print dialog. */
export async function pdfFile(name: string, html: string): Promise<ExportedFile> {
  return { name, print: () => print(html) };
}

export async function spreadsheetFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  printedAs: () => string,
): Promise<ExportedFile> {
  const file = new Blob([bytes], { type: REPORT_FORMATS.spreadsheet.mimeType });
  return { name, share: () => download(name, file), print: () => print(printedAs()) };
}

export async function jpegDataUri(uri: string): Promise<string> {
  const reader = new FileReader();
  const jpeg = await readBlob(uri);
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(jpeg);
  });
}
