import { useMemo } from 'react';

import { wordsMatcher } from '../../../rules/search/logWords';
import { nameKey } from '../../../rules/values/names';
import { useLogSummaries, type LogSummary } from '../../../state/logs';
import { useOpenIssues } from '../../../state/openIssues';
import { useSearchable } from '../../../state/search';

export type IssueFilter = 'violations' | 'open';
export type LogFilter = { site?: string; issues?: IssueFilter };

export const ISSUE_FILTER_NAMES: Record<IssueFilter, string> = {
  violations: 'With violations',
  open: 'With open issues',
};

/** `unread` counts the logs that the search has yet to look through. */
export type FoundLogs = { logs: readonly LogSummary[]; unread: number };

function atSite(logs: readonly LogSummary[], site: string): LogSummary[] {
  const key = nameKey(site);
  const spellings = new Set([...new Set(logs.map((log) => log.site))].filter((other) => nameKey(other) === key));
  return logs.filter((log) => spellings.has(log.site));
}

/** The logs that pass the filter and hold what is typed. `aboutToType` starts reading their words ahead of the first key. */
export function useFoundLogs({ site, issues }: LogFilter, typed: string, aboutToType: boolean): FoundLogs {
  const summaries = useLogSummaries();
  const openIssues = useOpenIssues();
  const searchable = useSearchable(aboutToType || typed !== '');

  const filtered = useMemo(() => {
    const logs = site === undefined ? summaries : atSite(summaries, site);
    return issues ? logs.filter((log) => (issues === 'open' ? openIssues.countIn(log) : log.violations) > 0) : logs;
  }, [summaries, openIssues, site, issues]);

  return useMemo(() => {
    const matches = wordsMatcher(typed);
    if (!matches) return { logs: filtered, unread: 0 };
    if (!searchable) return { logs: [], unread: summaries.length };
    return { logs: filtered.filter(({ id }) => matches(searchable.wordsOf(id) ?? '')), unread: searchable.unread };
  }, [filtered, searchable, summaries, typed]);
}
