import type { EmailReply, WriteTerms } from '../rules/api/wire';
import type { EmailOptions } from '../rules/email/email';
import type { LogForm } from '../rules/form/logForm';
import type { Filer, StoredLog } from '../rules/log/dailyLog';
import { fingerprintOf, joinLineages, lineageFrom, lineageText } from '../rules/log/lineage';
import type { Shift } from '../rules/log/vocabulary';

/** Why an item stopped until the user decides something. */
export type Failure =
  /** For a deletion, `current` is the newer version that it would erase. */
  | { cause: 'refused'; message: string; current?: StoredLog }
  | { cause: 'file'; message: string; attachmentId: string }
  | { cause: 'revision_conflict' | 'duplicate_log'; message: string; current: StoredLog }
  | { cause: 'deleted'; message: string; revision: number };

/** Why the last try did not get through. Every one of these is tried again without end. */
export const DELAYS = [
  'no_answer',
  'foreign_answer',
  'server_error',
  'put_off',
  'rate_limited',
  'storage',
  'short_signal',
] as const;
export type Delay = (typeof DELAYS)[number];

/** Names the log on screen, also once it has been deleted. */
export type LogLabel = { site: string; date: string; shift: Shift };

/** The revision that an email's requests ask for, and the subject that goes with it. */
export type NamedRevision = { revision: number; submittedAt: string; subject: string };

/** A file that keeps its item waiting: a clip that is slow or broke off, or any file that was refused. */
export type HeldBy = {
  attachmentId: string;
  /** How long it takes at the speed last measured. */
  needsMs?: number;
  /** How long the last few tries lasted before they broke off. */
  breaksMs: number[];
};

export type ItemProgress = {
  attempts: number;
  /** Tries in a row that went wrong in a way that may be this item's own fault. */
  setbacks: number;
  delay?: Delay;
  nextAttemptAt?: string;
  retryAfter?: { until: string; waitMs: number };
  heldBy?: HeldBy;
  /** An email has gone ahead of this submission, by mail or into the server's folder. */
  emailedAhead?: EmailReply['delivery'];
  failure?: Failure;
  /** The final request has left at least once, so the server may hold it. */
  dispatched?: boolean;
  /** Attachments that the user chose to send without. */
  omitted?: string[];
  terms?: WriteTerms;
  /** Set at an email's first request. From then on it no longer follows its log. */
  named?: NamedRevision;
  /** The Submit whose revision that request carried, as an advance copy. */
  aheadOf?: string;
};

type ItemBase = ItemProgress & {
  id: string;
  /** Position in the queue: a counter, so that no clock change can reorder items. */
  order: number;
  logId: string;
  label: LogLabel;
  createdAt: string;
  /** The phone's name and clock when the user sent this content, so that every try says the same. */
  filer?: Filer;
};

/** Points at the working copy that it froze; `month` is the month in which it counts. */
export type SubmitItem = ItemBase & { kind: 'submit'; copyId: string; month: string };

/** Carries the log as it stood (`draft`), or has the server send the newest Submit, which is at least `revision`. */
export type EmailItem = ItemBase & {
  kind: 'email';
  options: EmailOptions;
  revision: number;
  draft?: LogForm;
  /** It came with a Submit, and the user did not ask for it singly. */
  automatic?: boolean;
};

/** `cameBack`: it had been carried out once, and the server has the log again. */
export type DeleteItem = ItemBase & { kind: 'delete'; cameBack?: boolean };

/** Gives the server what it has `lost`: this version of a log, or only files of it. `files` are the ids to upload. */
export type RepairItem = ItemBase & { kind: 'repair'; log: StoredLog; lost: 'log' | 'files'; files: string[] };

export type OutboxItem = SubmitItem | EmailItem | DeleteItem | RepairItem;

export function writesLog(item: OutboxItem): item is SubmitItem | RepairItem {
  return item.kind === 'submit' || item.kind === 'repair';
}

/** The terms on which to overwrite or delete exactly this version, which the user has now seen. */
export function termsOver(current: StoredLog, terms: WriteTerms = {}): WriteTerms {
  const known = joinLineages([fingerprintOf(current)], lineageFrom(terms.known));
  return { ...terms, base: current.revision, known: lineageText(known) };
}

/** A conflict is settled only by the user's choice; no later revision may replace it. */
export function isConflict(failure: Failure): boolean {
  return failure.cause !== 'refused' && failure.cause !== 'file';
}
