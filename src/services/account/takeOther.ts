import type { ServerApi } from '../api/serverApi';
import type { AccountStore } from '../store/accountStore';
import { unconfirmed } from './unconfirmed';

const NEEDS_SIGNAL = 'Nothing was discarded: the server must first confirm that it still has the other version.';

/** "Use the other". This phone's version may be the last one anywhere, so the server is asked first. */
export async function takeOther(api: ServerApi, { queue, outbox }: AccountStore, itemId: string): Promise<void> {
  const failure = queue.items().find((item) => item.id === itemId)?.failure;
  if (failure?.cause !== 'revision_conflict' && failure?.cause !== 'duplicate_log') return outbox.takeOther(itemId);

  const { logs, unreadable } = await api.changesOf(failure.current.id).catch(unconfirmed(NEEDS_SIGNAL));
  if (unreadable.length > 0) throw new Error('Nothing was discarded: update the app to read the other version.');
  return outbox.takeOther(itemId, logs[0]);
}
