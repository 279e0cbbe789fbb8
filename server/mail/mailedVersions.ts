import type { DraftLog } from '../../src/rules/log/dailyLog';
import type { Database } from '../db/tables';
import { digestOf } from '../services/secrets';

// Who has been sent which content of a log. Drafts are not recorded.

export type MailedVersion = { log: DraftLog; sentAt: number; hasReached(address: string): boolean };

/** These differ between a log as it was sent, as it is stored, and as it is when submitted again unchanged. */
const INCIDENTAL_FIELDS = new Set(['submittedAt', 'remoteKey', 'hours']);

// One email asks several times, and the largest log takes 15 ms of the main thread.
const known = new WeakMap<DraftLog, string>();

export function versionDigest(log: DraftLog): string {
  const withoutIncidentals = (name: string, value: unknown): unknown =>
    INCIDENTAL_FIELDS.has(name) ? undefined : value;
  const digest = known.get(log) ?? digestOf(JSON.stringify(log, withoutIncidentals));
  known.set(log, digest);
  return digest;
}

const addressDigest = (address: string): string => digestOf(address.toLowerCase());

export function isSameVersion(one: DraftLog, other: DraftLog): boolean {
  return versionDigest(one) === versionDigest(other);
}

/** Oldest first. */
export async function mailedVersions(db: Database, accountId: string, logId: string): Promise<MailedVersion[]> {
  const rows = await db
    .selectFrom('mailed_versions')
    .selectAll()
    .where((row) => row.and({ account_id: accountId, log_id: logId }))
    .orderBy('first_sent_at')
    .orderBy('revision')
    .execute();
  return rows.map(({ content, first_sent_at, recipients }) => ({
    log: JSON.parse(content) as DraftLog,
    sentAt: first_sent_at,
    hasReached: (address) => recipients.includes(addressDigest(address)),
  }));
}

async function recipientDigests(db: Database, accountId: string, log: DraftLog): Promise<string[]> {
  const row = await db
    .selectFrom('mailed_versions')
    .select('recipients')
    .where((where) => where.and({ account_id: accountId, log_id: log.id, digest: versionDigest(log) }))
    .executeTakeFirst();
  return row ? (JSON.parse(row.recipients) as string[]) : [];
}

/** Those of these addresses that have been sent this very content. */
export async function alreadyReached(
  db: Database,
  accountId: string,
  log: DraftLog,
  addresses: readonly string[],
): Promise<string[]> {
  const reached = await recipientDigests(db, accountId, log);
  return addresses.filter((address) => reached.includes(addressDigest(address)));
}

/** Keeps nothing of a log that has been deleted meanwhile. Needs the account's lock. */
export async function recordMailed(
  db: Database,
  accountId: string,
  { log, sentAt, reached }: { log: DraftLog; sentAt: number; reached: readonly string[] },
): Promise<void> {
  const stored = await db
    .selectFrom('logs')
    .select('slot')
    .where((row) => row.and({ account_id: accountId, id: log.id }))
    .executeTakeFirst();
  if (stored?.slot === null) return;

  const digests = new Set([...(await recipientDigests(db, accountId, log)), ...reached.map(addressDigest)]);
  const recipients = JSON.stringify([...digests]);
  await db
    .insertInto('mailed_versions')
    .values({
      account_id: accountId,
      log_id: log.id,
      digest: versionDigest(log),
      revision: log.revision,
      content: JSON.stringify(log),
      recipients,
      first_sent_at: sentAt,
    })
    .onConflict((conflict) => conflict.columns(['account_id', 'log_id', 'digest']).doUpdateSet({ recipients }))
    .execute();
}
