import { expect, onTestFinished, test } from 'vitest';

import { sweep } from '../../server/services/sweep';
import { memoryFolder } from '../../sim/memoryFolder';
import { memoryStorage } from '../../sim/memoryStorage';
import { Random } from '../../sim/random';
import { sampleForm } from '../../sim/sampleForms';
import { openAccount } from '../../src/services/account/account';
import { systemClock } from '../../src/services/clock';
import { uploadForm } from '../support/testServer';
import { DAY, mediaFiles, processForTest, pullAll, setUp } from './support';

const PHONES = 200;
const LOGS_PER_PHONE = 5;
const LOGS = PHONES * LOGS_PER_PHONE;
const KILLS = 5;
const PHOTO_BYTES = 30_000;

/** Real HTTP, to wherever the server now listens. It notes each write that the server acknowledges. */
function loopbackTransport(site, { files }) {
  async function exchange(method, url, headers, body, signal) {
    if (!site.url) throw new Error('No signal');
    const path = url.slice(new URL(url).origin.length);
    const reply = await fetch(site.url + path, { method, headers, body, signal }).catch((error) => {
      site.broken++;
      throw error;
    });
    const text = await reply.text();
    if (reply.ok && method !== 'GET') site.acknowledge(JSON.parse(text));
    return { status: reply.status, headers: Object.fromEntries(reply.headers), body: text };
  }
  return {
    send: ({ method, url, headers, body, signal }) => exchange(method, url, headers, body, signal),
    upload({ url, headers, fields, fileName, mimeType, signal }) {
      const form = uploadForm(fields, files.get(fileName), mimeType);
      return exchange('POST', url, { ...headers, ...form.headers }, form.payload, signal);
    },
  };
}

/** The shipping store, runner and API client, holding a backlog that was submitted underground. */
async function phoneWithBacklog(site, owner, random: Random) {
  const captured = new Map();
  const device = {
    storage: memoryStorage(),
    clock: systemClock,
    newId: () => random.uuid(),
    decimalMark: '.',
    warn: (problem) => site.warnings.push(problem),
    openMediaFolder: () => memoryFolder(new Map(), captured),
    createTransport: (folder) => loopbackTransport(site, folder),
  };
  const account = await openAccount(device, { user: owner.user, serverUrl: 'http://127.0.0.1', token: owner.token });
  onTestFinished(() => account.close());

  const photos = new Map();
  for (let serial = 0; serial < LOGS_PER_PHONE; serial++) {
    const [logId, form, photo] = [account.logs.create(), sampleForm(random, serial, 20), random.bytes(PHOTO_BYTES)];
    account.logs.edit(logId, () => form);
    captured.set('camera', photo);
    await account.logs.attach(logId, form.issues[0].id, { uri: 'camera', kind: 'photo' });
    expect(await account.logs.submit(logId)).toEqual({ outcome: 'queued' });
    await account.logs.close(logId);
    photos.set(logId, photo);
  }
  return { account, owner, photos };
}

test('at shift change 200 phones drain while the server is killed again and again', async ({ annotate }) => {
  const { server, clock } = await setUp();
  const { db } = server.context;
  const random = new Random(1);
  const acknowledged = { files: new Set(), logs: new Map() };
  const site = { url: '', broken: 0, warnings: [], acknowledge: (_reply) => {} };
  const phones = [];
  for (let n = 0; n < PHONES; n++) phones.push(await phoneWithBacklog(site, await server.addAccount(), random));

  const countAcknowledged = () => acknowledged.files.size + acknowledged.logs.size;
  const waiting = () => phones.flatMap(({ account }) => account.runnerStorage.items());
  let servingMs = 0;
  for (let life = 1; life <= KILLS + 1; life++) {
    const running = await processForTest(server.storage.env);
    const started = performance.now();
    const killAt = life <= KILLS ? (2 * LOGS * life) / (KILLS + 1) : Infinity;
    site.url = running.url;
    site.acknowledge = (reply) => {
      if (reply.remoteKey) acknowledged.files.add(reply.remoteKey);
      if (reply.receivedAt) acknowledged.logs.set(reply.id, Date.parse(reply.receivedAt));
      if (countAcknowledged() >= killAt) void running.stop('SIGKILL');
    };
    // "Send now" stands in for the 30 s of backoff.
    while (countAcknowledged() < killAt && waiting().some((item) => !item.failure)) {
      await Promise.all(phones.map(({ account }) => account.runner.wake()));
    }
    servingMs += performance.now() - started;
    if (life <= KILLS) expect(waiting().length).toBeGreaterThan(0);
    await running.stop('SIGKILL');

    // Looked at before any retry could cover up a loss.
    const revisions = await db.selectFrom('revisions').select(['log_id', 'received_at']).execute();
    const stored = new Map(revisions.map((row) => [row.log_id, row.received_at]));
    const keys = new Set((await db.selectFrom('media').selectAll().execute()).map((row) => row.remote_key));
    expect([...acknowledged.logs].filter(([id, at]) => stored.get(id) !== at)).toEqual([]);
    expect([...acknowledged.files].filter((key) => !keys.has(key))).toEqual([]);
  }

  expect([waiting(), site.warnings]).toEqual([[], []]);
  expect(await db.selectFrom('changes').select('number').execute()).toHaveLength(LOGS);
  // What the kills left behind goes 30 days after a sweep has found it.
  await sweep(server.context);
  clock.time += 31 * DAY;
  await sweep(server.context);
  for (const { account, owner, photos } of phones) {
    const { logs } = await pullAll(owner);
    expect(logs.map((log) => log.id)).toEqual([...photos.keys()]);
    for (const { id, issues } of logs) {
      const { rawPayload } = await owner.call('GET', `/media/${issues[0].attachments[0].remoteKey}`);
      expect([account.logList.summary(id).status, rawPayload.equals(photos.get(id))]).toEqual(['submitted', true]);
    }
    expect(mediaFiles(server.settings.dataDir, owner.user.id)).toHaveLength(LOGS_PER_PHONE);
  }
  const seconds = (servingMs / 1000).toFixed(1);
  await annotate(`${LOGS} logs and photos, ${KILLS} kills, ${site.broken} broken requests, ${seconds} s of serving`);
}, 300_000);
