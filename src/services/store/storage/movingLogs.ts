import * as z from 'zod';

import { attachmentIdOf } from '../../../rules/log/mediaTypes';
import type { KeyValue } from '../../../types/keyValue';
import type { MediaFolder } from '../../../types/mediaFolder';
import { parseJson } from '../../../utils/parseJson';
import { accountPrefix } from './formerAccounts';

// Moves logs from one account's part of the phone to another's, while neither is open. Records go as the text that
// they are, so a damaged one is kept too. After a kill, the same call again finishes the job.

export type AccountPlace = { userId: string; media: MediaFolder; waitingVideos: MediaFolder };

type Folder = 'filed' | 'copy' | 'outbox' | 'deleted';
type LogRecord = { key: string; name: string; folder: Folder; logId: string };

const LOG_RECORD = /^(filed|copy|outbox|deleted)\/([^/~]+)/;
const ANY_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;
/** Without these, the account reads its server's copies again and compares every one with the server. */
const OUTDATED_BY_A_MOVE = /^(index\/|pull~*$)/;

const itemSchema = z.object({ logId: z.string() });

async function namesOf(storage: KeyValue, userId: string): Promise<string[]> {
  const prefix = accountPrefix(userId);
  return (await storage.getAllKeys()).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
}

/** The server's copies come last, and each log's later one after its earlier one. */
async function logRecordsOf(storage: KeyValue, userId: string): Promise<LogRecord[]> {
  const found: LogRecord[] = [];
  for (const name of await namesOf(storage, userId)) {
    const [, folder, id] = LOG_RECORD.exec(name) ?? [];
    const key = accountPrefix(userId) + name;
    const item = folder === 'outbox' && itemSchema.safeParse(parseJson((await storage.getItem(key)) ?? '')).data;
    const logId = folder === 'outbox' ? item && item.logId : id;
    if (logId) found.push({ key, name, folder: folder as Folder, logId });
  }
  const rank = ({ folder }: LogRecord): number => Number(folder === 'filed');
  return found.sort((a, b) => rank(a) - rank(b) || a.name.length - b.name.length || (a.name < b.name ? -1 : 1));
}

function idsIn(records: readonly LogRecord[], folders: readonly Folder[]): Set<string> {
  return new Set(records.filter(({ folder }) => folders.includes(folder)).map(({ logId }) => logId));
}

/** The logs that an account holds here, or has something waiting for. */
export async function logIdsOf(storage: KeyValue, userId: string): Promise<Set<string>> {
  return idsIn(await logRecordsOf(storage, userId), ['filed', 'copy', 'outbox']);
}

/** The logs with a draft or an outbox item, which no other account's version may be mixed into. */
export async function busyLogIdsOf(storage: KeyValue, userId: string): Promise<Set<string>> {
  return idsIn(await logRecordsOf(storage, userId), ['copy', 'outbox']);
}

async function moveFile(name: string, from: MediaFolder, to: MediaFolder): Promise<void> {
  const uri = await from.uriOf(name);
  if (uri && (await to.sizeOf(name)) !== (await from.sizeOf(name))) await to.adopt(uri, name);
  await from.remove(name);
}

/**
 * The new account's server's copy gives way to any version in the old one, since unsent work counts as grown from the
 * copy beside it. The next pull brings it back, if it is newer. The old account's own copies move last, so that a second
 * call after a kill does not take them for the new one's.
 */
export async function moveLogs(
  storage: KeyValue,
  from: AccountPlace,
  to: AccountPlace,
  exceptIds: readonly string[],
): Promise<void> {
  for (const name of await namesOf(storage, to.userId)) {
    if (OUTDATED_BY_A_MOVE.test(name)) await storage.removeItem(accountPrefix(to.userId) + name);
  }
  const files = new Map((await from.media.list()).map(({ name }) => [attachmentIdOf(name), name]));
  const rivals = (await logRecordsOf(storage, to.userId)).filter(({ folder }) => folder === 'filed');

  for (const { key, name, folder, logId } of await logRecordsOf(storage, from.userId)) {
    const text = exceptIds.includes(logId) ? null : await storage.getItem(key);
    if (text === null) continue;
    for (const id of new Set(text.match(ANY_ID))) {
      const fileName = files.get(id);
      if (fileName) await moveFile(fileName, from.media, to.media);
    }
    for (const rival of folder === 'filed' || folder === 'copy' ? rivals : [])
      if (rival.logId === logId) await storage.removeItem(rival.key);
    await storage.setItem(accountPrefix(to.userId) + name, text);
    await storage.removeItem(key);
  }
  for (const { name } of await from.waitingVideos.list()) await moveFile(name, from.waitingVideos, to.waitingVideos);
}

/** Removes what is left of an account whose logs have all been moved, but for outbox items that could not be read. */
export async function clearAccount(storage: KeyValue, { userId, media }: AccountPlace): Promise<void> {
  const names = await namesOf(storage, userId);
  for (const name of names) if (!LOG_RECORD.test(name)) await storage.removeItem(accountPrefix(userId) + name);
  if (names.some((name) => LOG_RECORD.test(name))) return;
  for (const { name } of await media.list()) await media.remove(name);
}
