import * as z from 'zod';

import type { KeyValue } from '../../../types/keyValue';
import { NoRoomError } from '../../../utils/noRoomError';
import { parseJson } from '../../../utils/parseJson';
import { sessionRecord, type SessionRecord } from './formats';

// The accounts that were signed in on this phone before the present one. Their records stay under their own ids.

const KEY = 'formerAccounts';

const formerAccount = sessionRecord.pick({ user: true, serverUrl: true }).extend({
  /** Its logs, but for these, are on their way into another account. */
  moving: z.object({ to: z.string(), exceptIds: z.array(z.string()) }).optional(),
});

export type FormerAccount = z.infer<typeof formerAccount>;

export const accountPrefix = (userId: string): string => `account/${userId}/`;

export async function readFormerAccounts(storage: KeyValue): Promise<FormerAccount[]> {
  return z.array(formerAccount).safeParse(parseJson((await storage.getItem(KEY)) ?? '')).data ?? [];
}

/** Replaces what is recorded of that account, or without `account` forgets it. */
export async function setFormerAccount(storage: KeyValue, userId: string, account?: FormerAccount): Promise<void> {
  const others = (await readFormerAccounts(storage)).filter(({ user }) => user.id !== userId);
  await storage.setItem(KEY, JSON.stringify(account ? [...others, account] : others)).catch((error: unknown) => {
    throw new NoRoomError(error);
  });
}

/** The same email on the same server under another id: the server was wiped, or the account removed and made again. */
export function isPredecessor(former: FormerAccount, { user, serverUrl }: SessionRecord): boolean {
  return former.user.id !== user.id && former.user.email === user.email && former.serverUrl === serverUrl;
}
