import * as z from 'zod';

import { storedAttachmentSchema, type StoredLog } from '../log/dailyLog';
import { formatQuantity, type DecimalMark } from '../log/quantity';
import { ISSUE_TYPES, SEVERITIES, SHIFTS, UNITS } from '../log/vocabulary';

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
  createdAt: text,
  attachments: z.array(storedAttachmentSchema),
});

export const logFormSchema = z.object({
  site: text,
  date: text,
  shift: z.enum(SHIFTS),
  conditions: text,
  notes: text,
  crew: z.array(crewRowSchema),
  minerals: z.array(mineralRowSchema),
  issues: z.array(issueRowSchema),
  /** The phone's mark when the form was begun, so that a change of language never changes a quantity. */
  decimalMark: z.enum(['.', ',']),
});

export type CrewRow = z.infer<typeof crewRowSchema>;
export type MineralRow = z.infer<typeof mineralRowSchema>;
export type IssueRow = z.infer<typeof issueRowSchema>;
export type LogForm = z.infer<typeof logFormSchema>;

export function blankForm(date: string, decimalMark: DecimalMark): LogForm {
  return { date, site: '', shift: 'day', conditions: '', notes: '', crew: [], minerals: [], issues: [], decimalMark };
}

export function formFromLog(log: StoredLog, decimalMark: DecimalMark): LogForm {
  return {
    date: log.date,
    site: log.site,
    shift: log.shift,
    conditions: log.conditions ?? '',
    notes: log.notes ?? '',
    crew: log.crew.map((entry) => ({ ...entry, breakMinutes: String(entry.breakMinutes) })),
    minerals: log.minerals.map((entry) => ({ ...entry, quantity: formatQuantity(entry.quantity, decimalMark) })),
    issues: log.issues,
    decimalMark,
  };
}

export function blankIssue(id: string, now: number): IssueRow {
  const createdAt = new Date(now).toISOString();
  return { id, title: '', type: 'other', severity: 'med', createdAt, attachments: [] };
}
