import type { FastifyInstance } from 'fastify';

import { userChangesSchema } from '../../src/rules/account/user';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';
import { changeUser, readUser } from '../services/users';

export function meRoutes(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/me', async (request) => readUser(db, request.accountId));
  app.patch('/me', async (request) => changeUser(db, request.accountId, parseInput(userChangesSchema, request.body)));
}
