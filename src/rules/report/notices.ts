import { plural } from '../../utils/plural';
import type { DraftLog } from '../log/dailyLog';
import type { Change } from './changes';
import type { Banner } from './ink';
import { formatMoment } from './mineClock';
import { CORRECTION_MARK, DRAFT_MARK, type Corrected, type ReportSource } from './source';
import { oneLine } from './text';

export function leftOutWarning(unfinishedRows: number): string {
  return `Left out: ${plural(unfinishedRows, 'unfinished row')}.`;
}

/** Why the figures may not be the last word. */
export function warningsOf({ log, isDraft }: ReportSource): string[] {
  const warnings = isDraft ? [`${DRAFT_MARK}: this log has not been submitted and may change.`] : [];
  if (log.unfinishedRows) warnings.push(leftOutWarning(log.unfinishedRows));
  return warnings;
}

/** Two phones can each have given one number to different contents, so a version is also named by its time. */
function versionName(earlier: DraftLog, log: DraftLog): string {
  const { id, revision, submittedAt, filedBy, utcOffsetMinutes = log.utcOffsetMinutes } = earlier;
  const name = id === log.id ? `revision ${revision}` : `another log of this shift (its revision ${revision})`;
  const by = filedBy ? ` by ${oneLine(filedBy)}` : '';
  return submittedAt ? `${name}, submitted ${formatMoment(submittedAt, utcOffsetMinutes)}${by}` : name;
}

function correctionNotice(log: DraftLog, { earlier, alsoReplaces }: Corrected, changes: readonly Change[]): string {
  if (!earlier) return `${CORRECTION_MARK}: this replaces any earlier revision of the log.`;
  const topics = [...new Set(changes.map(({ topic }) => topic.toLowerCase()))].join(', ');
  const summary = topics ? `Changed: ${topics}.` : 'Its entries are the same.';
  const also = alsoReplaces ? ` It also replaces ${versionName(alsoReplaces, log)}.` : '';
  return `${CORRECTION_MARK}: this replaces ${versionName(earlier, log)}. ${summary}${also}`;
}

/** What a reader must know before trusting the figures. */
export function noticesOf(source: ReportSource, changes: readonly Change[]): Banner[] {
  const { log, isDraft, corrects, toFollow = [] } = source;
  const notices = warningsOf(source).map((text): Banner => ({ text, tone: 'warning' }));
  if (corrects && !isDraft) notices.push({ text: correctionNotice(log, corrects, changes), tone: 'info' });
  if (toFollow.length > 0) {
    notices.push({
      text: `To follow: ${plural(toFollow.length, 'file')} still on the way from the phone.`,
      tone: 'info',
    });
  }
  return notices;
}
