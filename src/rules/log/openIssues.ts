import type { EarlierIssueRow, LogForm } from '../form/logForm';
import { nameKey } from '../values/names';
import { SEVERITIES, type Shift } from './vocabulary';

type Slot = Pick<LogForm, 'site' | 'date' | 'shift'>;

/** What a log hands over to the site's later shifts: the issues that it left open, and the ids of those that it fixed. */
export type Handover = Slot & { id: string; openIssues?: EarlierIssueRow[]; fixedIssues?: string[] };

type Turn = { date: string; shift: Shift };

/** An Other shift has no set place in its day, so it and that day's other logs each see what the other left open. */
function comesBefore(first: Turn, second: Turn): boolean {
  if (first.date !== second.date) return first.date < second.date;
  return first.shift !== second.shift && !(first.shift === 'night' && second.shift === 'day');
}

/** A test of whether an issue was raised at this log's site, in an earlier shift. */
export function raisedBefore(log: Slot): (issue: Slot) => boolean {
  const site = nameKey(log.site);
  return (issue) => site !== '' && comesBefore(issue, log) && nameKey(issue.site) === site;
}

export function gravestFirst(a: EarlierIssueRow, b: EarlierIssueRow): number {
  const newestFirst = a.date === b.date ? 0 : a.date < b.date ? 1 : -1;
  return SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) || newestFirst || (a.id < b.id ? -1 : 1);
}

/** Every issue that a log left open, and the logs that record a fix of it. */
export class OpenIssues {
  private readonly raised: EarlierIssueRow[] = [];
  private readonly fixes = new Map<string, Handover[]>();

  /** The logs come newest first. */
  constructor(logs: readonly Handover[]) {
    for (const log of logs) {
      if (log.openIssues) this.raised.push(...log.openIssues);
      for (const issueId of log.fixedIssues ?? []) this.fixes.set(issueId, [...(this.fixes.get(issueId) ?? []), log]);
    }
  }

  /** What was open at the site when this log's shift began, whatever later shifts did about it. */
  before(logId: string, log: Slot): EarlierIssueRow[] {
    const wasRaised = raisedBefore(log);
    const wasFixed = ({ id }: EarlierIssueRow): boolean =>
      this.fixes.get(id)?.some((fixer) => fixer.id !== logId && comesBefore(fixer, log)) ?? false;
    return this.raised.filter((issue) => issue.logId !== logId && !wasFixed(issue) && wasRaised(issue));
  }

  /** The first log that records this issue's fix. */
  fixedIn(issueId: string): Handover | undefined {
    return this.fixes.get(issueId)?.at(-1);
  }

  /** How many of the issues that this log left open are open now. */
  countIn({ openIssues }: Handover): number {
    return openIssues?.filter(({ id }) => !this.fixes.has(id)).length ?? 0;
  }
}
