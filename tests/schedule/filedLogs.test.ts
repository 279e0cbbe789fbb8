import { expect, test } from 'vitest';

import { isWrite, startRig } from '../outbox/rig';

const DAY = '2027-01-06';

async function startWithPeriod() {
  const rig = await startRig();
  const period = (first = DAY, last = DAY) => rig.phone.run(rig.phone.account.logs.filedBetween(first, last));
  return { ...rig, period };
}

test('a draft is left out beside the log that was filed', async () => {
  const { phone, period } = await startWithPeriod();
  const draftId = await phone.draft([], { date: DAY, site: '' });
  const filedId = await phone.file([], { date: DAY });
  await phone.sync();

  expect(await period()).toMatchObject({ logs: [{ id: filedId, status: 'submitted' }], leftOut: [{ id: draftId }] });
});

test('the submitted revision counts, on its own date, until a correction is queued', async () => {
  const { phone, period } = await startWithPeriod();
  const logId = await phone.file([], { date: DAY, notes: 'first' });
  await phone.sync();

  await phone.edit(logId, { date: '2027-01-02', notes: 'second' });
  expect((await period()).logs).toMatchObject([{ revision: 1, notes: 'first' }]);
  expect((await period('2027-01-01', '2027-01-03')).logs).toEqual([]);

  phone.strike(isWrite, { kind: 'lose_request' }, Infinity);
  await phone.submit(logId);
  await phone.edit(logId, { notes: 'third' });
  expect((await period('2027-01-01')).logs).toMatchObject([{ revision: 2, notes: 'second', status: 'queued' }]);
  expect((await period()).logs).toEqual([]);
});

test('a deleted log stops counting at once', async () => {
  const { phone, period } = await startWithPeriod();
  const logId = await phone.file([], { date: DAY });
  await phone.sync();
  await phone.run(phone.account.logs.remove(logId));

  expect(await period()).toEqual({ logs: [], leftOut: [] });
});
