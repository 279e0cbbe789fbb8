import { isOffline, type RunnerStatus } from './runnerStatus';
import type { UnsentWork } from './unsentWork';

export type SyncBanner = {
  kind: 'offline' | 'sign-in' | 'sending' | 'waiting' | 'failed';
  text: string;
  /** Something has failed. */
  alarming: boolean;
};

export function syncBanner({ waiting, failed, changes }: UnsentWork, status: RunnerStatus): SyncBanner | undefined {
  const alarming = failed.count > 0;
  const andFailed = alarming ? `, ${failed.words} failed` : '';
  const banner = (kind: SyncBanner['kind'], text: string): SyncBanner => ({ kind, text, alarming });

  if (waiting.count > 0) {
    if (isOffline(status)) return banner('offline', `Offline — ${waiting.words} waiting${andFailed}`);
    if (status.needsSignIn) return banner('sign-in', `Sign in to send — ${waiting.words} waiting${andFailed}`);
    if (status.sendingItemId) return banner('sending', `Sending — ${waiting.words} to go${andFailed}`);
    return banner('waiting', `${waiting.words} waiting${andFailed} — tap to ${alarming ? 'fix' : 'see why'}`);
  }
  if (status.needsSignIn && !isOffline(status)) return banner('sign-in', `Sign in again to keep sending${andFailed}`);
  if (alarming) return banner('failed', `${failed.words} failed — tap to fix`);
  return isOffline(status) ? banner('offline', `Offline — ${changes ?? 'nothing'} waiting`) : undefined;
}
