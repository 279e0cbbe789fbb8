import { expect, test } from 'vitest';

import { STORE_FORMAT } from '../../src/services/store/storage/formats';
import { HOUR, MINUTE, PHOTO, SECOND, startRig, UNLIMITED } from '../outbox/rig';

const keysOf = (phone: { flash: { values: Map<string, string> } }, part: string) =>
  [...phone.flash.values.keys()].filter((key) => key.includes(part));

test('typing is saved by itself, half-filled rows too, and an untouched log leaves nothing', async () => {
  const { phone, clock } = await startRig();
  const { logs } = phone.account;
  const untouched = logs.create();
  await phone.run(logs.open(untouched).then(() => logs.close(untouched)));
  const typed = logs.create();
  logs.edit(typed, (form) => ({ ...form, minerals: [{ id: 'row', mineral: 'Cop', quantity: '1,', unit: 't' }] }));
  await clock.advance(SECOND);

  await phone.restart();
  expect(phone.account.logList.state.getState().map(({ id }) => id)).toEqual([typed]);
  expect((await phone.form(typed)).minerals).toMatchObject([{ mineral: 'Cop', quantity: '1,' }]);
});

test('Submit of a saved draft is one small write, and a double tap counts once', async () => {
  const { phone } = await startRig();
  phone.setOnline(false);
  const logId = await phone.draft([PHOTO]);
  const written: string[] = [];
  phone.flash.interfere = (key) => void written.push(key);
  const taps = await phone.run(Promise.all([phone.account.logs.submit(logId), phone.account.logs.submit(logId)]));

  expect([taps.map((tap) => tap.outcome), phone.counted()]).toEqual([['queued', 'unchanged'], 1]);
  expect(written).toEqual(keysOf(phone, '/outbox/'));
});

test('an invalid or duplicate Submit is not counted, and the 11th of a month keeps its draft', async () => {
  const { phone } = await startRig();
  phone.setOnline(false);
  expect(await phone.submit(await phone.draft([], { site: '' }))).toMatchObject({ problems: [{ field: 'site' }] });
  const first = await phone.file([], { date: '2026-01-01', site: 'North Pit' });
  const twin = await phone.draft([], { date: '2026-01-01', site: 'north pit ' });
  expect(await phone.submit(twin)).toMatchObject({ outcome: 'duplicate', existing: { id: first } });
  for (let count = 1; count < 10; count++) await phone.file();
  await phone.run(phone.account.logs.remove(first));

  const eleventh = await phone.draft();
  expect([await phone.submit(eleventh), phone.status(eleventh)]).toEqual([{ outcome: 'over_limit' }, 'draft']);
  await phone.run(phone.account.profile.change({ ...UNLIMITED, subscriptionExpiresAt: '2027-01-01T00:00:00Z' }));
  expect(await phone.submit(eleventh)).toEqual({ outcome: 'over_limit' });
  phone.clockErrorMs = 31 * 24 * HOUR;
  expect(await phone.submit(eleventh)).toEqual({ outcome: 'queued' });
});

test.each(['fail', 'fail_but_linger'] as const)(
  'on a full phone (%s) Submit says so, and loses and counts nothing',
  async (fault) => {
    const { phone, clock, received } = await startRig();
    const logId = await phone.draft([], { notes: 'Saved' });
    const { logs, openLogs } = phone.account;
    await phone.run(logs.open(logId));
    phone.flash.interfere = () => fault;
    await expect(phone.submit(logId)).rejects.toThrow('out of space');
    logs.edit(logId, (form) => ({ ...form, notes: 'Typed' }));
    await clock.advance(SECOND);
    expect(openLogs.state.getState()[logId]).toMatchObject({
      form: { notes: 'Typed' },
      saveError: expect.stringContaining('out of space'),
    });
    expect(keysOf(phone, '/copy/').map((key) => JSON.parse(phone.flash.values.get(key)!).form.notes)).toEqual([
      'Saved',
    ]);

    phone.flash.interfere = () => undefined;
    await clock.advance(10 * SECOND);
    expect(openLogs.state.getState()[logId]?.saveError).toBeUndefined();
    await phone.restart();
    await clock.advance(MINUTE);
    expect([phone.status(logId), (await phone.form(logId)).notes, phone.counted(), await received()]).toEqual([
      'draft',
      'Typed',
      0,
      [],
    ]);
  },
);

test('a phone that has filled up still sends what it had queued', async () => {
  const { phone, clock, receivedIds } = await startRig();
  phone.setOnline(false);
  const logIds = [await phone.file([PHOTO]), await phone.file([PHOTO])];
  phone.flash.interfere = () => 'fail';
  phone.setOnline(true);
  await clock.advance(10 * SECOND);
  expect(await receivedIds()).toEqual(logIds);

  phone.flash.interfere = () => undefined;
  await clock.advance(HOUR);
  expect([await receivedIds(), phone.entries(), phone.counted()]).toEqual([logIds, [], 2]);
});

