import type { KeyValue } from '../src/types/keyValue';
import { memoryStorage } from './memoryStorage';

/** `fail_but_linger` is iOS: the call fails, yet its change is stored along with the next one that succeeds. */
export type WriteFault = 'fail' | 'fail_but_linger' | 'kill_before' | 'kill_after' | 'kill_halfway';

export type Process = { pause(): Promise<void>; kill(): Promise<never> };

type Change = readonly [key: string, value: string | undefined];

/** What a phone keeps when its app dies, and the faults that can strike a write to it. */
export class Flash {
  readonly values = new Map<string, string>();
  /** Asked before each write, with the key or file name that it begins with. */
  interfere: (name: string) => WriteFault | undefined = () => undefined;
  /** Keys that cannot be read. As on Android, one of them fails a whole batch. */
  readonly unreadable = new Set<string>();

  /** The storage as one run of the app sees it. */
  storageFor(process: Process): KeyValue {
    const plain = memoryStorage(this.values, process.pause);
    let lingering: readonly Change[] = [];

    const store = (changes: readonly Change[]): void => {
      for (const [key, value] of [...lingering, ...changes]) {
        if (value === undefined) this.values.delete(key);
        else this.values.set(key, value);
      }
      lingering = [];
    };

    const write = async (changes: readonly Change[]): Promise<void> => {
      await process.pause();
      const fault = this.interfere(changes[0]?.[0] ?? '');
      if (fault === 'kill_before') return process.kill();
      if (fault === 'fail' || fault === 'fail_but_linger') {
        // What lingers is one value per key, and a later call on that key overrides it even if it fails too.
        lingering = lingering.filter(([key]) => !changes.some(([changed]) => changed === key));
        if (fault === 'fail_but_linger') lingering = [...lingering, ...changes];
        throw new Error('database or disk is full');
      }
      store(fault === 'kill_halfway' ? changes.slice(0, changes.length / 2) : changes);
      if (fault) await process.kill();
    };

    const reading = <Result>(keys: readonly string[], read: Promise<Result>): Promise<Result> =>
      keys.some((key) => this.unreadable.has(key)) ? Promise.reject(new Error('Row too big to fit')) : read;

    return {
      getAllKeys: plain.getAllKeys,
      getItem: (key) => reading([key], plain.getItem(key)),
      multiGet: (keys) => reading(keys, plain.multiGet(keys)),
      setItem: (key, value) => write([[key, value]]),
      multiSet: write,
      removeItem: (key) => write([[key, undefined]]),
    };
  }

  /** A change outside the key-value store, such as to a file or the keychain. */
  async change<Result>(process: Process, name: string, act: () => Result | Promise<Result>): Promise<Result> {
    await process.pause();
    const fault = this.interfere(name);
    if (fault === 'fail' || fault === 'fail_but_linger') throw new Error('No space left on device');
    if (fault === 'kill_before') return process.kill();
    const result = await act();
    return fault ? process.kill() : result;
  }
}
