import type { FastifyInstance, FastifyRequest } from 'fastify';

import { LIMITS } from '../../src/rules/values/limits';
import { Refusal } from '../errors';

/** Room for the largest log, even from a client that escapes every character outside ASCII. */
const BODY_BYTES = 3 * LIMITS.logBytes;

const utf8 = new TextDecoder('utf-8', { fatal: true });

async function parseJson(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  try {
    // Some clients name the type on every call, also on those with no body.
    return body.length === 0 ? undefined : (JSON.parse(utf8.decode(body)) as unknown);
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON in UTF-8.');
  }
}

export function acceptJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer', bodyLimit: BODY_BYTES }, parseJson);
  // Others, such as axios, call an empty body a form.
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: BODY_BYTES }, async (_: unknown, body: Buffer) => {
    if (body.length > 0) throw new Refusal('invalid', 'Content-Type must be application/json.');
  });
}
