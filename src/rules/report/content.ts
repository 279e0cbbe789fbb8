import { plural } from '../../utils/plural';
import { countViolations, type DraftLog, type Issue } from '../log/dailyLog';
import { formatHours, totalHours } from '../log/hours';
import { SHIFT_NAMES } from '../log/vocabulary';
import { formatDay } from '../values/calendar';
import { changesSince, type Change } from './changes';
import { reportName } from './fileName';
import { headlineOf } from './headline';
import type { Banner } from './ink';
import { isGrave, reportEarlierIssue, reportIssue, worstFirst, type ReportIssue } from './issues';
import { formatMoment } from './mineClock';
import { noticesOf } from './notices';
import { markOf, type ReportSource } from './source';
import { crewTable, mineralTable, type ReportTable } from './tables';
import { dotted, oneLine, printable, type Fact } from './text';

export type ReportSection = { heading: string } & (
  { text: string } | { table: ReportTable } | { issues: ReportIssue[] } | { changes: Change[] }
);

/** A log as the office reads it. The emailed PDF, the message and the phone's PDF only lay this out. */
export type Report = {
  name: string;
  title: string;
  company: string;
  /** Names the report in one line, for the foot of each page. */
  caption: string;
  /** What needs attention, then what a reader must know before trusting the figures. */
  banners: Banner[];
  facts: Fact[];
  figures: Fact[];
  /** In the order in which they matter. */
  sections: ReportSection[];
};

export function listing(heading: string, issues: ReportIssue[]): ReportSection[] {
  return issues.length > 0 ? [{ heading, issues }] : [];
}

function written(heading: string, text: string = ''): ReportSection[] {
  return text.trim() === '' ? [] : [{ heading, text: printable(text) }];
}

function sectionsOf(source: ReportSource, changes: Change[]): ReportSection[] {
  const { crew, minerals, issues, earlierIssues = [], unlistedOpenIssues, notes, conditions } = source.log;
  const needsAttention = (issue: Issue): boolean => isGrave(issue) || issue.open === true;
  const shown = (some: Issue[]): ReportIssue[] => some.map((issue) => reportIssue(issue, source));
  const unlisted = unlistedOpenIssues && `And ${plural(unlistedOpenIssues, 'more issue')}, listed in the app.`;
  const none = { text: 'None recorded.' };
  return [
    ...listing('Needs attention', shown(worstFirst(issues.filter(needsAttention)))),
    ...listing('Open from earlier shifts', worstFirst(earlierIssues.filter(({ fix }) => !fix)).map(reportEarlierIssue)),
    ...written('Also still open', unlisted || ''),
    ...(changes.length > 0 ? [{ heading: 'What changed', changes }] : []),
    ...written('Notes', notes),
    ...written('Conditions', conditions),
    ...listing('Earlier issues fixed this shift', earlierIssues.filter(({ fix }) => fix).map(reportEarlierIssue)),
    ...listing('Other issues', shown(issues.filter((issue) => !needsAttention(issue)))),
    { heading: 'Crew', ...(crew.length > 0 ? { table: crewTable(crew) } : none) },
    { heading: 'Minerals', ...(minerals.length > 0 ? { table: mineralTable(minerals) } : none) },
  ];
}

function figuresOf(log: DraftLog): Fact[] {
  return [
    { label: 'Violations', value: String(countViolations(log)) },
    { label: 'High issues', value: String(log.issues.filter((issue) => issue.severity === 'high').length) },
    { label: 'People', value: String(new Set(log.crew.map((entry) => entry.employeeId)).size) },
    { label: 'Total hours', value: formatHours(totalHours(log.crew)) },
  ];
}

export function changesOf({ log, isDraft, corrects }: ReportSource): Change[] {
  return corrects?.earlier && !isDraft ? changesSince(corrects.earlier, log) : [];
}

/** "Sam Okoro (sam@mine.example)", or the address alone where the phone has no name set. */
export function filerName({ log, filedBy }: ReportSource): string {
  const name = oneLine(log.filedBy ?? '');
  return name ? `${name} (${filedBy})` : filedBy;
}

const siteOf = (log: DraftLog): string => oneLine(log.site) || 'No site yet';

/** The site is last, since a name in Arabic or Hebrew would turn the figures after it around. */
export function shiftLine(log: DraftLog): string {
  return dotted(formatDay(log.date), `${SHIFT_NAMES[log.shift]} shift`, siteOf(log));
}

export function reportOf(source: ReportSource): Report {
  const { log, isDraft } = source;
  const mark = markOf(source);
  const changes = changesOf(source);
  const submitted = !isDraft && log.submittedAt && formatMoment(log.submittedAt, log.utcOffsetMinutes);
  return {
    name: reportName(source),
    title: mark ? `Daily shift log – ${mark}` : 'Daily shift log',
    company: oneLine(source.companyName),
    caption: dotted(mark ?? 'Daily log', shiftLine(log)),
    banners: [headlineOf(log), ...noticesOf(source, changes)],
    facts: [
      { label: 'Site', value: siteOf(log) },
      { label: 'Date', value: formatDay(log.date) },
      { label: 'Shift', value: SHIFT_NAMES[log.shift] },
      { label: 'Revision', value: String(log.revision) },
      { label: 'Filed by', value: filerName(source) },
      ...(submitted ? [{ label: 'Submitted', value: submitted }] : []),
    ],
    figures: figuresOf(log),
    sections: sectionsOf(source, changes),
  };
}
