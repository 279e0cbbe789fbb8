import type { EmailOptions } from '../../src/rules/email/email';
import { reportOf } from '../../src/rules/report/content';
import { REPORT_FORMATS, reportFileName, type ReportFormat } from '../../src/rules/report/fileName';
import { fitPhotos, type PhotoLoader } from '../../src/rules/report/photos';
import type { ReportSource } from '../../src/rules/report/source';
import { oneLine } from '../../src/rules/report/text';
import { workbookOf } from '../../src/rules/report/workbook';
import { pdfOf } from '../reports/pdf';
import { bodyOf, type MediaLinks } from './body';
import type { OutgoingMail } from './mailer';

export type MailContents = Pick<OutgoingMail, 'subject' | 'text' | 'html' | 'attachments'>;
type Makings = { links: MediaLinks; loadPhoto: PhotoLoader; date: Date };

// With base64's third and its line ends on top, this stays under 15 MB.
const MOST_BYTES = 10_500_000;
// The body's encoding can take three bytes for one.
const BODY_GROWTH = 3;
const PHOTO_ROOM = 10_000_000;

export async function contentsOf(
  source: ReportSource,
  { subject, attachFiles }: EmailOptions,
  { links, loadPhoto, date }: Makings,
): Promise<MailContents> {
  const report = reportOf(source);
  const body = bodyOf(report, links);
  const file = (format: ReportFormat, content: Buffer): OutgoingMail['attachments'][number] => ({
    filename: reportFileName(source, format),
    contentType: REPORT_FORMATS[format].mimeType,
    content,
  });
  const workbook = attachFiles ? Buffer.from(workbookOf(source)) : undefined;
  const pdfRoom = MOST_BYTES - BODY_GROWTH * Buffer.byteLength(body.text + body.html) - (workbook?.length ?? 0);

  // What the words take is known only once they are set. Where they leave too little, photos give way.
  let pdf = await pdfOf(report, await fitPhotos(report, PHOTO_ROOM, loadPhoto), date);
  for (let room = PHOTO_ROOM / 2; pdf.length > pdfRoom && room >= 0; room -= PHOTO_ROOM / 4) {
    pdf = await pdfOf(report, await fitPhotos(report, room, loadPhoto), date);
  }

  return {
    subject: oneLine(subject),
    ...body,
    attachments: [file('pdf', pdf), ...(workbook ? [file('spreadsheet', workbook)] : [])],
  };
}
