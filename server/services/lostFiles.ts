import { attachmentsOf, type DailyLog } from '../../src/rules/log/dailyLog';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import type { LogRow } from '../db/tables';
import { surveyMedia, type ExpectedFile } from './media';
import { recordChange, selectLogs } from './storedLogs';

// A file that a log names, and that is gone from the disk or cut short, is listed with that log. Its loss and its return
// are changes to the log, so every phone hears of them at its next pull, and one that has the file uploads it again.

/** The log's row as it should be, if its list of lost files is out of date. */
async function correctedRow(context: ServerContext, accountId: string, logId: string): Promise<LogRow | undefined> {
  const found = await selectLogs(context.db, accountId)
    .selectAll('logs')
    .select('content')
    .where('id', '=', logId)
    .executeTakeFirst();
  if (!found?.content) return undefined;
  const { content, ...row } = found;
  const { missingIds } = await surveyMedia(context, accountId, attachmentsOf(JSON.parse(content) as DailyLog));
  const lostFiles = JSON.stringify(missingIds);
  return lostFiles === row.lost_files ? undefined : { ...row, lost_files: lostFiles };
}

/** Looks for a log's files on the disk, and records what has changed. */
export async function checkFilesOf(context: ServerContext, accountId: string, logId: string): Promise<void> {
  if (!(await correctedRow(context, accountId, logId))) return;
  const corrected = await withAccountLock(context.db, accountId, async (db) => {
    const row = await correctedRow({ ...context, db }, accountId, logId);
    if (row) await recordChange(db, row);
    return row;
  });
  if (!corrected || corrected.lost_files === '[]') return;
  context.warn('Files of a log are missing or cut short. A phone that has them will upload them again', {
    accountId,
    logId,
    attachmentIds: JSON.parse(corrected.lost_files) as string[],
  });
}

/** For a file that has been found missing, or has just arrived. */
export async function checkLogsNaming(context: ServerContext, accountId: string, attachmentId: string): Promise<void> {
  const uses = await context.db
    .selectFrom('media_uses')
    .select('log_id')
    .where('account_id', '=', accountId)
    .where('attachment_id', '=', attachmentId)
    .execute();
  for (const { log_id } of uses) await checkFilesOf(context, accountId, log_id);
}

/** The ids of those files that are whole on the disk, and that a log keeps there. */
export async function confirmFiles(
  context: ServerContext,
  accountId: string,
  files: ExpectedFile[],
): Promise<string[]> {
  const { rows, missingIds } = await surveyMedia(context, accountId, files);
  for (const id of missingIds) await checkLogsNaming(context, accountId, id);
  return rows.filter((row) => row.in_use).map((row) => row.attachment_id);
}
