import type { FastifyBaseLogger } from 'fastify';

import type { EmailRequest } from '../../src/rules/email/email';
import type { DraftLog } from '../../src/rules/log/dailyLog';
import type { ServerContext } from '../context';
import { mediaPath } from '../services/mediaFiles';
import { digestOf } from '../services/secrets';
import { reportAttachments } from './attachments';
import type { MediaLinks } from './body';
import { correctedVersions } from './earlierVersion';
import { versionDigest } from './mailedVersions';
import type { OutgoingMail } from './mailer';
import type { Materials } from './materials';
import { makeContents } from './reportWorkers';

/** One account's request, as one server got it. */
export type EmailJob = { accountId: string; request: EmailRequest; baseUrl: string; log: FastifyBaseLogger };

/** Mail programs drop a repeated Message-ID, so other content must have another. */
function messageIdOf({ accountId, request }: EmailJob, log: DraftLog, mailFrom: string = ''): string {
  const name = Buffer.from(digestOf(`${accountId} ${request.id} ${versionDigest(log)}`), 'base64url').toString(
    'hex',
    0,
    16,
  );
  return `<${name}@${/@([^@>]+)>?$/.exec(mailFrom)?.[1] ?? 'localhost'}>`;
}

export async function composeMail(
  { db, settings, now }: ServerContext,
  job: EmailJob,
  { source: asFiled, files, links }: Materials & { links: MediaLinks },
  stopping: AbortSignal,
): Promise<Omit<OutgoingMail, 'deliverTo'>> {
  const corrects = asFiled.isDraft ? undefined : await correctedVersions(db, job.accountId, asFiled.log, job.request);
  const source = { ...asFiled, corrects };
  const paths = new Map(files.map((file) => [file.attachment_id, mediaPath(settings.dataDir, file)]));
  const date = new Date(now());
  const { subject, attachFiles } = job.request;
  const order = { source, subject, attachFiles, links, paths, madeAt: date };
  const { files: made, ...words } = await makeContents(`${job.accountId} ${job.request.id}`, order, stopping);
  for (const [id, why] of Object.entries(made.unreadable)) job.log.warn({ id, why }, 'A photo is only linked');
  return {
    ...words,
    attachments: reportAttachments(source, made),
    messageId: messageIdOf(job, source.log, settings.mailFrom),
    date,
    to: [...new Map(job.request.recipients.map((address) => [address.toLowerCase(), address])).values()],
    replyTo: source.filedBy,
  };
}
