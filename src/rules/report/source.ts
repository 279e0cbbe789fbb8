import type { DraftLog } from '../log/dailyLog';
import type { LogStatus } from '../log/vocabulary';

/** `alsoReplaces` is the log whose place it took by moving to another site, date or shift. */
export type Corrected = { earlier?: DraftLog; alsoReplaces?: DraftLog };

/** What every report is made from, on the phone and on the server. */
export type ReportSource = {
  log: DraftLog;
  isDraft: boolean;
  companyName: string;
  /** The supervisor's email address. */
  filedBy: string;
  /** Ids of the attachments that had not reached the server when the report was made. */
  toFollow?: readonly string[];
  /** Set where the log corrects an earlier version, or replaces another log. A phone may no longer have that one. */
  corrects?: Corrected;
};

export const DRAFT_MARK = 'DRAFT';
export const CORRECTION_MARK = 'Correction';

/** Changes are counted from the log's own earlier version, or without one from the log whose place it took. */
export function correcting(own: DraftLog | undefined, replaced: DraftLog | undefined): Corrected | undefined {
  return own ? { earlier: own, alsoReplaces: replaced } : replaced && { earlier: replaced };
}

/** The word that sets a report apart from a log's first, final one: in its subject, its title and its file names. */
export function markOf({ isDraft, corrects }: ReportSource): string | undefined {
  return isDraft ? DRAFT_MARK : corrects && CORRECTION_MARK;
}

/** Whether a log of that status is reported as a draft. A Failed one is, since the server never took it. */
export function countsAsDraft(status: LogStatus): boolean {
  return status !== 'queued' && status !== 'submitted';
}
