import files from '@fastify/static';
import type { FastifyError, FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';

import type { ServerContext } from '../context';
import { compressReplies } from '../http/compression';
import { noSuchAddress, sendError } from '../http/errorReplies';
import { WEB_APP_POLICY } from '../http/webAppPolicy';

/** The web build, where there is one. */
export async function webRoutes(app: FastifyInstance, { settings }: ServerContext): Promise<void> {
  if (!existsSync(settings.webDir)) return;
  // A path that is garbled, or leads out of the folder, names no file either.
  app.setErrorHandler((error: FastifyError, request, reply) =>
    sendError([400, 403].includes(error.statusCode ?? 0) ? noSuchAddress() : error, request, reply),
  );
  app.addHook('onRequest', async (_request, reply) => void reply.header('content-security-policy', WEB_APP_POLICY));
  await compressReplies(app);
  await app.register(files, { root: settings.webDir, decorateReply: false, acceptRanges: false, dotfiles: 'ignore' });
}
