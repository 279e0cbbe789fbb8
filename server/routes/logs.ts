import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { writeTermsSchema, type DeleteReply } from '../../src/rules/api/wire';
import { isTooLarge, LOG_TOO_LARGE_MESSAGE, logSchema } from '../../src/rules/log/dailyLog';
import { idSchema } from '../../src/rules/values/fields';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { compressReplies } from '../http/compression';
import { parseInput } from '../http/parseInput';
import { changesSince } from '../services/changeFeed';
import { deleteLog } from '../services/deleteLog';
import { withRoomToDelete } from '../services/diskSpace';
import { readLog } from '../services/storedLogs';
import { writeLog } from '../services/writeLog';

const addressSchema = z.object({ id: idSchema });
const deleteQuerySchema = writeTermsSchema.pick({ base: true, known: true }).extend({ request: idSchema.optional() });
const readQuerySchema = z.object({ history: z.stringbool().catch(false) });
const feedQuerySchema = readQuerySchema.extend({ cursor: z.string().catch('') });

export async function logRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await compressReplies(app);

  app.get('/logs', async ({ accountId, query }) => {
    const { cursor, history } = parseInput(feedQuerySchema, query);
    return changesSince(context.db, accountId, cursor, { history });
  });

  app.get('/logs/:id', async ({ accountId, params, query }) =>
    readLog(context.db, accountId, parseInput(addressSchema, params).id, parseInput(readQuerySchema, query)),
  );

  app.put('/logs/:id', async ({ accountId, params, query, body }) => {
    if (body && isTooLarge(body)) throw new Refusal('too_large', LOG_TOO_LARGE_MESSAGE);
    const { id } = parseInput(addressSchema, params);
    const log = parseInput(logSchema, body);
    if (log.id !== id) throw new Refusal('invalid', 'id: Not the same as the id in the address');
    return writeLog(context, accountId, log, parseInput(writeTermsSchema, query));
  });

  app.delete('/logs/:id', async ({ accountId, params, query }): Promise<DeleteReply> => {
    const { id } = parseInput(addressSchema, params);
    const terms = parseInput(deleteQuerySchema, query);
    await withRoomToDelete(context.settings.dataDir, () => deleteLog(context, accountId, id, terms));
    return { id, deleted: true };
  });
}
