import { plural } from '../../utils/plural';
import type { Attachment, Issue } from '../log/dailyLog';
import { ISSUE_TYPE_NAMES, MEDIA_KIND_NAMES, SEVERITY_NAMES } from '../log/vocabulary';
import { printable } from './text';

/** `label` is "Photo 2", numbered within its issue and kind, and the same in the PDF and the email. */
export type Evidence = Attachment & { label: string };

export type ReportIssue = {
  title: string;
  isViolation: boolean;
  /** "Safety violation · Severity: High" */
  grading: string;
  description: string;
  /** The files that travel with the log. */
  evidence: Evidence[];
  /** Names the files that it was sent without; empty where there are none. */
  omission: string;
};

function reportIssue(issue: Issue): ReportIssue {
  const counts = { photo: 0, video: 0, audio: 0 };
  const files = issue.attachments.map((file) => ({
    ...file,
    label: `${MEDIA_KIND_NAMES[file.kind]} ${++counts[file.kind]}`,
  }));
  const omitted = files.filter((file) => file.omitted).map((file) => file.label);
  return {
    title: printable(issue.title),
    isViolation: issue.type === 'safety_violation',
    grading: `${ISSUE_TYPE_NAMES[issue.type]} · Severity: ${SEVERITY_NAMES[issue.severity]}`,
    description: printable(issue.description ?? ''),
    evidence: files.filter((file) => !file.omitted),
    omission:
      omitted.length === 0
        ? ''
        : `Sent without ${plural(omitted.length, 'file')} that could not be uploaded: ${omitted.join(', ')}.`,
  };
}

/** Violations first, the gravest at the top; the other issues as they were written. */
export function reportIssues(issues: readonly Issue[]): ReportIssue[] {
  const rank = ({ type, severity }: Issue): number =>
    type === 'safety_violation' ? { high: 0, med: 1, low: 2 }[severity] : 3;
  return [...issues].sort((a, b) => rank(a) - rank(b)).map(reportIssue);
}
