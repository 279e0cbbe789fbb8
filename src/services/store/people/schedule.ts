import { createStore } from 'zustand/vanilla';

import { plannedShiftSchema, type PlannedShift } from '../../../rules/people/roster';
import { checked } from '../../../rules/values/fields';
import { scheduleRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

const nameOf = (day: string): string => `schedule/${day}`;

/** Planned shifts, one record per day, read when a day is first asked for. */
export class Schedule {
  /** The days that have been loaded. */
  readonly state = createStore<Readonly<Partial<Record<string, readonly PlannedShift[]>>>>(() => ({}));

  constructor(private readonly records: Records) {}

  /** Gives the shifts of those days, and puts them in `state`. */
  load(lock: WriteLock, days: readonly string[]): Promise<PlannedShift[]> {
    return this.read(days);
  }

  /** Rejects with a message fit to show. */
  async set(lock: WriteLock, shift: PlannedShift): Promise<void> {
    await this.replace(lock, shift.employeeId, shift.date, [checked(plannedShiftSchema, shift)]);
  }

  clear(lock: WriteLock, employeeId: string, day: string): Promise<void> {
    return this.replace(lock, employeeId, day, []);
  }

  private async replace(lock: WriteLock, employeeId: string, day: string, shifts: PlannedShift[]): Promise<void> {
    const planned = [...(await this.read([day])).filter((shift) => shift.employeeId !== employeeId), ...shifts];
    await this.records.write(lock, nameOf(day), planned);
    this.state.setState({ [day]: planned });
  }

  private async read(days: readonly string[]): Promise<PlannedShift[]> {
    const unread = days.filter((day) => !this.state.getState()[day]);
    if (unread.length > 0) {
      const stored = await this.records.readMany(unread.map(nameOf), scheduleRecord);
      this.state.setState(Object.fromEntries(unread.map((day) => [day, stored.get(nameOf(day)) ?? []])));
    }
    return days.flatMap((day) => this.state.getState()[day] ?? []);
  }
}
