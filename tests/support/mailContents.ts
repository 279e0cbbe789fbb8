import { reportAttachments } from '../../server/mail/attachments';
import { contentsOf } from '../../server/mail/contents';
import { defaultSubject } from '../../src/rules/email/email';

/** The message for a report's source, made on this thread. */
export async function mailOf(
  source,
  { subject = defaultSubject(source.log), paths = new Map(), urls = new Map() } = {},
) {
  const links = { urls, expiresAt: new Date('2027-01-13T07:00:00Z') };
  const { files, ...words } = await contentsOf({
    source,
    subject,
    attachFiles: true,
    links,
    paths,
    madeAt: new Date(0),
  });
  return { ...words, attachments: reportAttachments(source, files) };
}
