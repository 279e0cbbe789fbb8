import type { EmailOptions } from '../../src/rules/email/email';
import { reportOf } from '../../src/rules/report/content';
import { REPORT_FORMATS, reportFileName, type ReportFormat } from '../../src/rules/report/fileName';
import { markOf, type ReportSource } from '../../src/rules/report/source';
import { oneLine } from '../../src/rules/report/text';
import type { ReportFiles, ReportOrder } from '../reports/reportFiles';
import { bodyOf, withMissingLetters, type MediaLinks } from './body';
import { bodyHtml } from './bodyHtml';
import { bodyText } from './bodyText';
import type { OutgoingMail } from './mailer';

export type MailContents = Pick<OutgoingMail, 'subject' | 'text' | 'html' | 'attachments'>;
type FileMaker = (order: Pick<ReportOrder, 'source' | 'withWorkbook' | 'room'>) => Promise<ReportFiles>;

// With base64's third and its line ends on top, this stays under 15 MB.
const MOST_BYTES = 10_500_000;
// The body's encoding can take three bytes for one.
const BODY_GROWTH = 3;

function subjectOf(source: ReportSource, typed: string): string {
  const [mark, subject] = [markOf(source), oneLine(typed)];
  return mark && !subject.toLowerCase().startsWith(`${mark.toLowerCase()}:`) ? `${mark}: ${subject}` : subject;
}

export async function contentsOf(
  source: ReportSource,
  { subject, attachFiles }: Omit<EmailOptions, 'recipients'>,
  links: MediaLinks,
  makeFiles: FileMaker,
): Promise<MailContents> {
  const words = bodyOf(source, reportOf(source), links);
  const room = MOST_BYTES - BODY_GROWTH * Buffer.byteLength(bodyText(words) + bodyHtml(words));
  const { pdf, workbook, missing } = await makeFiles({ source, withWorkbook: attachFiles, room });
  const body = withMissingLetters(words, missing);
  const file = (format: ReportFormat, bytes: Uint8Array): OutgoingMail['attachments'][number] => ({
    filename: reportFileName(source, format),
    contentType: REPORT_FORMATS[format].mimeType,
    content: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  });
  return {
    subject: subjectOf(source, subject),
    text: bodyText(body),
    html: bodyHtml(body),
    attachments: [file('pdf', pdf), ...(workbook ? [file('spreadsheet', workbook)] : [])],
  };
}
