import { format } from 'date-fns/format';

import { plural } from '../../../utils/plural';
import { countViolations } from '../../log/dailyLog';
import { formatHours, totalHours } from '../../log/hours';
import { formatQuantity } from '../../log/quantity';
import { LOG_STATUS_NAMES, SHIFT_NAMES } from '../../log/vocabulary';
import { formatDay, noonOn } from '../../values/calendar';
import { listing, type Report, type ReportSection } from '../content';
import type { Banner } from '../ink';
import { fixFact, isGrave, reportRaisedIssue, type ReportIssue } from '../issues';
import type { ReportTable } from '../tables';
import { dotted, oneLine } from '../text';
import { eachDay, weekOf } from './days';
import { amountOf, type Grid, type GridRow } from './grids';
import type { PeriodIssue } from './issues';
import type { Period } from './period';
import type { LogStanding } from './source';

const TITLE = 'Period report';
const DAY_SHARE = 0.08;

/** With no days, the totals of the whole period. Otherwise those days and their total, for whoever has any. */
function gridTable({ heads, isHours, rows, totals }: Grid, days?: readonly string[]): ReportTable {
  const figure = isHours ? formatHours : formatQuantity;
  const lines = (some: readonly GridRow[]): string[][] =>
    some
      .filter((row) => amountOf(row, days) > 0)
      .map((row) => [
        ...row.labels.map(oneLine),
        ...(days ?? []).map((day) => (row.thousandths.has(day) ? figure(amountOf(row, [day])) : '')),
        figure(amountOf(row, days)),
      ]);
  const addsRowsUp = (total: GridRow): boolean =>
    isHours || rows.filter((row) => row.labels[1] === total.labels[1]).length > 1;
  return {
    columns: [
      ...heads.map((name) => ({ name, share: 0 })),
      ...(days ?? []).map((day) => ({ name: format(noonOn(day), 'EEE d'), share: DAY_SHARE, isNumeric: true })),
      { name: 'Total', share: 0.1, isNumeric: true },
    ],
    rows: lines(rows),
    totals: lines(totals.filter(addsRowsUp)),
  };
}

function tableOrNone(heading: string, table: ReportTable): ReportSection {
  return table.rows.length > 0 ? { heading, table } : { heading, text: 'None recorded.' };
}

/** A page is as wide as a week. */
function weekByWeek(subject: string, grid: Grid, period: Period): ReportSection[] {
  const mondays = new Set(period.logs.map((log) => weekOf(log.date).firstDay));
  return [...mondays].flatMap((monday) => {
    const days = eachDay(weekOf(monday)).filter((day) => day >= period.firstDay && day <= period.lastDay);
    const table = gridTable(grid, days);
    return table.rows.length > 0 ? [{ heading: `${subject} by day, from ${formatDay(days[0] ?? monday)}`, table }] : [];
  });
}

function shownIssue(issue: PeriodIssue): ReportIssue {
  const shown = reportRaisedIssue(issue);
  const fix = issue.laterFix;
  const fixes = fix ? [fixFact(fix, `, in the log of ${formatDay(fix.date)}, ${SHIFT_NAMES[fix.shift]} shift`)] : [];
  return { ...shown, grading: dotted(shown.grading, oneLine(issue.site)), actions: [...shown.actions, ...fixes] };
}

function logsTable<Log extends LogStanding>(
  logs: readonly Log[],
  more: ReportTable['columns'],
  cellsOf: (log: Log) => string[],
): ReportTable {
  return {
    columns: [
      { name: 'Date', share: 0.2 },
      { name: 'Shift', share: 0.08 },
      { name: 'Site', share: 0 },
      { name: 'Revision', share: 0.11 },
      ...more,
    ],
    rows: logs.map((log) => [
      formatDay(log.date),
      SHIFT_NAMES[log.shift],
      oneLine(log.site),
      String(log.revision),
      ...cellsOf(log),
    ]),
    totals: [],
  };
}

function logSections({ logs, leftOut }: Period): ReportSection[] {
  const covered = logsTable(
    logs,
    [
      { name: 'Status', share: 0.13 },
      { name: 'Hours', share: 0.1, isNumeric: true },
      { name: 'Violations', share: 0.13, isNumeric: true },
    ],
    (log) => [LOG_STATUS_NAMES[log.status], formatHours(totalHours(log.crew)), String(countViolations(log))],
  );
  const omitted = logsTable(leftOut, [{ name: 'Why', share: 0.36 }], (log) => [log.reason]);
  return [
    tableOrNone('Logs covered', covered),
    ...(leftOut.length > 0 ? [{ heading: 'Left out', table: omitted }] : []),
  ];
}

function openBanners({ issues }: Period): Banner[] {
  const open = [...issues.raised, ...issues.carriedIn].filter((issue) => issue.open);
  const tone = open.some(isGrave) ? 'danger' : 'warning';
  return open.length > 0 ? [{ text: `${plural(open.length, 'issue')} still open`, tone }] : [];
}

export function periodReport(period: Period): Report {
  const { name, company, facts, figures, warnings, hours, minerals, issues } = period;
  return {
    name,
    title: TITLE,
    company,
    caption: dotted(TITLE, `${formatDay(period.firstDay)} to ${formatDay(period.lastDay)}`),
    banners: [...openBanners(period), ...warnings.map((text): Banner => ({ text, tone: 'warning' }))],
    facts,
    figures,
    sections: [
      tableOrNone('Hours', gridTable(hours)),
      tableOrNone('Minerals', gridTable(minerals)),
      ...(issues.raised.length > 0
        ? listing('Issues', issues.raised.map(shownIssue))
        : [{ heading: 'Issues', text: 'None recorded.' }]),
      ...listing('Issues raised before this period', issues.carriedIn.map(shownIssue)),
      ...weekByWeek('Hours', hours, period),
      ...weekByWeek('Minerals', minerals, period),
      ...logSections(period),
    ],
  };
}
