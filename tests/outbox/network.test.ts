import { expect, test } from 'vitest';

import { jsonReply, pageReply } from '../../sim/backend';
import { errorReply } from '../../sim/standIn';
import {
  HOUR,
  isUpload,
  isWrite,
  MINUTE,
  PHOTO,
  SECOND,
  startRig,
  TO_OFFICE,
  UNLIMITED,
  VIDEO,
  WEAK_LINK,
} from './rig';

test('a log submitted offline is Queued at once, and Submitted with its files on reconnect', async () => {
  const { phone, clock, received, mediaRows } = await startRig();
  phone.setOnline(false);
  const logId = await phone.file([PHOTO, 20_000]);
  expect([phone.status(logId), phone.banner()]).toEqual(['queued', 'Offline — 1 submission waiting']);

  phone.setOnline(true);
  await clock.advance(5 * SECOND);
  expect([phone.status(logId), phone.banner()]).toEqual(['submitted', undefined]);
  expect(await received()).toMatchObject([{ id: logId, revision: 1 }]);
  expect((await mediaRows()).map((row) => row.size_bytes).sort()).toEqual([20_000, PHOTO]);
  expect(phone.account.receipts.state.getState()).toMatchObject([{ logId, kind: 'submit', revision: 1 }]);
});

test('retries come after 30 s, 2 min, 10 min, then every 30 min', async () => {
  const { phone, clock } = await startRig();
  phone.strike(isWrite, { kind: 'lose_request' }, Infinity);
  await phone.file();
  await clock.advance(80 * MINUTE);

  const times = phone.sent(isWrite).map(({ at }) => at);
  expect(times.slice(1).map((at, index) => Math.round((at - times[index]!) / SECOND))).toEqual([
    30, 120, 600, 1800, 1800,
  ]);
});

test('lost replies and doubled requests leave one log, one file and one email', async () => {
  const { phone, clock, received, mediaRows, mailer } = await startRig();
  const seen = new Set<string>();
  phone.network.interfere = ({ method, path }) => {
    const isFirst = !seen.has(method + path);
    seen.add(method + path);
    return isFirst ? { kind: 'lose_reply' } : { kind: 'repeat', afterMs: 0 };
  };
  const logId = await phone.file([PHOTO]);
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await clock.advance(HOUR);

  expect([phone.sent(isUpload).length, phone.sent(isWrite).length]).toEqual([2, 2]);
  expect([(await received()).length, (await mediaRows()).length, mailer.sent.length]).toEqual([1, 1, 1]);
  expect([phone.status(logId), phone.entries()]).toEqual(['submitted', []]);
});

test('20 submits at once and two reconnects at once send each log once, in order', async () => {
  const { phone, clock, receivedIds } = await startRig();
  await phone.run(phone.account.profile.change(UNLIMITED));
  phone.setOnline(false);
  const logIds = [];
  for (let count = 0; count < 20; count++) logIds.push(await phone.draft([1_000]));
  await phone.run(Promise.all(logIds.map((logId) => phone.account.logs.submit(logId))));
  await phone.restart();
  expect(phone.banner()).toBe('Offline — 20 submissions waiting');

  phone.setOnline(true);
  phone.setOnline(true);
  await clock.advance(MINUTE);
  expect(await receivedIds()).toEqual(logIds);
  expect([phone.sent(isWrite).length, phone.sent(isUpload).length, phone.counted()]).toEqual([20, 20, 20]);
});

test.each([200, 302, 401, 403, 404])('a captive portal that answers %i changes nothing', async (status) => {
  const { phone, clock } = await startRig();
  phone.strike(() => true, { kind: 'answer', reply: pageReply(status) }, Infinity);
  const logId = await phone.file([PHOTO]);
  await clock.advance(HOUR);
  expect([phone.status(logId), phone.banner()]).toEqual(['queued', 'Offline — 1 submission waiting']);
  expect(phone.account.runner.status.getState().needsSignIn).toBe(false);

  phone.network.interfere = () => undefined;
  await clock.advance(30 * MINUTE);
  expect(phone.status(logId)).toBe('submitted');
});

test('JSON that does not echo what was sent is no receipt', async () => {
  const { phone, clock } = await startRig();
  const otherLog = { id: '00000000-0000-4000-8000-000000000009', revision: 1, receivedAt: '2027-01-06T06:00:00Z' };
  phone.strike(isWrite, { kind: 'answer', reply: jsonReply(200, otherLog) });
  const logId = await phone.file();
  await clock.advance(5 * SECOND);
  expect(phone.status(logId)).toBe('queued');
});

