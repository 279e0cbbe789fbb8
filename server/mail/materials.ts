import type { EmailRequest } from '../../src/rules/email/email';
import { attachmentsOf, type Attachment } from '../../src/rules/log/dailyLog';
import type { ReportSource } from '../../src/rules/report/source';
import type { ServerContext } from '../context';
import type { MediaRow } from '../db/tables';
import { Refusal } from '../errors';
import { requireMedia } from '../services/media';
import { readUser } from '../services/users';
import { logToSend } from './logToSend';

/** What an email is made from. */
export type Materials = { source: ReportSource; files: MediaRow[] };

/** The phone may have freed its copy of a submitted file, so one that the server has lost does not stop the email. */
async function survivingMedia(context: ServerContext, accountId: string, files: Attachment[]): Promise<MediaRow[]> {
  try {
    return await requireMedia(context, accountId, files);
  } catch (error) {
    const lost = error instanceof Refusal && new Set(error.details.attachmentIds);
    if (!lost) throw error;
    const surviving = files.filter(({ id }) => !lost.has(id));
    return requireMedia(context, accountId, surviving);
  }
}

/** Refuses with `not_found`, `deleted`, `revision_missing` or `media_missing`. */
export async function gatherMaterials(
  context: ServerContext,
  accountId: string,
  request: EmailRequest,
): Promise<Materials> {
  const log = await logToSend(context.db, accountId, request);
  const isDraft = request.draft !== undefined;
  const files = await (isDraft ? requireMedia : survivingMedia)(context, accountId, attachmentsOf(log));
  const { companyName, email } = await readUser(context.db, accountId);
  return { source: { log, isDraft, companyName: request.companyName ?? companyName, filedBy: email }, files };
}
