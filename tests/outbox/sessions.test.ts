import { expect, test } from 'vitest';

import { HOUR, isUpload, isWrite, MINUTE, PHOTO, SECOND, startRig, VIDEO, WEAK_LINK } from './rig';

test('a 401 midway through three logs fails none and spends no attempt; all arrive after sign-in', async () => {
  const { phone, clock, owner, receivedIds, expireSessions } = await startRig();
  phone.setOnline(false);
  const logIds = [await phone.file(), await phone.file(), await phone.file()];
  phone.setOnline(true);
  await clock.advanceUntil(() => phone.status(logIds[0]!) === 'submitted', MINUTE);
  await expireSessions();
  await clock.advance(HOUR);
  expect(phone.banner()).toBe('Sign in to send — 2 submissions waiting');
  expect([phone.sent(isWrite).length, phone.entries().map(({ item }) => item.attempts)]).toEqual([2, [0, 0]]);

  logIds.push(await phone.file());
  await phone.run(phone.signIn(owner));
  await clock.advance(SECOND);
  expect(await receivedIds()).toEqual(logIds);
});

test('with the session expired and no signal, the app opens and takes a Submit', async () => {
  const { phone, clock, owner, expireSessions } = await startRig();
  await expireSessions();
  await phone.sync();
  phone.setOnline(false);
  await phone.restart();
  const logId = await phone.file([PHOTO]);
  expect(phone.status(logId)).toBe('queued');

  phone.setOnline(true);
  await phone.run(phone.signIn(owner));
  await clock.advance(5 * SECOND);
  expect(phone.status(logId)).toBe('submitted');
});

test("a second account sees and sends nothing of the first's, which resumes later", async () => {
  const { phone, clock, owner, server, receivedIds } = await startRig();
  phone.network.link.speed = WEAK_LINK;
  const logId = await phone.file([PHOTO]);
  await phone.run(phone.account.roster.save({ name: 'Ana Ruiz', active: true }));
  await clock.advance(5 * SECOND);
  await phone.run(phone.keeper.signOut());
  await phone.run(phone.signIn(await server.addAccount()));
  await clock.advance(HOUR);
  const { logList, roster } = phone.account;
  expect([logList.state.getState(), roster.state.getState(), phone.entries(), phone.counted()]).toEqual([
    [],
    [],
    [],
    0,
  ]);
  expect(await receivedIds()).toEqual([]);

  await phone.run(phone.keeper.signOut());
  await phone.restart();
  expect(phone.keeper.state.getState().phase).toBe('signed-out');
  await phone.run(phone.signIn(owner));
  await clock.advance(MINUTE);
  expect((await owner.call('GET', `/logs/${logId}`)).statusCode).toBe(200);
});

test("a kill midway through a change of account never sends one account's logs with the other's token", async () => {
  const { phone, clock, server, receivedIds } = await startRig();
  phone.strike(isWrite, { kind: 'lose_request' });
  await phone.file();
  await clock.advance(SECOND);
  phone.flash.interfere = (name) => (name === 'token' ? 'kill_after' : undefined);
  void phone.signIn(await server.addAccount());
  await clock.advanceUntil(() => !phone.isRunning(), MINUTE);

  await phone.restart();
  await clock.advance(HOUR);
  expect([await receivedIds(), phone.banner()]).toEqual([[], 'Sign in to send — 1 submission waiting']);
});

test('signing out between two files starts no further upload', async () => {
  const { phone, clock } = await startRig();
  phone.network.link.speed = WEAK_LINK;
  phone.storageMs = () => 5;
  phone.setOnline(false);
  await phone.file([PHOTO, VIDEO]);
  phone.flash.interfere = (key) => void (key.includes('/upload/') && phone.account.runner.stop());
  phone.setOnline(true);
  await clock.advance(MINUTE);
  await clock.waitFor(phone.keeper.signOut(), SECOND);
  expect(phone.sent(isUpload)).toHaveLength(1);
});
