import { plural } from '../../utils/plural';
import { countViolations, type DraftLog } from '../log/dailyLog';
import type { Banner } from './ink';
import { isGrave } from './issues';
import { dotted } from './text';

/** The first thing that the office reads. It is all-clear only when nothing in the log needs attention. */
export function headlineOf(log: DraftLog): Banner {
  const violations = countViolations(log);
  const otherHigh = log.issues.filter(isGrave).length - violations;
  const open = log.issues.filter((issue) => issue.open).length;
  const earlier = (log.earlierIssues ?? []).filter((issue) => !issue.fix);
  const earlierOpen = earlier.length + (log.unlistedOpenIssues ?? 0);
  const hasGrave = violations + otherHigh > 0;

  const text = dotted(
    violations > 0 && plural(violations, 'safety violation'),
    otherHigh > 0 && plural(otherHigh, violations > 0 ? 'other High issue' : 'High issue'),
    open > 0 && `${hasGrave ? open : plural(open, 'issue')} still open`,
    earlierOpen > 0 && `${hasGrave || open > 0 ? earlierOpen : plural(earlierOpen, 'issue')} open from earlier shifts`,
  );
  if (text) return { text, tone: hasGrave || earlier.some(isGrave) ? 'danger' : 'warning' };
  if (log.unfinishedRows) return { text: 'No safety violations or High issues in the finished rows', tone: 'neutral' };
  return { text: 'No safety violations or High issues', tone: 'success' };
}
