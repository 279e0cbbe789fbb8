import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';

import type { ServerContext } from '../context';
import { compressReplies } from '../http/compression';

/** The web build, where there is one. */
export async function webRoutes(app: FastifyInstance, { settings }: ServerContext): Promise<void> {
  if (!existsSync(settings.webDir)) return;
  await compressReplies(app);
  await app.register(files, { root: settings.webDir, decorateReply: false, acceptRanges: false, dotfiles: 'ignore' });
}
