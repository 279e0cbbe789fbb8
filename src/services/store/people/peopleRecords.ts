import { createStore, type StoreApi } from 'zustand/vanilla';

import { outranks, sameContent, subjectOf, type PeopleChange } from '../../../rules/people/changes';
import { EARLIEST_EDIT } from '../../../rules/people/changeTime';
import type { Clock } from '../../../types/clock';
import { peopleProgressRecord, peopleRecord, type PeopleEntry, type PeopleProgress } from '../storage/peopleFormats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

type Needs = { records: Records; clock: Clock; newId: () => string };

/** Entries by the name of their record. */
export type StoredEntries = Map<string, PeopleEntry[]>;

type Undated<Change> = Change extends PeopleChange ? Omit<Change, 'changedAt'> : never;
export type PeopleEdit = Undated<PeopleChange>;

export const EMPLOYEE_FOLDER = 'employee/';
export const SCHEDULE_FOLDER = 'schedule/';
const PROGRESS = 'people';

export function recordNameOf(change: PeopleEdit): string {
  return change.kind === 'shift' ? SCHEDULE_FOLDER + change.date : EMPLOYEE_FOLDER + change.employeeId;
}

export function peopleRecordNames(records: Records): string[] {
  return [...records.names(EMPLOYEE_FOLDER), ...records.names(SCHEDULE_FOLDER)];
}

function freshRound({ records, newId }: Needs): Pick<PeopleProgress, 'round' | 'after' | 'history' | 'unsent'> {
  return { round: newId().slice(0, 8), after: 0, history: '', unsent: peopleRecordNames(records) };
}

/** Puts each change in its record, in the form that `choose` gives it. Returns the names of the records changed. */
export function merge<Change extends PeopleChange>(
  stored: StoredEntries,
  changes: readonly Change[],
  choose: (change: Change, own: PeopleEntry | undefined) => PeopleEntry | undefined,
): string[] {
  const bySubject = new Map([...stored.values()].flat().map((entry) => [subjectOf(entry), entry]));
  const changed = new Set<string>();
  for (const change of changes) {
    const chosen = choose(change, bySubject.get(subjectOf(change)));
    if (!chosen) continue;
    bySubject.set(subjectOf(change), chosen);
    changed.add(recordNameOf(change));
  }
  for (const name of changed) stored.set(name, []);
  for (const entry of bySubject.values()) {
    if (changed.has(recordNameOf(entry))) stored.get(recordNameOf(entry))?.push(entry);
  }
  return [...changed];
}

/** The roster and the schedule as stored: a record for each employee and each day, and a note of which are unsent. */
export class PeopleRecords {
  readonly state: StoreApi<{ unsent: boolean; edits: number }>;
  /** Records that may hold an edit still dated by the phone's clock. */
  readonly undated: Set<string>;
  private readonly listeners: ((stored: StoredEntries) => void)[] = [];

  private constructor(
    private readonly needs: Needs,
    private current: PeopleProgress,
  ) {
    this.state = createStore(() => ({ unsent: current.unsent.length > 0, edits: 0 }));
    this.undated = new Set(current.unsent);
  }

  static async open(needs: Needs): Promise<PeopleRecords> {
    const progress = await needs.records.read(PROGRESS, peopleProgressRecord);
    return new PeopleRecords(needs, progress ?? { ...freshRound(needs), refetched: [] });
  }

  progress(): PeopleProgress {
    return this.current;
  }

  onStored(listener: (stored: StoredEntries) => void): void {
    this.listeners.push(listener);
  }

  /** A record that is absent or damaged has no entries. */
  async read(names: Iterable<string>): Promise<StoredEntries> {
    const distinct = [...new Set(names)];
    const found = await this.needs.records.readMany(distinct, peopleRecord);
    return new Map(distinct.map((name) => [name, found.get(name) ?? []]));
  }

  /** The user's own changes. Each outranks what this phone showed when it was made, whatever the clocks say. */
  async edit(lock: WriteLock, edits: readonly PeopleEdit[]): Promise<void> {
    const editedAt = this.needs.clock.now();
    const changes = edits.map((edit) => ({ ...edit, changedAt: EARLIEST_EDIT }));
    await this.storeUnsent(lock, changes, (change, own) => {
      if (own ? sameContent(own, change) && own.changedAt >= EARLIEST_EDIT : !change.value) return undefined;
      return { ...change, changedAt: Math.max(change.changedAt, (own?.changedAt ?? 0) + 1), editedAt };
    });
    this.state.setState(({ edits: count }) => ({ edits: count + 1 }));
  }

  /** Entries from elsewhere than the server, kept where they outrank this phone's. */
  offer(lock: WriteLock, entries: readonly PeopleEntry[]): Promise<void> {
    return this.storeUnsent(lock, entries, (entry, own) =>
      own?.editedAt === undefined && outranks(entry, own) ? { ...entry, heldIn: undefined } : undefined,
    );
  }

  async write(lock: WriteLock, stored: StoredEntries): Promise<void> {
    await this.needs.records.writeMany(lock, [...stored]);
    for (const listener of this.listeners) listener(stored);
  }

  async note(lock: WriteLock, changes: Partial<PeopleProgress>): Promise<void> {
    const progress = { ...this.current, ...changes };
    if (JSON.stringify(progress) === JSON.stringify(this.current) && !this.needs.records.isInDoubt(PROGRESS)) return;
    await this.needs.records.write(lock, PROGRESS, progress);
    this.current = progress;
    this.state.setState({ unsent: progress.unsent.length > 0 });
  }

  /** Forgets what the server was thought to hold: all of it is read again, and whatever it lacks is sent. */
  startOver(lock: WriteLock, changes: Partial<PeopleProgress>): Promise<void> {
    return this.note(lock, { ...freshRound(this.needs), ...changes });
  }

  private async storeUnsent<Change extends PeopleChange>(
    lock: WriteLock,
    changes: readonly Change[],
    choose: (change: Change, own: PeopleEntry | undefined) => PeopleEntry | undefined,
  ): Promise<void> {
    const stored = await this.read(changes.map(recordNameOf));
    const names = merge(stored, changes, choose);
    if (names.length === 0) return;
    // Noted first, so that no change is ever stored and forgotten.
    await this.note(lock, { unsent: [...new Set([...this.current.unsent, ...names])] });
    for (const name of names) this.undated.add(name);
    await this.write(lock, new Map(names.map((name) => [name, stored.get(name) ?? []])));
  }
}
