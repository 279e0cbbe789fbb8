import type { OutboxQueue } from '../outbox/outboxQueue';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies, WorkingCopy } from './workingCopies';

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies };

/**
 * The number under which a copy goes, and the server's revision that it grew from. That is the filed one, since a pull
 * leaves a log with unsent work alone, unless the user chose to overwrite a newer one.
 */
export function numbersOf({ queue, serverCopies }: Needs, copy: WorkingCopy): { base: number; revision: number } {
  const base = queue.submitOf(copy)?.terms?.base ?? serverCopies.revision(copy.logId);
  return { base, revision: Math.max(copy.revision, base + 1) };
}

/** The newest revision on the server that this phone has shown the user, or may have put there itself. */
export function newestKnownRevision(needs: Needs, logId: string): number {
  const known = needs.copies.of(logId).map((copy) => {
    const { failure, dispatched } = needs.queue.submitOf(copy) ?? {};
    if (failure?.cause === 'revision_conflict') return failure.current.revision;
    const { base, revision } = numbersOf(needs, copy);
    return dispatched && !failure ? revision : base;
  });
  return Math.max(needs.serverCopies.revision(logId), ...known);
}
