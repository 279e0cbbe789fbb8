import { expect, test } from 'vitest';

import { SimulatedPhone } from '../../sim/phone';
import { Random } from '../../sim/random';
import { StandIn } from '../../sim/standIn';
import { VirtualClock } from '../../sim/virtualClock';
import fixture from '../fixtures/phone-store.json';

// The fixture is a phone as format 1 left it. It is never regenerated: a new format adds a fixture of its own.
async function openFixture() {
  const clock = new VirtualClock();
  const server = new StandIn();
  const phone = new SimulatedPhone(clock, server.backend, new Random(1));
  phone.token = fixture.token;
  for (const [key, value] of Object.entries(fixture.storage)) phone.flash.values.set(key, value);
  for (const [name, text] of Object.entries(fixture.media)) phone.filesOf(server.user.id).set(name, Buffer.from(text));
  phone.setOnline(false);
  await clock.waitFor(phone.launch());
  return { clock, server, phone, account: phone.account };
}

test('a phone store in format 1 opens whole', async () => {
  const { phone, server, account } = await openFixture();
  const summaries = account.logList.state.getState();
  const forms = await Promise.all(summaries.map(({ id }) => account.logs.read(id)));
  expect(summaries.map(({ status, revision }, index) => [forms[index]?.notes, status, revision])).toEqual([
    ['Submitted', 'submitted', 1],
    ['Refused', 'failed', 1],
    ['Conflict', 'failed', 2],
    ['Queued', 'queued', 1],
    ['Draft', 'draft', 1],
  ]);
  expect(forms.at(-1)).toMatchObject({ decimalMark: ',', minerals: [{ quantity: '1.250,', unit: 'm3' }] });
  expect(account.queue.items().map(({ kind }) => kind)).toEqual([
    'submit',
    'submit',
    'submit',
    'email',
    'email',
    'delete',
  ]);
  // Six were made, of which two stand refused.
  expect([account.queue.submissionsIn('2027-01'), account.receipts.state.getState().length]).toEqual([4, 3]);
  expect(account.roster.state.getState().map(({ name }) => name)).toEqual(['Ana Ruiz', 'Worker 1', 'Worker 2']);
  expect(await account.schedule.load(['2027-01-07'])).toMatchObject([{ start: '22:00', end: '06:30' }]);
  expect(account.profile.state.getState()).toMatchObject({
    unsent: { companyName: 'Ridge Mining' },
    preferences: { emailOnSubmit: true },
  });

  await account.files.sweep();
  expect([account.damaged.getState(), phone.filesOf(server.user.id).size]).toEqual([[], 4]);
});

test('what a phone had queued in format 1 still arrives, and so does a submitted log that the server lacks', async () => {
  const { clock, phone, server } = await openFixture();
  phone.setOnline(true);
  await clock.advance(60_000);

  const logs = [...server.histories.values()].flatMap(({ revisions }) => revisions.map(({ log }) => log.notes));
  expect([logs, server.emails.size, server.user.companyName]).toEqual([['Queued', 'Submitted'], 2, 'Ridge Mining']);
  expect([...server.media.values()].map(({ bytes }) => String(bytes))).toEqual([
    'photo of Queued',
    'photo of Draft',
    'photo of Submitted',
  ]);
});
