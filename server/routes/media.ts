import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { readUpload } from '../http/readUpload';
import { sendMedia } from '../http/sendMedia';
import { findMedia, receiveMedia } from '../services/media';

export async function mediaRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(multipart);

  app.post('/media', async (request) => receiveMedia(context, request.accountId, await readUpload(request)));

  app.get<{ Params: { remoteKey: string } }>('/media/:remoteKey(^[\\w-]+$)', async ({ accountId, params }, reply) => {
    const media = await findMedia(context.db, accountId, params.remoteKey);
    if (!media) throw new Refusal('not_found', 'The server has no such file.');
    return sendMedia(reply, context.settings.dataDir, media);
  });
}
