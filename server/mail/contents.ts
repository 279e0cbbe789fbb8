import type { EmailOptions } from '../../src/rules/email/email';
import { reportOf } from '../../src/rules/report/content';
import { markOf, type ReportSource } from '../../src/rules/report/source';
import { oneLine } from '../../src/rules/report/text';
import { makeReportFiles, type ReportFiles, type ReportOrder } from '../reports/reportFiles';
import { digestOf } from '../services/secrets';
import { bodyOf, withMissingLetters, type MediaLinks } from './body';
import { bodyHtml } from './bodyHtml';
import { bodyText } from './bodyText';
import type { OutgoingMail } from './mailer';

export type MailOrder = Pick<ReportOrder, 'source' | 'paths' | 'madeAt'> &
  Omit<EmailOptions, 'recipients'> & { links: MediaLinks; lastTry?: MadeFiles };

/** `digest` stands for all that the files were made from. */
export type MadeFiles = ReportFiles & { digest: string };
export type MailContents = Pick<OutgoingMail, 'subject' | 'text' | 'html'> & { files: MadeFiles };

// With base64's third and its line ends on top, this stays under 15 MB.
const MOST_BYTES = 10_500_000;
// The body's encoding can take three bytes for one.
const BODY_GROWTH = 3;

function subjectOf(source: ReportSource, typed: string): string {
  const [mark, subject] = [markOf(source), oneLine(typed)];
  return mark && !subject.toLowerCase().startsWith(`${mark.toLowerCase()}:`) ? `${mark}: ${subject}` : subject;
}

/** The work of one report worker. The words are written at every try, since each has links of its own. */
export async function contentsOf(order: MailOrder): Promise<MailContents> {
  const { source, paths, madeAt, attachFiles: withWorkbook, lastTry } = order;
  const words = bodyOf(source, reportOf(source), order.links);
  const room = MOST_BYTES - BODY_GROWTH * Buffer.byteLength(bodyText(words) + bodyHtml(words));
  const digest = digestOf(JSON.stringify([source, [...paths], withWorkbook]));
  const files =
    lastTry?.digest === digest
      ? lastTry
      : { ...(await makeReportFiles({ source, paths, madeAt, withWorkbook, room })), digest };
  const body = withMissingLetters(words, files.missing);
  return { subject: subjectOf(source, order.subject), text: bodyText(body), html: bodyHtml(body), files };
}
