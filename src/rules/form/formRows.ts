import type * as z from 'zod';

import {
  crewEntrySchema,
  issueSchema,
  mineralEntrySchema,
  type CrewEntry,
  type Issue,
  type MineralEntry,
} from '../log/dailyLog';
import { parseQuantity, type DecimalMark } from '../log/quantity';
import { parseBreak, parseTime } from '../values/clockTime';
import { tidyName } from '../values/names';
import type { CrewRow, IssueRow, MineralRow } from './logForm';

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

export function textOrAbsent(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

export function readCrewRow(row: CrewRow): RowReading<CrewEntry> {
  const start = parseTime(row.start);
  const end = parseTime(row.end);
  const pause = parseBreak(row.breakMinutes);
  if (start.error || end.error || pause.error) {
    return { errors: { start: start.error, end: end.error, breakMinutes: pause.error } };
  }
  return readWith(crewEntrySchema, { ...row, start: start.value, end: end.value, breakMinutes: pause.value });
}

export function readMineralRow(row: MineralRow, decimalMark: DecimalMark): RowReading<MineralEntry> {
  const mineral = tidyName(row.mineral);
  if (row.quantity.trim() === '' && (row.carried || mineral === '')) return { errors: {} };

  const quantity = parseQuantity(row.quantity, decimalMark);
  const reading = readWith(mineralEntrySchema, { ...row, mineral, quantity: quantity.value });
  return quantity.error ? { errors: { ...reading.errors, quantity: quantity.error } } : reading;
}

export function readIssueRow(row: IssueRow): RowReading<Issue> {
  const title = row.title.trim();
  const description = textOrAbsent(row.description);
  if (title === '' && !description && row.attachments.length === 0) return { errors: {} };
  return readWith(issueSchema, { ...row, title, description });
}
