import { expect, test } from 'vitest';

import { MINUTE, startRig } from '../outbox/rig';

const namesOn = (phone) => phone.account.roster.state.getState().map(({ name }) => name);

/** The next write of such a record fails as on iOS, which stores it with a later one. */
function failOnce(phone, record: RegExp, passing = 0) {
  phone.flash.interfere = (key) => (record.test(key) && passing-- === 0 ? 'fail_but_linger' : undefined);
}

async function withEmployee() {
  const rig = await startRig();
  const { phone } = rig;
  const ana = await phone.run(phone.account.roster.save({ name: 'Ana Ruiz', active: true }));
  await phone.sync();
  return { ...rig, rename: (name) => phone.run(phone.account.roster.save({ ...ana, name })) };
}

test('a roster edit that failed does not turn up later on that phone alone', async () => {
  const { phone, addPhone, rename } = await withEmployee();
  failOnce(phone, /\/employee\//);
  await expect(rename('Ana Silva')).rejects.toThrow('Could not save');
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(namesOn(phone)).toEqual(namesOn(await addPhone()));
});

test('an edit is still sent when a failed note that nothing was unsent gets stored after all', async () => {
  const { phone, clock, addPhone, rename } = await withEmployee();
  phone.setOnline(false);
  await rename('Ana Silva');
  // The note of the server's new state passes.
  failOnce(phone, /\/people$/, 1);
  phone.setOnline(true);
  await clock.advance(5_000);

  phone.setOnline(false);
  await rename('Ana Costa');
  await phone.restart();
  phone.setOnline(true);
  await clock.advance(MINUTE);
  expect(namesOn(await addPhone())).toEqual(['Ana Costa']);
});
