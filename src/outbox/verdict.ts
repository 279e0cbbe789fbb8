import type { WriteTerms } from '../rules/api/wire';
import { termsOver, writesLog, type Delay, type Failure, type HeldBy, type OutboxItem } from './items';
import { SendError } from './sendError';
import { hasSteppedAside, SETBACKS_TO_STEP_ASIDE } from './sendingOrder';
import { withBreak } from './signalWindows';
import { isClip, isLarge } from './uploader';
import { underlying, UploadError } from './uploadErrors';

/** What becomes of an item after a try that did not deliver it. */
export type Verdict =
  | { outcome: 'pause' }
  | { outcome: 'fail'; failure: Failure; terms?: WriteTerms }
  /** `unexplained`: the fault may be the link's or this item's, and only another call can tell which. */
  | {
      outcome: 'wait';
      delay: Delay;
      setbacks: number;
      retryAfterMs?: number;
      unexplained?: boolean;
      followsItsLog?: boolean;
    };

const CHANGED_BEFORE_DELETE =
  'Another phone has changed this log, so it is still on the server. Retry deletes it anyway. Cancel brings it back.';

export function steppedAside(item: OutboxItem): number {
  return Math.max(item.setbacks + 1, SETBACKS_TO_STEP_ASIDE);
}

function fileFailure({ file }: UploadError, reason: string): Verdict {
  const message = `${file.name} ${reason}`;
  return { outcome: 'fail', failure: { cause: 'file', attachmentId: file.attachment.id, message } };
}

function refusalOf(item: OutboxItem, { message, details }: SendError): Failure {
  if (writesLog(item) && details) {
    const { code, current, revision = 0 } = details;
    if (code === 'deleted') return { cause: code, message, revision };
    if (current && (code === 'revision_conflict' || code === 'duplicate_log')) return { cause: code, message, current };
  }
  return { cause: 'refused', message };
}

function setbacksAfter(item: OutboxItem, error: SendError, upload?: UploadError): number {
  // Mail being down or rationed is no reason to keep other logs from the server.
  if (item.kind === 'email' && !upload && error.details) return steppedAside(item);
  if (error.kind === 'server_error') return item.setbacks + 1;
  // One window spent on a video is evidence enough; a photo may just have met the end of one.
  if (error.kind === 'no_answer' && upload?.pace.sentShare)
    return isLarge(upload.file) ? steppedAside(item) : item.setbacks + 1;
  return hasSteppedAside(item) ? item.setbacks : 0;
}

/** The file that holds the item back after this try: a clip that broke off, or any file that was refused. */
export function heldByAfter({ heldBy }: OutboxItem, thrown: unknown): HeldBy | undefined {
  if (!(thrown instanceof UploadError && thrown.cause instanceof SendError)) return heldBy;
  const { file, pace, cause } = thrown;
  const held = { attachmentId: file.attachment.id, breaksMs: heldBy?.breaksMs ?? [] };
  if (cause.kind === 'refused') return held;
  if (!isClip(file) || pace.sentShare === 0 || cause.kind === 'unauthorized') return heldBy;
  const breaksMs = cause.kind === 'no_answer' ? withBreak(held.breaksMs, pace.movedMs) : held.breaksMs;
  return { ...held, breaksMs, needsMs: Math.round(pace.movedMs / pace.sentShare) };
}

export function judge(item: OutboxItem, thrown: unknown): Verdict {
  const upload = thrown instanceof UploadError ? thrown : undefined;
  const error = underlying(thrown);

  if (upload && error === undefined) return fileFailure(upload, 'is no longer on this phone.');
  if (!(error instanceof SendError)) return { outcome: 'wait', delay: 'storage', setbacks: steppedAside(item) };
  if (error.kind === 'unauthorized') return { outcome: 'pause' };
  if (item.kind === 'delete' && error.details?.current) {
    const failure = { cause: 'refused', message: CHANGED_BEFORE_DELETE, current: error.details.current } as const;
    return { outcome: 'fail', failure, terms: termsOver(failure.current, item.terms) };
  }
  // The server has lost something. The pull that follows finds out what, and the email then waits for its repair.
  if (error.details?.code === 'revision_missing') {
    return { outcome: 'wait', delay: 'server_error', setbacks: steppedAside(item), followsItsLog: true };
  }
  if (error.kind === 'refused') {
    return upload
      ? fileFailure(upload, `was refused: ${error.message}`)
      : { outcome: 'fail', failure: refusalOf(item, error) };
  }
  const setbacks = setbacksAfter(item, error, upload);
  const unexplained = !error.details && error.kind !== 'rate_limited' && setbacks <= item.setbacks;
  return { outcome: 'wait', delay: error.kind, setbacks, retryAfterMs: error.retryAfterMs, unexplained };
}
