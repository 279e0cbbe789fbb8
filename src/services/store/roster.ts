import { createStore, type StoreApi } from 'zustand/vanilla';

import { checked } from '../../rules/checked';
import type { StoredLog } from '../../rules/log';
import { searchKey, tidyName } from '../../rules/names';
import { employeeSchema, type Employee } from '../../rules/roster';
import { employeeRecord, type EmployeeRecord } from './formats';
import { instantNow, type StoreContext } from './storeContext';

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
    private readonly context: StoreContext,
    private readonly byName: Map<string, EmployeeRecord>,
  ) {
    this.state = createStore<readonly Employee[]>(() => sortedByName(byName.values()));
  }

  static async open(context: StoreContext): Promise<Roster> {
    const { records } = context;
    return new Roster(context, await records.readMany(records.names(FOLDER), employeeRecord));
  }

  /** Adds an employee, or with an `id` changes one. Rejects with a message fit to show. */
  save(fields: Omit<Employee, 'id'> & { id?: string }): Promise<Employee> {
    const { inTurn, newId } = this.context;
    return inTurn(async () => {
      const employee = checked(employeeSchema, {
        ...fields,
        id: fields.id ?? newId(),
        name: tidyName(fields.name),
        role: tidyName(fields.role ?? '') || undefined,
      });
      await this.store([{ ...employee, updatedAt: instantNow(this.context) }]);
      return employee;
    });
  }

  /** Adds people whom these logs name and the roster lacks, as their newest log has them. The caller takes a turn. */
  async rebuildFrom(logs: readonly StoredLog[]): Promise<void> {
    const rebuilt = new Map<string, EmployeeRecord>();
    const updatedAt = instantNow(this.context);
    for (const { date, crew } of logs) {
      for (const { employeeId: id, name, role } of crew) {
        const known = rebuilt.get(id) ?? this.byName.get(FOLDER + id);
        if (!known || (known.rebuiltFrom !== undefined && known.rebuiltFrom < date)) {
          rebuilt.set(id, { id, name, role, active: true, updatedAt, rebuiltFrom: date });
        }
      }
    }
    if (rebuilt.size > 0) await this.store([...rebuilt.values()]);
  }

  private async store(employees: readonly EmployeeRecord[]): Promise<void> {
    await this.context.records.writeMany(employees.map((employee) => [FOLDER + employee.id, employee]));
    for (const employee of employees) this.byName.set(FOLDER + employee.id, employee);
    this.state.setState(sortedByName(this.byName.values()), true);
  }
}
