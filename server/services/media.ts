import { millisecondsInDay } from 'date-fns/constants';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { UploadReply } from '../../src/rules/api/wire';
import type { Attachment } from '../../src/rules/log/dailyLog';
import { mediaExtension } from '../../src/rules/log/mediaTypes';
import { plural } from '../../src/utils/plural';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import type { Database, MediaRow, Tables } from '../db/tables';
import { Refusal } from '../errors';
import { startLinks } from '../mail/links';
import { isWhole, removeMediaFiles, writeMediaFile, type StoredFile } from './mediaFiles';
import { digestOf } from './secrets';

/** How long an upload waits for a log to name it. After that the phone is asked for it again. */
const UNCLAIMED_MEDIA_MS = 30 * millisecondsInDay;

export type Upload = { attachmentId: string; logId: string; mimeType: string; bytes: AsyncIterable<Buffer> };

export function remoteKeyOf(accountId: string, attachmentId: string): string {
  return digestOf(`${accountId} ${attachmentId}`);
}

/** A condition on `media`: some kept revision of a log names it. */
export function isInUse({ exists, selectFrom }: ExpressionBuilder<Tables, 'media'>): Expression<SqlBool> {
  return exists(
    selectFrom('media_uses')
      .select('media_uses.log_id')
      .whereRef('media_uses.account_id', '=', 'media.account_id')
      .whereRef('media_uses.attachment_id', '=', 'media.attachment_id'),
  );
}

export function findMedia(db: Database, accountId: string, remoteKey: string): Promise<MediaRow | undefined> {
  return db
    .selectFrom('media')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('remote_key', '=', remoteKey)
    .executeTakeFirst();
}

/** Records the new file, or keeps the one already held, and gives whichever is left over. */
async function recordUpload(context: ServerContext, file: StoredFile, upload: Upload): Promise<StoredFile[]> {
  const { db, settings, now } = context;
  const remoteKey = remoteKeyOf(file.account_id, upload.attachmentId);
  const held = await db
    .selectFrom('media')
    .selectAll()
    .select((media) => media.and([isInUse(media)]).as('in_use'))
    .where('remote_key', '=', remoteKey)
    .executeTakeFirst();
  const isRepeat = held?.size_bytes === file.size_bytes;
  if (held?.in_use && !isRepeat) {
    throw new Refusal('invalid', 'attachmentId: A submitted log already has a different file under this id');
  }

  const keepsHeld = isRepeat && isWhole(settings.dataDir, held);
  const claim = { log_id: upload.logId, keep_until: now() + UNCLAIMED_MEDIA_MS };
  const mimeType = mediaExtension(upload.mimeType) ? upload.mimeType : 'application/octet-stream';
  const fresh = { ...file, ...claim, mime_type: mimeType };
  await db
    .insertInto('media')
    .values({ ...fresh, attachment_id: upload.attachmentId, remote_key: remoteKey })
    .onConflict((conflict) => conflict.columns(['account_id', 'attachment_id']).doUpdateSet(keepsHeld ? claim : fresh))
    .execute();
  await startLinks(context, { account_id: file.account_id, log_id: upload.logId, attachment_id: upload.attachmentId });
  if (keepsHeld) return [file];
  return held ? [held] : [];
}

export async function receiveMedia(context: ServerContext, accountId: string, upload: Upload): Promise<UploadReply> {
  const { dataDir } = context.settings;
  const file = await writeMediaFile(dataDir, accountId, upload.bytes);
  const leftOver = await withAccountLock(context.db, accountId, (db) =>
    recordUpload({ ...context, db }, file, upload),
  ).catch(async (error: unknown) => {
    // After any other failure the commit may yet have gone through, so the file is left for the sweep to judge.
    if (error instanceof Refusal) await removeMediaFiles(dataDir, [file]);
    throw error;
  });
  await removeMediaFiles(dataDir, leftOver);
  const { attachmentId } = upload;
  return { remoteKey: remoteKeyOf(accountId, attachmentId), attachmentId, sizeBytes: file.size_bytes };
}

export type ExpectedFile = Pick<Attachment, 'id' | 'sizeBytes' | 'omitted'>;

/** Sorts those attachments that are not omitted into the ones that are whole on disk, and the rest. */
export async function surveyMedia(
  { db, settings }: ServerContext,
  accountId: string,
  attachments: readonly ExpectedFile[],
): Promise<{ rows: (MediaRow & { in_use: SqlBool })[]; missingIds: string[] }> {
  const sizes = new Map(attachments.filter(({ omitted }) => !omitted).map(({ id, sizeBytes }) => [id, sizeBytes]));
  if (sizes.size === 0) return { rows: [], missingIds: [] };
  const recorded = await db
    .selectFrom('media')
    .selectAll()
    .select((media) => media.and([isInUse(media)]).as('in_use'))
    .where('account_id', '=', accountId)
    .where('attachment_id', 'in', [...sizes.keys()])
    .execute();
  const rows = recorded.filter(
    (row) => row.size_bytes === sizes.get(row.attachment_id) && isWhole(settings.dataDir, row),
  );
  for (const row of rows) sizes.delete(row.attachment_id);
  return { rows, missingIds: [...sizes.keys()] };
}

export function missingMediaRefusal(attachmentIds: string[]): Refusal {
  const message = `${plural(attachmentIds.length, 'attachment has', 'attachments have')} not reached the server.`;
  return new Refusal('media_missing', message, { attachmentIds });
}

/** The stored media of those attachments that are not omitted; `media_missing` unless each is whole on disk. */
export async function requireMedia(
  context: ServerContext,
  accountId: string,
  attachments: readonly ExpectedFile[],
): Promise<MediaRow[]> {
  const { rows, missingIds } = await surveyMedia(context, accountId, attachments);
  if (missingIds.length > 0) throw missingMediaRefusal(missingIds);
  return rows;
}
