import { countViolations } from '../../log/dailyLog';
import { totalHours } from '../../log/hours';
import { ISSUE_TYPE_NAMES, LOG_STATUS_NAMES, SEVERITY_NAMES, SHIFT_NAMES } from '../../log/vocabulary';
import { daysAfter } from '../../values/calendar';
import { timeCell, type Sheet, type SheetCell } from '../cells';
import { stateOf } from '../issues';
import { eachDay } from './days';
import { amountOf, type Grid } from './grids';
import type { Period } from './period';
import type { LogStanding } from './source';

const MOST_DAYS_IN_FULL = 366;

/** Every day, so that a gap shows. Over years, only the days that have a log. */
function columnDays(period: Period): string[] {
  const isLong = period.lastDay >= daysAfter(period.firstDay, MOST_DAYS_IN_FULL);
  return isLong ? [...new Set(period.logs.map((log) => log.date))] : eachDay(period);
}

function gridSheet(name: string, { heads, isHours, rows, totals }: Grid, days: readonly string[]): Sheet {
  const cell = (amount: number): SheetCell => (isHours ? { hours: amount } : amount);
  return {
    name,
    rows: [
      [...heads, 'Total', ...days.map((date) => ({ date }))],
      ...[...rows, ...totals].map((row) => [
        ...row.labels,
        cell(amountOf(row)),
        ...days.map((day) => (row.thousandths.has(day) ? cell(amountOf(row, [day])) : undefined)),
      ]),
    ],
  };
}

function issuesSheet({ issues }: Period): Sheet {
  const header = ['Date', 'Time', 'Shift', 'Site', 'Title', 'Type', 'Severity', 'Description', 'Action taken', 'State'];
  const row = (raised: string) => (issue: Period['issues']['raised'][number]) => [
    { date: issue.date },
    timeCell(issue.time),
    SHIFT_NAMES[issue.shift],
    issue.site,
    issue.title,
    ISSUE_TYPE_NAMES[issue.type],
    SEVERITY_NAMES[issue.severity],
    issue.description,
    issue.actionTaken,
    stateOf(issue) || undefined,
    issue.laterFix && { date: issue.laterFix.date },
    issue.laterFix && SHIFT_NAMES[issue.laterFix.shift],
    timeCell(issue.laterFix?.time),
    issue.laterFix?.actionTaken,
    raised,
  ];
  return {
    name: 'Issues',
    rows: [
      [...header, 'Fixed in log of', 'Fixed in shift', 'Fixed at', 'Fix', 'Raised'],
      ...issues.raised.map(row('In this period')),
      ...issues.carriedIn.map(row('Before this period')),
    ],
  };
}

function logsSheet({ logs, leftOut }: Period): Sheet {
  const cells = ({ date, shift, site, revision, status }: LogStanding): SheetCell[] => [
    { date },
    SHIFT_NAMES[shift],
    site,
    revision,
    LOG_STATUS_NAMES[status],
  ];
  return {
    name: 'Logs',
    rows: [
      ['Date', 'Shift', 'Site', 'Revision', 'Status', 'In this report', 'Hours', 'Violations'],
      ...logs.map((log) => [...cells(log), 'Counted', { hours: totalHours(log.crew) }, countViolations(log)]),
      ...leftOut.map((log) => [...cells(log), `Left out: ${log.reason}`]),
    ],
  };
}

function summarySheet({ warnings, company, facts, figures }: Period): Sheet {
  return {
    name: 'Summary',
    rows: [
      ['Item', 'Detail'],
      ...warnings.map((warning) => ['Notice', warning]),
      ...(company ? [['Company', company]] : []),
      ...facts.map(({ label, value }) => [label, value]),
      ...figures.map(({ label, value }) => [label, Number(value)]),
    ],
  };
}

export function periodSheets(period: Period): Sheet[] {
  const days = columnDays(period);
  return [
    gridSheet('Hours', period.hours, days),
    gridSheet('Minerals', period.minerals, days),
    issuesSheet(period),
    logsSheet(period),
    summarySheet(period),
  ];
}
