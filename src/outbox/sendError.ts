import type { ErrorDetails } from '../rules/api/wire';
import type { Delay } from './items';

export type SendErrorKind = Exclude<Delay, 'storage' | 'short_signal'> | 'unauthorized' | 'refused';

type Particulars = {
  /** Present when our own server answered. */
  details?: ErrorDetails;
  retryAfterMs?: number;
  cause?: unknown;
};

/** A request that did not succeed, sorted by what the outbox should do about it. */
export class SendError extends Error {
  readonly kind: SendErrorKind;
  readonly details?: ErrorDetails;
  readonly retryAfterMs?: number;

  constructor(kind: SendErrorKind, message: string, { details, retryAfterMs, cause }: Particulars = {}) {
    super(message, { cause });
    this.kind = kind;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
  }
}
