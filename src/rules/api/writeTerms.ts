import * as z from 'zod';

import { idSchema } from '../values/fields';

/** The query of `PUT /logs/:id`: what the phone has seen, and what the user chose to overwrite. */
export const writeTermsSchema = z.object({
  /** The newest revision that the phone knows the server to hold, 0 for none. A newer one there is a conflict. */
  base: z.coerce.number().int().nonnegative().optional(),
  /** The versions that this one may take the place of, as `lineageText` writes them. Any other is a conflict. */
  known: z
    .string()
    .regex(/^[\w,]{1,1000}$/, 'Not a list of fingerprints')
    .optional(),
  /** The server once had this version. It is taken even if some of its files cannot be had any more. */
  repair: z.literal('true').optional(),
  /** Bring a deleted log back, if `base` is the revision at which it was deleted. */
  restore: z.literal('true').optional(),
  /** Take the site, date and shift from this other log, if it is still at `replacesRevision`. */
  replaces: idSchema.optional(),
  replacesRevision: z.coerce.number().int().positive().optional(),
  /** A secret from which the links of an advance copy are made, so that the write can make them again. */
  linkSeed: idSchema.optional(),
});

export type WriteTerms = z.infer<typeof writeTermsSchema>;
