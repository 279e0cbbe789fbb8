import type { OutboxItem } from './items';
import type { OutboxStorage } from './ports';

const SETBACKS_TO_STEP_ASIDE = 3;
/** Tries over some 40 minutes, which greylisting does not outlast. */
const TRIES_FOR_LAST_RECIPIENTS = 4;
/** The tries of the first few minutes. Later ones would keep a long upload from ever finishing. */
const TRIES_THAT_STOP_A_CLIP = 3;

export type SendingOrder = {
  /** Sent in this order. While one waits, those behind it wait too, unless it is an email. */
  line: OutboxItem[];
  /** Troubled items, each tried on its own schedule once the line has gone. */
  aside: OutboxItem[];
  /** Items that wait on another item, or a missing submission, of their own log. */
  held: OutboxItem[];
};

export function hasSteppedAside(item: OutboxItem): boolean {
  return item.setbacks >= SETBACKS_TO_STEP_ASIDE;
}

/** The setbacks of an item that steps aside at once. */
export function steppedAside(item: OutboxItem): number {
  return Math.max(item.setbacks + 1, SETBACKS_TO_STEP_ASIDE);
}

/** A proxy or firewall keeps turning its request away, while our server answers others. */
export function isBlocked(item: OutboxItem): boolean {
  return hasSteppedAside(item) && item.delay === 'foreign_answer';
}

/** An email that would be gone in a moment, since no slow file of its own holds it. */
function isQuickEmail(item: OutboxItem): boolean {
  return item.kind === 'email' && !item.heldBy;
}

/** One recipient whom the mail server keeps putting off must not keep a correction from the others. */
function holdsBackCorrections({ named, attempts, delay }: OutboxItem): boolean {
  return named !== undefined && attempts > 0 && !(delay === 'put_off' && attempts > TRIES_FOR_LAST_RECIPIENTS);
}

/** Sorts the items that have not failed by when they may go. */
export function sendingOrder(storage: Pick<OutboxStorage, 'items' | 'awaitsItsLog' | 'goesAhead'>): SendingOrder {
  const order: SendingOrder = { line: [], aside: [], held: [] };
  const logsHeldUp = new Set<string>();
  const logsInLine = new Set<string>();
  const logsWithLateEmail = new Set<string>();

  function isHeld(item: OutboxItem): boolean {
    const { logId } = item;
    if (item.kind !== 'email') return logsHeldUp.has(logId);
    if (item.draft) return false;
    // A correction must not reach the office before the email that it corrects.
    if (logsWithLateEmail.has(logId)) return true;
    if (item.named || storage.goesAhead(item)) return false;
    return logsHeldUp.has(logId) || (storage.awaitsItsLog(item) && !logsInLine.has(logId));
  }

  for (const item of storage.items()) {
    const place = item.failure ? undefined : isHeld(item) ? 'held' : hasSteppedAside(item) ? 'aside' : 'line';
    if (place) order[place].push(item);

    if (item.kind !== 'email') (place === 'line' ? logsInLine : logsHeldUp).add(item.logId);
    else if (place && holdsBackCorrections(item)) logsWithLateEmail.add(item.logId);
  }

  const isAdvance = (item: OutboxItem): boolean => item.kind === 'email' && storage.goesAhead(item);
  order.line.sort((a, b) => Number(isAdvance(b)) - Number(isAdvance(a)));
  // The least troubled first, so that one video that never fits cannot take every window.
  order.aside.sort(
    (a, b) => Number(isQuickEmail(b)) - Number(isQuickEmail(a)) || a.setbacks - b.setbacks || a.order - b.order,
  );
  return order;
}

/** The items for which this one's slow clip stops when they are due: emails, and anything if it is a draft's. */
export function passersOf(item: OutboxItem, { line, aside }: SendingOrder): OutboxItem[] {
  return [
    ...line.filter((other) => isQuickEmail(other) || item.kind === 'email'),
    ...aside.filter((other) => isQuickEmail(other) && other.attempts < TRIES_THAT_STOP_A_CLIP),
  ].filter(({ id }) => id !== item.id);
}

/** The items that may be tried now or once their wait is over, first choice first. */
export function candidatesOf({ line, aside }: SendingOrder): OutboxItem[] {
  const last = line.findIndex((item) => item.kind !== 'email');
  return last < 0 ? [...line, ...aside] : line.slice(0, last + 1);
}
