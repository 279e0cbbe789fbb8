import { expect, test } from 'vitest';

import { startRig, VIDEO } from '../outbox/rig';

test('a cancelled revision that could not be removed at the time goes later, with the video that only it named', async () => {
  const { phone } = await startRig();
  phone.setOnline(false);
  const logId = await phone.file([VIDEO]);
  const [video] = (await phone.form(logId)).issues[0]!.attachments;
  await phone.run(phone.account.logs.detach(logId, video!.id));

  phone.flash.interfere = (key) => (key.includes('/copy/') ? 'fail' : undefined);
  await phone.run(phone.account.outbox.cancel(phone.account.queue.items()[0]!.id));
  expect(phone.files().size).toBe(1);

  phone.flash.interfere = () => undefined;
  await phone.restart();
  expect([phone.files().size, phone.status(logId)]).toEqual([0, 'draft']);
});
