import type { ServerCopies } from '../logs/serverCopies';
import { pullRecord, type PullRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

type Needs = { records: Records; serverCopies: ServerCopies };

const NAME = 'pull';

type Progress = {
  cursor?: string;
  /** The server did not know the cursor, and began again. */
  restarted?: boolean;
  reachedEnd: boolean;
  /** The logs that the server spoke of, and those of them that must be looked at again. */
  heard: readonly string[];
  behind: readonly string[];
  unconfirmed: readonly string[];
};

const unique = (...lists: (readonly string[])[]): string[] => [...new Set(lists.flat())];

const heldIds = ({ serverCopies }: Needs): string[] => [...serverCopies.outlines()].map(({ id }) => id);

/**
 * How far the phone has followed the server's changes. A server that loses any change up to the cursor no longer knows
 * the cursor. What the phone learned any other way, as by writing, is unconfirmed until the changes show it too.
 */
export class PullPosition {
  private constructor(
    private readonly needs: Needs,
    private position: Required<PullRecord>,
    readonly hasPulled: boolean,
  ) {}

  /** With no list of what is unconfirmed, as in a store of format 1, everything is. */
  static async open(needs: Needs): Promise<PullPosition> {
    const { cursor = '', behind = [], unconfirmed } = (await needs.records.read(NAME, pullRecord)) ?? {};
    const position = { cursor: unconfirmed ? cursor : '', behind, unconfirmed: unconfirmed ?? heldIds(needs) };
    return new PullPosition(needs, position, cursor !== '');
  }

  cursor(): string {
    return this.position.cursor;
  }

  /** The logs to fetch singly. */
  behind(): readonly string[] {
    return this.position.behind;
  }

  /** The next pull must show these logs, or they are asked for. */
  awaitConfirmation(lock: WriteLock, ...logIds: string[]): Promise<void> {
    return this.advance(lock, { reachedEnd: false, heard: logIds, behind: [], unconfirmed: logIds });
  }

  async advance(lock: WriteLock, progress: Progress): Promise<void> {
    const { cursor = this.position.cursor, restarted, reachedEnd } = progress;
    const heard = new Set(progress.heard);
    const unheard = (logIds: readonly string[]): string[] => logIds.filter((logId) => !heard.has(logId));

    const awaited = unheard(unique(this.position.unconfirmed, restarted ? heldIds(this.needs) : []));
    const position = {
      cursor,
      behind: unique(unheard(this.position.behind), progress.behind, reachedEnd ? awaited : []),
      unconfirmed: unique(reachedEnd ? [] : awaited, progress.unconfirmed),
    };
    if (JSON.stringify(position) === JSON.stringify(this.position) && !this.needs.records.isInDoubt(NAME)) return;
    await this.needs.records.write(lock, NAME, position);
    this.position = position;
  }
}
