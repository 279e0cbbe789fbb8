import { millisecondsInDay } from 'date-fns/constants';

import { attachmentsOf, type DraftLog } from '../../src/rules/log/dailyLog';
import type { MediaKind } from '../../src/rules/log/vocabulary';
import { LIMITS } from '../../src/rules/values/limits';
import type { ServerContext } from '../context';
import type { MediaRow, Tables } from '../db/tables';
import { isWhole } from '../services/mediaFiles';
import { digestOf, randomToken } from '../services/secrets';
import type { MediaLinks } from './body';
import type { EmailJob } from './compose';
import type { Materials } from './materials';

const TOKEN_LENGTH = 32;
export const LINK_TOKEN = new RegExp(`^[\\w-]{${TOKEN_LENGTH}}$`);

const LINK_MS = LIMITS.linkDays * millisecondsInDay;
/** The expiry of a link whose file has yet to arrive. */
const UNTIL_IT_ARRIVES = Number.MAX_SAFE_INTEGER;
/** An expired link is remembered for this long, so that its page can name the log. */
export const EXPIRED_LINK_MS = 365 * millisecondsInDay;

/** What a link's page says of its file. */
export type LinkSubject = Pick<DraftLog, 'site' | 'date' | 'shift' | 'revision'> & { kind: MediaKind };

export type LinkState =
  | { state: 'ready'; media: MediaRow }
  | { state: 'expired' | 'to_follow' | 'withdrawn' | 'lost'; subject?: LinkSubject };

type Link = { token: string; row: Tables['links'] };

/** The same seed gives the same tokens. The database holds neither. */
function linksOf(accountId: string, log: DraftLog, seed: string, expiresAt: number): Link[] {
  const { site, date, shift, revision } = log;
  return attachmentsOf(log).flatMap(({ id, kind, omitted }) => {
    const token = digestOf(`${accountId} ${seed} ${id}`).slice(0, TOKEN_LENGTH);
    const subject = JSON.stringify({ site, date, shift, revision, kind } satisfies LinkSubject);
    const row = { token_hash: digestOf(token), account_id: accountId, log_id: log.id, attachment_id: id, subject };
    return omitted ? [] : { token, row: { ...row, expires_at: expiresAt } };
  });
}

/** Makes a link to each file that is here or is to follow. Needs the account's lock. */
export async function makeLinks(
  { db, now }: ServerContext,
  { accountId, baseUrl, request }: EmailJob,
  { source: { log, toFollow = [] }, files }: Materials,
): Promise<MediaLinks> {
  const expiresAt = now() + LINK_MS;
  const heldIds = new Set(files.map((file) => file.attachment_id));
  const links = linksOf(accountId, log, request.advance?.terms.linkSeed ?? randomToken(), expiresAt).flatMap((link) => {
    if (heldIds.has(link.row.attachment_id)) return link;
    return toFollow.includes(link.row.attachment_id)
      ? { ...link, row: { ...link.row, expires_at: UNTIL_IT_ARRIVES } }
      : [];
  });

  if (links.length > 0) {
    await db
      .insertInto('links')
      .values(links.map(({ row }) => row))
      .onConflict((conflict) =>
        conflict.column('token_hash').doUpdateSet(({ ref }) => ({
          expires_at: ref('excluded.expires_at'),
          subject: ref('excluded.subject'),
        })),
      )
      .execute();
  }
  if (files.length > 0) {
    // No log names the files of a draft or an advance copy, so the sweep might take them first.
    const remoteKeys = files.map((file) => file.remote_key);
    await db
      .updateTable('media')
      .set({ keep_until: expiresAt })
      .where('remote_key', 'in', remoteKeys)
      .where('keep_until', '<', expiresAt)
      .execute();
  }
  const urls = new Map(links.map(({ token, row }) => [row.attachment_id, `${baseUrl}/links/${token}`]));
  return { urls, expiresAt: new Date(expiresAt) };
}

/** The links that were waiting for this file last from now. */
export async function startLinks(
  { db, now }: ServerContext,
  file: Pick<MediaRow, 'account_id' | 'log_id' | 'attachment_id'>,
): Promise<void> {
  await db
    .updateTable('links')
    .set({ expires_at: now() + LINK_MS })
    .where((link) => link.and({ ...file, expires_at: UNTIL_IT_ARRIVES }))
    .execute();
}

/** Makes the links of an advance copy again, where a restore from backup has lost them since it was emailed. */
export async function reviveLinks(
  { db, now }: ServerContext,
  accountId: string,
  log: DraftLog,
  seed: string,
): Promise<void> {
  const rows = linksOf(accountId, log, seed, now() + LINK_MS).map(({ row }) => row);
  if (rows.length === 0) return;
  await db
    .insertInto('links')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A deleted log's links leave no record, so they read as expired, as does a token that never was. */
export async function linkState({ db, settings, now }: ServerContext, token: string): Promise<LinkState> {
  const link = await db.selectFrom('links').selectAll().where('token_hash', '=', digestOf(token)).executeTakeFirst();
  if (!link) return { state: 'expired' };
  const { account_id, log_id, attachment_id, expires_at } = link;
  const subject = link.subject ? (JSON.parse(link.subject) as LinkSubject) : undefined;
  if (expires_at <= now()) return { state: 'expired', subject };

  if (expires_at === UNTIL_IT_ARRIVES) {
    const filed = await db
      .selectFrom('logs')
      .select('revision')
      .where((row) => row.and({ account_id, id: log_id }))
      .executeTakeFirst();
    return { state: filed && subject && filed.revision >= subject.revision ? 'withdrawn' : 'to_follow', subject };
  }

  const media = await db
    .selectFrom('media')
    .selectAll()
    .where((row) => row.and({ account_id, attachment_id }))
    .executeTakeFirst();
  return media && isWhole(settings.dataDir, media) ? { state: 'ready', media } : { state: 'lost', subject };
}
