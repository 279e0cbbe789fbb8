import type { Parsed } from '../../types/parsed';
import { addressSchema, recipientsSchema, splitRecipients } from './email';

/** A recipients field: its chips, and the text that is not a chip yet. */
export type RecipientEntry = { addresses: string[]; typed: string };

/** Turns the typed addresses into chips. Whatever is no address stays as text. */
export function settleRecipients({ addresses, typed }: RecipientEntry): RecipientEntry {
  const split = splitRecipients(typed);
  return { addresses: [...new Set([...addresses, ...split.addresses])], typed: split.rejected.join(' ') };
}

/** Every address in the field, confirmed or not, or what is wrong with them. */
export function readRecipients(entry: RecipientEntry): Parsed<string[]> {
  const [rejected] = splitRecipients(entry.typed).rejected;
  const { addresses } = settleRecipients(entry);
  const { error } = rejected ? addressSchema.safeParse(rejected) : recipientsSchema.safeParse(addresses);
  const message = error?.issues[0]?.message;
  return message ? { error: message } : { value: addresses };
}
