import { describe, expect, test } from 'vitest';

import { MINUTE, PHOTO, startRig, TO_OFFICE } from '../outbox/rig';

describe('Discard changes', () => {
  test.each(['queued', 'submitted'])(
    'puts a %s log back as it was, and frees what was attached since',
    async (status) => {
      const { phone, clock, received } = await startRig();
      phone.setOnline(status === 'submitted');
      const logId = await phone.file([PHOTO], { notes: 'As filed' });
      await clock.advance(MINUTE);
      const [filed, files] = [await phone.form(logId), new Map(phone.files())];

      const { logs } = phone.account;
      await phone.run(logs.open(logId));
      await phone.run(logs.attach(logId, filed.issues[0].id, phone.capture('photo', new Uint8Array(9))));
      logs.edit(logId, (form) => ({ ...form, notes: 'Oops', crew: [] }));
      expect(phone.summary(logId)).toMatchObject({ status: 'draft', revision: 2, revisionBeneath: 1 });
      await phone.run(logs.discardChanges(logId));
      expect(phone.account.openLogs.form(logId)).toEqual(filed);
      expect(phone.files()).toEqual(files);

      await clock.advance(MINUTE);
      await phone.restart();
      expect(phone.summary(logId)).toMatchObject({ status, revision: 1 });
      phone.setOnline(true);
      await clock.advance(MINUTE);
      expect(await received()).toMatchObject([{ revision: 1, notes: 'As filed' }]);
    },
  );

  test('leaves alone a log that was never submitted', async () => {
    const { phone } = await startRig();
    const logId = await phone.draft([], { notes: 'Only here' });
    await phone.run(phone.account.logs.discardChanges(logId));
    expect((await phone.form(logId)).notes).toBe('Only here');
  });
});

describe('a second draft of a submitted shift', () => {
  async function withTwin() {
    const rig = await startRig();
    const { phone, clock } = rig;
    const logId = await phone.file([], { notes: 'First' });
    await clock.advance(MINUTE);
    const { site, date, shift } = await phone.form(logId);
    const twinId = await phone.draft([PHOTO], { site, date, shift, notes: 'Second', crew: [], minerals: [] });
    return { ...rig, logId, twinId };
  }

  test('cannot be submitted, and does not hold up a correction', async () => {
    const { phone, logId, twinId } = await withTwin();
    await phone.edit(logId, { notes: 'Corrected' });
    expect(await phone.submit(twinId)).toMatchObject({ outcome: 'duplicate' });
    expect(await phone.submit(logId)).toMatchObject({ outcome: 'queued' });
  });

  test.each([false, true])('moves into it with its photo, which arrives (emailed before: %s)', async (wasEmailed) => {
    const { phone, clock, logId, twinId, received, mediaRows } = await withTwin();
    const { logs } = phone.account;
    if (wasEmailed) await phone.run(logs.email(twinId, TO_OFFICE));
    await clock.advance(MINUTE);

    await phone.run(logs.open(logId));
    await phone.run(logs.absorb(logId, twinId));
    await phone.submit(logId);
    await phone.run(logs.close(logId));
    await clock.advance(5 * MINUTE);
    expect([phone.status(logId), phone.status(twinId)]).toEqual(['submitted', undefined]);
    const { notes, issues } = (await received()).at(-1);
    expect(notes).toBe('First\nSecond');
    expect((await mediaRows()).map((row) => row.attachment_id)).toEqual(
      issues.flatMap((issue) => issue.attachments.map(({ id }) => id)),
    );
    expect([phone.files().size, (await mediaRows()).length]).toEqual([1, 1]);
  });
});

test('a new log with only its date and shift chosen leaves nothing', async () => {
  const { phone } = await startRig();
  const logId = phone.account.logs.create();
  await phone.edit(logId, { shift: 'night', date: '2027-01-01' });
  await phone.restart();
  expect(phone.account.logList.state.getState()).toEqual([]);
});

test('typing in a draft does not have the whole list drawn again, but closing it does', async () => {
  const { phone, clock } = await startRig();
  const logId = await phone.draft();
  const { logs, logList } = phone.account;
  await phone.run(logs.open(logId));
  const list = logList.state.getState();
  await clock.advance(MINUTE);
  logs.edit(logId, (form) => ({ ...form, notes: 'Typed' }));
  await clock.advance(MINUTE);
  expect(logList.state.getState()).toBe(list);
  await phone.run(logs.close(logId));
  expect(logList.summary(logId).updatedAt > list[0].updatedAt).toBe(true);
});
