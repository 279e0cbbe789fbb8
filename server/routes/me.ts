import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { passwordChangeSchema } from '../../src/rules/account/password';
import { userChangesSchema } from '../../src/rules/account/user';
import { instantSchema } from '../../src/rules/values/fields';
import type { ServerContext } from '../context';
import { bearerToken } from '../http/authentication';
import { parseInput } from '../http/parseInput';
import { replacePassword } from '../services/signIn';
import { countSubmissions } from '../services/usage';
import { changeUser, readUser } from '../services/users';

const periodSchema = z.object({ from: instantSchema, to: instantSchema });

export function meRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;
  app.get('/me', async (request) => readUser(db, request.accountId));
  app.post('/auth/password', async (request) => {
    const session = { accountId: request.accountId, token: bearerToken(request) };
    await replacePassword(context, session, parseInput(passwordChangeSchema, request.body));
    return { ok: true };
  });
  app.get('/usage', async ({ accountId, query }) => {
    const { from, to } = parseInput(periodSchema, query);
    return { submissions: await countSubmissions(db, accountId, Date.parse(from), Date.parse(to)) };
  });
  app.patch('/me', async (request) => changeUser(db, request.accountId, parseInput(userChangesSchema, request.body)));
}
