import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'node:net';
import { finished } from 'node:stream';

import { ERROR_STATUSES } from '../../src/rules/api/wire';
import { codeOf, isDiskFull, Refusal } from '../errors';

/** What a request for part of a file, or for one that has changed, may be told. */
const FILE_STATUSES = [412, 416];

export const noSuchAddress = (): Refusal => new Refusal('not_found', 'There is nothing at this address.');

/** A 4xx ends the phone's retries, so whatever is not known to be the request's own fault is a 503. */
function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const code = codeOf(error) ?? '';
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') return new Refusal('too_large', 'The request is too large.');
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return new Refusal('invalid', 'Content-Type is not valid.');
  const problem = isDiskFull(error) ? "The server's disk is full." : 'The server could not do this now.';
  return new Refusal('unavailable', `${problem} Try again later.`, { cause: error });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  // Take in the rest of an upload: a phone reads the reply only once it has sent all.
  request.raw.unpipe().resume();

  const { status = 0, headers = {} } = error as { status?: number; headers?: Record<string, string> };
  const isAboutFile = FILE_STATUSES.includes(status);
  const refusal = isAboutFile
    ? new Refusal('invalid', 'The file does not match that Range or condition.')
    : refusalOf(error);
  const { details, retryAfterSeconds, cause } = refusal;

  if (details.code === 'unavailable')
    request.log[request.raw.socket?.destroyed ? 'warn' : 'error']({ err: cause ?? refusal });
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (isAboutFile) reply.headers(headers);
  reply.code(isAboutFile ? status : ERROR_STATUSES[details.code]).type('application/json');

  // Given an early answer, a proxy cuts a slow upload off, and the phone never reads why.
  const send = (): void => void reply.send({ error: details });
  if (request.raw.complete === false && details.code !== 'too_large') finished(request.raw, send);
  else send();
}

/** Answers what Node could not read as HTTP, which includes a request that was cut short. */
export function answerBrokenRequest(error: Error, socket: Socket): void {
  const body = JSON.stringify({ error: refusalOf(error).details });
  const head = ['HTTP/1.1 503 Service Unavailable', 'Content-Type: application/json', 'Connection: close'];
  if (socket.writable) socket.write([...head, `Content-Length: ${body.length}`, '', body].join('\r\n'));
  socket.destroy();
}
