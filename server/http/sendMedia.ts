import type { FastifyReply } from 'fastify';

import { mediaExtension } from '../../src/rules/log/mediaTypes';
import type { MediaRow } from '../db/tables';
import { accountFolder } from '../services/mediaFiles';

/** Sends an upload, with Range support, as an image, video, audio or a download: never as a page. */
export function sendMedia(reply: FastifyReply, dataDir: string, media: MediaRow): FastifyReply {
  const extension = mediaExtension(media.mime_type);
  const disposition = extension ? 'inline' : 'attachment';
  return reply
    .type(media.mime_type)
    .header('content-disposition', `${disposition}; filename="${media.attachment_id}.${extension ?? 'bin'}"`)
    .header(
      'content-security-policy',
      "default-src 'none'; img-src 'self'; media-src 'self'; style-src 'unsafe-inline'",
    )
    .sendFile(media.file_name, accountFolder(dataDir, media.account_id), { contentType: false, cacheControl: false });
}
