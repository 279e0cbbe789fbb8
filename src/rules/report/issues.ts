import { plural } from '../../utils/plural';
import type { Attachment, EarlierIssue, Issue } from '../log/dailyLog';
import { ISSUE_TYPE_NAMES, MEDIA_KIND_NAMES, SEVERITY_NAMES, SHIFT_NAMES } from '../log/vocabulary';
import { formatDay } from '../values/calendar';
import type { Banner, ReportTone } from './ink';
import { formatTakenAt } from './mineClock';
import type { ReportSource } from './source';
import { dotted, printable, type Fact } from './text';

export type Evidence = Attachment & {
  /** "Photo 2", numbered within its issue and kind, and the same in the PDF and the email. */
  label: string;
  /** "taken Wed 6 Jan 2027, 01:12"; empty where that is not known. */
  taken: string;
  isToFollow: boolean;
};

export type ReportIssue = {
  title: string;
  tone: ReportTone;
  state?: Banner;
  /** "Safety violation · Severity: High · At 01:12" */
  grading: string;
  description: string;
  /** What was done about it. */
  actions: Fact[];
  /** The files that travel with the log. */
  evidence: Evidence[];
  /** Names the files that it was sent without; empty where there are none. */
  omission: string;
};

type Graded = Pick<Issue, 'type' | 'severity' | 'open'>;

export const STILL_OPEN = 'Still open';
export const FIXED = 'Fixed';

export function isGrave({ type, severity }: Graded): boolean {
  return type === 'safety_violation' || severity === 'high';
}

/** Violations and High issues before the rest; then by severity, the open before the others, and as written. */
export function worstFirst<Item extends Graded>(issues: readonly Item[]): Item[] {
  const rank = (issue: Graded): number =>
    (isGrave(issue) ? 0 : 12) +
    { high: 0, med: 4, low: 8 }[issue.severity] +
    (issue.open ? 0 : 2) +
    (issue.type === 'safety_violation' ? 0 : 1);
  return [...issues].sort((a, b) => rank(a) - rank(b));
}

/** Empty for an issue that was only noted. */
export function stateOf({ open }: Pick<Issue, 'open'>): string {
  if (open === undefined) return '';
  return open ? STILL_OPEN : FIXED;
}

export function labelledFiles({ attachments }: Pick<Issue, 'attachments'>): (Attachment & { label: string })[] {
  const counts = { photo: 0, video: 0, audio: 0 };
  return attachments.map((file) => ({ ...file, label: `${MEDIA_KIND_NAMES[file.kind]} ${++counts[file.kind]}` }));
}

function wordsOf(issue: Omit<Issue, 'createdAt' | 'attachments'>, when: string): ReportIssue {
  const tone = isGrave(issue) ? 'danger' : issue.open ? 'warning' : 'neutral';
  const state = stateOf(issue);
  return {
    tone,
    state: state ? { text: state, tone: issue.open ? tone : 'success' } : undefined,
    title: printable(issue.title),
    grading: dotted(ISSUE_TYPE_NAMES[issue.type], `Severity: ${SEVERITY_NAMES[issue.severity]}`, when),
    description: printable(issue.description ?? ''),
    actions: issue.actionTaken ? [{ label: 'Action taken', value: printable(issue.actionTaken) }] : [],
    evidence: [],
    omission: '',
  };
}

export function reportIssue(issue: Issue, { log, toFollow }: Pick<ReportSource, 'log' | 'toFollow'>): ReportIssue {
  const files = labelledFiles(issue);
  const omitted = files.filter((file) => file.omitted).map((file) => file.label);
  return {
    ...wordsOf(issue, issue.time ? `At ${issue.time}` : ''),
    evidence: files
      .filter((file) => !file.omitted)
      .map((file) => ({
        ...file,
        taken: file.takenAt ? `taken ${formatTakenAt(file.takenAt, log.utcOffsetMinutes)}` : '',
        isToFollow: toFollow?.includes(file.id) ?? false,
      })),
    omission:
      omitted.length === 0
        ? ''
        : `Sent without ${plural(omitted.length, 'file')} that could not be uploaded: ${omitted.join(', ')}.`,
  };
}

/** An issue outside its own log, so with the shift that raised it and without its files. */
export function reportRaisedIssue(issue: Omit<EarlierIssue, 'logId'> & Pick<Issue, 'open'>): ReportIssue {
  const { date, shift, time } = issue;
  return wordsOf(issue, `Raised ${formatDay(date)}, ${SHIFT_NAMES[shift]} shift${time ? `, ${time}` : ''}`);
}

export function fixFact({ time, actionTaken }: NonNullable<EarlierIssue['fix']>, where: string = ''): Fact {
  return {
    label: (time ? `${FIXED} at ${time}` : FIXED) + where,
    value: printable(actionTaken || 'No details given.'),
  };
}

export function reportEarlierIssue(issue: EarlierIssue): ReportIssue {
  const { fix } = issue;
  const words = reportRaisedIssue({ ...issue, open: !fix });
  return fix ? { ...words, tone: 'success', actions: [...words.actions, fixFact(fix)] } : words;
}
