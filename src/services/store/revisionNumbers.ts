import type { LogShelves } from './logShelves';
import type { WorkingCopy } from './workingCopies';

/**
 * The number under which a copy goes, and the server's revision that it grew from. That is the filed one, since a pull
 * leaves a log with unsent work alone, unless the user chose to overwrite a newer one.
 */
export function numbersOf({ queue, filed }: LogShelves, copy: WorkingCopy): { base: number; revision: number } {
  const base = queue.submitOf(copy)?.terms?.base ?? filed.revision(copy.logId);
  return { base, revision: Math.max(copy.revision, base + 1) };
}

/** The newest revision on the server that this phone has shown the user, or may have put there itself. */
export function newestKnownRevision(shelves: LogShelves, logId: string): number {
  const known = shelves.copies.of(logId).map((copy) => {
    const { failure, dispatched } = shelves.queue.submitOf(copy) ?? {};
    if (failure?.cause === 'revision_conflict') return failure.current.revision;
    const { base, revision } = numbersOf(shelves, copy);
    return dispatched && !failure ? revision : base;
  });
  return Math.max(shelves.filed.revision(logId), ...known);
}
