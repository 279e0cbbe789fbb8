import type { FastifyInstance } from 'fastify';
import { setTimeout as pause } from 'node:timers/promises';

import { emailRequestSchema } from '../../src/rules/email/email';
import { isTooLarge, LOG_TOO_LARGE_MESSAGE } from '../../src/rules/log/dailyLog';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { parseInput } from '../http/parseInput';
import { publicUrl } from '../http/publicUrl';
import { EmailSender } from '../mail/emailSender';
import type { Mailer } from '../mail/mailer';

/** A message that goes out after the database has closed is sent again later, so shutdown waits this long for it. */
const CLOSING_MS = 10_000;

export function emailRoutes(mailer: Mailer): (app: FastifyInstance, context: ServerContext) => void {
  return (app, context) => {
    const sender = new EmailSender(context, mailer);
    app.addHook('onClose', () => Promise.race([sender.idle(), pause(CLOSING_MS, undefined, { ref: false })]));

    app.post('/email', async ({ accountId, body, log }) => {
      const request = parseInput(emailRequestSchema, body);
      const { draft, logId } = request;
      if (draft && isTooLarge(draft)) throw new Refusal('too_large', LOG_TOO_LARGE_MESSAGE);
      if (draft && draft.id !== logId) throw new Refusal('invalid', 'draft.id: Not the same as logId');
      return sender.send({ accountId, request, baseUrl: publicUrl(app, context.settings), log });
    });
  };
}
