import type { DailyLog } from '../../../src/rules/log/dailyLog';
import { fingerprintOf, LONGEST_LINEAGE } from '../../../src/rules/log/lineage';
import type { Database } from '../tables';
import { OWNER } from './001-accounts-logs-media';

/** Until now a log's revisions always followed one from another. */
async function fillLineages(db: Database): Promise<void> {
  for (const { account_id, id } of await db.selectFrom('logs').select(['account_id', 'id']).execute()) {
    const revisions = await db
      .selectFrom('revisions')
      .select('content')
      .where((row) => row.and({ account_id, log_id: id }))
      .orderBy('revision', 'desc')
      .limit(LONGEST_LINEAGE)
      .execute();
    const lineage = revisions.map(({ content }) => fingerprintOf(JSON.parse(content) as DailyLog));
    await db
      .updateTable('logs')
      .set({ lineage: JSON.stringify(lineage) })
      .where((row) => row.and({ account_id, id }))
      .execute();
  }
}

export const lineageLosses = [
  "alter table logs add column lineage text not null default '[]'",
  "alter table logs add column lost_files text not null default '[]'",
  `create table stray_files (
    ${OWNER},
    file_name text not null,
    found_at bigint not null,
    primary key (account_id, file_name)
  )`,
  fillLineages,
];
