import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { toFollowNote } from '../outbox/heldFiles';
import type { OutboxItem } from '../outbox/items';
import { outboxEntries, uploadProgress, type OutboxEntry, type UploadProgress } from '../outbox/outboxEntries';
import type { RunnerStatus } from '../outbox/runnerStatus';
import { syncBanner, type SyncBanner } from '../outbox/syncBanner';
import { unsentWork, type UnsentWork } from '../outbox/unsentWork';
import type { StoredAttachment } from '../rules/log/dailyLog';
import { systemClock } from '../services/clock';
import type { Receipt } from '../services/store/storage/formats';
import { useWholeAccount } from './account';
import { usePeopleUnsent } from './people';

export type { Receipt } from '../services/store/storage/formats';

/** Oldest first. */
export function useOutboxItems(): readonly OutboxItem[] {
  return useStore(useWholeAccount().queue.state);
}

export function useRunnerStatus(): RunnerStatus {
  return useStore(useWholeAccount().runner.status);
}

/** Redraws with every step of an upload, so keep it to the component that shows them. */
export function useOutboxEntries(): OutboxEntry[] {
  const { runnerStorage, runner } = useWholeAccount();
  useOutboxItems();
  useRunnerStatus();
  return outboxEntries(runnerStorage, runner, systemClock.now());
}

export function useUnsentWork(): UnsentWork {
  const items = useOutboxItems();
  const settings = useStore(useWholeAccount().profile.state, ({ unsent }) => Object.keys(unsent).length > 0);
  const people = usePeopleUnsent();
  return useMemo(() => unsentWork(items, { settings, people }), [items, settings, people]);
}

export function useSyncBanner(): SyncBanner | undefined {
  const work = useUnsentWork();
  return useStore(
    useWholeAccount().runner.status,
    useShallow((status) => syncBanner(work, status)),
  );
}

/** Such as "Office emailed, 1 video to follow", once an email has gone ahead of this log. */
export function useToFollowNote(logId: string): string | undefined {
  const { queue, runner, runnerStorage } = useWholeAccount();
  const item = useStore(queue.state, () => queue.of(logId).find(({ emailedAhead }) => emailedAhead));
  // The status changes as each upload ends.
  return useStore(runner.status, () => item && toFollowNote(item, runnerStorage.filesOf(item)));
}

/** Newest first. */
export function useReceipts(): readonly Receipt[] {
  return useStore(useWholeAccount().receipts.state);
}

export function useUploadState(attachment: StoredAttachment): UploadProgress {
  const { uploads, runner, runnerStorage } = useWholeAccount();
  const items = useOutboxItems();
  const repair = items.find((item) => item.kind === 'repair' && item.files.includes(attachment.id));
  const isUploaded = (): boolean =>
    repair
      ? runnerStorage.filesOf(repair).some((file) => file.uploaded && file.attachment.id === attachment.id)
      : uploads.remoteKeyOf(attachment) !== undefined;
  return useStore(
    runner.status,
    useShallow((status) => uploadProgress(attachment.id, isUploaded(), items, status)),
  );
}
