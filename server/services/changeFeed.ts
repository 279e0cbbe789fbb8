import type { ChangesReply } from '../../src/rules/api/wire';
import type { Database } from '../db/tables';
import { selectLogs, storedLogOf } from './storedLogs';

export const PAGE_CHANGES = 200;
/** Of JSON: about 5 s at 200 kbit/s once compressed. A single larger log gets a page to itself. */
const PAGE_BYTES = 512 * 1024;

type Position = { number: number; mark: string };

const START: Position = { number: 0, mark: 'start' };

async function positionAt(db: Database, accountId: string, number: number): Promise<Position> {
  const change = await db
    .selectFrom('changes')
    .select(['number', 'mark'])
    .where('account_id', '=', accountId)
    .where('number', '=', number)
    .executeTakeFirst();
  return change ?? START;
}

const cursorOf = ({ number, mark }: Position): string => `${number}.${mark}`;

/** A cursor that this history never gave out, as after a restore from backup, starts again from the beginning. */
async function changeNumberOf(db: Database, accountId: string, cursor: string): Promise<number> {
  const position = await positionAt(db, accountId, Number(/^\d{1,15}/.exec(cursor)?.[0] ?? 0));
  return cursorOf(position) === cursor ? position.number : START.number;
}

/**
 * Change numbers are taken under the account's lock, so they become visible in order and none is passed over.
 * A log that changes between the two queries here leaves this page and turns up on a later one.
 */
export async function changesSince(db: Database, accountId: string, cursor: string): Promise<ChangesReply> {
  const after = await changeNumberOf(db, accountId, cursor);
  const changed = selectLogs(db, accountId).where('change_number', '>', after).orderBy('change_number');
  const waiting = await changed
    .select(['change_number', 'size_bytes'])
    .limit(PAGE_CHANGES + 1)
    .execute();

  let last = after;
  let bytes = 0;
  for (const row of waiting.slice(0, PAGE_CHANGES)) {
    bytes += row.size_bytes ?? 0;
    if (bytes > PAGE_BYTES && last > after) break;
    last = row.change_number;
  }

  const rows = await changed.select(['id', 'content']).where('change_number', '<=', last).execute();
  return {
    logs: rows.flatMap(({ content }) => (content === null ? [] : [storedLogOf(accountId, content)])),
    deleted: rows.filter(({ content }) => content === null).map(({ id }) => id),
    cursor: cursorOf(await positionAt(db, accountId, last)),
    more: rows.length < waiting.length,
  };
}
