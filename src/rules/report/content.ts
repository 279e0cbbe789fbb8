import { plural } from '../../utils/plural';
import { countViolations } from '../log/dailyLog';
import { formatHours, totalHours } from '../log/hours';
import { SHIFT_NAMES } from '../log/vocabulary';
import { formatDay } from '../values/calendar';
import { reportName } from './fileName';
import { reportIssues, type ReportIssue } from './issues';
import { DRAFT_MARK, type ReportSource } from './source';
import { crewTable, mineralTable, type ReportTable } from './tables';
import { oneLine, printable } from './text';

export type Fact = { label: string; value: string };

export type ReportSection = { heading: string } & (
  { text: string } | { table: ReportTable } | { issues: ReportIssue[] }
);

/** A log as the office reads it. The emailed PDF, the message and the phone's PDF only lay this out. */
export type Report = {
  name: string;
  title: string;
  company: string;
  /** Site, date and shift in one line, for the foot of each page. */
  caption: string;
  /** What a reader must know before trusting the figures. */
  warnings: string[];
  facts: Fact[];
  figures: Fact[];
  /** All of them, violations first. */
  issues: ReportIssue[];
  sections: ReportSection[];
};

/** Paper is white in any theme. */
export const INK = { text: '#2b2016', faint: '#6b5a47', rule: '#e6d9c7', tint: '#f7f1e8', alarm: '#b3261e' } as const;

export function leftOutWarning(unfinishedRows: number): string {
  return `Left out: ${plural(unfinishedRows, 'unfinished row')}.`;
}

function warningsOf({ log, isDraft }: ReportSource): string[] {
  const warnings = isDraft ? [`${DRAFT_MARK}: this log has not been submitted and may change.`] : [];
  if (log.unfinishedRows) warnings.push(leftOutWarning(log.unfinishedRows));
  return warnings;
}

function sectionsOf({ log }: ReportSource, issues: ReportIssue[]): ReportSection[] {
  const none = { text: 'None recorded.' };
  const listing = (some: ReportIssue[]): { issues: ReportIssue[] } | typeof none =>
    some.length > 0 ? { issues: some } : none;
  const written = (heading: string, text = ''): ReportSection[] =>
    text.trim() === '' ? [] : [{ heading, text: printable(text) }];
  return [
    { heading: 'Safety violations', ...listing(issues.filter((issue) => issue.isViolation)) },
    { heading: 'Crew', ...(log.crew.length > 0 ? { table: crewTable(log.crew) } : none) },
    { heading: 'Minerals', ...(log.minerals.length > 0 ? { table: mineralTable(log.minerals) } : none) },
    { heading: 'Other issues', ...listing(issues.filter((issue) => !issue.isViolation)) },
    ...written('Conditions', log.conditions),
    ...written('Notes', log.notes),
  ];
}

// No instant is shown: it would fall on one date for the phone and on another for the server.
export function reportOf(source: ReportSource): Report {
  const { log, isDraft } = source;
  const site = oneLine(log.site) || 'No site yet';
  const date = formatDay(log.date);
  const shift = SHIFT_NAMES[log.shift];
  const issues = reportIssues(log.issues);
  return {
    name: reportName(source),
    title: isDraft ? `Daily shift log – ${DRAFT_MARK}` : 'Daily shift log',
    company: oneLine(source.companyName),
    caption: [isDraft ? DRAFT_MARK : 'Daily log', date, `${shift} shift`, site].join(' · '),
    warnings: warningsOf(source),
    facts: [
      { label: 'Site', value: site },
      { label: 'Date', value: date },
      { label: 'Shift', value: shift },
      { label: 'Revision', value: String(log.revision) },
      { label: 'Filed by', value: source.filedBy },
    ],
    figures: [
      { label: 'Violations', value: String(countViolations(log)) },
      { label: 'People', value: String(new Set(log.crew.map((entry) => entry.employeeId)).size) },
      { label: 'Hours', value: formatHours(totalHours(log.crew)) },
    ],
    issues,
    sections: sectionsOf(source, issues),
  };
}
