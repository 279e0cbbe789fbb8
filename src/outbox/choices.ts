import { isConflict, writesLog, type OutboxItem } from './items';
import { hasSteppedAside } from './sendingOrder';

// What the user may decide about an item.

export type OutboxChoice = 'retry' | 'edit' | 'cancel' | 'sendWithout' | 'keepMine' | 'takeOther';

/** A request that may have arrived cannot be taken back while it still has a fair chance of getting through. */
export function isCancellable(item: OutboxItem): boolean {
  // The next pull would only bring it back.
  if (item.kind === 'repair') return false;
  if (item.kind === 'email' || item.failure || hasSteppedAside(item)) return true;
  return item.kind === 'submit' && !item.dispatched;
}

export function choicesFor(item: OutboxItem, isSending: boolean): OutboxChoice[] {
  const { failure } = item;
  if (!failure) return isCancellable(item) && !(isSending && item.dispatched) ? ['cancel'] : [];

  const choices: OutboxChoice[] = isConflict(failure) ? ['keepMine', 'takeOther'] : [];
  if (failure.cause === 'file') choices.push('sendWithout');
  if (failure.cause !== 'revision_conflict' && failure.cause !== 'deleted') choices.push('retry');
  if (writesLog(item)) choices.push('edit');
  if (!isConflict(failure) && isCancellable(item)) choices.push('cancel');
  return choices;
}
