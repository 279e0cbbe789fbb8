import type { FastifyBaseLogger } from 'fastify';

import type { EmailRequest } from '../../src/rules/email/email';
import type { PhotoLoader } from '../../src/rules/report/photos';
import type { ServerContext } from '../context';
import { shrinkPhotoFile } from '../reports/photoFile';
import { mediaPath } from '../services/mediaFiles';
import { digestOf } from '../services/secrets';
import type { MediaLinks } from './body';
import { contentsOf } from './contents';
import type { OutgoingMail } from './mailer';
import type { Materials } from './materials';

/** One account's request, as one server got it. */
export type EmailJob = { accountId: string; request: EmailRequest; baseUrl: string; log: FastifyBaseLogger };

function messageIdOf({ accountId, request }: EmailJob, mailFrom: string = ''): string {
  const name = Buffer.from(digestOf(`${accountId} ${request.id}`), 'base64url').toString('hex', 0, 16);
  return `<${name}@${/@([^@>]+)>?$/.exec(mailFrom)?.[1] ?? 'localhost'}>`;
}

export async function composeMail(
  { settings, now }: ServerContext,
  job: EmailJob,
  { source, files, links }: Materials & { links: MediaLinks },
): Promise<Omit<OutgoingMail, 'deliverTo'>> {
  const paths = new Map(files.map((file) => [file.attachment_id, mediaPath(settings.dataDir, file)]));
  const loadPhoto: PhotoLoader = async ({ id }, edge) => {
    const path = paths.get(id);
    if (!path) return undefined;
    return shrinkPhotoFile(path, edge).catch((err: unknown) => void job.log.warn({ err }, 'A photo is only linked'));
  };
  const date = new Date(now());
  return {
    ...(await contentsOf(source, job.request, { links, loadPhoto, date })),
    messageId: messageIdOf(job, settings.mailFrom),
    date,
    to: [...new Map(job.request.recipients.map((address) => [address.toLowerCase(), address])).values()],
    replyTo: source.filedBy,
  };
}
