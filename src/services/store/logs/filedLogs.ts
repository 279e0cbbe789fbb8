import { reviewForm } from '../../../rules/form/formReview';
import type { LogContent } from '../../../rules/log/dailyLog';
import { shiftKey } from '../../../rules/values/names';
import { formToSend } from '../outbox/formToSend';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { WriteLock } from '../storage/writeLock';
import type { LogList, LogSummary } from './logList';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies } from './workingCopies';

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies; logList: LogList };

export type FiledLog = LogContent & { id: string; revision: number; status: 'queued' | 'submitted' };

export type FiledPeriod = {
  /** In no particular order. */
  logs: FiledLog[];
  /** Drafts, Failed logs and unreadable ones, newest first. An earlier revision of one may be among `logs`. */
  leftOut: LogSummary[];
};

/** What counts towards hours and totals: each log's newest Queued or Submitted revision, and never a draft. */
export class FiledLogs {
  constructor(private readonly needs: Needs) {}

  /** Both days are included. A revision goes by its own date, whatever a draft over it says. */
  async filedBetween(_lock: WriteLock, firstDay: string, lastDay: string): Promise<FiledPeriod> {
    const { copies, queue, serverCopies, logList } = this.needs;
    const isWithin = ({ date }: { date: string }): boolean => date >= firstDay && date <= lastDay;

    const queued = copies.logIds().flatMap((logId) => this.queuedRevision(logId) ?? []);
    const queuedIds = new Set(queued.map(({ id }) => id));
    // The server keeps one log of a shift, so where two phones filed the same one, only this phone's counts.
    const queuedShifts = new Set(queued.map(shiftKey));
    const submittedIds = [...serverCopies.outlines()]
      .filter((log) => isWithin(log) && !queuedIds.has(log.id) && !queue.isDeleting(log.id))
      .filter((log) => !queuedShifts.has(shiftKey(log)))
      .map(({ id }) => id);
    const submitted = (await serverCopies.read(submittedIds)).map((log): FiledLog => ({ ...log, status: 'submitted' }));

    const logs = [...queued.filter(isWithin), ...submitted];
    const counted = new Set(logs.map(({ id }) => id));
    const leftOut = logList.state
      .getState()
      .filter((log) => isWithin(log) && (log.status === 'draft' || log.status === 'failed' || !counted.has(log.id)));
    return { logs, leftOut };
  }

  /** In the order asked, without those that have no such revision or cannot be read. */
  async readFiled(_lock: WriteLock, logIds: readonly string[]): Promise<LogContent[]> {
    const submitted = await this.needs.serverCopies.read(logIds);
    return logIds.flatMap((logId) => this.queuedRevision(logId) ?? submitted.find(({ id }) => id === logId) ?? []);
  }

  private queuedRevision(logId: string): FiledLog | undefined {
    const { copies, queue } = this.needs;
    const submits = queue.submitsOf(logId);
    const newest = submits.at(-1);
    if (!newest || queue.isDeleting(logId) || submits.some((item) => item.failure)) return undefined;
    const copy = copies.find(logId, newest.copyId);
    const form = formToSend(copies, newest);
    return copy && form && { ...reviewForm(form).content, id: logId, revision: copy.revision, status: 'queued' };
  }
}
