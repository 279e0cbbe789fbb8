import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS } from '../../src/rules/values/limits';
import type { ServerContext } from '../context';
import type { MediaRow } from '../db/tables';
import { digestOf, randomToken } from '../services/secrets';
import type { MediaLinks } from './body';

export const LINK_TOKEN = /^[\w-]{32}$/;
const TOKEN_BYTES = 24;

/** Makes a link to each file of one account. Only the message holds the tokens. Needs the account's lock. */
export async function makeLinks(
  { db, now }: ServerContext,
  baseUrl: string,
  logId: string,
  files: readonly MediaRow[],
): Promise<MediaLinks> {
  const expiresAt = now() + LIMITS.linkDays * millisecondsInDay;
  const urls = new Map<string, string>();
  const rows = files.map(({ account_id, attachment_id }) => {
    const token = randomToken(TOKEN_BYTES);
    urls.set(attachment_id, `${baseUrl}/links/${token}`);
    return { token_hash: digestOf(token), account_id, log_id: logId, attachment_id, expires_at: expiresAt };
  });
  if (rows.length > 0) {
    await db.insertInto('links').values(rows).execute();
    // No log names a draft's files, so the sweep might take them first.
    const remoteKeys = files.map((file) => file.remote_key);
    await db
      .updateTable('media')
      .set({ keep_until: expiresAt })
      .where('remote_key', 'in', remoteKeys)
      .where('keep_until', '<', expiresAt)
      .execute();
  }
  return { urls, expiresAt: new Date(expiresAt) };
}

/** Undefined once the link has expired or its log is deleted. */
export function linkedMedia({ db, now }: ServerContext, token: string): Promise<MediaRow | undefined> {
  return db
    .selectFrom('links')
    .innerJoin('media', (join) =>
      join.onRef('media.account_id', '=', 'links.account_id').onRef('media.attachment_id', '=', 'links.attachment_id'),
    )
    .selectAll('media')
    .where('token_hash', '=', digestOf(token))
    .where('expires_at', '>', now())
    .executeTakeFirst();
}
