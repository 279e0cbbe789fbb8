import type { StoredAttachment, StoredLog } from '../../../rules/log/dailyLog';
import { filesLost, filesNotVouchedFor, isSameCopy, standingOf, wasDeletedWith } from '../../../rules/log/reconcile';
import type { ChangeElsewhere } from './pullNotes';
import type { Repair, Repairs } from './repairs';

// What the phone does about each thing that the server says of a log. Nothing here writes.

/** The server's version, or the versions that its deletion took. With neither, the server has no trace of the log. */
export type ServerWord = { logId: string; log?: StoredLog; deletedLineage?: readonly string[] };

/** `sending`: a Submit or a deletion is in the outbox. `editing`: the log is open, or has a draft. */
export type UnsentWork = 'sending' | 'editing';

export type Response = {
  logId: string;
  /** The new server's copy. */
  store?: StoredLog;
  remove?: boolean;
  repair?: Repair;
  /** A log that the user deleted here, to ask about. */
  cameBack?: StoredLog;
  /** A change that cannot be taken in under unsent work. */
  passedOver?: ChangeElsewhere;
  /** Look again once the outbox has no item of this log. */
  later?: boolean;
};

type Lookups = Pick<Repairs, 'atHand' | 'hasComeBack'>;

/** Keeps `log` as the server's copy, and sends what it can of the `lacking` files. The rest are marked lost. */
async function keep(
  log: StoredLog,
  mine: StoredLog | undefined,
  { lacking, lost }: { lacking: StoredAttachment[]; lost: Repair['lost'] },
  lookups: Lookups,
): Promise<Pick<Response, 'store' | 'repair'>> {
  // A file stays marked if the user chose to go without it, and is then not offered again.
  const untried = lost === 'files' ? lacking.filter(({ id }) => !mine?.lostFiles?.includes(id)) : lacking;
  const files = await lookups.atHand(untried);
  const lostFiles = lacking.map(({ id }) => id).filter((id) => !files.includes(id));
  const copy = { ...log, lostFiles: lostFiles.length > 0 ? lostFiles : undefined };
  return {
    store: mine?.revision === copy.revision && isSameCopy(mine, copy) ? undefined : copy,
    repair: lost === 'log' || files.length > 0 ? { log: copy, lost, files } : undefined,
  };
}

export async function respondTo(
  { logId, log, deletedLineage }: ServerWord,
  mine: StoredLog | undefined,
  work: UnsentWork | undefined,
  lookups: Lookups,
): Promise<Response> {
  if (deletedLineage && (!mine || wasDeletedWith(deletedLineage, mine))) {
    return work ? { logId, passedOver: 'deleted' } : { logId, remove: true };
  }
  const standing = log && (mine ? standingOf(log, mine) : 'newer');

  // Whatever is in the outbox meets the server's version there, and carries all that a repair would.
  if (work === 'sending') {
    if (standing === 'newer' || standing === 'diverged') return { logId, passedOver: 'corrected' };
    return { logId, later: standing === 'same' && !log?.lostFiles ? undefined : true };
  }

  if (log && standing === 'newer' && work) {
    const files = mine && (await keep(mine, mine, { lacking: filesLost(mine, log), lost: 'files' }, lookups));
    return { logId, ...files, passedOver: 'corrected' };
  }
  if (log && (standing === 'newer' || standing === 'same')) {
    if (!work && (await lookups.hasComeBack(log))) return { logId, cameBack: log };
    return { logId, ...(await keep(log, mine, { lacking: filesLost(log, log), lost: 'files' }, lookups)) };
  }

  // The server takes the repair where it holds nothing or an ancestor. Otherwise it refuses, and the user is asked.
  return {
    logId,
    ...(mine && (await keep(mine, mine, { lacking: filesNotVouchedFor(mine, log), lost: 'log' }, lookups))),
  };
}
