import * as z from 'zod';

import { storedAttachmentSchema, type StoredLog } from '../log/dailyLog';
import { newerFieldsOf, newerFieldsSchema } from '../log/newerFields';
import { formatQuantity, type DecimalMark } from '../log/quantity';
import { ISSUE_TYPES, SEVERITIES, SHIFTS, UNITS } from '../log/vocabulary';
import { localTime } from '../values/calendar';
import { knownFields } from '../values/knownFields';

// A log as it is typed and stored on the phone. Times and numbers stay text, so that half-filled rows can be saved.

const text = z.string();

const crewRowSchema = z.object({
  id: text,
  employeeId: text,
  name: text,
  role: text.optional(),
  start: text,
  end: text,
  breakMinutes: text,
});

const mineralRowSchema = z.object({
  id: text,
  mineral: text,
  quantity: text,
  unit: z.enum(UNITS),
  /** Copied from the last shift: without a quantity it is a prompt, not an entry. */
  carried: z.boolean().optional(),
});

const issueRowSchema = z.object({
  id: text,
  title: text,
  type: z.enum(ISSUE_TYPES),
  severity: z.enum(SEVERITIES),
  description: text.optional(),
  time: text.optional(),
  actionTaken: text.optional(),
  open: z.boolean().optional(),
  /** The user has not set `open`, so it follows the type and severity. */
  openByGrading: z.boolean().optional(),
  createdAt: text,
  attachments: z.array(storedAttachmentSchema),
});

const fixRowSchema = issueRowSchema.pick({ time: true, actionTaken: true });

const earlierIssueRowSchema = issueRowSchema
  .omit({ open: true, openByGrading: true, createdAt: true, attachments: true })
  .extend({ logId: text, site: text, date: text, shift: z.enum(SHIFTS), fix: fixRowSchema.optional() });

export const logFormSchema = z.object({
  site: text,
  date: text,
  shift: z.enum(SHIFTS),
  conditions: text,
  notes: text,
  crew: z.array(crewRowSchema),
  minerals: z.array(mineralRowSchema),
  issues: z.array(issueRowSchema),
  /** The fixes as they are typed. Those still open are filled in when the log is submitted, emailed or exported. */
  earlierIssues: z.array(earlierIssueRowSchema).optional(),
  unlistedOpenIssues: z.int().optional(),
  newerFields: newerFieldsSchema.optional(),
  /** The phone's mark when the form was begun, so that a change of language never changes a quantity. */
  decimalMark: z.enum(['.', ',']),
});

export type CrewRow = z.infer<typeof crewRowSchema>;
export type MineralRow = z.infer<typeof mineralRowSchema>;
export type IssueRow = z.infer<typeof issueRowSchema>;
export type FixRow = z.infer<typeof fixRowSchema>;
export type EarlierIssueRow = z.infer<typeof earlierIssueRowSchema>;
export type LogForm = z.infer<typeof logFormSchema>;

export function blankForm(date: string, decimalMark: DecimalMark): LogForm {
  return { date, site: '', shift: 'day', conditions: '', notes: '', crew: [], minerals: [], issues: [], decimalMark };
}

export function formFromLog(log: StoredLog, decimalMark: DecimalMark): LogForm {
  return knownFields(logFormSchema, {
    date: log.date,
    site: log.site,
    shift: log.shift,
    conditions: log.conditions ?? '',
    notes: log.notes ?? '',
    crew: log.crew.map((entry) => ({ ...entry, breakMinutes: String(entry.breakMinutes) })),
    minerals: log.minerals.map((entry) => ({ ...entry, quantity: formatQuantity(entry.quantity, decimalMark) })),
    issues: log.issues,
    earlierIssues: log.earlierIssues,
    unlistedOpenIssues: log.unlistedOpenIssues,
    newerFields: newerFieldsOf(log),
    decimalMark,
  } satisfies LogForm);
}

export function blankIssue(id: string, now: number): IssueRow {
  const createdAt = new Date(now).toISOString();
  const time = localTime(now);
  return {
    id,
    title: '',
    type: 'other',
    severity: 'med',
    time,
    openByGrading: true,
    createdAt,
    attachments: [],
  };
}
