import { plural } from '../utils/plural';
import { choicesFor, type OutboxChoice } from './choices';
import { holdingFile, letsEmailAhead, toFollowNote } from './heldFiles';
import type { Delay, OutboxItem } from './items';
import type { ItemFile, OutboxStorage } from './ports';
import type { OutboxRunner } from './runner';
import type { RunnerStatus } from './runnerStatus';
import { candidatesOf } from './sendingOrder';

// The outbox in words: the answer to "has it gone?".

export type UploadState = 'pending' | 'uploading' | 'done' | 'error';
export type UploadProgress = { state: UploadState; sentShare: number };
export type FileProgress = ItemFile & UploadProgress;

export type OutboxEntry = {
  item: OutboxItem;
  state: 'waiting' | 'sending' | 'failed';
  /** Why it waits or failed, or what it is doing. */
  reason: string;
  /** By the phone's clock. Absent when no timer decides it. */
  nextTryAt?: number;
  files: FileProgress[];
  choices: OutboxChoice[];
  /** Such as "Office emailed, 1 video to follow". */
  toFollow?: string;
  /** How long a connection the slow file needs, at the speed last measured. */
  slowFile?: { name: string; needsMs: number };
  /** A file holds the log back, and nobody is to be emailed about it. */
  offersEmail: boolean;
};

const DELAY_REASONS: Record<Delay, string> = {
  no_answer: 'The server did not answer.',
  foreign_answer: 'Something other than the server answered. This Wi-Fi may want you to log in.',
  put_off: 'The mail server has not yet taken it for every recipient.',
  server_error: 'The server has a problem just now.',
  rate_limited: 'The server asked us to wait.',
  storage: 'This phone had trouble with its own storage. It may be out of space.',
  short_signal:
    'The last connections were too short for it, so it stopped to spare data and battery. Send now makes a full try.',
};

const BLOCKED = 'A proxy or firewall turns this one away, though the server answers. Tell whoever runs the server.';

export function uploadProgress(
  attachmentId: string,
  uploaded: boolean,
  items: readonly OutboxItem[],
  { uploads }: RunnerStatus,
): UploadProgress {
  const sentShare = uploads[attachmentId];
  if (uploaded) return { state: 'done', sentShare: 1 };
  if (sentShare !== undefined) return { state: 'uploading', sentShare };
  const failed = items.some(({ failure }) => failure?.cause === 'file' && failure.attachmentId === attachmentId);
  return { state: failed ? 'error' : 'pending', sentShare: 0 };
}

export function outboxEntries(storage: OutboxStorage, runner: OutboxRunner, now: number): OutboxEntry[] {
  const status = runner.status.getState();
  const order = runner.order();
  const heldItems = new Set(order.held);
  const candidates = new Set(candidatesOf(order));
  const passedOver = new Set(order.aside.filter((item) => !candidates.has(item)));
  const logsWithEmail = new Set(
    storage.items().flatMap((item) => (item.kind === 'email' && !item.draft ? item.logId : [])),
  );

  function whyItWaits(item: OutboxItem, files: ItemFile[]): Pick<OutboxEntry, 'reason' | 'nextTryAt'> {
    if (heldItems.has(item)) {
      const lacksItsLog = item.kind === 'email' && storage.awaitsItsLog(item);
      return {
        reason: lacksItsLog
          ? 'Goes once its log has been submitted and has arrived.'
          : 'Waits for an earlier item of this log.',
      };
    }
    if (!status.connected) {
      const what = holdingFile(item, files) ? 'Tries again' : 'Goes';
      return { reason: `No signal. ${what} as soon as you are connected.` };
    }
    if (status.needsSignIn) return { reason: 'Goes once you sign in again.' };
    if (passedOver.has(item)) return { reason: 'Had trouble, so the others go first.' };

    const waitMs = runner.remainingWaitMs(item.id);
    if (waitMs === 0 || !item.delay) return { reason: 'Waits for its turn.' };
    const isBlocked = item.delay === 'foreign_answer' && item.setbacks > 0 && status.reachable;
    return { reason: isBlocked ? BLOCKED : DELAY_REASONS[item.delay], nextTryAt: now + waitMs };
  }

  function explain(item: OutboxItem, files: FileProgress[]): Pick<OutboxEntry, 'state' | 'reason' | 'nextTryAt'> {
    if (item.failure) return { state: 'failed', reason: item.failure.message };
    const isUploading = !heldItems.has(item) && files.some((file) => file.state === 'uploading');
    if (item.id !== status.sendingItemId && !isUploading) return { state: 'waiting', ...whyItWaits(item, files) };
    const left = files.filter((file) => !file.uploaded).length;
    const reason = left > 0 ? `Uploading: ${plural(left, 'file')} to go.` : 'Waiting for the server to confirm.';
    return { state: 'sending', reason };
  }

  return storage.items().map((item) => {
    const files = storage
      .filesOf(item)
      .map((file) => ({ ...file, ...uploadProgress(file.attachment.id, file.uploaded, [item], status) }));
    const explanation = explain(item, files);
    const [holding, needsMs] = [holdingFile(item, files), item.heldBy?.needsMs];
    return {
      item,
      files,
      ...explanation,
      choices: choicesFor(item, explanation.state === 'sending'),
      toFollow: toFollowNote(item, files),
      slowFile: holding && needsMs && !item.failure ? { name: holding.name, needsMs } : undefined,
      offersEmail: letsEmailAhead(item, files) && !item.emailedAhead && !logsWithEmail.has(item.logId),
    };
  });
}
