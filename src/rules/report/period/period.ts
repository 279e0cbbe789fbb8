import { plural } from '../../../utils/plural';
import { countViolations } from '../../log/dailyLog';
import { formatHours, totalHours } from '../../log/hours';
import { LOG_STATUS_NAMES, SHIFT_RANKS } from '../../log/vocabulary';
import { formatDay } from '../../values/calendar';
import { nameKey } from '../../values/names';
import { siteInFileName } from '../fileName';
import { oneLine, type Fact } from '../text';
import type { Days } from './days';
import { hoursGrid, mineralsGrid, type Grid } from './grids';
import { periodIssues, type PeriodIssues } from './issues';
import type { CountedLog, LogStanding, PeriodSource } from './source';

/** What the period's PDF and spreadsheet both say. They only lay this out. */
export type Period = Days & {
  name: string;
  company: string;
  facts: Fact[];
  figures: Fact[];
  /** What a reader must know before trusting the figures. */
  warnings: string[];
  /** Oldest first. */
  logs: CountedLog[];
  leftOut: (LogStanding & { reason: string })[];
  hours: Grid;
  minerals: Grid;
  issues: PeriodIssues;
};

function oldestFirst<Log extends LogStanding>(logs: readonly Log[]): Log[] {
  const keyed = logs.map((log) => ({ log, key: `${log.date} ${SHIFT_RANKS[log.shift]} ${nameKey(log.site)}` }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ log }) => log);
}

function reasonFor({ id, status }: LogStanding, counted: readonly CountedLog[]): string {
  if (status === 'queued' || status === 'submitted') {
    return 'It cannot be read on this phone, or another log of the same shift is counted';
  }
  const earlier = counted.find((log) => log.id === id);
  return LOG_STATUS_NAMES[status] + (earlier ? `. Revision ${earlier.revision} is counted instead` : '');
}

function warningsOf({ logs, leftOut }: Pick<Period, 'logs' | 'leftOut'>, mayLackLogs: boolean): string[] {
  const isCounted = (id: string): boolean => logs.some((log) => log.id === id);
  const changed = leftOut.filter(({ id }) => isCounted(id)).length;
  const drafts = leftOut.filter(({ id, status }) => status === 'draft' && !isCounted(id)).length;
  const others = leftOut.length - changed - drafts;
  const omissions = [
    drafts > 0 && plural(drafts, 'draft'),
    changed > 0 && `unsent changes to ${plural(changed, 'log')}`,
    others > 0 && plural(others, 'log that failed or cannot be counted', 'logs that failed or cannot be counted'),
  ].filter(Boolean);
  return [
    logs.length === 0 ? 'No Queued or Submitted log falls in this period.' : '',
    omissions.length > 0 ? `Left out: ${omissions.join(', ')}.` : '',
    mayLackLogs ? 'This phone does not have all of the account’s logs, so some may be missing.' : '',
  ].filter(Boolean);
}

export function periodOf(source: PeriodSource): Period {
  const { firstDay, lastDay, site } = source;
  const isAtSite = (log: LogStanding): boolean => site === undefined || nameKey(log.site) === nameKey(site);
  const logs = oldestFirst(source.logs.filter(isAtSite));
  const leftOut = oldestFirst(source.leftOut.filter(isAtSite)).map((log) => ({ ...log, reason: reasonFor(log, logs) }));
  const hours = hoursGrid(logs);
  const issues = periodIssues(firstDay, logs, oldestFirst([...source.logs, ...source.otherLogs]));
  const siteName = site === undefined ? 'All sites' : oneLine(site);
  return {
    firstDay,
    lastDay,
    name: `${siteInFileName(siteName)}_${firstDay}_to_${lastDay}`,
    company: oneLine(source.companyName),
    facts: [
      { label: 'Site', value: siteName },
      { label: 'From', value: formatDay(firstDay) },
      { label: 'To', value: formatDay(lastDay) },
      { label: 'Logs', value: String(logs.length) },
      { label: 'Made on', value: formatDay(source.madeOn) },
    ],
    figures: [
      { label: 'Violations', value: String(countViolations({ issues: issues.raised })) },
      { label: 'High issues', value: String(issues.raised.filter(({ severity }) => severity === 'high').length) },
      { label: 'People', value: String(hours.rows.length) },
      { label: 'Total hours', value: formatHours(totalHours(logs.flatMap((log) => log.crew))) },
    ],
    warnings: warningsOf({ logs, leftOut }, source.mayLackLogs),
    logs,
    leftOut,
    hours,
    minerals: mineralsGrid(logs),
    issues,
  };
}
