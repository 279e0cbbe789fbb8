import type { EarlierIssue, Issue } from '../../log/dailyLog';
import type { CountedLog } from './source';

type Slot = Pick<CountedLog, 'site' | 'date' | 'shift'>;

/** An issue with the shift that raised it, and what became of it. */
export type PeriodIssue = Omit<Issue, 'createdAt' | 'attachments'> &
  Slot & { laterFix?: NonNullable<EarlierIssue['fix']> & Omit<Slot, 'site'> };

/** `carriedIn` were raised before the period, and its logs list them as open or fixed. */
export type PeriodIssues = { raised: PeriodIssue[]; carriedIn: PeriodIssue[] };

function raisedIn({ issues, site, date, shift }: CountedLog): PeriodIssue[] {
  return issues.map((issue) => ({ ...issue, site, date, shift }));
}

/** `logs` are the period's own, and `known` all that may have raised or fixed an issue. Both come oldest first. */
export function periodIssues(
  firstDay: string,
  logs: readonly CountedLog[],
  known: readonly CountedLog[],
): PeriodIssues {
  const fixes = new Map<string, PeriodIssue['laterFix']>();
  for (const { earlierIssues = [], date, shift } of known) {
    for (const { id, fix } of earlierIssues) if (fix && !fixes.has(id)) fixes.set(id, { ...fix, date, shift });
  }
  const followedUp = (issue: PeriodIssue): PeriodIssue => {
    const laterFix = issue.open ? fixes.get(issue.id) : undefined;
    return laterFix ? { ...issue, open: false, laterFix } : issue;
  };

  const raised = logs.flatMap(raisedIn);
  const raisedIds = new Set(raised.map(({ id }) => id));
  const listed = logs
    .flatMap((log) => log.earlierIssues ?? [])
    .filter(({ id, date }) => date < firstDay && !raisedIds.has(id));

  // A log lists an issue as it was then. The log that raised it may have been corrected since.
  const knownById = new Map(known.map((log) => [log.id, log]));
  const carriedIn = [...new Map(listed.map((issue) => [issue.id, issue])).values()].flatMap((issue): PeriodIssue[] => {
    const origin = knownById.get(issue.logId);
    return origin ? raisedIn(origin).filter(({ id }) => id === issue.id) : [{ ...issue, open: true }];
  });
  return { raised: raised.map(followedUp), carriedIn: carriedIn.map(followedUp) };
}
