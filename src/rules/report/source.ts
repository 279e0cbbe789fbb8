import type { DraftLog } from '../log';

/** What every report is made from, on the phone and on the server. */
export type ReportSource = {
  log: DraftLog;
  /** Neither submitted nor queued. */
  isDraft: boolean;
  companyName: string;
  /** The supervisor's email address. */
  filedBy: string;
};

export const DRAFT_MARK = 'DRAFT';
