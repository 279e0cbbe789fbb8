import { SHIFT_NAMES } from '../log/vocabulary';
import { CORRECTION_MARK, markOf, type ReportSource } from './source';

export const REPORT_FORMATS = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  spreadsheet: {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export type ReportFormat = keyof typeof REPORT_FORMATS;

// File systems allow a name 255 bytes, and a letter takes up to four.
const SITE_LETTERS = 50;

/** Only the site's letters and digits are kept, in whatever script. */
export function siteInFileName(site: string): string {
  const words = site.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Daily', 'log'];
  return [...words.join('-')].slice(0, SITE_LETTERS).join('');
}

/** "North-Decline_2027-01-05_Night" */
export function reportName(source: ReportSource): string {
  const { log } = source;
  const mark = markOf(source);
  const revision = mark === CORRECTION_MARK && `rev${log.revision}`;
  return [siteInFileName(log.site), log.date, SHIFT_NAMES[log.shift], mark, revision].filter(Boolean).join('_');
}

export function reportFileName(source: ReportSource, format: ReportFormat): string {
  return `${reportName(source)}.${REPORT_FORMATS[format].extension}`;
}
