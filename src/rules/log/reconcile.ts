import { attachmentsOf, type StoredAttachment, type StoredLog } from './dailyLog';
import { fingerprintOf, isAmong, lineageOf } from './lineage';

// What a phone makes of the server's version of a log, beside its own copy of what was submitted.

/** `diverged`: each has something that the other never saw, so only the user can choose. */
export type ServerStanding = 'same' | 'newer' | 'older' | 'diverged';

export function standingOf(server: StoredLog, mine: StoredLog): ServerStanding {
  if (fingerprintOf(server) === fingerprintOf(mine)) return 'same';
  // A server that tells no ancestry would acknowledge the same repair without end.
  if (server.ancestors ? isAmong(lineageOf(server), mine) : server.revision > mine.revision) return 'newer';
  return isAmong(lineageOf(mine), server) ? 'older' : 'diverged';
}

/** Whether a deletion took this version. One that names no versions is taken at its word. */
export function wasDeletedWith(deletedLineage: readonly string[], mine: StoredLog): boolean {
  return deletedLineage.length === 0 || isAmong(deletedLineage, mine);
}

const sentFilesOf = (log: StoredLog): StoredAttachment[] => attachmentsOf(log).filter(({ omitted }) => !omitted);

/** The files of `log` that the server has said it lost. */
export function filesLost(log: StoredLog, server: StoredLog): StoredAttachment[] {
  return sentFilesOf(log).filter(({ id }) => server.lostFiles?.includes(id));
}

/** The files of `log` that the server's version, if it has one, gives no reason to think that it holds. */
export function filesNotVouchedFor(log: StoredLog, server: StoredLog | undefined): StoredAttachment[] {
  const named = new Set(server && sentFilesOf(server).map(({ id }) => id));
  return sentFilesOf(log).filter(({ id }) => !named.has(id) || server?.lostFiles?.includes(id));
}

/** Whether two copies of one version also agree in all that the server adds to it. */
export function isSameCopy(one: StoredLog, other: StoredLog): boolean {
  const added = (log: StoredLog): string =>
    JSON.stringify([log.ancestors, log.lostFiles ?? [], attachmentsOf(log).map((file) => file.remoteKey)]);
  return added(one) === added(other);
}
