import * as z from 'zod';

import { LIMITS } from '../values/limits';
import { addressSchema } from './email';

/** An edit of the default recipients. Unlike a whole list, it leaves another phone's edit standing. */
export const recipientChangesSchema = z.object({ added: z.array(addressSchema), removed: z.array(addressSchema) });

export type RecipientChanges = z.infer<typeof recipientChangesSchema>;

export function without(addresses: readonly string[], others: readonly string[]): string[] {
  const unwanted = new Set(others.map((address) => address.toLowerCase()));
  return addresses.filter((address) => !unwanted.has(address.toLowerCase()));
}

const joined = (first: readonly string[], more: readonly string[]): string[] => [
  ...new Set([...first, ...without(more, first)]),
];

export function changesBetween(before: readonly string[], after: readonly string[]): RecipientChanges {
  return { added: without(after, before), removed: without(before, after) };
}

/** Should two phones together add past the limit, the later additions are left off. */
export function withRecipientChanges(addresses: readonly string[], { added, removed }: RecipientChanges): string[] {
  return joined(without(addresses, removed), added).slice(0, LIMITS.recipients);
}

export function bothChanges(first: RecipientChanges | undefined, then: RecipientChanges): RecipientChanges {
  return {
    added: joined(without(first?.added ?? [], then.removed), then.added),
    removed: joined(without(first?.removed ?? [], then.added), then.removed),
  };
}
