import type { DecimalMark } from '../../rules/quantity';
import type { Clock } from '../../types/clock';
import type { MediaFolder } from '../../types/mediaFolder';
import type { InTurn } from '../../utils/turns';
import type { Records } from './records';

export type StoreEnvironment = {
  media: MediaFolder;
  clock: Clock;
  newId(): string;
  decimalMark: DecimalMark;
  /** Hears of failures that lose nothing: a cache not written, or tidying that the next start will redo. */
  warn(problem: unknown): void;
};

/** What the parts of one account's store share. Every change that spans an await takes a turn. */
export type StoreContext = StoreEnvironment & { records: Records; inTurn: InTurn };

export function instantNow({ clock }: Pick<StoreEnvironment, 'clock'>): string {
  return new Date(clock.now()).toISOString();
}