test('it sends when the server can be reached, even if the system reports no network', async () => {
  const { phone, clock } = await startRig();
  phone.setOnline(false);
  const logId = await phone.file();
  await phone.restart();
  await clock.advance(SECOND);
  phone.network.setUp(true);
  await clock.advance(6 * MINUTE);
  expect(phone.status(logId)).toBe('submitted');
});

test('Submit does not wait for a hanging request, which is abandoned and retried within one window', async () => {
  const { phone, clock } = await startRig();
  phone.strike(isWrite, { kind: 'lose_request', hangs: true });
  const logId = await phone.draft();
  const before = clock.elapsed();
  await phone.submit(logId);
  expect(clock.elapsed()).toBe(before);

  await clock.advance(60 * SECOND);
  expect([phone.status(logId), phone.sent(isWrite).length]).toEqual(['submitted', 2]);
});

test('an upload is abandoned after 60 s without progress, or sooner on Send now', async () => {
  const { phone, clock } = await startRig();
  phone.strike(isUpload, { kind: 'cut', at: 0.5, hangs: true }, 2);
  const logId = await phone.file([PHOTO]);
  await clock.advance(59 * SECOND);
  expect(phone.entries()).toMatchObject([{ state: 'sending', files: [{ state: 'uploading' }] }]);
  await clock.advance(2 * SECOND);
  expect(phone.entries()).toMatchObject([{ state: 'waiting', files: [{ state: 'pending' }] }]);

  await clock.advance(62 * SECOND);
  void phone.keeper.wake();
  await clock.advance(2 * SECOND);
  expect(phone.status(logId)).toBe('submitted');
});

test('when the link drops during file 3 of 5, files 1 and 2 are not sent again, even after a restart', async () => {
  const { phone, clock, mediaRows } = await startRig();
  phone.network.link.speed = WEAK_LINK;
  phone.network.interfere = (request) =>
    isUpload(request) && phone.sent(isUpload).length === 3 ? { kind: 'cut', at: 0.6 } : undefined;
  const logId = await phone.file([PHOTO + 1, PHOTO + 2, PHOTO + 3, PHOTO + 4, PHOTO + 5]);
  await clock.advance(40 * SECOND);
  expect(await mediaRows()).toHaveLength(2);

  await phone.restart();
  await clock.advance(2 * MINUTE);
  expect(phone.sent(isUpload).map(({ request }) => request.upload!.bytes.length - PHOTO)).toEqual([1, 2, 3, 3, 4, 5]);
  expect(phone.status(logId)).toBe('submitted');
});

test('a steady upload that takes 20 minutes completes once, whatever wakes the runner meanwhile', async () => {
  const { phone, clock } = await startRig();
  phone.network.link.speed = { bitsPerSecond: (VIDEO * 8) / (20 * 60), roundTripMs: 300 };
  const logId = await phone.file([VIDEO]);
  await clock.advance(19 * MINUTE);
  phone.setOnline(true);
  expect(phone.entries()[0]?.files[0]?.sentShare).toBeCloseTo(0.95, 1);

  await clock.advance(2 * MINUTE);
  expect([phone.status(logId), phone.sent(isUpload).length]).toEqual(['submitted', 1]);
});

test.each(['loses signal', 'is killed'])('other logs pass a video that never fits, when the app %s', async (end) => {
  const { phone, clock, receivedIds } = await startRig();
  phone.network.link.speed = WEAK_LINK;
  phone.setOnline(false);
  const withVideo = await phone.file([VIDEO]);
  await phone.edit(withVideo, { notes: 'A correction' });
  await phone.submit(withVideo);
  const others = [await phone.file([PHOTO]), await phone.file()];

  for (let window = 0; window < 2; window++) {
    phone.setOnline(true);
    await clock.advance(90 * SECOND);
    if (end === 'is killed') phone.kill();
    phone.setOnline(false);
    if (end === 'is killed') await phone.restart();
    await clock.advance(HOUR);
  }
  expect(await receivedIds()).toEqual(others);

  phone.setOnline(true);
  await clock.advance(5 * MINUTE);
  expect(await receivedIds()).toEqual([...others, withVideo]);
});

