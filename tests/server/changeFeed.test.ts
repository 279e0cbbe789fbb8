import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { PAGE_CHANGES } from '../../server/services/changeFeed';
import { changesReplySchema } from '../../src/rules/api/wire';
import { crewOf, issue } from '../support/reportSamples';
import { newLog, pullAll, setUp } from './support';

test('a pull gives only what changed since its cursor, each log once at its newest', async () => {
  const { ana } = await setUp();
  const [kept, edited, deleted] = [newLog(), newLog(), newLog()];
  expect(changesReplySchema.parse((await ana.call('GET', '/logs')).json())).toMatchObject({ logs: [], more: false });
  for (const log of [kept, edited, deleted]) await ana.put(log);
  const first = await pullAll(ana);
  expect(await pullAll(ana, first.cursor)).toMatchObject({ logs: [], deleted: [], cursor: first.cursor });

  for (const revision of [2, 3]) await ana.put({ ...edited, revision });
  await ana.call('DELETE', `/logs/${deleted.id}`);
  expect(await pullAll(ana, first.cursor)).toMatchObject({
    logs: [{ id: edited.id, revision: 3 }],
    deleted: [deleted.id],
  });
});

test('pages are limited by count', async () => {
  const { ana } = await setUp();
  const ids = Array.from({ length: PAGE_CHANGES + 1 }, () => randomUUID());
  for (const id of ids) await ana.call('DELETE', `/logs/${id}`);
  const { pages, deleted } = await pullAll(ana);
  expect([pages.length, deleted]).toEqual([2, ids]);
});

test('pages are limited by bytes, and a log larger than a page gets its own', async () => {
  const { ana } = await setUp();
  for (const size of [20, 20, 20, 90, 1]) {
    const issues = Array.from({ length: size }, () => issue('Long', { description: 'x'.repeat(10_000) }));
    await ana.put(newLog({ issues }));
  }
  const { pages } = await pullAll(ana);
  expect(pages.map((page) => page.logs.map((log) => log.issues.length))).toEqual([[20, 20], [20], [90], [1]]);
});

test('a page is compressed for a phone that takes that', async () => {
  const { ana } = await setUp();
  const log = newLog({ crew: crewOf(25) });
  await ana.put(log);
  const reply = await ana.call('GET', '/logs', undefined, { 'accept-encoding': 'gzip' });
  expect(JSON.parse(gunzipSync(reply.rawPayload).toString()).logs).toMatchObject([log]);
});

test('a cursor that this history never gave out starts from the beginning', async () => {
  const { server, ana } = await setUp();
  const ben = await server.addAccount();
  await ben.put(newLog());
  for (const log of [newLog(), newLog()]) await ana.put(log);
  const cursors = ['1', '-1', '1.wrong', '99.x', '9'.repeat(40), 'NaN', '\0', (await pullAll(ben)).cursor];
  for (const cursor of cursors) expect((await pullAll(ana, cursor)).logs).toHaveLength(2);
});
