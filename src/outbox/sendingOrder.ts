import type { EmailItem, OutboxItem } from './items';

export const SETBACKS_TO_STEP_ASIDE = 3;

export type SendingOrder = {
  /** Sent strictly in this order: while the first waits, all wait. */
  line: OutboxItem[];
  /** Troubled items, each tried on its own schedule once the line is empty. */
  aside: OutboxItem[];
  /** Items that wait on an earlier item, or a missing submission, of their own log. */
  held: OutboxItem[];
};

/** Sorts the items that have not failed by when they may go. */
export function sendingOrder(items: readonly OutboxItem[], awaitsItsLog: (item: EmailItem) => boolean): SendingOrder {
  const order: SendingOrder = { line: [], aside: [], held: [] };
  const logsWithFailedSubmit = new Set<string>();
  const logsAside = new Set<string>();
  const logsWithSubmitInLine = new Set<string>();

  for (const item of items) {
    const { logId } = item;
    if (item.failure) {
      // An email's failure is its own, and holds nothing back.
      if (item.kind === 'submit') logsWithFailedSubmit.add(logId);
      continue;
    }

    const carriesItsLog = item.kind === 'email' && item.draft !== undefined;
    const lacksItsLog =
      item.kind === 'email' && !carriesItsLog && awaitsItsLog(item) && !logsWithSubmitInLine.has(logId);

    if (lacksItsLog || logsAside.has(logId) || (logsWithFailedSubmit.has(logId) && !carriesItsLog)) {
      order.held.push(item);
    } else if (item.setbacks >= SETBACKS_TO_STEP_ASIDE) {
      order.aside.push(item);
      logsAside.add(logId);
    } else {
      order.line.push(item);
      if (item.kind === 'submit') logsWithSubmitInLine.add(logId);
    }
  }

  // The least troubled first, so that one video that never fits cannot take every window.
  order.aside.sort((a, b) => a.setbacks - b.setbacks || a.order - b.order);
  return order;
}
