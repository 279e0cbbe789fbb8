import type { StoredLog } from '../../rules/log';
import { pullRecord, type PullRecord } from './formats';
import type { LogParts } from './logParts';
import type { Roster } from './roster';

const NAME = 'pull';

export type Changes = {
  logs: readonly StoredLog[];
  deleted: readonly string[];
  /** Where the next pull starts. */
  cursor?: string;
  /** Logs that were asked for singly, whatever came of it. */
  caughtUp?: readonly string[];
};

/** Takes in what other phones wrote. A log that is open, or has unsent work, is passed over and fetched later. */
export class ServerChanges {
  private readonly refetched = new Set<string>();

  private constructor(
    private readonly parts: LogParts,
    private readonly roster: Roster,
    private position: PullRecord,
  ) {}

  static async open(parts: LogParts, roster: Roster): Promise<ServerChanges> {
    return new ServerChanges(parts, roster, (await parts.records.read(NAME, pullRecord)) ?? { cursor: '', behind: [] });
  }

  cursor(): string {
    return this.position.cursor;
  }

  /** A log that was passed over or is damaged here, and can be fetched now. */
  nextToCatchUp(): string | undefined {
    const damaged = this.parts.filed.unreadableIds().filter((logId) => !this.refetched.has(logId));
    return [...this.position.behind, ...damaged].find((logId) => !this.isBusy(logId));
  }

  apply(changes: Changes): Promise<void> {
    return this.parts.inTurn(() => this.takeIn(changes));
  }

  /** Shows a copy that came with a conflict. It may have changed since, so it is fetched again too. */
  adopt(log: StoredLog): Promise<void> {
    return this.parts.inTurn(async () => {
      await this.markBehind(log.id);
      await this.takeIn({ logs: [log], deleted: [] });
    });
  }

  /** The caller takes a turn. */
  markBehind(logId: string): Promise<void> {
    return this.moveTo({ ...this.position, behind: [...new Set([...this.position.behind, logId])] });
  }

  private async takeIn({ logs, deleted, cursor = this.position.cursor, caughtUp = [] }: Changes): Promise<void> {
    const { filed, housekeeping } = this.parts;
    const newer = logs.filter((log) => filed.wants(log));
    const changedIds = [...newer.map((log) => log.id), ...deleted];
    const busy = new Set(changedIds.filter((logId) => this.isBusy(logId)));

    await this.roster.rebuildFrom(logs);
    await housekeeping.changing(changedIds, async () => {
      await filed.put(newer.filter((log) => !busy.has(log.id)));
      for (const logId of deleted) if (!busy.has(logId)) await filed.remove(logId);
    });

    for (const logId of caughtUp) this.refetched.add(logId);
    const stillBehind = this.position.behind.filter((logId) => !caughtUp.includes(logId));
    await this.moveTo({ cursor, behind: [...new Set([...stillBehind, ...busy])] });
  }

  private isBusy(logId: string): boolean {
    const { copies, queue, desk } = this.parts;
    return (
      copies.of(logId).length > 0 ||
      queue.of(logId).some((item) => item.kind !== 'email') ||
      desk.form(logId) !== undefined
    );
  }

  private async moveTo(position: PullRecord): Promise<void> {
    if (JSON.stringify(position) === JSON.stringify(this.position)) return;
    await this.parts.records.write(NAME, position);
    this.position = position;
  }
}
