import * as z from 'zod';

import { recipientsSchema } from '../email/email';
import { recipientChangesSchema, withRecipientChanges } from '../email/recipientChanges';
import { UNITS } from '../log/vocabulary';
import { idSchema, instantSchema, optionalText } from '../values/fields';
import { LIMITS } from '../values/limits';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  companyName: optionalText('Company name', LIMITS.nameLength),
  defaultRecipients: recipientsSchema,
  defaultUnit: z.enum(UNITS),
  adsRemoved: z.boolean(),
  subscription: z.enum(['none', 'monthly', 'yearly']),
  subscriptionExpiresAt: instantSchema.nullable(),
});

export const userChangesSchema = userSchema
  .omit({ id: true, email: true })
  .extend({ recipientChanges: recipientChangesSchema })
  .partial();

export type User = z.infer<typeof userSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;
export type Entitlement = Pick<User, 'adsRemoved' | 'subscription' | 'subscriptionExpiresAt'>;

export function withUserChanges(user: User, { recipientChanges, ...fields }: UserChanges): User {
  const changed = { ...user, ...fields };
  if (!recipientChanges) return changed;
  return { ...changed, defaultRecipients: withRecipientChanges(changed.defaultRecipients, recipientChanges) };
}
