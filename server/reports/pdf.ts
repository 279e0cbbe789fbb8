import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { join } from 'node:path';

import type { Report } from '../../src/rules/report/content';
import type { ReportPhotos } from '../../src/rules/report/photos';
import { FONT_FOLDERS, fontsFor } from './fonts';
import { pdfData } from './pdfData';

/** Enough for the largest log, if it is written in ordinary paragraphs. */
export const TEXT_ROOM = 1_500_000;

/** `missing` are the letters that it shows as empty boxes. */
export type Pdf = { bytes: Uint8Array; missing: string[] };

let compiler: NodeCompiler | undefined;

/** Blocks its thread until it is done: seconds, for the largest log. */
export function pdfOf(report: Report, photos: ReportPhotos, madeAt: Date, textRoom: number = TEXT_ROOM): Pdf {
  compiler ??= NodeCompiler.create({ workspace: __dirname, fontArgs: [{ fontPaths: FONT_FOLDERS }] });
  const names = new Map<string, string>();
  for (const [id, uri] of photos) {
    names.set(id, `${id}.jpg`);
    compiler.mapShadow(join(__dirname, `${id}.jpg`), Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'));
  }
  const data = JSON.stringify(pdfData(report, names, textRoom));
  const { fonts, missing } = fontsFor(data);
  try {
    const bytes = compiler.pdf(
      { mainFilePath: join(__dirname, 'report.typ'), inputs: { report: data, fonts: JSON.stringify(fonts) } },
      { creationTimestamp: Math.floor(madeAt.getTime() / 1000), pdfTags: false },
    );
    return { bytes, missing };
  } finally {
    compiler.resetShadow();
    // It keeps every layout in case the document is compiled again.
    compiler.evictCache(0);
  }
}
