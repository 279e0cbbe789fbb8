import { plural } from '../utils/plural';
import { choicesFor, type OutboxChoice } from './choices';
import type { Delay, OutboxItem } from './items';
import type { ItemFile, OutboxStorage } from './ports';
import type { OutboxRunner } from './runner';
import type { RunnerStatus } from './runnerStatus';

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
};

const DELAY_REASONS: Record<Delay, string> = {
  no_answer: 'The server did not answer.',
  foreign_answer: 'Something other than the server answered. This Wi-Fi may want you to log in.',
  server_error: 'The server has a problem just now.',
  rate_limited: 'The server asked us to wait.',
  storage: 'This phone had trouble with its own storage. It may be out of space.',
};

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
  const { line, aside, held } = runner.order();
  const heldItems = new Set(held);
  const asideItems = new Set(aside);

  function explain(item: OutboxItem, files: FileProgress[]): Pick<OutboxEntry, 'state' | 'reason' | 'nextTryAt'> {
    if (item.failure) return { state: 'failed', reason: item.failure.message };
    if (item.id === status.sendingItemId) {
      const left = files.filter((file) => !file.uploaded).length;
      return {
        state: 'sending',
        reason: left > 0 ? `Uploading: ${plural(left, 'file')} to go.` : 'Waiting for the server to confirm.',
      };
    }

    const state = 'waiting';
    if (heldItems.has(item)) {
      return {
        state,
        reason:
          item.kind === 'email'
            ? 'Goes once its log has been submitted and has arrived.'
            : 'Waits for an earlier item of this log.',
      };
    }
    if (!status.connected) return { state, reason: 'No signal. Goes as soon as you are connected.' };
    if (status.needsSignIn) return { state, reason: 'Goes once you sign in again.' };
    if (asideItems.has(item) && line.length > 0) return { state, reason: 'Had trouble, so other logs go first.' };

    const waitMs = runner.remainingWaitMs(item.id);
    if (waitMs === 0 || !item.delay) return { state, reason: 'Waits for its turn.' };
    return { state, reason: DELAY_REASONS[item.delay], nextTryAt: now + waitMs };
  }

  return storage.items().map((item) => {
    const files = storage
      .filesOf(item)
      .map((file) => ({ ...file, ...uploadProgress(file.attachment.id, file.uploaded, [item], status) }));
    const explanation = explain(item, files);
    return { item, files, ...explanation, choices: choicesFor(item, explanation.state === 'sending') };
  });
}
