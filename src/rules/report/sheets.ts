import type { Issue } from '../log/dailyLog';
import { workedHours } from '../log/hours';
import { ISSUE_TYPE_NAMES, SEVERITY_NAMES, SHIFT_NAMES, UNIT_NAMES, type MediaKind } from '../log/vocabulary';
import { timeCell, type Sheet, type SheetCell } from './cells';
import type { Change } from './changes';
import { changesOf, filerName } from './content';
import { headlineOf } from './headline';
import { FIXED, stateOf, STILL_OPEN } from './issues';
import { wallClock, zoneName } from './mineClock';
import { leftOutWarning, noticesOf } from './notices';
import { markOf, type ReportSource } from './source';
import { crewNames } from './tables';

function countFiles(issue: Issue, kind: MediaKind): number {
  return issue.attachments.filter((file) => file.kind === kind && !file.omitted).length;
}

/** What belongs to the whole log and to none of its rows. */
function summarySheet(source: ReportSource, changes: readonly Change[]): Sheet {
  const { log, isDraft } = source;
  const submitted = !isDraft && log.submittedAt ? wallClock(log.submittedAt, log.utcOffsetMinutes) : undefined;
  const rows: SheetCell[][] = [
    ['Attention', headlineOf(log).text],
    ...noticesOf(source, changes).map(({ text }) => ['Notice', text]),
    ['Notes', log.notes],
    ['Conditions', log.conditions],
    ['Company', source.companyName],
    ['Site', log.site],
    ['Date', { date: log.date }],
    ['Shift', SHIFT_NAMES[log.shift]],
    ['Revision', log.revision],
    ['Filed by', filerName(source)],
    [`Submitted (${zoneName(log.utcOffsetMinutes)})`, submitted],
  ];
  return { name: 'Summary', rows: [['Item', 'Detail'], ...rows.filter(([, detail]) => detail)] };
}

/** Crew, Minerals, Issues and Summary; then Earlier issues and Changes where there are any. */
export function sheetsOf(source: ReportSource): Sheet[] {
  const { log } = source;
  const mark = markOf(source) ?? 'Final';
  const status = log.unfinishedRows ? `${mark}. ${leftOutWarning(log.unfinishedRows)}` : mark;
  // Each row names its log, so that rows of many logs can be pasted into one sheet.
  const origin = [{ date: log.date }, log.site, SHIFT_NAMES[log.shift], log.revision, status];
  const sheet = (name: string, header: string[], rows: SheetCell[][]): Sheet => ({
    name,
    rows: [[...header, 'Date', 'Site', 'Shift', 'Revision', 'Status'], ...rows.map((row) => [...row, ...origin])],
  });
  const issueHeader = ['Title', 'Type', 'Severity', 'Description'];
  const issueCells = (issue: Omit<Issue, 'createdAt' | 'attachments'>): SheetCell[] => [
    issue.title,
    ISSUE_TYPE_NAMES[issue.type],
    SEVERITY_NAMES[issue.severity],
    issue.description,
  ];
  const nameOf = crewNames(log.crew);
  const changes = changesOf(source);

  const extras = [
    sheet(
      'Earlier issues',
      [...issueHeader, 'Raised on', 'Raised in shift', 'Time', 'Action taken', 'State', 'Fixed at', 'Fix'],
      (log.earlierIssues ?? []).map((issue) => [
        ...issueCells(issue),
        { date: issue.date },
        SHIFT_NAMES[issue.shift],
        timeCell(issue.time),
        issue.actionTaken,
        issue.fix ? FIXED : STILL_OPEN,
        timeCell(issue.fix?.time),
        issue.fix?.actionTaken,
      ]),
    ),
    sheet(
      'Changes',
      ['Part', 'What', 'Was', 'Now'],
      changes.map(({ topic, what, was, now }) => [topic, what, was, now]),
    ),
  ];
  return [
    sheet(
      'Crew',
      ['Name', 'Role', 'Start', 'End', 'Break (min)', 'Hours'],
      log.crew.map((entry) => [
        nameOf(entry),
        entry.role,
        { time: entry.start },
        { time: entry.end },
        entry.breakMinutes,
        { hours: workedHours(entry) },
      ]),
    ),
    sheet(
      'Minerals',
      ['Mineral', 'Quantity', 'Unit'],
      log.minerals.map((entry) => [entry.mineral, entry.quantity, UNIT_NAMES[entry.unit]]),
    ),
    sheet(
      'Issues',
      [...issueHeader, 'Time', 'Action taken', 'State', 'Photos', 'Videos', 'Audio clips', 'Files not sent'],
      log.issues.map((issue) => [
        ...issueCells(issue),
        timeCell(issue.time),
        issue.actionTaken,
        stateOf(issue) || undefined,
        countFiles(issue, 'photo'),
        countFiles(issue, 'video'),
        countFiles(issue, 'audio'),
        issue.attachments.filter((file) => file.omitted).length,
      ]),
    ),
    summarySheet(source, changes),
    ...extras.filter(({ rows }) => rows.length > 1),
  ];
}
