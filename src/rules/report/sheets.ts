import type { Issue } from '../log/dailyLog';
import { workedHours } from '../log/hours';
import { ISSUE_TYPE_NAMES, SEVERITY_NAMES, SHIFT_NAMES, UNIT_NAMES, type MediaKind } from '../log/vocabulary';
import { DRAFT_MARK, type ReportSource } from './source';

export type SheetCell = string | number | undefined;
/** One header row, then exactly one row per entry. */
export type Sheet = { name: string; rows: SheetCell[][] };

function countFiles(issue: Issue, kind: MediaKind): number {
  return issue.attachments.filter((file) => file.kind === kind && !file.omitted).length;
}

export function sheetsOf({ log, isDraft }: ReportSource): Sheet[] {
  // Each row names its log, so that rows of many logs can be pasted into one sheet.
  const origin = [log.date, log.site, SHIFT_NAMES[log.shift], log.revision, isDraft ? DRAFT_MARK : 'Final'];
  const sheet = (name: string, header: string[], rows: SheetCell[][]): Sheet => ({
    name,
    rows: [[...header, 'Date', 'Site', 'Shift', 'Revision', 'Status'], ...rows.map((row) => [...row, ...origin])],
  });
  return [
    sheet(
      'Crew',
      ['Name', 'Role', 'Start', 'End', 'Break (min)', 'Hours'],
      log.crew.map((entry) => [entry.name, entry.role, entry.start, entry.end, entry.breakMinutes, workedHours(entry)]),
    ),
    sheet(
      'Minerals',
      ['Mineral', 'Quantity', 'Unit'],
      log.minerals.map((entry) => [entry.mineral, entry.quantity, UNIT_NAMES[entry.unit]]),
    ),
    sheet(
      'Issues',
      ['Title', 'Type', 'Severity', 'Description', 'Photos', 'Videos', 'Audio clips', 'Files not sent'],
      log.issues.map((issue) => [
        issue.title,
        ISSUE_TYPE_NAMES[issue.type],
        SEVERITY_NAMES[issue.severity],
        issue.description,
        countFiles(issue, 'photo'),
        countFiles(issue, 'video'),
        countFiles(issue, 'audio'),
        issue.attachments.filter((file) => file.omitted).length,
      ]),
    ),
  ];
}
