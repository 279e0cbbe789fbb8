import { termsOver, type Failure, type HeldBy, type ItemProgress, type OutboxItem } from './items';
import { SendError } from './sendError';
import { hasSteppedAside, steppedAside } from './sendingOrder';
import { isClip, isLarge, SLOW_MS } from './uploader';
import { Postponed, underlying, UploadError } from './uploadErrors';

/** What becomes of an item after a try that did not deliver it. `progress` is what to store of that. */
export type Verdict = { progress: Partial<ItemProgress> } & (
  | { outcome: 'pause' | 'fail' }
  | { outcome: 'postpone'; waitMs: number }
  /** `unexplained`: the fault may be the link's or this item's, and only another call can tell which. */
  | { outcome: 'back_off'; retryAfterMs?: number; unexplained?: boolean }
);

const BREAKS_REMEMBERED = 3;
const CHANGED_BEFORE_DELETE =
  'Another phone has changed this log, so it is still on the server. Retry deletes it anyway. Cancel brings it back.';

function failing(failure: Failure, more: Partial<ItemProgress> = {}): Verdict {
  return { outcome: 'fail', progress: { ...more, failure, delay: undefined, nextAttemptAt: undefined } };
}

function fileFailure({ file }: UploadError, reason: string): Failure {
  return { cause: 'file', attachmentId: file.attachment.id, message: `${file.name} ${reason}` };
}

function refusalOf(item: OutboxItem, { message, details }: SendError): Failure {
  if (item.kind !== 'delete' && details) {
    const { code, current, revision = 0 } = details;
    if (code === 'deleted') return { cause: code, message, revision };
    if (current && (code === 'revision_conflict' || code === 'duplicate_log')) return { cause: code, message, current };
  }
  return { cause: 'refused', message };
}

/** One window spent on a video is evidence enough; a photo may just have met the end of one. */
function takesWholeWindows({ file, pace }: UploadError): boolean {
  return isLarge(file) || (isClip(file) && (pace.needsMs() ?? 0) > SLOW_MS);
}

function setbacksAfter(item: OutboxItem, error: SendError, upload?: UploadError): number {
  // Mail being down or rationed is no reason to keep other logs from the server.
  if (item.kind === 'email' && !upload && error.details) return steppedAside(item);
  if (error.kind === 'server_error') return item.setbacks + 1;
  if (error.kind === 'no_answer' && upload?.pace.sentShare)
    return takesWholeWindows(upload) ? steppedAside(item) : item.setbacks + 1;
  return hasSteppedAside(item) ? item.setbacks : 0;
}

/** A file that was refused holds its item back, and so does a clip that stopped part of the way. */
function holdOf({ heldBy }: OutboxItem, { kind }: SendError, upload?: UploadError): { heldBy?: HeldBy } {
  if (!upload) return {};
  const { file, pace } = upload;
  const attachmentId = file.attachment.id;
  const earlierBreaksMs = heldBy?.breaksMs ?? [];
  if (kind === 'refused') return { heldBy: { attachmentId, breaksMs: earlierBreaksMs } };
  if (!isClip(file) || pace.sentShare === 0) return {};

  const breaksMs = [...earlierBreaksMs, ...(kind === 'no_answer' ? [Math.round(pace.movedAtMs)] : [])];
  const needsMs = pace.needsMs() ?? (heldBy?.attachmentId === attachmentId ? heldBy.needsMs : undefined);
  return { heldBy: { attachmentId, needsMs, breaksMs: breaksMs.slice(-BREAKS_REMEMBERED) } };
}

export function judge(item: OutboxItem, thrown: unknown): Verdict {
  const upload = thrown instanceof UploadError ? thrown : undefined;
  const error = underlying(thrown);

  if (error instanceof Postponed) {
    const delay = error.waitMs > 0 ? 'short_signal' : undefined;
    return { outcome: 'postpone', waitMs: error.waitMs, progress: { attempts: item.attempts, delay } };
  }
  if (upload && error === undefined) return failing(fileFailure(upload, 'is no longer on this phone.'));
  if (!(error instanceof SendError))
    return { outcome: 'back_off', progress: { delay: 'storage', setbacks: steppedAside(item) } };
  if (error.kind === 'unauthorized') return { outcome: 'pause', progress: {} };
  if (item.kind === 'delete' && error.details?.current) {
    const { current } = error.details;
    return failing(
      { cause: 'refused', message: CHANGED_BEFORE_DELETE, current },
      { terms: termsOver(current, item.terms) },
    );
  }
  // The server has lost something. The pull that follows finds out what, and the email then waits for its repair.
  if (error.details?.code === 'revision_missing')
    return { outcome: 'back_off', progress: { delay: 'server_error', setbacks: steppedAside(item), named: undefined } };

  const hold = holdOf(item, error, upload);
  if (error.kind === 'refused')
    return failing(upload ? fileFailure(upload, `was refused: ${error.message}`) : refusalOf(item, error), hold);
  const setbacks = setbacksAfter(item, error, upload);
  return {
    outcome: 'back_off',
    retryAfterMs: error.retryAfterMs,
    unexplained: !error.details && error.kind !== 'rate_limited' && setbacks <= item.setbacks,
    progress: { ...hold, delay: error.details?.deferred ? 'put_off' : error.kind, setbacks },
  };
}
