import type { ChangesReply } from '../../src/rules/api/wire';
import type { Database } from '../db/tables';
import { historyOf, lineageIn, selectLogs, storedLogOf } from './storedLogs';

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

/** Undefined for a cursor that this history never gave out, as after a restore from backup. */
async function changeNumberOf(db: Database, accountId: string, cursor: string): Promise<number | undefined> {
  const position = await positionAt(db, accountId, Number(/^\d{1,15}/.exec(cursor)?.[0] ?? 0));
  return cursorOf(position) === cursor || cursor === '' ? position.number : undefined;
}

/**
 * Change numbers are taken under the account's lock, so they become visible in order and none is passed over.
 * A log that changes between the two queries here leaves this page and turns up on a later one.
 */
export async function changesSince(
  db: Database,
  accountId: string,
  cursor: string,
  { history = false } = {},
): Promise<ChangesReply> {
  const reached = await changeNumberOf(db, accountId, cursor);
  const after = reached ?? START.number;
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

  const rows = await changed
    .select(['id', 'content', 'lineage', 'lost_files'])
    .where('change_number', '<=', last)
    .execute();
  const deleted = rows.filter(({ content }) => content === null);
  return {
    logs: rows.flatMap((row) =>
      row.content === null ? [] : { ...storedLogOf(accountId, row.content), ...(history && historyOf(row)) },
    ),
    deleted: deleted.map(({ id }) => id),
    cursor: cursorOf(await positionAt(db, accountId, last)),
    more: rows.length < waiting.length,
    ...(history && {
      restarted: reached === undefined,
      deletedLineages: Object.fromEntries(deleted.map((row) => [row.id, lineageIn(row)])),
    }),
  };
}