test('a video on its second try gives way to a new Submit', async () => {
  const { phone, clock, receivedIds } = await startRig();
  phone.network.link.speed = WEAK_LINK;
  phone.strike(isUpload, { kind: 'cut', at: 0.1 });
  const withVideo = await phone.file([VIDEO]);
  await clock.advance(MINUTE);
  const newcomer = await phone.file();
  await clock.advance(2 * SECOND);
  expect([await receivedIds(), phone.banner()]).toEqual([[newcomer], 'Sending — 1 submission to go']);
  await clock.advance(3 * MINUTE);
  expect(await receivedIds()).toEqual([newcomer, withVideo]);
});

test('a waiting item holds back the rest, until it has drawn a 5xx three times running', async () => {
  const { phone, clock, receivedIds } = await startRig();
  phone.setOnline(false);
  const [troubled, behind] = [await phone.file(), await phone.file()];
  phone.strike(({ path }) => path.includes(troubled), { kind: 'answer', reply: errorReply('unavailable') }, Infinity);
  phone.setOnline(true);

  await clock.advance(2 * MINUTE);
  expect(await receivedIds()).toEqual([]);
  await clock.advance(MINUTE);
  expect(await receivedIds()).toEqual([behind]);
  expect(phone.status(troubled)).toBe('queued');
});

test('signal that returns during a 30 min backoff is used at once', async () => {
  const { phone, clock } = await startRig();
  phone.network.setUp(false);
  const logId = await phone.file();
  await clock.advance(15 * MINUTE);
  expect(phone.entries()[0]!.nextTryAt! - clock.now()).toBeGreaterThan(25 * MINUTE);

  phone.setOnline(true);
  await clock.advance(SECOND);
  expect(phone.status(logId)).toBe('submitted');
});

test('200 network failures, then a month offline, neither drop nor fail a log', async () => {
  const { phone, clock } = await startRig();
  phone.network.setUp(false);
  const logId = await phone.file([PHOTO]);
  await clock.advance(101 * HOUR);
  expect(phone.entries()[0]!.item.attempts).toBeGreaterThan(200);
  phone.setOnline(false);
  await clock.advance(31 * 24 * HOUR);
  await phone.restart();
  expect(phone.status(logId)).toBe('queued');

  phone.setOnline(true);
  await clock.advance(5 * SECOND);
  expect(phone.status(logId)).toBe('submitted');
});

test('nothing is sent before Retry-After, not on Send now nor after a restart', async () => {
  const { phone, clock } = await startRig();
  phone.strike(isWrite, { kind: 'answer', reply: errorReply('rate_limited', {}, { 'retry-after': '600' }) });
  const logId = await phone.file();
  await clock.advance(MINUTE);
  await phone.sync();
  await phone.restart();
  await clock.advance(8 * MINUTE);
  expect(phone.sent(isWrite)).toHaveLength(1);

  await clock.advance(2 * MINUTE);
  expect(phone.status(logId)).toBe('submitted');
});

test.each([1, -1])('after the clock jumps %i year, order holds and the next try is within 30 min', async (years) => {
  const { phone, clock, receivedIds } = await startRig();
  phone.network.setUp(false);
  const first = await phone.file();
  phone.clockErrorMs = years * 365 * 24 * HOUR;
  const second = await phone.file();
  await phone.restart();
  await clock.advance(HOUR);

  phone.clockErrorMs *= -1;
  phone.network.setUp(true);
  await clock.advance(30 * MINUTE + SECOND);
  expect(await receivedIds()).toEqual([first, second]);
});

test('files go side by side on a satellite link, and one at a time on a weak one', async () => {
  async function mostAtOnce(speed: typeof WEAK_LINK) {
    const { phone, clock } = await startRig();
    phone.network.link.speed = speed;
    phone.setOnline(false);
    for (let count = 0; count < 3; count++) await phone.file([PHOTO, PHOTO, PHOTO]);
    let most = 0;
    phone.account.runner.status.subscribe(({ uploads }) => (most = Math.max(most, Object.keys(uploads).length)));
    phone.setOnline(true);
    await clock.advance(5 * MINUTE);
    return most;
  }
  expect(await mostAtOnce({ bitsPerSecond: 10e6, roundTripMs: 600 })).toBe(4);
  expect(await mostAtOnce(WEAK_LINK)).toBe(1);
});
