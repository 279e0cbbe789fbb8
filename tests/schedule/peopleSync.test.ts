import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { removeAccount } from '../../server/services/accounts';
import type { ServerRequest } from '../../sim/backend';
import { errorReply } from '../../sim/standIn';
import { daysAfter } from '../../src/rules/values/calendar';
import { HOUR, MINUTE, startRig } from '../outbox/rig';

const YEAR = 365 * 24 * HOUR;
const DAY = '2027-01-07';
const WORKER_1 = '00000000-0000-4000-8000-000000000000';

const isPeople = (request: ServerRequest) => request.path.startsWith('/people');
const isPeopleWrite = (request: ServerRequest) => isPeople(request) && request.method === 'POST';

type Phone = Awaited<ReturnType<typeof startRig>>['phone'];

const roster = (phone: Phone) => phone.account.roster.state.getState();
const names = (phone: Phone) => roster(phone).map(({ name }) => name);
const shifts = (phone: Phone, day = DAY) => phone.run(phone.account.schedule.load([day]));
const isUnsent = (phone: Phone) => phone.account.people.state.getState().unsent;
const save = (phone: Phone, fields: object) =>
  phone.run(phone.account.roster.save({ name: 'Ana Ruiz', active: true, ...fields }));
const plan = (phone: Phone, employeeId: string, start = '06:00') =>
  phone.run(phone.account.schedule.set([{ employeeId, date: DAY, start, end: '14:00' }]));

async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) {
    phone.setOnline(true);
    await phone.sync();
  }
}

/** Two phones that both know Ana, and have then lost their signal. */
async function startApart() {
  const rig = await startRig();
  const [first, second] = [rig.phone, await rig.addPhone()];
  const { id } = await save(first, {});
  await syncAll(first, second);
  for (const phone of [first, second]) phone.setOnline(false);
  await rig.clock.advance(MINUTE);
  return { ...rig, first, second, id };
}

test('a new phone gets new names, leavers, people on no log and the schedule, and nothing is counted', async () => {
  const { phone, addPhone } = await startRig();
  await phone.file();
  await save(phone, { id: WORKER_1, name: 'Walter One', active: false });
  const ana = await save(phone, { role: 'Driller', defaultShift: 'night' });
  await plan(phone, ana.id);
  await phone.sync();

  const fresh = await addPhone();
  expect(roster(fresh)).toEqual(roster(phone));
  expect(roster(fresh)).toMatchObject([ana, { name: 'Walter One', active: false }, { name: 'Worker 2' }]);
  expect(await shifts(fresh)).toEqual([{ employeeId: ana.id, date: DAY, start: '06:00', end: '14:00' }]);
  expect([phone.counted(), isUnsent(phone), isUnsent(fresh)]).toEqual([1, false, false]);
});

test('an edit goes by itself, and stays unsent through a restart until the server has it', async () => {
  const { phone, addPhone, clock } = await startRig();
  await save(phone, {});
  await clock.advance(10_000);
  expect(names(await addPhone())).toEqual(['Ana Ruiz']);

  phone.strike(isPeopleWrite, { kind: 'lose_request' }, Infinity);
  await save(phone, { name: 'Ben Okoro' });
  await phone.restart();
  await phone.sync();
  expect(isUnsent(phone)).toBe(true);

  phone.strike(isPeopleWrite, { kind: 'lose_reply' });
  await clock.advance(11 * MINUTE);
  expect([isUnsent(phone), names(await addPhone())]).toEqual([false, ['Ana Ruiz', 'Ben Okoro']]);
});

test.each([
  ['right', 0, 0, 0, 0],
  ['a year fast on the earlier phone', YEAR, YEAR, 0, 0],
  ['a year slow on the later phone', 0, 0, -YEAR, -YEAR],
  ['set a year back after the earlier edit', 0, -YEAR, 0, 0],
  ['set a year on after the later edit', 0, 0, 0, YEAR],
])('the later change wins, whichever arrives first, with clocks %s', async (_clocks, ...errors) => {
  for (const laterArrivesFirst of [true, false]) {
    const { first, second, id, clock } = await startApart();
    for (const [phone, start, atEdit, atSync] of [
      [first, '05:00', errors[0], errors[1]],
      [second, '04:00', errors[2], errors[3]],
    ] as const) {
      phone.clockErrorMs = atEdit;
      await save(phone, { id, name: `Ana at ${start}` });
      await plan(phone, id, start);
      phone.clockErrorMs = atSync;
      await phone.restart();
      await clock.advance(HOUR);
    }
    await (laterArrivesFirst ? syncAll(second, first) : syncAll(first, second));

    for (const phone of [first, second]) {
      expect([names(phone), await shifts(phone)]).toMatchObject([['Ana at 04:00'], [{ start: '04:00' }]]);
    }
  }
});

