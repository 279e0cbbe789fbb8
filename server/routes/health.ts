import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { hasRoom } from '../services/diskSpace';

export function healthRoutes(app: FastifyInstance, { db, settings }: ServerContext): void {
  app.get('/health', async () => {
    await db.selectFrom('migrations').select('number').execute();
    if (!(await hasRoom(settings.dataDir))) throw new Refusal('unavailable', "The server's disk is full.");
    return { ok: true };
  });
}
