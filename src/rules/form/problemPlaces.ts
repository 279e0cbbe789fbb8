import { tidyName } from '../values/names';
import { crewNames } from './formFigures';
import type { FormProblem, FormSection } from './formReview';
import type { LogForm } from './logForm';

export const FORM_SECTIONS = ['details', 'crew', 'minerals', 'issues'] as const;

export const SECTION_NAMES: Record<FormSection, string> = {
  details: 'Details',
  crew: 'Crew',
  minerals: 'Minerals',
  issues: 'Issues',
};

export const TIME_FIELD_NAMES = { start: 'Start', end: 'End', breakMinutes: 'Break' } as const;

export type PlacedProblem = FormProblem & { place: string };

function rowNames(form: LogForm): Map<string | undefined, string> {
  return new Map([
    ...crewNames(form.crew),
    ...form.minerals.map((row, index) => [row.id, tidyName(row.mineral) || `Mineral ${index + 1}`] as const),
    ...form.issues.map((row, index) => [row.id, `Issue ${index + 1}`] as const),
    ...(form.earlierIssues ?? []).map((row) => [row.id, row.title] as const),
  ]);
}

/** The first problem of each row, and those of the log as a whole, each with words for where it is. */
export function placeProblems(form: LogForm, problems: readonly FormProblem[]): PlacedProblem[] {
  const names = rowNames(form);
  const timeFields: Partial<Record<string, string>> = TIME_FIELD_NAMES;
  return problems
    .filter(({ rowId }, index) => rowId === undefined || problems[index - 1]?.rowId !== rowId)
    .map((problem) => ({
      ...problem,
      // Hours are no field: they are mended through the times.
      field: problem.field === 'hours' ? 'start' : problem.field,
      place: [SECTION_NAMES[problem.section], names.get(problem.rowId), timeFields[problem.field ?? '']]
        .filter(Boolean)
        .join(' · '),
    }));
}
