import type { FastifyInstance } from 'fastify';

import { peopleQuerySchema, peopleRequestSchema } from '../../src/rules/people/changes';
import type { ServerContext } from '../context';
import { compressReplies } from '../http/compression';
import { parseInput } from '../http/parseInput';
import { exchangePeople } from '../services/people';

export async function peopleRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await compressReplies(app);

  app.get('/people', async ({ accountId, query }) =>
    exchangePeople(context, accountId, parseInput(peopleQuerySchema, query), []),
  );

  app.post('/people', async ({ accountId, query, body }) =>
    exchangePeople(
      context,
      accountId,
      parseInput(peopleQuerySchema, query),
      parseInput(peopleRequestSchema, body).changes,
    ),
  );
}