test('changes to different people on one day, a cleared shift and a deletion all hold', async () => {
  const { first, second, id } = await startApart();
  const [ben, typo] = [await save(second, { name: 'Ben Okoro' }), await save(second, { name: 'Typo' })];
  await plan(first, id);
  await plan(second, ben.id);
  await syncAll(first, second);
  expect(await shifts(first)).toHaveLength(2);

  await first.run(first.account.schedule.clear([{ employeeId: ben.id, date: DAY }]));
  await first.run(first.account.roster.remove(typo.id));
  await syncAll(first, second);
  expect([names(second), await shifts(second)]).toMatchObject([['Ana Ruiz', 'Ben Okoro'], [{ employeeId: id }]]);
});

test('a delayed repeat of a request undoes no later change', async () => {
  const { first, second, id, clock } = await startApart();
  first.strike(isPeopleWrite, { kind: 'repeat', afterMs: 10 * MINUTE });
  await save(first, { id, name: 'Earlier' });
  await syncAll(first, second);
  await save(second, { id, name: 'Later' });
  await clock.advance(20 * MINUTE);

  expect([names(first), names(second)]).toEqual([['Later'], ['Later']]);
});

test('a log filed after an edit does not put the old name back', async () => {
  const { first, second } = await startApart();
  await save(first, { id: WORKER_1, name: 'Walter One' });
  await second.file([], { date: '2027-12-31' });
  await syncAll(second, first);

  for (const phone of [first, second]) expect(names(phone)).toEqual(['Ana Ruiz', 'Walter One', 'Worker 2']);
});

test('a restored server gets back what it lost, though another phone has written to it since', async () => {
  const { first, second, id, server, addPhone } = await startApart();
  const { db } = server.context;
  const backup = await db.selectFrom('people').selectAll().execute();
  await save(first, { id, name: 'Ana Ruiz-Vega' });
  await plan(first, id);
  await syncAll(first);
  first.setOnline(false);

  await sql`delete from people`.execute(db);
  await db.deleteFrom('people_writes').where('number', '>', 1).execute();
  await db.insertInto('people').values(backup).execute();
  for (const name of ['Ben Okoro', 'Cleo Diaz']) {
    await save(second, { name });
    await syncAll(second);
  }
  await syncAll(first);

  const fresh = await addPhone();
  for (const phone of [first, fresh]) expect(names(phone)).toEqual(['Ana Ruiz-Vega', 'Ben Okoro', 'Cleo Diaz']);
  expect(await shifts(fresh)).toHaveLength(1);
});

test('a schedule of several pages and requests arrives whole', async () => {
  const { phone, addPhone } = await startRig();
  const days = Array.from({ length: 5 }, (_, offset) => daysAfter(DAY, offset));
  const crew = Array.from({ length: 600 }, () => phone.account.newId());
  const planned = days.flatMap((date) =>
    crew.map((employeeId) => ({ employeeId, date, start: '06:00', end: '14:00' })),
  );
  await phone.run(phone.account.schedule.set(planned));
  await phone.sync();

  const fresh = await addPhone();
  expect(await fresh.run(fresh.account.schedule.load(days))).toHaveLength(3_000);
  expect([fresh.sent(isPeopleWrite).length, isUnsent(phone)]).toEqual([0, false]);
});

test('logs still arrive from a server that does not keep rosters', async () => {
  const { first, second } = await startApart();
  second.strike(isPeople, { kind: 'answer', reply: errorReply('not_found') }, Infinity);
  const logId = await first.file();
  await syncAll(first, second);

  expect(second.status(logId)).toBe('submitted');
});

test('a rename reaches drafts on both phones, open or not, and leaves a queued log as it was', async () => {
  const { first, second, clock } = await startApart();
  for (const phone of [first, second]) await save(phone, { id: WORKER_1, name: 'Worker 1' });
  const [closed, open, queued] = [await first.draft(), await first.draft(), await first.file()];
  const elsewhere = await second.draft();
  await first.run(first.account.logs.open(open));
  await clock.advance(MINUTE);

  await save(first, { id: WORKER_1, name: 'Walter One', role: 'Foreman' });
  expect(first.account.openLogs.form(open)?.crew[0]).toMatchObject({ name: 'Walter One', role: 'Foreman' });
  await first.restart();
  expect((await first.form(closed)).crew[0]).toMatchObject({ name: 'Walter One', role: 'Foreman' });
  expect([(await first.form(queued)).crew[0]?.name, first.status(queued)]).toEqual(['Worker 1', 'queued']);

  await syncAll(first, second);
  expect((await second.form(elsewhere)).crew[0]?.name).toBe('Walter One');
});

