import * as z from 'zod';

import { userSchema } from '../account/user';
import { attachmentSchema, storedLogSchema } from '../log/dailyLog';
import { receivedLogSchema } from '../log/newerFields';
import { idSchema, instantSchema } from '../values/fields';

export { writeTermsSchema, type WriteTerms } from './writeTerms';

// The server's replies. The phone takes nothing else for an answer, since captive portals answer too.

export const ERROR_STATUSES = {
  unauthorized: 401,
  not_found: 404,
  revision_conflict: 409,
  duplicate_log: 409,
  deleted: 409,
  too_large: 413,
  invalid: 422,
  media_missing: 422,
  revision_missing: 422,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    /** With `revision_conflict` and `duplicate_log`: the log that stands in the way, if this version can read it. */
    current: receivedLogSchema.optional().catch(undefined),
    /** With `deleted` and `revision_missing`: the last revision that the server held, or 0. */
    revision: z.int().optional(),
    /** With `deleted`, if history was asked for: the versions that the deletion took. */
    lineage: z.array(z.string()).optional(),
    /** With `media_missing`. */
    attachmentIds: z.array(idSchema).optional(),
    /** With `unavailable`, for an email that has begun to go: the recipients who are still to get it. */
    deferred: z.array(z.string()).optional(),
  }),
});

export const FILES_PER_CHECK = 500;

/** The body of `POST /media/check`. */
export const fileCheckSchema = z.object({
  attachments: z.array(attachmentSchema.pick({ id: true, sizeBytes: true })).max(FILES_PER_CHECK),
});

export const okReplySchema = z.object({ ok: z.literal(true) });
export const signInReplySchema = z.object({ token: z.string().min(1), user: userSchema });
export const uploadReplySchema = z.object({ remoteKey: z.string().min(1), attachmentId: idSchema, sizeBytes: z.int() });
export const fileCheckReplySchema = z.object({ held: z.array(idSchema) });
export const writeReplySchema = z.object({ id: idSchema, revision: z.int(), receivedAt: instantSchema });
export const usageReplySchema = z.object({ submissions: z.int().nonnegative() });
export const deleteReplySchema = z.object({ id: idSchema, deleted: z.literal(true) });

export const emailReplySchema = z.object({
  id: idSchema,
  delivery: z.enum(['smtp', 'folder']),
  rejected: z.array(z.string()),
  /** Recipients for whom the mail server took the whole message but never confirmed it. */
  unconfirmed: z.array(z.string()).optional(),
});

export const changesReplySchema = z.object({
  logs: z.array(storedLogSchema),
  deleted: z.array(idSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** With history: the cursor was not one of this server's, so it may have lost what it once acknowledged. */
  restarted: z.boolean().optional(),
  /** With history: by id, the versions that each deletion took. */
  deletedLineages: z.record(z.string(), z.array(z.string())).optional(),
});

export type ErrorDetails = z.infer<typeof errorReplySchema>['error'];
export type SignInReply = z.infer<typeof signInReplySchema>;
export type UploadReply = z.infer<typeof uploadReplySchema>;
export type WriteReply = z.infer<typeof writeReplySchema>;
export type DeleteReply = z.infer<typeof deleteReplySchema>;
export type EmailReply = z.infer<typeof emailReplySchema>;
export type ChangesReply = z.infer<typeof changesReplySchema>;
