import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { resumeSession } from '../services/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need sign-in. */
    accountId: string;
  }
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized', 'Sign in first.');
  return token;
}

/** Guards every route of the scope, before its body is read. */
export function requireSignIn(scope: FastifyInstance, context: ServerContext): void {
  scope.decorateRequest('accountId', '');
  scope.addHook('onRequest', async (request) => {
    const accountId = await resumeSession(context, bearerToken(request), (err) => request.log.warn({ err }));
    if (!accountId) throw new Refusal('unauthorized', 'Your session has ended. Sign in again.');
    request.accountId = accountId;
  });
}
