import { promisifyRequest, type UseStore } from 'idb-keyval';

const TABLE = 'entries';

/** An idb-keyval store whose writes are on disk when they resolve. Its own stores leave that to the browser. */
export function openDurableStore(name: string): UseStore {
  let opening: Promise<IDBDatabase> | undefined;

  async function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
    const database = await promisifyRequest(request).catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    // Safari closes idle connections.
    database.onclose = () => (opening = undefined);
    return database;
  }

  return async (mode, work) => {
    const database = await (opening ??= open());
    return work(database.transaction(TABLE, mode, { durability: 'strict' }).objectStore(TABLE));
  };
}
