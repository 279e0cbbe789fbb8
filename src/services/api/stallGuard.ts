import type { CallOptions } from '../../outbox/ports';
import { SendError } from '../../outbox/sendError';
import type { Clock } from '../../types/clock';
import type { HttpReply } from '../../types/transport';
import { NoRoomError } from '../../utils/noRoomError';
import { UnsafeConnectionError } from '../../utils/unsafeConnectionError';

const NO_ANSWER = 'The server could not be reached. Check your connection.';

/** Runs an exchange, and abandons it after `patienceMs` without movement. Total time is never limited. */
export function untilStalled(
  clock: Clock,
  patienceMs: number,
  { signal, onProgress }: CallOptions,
  exchange: (watch: Required<CallOptions>) => Promise<HttpReply>,
): Promise<HttpReply> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let cancelTimer = clock.after(patienceMs, abandon);
    let ended = false;

    function end(): void {
      ended = true;
      cancelTimer();
      signal?.removeEventListener('abort', abandon);
    }

    function abandon(cause?: unknown): void {
      end();
      controller.abort();
      if (cause instanceof NoRoomError) return reject(cause);
      reject(new SendError('no_answer', cause instanceof UnsafeConnectionError ? cause.message : NO_ANSWER, { cause }));
    }

    function moved(sentShare: number): void {
      if (ended) return;
      cancelTimer();
      cancelTimer = clock.after(patienceMs, abandon);
      onProgress?.(sentShare);
    }

    if (signal?.aborted) return abandon();
    signal?.addEventListener('abort', abandon);
    exchange({ signal: controller.signal, onProgress: moved }).then((reply) => {
      end();
      resolve(reply);
    }, abandon);
  });
}
