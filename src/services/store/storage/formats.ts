import * as z from 'zod';

import { DELAYS, type EmailItem, type OutboxItem } from '../../../outbox/items';
import { userChangesSchema, userSchema } from '../../../rules/account/user';
import { emailReplySchema, writeTermsSchema } from '../../../rules/api/wire';
import { emailOptionsSchema } from '../../../rules/email/email';
import { logFormSchema } from '../../../rules/form/logForm';
import { filerSchema } from '../../../rules/log/dailyLog';
import { receivedLogSchema } from '../../../rules/log/newerFields';
import { SHIFTS } from '../../../rules/log/vocabulary';

// The shape of every stored record. A change here that old records would not pass needs a new format and a migration.

export const STORE_FORMAT = 2;

const text = z.string();
const label = z.object({ site: text, date: text, shift: z.enum(SHIFTS) });

export const copyRecord = z.object({
  id: text,
  logId: text,
  /** Orders the copies of one log. */
  generation: z.int(),
  revision: z.int(),
  /** The log was emailed as a draft, or sent and then taken back, so deleting it concerns the server too. */
  leftThePhone: z.boolean().optional(),
  /** Why the server refused the revision that this one is mending. */
  refusal: text.optional(),
  updatedAt: text,
  form: logFormSchema,
});

const failure = z.discriminatedUnion('cause', [
  z.object({ cause: z.literal('refused'), message: text, current: receivedLogSchema.optional() }),
  z.object({ cause: z.literal('file'), message: text, attachmentId: text }),
  z.object({ cause: z.enum(['revision_conflict', 'duplicate_log']), message: text, current: receivedLogSchema }),
  z.object({ cause: z.literal('deleted'), message: text, revision: z.int() }),
]);

const item = z.object({
  id: text,
  order: z.int(),
  logId: text,
  label,
  createdAt: text,
  filer: filerSchema.optional(),
  attempts: z.int(),
  setbacks: z.int(),
  delay: z.enum(DELAYS).optional(),
  nextAttemptAt: text.optional(),
  retryAfter: z.object({ until: text, waitMs: z.number() }).optional(),
  heldBy: z.object({ attachmentId: text, needsMs: z.number().optional(), breaksMs: z.array(z.number()) }).optional(),
  emailedAhead: emailReplySchema.shape.delivery.optional(),
  aheadOf: text.optional(),
  failure: failure.optional(),
  dispatched: z.boolean().optional(),
  omitted: z.array(text).optional(),
  terms: writeTermsSchema.optional(),
  named: z.object({ revision: z.int(), submittedAt: text, subject: text }).optional(),
});

const emailItem = item.extend({
  kind: z.literal('email'),
  options: emailOptionsSchema,
  revision: z.int(),
  draft: logFormSchema.optional(),
  automatic: z.boolean().optional(),
});

/** A Submit's record holds its `email` too, until either of them changes. */
export const itemRecord: z.ZodType<OutboxItem & { email?: EmailItem }> = z.discriminatedUnion('kind', [
  item.extend({ kind: z.literal('submit'), copyId: text, month: text, email: emailItem.optional() }),
  emailItem,
  item.extend({ kind: z.literal('delete'), cameBack: z.boolean().optional() }),
  item.extend({
    kind: z.literal('repair'),
    log: receivedLogSchema,
    lost: z.enum(['log', 'files']),
    files: z.array(text),
  }),
]);

const outline = label.extend({
  id: text,
  revision: z.int(),
  updatedAt: text,
  crewCount: z.int(),
  violations: z.int(),
  /** An index from before this field does not pass, and is built again. */
  highIssues: z.int(),
  openIssues: logFormSchema.shape.earlierIssues,
  /** Ids of the earlier issues whose fix it records. */
  fixedIssues: z.array(text).optional(),
  /** The first few names, for suggestions. */
  minerals: z.array(text),
  files: z.array(text),
  /** Ids of the attachments that the server has lost and this phone cannot supply. */
  lostFiles: z.array(text).optional(),
  /** The number in the record's key, where that is not the revision. */
  recordNumber: z.int().optional(),
});

export const indexRecord = z.array(outline);

const storedWords = outline.pick({ id: true, revision: true, updatedAt: true }).extend({ words: text });

export const wordsRecord = z.array(storedWords);

const receipt = emailReplySchema
  .pick({ delivery: true, rejected: true, unconfirmed: true })
  .partial()
  .extend({
    itemId: text,
    kind: z.enum(['submit', 'email', 'delete', 'repair']),
    logId: text,
    label,
    /** By the server's clock. */
    at: text,
    revision: z.int().optional(),
    recipients: z.array(text).optional(),
    subject: text.optional(),
    attachFiles: z.boolean().optional(),
    /** The user has dealt with the recipients whom it may not have reached. */
    dismissed: z.boolean().optional(),
  });

export const receiptsRecord = z.array(receipt);

/** Ids of the month's submissions that have left the outbox. */
export const usageRecord = z.array(text);
export const uploadRecord = text;

/** `unconfirmed` logs must show up in the server's changes. Those `behind` did not or were passed over, and are fetched singly. */
export const pullRecord = z.object({ cursor: text, behind: z.array(text), unconfirmed: z.array(text).optional() });

/** The mark that a deletion from this phone left in the log's lineage. */
export const deletionRecord = text;

export const pullNotesRecord = z.object({
  /** The phone has yet to hear of all the account's logs. */
  firstPullDue: z.boolean(),
  unreadable: z.array(text),
  /** Changes that were not taken in, by log, each with the revision that this phone had then. */
  passedOver: z.record(text, z.object({ change: z.enum(['corrected', 'deleted']), overRevision: z.int() })),
});

/** The user as this phone has them, and those of the fields that the server has yet to hear of. */
export const profileRecord = z.object({ user: userSchema, unsent: userChangesSchema });

export const preferencesRecord = z.object({
  recentRecipients: z.array(text),
  earlierRecipients: z.array(text).optional(),
  emailOnSubmit: z.boolean(),
  filedBy: text.optional(),
  /** Where a capture belongs, should the app be ended during it. Format 1 had no `source` or `startedAt`. */
  pendingCapture: z
    .object({
      logId: text,
      issueId: text,
      newIssue: z.boolean().optional(),
      source: z.enum(['camera', 'library', 'video', 'audio']).optional(),
      startedAt: z.number().optional(),
    })
    .optional(),
});

export const sessionRecord = z.object({
  user: userSchema,
  serverUrl: text,
  signedIn: z.boolean(),
});

export type CopyRecord = z.infer<typeof copyRecord>;
export type LogOutline = z.infer<typeof outline>;
export type StoredWords = z.infer<typeof storedWords>;
export type Receipt = z.infer<typeof receipt>;
export type PullRecord = z.infer<typeof pullRecord>;
export type PullNotesRecord = z.infer<typeof pullNotesRecord>;
export type ProfileRecord = z.infer<typeof profileRecord>;
export type Preferences = z.infer<typeof preferencesRecord>;
export type SessionRecord = z.infer<typeof sessionRecord>;
