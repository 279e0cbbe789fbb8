import type { Attachment } from '../../rules/log/dailyLog';
import type { Sheet } from '../../rules/report/cells';
import { reportOf } from '../../rules/report/content';
import { reportFileName, type ReportFormat } from '../../rules/report/fileName';
import { warningsOf } from '../../rules/report/notices';
import { fitPhotos, photosByTurn, type PhotoLoader } from '../../rules/report/photos';
import { sheetsOf } from '../../rules/report/sheets';
import type { ReportSource } from '../../rules/report/source';
import { plural } from '../../utils/plural';
import { discardFile } from '../media/localFiles';
import { reducePhoto } from '../media/reducePhoto';
import type { ExportedFile } from './exportedFile';
import { jpegDataUri, pdfFile, spreadsheetFile } from './outlets';
import { reportPage, sheetsPage } from './printPages';

// The page crosses to the system's web view as one string, which a cheap phone must hold several times over.
const PHOTO_ROOM = 6_000_000;

/** The address of an attachment's file, if it can be had. */
export type Locate = (attachment: Attachment) => Promise<string | undefined>;

/** `warnings` is what the user should know before passing the file on. */
export type ExportResult = { file: ExportedFile; summary?: string; warnings: string[] };

/** A photo that cannot be had, or is damaged, is named in the report instead. */
function photosFrom(locate: Locate): PhotoLoader {
  return async (photo, edge) => {
    try {
      const original = await locate(photo);
      if (!original) return undefined;
      const reduced = await reducePhoto(original, edge);
      return await jpegDataUri(reduced).finally(() => discardFile(reduced));
    } catch (error) {
      console.warn('A photo could not be read for the report:', error);
      return undefined;
    }
  };
}

export function workbookFile(name: string, sheets: readonly Sheet[], printedAs: () => string): Promise<ExportedFile> {
  // Required here to keep it out of the app's start. import() would make it a download on the web, and fail offline.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { workbookOf } = require('../../rules/report/workbook') as typeof import('../../rules/report/workbook');
  return spreadsheetFile(name, workbookOf(sheets), printedAs);
}

export async function exportReport(source: ReportSource, format: ReportFormat, locate: Locate): Promise<ExportResult> {
  const name = reportFileName(source, format);
  const report = reportOf(source);
  if (format === 'pdf') {
    const photos = await fitPhotos(report, PHOTO_ROOM, photosFrom(locate));
    const unseen = photosByTurn(report).length - photos.size;
    const shortfall = unseen > 0 ? [`The PDF names ${plural(unseen, 'photo')} that it cannot show.`] : [];
    return { file: await pdfFile(name, reportPage(report, photos)), warnings: [...warningsOf(source), ...shortfall] };
  }
  const sheets = sheetsOf(source);
  const file = await workbookFile(name, sheets, () => sheetsPage(report.name, sheets));
  return { file, warnings: warningsOf(source) };
}
