import { oneAtATime } from '../../../utils/oneAtATime';

// Changes to an account's store happen one at a time. Whatever writes, or reads across an await, asks for a `WriteLock`
// as its first argument, so it cannot be called without the lock. Only accountStore.ts can take the lock, and no part
// of the store can reach it, so none can wait for the lock while holding it.

declare const held: unique symbol;

/** Proof that the caller holds the store's lock. */
export type WriteLock = { readonly [held]: true };

type NeedsLock = (lock: WriteLock, ...rest: never[]) => Promise<unknown>;

/** The names of the methods that ask for the lock. */
type LockedNames<Part> = {
  [Name in keyof Part]: Part[Name] extends NeedsLock
    ? Parameters<Part[Name]> extends [WriteLock, ...unknown[]]
      ? Name
      : never
    : never;
}[keyof Part];

type TakingLock<Methods> = {
  [Name in keyof Methods]: Methods[Name] extends (lock: WriteLock, ...rest: infer Rest) => infer Result
    ? (...rest: Rest) => Result
    : never;
};

export class LockKeeper {
  private readonly line = oneAtATime();

  run<Result>(task: (lock: WriteLock) => Promise<Result>): Promise<Result> {
    return this.line(() => task({} as WriteLock));
  }

  /** A part of the store as outsiders see it: its `free` members as they are, and `locked` methods that take the lock. */
  expose<Part, Free extends Exclude<keyof Part, LockedNames<Part>> = never, Locked extends LockedNames<Part> = never>(
    part: Part,
    { free = [], locked = [] }: { free?: Free[]; locked?: Locked[] },
  ): Pick<Part, Free> & TakingLock<Pick<Part, Locked>> {
    const bound = (name: keyof Part): unknown =>
      typeof part[name] === 'function' ? part[name].bind(part) : part[name];
    const takingLock =
      (name: Locked) =>
      (...rest: never[]) =>
        this.run((lock) => (bound(name) as NeedsLock)(lock, ...rest));
    const members = [...free.map((name) => [name, bound(name)]), ...locked.map((name) => [name, takingLock(name)])];
    return Object.fromEntries(members) as Pick<Part, Free> & TakingLock<Pick<Part, Locked>>;
  }
}
