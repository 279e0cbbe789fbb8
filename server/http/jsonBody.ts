import type { FastifyInstance, FastifyRequest } from 'fastify';

import { LIMITS } from '../../src/rules/values/limits';
import { Refusal } from '../errors';

/** Room for the largest log, even from a client that escapes every character outside ASCII. */
const BODY_BYTES = 3 * LIMITS.logBytes;

/** Several times a log's depth, and far short of what would overflow the stack of whatever walks it. */
const DEEPEST = 32;

const utf8 = new TextDecoder('utf-8', { fatal: true });

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

function decode(body: Buffer): unknown {
  try {
    // Some clients name the type on every call, also on those with no body.
    return body.length === 0 ? undefined : (JSON.parse(utf8.decode(body)) as unknown);
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON in UTF-8.');
  }
}

async function parseJson(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  const value = decode(body);
  if (isDeeperThan(DEEPEST, value)) throw new Refusal('invalid', `The body is nested more than ${DEEPEST} deep.`);
  return value;
}

export function acceptJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer', bodyLimit: BODY_BYTES }, parseJson);
  // Others, such as axios, call an empty body a form.
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: BODY_BYTES }, async (_: unknown, body: Buffer) => {
    if (body.length > 0) throw new Refusal('invalid', 'Content-Type must be application/json.');
  });
}
