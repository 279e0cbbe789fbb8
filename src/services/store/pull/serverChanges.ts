import type { StoredLog } from '../../../rules/log/dailyLog';
import type { LogCleanup } from '../logs/logCleanup';
import type { OpenLogs } from '../logs/openLogs';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { Roster } from '../people/roster';
import { pullRecord, type PullRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { PullNotes } from './pullNotes';

type Needs = {
  records: Records;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  roster: Roster;
  openLogs: OpenLogs;
  logCleanup: LogCleanup;
};

const NAME = 'pull';

export type Changes = {
  logs: readonly StoredLog[];
  deleted: readonly string[];
  /** Logs that this version of the app cannot read. They are asked for again at each start, since an update may. */
  unreadable?: readonly string[];
  /** Where the next pull starts. */
  cursor?: string;
  more?: boolean;
  /** Logs that were asked for singly, whatever came of it. */
  caughtUp?: readonly string[];
};

/** Takes in what other phones wrote. A log that is open, or has unsent work, is passed over and fetched later. */
export class ServerChanges {
  private readonly refetched = new Set<string>();

  private constructor(
    private readonly needs: Needs,
    private position: PullRecord,
    readonly notes: PullNotes,
  ) {}

  static async open(needs: Needs): Promise<ServerChanges> {
    const position = (await needs.records.read(NAME, pullRecord)) ?? { cursor: '', behind: [] };
    return new ServerChanges(needs, position, await PullNotes.open(needs, position.cursor !== ''));
  }

  cursor(): string {
    return this.position.cursor;
  }

  /** A log that was passed over or is damaged here, and can be fetched now. */
  nextToCatchUp(): string | undefined {
    const unread = [...this.needs.serverCopies.unreadableIds(), ...this.notes.state.getState().unreadable];
    const damaged = unread.filter((logId) => !this.refetched.has(logId));
    return [...this.position.behind, ...damaged].find((logId) => !this.isBusy(logId));
  }

  /** Shows a copy that came with a conflict. It may have changed since, so it is fetched again too. */
  async adopt(lock: WriteLock, log: StoredLog): Promise<void> {
    await this.markBehind(lock, log.id);
    await this.apply(lock, { logs: [log], deleted: [] });
  }

  markBehind(lock: WriteLock, logId: string): Promise<void> {
    return this.moveTo(lock, { ...this.position, behind: [...new Set([...this.position.behind, logId])] });
  }

  async apply(
    lock: WriteLock,
    { logs, deleted, unreadable = [], cursor = this.position.cursor, more, caughtUp = [] }: Changes,
  ): Promise<void> {
    const { serverCopies, logCleanup } = this.needs;
    const newer = logs.filter((log) => serverCopies.wants(log));
    const changedIds = [...newer.map((log) => log.id), ...deleted];
    const busy = new Set(changedIds.filter((logId) => this.isBusy(logId)));

    await this.needs.roster.rebuildFrom(lock, logs);
    await logCleanup.changing(lock, changedIds, async () => {
      await serverCopies.put(
        lock,
        newer.filter((log) => !busy.has(log.id)),
      );
      for (const logId of deleted) if (!busy.has(logId)) await serverCopies.remove(lock, logId);
    });

    await this.notes.update(lock, {
      settled: [...logs.map((log) => log.id), ...deleted, ...caughtUp],
      unreadable,
      passedOver: [...busy].map((logId) => [logId, deleted.includes(logId) ? 'deleted' : 'corrected']),
      reachedEnd: more === false,
    });
    for (const logId of [...caughtUp, ...unreadable]) this.refetched.add(logId);
    const stillBehind = this.position.behind.filter((logId) => !caughtUp.includes(logId));
    await this.moveTo(lock, { cursor, behind: [...new Set([...stillBehind, ...busy])] });
  }

  private isBusy(logId: string): boolean {
    const { copies, queue, openLogs } = this.needs;
    return (
      copies.of(logId).length > 0 ||
      queue.of(logId).some((item) => item.kind !== 'email') ||
      openLogs.form(logId) !== undefined
    );
  }

  private async moveTo(lock: WriteLock, position: PullRecord): Promise<void> {
    if (JSON.stringify(position) === JSON.stringify(this.position)) return;
    await this.needs.records.write(lock, NAME, position);
    this.position = position;
  }
}