test('someone is on a log from the first draft that names them', async () => {
  const { phone } = await startRig();
  const isOnALog = () => phone.run(phone.account.roster.isOnALog(WORKER_1));
  expect(await isOnALog()).toBe(false);
  const logId = await phone.draft();
  expect(await isOnALog()).toBe(true);
  await phone.submit(logId);
  await phone.sync();
  expect(await isOnALog()).toBe(true);
});

test('a new phone does not take someone to be on no log until it has every log', async () => {
  const { phone, owner, server, addPhone } = await startRig();
  await phone.file();
  await phone.sync();
  const fresh = await addPhone(await server.addAccount());
  fresh.strike(({ path }) => path.startsWith('/logs'), { kind: 'lose_request' }, Infinity);
  await fresh.run(fresh.signIn(owner));
  await expect(fresh.run(fresh.account.roster.isOnALog(WORKER_1))).rejects.toThrow('still fetching your logs');
});

test('an account made anew gets the roster and schedule of the earlier one from both of its phones', async () => {
  const { first, second, id, server, owner, addPhone, clock } = await startApart();
  await removeAccount(server.context, owner.user.id);
  await save(second, { id, name: 'Ana Ruiz-Vega', active: false });
  await plan(first, id);
  await clock.advance(HOUR);
  const remade = await server.addAccount(owner.email);
  for (const phone of [first, second]) {
    phone.setOnline(true);
    await phone.run(phone.signIn(remade));
    await phone.sync();
    await phone.run(phone.keeper.takeOverEarlier());
    await phone.sync();
  }

  const fresh = await addPhone(remade);
  expect([roster(fresh), await shifts(fresh)]).toMatchObject([
    [{ name: 'Ana Ruiz-Vega', active: false }],
    [{ start: '06:00' }],
  ]);
});

test('of two edits made before a takeover the later wins, whichever phone is first', async () => {
  for (const laterIsFirst of [true, false]) {
    const { first, second, id, server, owner, clock } = await startApart();
    await removeAccount(server.context, owner.user.id);
    for (const [phone, name] of [
      [first, 'Earlier'],
      [second, 'Later'],
    ] as const) {
      await save(phone, { id, name });
      await clock.advance(HOUR);
    }
    const remade = await server.addAccount(owner.email);
    for (const phone of laterIsFirst ? [second, first] : [first, second]) {
      phone.setOnline(true);
      await phone.run(phone.signIn(remade));
      await phone.sync();
      await phone.run(phone.keeper.takeOverEarlier());
      await phone.sync();
    }
    await syncAll(first, second);
    expect([names(first), names(second)]).toEqual([['Later'], ['Later']]);
  }
});

test('a phone of the released format uploads its roster and schedule, and its edits outrank rebuilt records', async () => {
  const { phone, owner, addPhone } = await startRig();
  const rebuilder = await addPhone();
  await rebuilder.file();
  await syncAll(rebuilder);

  const stored = {
    [`employee/${WORKER_1}`]: {
      id: WORKER_1,
      name: 'Walter One',
      active: false,
      updatedAt: '1970-01-01T00:00:00.000Z',
    },
    [`schedule/${DAY}`]: [{ employeeId: WORKER_1, date: DAY, start: '22:00', end: '06:30' }],
  };
  phone.kill();
  phone.flash.values.delete(`account/${owner.user.id}/people`);
  for (const [name, record] of Object.entries(stored)) {
    phone.flash.values.set(`account/${owner.user.id}/${name}`, JSON.stringify(record));
  }
  await phone.restart();
  await syncAll(phone, rebuilder);

  expect(roster(rebuilder)).toMatchObject([{ name: 'Walter One', active: false }, { name: 'Worker 2' }]);
  expect(await shifts(rebuilder)).toEqual(stored[`schedule/${DAY}`]);
});

test('a damaged employee or day is fetched again', async () => {
  const { first, id, owner } = await startApart();
  await plan(first, id);
  await syncAll(first);
  for (const name of [`employee/${id}`, `schedule/${DAY}`])
    first.flash.values.set(`account/${owner.user.id}/${name}`, '[{');
  first.setOnline(false);
  await first.restart();
  expect([names(first), await shifts(first)]).toEqual([[], []]);

  await syncAll(first);
  expect([names(first), await shifts(first)]).toMatchObject([['Ana Ruiz'], [{ start: '06:00' }]]);
});
