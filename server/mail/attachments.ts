import { REPORT_FORMATS, reportFileName, type ReportFormat } from '../../src/rules/report/fileName';
import type { ReportSource } from '../../src/rules/report/source';
import type { ReportFiles } from '../reports/reportFiles';
import type { OutgoingMail } from './mailer';

export function reportAttachments(source: ReportSource, { pdf, workbook }: ReportFiles): OutgoingMail['attachments'] {
  const file = (format: ReportFormat, bytes: Uint8Array): OutgoingMail['attachments'][number] => ({
    filename: reportFileName(source, format),
    contentType: REPORT_FORMATS[format].mimeType,
    content: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  });
  return [file('pdf', pdf), ...(workbook ? [file('spreadsheet', workbook)] : [])];
}
