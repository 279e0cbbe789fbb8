import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

import { createApp, type AppOverrides } from '../../server/app';
import type { ServerContext } from '../../server/context';
import { createAccount } from '../../server/services/accounts';
import { hashPassword } from '../../server/services/passwords';
import { openSession } from '../../server/services/sessions';
import { readSettings } from '../../server/settings';

export const TEST_PASSWORD = 'correct horse battery';
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export async function runOnPostgres(statement: string, values: unknown[] = []) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** The settings of an empty data folder and database: a PostgreSQL schema when TEST_DATABASE_URL is set. */
export async function freshStorage() {
  const dataDir = mkdtempSync(join(tmpdir(), 'daily-log-'));
  const env: Record<string, string> = { DATA_DIR: dataDir, WEB_DIR: join(dataDir, 'no-web-build'), PORT: '0' };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await runOnPostgres(`create schema ${schema}`);
    const url = new URL(process.env.TEST_DATABASE_URL!);
    url.searchParams.set('options', `-csearch_path=${schema}`);
    url.searchParams.set('application_name', schema);
    env.DATABASE_URL = url.href;
  }
  async function remove() {
    if (onPostgres) await runOnPostgres(`drop schema ${schema} cascade`);
    rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 });
  }
  return { env, dataDir, schema, remove };
}

/** A signed-in account whose password, TEST_PASSWORD, is hashed at next to no cost. */
export async function addTestAccount(context: ServerContext, email = `${randomUUID()}@mine.example`) {
  const user = await createAccount(context, email, await hashPassword(TEST_PASSWORD, 16));
  const token = await openSession(context, user.id);
  return { user, email, password: TEST_PASSWORD, token, headers: { authorization: `Bearer ${token}` } };
}

export function uploadForm(fields: Record<string, string>, bytes: Buffer | string, mimeType = 'image/jpeg') {
  const boundary = `form-${randomUUID()}`;
  const part = (name: string) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const fieldParts = Object.entries(fields).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
  const head = Buffer.from(`${fieldParts.join('')}${part('file')}; filename="f"\r\nContent-Type: ${mimeType}\r\n\r\n`);
  const tail = Buffer.from(`\r\n--${boundary}--\r\n`);
  const headers = { 'content-type': `multipart/form-data; boundary=${boundary}` };
  return { head, tail, headers, payload: Buffer.concat([head, Buffer.from(bytes), tail]) };
}

/** One account's calls, through `inject`. */
export function callsOf(app: FastifyInstance, token: string) {
  const call = (method: InjectOptions['method'], url: string, payload?: object | string, headers = {}) =>
    app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${token}`, ...headers },
    }) as Promise<LightMyRequestResponse>;
  return {
    call,
    put: (log: { id: string; [field: string]: unknown }, query = '') => call('PUT', `/logs/${log.id}?${query}`, log),
    upload(attachmentId: string, logId: string, bytes: Buffer | string, mimeType?: string) {
      const form = uploadForm({ attachmentId, logId }, bytes, mimeType);
      return call('POST', '/media', form.payload, form.headers);
    },
  };
}

/** The real server on fresh storage. `env` adds settings. Call `listen()` for its address, and `close()` at the end. */
export async function startTestServer({ env, ...overrides }: AppOverrides & { env?: Record<string, string> } = {}) {
  const storage = await freshStorage();
  const settings = readSettings({ ...storage.env, ...env });
  const app = await createApp(settings, overrides);
  return {
    app,
    settings,
    storage,
    context: app.context,
    listen: () => app.listen({ host: '127.0.0.1', port: settings.port }),
    async addAccount(email?: string) {
      const account = await addTestAccount(app.context, email);
      return { ...account, ...callsOf(app, account.token) };
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['addAccount']>>;
