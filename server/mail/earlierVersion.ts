import type { EmailRequest } from '../../src/rules/email/email';
import type { DraftLog } from '../../src/rules/log/dailyLog';
import { correcting, type Corrected } from '../../src/rules/report/source';
import { shiftKey } from '../../src/rules/values/names';
import type { Database } from '../db/tables';
import { isSameVersion, mailedVersions, type MailedVersion } from './mailedVersions';

const logIn = ({ content }: { content: string }): DraftLog => JSON.parse(content) as DraftLog;

/** Logs of this shift that lost their place to another, or are about to, newest first. Unlike deleted ones, they keep their revisions. */
async function replacedLogs(
  db: Database,
  accountId: string,
  shifts: readonly DraftLog[],
  aboutToLose: string = '',
): Promise<DraftLog[]> {
  const rows = await db
    .selectFrom('logs')
    .innerJoin('revisions', (join) =>
      join
        .onRef('revisions.account_id', '=', 'logs.account_id')
        .onRef('revisions.log_id', '=', 'logs.id')
        .onRef('revisions.revision', '=', 'logs.revision'),
    )
    .select('content')
    .where('logs.account_id', '=', accountId)
    .where((where) => where('slot', 'is', null).or('logs.id', '=', aboutToLose))
    .orderBy('change_number', 'desc')
    .execute();
  const keys = new Set(shifts.map(shiftKey));
  return rows.map(logIn).filter((replaced) => keys.has(shiftKey(replaced)));
}

async function revisionBefore(db: Database, accountId: string, log: DraftLog): Promise<DraftLog | undefined> {
  const row = await db
    .selectFrom('revisions')
    .select('content')
    .where((where) => where.and({ account_id: accountId, log_id: log.id }))
    .where('revision', '<', log.revision)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && logIn(row);
}

/** The one that these recipients were last sent, and where they differ the oldest, so that nobody misses a change. */
function lastSent(versions: readonly MailedVersion[], recipients: readonly string[]): DraftLog | undefined {
  const lasts = new Set(recipients.map((address) => versions.findLast((version) => version.hasReached(address))));
  return (versions.find((version) => lasts.has(version)) ?? versions.at(-1))?.log;
}

/** What this version corrects. One that was never emailed counts too, since it may have been exported. */
export async function correctedVersions(
  db: Database,
  accountId: string,
  log: DraftLog,
  { recipients, advance }: EmailRequest,
): Promise<Corrected | undefined> {
  const before = await revisionBefore(db, accountId, log);
  const replaced = (await replacedLogs(db, accountId, before ? [log, before] : [log], advance?.terms.replaces)).filter(
    ({ id }) => id !== log.id,
  );
  const mailed = (await Promise.all([...replaced, log].map(({ id }) => mailedVersions(db, accountId, id))))
    .flat()
    .filter((version) => version.log.id !== log.id || version.log.revision <= log.revision)
    .sort((a, b) => a.sentAt - b.sentAt);

  // Sent again, or to more people, a version corrects what it corrected the first time.
  const firstSent = mailed.findIndex((version) => isSameVersion(version.log, log));
  const earlier = firstSent < 0 ? mailed : mailed.slice(0, firstSent);

  // A log that has moved onto another's shift leaves the office two reports to set aside.
  const ownMailed = earlier.filter((version) => version.log.id === log.id);
  const own = earlier.length > 0 ? lastSent(ownMailed, recipients) : before;
  const displaced = replaced.find((other) => shiftKey(other) === shiftKey(log));
  if (own && displaced && shiftKey(own) !== shiftKey(log)) return correcting(own, displaced);

  const version = lastSent(earlier, recipients) ?? before ?? displaced;
  return version && { earlier: version };
}
