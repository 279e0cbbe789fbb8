import { expect, test } from 'vitest';

import { MINUTE, startRig } from './rig';

const [ANA, BEN, CAI, DEE] = ['ana', 'ben', 'cai', 'dee'].map((name) => `${name}@mine.example`);

const defaultsOn = (phone) => phone.account.profile.user().defaultRecipients;
const setOn = (phone, defaultRecipients) => phone.run(phone.account.profile.change({ defaultRecipients }));

async function twoPhonesWith(defaults) {
  const { phone, addPhone, clock } = await startRig();
  await setOn(phone, defaults);
  await phone.sync();
  const phones = [phone, await addPhone()];
  for (const each of phones) each.setOnline(false);
  async function reconnect() {
    for (const each of phones) each.setOnline(true);
    await clock.advance(MINUTE);
    for (const each of phones) await each.sync();
  }
  return { phones, reconnect };
}

test("both phones' edits of the default recipients hold, also through a restart", async () => {
  const { phones, reconnect } = await twoPhonesWith([ANA, BEN]);
  await setOn(phones[0], [ANA]);
  await setOn(phones[0], [ANA, CAI]);
  await setOn(phones[1], [ANA, BEN, DEE]);
  await phones[1].restart();
  await reconnect();
  for (const phone of phones) expect(defaultsOn(phone).toSorted()).toEqual([ANA, CAI, DEE]);
});

test('an address that is added and then removed before either is sent stays out', async () => {
  const { phones, reconnect } = await twoPhonesWith([ANA]);
  await setOn(phones[0], [BEN]);
  await setOn(phones[0], [ANA]);
  await reconnect();
  expect(defaultsOn(phones[1])).toEqual([ANA]);
});

test('two phones that each add a twentieth recipient agree on twenty', async () => {
  const nineteen = Array.from({ length: 19 }, (_, number) => `office${number}@mine.example`);
  const { phones, reconnect } = await twoPhonesWith(nineteen);
  await setOn(phones[0], [...nineteen, ANA]);
  await setOn(phones[1], [...nineteen, BEN]);
  await reconnect();
  expect(defaultsOn(phones[0])).toHaveLength(20);
  expect(defaultsOn(phones[1])).toEqual(defaultsOn(phones[0]));
});

test('an address that another phone removes from the defaults is no longer remembered', async () => {
  const { phones, reconnect } = await twoPhonesWith([ANA]);
  await phones[0].run(phones[0].account.profile.prefer({ recentRecipients: [ANA, BEN] }));
  await setOn(phones[1], []);
  await reconnect();
  expect(phones[0].account.profile.preferences().recentRecipients).toEqual([BEN]);
});
