import type { KeyValue } from '../src/types/keyValue';

/** AsyncStorage over a Map. `pause` is what each call costs. */
export function memoryStorage(values = new Map<string, string>(), pause?: () => Promise<unknown>): KeyValue {
  async function call<Result>(act: () => Result): Promise<Result> {
    await pause?.();
    return act();
  }
  return {
    getAllKeys: () => call(() => [...values.keys()]),
    getItem: (key) => call(() => values.get(key) ?? null),
    multiGet: (keys) => call(() => keys.map((key) => [key, values.get(key) ?? null] as const)),
    setItem: (key, value) => call(() => void values.set(key, value)),
    multiSet: (pairs) => call(() => pairs.forEach(([key, value]) => values.set(key, value))),
    removeItem: (key) => call(() => void values.delete(key)),
  };
}
