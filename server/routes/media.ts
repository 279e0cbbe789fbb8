import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import { fileCheckSchema } from '../../src/rules/api/wire';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { parseInput } from '../http/parseInput';
import { readUpload } from '../http/readUpload';
import { sendMedia } from '../http/sendMedia';
import { checkLogsNaming, confirmFiles } from '../services/lostFiles';
import { findMedia, receiveMedia } from '../services/media';
import { isWhole } from '../services/mediaFiles';
import { checkUploadLimit } from '../services/uploadLimit';

export async function mediaRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(multipart);

  app.post('/media', async (request) => {
    await checkUploadLimit(context.db, request.accountId);
    const received = await receiveMedia(context, request.accountId, await readUpload(request));
    await checkLogsNaming(context, request.accountId, received.attachmentId);
    return received;
  });

  app.post('/media/check', async ({ accountId, body }) => ({
    held: await confirmFiles(context, accountId, parseInput(fileCheckSchema, body).attachments),
  }));

  app.get<{ Params: { remoteKey: string } }>('/media/:remoteKey(^[\\w-]+$)', async ({ accountId, params }, reply) => {
    const media = await findMedia(context.db, accountId, params.remoteKey);
    if (!media) throw new Refusal('not_found', 'The server has no such file.');
    if (!isWhole(context.settings.dataDir, media)) {
      await checkLogsNaming(context, accountId, media.attachment_id);
      throw new Refusal('not_found', 'The server has lost this file. A phone that still has it will send it again.');
    }
    return sendMedia(reply, context.settings.dataDir, media);
  });
}
