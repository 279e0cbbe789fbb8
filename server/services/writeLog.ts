import type { WriteReply, WriteTerms } from '../../src/rules/api/wire';
import { attachmentsOf, type DailyLog } from '../../src/rules/log/dailyLog';
import { fingerprintOf, joinLineages, lineageFrom } from '../../src/rules/log/lineage';
import { shiftKey } from '../../src/rules/values/names';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import type { Database, LogRow } from '../db/tables';
import { Refusal } from '../errors';
import { reviveLinks } from '../mail/links';
import { missingMediaRefusal, surveyMedia } from './media';
import { digestOf } from './secrets';
import { conflictRefusal, deletedRefusal, isKnownTo, lineageIn, readLog, recordChange } from './storedLogs';
import { recordSubmission } from './usage';

type Write = {
  accountId: string;
  log: DailyLog;
  content: string;
  fingerprint: string;
  slot: string;
  terms: WriteTerms;
};

/**
 * When this very version was received, if it was. One that was lost, while a version that grew from it has been sent
 * again, has nothing to add: it counts as received with that one.
 */
async function earlierReceipt(
  db: Database,
  { accountId, log, fingerprint }: Write,
  stored: LogRow,
): Promise<number | undefined> {
  const rows = await db
    .selectFrom('revisions')
    .select(['revision', 'content', 'received_at'])
    .where('account_id', '=', accountId)
    .where('log_id', '=', log.id)
    .where('revision', 'in', [log.revision, stored.revision])
    .execute();
  const same = rows.find((row) => fingerprintOf(JSON.parse(row.content) as DailyLog) === fingerprint);
  const descendant = lineageIn(stored).includes(fingerprint) && rows.find((row) => row.revision === stored.revision);
  return (same ?? (descendant || undefined))?.received_at;
}

/** Refuses to write over what the phone has not seen. Gives the first receipt's time if the write is a repeat. */
async function checkRevision(db: Database, write: Write, stored: LogRow): Promise<number | undefined> {
  const { accountId, log, terms } = write;
  const isNewer = log.revision > stored.revision;
  if (stored.slot === null) {
    if (terms.restore && terms.base === stored.revision && isNewer) return undefined;
    throw deletedRefusal(stored.revision);
  }
  if (isNewer && isKnownTo(terms, stored)) return undefined;

  const receivedAt = await earlierReceipt(db, write, stored);
  if (receivedAt !== undefined) return receivedAt;
  throw await conflictRefusal(db, accountId, log.id);
}

/** Refuses to take site, date and shift from another log unless the user chose that. */
async function checkSlot(db: Database, { accountId, terms }: Write, holder: LogRow): Promise<void> {
  if (terms.replaces === holder.id && terms.replacesRevision === holder.revision) return;
  const current = await readLog(db, accountId, holder.id);
  throw new Refusal('duplicate_log', 'Another log was already filed for this site, date and shift.', { current });
}

type Standing = { stored?: LogRow; holder?: LogRow; firstReceivedAt?: number };

/** Refuses a write that conflicts. Otherwise gives the log's own row, and that of the log whose shift it takes. */
async function checkWrite(db: Database, write: Write): Promise<Standing> {
  const { accountId, log, slot } = write;
  const ofAccount = db.selectFrom('logs').selectAll().where('account_id', '=', accountId);
  const rows = await ofAccount
    .where('id', '=', log.id)
    .unionAll(ofAccount.where('slot', '=', slot))
    .execute();

  const stored = rows.find((row) => row.id === log.id);
  const firstReceivedAt = stored && (await checkRevision(db, write, stored));
  if (firstReceivedAt !== undefined) return { firstReceivedAt };
  const holder = rows.find((row) => row.id !== log.id);
  if (holder) await checkSlot(db, write, holder);
  return { stored, holder };
}

/** Gives the time of receipt. */
async function applyWrite(context: ServerContext, write: Write): Promise<number> {
  const { db } = context;
  const { accountId, log, content, fingerprint, slot, terms } = write;
  const { stored, holder, firstReceivedAt } = await checkWrite(db, write);
  if (firstReceivedAt !== undefined) return firstReceivedAt;
  // A replaced log keeps its revisions and media.
  if (holder) await recordChange(db, { ...holder, slot: null });
  const files = attachmentsOf(log).filter(({ omitted }) => !omitted);
  const { missingIds } = await surveyMedia(context, accountId, files);
  if (missingIds.length > 0 && !terms.repair) throw missingMediaRefusal(missingIds);

  const receivedAt = context.now();
  const owner = { account_id: accountId, log_id: log.id };
  await recordChange(db, {
    account_id: accountId,
    id: log.id,
    revision: log.revision,
    slot,
    lineage: JSON.stringify(joinLineages([fingerprint], lineageIn(stored), lineageFrom(terms.known))),
    lost_files: JSON.stringify(missingIds),
  });
  await db
    .insertInto('revisions')
    .values({
      ...owner,
      revision: log.revision,
      size_bytes: Buffer.byteLength(content),
      received_at: receivedAt,
      content,
    })
    .execute();
  await recordSubmission(db, accountId, log);
  if (terms.linkSeed) await reviveLinks(context, accountId, log, terms.linkSeed);
  if (files.length > 0) {
    await db
      .insertInto('media_uses')
      .values(files.map(({ id }) => ({ ...owner, attachment_id: id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return receivedAt;
}

function writeOf(accountId: string, log: DailyLog, terms: WriteTerms): Write {
  const content = JSON.stringify(log);
  return { accountId, log, terms, content, fingerprint: fingerprintOf(log), slot: digestOf(shiftKey(log)) };
}

/** Refuses as writing the log would, files aside, and writes nothing. Needs the account's lock. */
export async function refuseConflicts(
  db: Database,
  accountId: string,
  log: DailyLog,
  terms: WriteTerms,
): Promise<void> {
  await checkWrite(db, writeOf(accountId, log, terms));
}

export async function writeLog(
  context: ServerContext,
  accountId: string,
  log: DailyLog,
  terms: WriteTerms,
): Promise<WriteReply> {
  const write = writeOf(accountId, log, terms);
  const receivedAt = await withAccountLock(context.db, accountId, (db) => applyWrite({ ...context, db }, write));
  return { id: log.id, revision: log.revision, receivedAt: new Date(receivedAt).toISOString() };
}
