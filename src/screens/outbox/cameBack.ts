import type { OutboxItem } from '../../outbox/items';

/** Whether the item asks about a deletion that the server has undone. */
export function cameBack(item: OutboxItem): boolean {
  return item.kind === 'delete' && item.cameBack === true && item.failure !== undefined;
}
