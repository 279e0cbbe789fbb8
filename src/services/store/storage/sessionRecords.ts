import type { KeyValue } from '../../../types/keyValue';
import { NoRoomError } from '../../../utils/noRoomError';
import { parseJson } from '../../../utils/parseJson';
import { sessionRecord, STORE_FORMAT, type SessionRecord } from './formats';

// These keys belong to no account.
const FORMAT_KEY = 'format';
const SESSION_KEY = 'session';

/** Who was last signed in, if anyone. Rejects, having written nothing, if a newer version of the app made the store. */
export async function readSession(storage: KeyValue): Promise<SessionRecord | undefined> {
  const stored = new Map(await storage.multiGet([FORMAT_KEY, SESSION_KEY]));
  if (Number(stored.get(FORMAT_KEY)) > STORE_FORMAT) {
    throw new Error(
      'Your logs were saved by a newer version of this app, and are untouched. Update the app to open them.',
    );
  }
  return sessionRecord.safeParse(parseJson(stored.get(SESSION_KEY) ?? '')).data;
}

/**
 * Format 2 only adds to format 1, and each part of the store fills in what its older records lack. The stamp keeps an
 * older version of the app away from records that it would misread.
 */
export async function stampFormat(storage: KeyValue): Promise<void> {
  const format = await storage.getItem(FORMAT_KEY);
  if (format !== null && Number(format) < STORE_FORMAT) await storage.setItem(FORMAT_KEY, String(STORE_FORMAT));
}

export async function writeSession(storage: KeyValue, session: SessionRecord): Promise<void> {
  try {
    await storage.setItem(FORMAT_KEY, String(STORE_FORMAT));
    await storage.setItem(SESSION_KEY, JSON.stringify(session));
  } catch (error) {
    throw new NoRoomError(error);
  }
}
