import type { DecimalMark } from '../../../rules/log/quantity';
import type { Clock } from '../../../types/clock';
import type { MediaFolder } from '../../../types/mediaFolder';

/** Hears of failures that lose nothing: a cache not written, or tidying that the next start will redo. */
export type Warn = (problem: unknown) => void;

/** What the store is given by the phone. */
export type StoreEnvironment = {
  media: MediaFolder;
  clock: Clock;
  newId(): string;
  decimalMark: DecimalMark;
  warn: Warn;
};

export function instantNow(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
