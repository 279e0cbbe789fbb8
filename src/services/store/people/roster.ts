import { createStore } from 'zustand/vanilla';

import type { StoredLog } from '../../../rules/log/dailyLog';
import { rebuiltAt } from '../../../rules/people/changeTime';
import type { Employee } from '../../../rules/people/roster';
import { searchKey } from '../../../rules/values/names';
import type { PeopleEntry } from '../storage/peopleFormats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { EMPLOYEE_FOLDER, type PeopleRecords, type StoredEntries } from './peopleRecords';

type Needs = { records: Records; peopleRecords: PeopleRecords };

function sortedByName(employees: Iterable<Employee>): Employee[] {
  return [...employees]
    .map((employee) => ({ employee, key: [searchKey(employee.name), employee.role, employee.id].join('\n') }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ employee }) => employee);
}

/** Everyone on the roster, held in memory. */
export class Roster {
  /** By name, active or not. */
  readonly state = createStore<readonly Employee[]>(() => []);
  private readonly byId = new Map<string, Employee>();
  /** Of those who were deleted too. */
  private readonly changedAt = new Map<string, number>();

  private constructor(private readonly needs: Needs) {}

  static async open(needs: Needs): Promise<Roster> {
    const { records, peopleRecords } = needs;
    const roster = new Roster(needs);
    roster.show(await peopleRecords.read(records.names(EMPLOYEE_FOLDER)));
    peopleRecords.onStored((stored) => roster.show(stored));
    return roster;
  }

  /** Adds people whom these logs name and nobody has edited, as their newest log has them. */
  async rebuildFrom(lock: WriteLock, logs: readonly StoredLog[]): Promise<void> {
    const rebuilt = logs.flatMap(({ date, crew }) => {
      const changedAt = rebuiltAt(date);
      return crew
        .filter(({ employeeId }) => (this.changedAt.get(employeeId) ?? 0) < changedAt)
        .map(({ employeeId, name, role }): PeopleEntry => ({
          kind: 'employee',
          employeeId,
          changedAt,
          value: { name, role, active: true },
        }));
    });
    await this.needs.peopleRecords.offer(lock, rebuilt);
  }

  private show(stored: StoredEntries): void {
    let changed = false;
    for (const entry of [...stored.values()].flat()) {
      if (entry.kind !== 'employee') continue;
      const { employeeId: id, changedAt, value } = entry;
      const employee = value ? { id, ...value } : undefined;
      this.changedAt.set(id, changedAt);
      if (JSON.stringify(employee) === JSON.stringify(this.byId.get(id))) continue;
      if (employee) this.byId.set(id, employee);
      else this.byId.delete(id);
      changed = true;
    }
    if (changed) this.state.setState(sortedByName(this.byId.values()), true);
  }
}
