import type { EmailRequest } from '../../src/rules/email/email';
import { attachmentsOf, type DraftLog } from '../../src/rules/log/dailyLog';
import type { ReportSource } from '../../src/rules/report/source';
import type { ServerContext } from '../context';
import type { MediaRow } from '../db/tables';
import { Refusal } from '../errors';
import { missingMediaRefusal, surveyMedia } from '../services/media';
import { readUser } from '../services/users';
import { refuseConflicts } from '../services/writeLog';
import { logToSend } from './logToSend';

/** What an email is made from. */
export type Materials = { source: ReportSource; files: MediaRow[] };

/** The log to send, and which of its files the email can do without. */
async function contentOf(
  { db }: ServerContext,
  accountId: string,
  request: EmailRequest,
): Promise<{ log: DraftLog; canLack(attachmentId: string): boolean }> {
  const { advance, draft } = request;
  // The phone may have freed its copy of a submitted file, so one that the server has lost does not stop the email.
  if (!advance) return { log: await logToSend(db, accountId, request), canLack: () => !draft };
  await refuseConflicts(db, accountId, advance.log, advance.terms);
  return { log: advance.log, canLack: (attachmentId) => advance.toFollow.includes(attachmentId) };
}

/** Refuses with `not_found`, `deleted`, `revision_missing`, `media_missing`, or an advance copy's conflict. */
export async function gatherMaterials(
  context: ServerContext,
  accountId: string,
  request: EmailRequest,
): Promise<Materials> {
  const { log, canLack } = await contentOf(context, accountId, request);
  const { rows: files, missingIds } = await surveyMedia(context, accountId, attachmentsOf(log));
  const neededIds = missingIds.filter((id) => !canLack(id));
  if (neededIds.length > 0) throw missingMediaRefusal(neededIds);
  // What an advance copy lacks is to follow, and its Submit sends it again.
  if (!request.advance && missingIds.some((id) => request.resendable?.includes(id))) {
    throw new Refusal('revision_missing', 'The server has lost a file of this version.', { revision: log.revision });
  }

  const user = await readUser(context.db, accountId);
  const companyName = request.companyName ?? user.companyName;
  const toFollow = request.advance && missingIds;
  return { source: { log, isDraft: request.draft !== undefined, companyName, filedBy: user.email, toFollow }, files };
}
