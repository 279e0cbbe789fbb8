import { expect, test } from '@jest/globals';

import { Random } from '../../sim/random';
import { sampleForm } from '../../sim/sampleForms';
import { reviewForm } from '../../src/rules/form/formReview';
import { beginLog, launch, serveThisFile, untilStatus } from './app';
import { phone } from './fakes/phone';

const LOGS = 3650;
const PAGE = 365;

const server = serveThisFile();

/** The store's size in a build with the storage plugin, which the config's own test holds it to. */
const RAISED_CAP_BYTES = 1024 * 2 ** 20;

test("five years of logs all open, under Android's limit on one value", async () => {
  phone.storageCapBytes = RAISED_CAP_BYTES;
  const random = new Random(8);
  const history = Array.from({ length: LOGS }, (_, serial) => ({
    ...reviewForm(sampleForm(random, serial, 25)).content,
    id: random.uuid(),
    revision: 1,
    submittedAt: '2027-01-06T06:00:00.000Z',
  }));

  // The history comes as pages of a pull; all else goes to the real server.
  const route = phone.server;
  phone.server = async (request) => {
    const { pathname, searchParams } = new URL(request.url);
    if (pathname !== '/logs') return route(request);
    const start = Number(searchParams.get('cursor'));
    const logs = history.slice(start, start + PAGE);
    const end = start + logs.length;
    return { status: 200, body: JSON.stringify({ logs, deleted: [], cursor: String(end), more: end < LOGS }) };
  };
  await untilStatus(await server.signIn(), history.at(-1).id, 'submitted');

  const account = await launch();
  expect(account.logList.state.getState()).toHaveLength(LOGS);
  for (const { id, date } of history) expect(await account.logs.read(id)).toMatchObject({ date, crew: { length: 25 } });
  expect(account.damaged.getState()).toEqual([]);
  const sizes = [...phone.storage.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2 ** 20);
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(6 * 2 ** 20);

  const { logId } = await beginLog(account);
  await account.logs.submit(logId);
  await untilStatus(account, logId, 'submitted');
});
