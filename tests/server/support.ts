import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { file, issue, shiftLog } from '../support/reportSamples';
import { startServerProcess } from '../support/serverProcess';
import { freshStorage, startTestServer } from '../support/testServer';

export const DAY = 86_400_000;

/** A server with one account and a clock that the test moves. It is closed when the test ends. */
export async function setUp(options = {}) {
  const clock = { time: Date.now() };
  const server = await startTestServer({ now: () => clock.time, ...options });
  onTestFinished(() => server.close());
  return { server, clock, ana: await server.addAccount() };
}

export async function storageForTest() {
  const storage = await freshStorage();
  onTestFinished(storage.remove);
  return storage;
}

export async function processForTest(env, args?) {
  const running = await startServerProcess(env, args);
  onTestFinished(async () => void (await running.stop('SIGKILL')));
  return running;
}

/** A log that shares its site with no other. */
export const newLog = (more = {}) => shiftLog({ site: `Pit ${randomUUID()}`, ...more });

export function logWithPhoto(bytes = 'photo bytes', more = {}) {
  const photo = file('photo', { sizeBytes: Buffer.byteLength(bytes) });
  return { log: newLog({ issues: [issue('Loose rock', { attachments: [photo] })], ...more }), photo, bytes };
}

export async function fileLogWithPhoto(account, content?, more?) {
  const { log, photo, bytes } = logWithPhoto(content, more);
  const { remoteKey } = (await account.upload(photo.id, log.id, bytes)).json();
  const reply = await account.put(log);
  if (reply.statusCode !== 200) throw new Error(reply.body);
  return { log, photo, bytes, remoteKey };
}

/** "200", or the status and our code: "409 deleted". */
export const outcome = (reply) =>
  reply.statusCode < 300 ? `${reply.statusCode}` : `${reply.statusCode} ${reply.json().error.code}`;

export function mediaFiles(dataDir: string, accountId: string) {
  const folder = join(dataDir, 'media', accountId);
  return existsSync(folder) ? readdirSync(folder).map((name) => join(folder, name)) : [];
}

export async function pullAll(account, cursor = '') {
  const pages = [];
  do {
    pages.push((await account.call('GET', `/logs?cursor=${encodeURIComponent(cursor)}`)).json());
    cursor = pages.at(-1).cursor;
  } while (pages.at(-1).more);
  return { pages, cursor, logs: pages.flatMap((page) => page.logs), deleted: pages.flatMap((page) => page.deleted) };
}

/** A request over a real socket whose body the test writes bit by bit. `reply` gives the error if none comes. */
export function openRequest(url: string, method: string, headers) {
  const outgoing = request(url, { method, headers, agent: false });
  const reply = new Promise<any>((resolve) => {
    outgoing.on('error', resolve).on('response', async (incoming) => {
      const body = Buffer.concat(await incoming.toArray()).toString();
      resolve({ statusCode: incoming.statusCode, json: () => JSON.parse(body) });
    });
  });
  return { outgoing, reply };
}

export const signInAt = (url: string, email: string, password: string) =>
  fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });

export const PATIENTLY = { timeout: 30_000, interval: 10 };
