import type { DailyLog } from '../../src/rules/log/dailyLog';
import { shiftKey } from '../../src/rules/values/names';
import type { Database } from '../db/tables';

/** The logs that lost their site, date and shift to this one. They are marked deleted, but their revisions were kept. */
export async function logsReplacedBy(db: Database, accountId: string, logId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('logs')
    .innerJoin('revisions', (join) =>
      join.onRef('revisions.account_id', '=', 'logs.account_id').onRef('revisions.log_id', '=', 'logs.id'),
    )
    .select(['id', 'slot', 'content', 'received_at'])
    .where('logs.account_id', '=', accountId)
    .where((row) =>
      row.or([
        row('id', '=', logId),
        row.and([row('slot', 'is', null), row('revisions.revision', '=', row.ref('logs.revision'))]),
      ]),
    )
    .execute();
  // One that was itself replaced takes no others with it: they go with the log that holds the shift.
  if (!rows.some(({ slot }) => slot !== null)) return [];
  const filings = rows.map((row) => ({ ...row, shift: shiftKey(JSON.parse(row.content) as DailyLog) }));
  const own = filings.filter(({ id }) => id === logId);
  // A log that was filed only after this one had left the shift lost it to another.
  return filings
    .filter(({ id }) => id !== logId)
    .filter((loser) => own.some(({ shift, received_at }) => shift === loser.shift && received_at >= loser.received_at))
    .map(({ id }) => id);
}
