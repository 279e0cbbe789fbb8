import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValue } from '../../../types/keyValue';
import { NoRoomError } from '../../../utils/noRoomError';
import { parseJson } from '../../../utils/parseJson';
import type { WriteLock } from './writeLock';

/** Appended to the key of a record that takes over from a damaged one, which stays where it is. */
const SUCCESSOR_MARK = '~';

/** JSON records under one prefix, one per key. A record that cannot be read is reported and never overwritten. */
export class Records {
  /** Names of the records that could not be read. */
  readonly damaged = createStore<readonly string[]>(() => []);
  private readonly keyByName = new Map<string, string>();
  private readonly damagedKeys = new Set<string>();
  private readonly failedNames = new Set<string>();

  private constructor(
    private readonly storage: KeyValue,
    private readonly prefix: string,
    allKeys: readonly string[],
  ) {
    for (const key of allKeys) {
      if (!key.startsWith(prefix)) continue;
      const name = key.slice(prefix.length).replace(/~+$/, '');
      if (key.length > (this.keyByName.get(name)?.length ?? 0)) this.keyByName.set(name, key);
    }
  }

  static async open(storage: KeyValue, prefix: string): Promise<Records> {
    return new Records(storage, prefix, await storage.getAllKeys());
  }

  names(folder: string): string[] {
    return [...this.keyByName.keys()].filter((name) => name.startsWith(folder));
  }

  has(name: string): boolean {
    return this.keyByName.has(name);
  }

  /** Its last write failed, and iOS may yet store that. It must be written again, even with no change. */
  isInDoubt(name: string): boolean {
    return this.has(name) && this.failedNames.has(name);
  }

  isDamaged(name: string): boolean {
    return this.damagedKeys.has(this.keyByName.get(name) ?? '');
  }

  async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return (await this.readMany([name], schema)).get(name);
  }

  /** Leaves out what is absent or damaged. Damage to `expendable` records is not reported, and they may be rewritten. */
  async readMany<Value>(
    names: readonly string[],
    schema: z.ZodType<Value>,
    { expendable = false } = {},
  ): Promise<Map<string, Value>> {
    const wanted = names.flatMap((name) => {
      const key = this.keyByName.get(name);
      return key === undefined ? [] : [{ name, key }];
    });
    const texts = await this.readTexts(wanted.map(({ key }) => key));

    const values = new Map<string, Value>();
    for (const { name, key } of wanted) {
      const { success, data } = schema.safeParse(parseJson(texts.get(key) ?? ''));
      if (success) values.set(name, data);
      else if (!expendable && this.keyByName.get(name) === key) this.reportDamage(name, key);
    }
    return values;
  }

  async write(_lock: WriteLock, name: string, value: unknown): Promise<void> {
    const key = this.keyToWrite(name);
    try {
      await this.storage.setItem(key, JSON.stringify(value));
    } catch (error) {
      this.failedNames.add(name);
      // iOS keeps a failed write in memory, and would store it along with the next one that succeeds.
      if (!this.has(name)) await Promise.allSettled([this.storage.removeItem(key)]);
      throw new NoRoomError(error);
    }
    this.failedNames.delete(name);
    this.keyByName.set(name, key);
  }

  /** Not atomic: only for records that are each valid without the others. */
  async writeMany(_lock: WriteLock, entries: readonly (readonly [name: string, value: unknown])[]): Promise<void> {
    if (entries.length === 0) return;
    const pairs = entries.map(([name, value]): [string, string] => [this.keyToWrite(name), JSON.stringify(value)]);
    try {
      await this.storage.multiSet(pairs);
    } catch (error) {
      for (const [name] of entries) this.failedNames.add(name);
      await Promise.allSettled(
        entries.map(([name]) => this.has(name) || this.storage.removeItem(this.keyToWrite(name))),
      );
      throw new NoRoomError(error);
    }
    for (const [name] of entries) {
      this.failedNames.delete(name);
      this.keyByName.set(name, this.keyToWrite(name));
    }
  }

  async remove(_lock: WriteLock, name: string): Promise<void> {
    const key = this.keyByName.get(name);
    if (key === undefined || this.damagedKeys.has(key)) return;
    await this.storage.removeItem(key).catch((error: unknown) => {
      throw new NoRoomError(error);
    });
    this.keyByName.delete(name);
  }

  private keyToWrite(name: string): string {
    const key = this.keyByName.get(name) ?? this.prefix + name;
    return this.damagedKeys.has(key) ? key + SUCCESSOR_MARK : key;
  }

  private async readTexts(keys: readonly string[]): Promise<Map<string, string | null>> {
    if (keys.length === 0) return new Map();
    try {
      return new Map(await this.storage.multiGet(keys));
    } catch {
      // On Android one unreadable value fails the whole batch.
      const singly = await Promise.allSettled(keys.map(async (key) => [key, await this.storage.getItem(key)] as const));
      return new Map(singly.flatMap((read) => (read.status === 'fulfilled' ? [read.value] : [])));
    }
  }

  private reportDamage(name: string, key: string): void {
    if (this.damagedKeys.has(key)) return;
    this.damagedKeys.add(key);
    this.damaged.setState((names) => [...names, name], true);
  }
}
