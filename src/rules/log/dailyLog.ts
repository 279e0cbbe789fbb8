import { minutesInDay } from 'date-fns/constants';
import * as z from 'zod';

import { utf8Length } from '../../utils/utf8Length';
import {
  daySchema,
  idSchema,
  instantSchema,
  listOf,
  optionalText,
  reporting,
  requiredText,
  timeSchema,
} from '../values/fields';
import { LIMITS } from '../values/limits';
import { hoursProblem, overlappingRows } from './hours';
import { quantityProblem } from './quantity';
import { ISSUE_TYPES, MEDIA_KINDS, SEVERITIES, SHIFTS, UNITS } from './vocabulary';

// A log as it travels. The phone checks it against these schemas at Submit, and the server on arrival.

export const attachmentSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS),
  sizeBytes: z.int().nonnegative().max(LIMITS.fileBytes, 'An attachment can be at most 200 MB'),
  durationSec: z.number().nonnegative().optional(),
  mimeType: z.string().max(100).optional(),
  /** When it was taken or recorded, written with the phone's offset at that moment. */
  takenAt: instantSchema.optional(),
  /** The file was lost or refused, and the user chose "Send without it". */
  omitted: z.boolean().optional(),
});

export const crewEntrySchema = z
  .object({
    id: idSchema,
    employeeId: idSchema,
    name: requiredText('Name', LIMITS.nameLength),
    role: optionalText('Role', LIMITS.nameLength).optional(),
    start: timeSchema,
    end: timeSchema,
    breakMinutes: z.int('Break must be whole minutes').nonnegative('Break cannot be negative'),
  })
  .superRefine(reporting(hoursProblem, ['hours']));

export const mineralEntrySchema = z.object({
  id: idSchema,
  mineral: requiredText('Mineral', LIMITS.mineralLength),
  quantity: z.number('Quantity must be a number').superRefine(reporting(quantityProblem)),
  unit: z.enum(UNITS),
});

export const issueSchema = z.object({
  id: idSchema,
  title: requiredText('Title', LIMITS.textLength),
  type: z.enum(ISSUE_TYPES),
  severity: z.enum(SEVERITIES),
  description: optionalText('Description').optional(),
  /** When it was found, on the mine's clock. */
  time: timeSchema.optional(),
  actionTaken: optionalText('Action taken').optional(),
  /** True if it was still open when the shift ended, false if it was fixed, and absent if it was only noted. */
  open: z.boolean().optional(),
  createdAt: instantSchema,
  attachments: listOf(attachmentSchema, 'attachments on an issue', LIMITS.attachmentsPerIssue),
});

export const fixSchema = issueSchema.pick({ time: true, actionTaken: true });

/** An issue that an earlier log of the site left open, with that log's id, site, date and shift. */
export const earlierIssueSchema = issueSchema.omit({ open: true, createdAt: true, attachments: true }).extend({
  logId: idSchema,
  site: optionalText('Site', LIMITS.nameLength),
  date: daySchema,
  shift: z.enum(SHIFTS),
  /** How this log's shift put it right. Without one it is still open. */
  fix: fixSchema.optional(),
});

export const logDetailsSchema = z.object({
  date: daySchema,
  site: requiredText('Site', LIMITS.nameLength),
  shift: z.enum(SHIFTS),
  conditions: optionalText('Conditions').optional(),
  notes: optionalText('Notes').optional(),
});

/** Who sent a revision, and on what clock. */
export const filerSchema = z.object({
  /** The name set on the phone. Supervisors may share an account. */
  filedBy: optionalText('Your name', LIMITS.nameLength).optional(),
  /** How far the mine's clock is ahead of UTC. */
  utcOffsetMinutes: z.int().min(-minutesInDay).max(minutesInDay).optional(),
});

const logShape = logDetailsSchema.extend({
  ...filerSchema.shape,
  id: idSchema,
  revision: z.int().min(1).max(1_000_000_000),
  submittedAt: instantSchema,
  crew: listOf(crewEntrySchema, 'crew rows', LIMITS.crew),
  minerals: listOf(mineralEntrySchema, 'minerals', LIMITS.minerals),
  issues: listOf(issueSchema, 'issues', LIMITS.issues),
  earlierIssues: listOf(earlierIssueSchema, 'earlier issues', LIMITS.earlierIssues).optional(),
  /** How many more are still open than `earlierIssues` has room for. */
  unlistedOpenIssues: z.int().positive().optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type CrewEntry = z.infer<typeof crewEntrySchema>;
export type MineralEntry = z.infer<typeof mineralEntrySchema>;
export type Issue = z.infer<typeof issueSchema>;
export type EarlierIssue = z.infer<typeof earlierIssueSchema>;
export type Filer = z.infer<typeof filerSchema>;
export type DailyLog = z.infer<typeof logShape>;
/** What the supervisor wrote, without what Submit adds. */
export type LogContent = Omit<DailyLog, 'id' | 'revision' | 'submittedAt' | keyof Filer>;

export const OVERLAP_MESSAGE = 'These hours overlap another row of the same person';
export const EMPTY_LOG_MESSAGE = 'Add at least one crew, mineral or issue entry';
export const LOG_TOO_LARGE_MESSAGE = 'A log can hold at most 1 MB of text. Shorten it or remove some entries';

export function isTooLarge(log: object): boolean {
  const json = JSON.stringify(log);
  return json.length * 3 > LIMITS.logBytes && utf8Length(json) > LIMITS.logBytes;
}

export function attachmentsOf<Item>(log: { issues: readonly { attachments: readonly Item[] }[] }): Item[] {
  return log.issues.flatMap((issue) => issue.attachments);
}

export function countViolations(log: { issues: readonly Pick<Issue, 'type'>[] }): number {
  return log.issues.filter((issue) => issue.type === 'safety_violation').length;
}

export const logSchema = logShape.superRefine((log, context) => {
  const refuse = (message: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', message, path });

  const ids = [...log.crew, ...log.minerals, ...log.issues, ...attachmentsOf(log)].map((entry) => entry.id);
  if (ids.length === 0) refuse(EMPTY_LOG_MESSAGE);
  if (new Set(ids).size < ids.length) refuse('Two entries have the same id');
  for (const position of overlappingRows(log.crew)) refuse(OVERLAP_MESSAGE, 'crew', position, 'hours');
});

/** A log that is emailed or exported before Submit: it may lack a site and entries. */
export const draftLogSchema = logShape.extend({
  site: optionalText('Site', LIMITS.nameLength),
  submittedAt: instantSchema.optional(),
  /** Half-filled rows that were left out, so that the report can say so. */
  unfinishedRows: z.int().nonnegative().optional(),
});

export type DraftLog = z.infer<typeof draftLogSchema>;

export const storedAttachmentSchema = attachmentSchema.extend({ remoteKey: z.string().optional() });

/** A log as the server hands it back: each uploaded attachment names its file there. */
export const storedLogSchema = logShape.extend({
  issues: z.array(issueSchema.extend({ attachments: z.array(storedAttachmentSchema) })),
  /** Fingerprints of the versions that this one grew from: see lineage.ts. */
  ancestors: z.array(z.string()).optional(),
  /** Attachments that the server has lost. In a phone's copy, those of them that the phone cannot supply. */
  lostFiles: z.array(z.string()).optional(),
});

export type StoredLog = z.infer<typeof storedLogSchema>;
export type StoredAttachment = z.infer<typeof storedAttachmentSchema>;
