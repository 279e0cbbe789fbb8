import { EMPTY_LOG_MESSAGE, logDetailsSchema, OVERLAP_MESSAGE, type DraftLog, type LogContent } from '../log/dailyLog';
import { overlappingRows } from '../log/hours';
import { withNewerFields } from '../log/newerFields';
import { LIMITS } from '../values/limits';
import { tidyName } from '../values/names';
import {
  readCrewRow,
  readEarlierIssueRow,
  readIssueRow,
  readMineralRow,
  readUnchecked,
  readWith,
  textOrAbsent,
  UNTITLED_ISSUE,
  type RowReading,
} from './formRows';
import type { LogForm } from './logForm';

export type RowSection = 'crew' | 'minerals' | 'issues';
export type FormSection = 'details' | RowSection;

/** Something that blocks Submit, and where to find it. */
export type FormProblem = { section: FormSection; rowId?: string; field?: string; message: string };

export type FormReview = {
  /** The rows that are whole. With no problems, this is the log that Submit sends. */
  content: LogContent;
  problems: FormProblem[];
};

export function rowLimitProblem(section: RowSection, rowCount: number): string | undefined {
  return rowCount > LIMITS[section] ? `A log can have at most ${LIMITS[section]} rows of ${section}` : undefined;
}

export function reviewForm(form: LogForm): FormReview {
  return readForm(form, readWith);
}

/** What a submitted form says, whatever the rules have become since. Undefined only if a time or figure is unreadable. */
export function submittedContent(form: LogForm): LogContent | undefined {
  const { content, problems } = readForm(form, readUnchecked);
  return problems.some(({ rowId, message }) => rowId && message !== OVERLAP_MESSAGE) ? undefined : content;
}

function readForm(form: LogForm, read: typeof readWith): FormReview {
  const problems: FormProblem[] = [];

  function note(section: FormSection, { errors }: RowReading<unknown>, rowId?: string): void {
    for (const [field, message] of Object.entries(errors)) {
      if (message) problems.push({ section, rowId, field, message });
    }
  }

  function entriesOf<Row extends { id: string }, Entry>(
    section: RowSection,
    rows: readonly Row[],
    readRow: (row: Row) => RowReading<Entry>,
  ): Entry[] {
    const entries = rows.flatMap((row) => {
      const reading = readRow(row);
      note(section, reading, row.id);
      return reading.entry ? [reading.entry] : [];
    });
    const message = rowLimitProblem(section, entries.length);
    if (message) problems.push({ section, message });
    return entries;
  }

  const details = {
    date: form.date,
    site: tidyName(form.site),
    shift: form.shift,
    conditions: textOrAbsent(form.conditions),
    notes: textOrAbsent(form.notes),
  };
  note('details', readWith(logDetailsSchema, details));

  const crew = entriesOf('crew', form.crew, (row) => readCrewRow(row, read));
  for (const position of overlappingRows(crew)) {
    note('crew', { errors: { hours: OVERLAP_MESSAGE } }, crew[position]?.id);
  }
  const minerals = entriesOf('minerals', form.minerals, (row) => readMineralRow(row, form.decimalMark, read));
  const issues = entriesOf('issues', form.issues, (row) => readIssueRow(row, read));

  if (crew.length + minerals.length + issues.length === 0 && !problems.some((problem) => problem.rowId)) {
    problems.push({ section: 'crew', message: EMPTY_LOG_MESSAGE });
  }

  const earlierIssues = form.earlierIssues?.flatMap((row) => {
    const reading = readEarlierIssueRow(row, read);
    note('issues', reading, row.id);
    return reading.entry ?? [];
  });
  const { unlistedOpenIssues } = form;
  const content = { ...details, crew, minerals, issues, earlierIssues, unlistedOpenIssues };
  return { content: withNewerFields(content, form.newerFields), problems };
}

/** The form as a report shows it before Submit. Evidence is kept even where its issue has no title yet. */
export function draftLogOf(form: LogForm, identity: { id: string; revision: number }): DraftLog {
  const issues = form.issues.map((row) =>
    tidyName(row.title) === '' && readIssueRow(row).errors.title ? { ...row, title: UNTITLED_ISSUE } : row,
  );
  const { content, problems } = reviewForm({ ...form, issues });
  const leftOut = problems.filter((problem) => problem.rowId && problem.message !== OVERLAP_MESSAGE);
  const unfinishedRows = new Set(leftOut.map((problem) => problem.rowId)).size;
  return { ...identity, ...content, unfinishedRows: unfinishedRows || undefined };
}
