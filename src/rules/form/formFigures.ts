import { countViolations } from '../log/dailyLog';
import { overlappingRows, totalHours } from '../log/hours';
import { mineralTotals, type MineralTotal } from '../log/quantity';
import { fixedEarlierIssues } from './earlierIssues';
import { isBlankIssue, readCrewRow, readMineralRow } from './formRows';
import type { CrewRow, LogForm } from './logForm';

// What the editor shows of a form while it is typed. Rows and lists are never changed in place, so their
// readings are kept by identity, and a keystroke reads one row again, not five hundred.

function readOnce<Input extends object, Output>(read: (input: Input) => Output): (input: Input) => Output {
  const readings = new WeakMap<Input, Output>();
  return (input) => {
    const reading = readings.get(input) ?? read(input);
    readings.set(input, reading);
    return reading;
  };
}

export const crewReading = readOnce(readCrewRow);

export const crewFigures = readOnce((crew: readonly CrewRow[]) => {
  const entries = crew.flatMap((row) => crewReading(row).entry ?? []);
  return {
    people: new Set(crew.map((row) => row.employeeId)).size,
    hours: totalHours(entries),
    overlappingIds: new Set(overlappingRows(entries).map((position) => entries[position]?.id)),
  };
});

export type FormFigures = {
  people: number;
  hours: number;
  minerals: number;
  issues: number;
  violations: number;
  highIssues: number;
};

export function formMineralTotals({ minerals, decimalMark }: LogForm): MineralTotal[] {
  return mineralTotals(minerals.flatMap((row) => readMineralRow(row, decimalMark).entry ?? []));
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
