import { formatQuantity, parseQuantity } from '../log/quantity';
import { nameKey } from '../values/names';
import { timesKey, withCrewRow } from './crewEditing';
import { fixedEarlierIssues, withFix } from './earlierIssues';
import { isBlankIssue } from './formRows';
import type { CrewRow, LogForm, MineralRow } from './logForm';

function joined(text: string, more: string): string {
  return text.includes(more.trim()) ? text : [text.trimEnd(), more.trim()].filter(Boolean).join('\n');
}

function mergedCrew(crew: CrewRow[], more: readonly CrewRow[]): CrewRow[] {
  const isKnown = (row: CrewRow): boolean =>
    crew.some(
      (own) =>
        own.id === row.id ||
        (own.employeeId === row.employeeId && (row.start + row.end === '' || timesKey(own) === timesKey(row))),
    );
  return more.filter((row) => !isKnown(row)).reduce(withCrewRow, crew);
}

function mergedMinerals(form: LogForm, twin: LogForm): MineralRow[] {
  const rewritten = (row: MineralRow, from: LogForm): MineralRow => {
    const { value } = parseQuantity(row.quantity, from.decimalMark);
    return value === undefined ? row : { ...row, quantity: formatQuantity(value, form.decimalMark) };
  };
  const keyOf = ({ mineral, quantity, unit }: MineralRow): string => `${nameKey(mineral)}|${quantity}|${unit}`;
  const known = new Set(form.minerals.flatMap((row) => [row.id, keyOf(rewritten(row, form))]));
  const typed = twin.minerals.filter(
    (row) => row.quantity.trim() !== '' || (!row.carried && row.mineral.trim() !== ''),
  );
  const added = typed.map((row) => rewritten(row, twin)).filter((row) => !known.has(row.id) && !known.has(keyOf(row)));
  return [...form.minerals, ...added];
}

/**
 * Adds what was written in a second log of the same shift. What both say is kept once, and doing it twice adds nothing.
 * Someone with different times in each gets both rows, so that the user chooses.
 */
export function mergeForms(form: LogForm, twin: LogForm): LogForm {
  const issueIds = new Set(form.issues.map(({ id }) => id));
  const fixedIds = new Set(fixedEarlierIssues(form).map(({ id }) => id));
  const fixes = fixedEarlierIssues(twin).filter(({ id }) => !fixedIds.has(id));
  return {
    ...fixes.reduce((fixed, issue) => withFix(fixed, issue, issue.fix), form),
    conditions: joined(form.conditions, twin.conditions),
    notes: joined(form.notes, twin.notes),
    crew: mergedCrew(form.crew, twin.crew),
    minerals: mergedMinerals(form, twin),
    issues: [...form.issues, ...twin.issues.filter((issue) => !isBlankIssue(issue) && !issueIds.has(issue.id))],
  };
}
