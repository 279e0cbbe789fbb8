import { createStore } from 'zustand/vanilla';

import { plannedShiftSchema, type PersonDay, type PlannedShift } from '../../../rules/people/roster';
import { checked } from '../../../rules/values/fields';
import type { WriteLock } from '../storage/writeLock';
import { SCHEDULE_FOLDER, type PeopleRecords, type StoredEntries } from './peopleRecords';

type ShiftsByDay = Readonly<Partial<Record<string, readonly PlannedShift[]>>>;

function shiftsByDay(stored: StoredEntries): ShiftsByDay {
  return Object.fromEntries(
    [...stored].map(([name, entries]) => [
      name.slice(SCHEDULE_FOLDER.length),
      entries.flatMap((entry) =>
        entry.kind === 'shift' && entry.value
          ? [{ employeeId: entry.employeeId, date: entry.date, ...entry.value }]
          : [],
      ),
    ]),
  );
}

/** Planned shifts. A day is read when it is first asked for. */
export class Schedule {
  /** The days that have been loaded. */
  readonly state = createStore<ShiftsByDay>(() => ({}));
  private readonly loaded = new Set<string>();

  constructor(private readonly peopleRecords: PeopleRecords) {
    peopleRecords.onStored((stored) => this.show(new Map([...stored].filter(([name]) => this.loaded.has(name)))));
  }

  /** Gives the shifts of those days, and puts them in `state`. */
  async load(_lock: WriteLock, days: readonly string[]): Promise<PlannedShift[]> {
    const unread = days.map((day) => SCHEDULE_FOLDER + day).filter((name) => !this.loaded.has(name));
    this.show(await this.peopleRecords.read(unread));
    for (const name of unread) this.loaded.add(name);
    return days.flatMap((day) => this.state.getState()[day] ?? []);
  }

  /** Each takes the place of that person's shift on that day. Rejects with a message fit to show. */
  async set(lock: WriteLock, shifts: readonly PlannedShift[]): Promise<void> {
    await this.peopleRecords.edit(
      lock,
      shifts.map((shift) => {
        const { employeeId, date, ...value } = checked(plannedShiftSchema, shift);
        return { kind: 'shift', employeeId, date, value };
      }),
    );
  }

  clear(lock: WriteLock, days: readonly PersonDay[]): Promise<void> {
    return this.peopleRecords.edit(
      lock,
      days.map(({ employeeId, date }) => ({ kind: 'shift', employeeId, date, value: null })),
    );
  }

  private show(stored: StoredEntries): void {
    if (stored.size > 0) this.state.setState(shiftsByDay(stored));
  }
}
