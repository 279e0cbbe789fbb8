import { isConflict, type OutboxItem } from './items';

// What the user may decide about an item.

export type OutboxChoice = 'retry' | 'edit' | 'cancel' | 'sendWithout' | 'keepMine' | 'takeOther';

/** A submission that may already be on the server cannot be taken back, only edited or deleted. */
export function isCancellable(item: OutboxItem): boolean {
  if (item.kind === 'delete') return item.failure !== undefined;
  return item.kind === 'email' || item.failure !== undefined || !item.dispatched;
}

export function choicesFor(item: OutboxItem, isSending: boolean): OutboxChoice[] {
  const { failure, kind } = item;
  if (!failure) return isCancellable(item) && !(isSending && item.dispatched) ? ['cancel'] : [];

  const choices: OutboxChoice[] = isConflict(failure) ? ['keepMine', 'takeOther'] : [];
  if (failure.cause === 'file') choices.push('sendWithout');
  if (failure.cause !== 'revision_conflict' && failure.cause !== 'deleted') choices.push('retry');
  if (kind === 'submit') choices.push('edit');
  if (!isConflict(failure)) choices.push('cancel');
  return choices;
}
