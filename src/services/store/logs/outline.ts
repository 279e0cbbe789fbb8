import type { LogForm } from '../../../rules/form/logForm';
import { attachmentsOf, countViolations, type StoredLog } from '../../../rules/log/dailyLog';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import type { LogOutline } from '../storage/formats';

const MINERALS_TO_SUGGEST = 12;

export function fileNamesOf(log: LogForm | StoredLog): string[] {
  return attachmentsOf(log).map(mediaFileName);
}

/** As much of a log as lists, suggestions and the media sweep need. */
export function outlineOf(
  log: LogForm | StoredLog,
  identity: Pick<LogOutline, 'id' | 'revision' | 'updatedAt'>,
): LogOutline {
  const begunIssues = log.issues.filter((issue) => issue.title || issue.description || issue.attachments.length > 0);
  return {
    ...identity,
    site: log.site,
    date: log.date,
    shift: log.shift,
    crewCount: log.crew.length,
    violations: countViolations({ issues: begunIssues }),
    minerals: log.minerals.slice(0, MINERALS_TO_SUGGEST).map((entry) => entry.mineral),
    files: fileNamesOf(log),
  };
}
