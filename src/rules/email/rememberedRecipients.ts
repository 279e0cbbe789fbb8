import { without } from './recipientChanges';

const MOST_REMEMBERED = 30;
const MOST_SUGGESTED = 6;

/** Whom this phone last emailed by hand, and whom before that, newest first. */
export type Remembered = { recentRecipients: string[]; earlierRecipients?: string[] };

export function remembering(
  { recentRecipients, earlierRecipients = [] }: Remembered,
  recipients: string[],
): Remembered {
  const earlier = without([...recentRecipients, ...earlierRecipients], recipients);
  return { recentRecipients: recipients, earlierRecipients: earlier.slice(0, MOST_REMEMBERED) };
}

export function forgetting({ recentRecipients, earlierRecipients = [] }: Remembered, unwanted: string[]): Remembered {
  return {
    recentRecipients: without(recentRecipients, unwanted),
    earlierRecipients: without(earlierRecipients, unwanted),
  };
}

/** Whom an email starts with. Someone who was sent one log is not sent the next unless there are no defaults. */
export function prefilledRecipients(defaults: string[], { recentRecipients }: Remembered): string[] {
  return defaults.length > 0 ? defaults : recentRecipients;
}

/** Defaults that have been taken off, then the remembered addresses that hold what is being typed. */
export function suggestedRecipients(
  defaults: string[],
  { recentRecipients, earlierRecipients = [] }: Remembered,
  { addresses, typed }: { addresses: string[]; typed: string },
): string[] {
  const others = without([...recentRecipients, ...earlierRecipients], [...defaults, ...addresses]);
  const matches = (address: string): boolean => address.includes(typed.trim().toLowerCase());
  return [...without(defaults, addresses).filter(matches), ...others.filter(matches).slice(0, MOST_SUGGESTED)];
}
