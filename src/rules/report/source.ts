import type { DraftLog } from '../log/dailyLog';
import type { LogStatus } from '../log/vocabulary';

/** What every report is made from, on the phone and on the server. */
export type ReportSource = {
  log: DraftLog;
  isDraft: boolean;
  companyName: string;
  /** The supervisor's email address. */
  filedBy: string;
  /** Ids of the attachments that had not reached the server when the report was made. */
  toFollow?: readonly string[];
};

export const DRAFT_MARK = 'DRAFT';

/** Whether a log of that status is reported as a draft. A Failed one is, since the server never took it. */
export function countsAsDraft(status: LogStatus): boolean {
  return status !== 'queued' && status !== 'submitted';
}
