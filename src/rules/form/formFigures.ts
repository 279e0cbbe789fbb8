import { readOnce } from '../../utils/readOnce';
import { countViolations } from '../log/dailyLog';
import { overlappingRows, totalHours } from '../log/hours';
import { mineralTotals, type DecimalMark, type MineralTotal } from '../log/quantity';
import { listedNames } from '../people/namesakes';
import { oddEntries } from './crewChecks';
import { fixedEarlierIssues } from './earlierIssues';
import { isBlankIssue, readCrewRow, readMineralRow } from './formRows';
import type { CrewRow, LogForm, MineralRow } from './logForm';

// What the editor shows of a form while it is typed. Rows and lists are never changed in place, so their
// readings are kept by identity, and a keystroke reads one row again, not five hundred.

export const crewReading = readOnce(readCrewRow);

export const crewFigures = readOnce((crew: readonly CrewRow[]) => {
  const entries = crew.flatMap((row) => crewReading(row).entry ?? []);
  const { usual, odd } = oddEntries(entries);
  return {
    entries,
    usual,
    odd,
    oddIds: new Set(odd.map(({ id }) => id)),
    people: new Set(crew.map((row) => row.employeeId)).size,
    hours: totalHours(entries),
    overlappingIds: new Set(overlappingRows(entries).map((position) => entries[position]?.id)),
  };
});

/** By row id. Namesakes carry their role. */
export const crewNames = readOnce((crew: readonly CrewRow[]) => {
  const nameOf = listedNames(crew, (row) => row.employeeId);
  return new Map(crew.map((row) => [row.id, nameOf(row)]));
});

export type FormFigures = {
  people: number;
  hours: number;
  minerals: number;
  issues: number;
  violations: number;
  highIssues: number;
};

const totalsIn = (mark: DecimalMark): ((minerals: readonly MineralRow[]) => MineralTotal[]) =>
  readOnce((minerals) => mineralTotals(minerals.flatMap((row) => readMineralRow(row, mark).entry ?? [])));
const TOTALS_BY_MARK = { '.': totalsIn('.'), ',': totalsIn(',') };

export function formMineralTotals({ minerals, decimalMark }: LogForm): MineralTotal[] {
  return TOTALS_BY_MARK[decimalMark](minerals);
}

export function formFigures(form: LogForm): FormFigures {
  const { people, hours } = crewFigures(form.crew);
  const issues = form.issues.filter((row) => !isBlankIssue(row));
  return {
    people,
    hours,
    minerals: formMineralTotals(form).length,
    issues: issues.length,
    violations: countViolations({ issues }),
    highIssues: issues.filter((row) => row.severity === 'high').length,
  };
}

/** Whether nothing has been written but the site, date and shift. */
export function holdsNothing(form: LogForm): boolean {
  const { conditions, notes, crew, minerals, issues } = form;
  const rows = crew.length + minerals.length + issues.length + fixedEarlierIssues(form).length;
  return (conditions + notes).trim() === '' && rows === 0;
}
