import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { sendMedia } from '../http/sendMedia';
import { linkPage } from '../mail/linkPages';
import { LINK_TOKEN, linkState } from '../mail/links';

export function linkRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Params: { token: string } }>('/links/:token', async ({ params: { token } }, reply) => {
    reply.header('x-robots-tag', 'noindex');
    const link = LINK_TOKEN.test(token) ? await linkState(context, token) : undefined;
    if (link?.state === 'ready') return sendMedia(reply, context.settings.dataDir, link.media);
    const { status, html } = linkPage(link?.state ?? 'incomplete', link?.subject);
    return reply.code(status).header('cache-control', 'no-store').type('text/html; charset=utf-8').send(html);
  });
}
