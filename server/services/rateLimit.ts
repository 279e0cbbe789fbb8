import { sql } from 'kysely';

import { plural } from '../../src/utils/plural';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { digestOf } from './secrets';

export type RateLimit = { name: string; most: number; windowMs: number; message: string };

const keyOf = (limit: RateLimit, who: string): string => digestOf(`${limit.name} ${who}`);

/** Counts one use, and refuses it if it is past the limit. Counts are in the database, so servers share them. */
export async function spendAllowance({ db, now }: ServerContext, limit: RateLimit, who: string): Promise<void> {
  const time = now();
  const nextReset = time + limit.windowMs;
  // A window that ends too far ahead was begun before the clock was set back.
  const isOver = sql`rate_limits.resets_at not between ${time + 1} and ${nextReset + limit.windowMs}`;
  const { used, resets_at } = await db
    .insertInto('rate_limits')
    .values({ key: keyOf(limit, who), used: 1, resets_at: nextReset })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${isOver} then 1 else rate_limits.used + 1 end`,
        resets_at: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (used <= limit.most) return;

  const retryAfterSeconds = Math.ceil((resets_at - time) / 1000);
  const wait = plural(Math.ceil(retryAfterSeconds / 60), 'minute');
  throw new Refusal('rate_limited', `${limit.message} Try again in ${wait}.`, { retryAfterSeconds });
}

export async function resetAllowance({ db }: ServerContext, limit: RateLimit, who: string): Promise<void> {
  await db.deleteFrom('rate_limits').where('key', '=', keyOf(limit, who)).execute();
}
