import type * as z from 'zod';

import { SendError } from '../../outbox/sendError';
import { errorReplySchema } from '../../rules/api/wire';
import type { HttpReply } from '../../types/transport';
import { parseJson } from '../../utils/parseJson';

const TOO_LARGE_FOR_PROXY =
  'It is too large for a proxy in front of the server. Whoever runs the server can raise that limit.';
const LONGEST_RETRY_AFTER_MS = 24 * 3_600_000;

/** Retry-After holds seconds or a date; a date is read against the reply's own, not the phone's clock. */
function retryAfterMs({ headers }: HttpReply): number | undefined {
  const value = headers['retry-after'] ?? '';
  const waitMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.parse(headers.date ?? '');
  return waitMs > 0 ? Math.min(waitMs, LONGEST_RETRY_AFTER_MS) : undefined;
}

/** Only our own server can refuse or end a session. A portal or proxy may say anything, with any status. */
export function errorFrom(reply: HttpReply): SendError {
  const { status } = reply;
  const details = errorReplySchema.safeParse(parseJson(reply.body)).data?.error;

  if (status === 429) {
    return new SendError('rate_limited', details?.message ?? 'Too many requests. Try again later.', {
      details,
      retryAfterMs: retryAfterMs(reply),
    });
  }
  if (status >= 500) {
    return new SendError('server_error', details?.message ?? 'The server has a problem. Try again later.', { details });
  }
  if (status === 413) return new SendError('refused', details?.message ?? TOO_LARGE_FOR_PROXY, { details });
  if (details && status >= 400 && status !== 408) {
    return new SendError(details.code === 'unauthorized' ? 'unauthorized' : 'refused', details.message, { details });
  }
  return new SendError(
    'foreign_answer',
    'Something other than the server answered. Check the network and the address.',
  );
}

/** Success is a 200 in the expected form that `echoes` what was sent, and nothing else. */
export function readReply<Body>(reply: HttpReply, schema: z.ZodType<Body>, echoes?: (body: Body) => boolean): Body {
  const body = reply.status === 200 ? schema.safeParse(parseJson(reply.body)).data : undefined;
  if (body === undefined || echoes?.(body) === false) throw errorFrom(reply);
  return body;
}
