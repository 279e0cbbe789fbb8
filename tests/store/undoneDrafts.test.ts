import { expect, test } from 'vitest';

import { SimulatedPhone } from '../../sim/phone';
import { Random } from '../../sim/random';
import { sampleForm } from '../../sim/sampleForms';
import { STAND_IN_ACCOUNT, StandIn } from '../../sim/standIn';
import { VirtualClock } from '../../sim/virtualClock';

let clock, phone, logId, notes;

const setNotes = (text) => phone.account.logs.edit(logId, (form) => ({ ...form, notes: text }));

function standing() {
  const { status, revision } = phone.account.logList.summary(logId);
  return `${status} ${revision}`;
}

async function submitOne({ connected }) {
  const random = new Random(1);
  clock = new VirtualClock();
  phone = new SimulatedPhone(clock, new StandIn().backend, random);
  await phone.launch();
  const signingIn = phone.signIn(STAND_IN_ACCOUNT);
  await clock.advance(10_000);
  await signingIn;
  phone.setOnline(connected);

  const { logs } = phone.account;
  logId = logs.create();
  await logs.open(logId);
  logs.edit(logId, () => sampleForm(random, 1));
  await logs.submit(logId);
  await logs.close(logId);
  await clock.advance(10_000);
  await logs.open(logId);
  ({ notes } = await logs.read(logId));
}

test.each([
  ['queued 1', false],
  ['submitted 1', true],
])('a change that is taken back, even after a restart, leaves the log %s', async (before, connected) => {
  await submitOne({ connected });
  setNotes('Changed');
  await clock.advance(1000);
  await phone.launch();
  await phone.account.logs.open(logId);
  expect(standing()).toBe('draft 2');

  setNotes(notes);
  await clock.advance(1000);
  expect(standing()).toBe(before);
  await phone.launch();
  expect(standing()).toBe(before);
});

test('what is typed while the undone draft is being removed is kept', async () => {
  await submitOne({ connected: true });
  setNotes('Changed');
  await clock.advance(1000);

  let writes = 0;
  phone.flash.interfere = () => void (++writes === 2 && setNotes('Typed just then'));
  setNotes(notes);
  await clock.advance(2000);
  await phone.launch();
  expect(standing()).toBe('draft 2');
  expect((await phone.account.logs.read(logId)).notes).toBe('Typed just then');
});
