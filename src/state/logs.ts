import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LogForm } from '../rules/form/logForm';
import type { LogSummary } from '../services/store/logs/logList';
import type { ChangeElsewhere } from '../services/store/pull/pullNotes';
import { useAccount, useWholeAccount } from './account';

export { blocksSubmit, emailsAsDraft, isFirstDraft, type LogSummary } from '../services/store/logs/logList';

/** Newest first. */
export function useLogSummaries(): readonly LogSummary[] {
  return useStore(useAccount().logList.state);
}

/** Undefined for a new log that has not been touched. Follows saves and status changes, not keystrokes. */
export function useLogSummary(logId: string): LogSummary | undefined {
  const { logList } = useAccount();
  return useStore(logList.state, () => logList.summary(logId));
}

/** Keeps the log open while the caller is mounted, and saves it on leaving. `gone` is deleted or unreadable. */
export function useOpenLog(logId: string, onSaveFailed: (error: unknown) => void): 'opening' | 'open' | 'gone' {
  const { logs, openLogs } = useAccount();
  const [triedId, setTriedId] = useState<string>();
  const isOpen = useStore(openLogs.state, (open) => open[logId] !== undefined);

  useEffect(() => {
    void logs.open(logId).then(() => setTriedId(logId));
    return () => void logs.close(logId).catch(onSaveFailed);
  }, [logs, logId, onSaveFailed]);

  if (isOpen) return 'open';
  return triedId === logId ? 'gone' : 'opening';
}

/** A part of an open log. `select` must return a primitive or a part of the form itself, not a new object. */
export function useLogForm<Part>(logId: string, select: (form: LogForm) => Part): Part | undefined {
  return useStore(useAccount().openLogs.state, (open) => {
    const form = open[logId]?.form;
    return form && select(form);
  });
}

/** Set while what is on screen could not be stored. */
export function useSaveError(logId: string): string | undefined {
  return useStore(useAccount().openLogs.state, (open) => open[logId]?.saveError);
}

/** Undefined once this phone has heard of all the account's logs. */
export function useFirstPull(): 'loading' | 'failed' | undefined {
  const { pullNotes, runner } = useWholeAccount();
  const isDue = useStore(pullNotes.state, (notes) => notes.firstPullDue);
  const hasFailed = useStore(
    runner.status,
    (status) => status.refreshFailed || !status.connected || status.needsSignIn,
  );
  if (!isDue) return undefined;
  return hasFailed ? 'failed' : 'loading';
}

/** How many of the server's logs this version of the app cannot read. */
export function useUnreadableCount(): number {
  return useStore(useWholeAccount().pullNotes.state, (notes) => notes.unreadable.length);
}

export function useChangeElsewhere(logId: string): ChangeElsewhere | undefined {
  const { pullNotes } = useWholeAccount();
  return useStore(pullNotes.state, () => pullNotes.changeElsewhere(logId));
}
