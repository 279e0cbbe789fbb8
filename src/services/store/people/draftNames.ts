import type { CrewRow } from '../../../rules/form/logForm';
import type { Employee } from '../../../rules/people/roster';
import type { OpenLogs } from '../logs/openLogs';
import type { WorkingCopies } from '../logs/workingCopies';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { Warn } from '../storage/environment';
import type { WriteLock } from '../storage/writeLock';
import type { Roster } from './roster';

export type RenameNeeds = { roster: Roster; copies: WorkingCopies; queue: OutboxQueue; openLogs: OpenLogs; warn: Warn };

async function renameIn(
  lock: WriteLock,
  { copies, queue, openLogs }: RenameNeeds,
  logId: string,
  renamed: ReadonlyMap<string, Employee>,
): Promise<void> {
  const copy = copies.latest(logId);
  if (!copy || queue.submitOf(copy) || !copy.form.crew.some((row) => renamed.has(row.employeeId))) return;

  function follow(row: CrewRow): CrewRow {
    const employee = renamed.get(row.employeeId);
    // A correction is about a past shift, on which the person had the role that they had then.
    return employee ? { ...row, name: employee.name, role: copy?.revision === 1 ? employee.role : row.role } : row;
  }

  await openLogs.open(lock, logId);
  try {
    openLogs.edit(logId, (form) => ({ ...form, crew: form.crew.map(follow) }));
    await openLogs.save(lock, logId);
  } finally {
    openLogs.close(logId);
  }
}

/** Makes a change to the roster, then carries new names and roles into the drafts. What was submitted stays as it was. */
export async function renamingDrafts<Result>(
  lock: WriteLock,
  needs: RenameNeeds,
  change: () => Promise<Result>,
): Promise<Result> {
  const { roster, copies, warn } = needs;
  const before = new Map(roster.state.getState().map((employee) => [employee.id, employee]));
  const result = await change();

  const renamed = new Map<string, Employee>();
  for (const employee of roster.state.getState()) {
    const { name, role } = before.get(employee.id) ?? employee;
    if (name !== employee.name || role !== employee.role) renamed.set(employee.id, employee);
  }
  for (const logId of renamed.size > 0 ? copies.logIds() : []) await renameIn(lock, needs, logId, renamed).catch(warn);
  return result;
}
