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
import { checkFilesOf } from '../services/lostFiles';

/** A message that is cut off may be sent twice, so shutdown waits this long for it. */
const CLOSING_MS = 10_000;
/** For those that it then cuts off to record how far they came. */
const RECORDING_MS = 2_000;

async function stop(sender: EmailSender): Promise<void> {
  const idleWithin = (ms: number): Promise<void> => Promise.race([sender.idle(), pause(ms, undefined, { ref: false })]);
  await idleWithin(CLOSING_MS);
  sender.abort();
  await idleWithin(RECORDING_MS);
}

export function emailRoutes(mailer: Mailer): (app: FastifyInstance, context: ServerContext) => void {
  return (app, context) => {
    const sender = new EmailSender(context, mailer);
    app.addHook('onClose', () => stop(sender));

    app.post('/email', async ({ accountId, body, log }) => {
      const request = parseInput(emailRequestSchema, body);
      const { draft, advance, logId } = request;
      const [field, carried] = advance ? ['advance.log', advance.log] : ['draft', draft];
      if (draft && advance)
        throw new Refusal('invalid', 'advance: An email carries a draft or an advance copy, not both');
      if (carried && isTooLarge(carried)) throw new Refusal('too_large', LOG_TOO_LARGE_MESSAGE);
      if (carried && carried.id !== logId) throw new Refusal('invalid', `${field}.id: Not the same as logId`);
      if (!carried) await checkFilesOf(context, accountId, logId);
      return sender.send({ accountId, request, baseUrl: publicUrl(app, context.settings), log });
    });
  };
}
