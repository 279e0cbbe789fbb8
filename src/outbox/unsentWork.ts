import { plural } from '../utils/plural';
import type { OutboxItem } from './items';

// What has not reached the server, counted once for the strip, the Outbox, the menu and sign-out.

/** Changes that travel with the refresh, and are no outbox items. */
export type UnsentChanges = { settings: boolean; people: boolean };

/** Such as "2 submissions and 1 deletion". */
export type Tally = { count: number; words: string };

export type UnsentWork = {
  all: Tally;
  waiting: Tally;
  failed: Tally;
  /** Emails that are counted as part of their log's submission. */
  emailsAlong: number;
  /** Such as "changes to settings". */
  changes?: string;
};

const NOUNS: Record<OutboxItem['kind'], string> = {
  submit: 'submission',
  email: 'email',
  delete: 'deletion',
  repair: 'repair',
};

/** Counts each name, in the order given: "1 video and 2 photos". */
export function countedList(nouns: readonly string[], order: readonly string[]): string {
  const parts = order.flatMap((noun) => {
    const count = nouns.filter((other) => other === noun).length;
    return count > 0 ? plural(count, noun) : [];
  });
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

function tallyOf(items: readonly OutboxItem[]): Tally {
  const nouns = items.map((item) => NOUNS[item.kind]);
  return { count: items.length, words: countedList(nouns, Object.values(NOUNS)) };
}

export function unsentWork(items: readonly OutboxItem[], { settings, people }: UnsentChanges): UnsentWork {
  const submittedIds = new Set(items.flatMap((item) => (item.kind === 'submit' ? item.logId : [])));
  const counted = items.filter(
    (item) => item.kind !== 'email' || item.failure !== undefined || item.draft || !submittedIds.has(item.logId),
  );
  const changed = [settings && 'settings', people && 'roster or schedule'].filter(Boolean).join(', ');
  return {
    all: tallyOf(counted),
    waiting: tallyOf(counted.filter((item) => !item.failure)),
    failed: tallyOf(counted.filter((item) => item.failure)),
    emailsAlong: items.length - counted.length,
    changes: changed ? `changes to ${changed}` : undefined,
  };
}
