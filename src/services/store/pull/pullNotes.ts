import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServerCopies } from '../logs/serverCopies';
import { pullNotesRecord, type PullNotesRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

const NAME = 'pullNotes';

type Needs = { records: Records; serverCopies: ServerCopies };

export type ChangeElsewhere = PullNotesRecord['passedOver'][string]['change'];

type Heard = {
  /** Logs that were taken in, or are gone. */
  settled: readonly string[];
  unreadable: readonly string[];
  passedOver: readonly (readonly [logId: string, change: ChangeElsewhere])[];
  /** The pull has reached the end of the server's changes. */
  reachedEnd: boolean;
};

/** Where the list differs from the server's, so that the user can be told. */
export class PullNotes {
  private constructor(
    private readonly needs: Needs,
    readonly state: StoreApi<PullNotesRecord>,
  ) {}

  static async open(needs: Needs, hasPulled: boolean): Promise<PullNotes> {
    const stored = await needs.records.read(NAME, pullNotesRecord);
    return new PullNotes(
      needs,
      createStore<PullNotesRecord>(() => stored ?? { firstPullDue: !hasPulled, unreadable: [], passedOver: {} }),
    );
  }

  /** What another phone has done to a log since this one's copy of it. */
  changeElsewhere(logId: string): ChangeElsewhere | undefined {
    const note = this.state.getState().passedOver[logId];
    return note?.overRevision === this.needs.serverCopies.revision(logId) ? note.change : undefined;
  }

  async update(lock: WriteLock, { settled, unreadable, passedOver, reachedEnd }: Heard): Promise<void> {
    const { records, serverCopies } = this.needs;
    const before = this.state.getState();
    const notes: PullNotesRecord = {
      firstPullDue: before.firstPullDue && !reachedEnd,
      unreadable: [...new Set([...before.unreadable.filter((logId) => !settled.includes(logId)), ...unreadable])],
      passedOver: Object.fromEntries([
        ...Object.entries(before.passedOver).filter(([logId]) => !settled.includes(logId)),
        ...passedOver.map(
          ([logId, change]) => [logId, { change, overRevision: serverCopies.revision(logId) }] as const,
        ),
      ]),
    };
    if (records.has(NAME) && !records.isInDoubt(NAME) && JSON.stringify(notes) === JSON.stringify(before)) return;
    await records.write(lock, NAME, notes);
    this.state.setState(notes, true);
  }
}
