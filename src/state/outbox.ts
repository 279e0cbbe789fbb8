import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxItem } from '../outbox/items';
import {
  outboxEntries,
  syncBanner,
  uploadProgress,
  type OutboxEntry,
  type SyncBanner,
  type UploadProgress,
} from '../outbox/overview';
import type { RunnerStatus } from '../outbox/runnerStatus';
import type { StoredAttachment } from '../rules/log';
import { systemClock } from '../services/clock';
import type { Receipt } from '../services/store/formats';
import { useAccount } from './account';

export type { Receipt } from '../services/store/formats';

/** Oldest first. */
export function useOutboxItems(): readonly OutboxItem[] {
  return useStore(useAccount().queue.state);
}

export function useRunnerStatus(): RunnerStatus {
  return useStore(useAccount().runner.status);
}

/** Redraws with every step of an upload, so keep it to the component that shows them. */
export function useOutboxEntries(): OutboxEntry[] {
  const { ledger, runner } = useAccount();
  useOutboxItems();
  useRunnerStatus();
  return outboxEntries(ledger, runner, systemClock.now());
}

export function useSyncBanner(): SyncBanner | undefined {
  const items = useOutboxItems();
  return useStore(
    useAccount().runner.status,
    useShallow((status) => syncBanner(items, status)),
  );
}

/** Newest first. */
export function useReceipts(): readonly Receipt[] {
  return useStore(useAccount().receipts.state);
}

export function useUploadState(attachment: StoredAttachment): UploadProgress {
  const { files, runner } = useAccount();
  const items = useOutboxItems();
  return useStore(
    runner.status,
    useShallow((status) => uploadProgress(attachment.id, files.remoteKeyOf(attachment) !== undefined, items, status)),
  );
}
