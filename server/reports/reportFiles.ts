import { reportOf } from '../../src/rules/report/content';
import { fitPhotos, type PhotoLoader } from '../../src/rules/report/photos';
import { sheetsOf } from '../../src/rules/report/sheets';
import type { ReportSource } from '../../src/rules/report/source';
import { workbookOf } from '../../src/rules/report/workbook';
import { messageOf } from '../../src/utils/messageOf';
import { pdfOf, TEXT_ROOM } from './pdf';
import { shrinkPhotoFile } from './photoFile';

export type ReportOrder = {
  source: ReportSource;
  /** Files on disk by attachment id. */
  paths: ReadonlyMap<string, string>;
  withWorkbook: boolean;
  /** The most bytes that the files may take together. */
  room: number;
  madeAt: Date;
};

export type ReportFiles = {
  pdf: Uint8Array;
  workbook?: Uint8Array;
  /** Letters that the PDF shows as empty boxes. */
  missing: string[];
  /** Why photos that the PDF should show are only linked, by attachment id. */
  unreadable: Record<string, string>;
};

// In characters of base64, of which a byte takes four thirds.
const PHOTO_ROOM = 10_000_000;
const LEAST_TEXT_ROOM = 10_000;

export async function makeReportFiles({
  source,
  paths,
  withWorkbook,
  room,
  madeAt,
}: ReportOrder): Promise<ReportFiles> {
  const report = reportOf(source);
  const unreadable: Record<string, string> = {};
  const loadPhoto: PhotoLoader = async ({ id }, edge) => {
    const path = paths.get(id);
    return path && shrinkPhotoFile(path, edge).catch((error: unknown) => void (unreadable[id] = messageOf(error)));
  };
  const workbook = withWorkbook ? workbookOf(sheetsOf(source)) : undefined;
  const pdfRoom = room - (workbook?.length ?? 0);

  // What the words take is known only once they are set. Where they leave too little, photos give way, then words.
  let [photoRoom, textRoom] = [PHOTO_ROOM, TEXT_ROOM];
  for (;;) {
    const photos = await fitPhotos(report, photoRoom, loadPhoto);
    const { bytes, missing } = pdfOf(report, photos, madeAt, textRoom);
    const excess = bytes.length - pdfRoom;
    if (excess <= 0 || textRoom < LEAST_TEXT_ROOM) return { pdf: bytes, workbook, missing, unreadable };
    photoRoom = [...photos.values()].reduce((used, uri) => used + uri.length, 0) - 1.5 * excess;
    if (photoRoom < 0) textRoom /= 4;
  }
}
