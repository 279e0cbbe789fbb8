import { createStore } from 'zustand/vanilla';

import { checked } from '../../rules/checked';
import { plannedShiftSchema, type PlannedShift } from '../../rules/roster';
import { scheduleRecord } from './formats';
import type { StoreContext } from './storeContext';

const nameOf = (day: string): string => `schedule/${day}`;

/** Planned shifts, one record per day, read when a day is first asked for. */
export class Schedule {
  /** The days that have been loaded. */
  readonly state = createStore<Readonly<Partial<Record<string, readonly PlannedShift[]>>>>(() => ({}));

  constructor(private readonly context: StoreContext) {}

  /** Gives the shifts of those days, and puts them in `state`. */
  load(days: readonly string[]): Promise<PlannedShift[]> {
    return this.context.inTurn(() => this.read(days));
  }

  /** Rejects with a message fit to show. */
  async set(shift: PlannedShift): Promise<void> {
    await this.replace(shift.employeeId, shift.date, [checked(plannedShiftSchema, shift)]);
  }

  clear(employeeId: string, day: string): Promise<void> {
    return this.replace(employeeId, day, []);
  }

  private replace(employeeId: string, day: string, shifts: PlannedShift[]): Promise<void> {
    return this.context.inTurn(async () => {
      const planned = [...(await this.read([day])).filter((shift) => shift.employeeId !== employeeId), ...shifts];
      await this.context.records.write(nameOf(day), planned);
      this.state.setState({ [day]: planned });
    });
  }

  private async read(days: readonly string[]): Promise<PlannedShift[]> {
    const unread = days.filter((day) => !this.state.getState()[day]);
    if (unread.length > 0) {
      const stored = await this.context.records.readMany(unread.map(nameOf), scheduleRecord);
      this.state.setState(Object.fromEntries(unread.map((day) => [day, stored.get(nameOf(day)) ?? []])));
    }
    return days.flatMap((day) => this.state.getState()[day] ?? []);
  }
}
