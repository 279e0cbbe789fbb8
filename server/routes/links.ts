import type { FastifyInstance, FastifyReply } from 'fastify';

import { LIMITS } from '../../src/rules/values/limits';
import type { ServerContext } from '../context';
import { sendMedia } from '../http/sendMedia';
import { LINK_TOKEN, linkedMedia } from '../mail/links';
import { isWhole } from '../services/mediaFiles';

const PAGES = {
  404: ['This link is not complete', 'Open it from the email again, or copy the whole address.'],
  410: [
    'This link has expired',
    `Links stop working ${LIMITS.linkDays} days after the email is sent, or when the log is deleted. ` +
      'Reply to the email to ask the supervisor to send it again.',
  ],
} as const;

// The reader has no app, only a browser.
function sendPage(reply: FastifyReply, status: keyof typeof PAGES): FastifyReply {
  const [title, advice] = PAGES[status];
  return reply.code(status).type('text/html; charset=utf-8').send(`<!DOCTYPE html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<main style="max-width:32em;margin:15vh auto;padding:0 20px;font:18px/1.5 system-ui,sans-serif">
<h1>${title}</h1>
<p>${advice}</p>
</main>
</html>`);
}

export function linkRoutes(app: FastifyInstance, context: ServerContext): void {
  const { dataDir } = context.settings;
  app.get<{ Params: { token: string } }>('/links/:token', async ({ params: { token } }, reply) => {
    reply.header('x-robots-tag', 'noindex');
    if (!LINK_TOKEN.test(token)) return sendPage(reply, 404);
    // Dead links leave no record, so a token that never was gets the same answer.
    const media = await linkedMedia(context, token);
    return media && isWhole(dataDir, media) ? sendMedia(reply, dataDir, media) : sendPage(reply, 410);
  });
}
