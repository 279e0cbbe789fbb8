import { del, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValue } from '../../types/keyValue';
import { openDurableStore } from './browserDatabase.web';

// AsyncStorage's own web version is localStorage, which ends at 5 MB.
const records = openDurableStore('mining-daily-log');

export const deviceStorage: KeyValue = {
  getAllKeys: () => keys<string>(records),
  getItem: async (key) => (await get<string>(key, records)) ?? null,
  async multiGet(wanted) {
    const values = await getMany<string>([...wanted], records);
    return wanted.map((key, position) => [key, values[position] ?? null]);
  },
  setItem: (key, value) => set(key, value, records),
  multiSet: (pairs) => setMany(pairs, records),
  removeItem: (key) => del(key, records),
};
