import { plural } from '../utils/plural';
import type { OutboxItem } from './items';
import { isOffline, type RunnerStatus } from './runnerStatus';

export type SyncBanner = { kind: 'offline' | 'sign-in' | 'sending' | 'waiting' | 'failed'; text: string };

/** To the user, a log and the email that goes with it are one thing sent. */
function countSubmissions(items: readonly OutboxItem[]): number {
  const submits = items.filter((item) => item.kind === 'submit');
  const submittedIds = new Set(submits.map((item) => item.logId));
  return submits.length + items.filter((item) => !submittedIds.has(item.logId)).length;
}

export function syncBanner(items: readonly OutboxItem[], status: RunnerStatus): SyncBanner | undefined {
  const failed = countSubmissions(items.filter((item) => item.failure));
  const waiting = countSubmissions(items.filter((item) => !item.failure));
  const submissions = plural(waiting, 'submission');

  if (isOffline(status) && (waiting > 0 || failed === 0))
    return { kind: 'offline', text: `Offline — ${submissions} waiting` };
  if (status.needsSignIn) {
    return {
      kind: 'sign-in',
      text: waiting > 0 ? `Sign in to send — ${submissions} waiting` : 'Sign in again to keep sending',
    };
  }
  if (status.sendingItemId && waiting > 0) return { kind: 'sending', text: `Sending — ${submissions} to go` };
  if (failed > 0) return { kind: 'failed', text: `${plural(failed, 'submission')} failed — tap to fix` };
  return waiting > 0 ? { kind: 'waiting', text: `${submissions} waiting — tap to see why` } : undefined;
}
