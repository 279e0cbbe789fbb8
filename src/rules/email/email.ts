import * as z from 'zod';

import { writeTermsSchema } from '../api/writeTerms';
import { draftLogSchema, logSchema } from '../log/dailyLog';
import { idSchema, instantSchema, listOf, optionalText, requiredText } from '../values/fields';
import { LIMITS } from '../values/limits';
import { tidyName } from '../values/names';

export const addressSchema = z
  .email({
    // What browsers accept in an email field: no spaces, commas, quotes or line breaks.
    pattern: z.regexes.html5Email,
    error: ({ input }) => `"${String(input).slice(0, 80)}" is not an email address`,
    abort: true,
  })
  .max(254)
  .regex(/@.+\./, { error: ({ input }) => `"${String(input)}" lacks its ending, such as .com` });

export const recipientsSchema = listOf(addressSchema, 'recipients', LIMITS.recipients);

export const emailOptionsSchema = z.object({
  recipients: recipientsSchema.min(1, 'Add at least one recipient'),
  subject: requiredText('Subject', LIMITS.subjectLength),
  attachFiles: z.boolean(),
});

/** A submitted revision that is emailed before it is written: the body and query of its `PUT`, and the files it lacks. */
const advanceCopySchema = z.object({ log: logSchema, terms: writeTermsSchema, toFollow: z.array(idSchema) });

export const emailRequestSchema = emailOptionsSchema.extend({
  id: idSchema,
  logId: idSchema,
  /** The revision to send, and when it was submitted. Without it, the newest. */
  revision: z.int().positive().optional(),
  submittedAt: instantSchema.optional(),
  /** Pass over those recipients who have already been sent this revision. */
  once: z.boolean().optional(),
  /** Attachments that the phone may be able to upload again. If the server has lost one, the email waits for it. */
  resendable: z
    .array(idSchema)
    .max(LIMITS.issues * LIMITS.attachmentsPerIssue)
    .optional(),
  /** Heads the report in place of the account's, which the phone has changed but not yet sent. */
  companyName: optionalText('Company name', LIMITS.nameLength).optional(),
  draft: draftLogSchema.optional(),
  advance: advanceCopySchema.optional(),
});

export type EmailOptions = z.infer<typeof emailOptionsSchema>;
export type AdvanceCopy = z.infer<typeof advanceCopySchema>;
export type EmailRequest = z.infer<typeof emailRequestSchema>;

export function defaultSubject({ site, date }: { site: string; date: string }): string {
  return ['Daily log', tidyName(site), date].filter(Boolean).join(' – ');
}

// Ruiz, Ana <ana@mine.example>, as mail programs copy an address, with or without quotes. Or else a bare address,
// which is matched whole so that its ending is not taken for the start of the next name.
const NAMED_OR_BARE_ADDRESS = /(?:"[^"]*"\s*|[^;\n<>@"]*)<([^<>\s]+)>|([^,;\s<>]*@[^,;\s<>]*)/g;

/** Splits typed or pasted text on commas, semicolons, spaces and line breaks, and drops repeats. */
export function splitRecipients(text: string): { addresses: string[]; rejected: string[] } {
  const words = text
    .normalize('NFKC')
    .replace(NAMED_OR_BARE_ADDRESS, ',$1$2,')
    .split(/[,;\s]+/)
    .map((word) => tidyName(word).replace(/^mailto:|^['"]|['".]$/gi, ''))
    .filter(Boolean);
  const isAddress = (word: string): boolean => addressSchema.safeParse(word).success;
  return {
    addresses: [...new Set(words.filter(isAddress).map((word) => word.toLowerCase()))],
    rejected: words.filter((word) => !isAddress(word)),
  };
}
