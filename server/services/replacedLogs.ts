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
    .select(['id', 'slot', 'content'])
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
  const shifts = rows.map(({ id, content }) => ({ id, shift: shiftKey(JSON.parse(content) as DailyLog) }));
  const held = new Set(shifts.filter(({ id }) => id === logId).map(({ shift }) => shift));
  return shifts.filter(({ id, shift }) => id !== logId && held.has(shift)).map(({ id }) => id);
}
