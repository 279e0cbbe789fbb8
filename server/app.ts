import files from '@fastify/static';
import fastify, { LogController, type FastifyInstance } from 'fastify';

import { openContext, type ServerContext } from './context';
import { requireSignIn } from './http/authentication';
import { answerBrokenRequest, noSuchAddress, sendError } from './http/errorReplies';
import { acceptJson } from './http/jsonBody';
import type { Mailer } from './mail/mailer';
import { openMailer } from './mail/openMailer';
import { authRoutes } from './routes/auth';
import { emailRoutes } from './routes/email';
import { healthRoutes } from './routes/health';
import { linkRoutes } from './routes/links';
import { logRoutes } from './routes/logs';
import { meRoutes } from './routes/me';
import { mediaRoutes } from './routes/media';
import { peopleRoutes } from './routes/people';
import { webRoutes } from './routes/web';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

export type AppOverrides = { now?: () => number; mailer?: Mailer };

type Routes = (scope: FastifyInstance, context: ServerContext) => void | Promise<void>;

/** A silent connection is dropped after this long. A busy one never is: an upload may take an hour. */
const IDLE_MS = 120_000;

const COMMON_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
};

/** Migrated and ready for `inject` or `listen`. It starts no timers, and closes its database on `close()`. */
export async function createApp(settings: Settings, overrides: AppOverrides = {}): Promise<FastifyInstance> {
  const context = await openContext(settings, overrides.now);
  const app = fastify({
    logger: settings.logLevel ? { level: settings.logLevel } : false,
    logController: new LogController({ disableRequestLogging: true }),
    connectionTimeout: IDLE_MS,
    requestTimeout: 0,
    return503OnClosing: false,
    clientErrorHandler: answerBrokenRequest,
    frameworkErrors: (_error, request, reply) => sendError(noSuchAddress(), request, reply),
  });
  context.warn = (message, details) => app.log.warn(details, message);
  app.decorate('context', context);
  app.addHook('onClose', () => context.db.destroy());
  app.addHook('onRequest', async (_request, reply) => void reply.headers(COMMON_HEADERS));
  // The route's pattern, never the address, which may hold a link's secret.
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(noSuchAddress(), request, reply));
  acceptJson(app);
  // Gives replies `sendFile`.
  app.register(files, { serve: false });

  const open: Routes[] = [healthRoutes, authRoutes, linkRoutes, webRoutes];
  const signedIn: Routes[] = [
    meRoutes,
    mediaRoutes,
    logRoutes,
    peopleRoutes,
    emailRoutes(overrides.mailer ?? openMailer(settings)),
  ];
  for (const routes of [...open, ...signedIn]) {
    app.register(async (scope) => {
      if (signedIn.includes(routes)) requireSignIn(scope, context);
      await routes(scope, context);
    });
  }
  await app.ready();
  return app;
}
