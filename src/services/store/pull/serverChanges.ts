import type { StoredLog } from '../../../rules/log/dailyLog';
import type { LogCleanup } from '../logs/logCleanup';
import type { OpenLogs } from '../logs/openLogs';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { Roster } from '../people/roster';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { PullNotes } from './pullNotes';
import type { PullPosition } from './pullPosition';
import type { Repairs } from './repairs';
import { respondTo, type Response, type ServerWord, type UnsentWork } from './responses';

type Needs = {
  records: Records;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  roster: Roster;
  openLogs: OpenLogs;
  logCleanup: LogCleanup;
  position: PullPosition;
  repairs: Repairs;
};

/** A page of the server's changes, or without a `cursor` its answer about one log. */
export type Changes = {
  logs: readonly StoredLog[];
  deleted: readonly string[];
  deletedLineages?: Record<string, string[]>;
  /** Logs that the server has never heard of, or no longer has. */
  missing?: readonly string[];
  /** Logs that this version of the app cannot read. They are asked for again at each start, since an update may. */
  unreadable?: readonly string[];
  /** Where the next pull starts. */
  cursor?: string;
  more?: boolean;
  restarted?: boolean;
};

function wordsIn({ logs, deleted, deletedLineages, missing = [] }: Changes): ServerWord[] {
  return [
    ...logs.map((log) => ({ logId: log.id, log })),
    ...deleted.map((logId) => ({ logId, deletedLineage: deletedLineages?.[logId] ?? [] })),
    ...missing.map((logId) => ({ logId })),
  ];
}

/** Takes in what other phones wrote, and notices what the server has lost. It never touches unsent work. */
export class ServerChanges {
  /** The logs that the server has spoken of since the app opened. */
  private readonly heardOf = new Set<string>();
  /** Those with a change that waits for the editing here to end, so that asking again would be of no use. */
  private readonly awaitingEdits = new Set<string>();

  private constructor(
    private readonly needs: Needs,
    readonly notes: PullNotes,
  ) {}

  static async open(needs: Needs): Promise<ServerChanges> {
    return new ServerChanges(needs, await PullNotes.open(needs, needs.position.hasPulled));
  }

  cursor(): string {
    return this.needs.position.cursor();
  }

  /** A log that was passed over, was not confirmed or is damaged here, and can be fetched now. */
  nextToCatchUp(): string | undefined {
    const { serverCopies, position, queue } = this.needs;
    const unread = [...serverCopies.unreadableIds(), ...this.notes.state.getState().unreadable];
    return [...position.behind(), ...unread.filter((logId) => !this.heardOf.has(logId))].find((logId) => {
      const work = this.workOn(logId);
      return work !== 'sending' && !queue.repairOf(logId) && !(work === 'editing' && this.awaitingEdits.has(logId));
    });
  }

  /** Shows a log that came with a conflict. It may have changed since, so the server is asked about it too. */
  async adopt(lock: WriteLock, log: StoredLog): Promise<void> {
    const { serverCopies, logCleanup, position, repairs, roster } = this.needs;
    await position.awaitConfirmation(lock, log.id);
    if (serverCopies.outline(log.id) || this.workOn(log.id) || (await repairs.hasComeBack(log))) return;
    await roster.rebuildFrom(lock, [log]);
    await logCleanup.changing(lock, [log.id], () => serverCopies.put(lock, [log]));
  }

  async apply(lock: WriteLock, changes: Changes): Promise<void> {
    const { serverCopies, roster, position, repairs } = this.needs;
    const { cursor, restarted, unreadable = [] } = changes;
    const words = wordsIn(changes);
    const heard = [...words.map(({ logId }) => logId), ...unreadable];
    const mine = new Map((await serverCopies.read(heard)).map((log) => [log.id, log]));

    const responses: Response[] = [];
    for (const word of words) {
      responses.push(await respondTo(word, mine.get(word.logId), this.workOn(word.logId), repairs));
    }
    await roster.rebuildFrom(lock, changes.logs);
    const idsOf = (wanted: (response: Response) => unknown): string[] =>
      responses.filter(wanted).map(({ logId }) => logId);
    // Until the cursor has moved it vouches for none of these changes, should the server lose them.
    await position.awaitConfirmation(lock, ...idsOf(({ store, remove }) => store ?? remove));
    await this.carryOut(lock, responses);

    const reachedEnd = changes.more === false;
    await this.notes.update(lock, {
      settled: idsOf(() => true),
      unreadable,
      passedOver: responses.flatMap(({ logId, passedOver }) => (passedOver ? [[logId, passedOver] as const] : [])),
      reachedEnd,
    });
    await position.advance(lock, {
      cursor,
      restarted,
      reachedEnd,
      heard,
      // A repair can give way to a Submit that is then cancelled, so its log stays on the list until it is confirmed.
      behind: idsOf(({ later, passedOver, repair }) => later ?? passedOver ?? repair),
      unconfirmed:
        cursor === undefined ? idsOf(({ store, repair, passedOver }) => store && !repair && !passedOver) : [],
    });

    if (restarted) this.awaitingEdits.clear();
    for (const logId of cursor === undefined ? heard : unreadable) this.heardOf.add(logId);
    for (const { logId, passedOver } of responses) {
      if (passedOver && this.workOn(logId) === 'editing') this.awaitingEdits.add(logId);
      else this.awaitingEdits.delete(logId);
    }
  }

  /** In an order that a kill can interrupt anywhere: the position has not moved, so the same changes come again. */
  private carryOut(lock: WriteLock, responses: readonly Response[]): Promise<void> {
    const { serverCopies, logCleanup, repairs } = this.needs;
    const logIds = responses.map(({ logId }) => logId);
    return logCleanup.changing(lock, logIds, async () => {
      for (const { logId, repair } of responses) await repairs.withdraw(lock, logId, repair);
      await serverCopies.put(
        lock,
        responses.flatMap(({ store }) => store ?? []),
      );
      for (const { logId, store, remove, repair, cameBack } of responses) {
        if (remove) await serverCopies.remove(lock, logId);
        if (repair) await repairs.queue(lock, repair);
        if (cameBack) await repairs.askAboutReturn(lock, cameBack);
        if (store ?? cameBack) await repairs.forgetDeletion(lock, logId);
      }
    });
  }

  private workOn(logId: string): UnsentWork | undefined {
    const { copies, queue, openLogs } = this.needs;
    if (queue.of(logId).some(({ kind }) => kind === 'submit' || kind === 'delete')) return 'sending';
    return copies.of(logId).length > 0 || openLogs.form(logId) ? 'editing' : undefined;
  }
}
