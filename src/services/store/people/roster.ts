import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredLog } from '../../../rules/log/dailyLog';
import { employeeSchema, type Employee } from '../../../rules/people/roster';
import { checked } from '../../../rules/values/fields';
import { searchKey, tidyName } from '../../../rules/values/names';
import type { Clock } from '../../../types/clock';
import { instantNow } from '../storage/environment';
import { employeeRecord, type EmployeeRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

type Needs = { records: Records; clock: Clock; newId: () => string };

const FOLDER = 'employee/';

function sortedByName(employees: Iterable<Employee>): Employee[] {
  return [...employees]
    .map((employee) => ({ employee, key: searchKey(employee.name) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -1 : 1))
    .map(({ employee }) => employee);
}

/** Employees are deactivated, never removed. */
export class Roster {
  /** By name, active or not. */
  readonly state: StoreApi<readonly Employee[]>;

  private constructor(
    private readonly needs: Needs,
    private readonly byName: Map<string, EmployeeRecord>,
  ) {
    this.state = createStore<readonly Employee[]>(() => sortedByName(byName.values()));
  }

  static async open(needs: Needs): Promise<Roster> {
    const { records } = needs;
    return new Roster(needs, await records.readMany(records.names(FOLDER), employeeRecord));
  }

  /** Adds an employee, or with an `id` changes one. Rejects with a message fit to show. */
  async save(lock: WriteLock, fields: Omit<Employee, 'id'> & { id?: string }): Promise<Employee> {
    const { newId } = this.needs;
    const employee = checked(employeeSchema, {
      ...fields,
      id: fields.id ?? newId(),
      name: tidyName(fields.name),
      role: tidyName(fields.role ?? '') || undefined,
    });
    await this.store(lock, [{ ...employee, updatedAt: instantNow(this.needs.clock) }]);
    return employee;
  }

  /** Adds people whom these logs name and the roster lacks, as their newest log has them. */
  async rebuildFrom(lock: WriteLock, logs: readonly StoredLog[]): Promise<void> {
    const rebuilt = new Map<string, EmployeeRecord>();
    const updatedAt = instantNow(this.needs.clock);
    for (const { date, crew } of logs) {
      for (const { employeeId: id, name, role } of crew) {
        const known = rebuilt.get(id) ?? this.byName.get(FOLDER + id);
        if (!known || (known.rebuiltFrom !== undefined && known.rebuiltFrom < date)) {
          rebuilt.set(id, { id, name, role, active: true, updatedAt, rebuiltFrom: date });
        }
      }
    }
    if (rebuilt.size > 0) await this.store(lock, [...rebuilt.values()]);
  }

  private async store(lock: WriteLock, employees: readonly EmployeeRecord[]): Promise<void> {
    await this.needs.records.writeMany(
      lock,
      employees.map((employee) => [FOLDER + employee.id, employee]),
    );
    for (const employee of employees) this.byName.set(FOLDER + employee.id, employee);
    this.state.setState(sortedByName(this.byName.values()), true);
  }
}
