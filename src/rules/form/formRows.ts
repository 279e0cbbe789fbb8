import type * as z from 'zod';

import {
  crewEntrySchema,
  earlierIssueSchema,
  fixSchema,
  issueSchema,
  mineralEntrySchema,
  type CrewEntry,
  type EarlierIssue,
  type Issue,
  type MineralEntry,
} from '../log/dailyLog';
import { parseQuantity, type DecimalMark } from '../log/quantity';
import { parseBreak, parseTime } from '../values/clockTime';
import { knownFields } from '../values/knownFields';
import { tidyName } from '../values/names';
import type { CrewRow, EarlierIssueRow, FixRow, IssueRow, MineralRow } from './logForm';

/** Messages by field name. A crew row's `hours` is about its three fields together. */
export type FieldErrors = Partial<Record<string, string>>;

/** A row is an entry, has errors, or is neither: blank, and so passed over. */
export type RowReading<Entry> = { entry?: Entry; errors: FieldErrors };

export function readWith<Entry>(schema: z.ZodType<Entry>, candidate: unknown): RowReading<Entry> {
  const { data, error } = schema.safeParse(candidate);
  const errors: FieldErrors = {};
  for (const { path, message } of error?.issues ?? []) errors[String(path[0])] ??= message;
  return { entry: data, errors };
}

/** Takes the candidate as it is: it passed the rules of the version in which it was submitted. */
export const readUnchecked: typeof readWith = (schema, candidate) => ({
  entry: knownFields(schema, candidate),
  errors: {},
});

export function textOrAbsent(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

export function readCrewRow(row: CrewRow, read = readWith): RowReading<CrewEntry> {
  const start = parseTime(row.start);
  const end = parseTime(row.end);
  const pause = parseBreak(row.breakMinutes);
  if (start.error || end.error || pause.error) {
    return { errors: { start: start.error, end: end.error, breakMinutes: pause.error } };
  }
  return read(crewEntrySchema, { ...row, start: start.value, end: end.value, breakMinutes: pause.value });
}

export function readMineralRow(row: MineralRow, decimalMark: DecimalMark, read = readWith): RowReading<MineralEntry> {
  const mineral = tidyName(row.mineral);
  if (row.quantity.trim() === '' && (row.carried || mineral === '')) return { errors: {} };

  const quantity = parseQuantity(row.quantity, decimalMark);
  const reading = read(mineralEntrySchema, { ...row, mineral, quantity: quantity.value });
  return quantity.error ? { errors: { ...reading.errors, quantity: quantity.error } } : reading;
}

/** The time and the action of an issue or a fix. Either may be left empty. */
function readTimed<Entry>(schema: z.ZodType<Entry>, row: FixRow, read: typeof readWith): RowReading<Entry> {
  const time = row.time?.trim() ? parseTime(row.time) : undefined;
  const reading = read(schema, { ...row, time: time?.value, actionTaken: textOrAbsent(row.actionTaken) });
  return time?.error ? { errors: { ...reading.errors, time: time.error } } : reading;
}

export const UNTITLED_ISSUE = 'Untitled issue';

export function isBlankIssue({ title, description = '', actionTaken = '', attachments }: IssueRow): boolean {
  return (title + description + actionTaken).trim() === '' && attachments.length === 0;
}

export function readIssueRow(row: IssueRow, read = readWith): RowReading<Issue> {
  if (isBlankIssue(row)) return { errors: {} };
  const tidied = { ...row, title: row.title.trim(), description: textOrAbsent(row.description) };
  return readTimed(issueSchema, tidied, read);
}

export function readEarlierIssueRow(row: EarlierIssueRow, read = readWith): RowReading<EarlierIssue> {
  const fix = row.fix && readTimed(fixSchema, row.fix, read);
  return fix && !fix.entry ? { errors: fix.errors } : read(earlierIssueSchema, { ...row, fix: fix?.entry });
}
