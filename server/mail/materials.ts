import type { EmailRequest } from '../../src/rules/email/email';
import { attachmentsOf, type Attachment, type DraftLog } from '../../src/rules/log/dailyLog';
import type { ReportSource } from '../../src/rules/report/source';
import type { ServerContext } from '../context';
import type { MediaRow } from '../db/tables';
import { Refusal } from '../errors';
import { requireMedia } from '../services/media';
import { readLog } from '../services/storedLogs';
import { readUser } from '../services/users';

/** What an email is made from. */
export type Materials = { source: ReportSource; files: MediaRow[] };

/** The draft, unless its log has been deleted; else the server's copy. */
async function logToSend({ db }: ServerContext, accountId: string, { logId, draft }: EmailRequest): Promise<DraftLog> {
  try {
    const stored = await readLog(db, accountId, logId);
    return draft ?? stored;
  } catch (error) {
    if (draft && error instanceof Refusal && error.details.code === 'not_found') return draft;
    throw error;
  }
}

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

/** Refuses with `not_found`, `deleted` or `media_missing`. */
export async function gatherMaterials(
  context: ServerContext,
  accountId: string,
  request: EmailRequest,
): Promise<Materials> {
  const log = await logToSend(context, accountId, request);
  const isDraft = request.draft !== undefined;
  const files = await (isDraft ? requireMedia : survivingMedia)(context, accountId, attachmentsOf(log));
  const { companyName, email } = await readUser(context.db, accountId);
  return { source: { log, isDraft, companyName, filedBy: email }, files };
}
