import { createStore } from 'zustand/vanilla';

import { withEarlierIssues } from '../../../rules/form/earlierIssues';
import { storesAlike } from '../../../rules/form/formChanges';
import type { LogForm } from '../../../rules/form/logForm';
import { OpenIssues } from '../../../rules/log/openIssues';
import { SHIFT_RANKS, type LogStatus, type Shift } from '../../../rules/log/vocabulary';
import { countsAsDraft } from '../../../rules/report/source';
import { shiftKey } from '../../../rules/values/names';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { LogOutline } from '../storage/formats';
import { outlineOf } from './outline';
import { numbersOf } from './revisionNumbers';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies } from './workingCopies';

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies };

export type LogSummary = LogOutline & {
  status: LogStatus;
  /** It failed only because a file was refused, so its email can go ahead. */
  heldByRefusedFile?: boolean;
  /** Set while any revision of the log stands refused. */
  lastError?: string;
  /** Set while a draft mends a refused revision. */
  refusal?: string;
  /** On a draft of a log that was submitted before: the revision that it was made from. */
  revisionBeneath?: number;
};

/** Whether the log is a draft with no submitted revision beneath it. */
export function isFirstDraft(log: LogSummary | undefined): boolean {
  return log?.status === 'draft' && log.revisionBeneath === undefined;
}

/** A stray draft of the same shift does not hold up the correction of a log that has been submitted. */
export function blocksSubmit(twin: LogSummary, log: LogSummary | undefined): boolean {
  return !isFirstDraft(twin) || !log || isFirstDraft(log);
}

function descending(a: string, b: string): number {
  return a === b ? 0 : a < b ? 1 : -1;
}

export function emailsAsDraft(log: LogSummary | undefined): boolean {
  return countsAsDraft(log?.status ?? 'draft') && !log?.heldByRefusedFile;
}

function newestFirst(a: LogSummary, b: LogSummary): number {
  return (
    descending(a.date, b.date) || SHIFT_RANKS[b.shift] - SHIFT_RANKS[a.shift] || descending(a.updatedAt, b.updatedAt)
  );
}

/** An autosave changes one log, and must not sort five years of them. */
function withInserted(sorted: LogSummary[], fresh: LogSummary[]): LogSummary[] {
  const [only] = fresh;
  if (!only) return sorted;
  if (fresh.length > 1) return [...sorted, ...fresh].sort(newestFirst);
  const position = sorted.findIndex((other) => newestFirst(only, other) <= 0);
  sorted.splice(position < 0 ? sorted.length : position, 0, only);
  return sorted;
}

/** By halving, since it is asked at every keystroke. */
function datedOn(sorted: readonly LogSummary[], date: string): LogSummary[] {
  const firstWhere = (isPast: (day: string) => boolean): number => {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (isPast(sorted[middle]?.date ?? '')) high = middle;
      else low = middle + 1;
    }
    return low;
  };
  return sorted.slice(
    firstWhere((day) => day <= date),
    firstWhere((day) => day < date),
  );
}

/** The list of logs with their status. It is never stored: it follows from the copies and the outbox. */
export class LogList {
  /** Newest first. */
  readonly state = createStore<readonly LogSummary[]>(() => []);
  /** Open logs. A save that changes only such a log's time is not published until it closes. */
  readonly editing = new Set<string>();
  private readonly byId = new Map<string, LogSummary>();
  private issues: OpenIssues | undefined;

  constructor(private readonly needs: Needs) {
    this.refresh([...needs.copies.logIds(), ...[...needs.serverCopies.outlines()].map((outline) => outline.id)]);
  }

  summary(logId: string): LogSummary | undefined {
    return this.byId.get(logId);
  }

  /** Another log of the same site, date and shift. One that has been submitted comes before a mere draft. */
  duplicateOf(logId: string, log: { site: string; date: string; shift: Shift }): LogSummary | undefined {
    if (log.site.trim() === '') return undefined;
    const key = shiftKey(log);
    const twins = datedOn(this.state.getState(), log.date).filter(
      (other) => other.id !== logId && shiftKey(other) === key,
    );
    return twins.find((twin) => !isFirstDraft(twin)) ?? twins[0];
  }

