import { randomUUID } from 'node:crypto';

import {
  outranks,
  subjectOf,
  type PeopleChange,
  type PeopleQuery,
  type PeopleReply,
} from '../../src/rules/people/changes';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import type { Database } from '../db/tables';

/** A page ends with the write that takes it to this many changes: about 25 KB once compressed. */
export const PAGE_PEOPLE_CHANGES = 2_000;

type Write = { number: number; mark: string };

const changeOf = ({ content }: { content: string }): PeopleChange => JSON.parse(content) as PeopleChange;
const historyOf = (write: Write | undefined): string => (write ? `${write.number}.${write.mark}` : '');

function selectWrites(db: Database, accountId: string) {
  return db.selectFrom('people_writes').select(['number', 'mark']).where('account_id', '=', accountId);
}

function newestWrite(db: Database, accountId: string): Promise<Write | undefined> {
  return selectWrites(db, accountId).orderBy('number', 'desc').limit(1).executeTakeFirst();
}

/** False after a restore from a backup that is older than `history`, whatever has been written since. */
async function knowsHistory(db: Database, accountId: string, history: string): Promise<boolean> {
  const number = Number(/^\d{1,15}/.exec(history)?.[0] ?? 0);
  return historyOf(await selectWrites(db, accountId).where('number', '=', number).executeTakeFirst()) === history;
}

async function keepWinners(transaction: Database, accountId: string, changes: readonly PeopleChange[]): Promise<void> {
  const rows = await transaction
    .selectFrom('people')
    .select(['subject', 'content'])
    .where('account_id', '=', accountId)
    .where('subject', 'in', changes.map(subjectOf))
    .execute();
  const held = new Map(rows.map((row) => [row.subject, changeOf(row)]));
  const winners = new Map<string, PeopleChange>();
  for (const change of changes) {
    const subject = subjectOf(change);
    if (outranks(change, winners.get(subject) ?? held.get(subject))) winners.set(subject, change);
  }
  if (winners.size === 0) return;

  const number = ((await newestWrite(transaction, accountId))?.number ?? 0) + 1;
  await transaction.insertInto('people_writes').values({ account_id: accountId, number, mark: randomUUID() }).execute();
  await transaction
    .insertInto('people')
    .values(
      [...winners].map(([subject, change]) => ({
        account_id: accountId,
        subject,
        write_number: number,
        content: JSON.stringify(change),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'subject'])
        .doUpdateSet((row) => ({ write_number: number, content: row.ref('excluded.content') })),
    )
    .execute();
}

/** A record that changes between the queries here leaves this page and turns up on a later one. */
async function pageAfter(db: Database, accountId: string, after: number) {
  const newest = await newestWrite(db, accountId);
  const end = newest?.number ?? 0;
  const changed = db
    .selectFrom('people')
    .where('account_id', '=', accountId)
    .where('write_number', '>', after)
    .orderBy('write_number');
  const filling = await changed
    .select('write_number')
    .limit(1)
    .offset(PAGE_PEOPLE_CHANGES - 1)
    .executeTakeFirst();
  const last = Math.min(filling?.write_number ?? end, end);
  const rows = await changed.select('content').where('write_number', '<=', last).execute();
  return { changes: rows.map(changeOf), after: last, more: last < end, history: historyOf(newest) };
}

/** Keeps those of the changes that outrank what is held, and gives the next page of the roster and schedule. */
export async function exchangePeople(
  { db, now }: ServerContext,
  accountId: string,
  query: PeopleQuery,
  changes: readonly PeopleChange[],
): Promise<PeopleReply> {
  const restarted = !(await knowsHistory(db, accountId, query.history));
  if (changes.length > 0) {
    await withAccountLock(db, accountId, (transaction) => keepWinners(transaction, accountId, changes));
  }
  return { ...(await pageAfter(db, accountId, restarted ? 0 : query.after)), restarted, now: now() };
}
