import { expect, test } from 'vitest';

import { pageReply } from '../../sim/backend';
import { errorReply } from '../../sim/standIn';
import { HOUR, isUpload, isWrite, MINUTE, PHOTO, SECOND, startRig, TO_OFFICE } from './rig';

const FORBIDDEN = { kind: 'answer', reply: pageReply(403) } as const;

test.each(['is down', 'cannot be reached'])('an email whose mail server %s holds back no Submit', async (trouble) => {
  const { phone, clock, mailer } = await startRig();
  const logId = await phone.file();
  await clock.advance(SECOND);
  if (trouble === 'is down') mailer.isDown = true;
  else phone.strike(({ path }) => path === '/email', { kind: 'lose_request' }, Infinity);
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await clock.advance(SECOND);

  await phone.edit(logId, { notes: 'A correction' });
  await phone.submit(logId);
  await clock.advance(SECOND);
  expect(phone.summary(logId)).toMatchObject({ status: 'submitted', revision: 2 });
});

test('a log that a proxy blocks holds back no pull, lets the others pass, and can be cancelled', async () => {
  const { phone, clock, addPhone, receivedIds } = await startRig();
  const other = await addPhone();
  const elsewhere = await other.file();
  await other.sync();
  phone.setOnline(false);
  const [blocked, behind] = [await phone.file(), await phone.file()];
  phone.strike(({ path }) => path.includes(blocked), FORBIDDEN, Infinity);
  phone.setOnline(true);
  await clock.advance(5 * SECOND);
  expect([phone.status(elsewhere), phone.banner()]).toEqual(['submitted', '2 submissions waiting — tap to see why']);

  await clock.advance(3 * MINUTE);
  expect(await receivedIds()).toEqual([elsewhere, behind]);
  expect(phone.entries()).toMatchObject([{ choices: ['cancel'], reason: expect.stringContaining('proxy') }]);
  await phone.run(phone.account.outbox.cancel(phone.entries()[0]!.item.id));
  expect(phone.status(blocked)).toBe('draft');
});

test('a mended revision replaces one that a proxy blocks', async () => {
  const { phone, clock, received } = await startRig();
  phone.strike(({ body }) => body?.includes('DROP TABLE'), FORBIDDEN, Infinity);
  const logId = await phone.file([], { notes: 'DROP TABLE by the crusher is bent' });
  await clock.advance(HOUR);
  await phone.edit(logId, { notes: 'The table by the crusher is bent' });
  await phone.submit(logId);
  await clock.advance(SECOND);
  expect([await received(), phone.entries()]).toMatchObject([[{ revision: 2 }], []]);
});

test('behind a portal that answers every call, the order holds', async () => {
  const { phone, clock, receivedIds } = await startRig();
  phone.strike(() => true, FORBIDDEN, Infinity);
  const logIds = [await phone.file(), await phone.file()];
  await clock.advance(3 * HOUR);
  expect(phone.sent(({ path }) => path.includes(logIds[1]))).toEqual([]);
  phone.network.interfere = () => undefined;
  await phone.sync();
  expect(await receivedIds()).toEqual(logIds);
});

test('early tries leave the wait as it was', async () => {
  const { phone, clock } = await startRig();
  phone.network.setUp(false);
  await phone.file();
  await clock.advance(40 * SECOND);
  const { nextTryAt } = phone.entries()[0]!;
  for (let tap = 0; tap < 4; tap++) await phone.run(phone.account.runner.sendNow());
  await phone.restart();
  await clock.advance(SECOND);
  expect(phone.sent(isWrite)).toHaveLength(7);
  expect(phone.entries()[0]!.nextTryAt).toBeCloseTo(nextTryAt!, -1);
});

test('a try that delivered a file starts again from 30 s', async () => {
  const { phone, clock } = await startRig();
  phone.network.link.speed = { bitsPerSecond: 200_000, roundTripMs: 300 };
  phone.network.interfere = (request) =>
    isUpload(request) && phone.sent(isUpload).length % 2 === 0 ? { kind: 'cut', at: 0.1 } : undefined;
  const logId = await phone.file(Array(5).fill(PHOTO));
  await clock.advance(4 * MINUTE);
  expect(phone.status(logId)).toBe('submitted');
});

test('an hour of Retry-After outlasts a restart, and a short one does not make the backoff firm', async () => {
  const { phone, clock } = await startRig();
  const rationed = (seconds: string) =>
    ({ kind: 'answer', reply: errorReply('rate_limited', {}, { 'retry-after': seconds }) }) as const;
  phone.strike(isWrite, rationed('3600'));
  const logId = await phone.file();
  await clock.advance(MINUTE);
  await phone.restart();
  await clock.advance(58 * MINUTE);
  expect(phone.sent(isWrite)).toHaveLength(1);

  phone.strike(isWrite, rationed('5'));
  await clock.advance(MINUTE + 10 * SECOND);
  await phone.restart();
  await clock.advance(SECOND);
  expect(phone.status(logId)).toBe('submitted');
});

test('a refresh that fails is tried again after 30 s', async () => {
  const { phone, clock } = await startRig();
  phone.strike(({ method }) => method === 'GET', { kind: 'lose_request' });
  await phone.sync();
  expect(phone.account.runner.status.getState().refreshFailed).toBe(true);
  await clock.advance(31 * SECOND);
  expect([phone.account.runner.status.getState().refreshFailed, phone.banner()]).toEqual([false, undefined]);
});