test('whichever one record is corrupt or unreadable, the rest opens, and it is reported and kept', async () => {
  const { phone, clock } = await startRig();
  const filed = await phone.file([PHOTO]);
  await phone.run(phone.account.profile.change({ companyName: 'Ridge Mining' }));
  await phone.sync();
  phone.setOnline(false);
  const logIds = [filed, await phone.file([PHOTO]), await phone.draft([PHOTO])];
  const intact = new Map(phone.flash.values);
  const keys = keysOf(phone, 'account/').filter((key) => !key.includes('/index/'));
  expect(keys.length).toBeGreaterThan(8);

  for (const key of keys) {
    for (const damage of ['{"cut', '[1]', 'unreadable']) {
      phone.kill();
      phone.flash.values.clear();
      phone.flash.unreadable.clear();
      for (const pair of intact) phone.flash.values.set(...pair);
      if (damage === 'unreadable') phone.flash.unreadable.add(key);
      else phone.flash.values.set(key, damage);
      const asFound = phone.flash.values.get(key);

      await phone.restart();
      for (const logId of logIds) expect(Boolean(await phone.form(logId))).toBe(!key.includes(logId));
      expect(phone.account.damaged.getState()).toHaveLength(1);
      await phone.run(phone.account.profile.change({ companyName: 'Changed' }));
      await phone.run(phone.account.files.sweep());
      await clock.advance(MINUTE);
      expect([phone.flash.values.get(key), phone.files().size]).toEqual([asFound, 3]);
    }
  }
});

test('a damaged submitted log comes back from the server, and a damaged index is rebuilt in silence', async () => {
  const { phone } = await startRig();
  const logId = await phone.file([], { notes: 'Whole' });
  await phone.sync();
  phone.flash.values.set(keysOf(phone, '/index/')[0]!, 'rubbish');
  await phone.restart();
  expect([phone.status(logId), phone.account.damaged.getState()]).toEqual(['submitted', []]);

  const [key] = keysOf(phone, '/filed/');
  phone.flash.values.set(key!, 'rubbish');
  expect(await phone.form(logId)).toBeUndefined();
  await phone.sync();
  await phone.restart();
  expect([(await phone.form(logId)).notes, phone.flash.values.get(key!)]).toEqual(['Whole', 'rubbish']);
});

test('a queued log that could not be read fails in plain words, and goes once it can be', async () => {
  const { phone, clock } = await startRig();
  phone.setOnline(false);
  const [unreadable, other] = [await phone.file(), await phone.file()];
  phone.flash.unreadable.add(keysOf(phone, unreadable)[0]!);
  await phone.restart();
  phone.setOnline(true);
  await clock.advance(MINUTE);
  expect([phone.status(other), phone.entries()[0]?.reason]).toEqual([
    'submitted',
    expect.stringContaining('cannot be read'),
  ]);

  phone.flash.unreadable.clear();
  await phone.restart();
  await phone.run(phone.account.outbox.retry(phone.entries()[0]!.item.id));
  await clock.advance(SECOND);
  expect(phone.status(unreadable)).toBe('submitted');
});

test("a removed attachment's file goes once neither a waiting revision nor the submitted one needs it", async () => {
  const { phone } = await startRig();
  phone.setOnline(false);
  const [queued, draft] = [await phone.file([PHOTO]), await phone.draft([PHOTO])];
  for (const logId of [queued, draft]) {
    await phone.run(phone.account.logs.detach(logId, (await phone.form(logId)).issues[0]!.attachments[0]!.id));
  }
  expect(phone.files().size).toBe(1);
  phone.setOnline(true);
  await phone.sync();
  expect(phone.files().size).toBe(1);
  await phone.submit(queued);
  await phone.sync();
  expect(phone.files().size).toBe(0);
});

test('freeing space removes only what the server holds, and the sweep only what nothing names', async () => {
  const { phone } = await startRig();
  await phone.file([1_000]);
  await phone.sync();
  phone.setOnline(false);
  await phone.file([200]);
  await phone.draft([30]);
  phone.files().set('left-by-a-kill.jpg', Buffer.alloc(4));

  await phone.run(phone.account.files.sweep());
  expect(await phone.account.files.spaceUsed()).toEqual({ totalBytes: 1_230, freeableBytes: 1_000 });
  await expect(phone.run(phone.account.files.freeDelivered())).rejects.toThrow('Try again with signal');
  phone.network.setUp(true);
  await phone.run(phone.account.files.freeDelivered());
  expect(await phone.account.files.spaceUsed()).toEqual({ totalBytes: 230, freeableBytes: 0 });
});

test('an edit past 1 MB is refused, and changes nothing', async () => {
  const { phone } = await startRig();
  const { logs, openLogs } = phone.account;
  const logId = logs.create();
  logs.edit(logId, (form) => ({ ...form, notes: 'Kept' }));
  expect(() => logs.edit(logId, (form) => ({ ...form, notes: '矿'.repeat(400_000) }))).toThrow('at most 1 MB');
  expect(openLogs.form(logId)?.notes).toBe('Kept');
});

test('a store from a newer version is refused, untouched', async () => {
  const { phone, clock } = await startRig();
  await phone.draft();
  phone.flash.values.set('format', String(STORE_FORMAT + 1));
  const before = new Map(phone.flash.values);
  await phone.restart();
  await clock.advance(HOUR);
  expect(phone.keeper.state.getState()).toMatchObject({
    phase: 'blocked',
    message: expect.stringContaining('newer version'),
  });
  expect(phone.flash.values).toEqual(before);
});
