import { contentsOf } from '../../server/mail/contents';
import { makeReportFiles } from '../../server/reports/reportFiles';
import { defaultSubject } from '../../src/rules/email/email';

/** The message for a report's source, made on this thread. */
export function mailOf(source, { subject = defaultSubject(source.log), paths = new Map(), urls = new Map() } = {}) {
  const links = { urls, expiresAt: new Date('2027-01-13T07:00:00Z') };
  return contentsOf(source, { subject, attachFiles: true }, links, (order) =>
    makeReportFiles({ ...order, paths, madeAt: new Date(0) }),
  );
}
