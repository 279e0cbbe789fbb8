import * as z from 'zod';

import { daySchema, idSchema, listOf } from '../values/fields';
import { employeeSchema, plannedShiftSchema } from './roster';

// Roster and schedule as they travel. A change is the whole of one employee, or of one person's day; a null `value`
// removes it. Every phone and the server keep the change that outranks the rest, so all end alike in any order.

export const CHANGES_PER_REQUEST = 500;

/** Milliseconds since 1970 by the server's clock. */
const changedAt = z.int().nonnegative().max(1e15);

export const employeeChangeSchema = z.object({
  kind: z.literal('employee'),
  employeeId: idSchema,
  changedAt,
  value: employeeSchema.omit({ id: true }).nullable(),
});

export const shiftChangeSchema = z.object({
  kind: z.literal('shift'),
  employeeId: idSchema,
  date: daySchema,
  changedAt,
  value: plannedShiftSchema.omit({ employeeId: true, date: true }).nullable(),
});

export const peopleChangeSchema = z.discriminatedUnion('kind', [employeeChangeSchema, shiftChangeSchema]);

export const peopleRequestSchema = z.object({ changes: listOf(peopleChangeSchema, 'changes', CHANGES_PER_REQUEST) });

/** How far a phone has read, and the newest state of the server that it has heard of. */
export const peopleQuerySchema = z.object({
  after: z.coerce.number().int().nonnegative().default(0),
  history: z.string().default(''),
});

export const peopleReplySchema = z.object({
  /** One that this version cannot read is passed over. */
  changes: z.array(peopleChangeSchema.optional().catch(undefined)),
  after: z.int(),
  more: z.boolean(),
  history: z.string(),
  /** The server does not know the `history` that was asked about, so it may have lost what it was sent. */
  restarted: z.boolean(),
  now: z.int(),
});

export type PeopleChange = z.infer<typeof peopleChangeSchema>;
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;
export type PeopleReply = z.infer<typeof peopleReplySchema>;

/** Equal for two changes to the same thing. */
export function subjectOf(change: PeopleChange): string {
  return change.kind === 'shift' ? `${change.employeeId}/${change.date}` : change.employeeId;
}

function contentOf({ value }: PeopleChange): string {
  return JSON.stringify(value, Object.keys(value ?? {}).sort());
}

export function sameContent(a: PeopleChange, b: PeopleChange): boolean {
  return contentOf(a) === contentOf(b);
}

/** The later one wins. Between two of one instant the content decides, the same way everywhere. */
export function outranks(change: PeopleChange, rival: PeopleChange | undefined): boolean {
  if (!rival) return true;
  return change.changedAt === rival.changedAt
    ? contentOf(change) > contentOf(rival)
    : change.changedAt > rival.changedAt;
}
