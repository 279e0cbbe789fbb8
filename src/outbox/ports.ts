import type { EmailReply, WriteTerms } from '../rules/api/wire';
import type { EmailRequest } from '../rules/email/email';
import type { Attachment, DailyLog } from '../rules/log/dailyLog';
import type { EmailItem, ItemProgress, OutboxItem } from './items';

// What the runner needs from the outside world.

export type CallOptions = { signal?: AbortSignal; onProgress?: (sentShare: number) => void };

/** The last request of an item, made once its files are up. */
export type Delivery =
  | { kind: 'submit'; log: DailyLog; terms: WriteTerms }
  | { kind: 'email'; request: EmailRequest }
  | { kind: 'delete'; logId: string; requestId: string; base?: number; known?: string };

/** The server's word that it has an item, with the time by its own clock. */
export type Acknowledgement = { at: string } & Partial<Omit<EmailReply, 'id'>>;

/** Every call rejects with a `SendError`, unless the phone itself fails, and can be repeated with one effect. */
export type OutboxApi = {
  ping(options: CallOptions): Promise<void>;
  /** Resolves to the file's remote key. */
  upload(logId: string, attachment: Attachment, options: CallOptions): Promise<string>;
  deliver(delivery: Delivery, options: CallOptions): Promise<Acknowledgement>;
};

/** An attachment, with the words by which a message names it. */
export type ItemFile = { attachment: Attachment; name: string; uploaded: boolean };

export type OutboxStorage = {
  /** Oldest first. */
  items(): readonly OutboxItem[];
  onItemsChanged(listener: () => void): () => void;
  /** Whether the revision that this email is about has yet to reach the server. */
  awaitsItsLog(item: EmailItem): boolean;
  /** Whether this email carries an advance copy of a revision that a file keeps from the server. */
  goesAhead(item: EmailItem): boolean;
  filesOf(item: OutboxItem): ItemFile[];
  /** Whether the file is on the phone, at its full size. */
  hasFile(attachment: Attachment): Promise<boolean>;

  // Bookkeeping takes effect even when it cannot be stored: a full phone must still send.
  markUploaded(attachment: Attachment, remoteKey: string): Promise<void>;
  markNotOnServer(attachmentIds: readonly string[]): void;
  recordProgress(itemId: string, progress: Partial<ItemProgress>): Promise<void>;

  /** Undefined when the item was cancelled meanwhile. From here on a submission cannot be. */
  dispatch(itemId: string): Promise<Delivery | undefined>;
  complete(itemId: string, delivery: Delivery, acknowledgement: Acknowledgement): Promise<void>;
  /** Removes refused revisions that a later one has replaced, and finishes removals that were interrupted. */
  tidy(): Promise<void>;
};

/** One step of bringing the phone up to date while there is nothing to send. Resolves true while more remains. */
export type RefreshStep = (options: CallOptions) => Promise<boolean>;
