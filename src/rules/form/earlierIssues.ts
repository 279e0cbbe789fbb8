import { gravestFirst, raisedBefore } from '../log/openIssues';
import { isGrave } from '../report/issues';
import { shortened } from '../report/text';
import { parseTime } from '../values/clockTime';
import { LIMITS } from '../values/limits';
import { tidyName } from '../values/names';
import { isBlankIssue, textOrAbsent, UNTITLED_ISSUE } from './formRows';
import type { EarlierIssueRow, FixRow, IssueRow, LogForm } from './logForm';

/** Enough to know the issue by. Its own log has the rest, and every later log repeats this much. */
const CARRIED_LENGTH = 200;

const carried = (text: string | undefined): string | undefined =>
  textOrAbsent(shortened(text?.trim() ?? '', CARRIED_LENGTH));

/** The issues that a log leaves open, as the site's later logs show them. */
export function issuesLeftOpen(
  logId: string,
  { site, date, shift, issues }: Pick<LogForm, 'site' | 'date' | 'shift' | 'issues'>,
): EarlierIssueRow[] {
  return issues
    .filter((issue) => issue.open && !isBlankIssue(issue))
    .map((issue) => ({
      id: issue.id,
      title: carried(tidyName(issue.title)) ?? UNTITLED_ISSUE,
      type: issue.type,
      severity: issue.severity,
      description: carried(issue.description),
      time: parseTime(issue.time ?? '').value,
      actionTaken: carried(issue.actionTaken),
      logId,
      site: tidyName(site),
      date,
      shift,
    }));
}

export function fixedEarlierIssues(log: Pick<LogForm, 'earlierIssues'>): EarlierIssueRow[] {
  return log.earlierIssues?.filter((issue) => issue.fix) ?? [];
}

/**
 * What a log shows of earlier shifts: all that is `open`, with the fixes typed for it. A fix also stays when its issue's
 * log has been deleted or another log has closed it, but not when this log has moved to another site or an earlier day.
 */
export function earlierIssuesOf(
  form: Pick<LogForm, 'site' | 'date' | 'shift' | 'earlierIssues'>,
  open: readonly EarlierIssueRow[],
): EarlierIssueRow[] {
  const fixed = new Map(fixedEarlierIssues(form).map((issue) => [issue.id, issue]));
  const current = open.map((issue) => {
    const fix = fixed.get(issue.id)?.fix;
    fixed.delete(issue.id);
    return fix ? { ...issue, fix } : issue;
  });
  return [...current, ...[...fixed.values()].filter(raisedBefore(form))].sort(gravestFirst);
}

/** The form as it leaves the phone, listing the site's open issues too. It is the same object if nothing changes. */
export function withEarlierIssues(form: LogForm, open: readonly EarlierIssueRow[]): LogForm {
  const all = earlierIssuesOf(form, open);
  if (all.length === 0 && !form.earlierIssues) return form;

  let room = LIMITS.earlierIssues - all.filter((issue) => issue.fix).length;
  const listed = all.filter((issue) => issue.fix !== undefined || room-- > 0);
  return {
    ...form,
    earlierIssues: listed.length > 0 ? listed : undefined,
    unlistedOpenIssues: all.length - listed.length || undefined,
  };
}

/** Records this shift's fix of an earlier issue, or takes it back. */
export function withFix(form: LogForm, issue: EarlierIssueRow, fix: FixRow | undefined): LogForm {
  const rows = form.earlierIssues ?? [];
  const isListed = rows.some(({ id }) => id === issue.id);
  const earlierIssues = (isListed ? rows : [...rows, issue]).map((row) =>
    row.id === issue.id ? { ...row, fix } : row,
  );
  return { ...form, earlierIssues };
}

/** The changes that a new type or severity makes: until the user says otherwise, a violation or a High issue is open. */
export function regraded(issue: IssueRow, grading: Partial<Pick<IssueRow, 'type' | 'severity'>>): Partial<IssueRow> {
  return issue.openByGrading ? { ...grading, open: isGrave({ ...issue, ...grading }) || undefined } : grading;
}
