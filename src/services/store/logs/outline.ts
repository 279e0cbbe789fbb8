import { fixedEarlierIssues, issuesLeftOpen } from '../../../rules/form/earlierIssues';
import { isBlankIssue } from '../../../rules/form/formRows';
import type { LogForm } from '../../../rules/form/logForm';
import { attachmentsOf, countViolations, type StoredLog } from '../../../rules/log/dailyLog';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import type { LogOutline } from '../storage/formats';

const MINERALS_TO_SUGGEST = 12;

export function fileNamesOf(log: LogForm | StoredLog): string[] {
  return attachmentsOf(log).map(mediaFileName);
}

function someOrNone<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** As much of a log as lists, suggestions, later logs and the media sweep need. */
export function outlineOf(
  log: LogForm | StoredLog,
  { id, revision, updatedAt }: Pick<LogOutline, 'id' | 'revision' | 'updatedAt'>,
): LogOutline {
  const begunIssues = log.issues.filter((issue) => !isBlankIssue(issue));
  return {
    id,
    revision,
    updatedAt,
    site: log.site,
    date: log.date,
    shift: log.shift,
    crewCount: log.crew.length,
    violations: countViolations({ issues: begunIssues }),
    highIssues: begunIssues.filter((issue) => issue.severity === 'high').length,
    openIssues: someOrNone(issuesLeftOpen(id, log)),
    fixedIssues: someOrNone(fixedEarlierIssues(log).map((issue) => issue.id)),
    minerals: log.minerals.slice(0, MINERALS_TO_SUGGEST).map((entry) => entry.mineral),
    files: fileNamesOf(log),
  };
}
