import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';

export function healthRoutes(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/health', async () => {
    await db.selectFrom('migrations').select('number').execute();
    return { ok: true };
  });
}
