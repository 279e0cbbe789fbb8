import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';

import { CLI, runCommand, startProgram } from '../support/serverProcess';
import { uploadForm } from '../support/testServer';
import {
  fileLogWithPhoto,
  mediaFiles,
  openRequest,
  outcome,
  PATIENTLY,
  processForTest,
  pullAll,
  setUp,
  signInAt,
  storageForTest,
} from './support';

const failure = (message) => ({ status: 1, stderr: expect.stringContaining(message) });

test('account add works while the server runs, and refuses a repeat, a short password and a bad address', async () => {
  const { server } = await setUp();
  const add = (email, input) => runCommand(['account', 'add', email], server.storage.env, input);
  expect(await add('Sam@Mine.example', '\ufeffpass phrase\r\n')).toMatchObject({ status: 0 });
  expect(await add('sam@mine.example', 'another one')).toMatchObject(failure('already has an account'));
  expect(await add('kofi@mine.example', 'short\n')).toMatchObject(failure('at least 8 characters'));
  expect(await add('kofi', 'pass phrase')).toMatchObject(failure('not an email address'));
  expect((await signInAt(await server.listen(), 'sam@mine.example', 'pass phrase')).status).toBe(200);
});

test('account reset sets the password, ends all sessions and lifts a lock-out', async () => {
  const { server, ana } = await setUp();
  const url = await server.listen();
  for (let n = 0; n < 10; n++) await signInAt(url, ana.email, 'forgotten');
  expect(await runCommand(['account', 'reset', ana.email], server.storage.env, 'a new one')).toMatchObject({
    status: 0,
  });
  expect(outcome(await ana.call('GET', '/me'))).toBe('401 unauthorized');
  expect((await signInAt(url, ana.email, ana.password)).status).toBe(401);
  expect((await signInAt(url, ana.email, 'a new one')).status).toBe(200);
});

test('account remove takes all of that account’s data, and nobody else’s', async () => {
  const { server, ana } = await setUp();
  const ben = await server.addAccount();
  await fileLogWithPhoto(ana);
  const his = await fileLogWithPhoto(ben);
  const remove = () => runCommand(['account', 'remove', ana.email], server.storage.env);
  expect(await remove()).toMatchObject({ status: 0 });

  expect(outcome(await ana.call('GET', '/me'))).toBe('401 unauthorized');
  expect(existsSync(join(server.settings.dataDir, 'media', ana.user.id))).toBe(false);
  for (const table of ['sessions', 'changes', 'logs', 'revisions', 'media', 'media_uses']) {
    const owners = await server.context.db.selectFrom(table).select('account_id').execute();
    expect(owners, table).toEqual([{ account_id: ben.user.id }]);
  }
  expect((await pullAll(ben)).logs).toMatchObject([his.log]);
  expect(await remove()).toMatchObject(failure('There is no account'));
});

test('serve makes no account; the run with no command makes one, once; no secret is logged', async () => {
  const { env } = await storageForTest();
  await (await processForTest(env)).stop();

  const first = await processForTest(env, [CLI]);
  const [, email, password] = await first.waitFor(/Email: +(\S+)\s+Password: (\S+)\n/);
  await first.stop();

  const later = await processForTest({ ...env, LOG_LEVEL: 'info' }, [CLI]);
  await later.waitFor(/account reset supervisor@example.com/);
  const { token } = await (await signInAt(later.url, email, password)).json();
  const secret = 'A'.repeat(43);
  for (const path of ['/me', `/links/${secret}`, `/links/${secret}/x`, `/links/${secret}%E0`]) {
    await (await fetch(later.url + path, { headers: { authorization: `Bearer ${token}` } })).text();
  }
  const { stdout, stderr } = await later.stop();
  expect(stdout).toContain('"route":"/me","status":200');
  for (const hidden of [password, token, secret]) expect(stdout + stderr).not.toContain(hidden);
});

test('on SIGTERM an upload under way finishes, a stalled one is dropped, and the server ends cleanly', async () => {
  const { server, ana } = await setUp();
  const running = await processForTest(server.storage.env);
  const [moving, stalled] = [1, 2].map(() => {
    const form = uploadForm({ attachmentId: randomUUID(), logId: randomUUID() }, '');
    const request = openRequest(`${running.url}/media`, 'POST', { ...ana.headers, ...form.headers });
    request.outgoing.write(Buffer.concat([form.head, Buffer.alloc(1000)]));
    return { ...request, form };
  });
  const files = () => mediaFiles(server.settings.dataDir, ana.user.id);
  await vi.waitFor(() => expect(files()).toHaveLength(2), PATIENTLY);

  const ended = running.stop();
  await vi.waitFor(() => expect(fetch(`${running.url}/health`)).rejects.toThrow(), PATIENTLY);
  moving.outgoing.end(moving.form.tail);
  expect(outcome(await moving.reply)).toBe('200');
  expect(await stalled.reply).toBeInstanceOf(Error);
  expect(await ended).toMatchObject({ status: 0, stderr: '' });
  expect(files()).toHaveLength(1);
});

test('a start that cannot work stops with a message that names the setting', async () => {
  const { server } = await setUp();
  const { env, dataDir } = server.storage;
  const takenPort = new URL(await server.listen()).port;
  writeFileSync(join(dataDir, 'a-file'), '');
  const faults = [
    { PORT: 'eighty' },
    { PORT: takenPort },
    { DATA_DIR: join(dataDir, 'a-file') },
    { DATABASE_URL: `postgres://me:hunter2@/logs?host=${encodeURIComponent(dataDir)}` },
  ];
  for (const fault of faults) {
    const result = await runCommand(['serve'], { ...env, ...fault });
    expect(result).toMatchObject(failure(Object.keys(fault)[0]));
    expect(result.stderr).not.toMatch(/hunter2|\n +at /);
  }
});

test('an unknown command shows the usage', async () => {
  expect(await runCommand(['account', 'add'], (await storageForTest()).env)).toMatchObject(failure('Usage:'));
});

test('account list gives each account with its logs and media', async () => {
  const { server } = await setUp();
  await fileLogWithPhoto(await server.addAccount('sam@mine.example'));
  const { stdout } = await runCommand(['account', 'list'], server.storage.env);
  expect(stdout).toContain('sam@mine.example\t1 log and 1 KB of media\n');
  expect(stdout).toContain('\t0 logs and 0 KB of media\n');
});

test.each([
  ['no\n', 1, '200'],
  ['yes\n', 0, '401 unauthorized'],
])('on a terminal, account remove says what will go, and is answered %j', async (answer, status, afterwards) => {
  const { server, ana } = await setUp();
  await fileLogWithPhoto(ana);
  const asTerminal = ['--import', 'data:text/javascript,process.stdin.isTTY=true'];
  const { ended } = startProgram([...asTerminal, CLI, 'account', 'remove', ana.email], server.storage.env, answer);
  expect(await ended).toMatchObject({ status, stderr: expect.stringContaining('with its 1 log and 1 KB of media') });
  expect(outcome(await ana.call('GET', '/me'))).toBe(afterwards);
});