  /** The same object until the list changes. */
  openIssues(): OpenIssues {
    return (this.issues ??= new OpenIssues(this.state.getState()));
  }

  /** A draft as it would leave the phone now, with what is still open at its site. */
  withOpenIssues(logId: string, form: LogForm): LogForm {
    return withEarlierIssues(form, this.openIssues().before(logId, form));
  }

  refresh(logIds: readonly string[]): void {
    const changed = new Map<string, LogSummary | undefined>();
    for (const logId of logIds) {
      const before = this.byId.get(logId);
      const summary = this.summarise(logId);
      const isQuiet = before && summary && this.editing.has(logId);
      if (storesAlike(before, isQuiet ? { ...summary, updatedAt: before.updatedAt } : summary)) continue;
      if (summary) this.byId.set(logId, summary);
      else this.byId.delete(logId);
      changed.set(logId, summary);
    }
    if (changed.size === 0) return;

    const kept = this.state.getState().filter(({ id }) => !changed.has(id));
    const fresh = [...changed.values()].filter((summary) => summary !== undefined);
    this.issues = undefined;
    this.state.setState(withInserted(kept, fresh), true);
  }

  private summarise(id: string): LogSummary | undefined {
    const { copies, queue, serverCopies } = this.needs;
    if (queue.isDeleting(id)) return undefined;

    const repair = queue.repairOf(id);
    const copy = copies.latest(id);
    if (!copy) {
      const outline = serverCopies.outline(id);
      const status = !repair ? 'submitted' : repair.failure ? 'failed' : 'queued';
      return outline && { ...outline, status, lastError: repair?.failure?.message };
    }

    const submit = queue.submitOf(copy);
    const lastError = queue.submitsOf(id).find((item) => item.failure)?.failure?.message;
    const revision = numbersOf(this.needs, copy).revision;
    const status = !submit ? 'draft' : lastError === undefined ? 'queued' : 'failed';
    const outline = outlineOf(copy.form, { id, revision, updatedAt: copy.updatedAt });
    // Filled in rather than copied, which would cost a launch with a long outbox a tenth of its time.
    return Object.assign(outline, status === 'queued' ? undefined : this.unfiledHandover(outline), {
      status,
      lastError: lastError ?? repair?.failure?.message,
      lostFiles: serverCopies.outline(id)?.lostFiles,
      refusal: copy.refusal,
      heldByRefusedFile:
        submit?.failure?.cause === 'file' && submit.failure.attachmentId === submit.heldBy?.attachmentId,
      revisionBeneath: submit ? undefined : this.newestSubmitted(id),
    } as const);
  }

  private newestSubmitted(logId: string): number | undefined {
    const { copies, queue, serverCopies } = this.needs;
    const frozen = copies
      .of(logId)
      .filter((copy) => queue.submitOf(copy))
      .at(-1);
    return frozen ? numbersOf(this.needs, frozen).revision : serverCopies.outline(logId)?.revision;
  }

  /** A draft or a Failed log can raise an issue but never close one: the office has not been told. */
  private unfiledHandover(unfiled: LogOutline): Pick<LogOutline, 'openIssues' | 'fixedIssues'> {
    const { copies, queue, serverCopies } = this.needs;
    const { id, revision, updatedAt } = unfiled;
    const submit = queue
      .submitsOf(id)
      .filter((item) => !item.failure)
      .at(-1);
    const queued = submit && copies.find(id, submit.copyId);
    const filed = queued ? outlineOf(queued.form, { id, revision, updatedAt }) : serverCopies.outline(id);

    const standing = filed?.openIssues ?? [];
    const raised = unfiled.openIssues?.filter((issue) => !standing.some((other) => other.id === issue.id)) ?? [];
    return { openIssues: [...standing, ...raised], fixedIssues: filed?.fixedIssues };
  }
}
