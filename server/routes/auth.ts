import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { optionalText } from '../../src/rules/values/fields';
import type { ServerContext } from '../context';
import { bearerToken } from '../http/authentication';
import { parseInput } from '../http/parseInput';
import { closeSession } from '../services/sessions';
import { signIn } from '../services/signIn';

const credentialsSchema = z.object({ email: optionalText('Email'), password: optionalText('Password') });

export function authRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post('/auth/login', async (request) => {
    const { email, password } = parseInput(credentialsSchema, request.body);
    return signIn(context, email, password);
  });

  // Not behind the session check, so that a repeat gets the same reply.
  app.post('/auth/logout', async (request) => {
    await closeSession(context, bearerToken(request));
    return { ok: true };
  });
}
