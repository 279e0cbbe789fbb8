import { employeeSchema, type Employee } from '../../../rules/people/roster';
import { checked } from '../../../rules/values/fields';
import { tidyName } from '../../../rules/values/names';
import type { ServerCopies } from '../logs/serverCopies';
import type { PullNotes } from '../pull/pullNotes';
import type { WriteLock } from '../storage/writeLock';
import { renamingDrafts, type RenameNeeds } from './draftNames';
import type { PeopleRecords } from './peopleRecords';

type Needs = RenameNeeds & {
  newId: () => string;
  peopleRecords: PeopleRecords;
  serverCopies: ServerCopies;
  pullNotes: PullNotes;
};

export type EmployeeFields = Omit<Employee, 'id'> & { id?: string };

const LOGS_PER_READ = 50;
const LOGS_TO_COME =
  'This phone is still fetching your logs, which may name this person. Try again when it has them all.';

/** What the user does with the roster. Each call rejects with a message fit to show. */
export class RosterActions {
  constructor(private readonly needs: Needs) {}

  /** Adds an employee, or with an `id` changes one. */
  async save(lock: WriteLock, fields: EmployeeFields): Promise<Employee> {
    const employee = this.employeeOf(fields);
    await renamingDrafts(lock, this.needs, () => this.store(lock, [employee]));
    return employee;
  }

  /** Adds nobody unless all are valid. */
  addAll(lock: WriteLock, people: readonly EmployeeFields[]): Promise<void> {
    return this.store(
      lock,
      people.map((fields) => this.employeeOf(fields)),
    );
  }

  /** Whether any log names this person, drafts included. Only someone who is on none may be deleted. */
  async isOnALog(_lock: WriteLock, employeeId: string): Promise<boolean> {
    const { copies, serverCopies, pullNotes } = this.needs;
    const namesThem = (log: { crew: readonly { employeeId: string }[] }): boolean =>
      log.crew.some((row) => row.employeeId === employeeId);
    if (copies.logIds().some((logId) => copies.of(logId).some((copy) => namesThem(copy.form)))) return true;

    const logIds = [...serverCopies.outlines()].map(({ id }) => id);
    for (let start = 0; start < logIds.length; start += LOGS_PER_READ) {
      if ((await serverCopies.read(logIds.slice(start, start + LOGS_PER_READ))).some(namesThem)) return true;
    }
    // A new phone has the roster before it has the older logs.
    if (pullNotes.state.getState().firstPullDue) throw new Error(LOGS_TO_COME);
    return false;
  }

  remove(lock: WriteLock, employeeId: string): Promise<void> {
    return this.needs.peopleRecords.edit(lock, [{ kind: 'employee', employeeId, value: null }]);
  }

  private employeeOf(fields: EmployeeFields): Employee {
    return checked(employeeSchema, {
      ...fields,
      id: fields.id ?? this.needs.newId(),
      name: tidyName(fields.name),
      role: tidyName(fields.role ?? '') || undefined,
    });
  }

  private store(lock: WriteLock, employees: readonly Employee[]): Promise<void> {
    return this.needs.peopleRecords.edit(
      lock,
      employees.map(({ id, ...value }) => ({ kind: 'employee', employeeId: id, value })),
    );
  }
}
