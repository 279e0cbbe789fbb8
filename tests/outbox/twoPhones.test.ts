import { expect, test } from 'vitest';

import { HOUR, MINUTE, PHOTO, SECOND, startRig, TO_OFFICE } from './rig';

/** One log on two phones, the second of which has gone offline. */
async function sharedLog() {
  const rig = await startRig();
  const logId = await rig.phone.file([PHOTO], { notes: 'Original' });
  await rig.phone.sync();
  const other = await rig.addPhone();
  other.setOnline(false);
  return { ...rig, other, logId };
}

async function editedOnBoth() {
  const rig = await sharedLog();
  for (const [phone, notes] of [
    [rig.phone, 'First phone'],
    [rig.other, 'Second phone'],
  ] as const) {
    await phone.edit(rig.logId, { notes });
    await phone.submit(rig.logId);
  }
  await rig.phone.sync();
  return rig;
}

test('the second to edit a log is asked, and "Keep mine" keeps both revisions on the server', async () => {
  const { phone, other, logId, clock, received } = await editedOnBoth();
  other.setOnline(true);
  await clock.advance(HOUR);
  const [entry] = other.entries();
  expect(entry).toMatchObject({
    choices: ['keepMine', 'takeOther', 'edit'],
    item: { failure: { current: { notes: 'First phone' } } },
  });
  expect((await other.form(logId)).notes).toBe('Second phone');

  await other.run(other.account.outbox.keepMine(entry!.item.id));
  await clock.advance(6 * MINUTE);
  expect((await received()).map((log) => [log.revision, log.notes])).toEqual([
    [1, 'Original'],
    [2, 'First phone'],
    [3, 'Second phone'],
  ]);
  expect((await phone.form(logId)).notes).toBe('Second phone');
});

test('a later revision does not slip past the conflict, and "Use the other" drops both', async () => {
  const { other, logId, clock, received } = await editedOnBoth();
  await other.edit(logId, { notes: 'Second phone again' });
  await other.submit(logId);
  other.setOnline(true);
  await clock.advance(HOUR);
  expect([other.status(logId), (await received()).length]).toEqual(['failed', 2]);

  await other.run(other.account.outbox.takeOther(other.entries()[0]!.item.id));
  await clock.advance(SECOND);
  expect([other.status(logId), (await other.form(logId)).notes, other.entries()]).toEqual([
    'submitted',
    'First phone',
    [],
  ]);
});

test('a higher revision number alone overwrites nothing', async () => {
  const { other, logId, clock, received } = await editedOnBoth();
  await other.edit(logId, { notes: 'Revision 3' });
  await other.submit(logId);
  expect([other.entries().length, other.summary(logId)?.revision]).toEqual([1, 3]);
  other.setOnline(true);
  await clock.advance(MINUTE);
  expect([other.status(logId), (await received()).at(-1).notes]).toEqual(['failed', 'First phone']);
});

test.each(['keepMine', 'takeOther'] as const)(
  'two phones file one shift, and the second chooses %s',
  async (choice) => {
    const { phone, addPhone, clock } = await startRig();
    const other = await addPhone();
    other.setOnline(false);
    const theirs = await phone.file([], { date: '2027-01-05', site: 'North Pit' });
    const mine = await other.file([PHOTO], { date: '2027-01-05', site: ' north  PIT' });
    await phone.sync();
    other.setOnline(true);
    await clock.advance(MINUTE);
    expect(other.entries()[0]?.item.failure?.cause).toBe('duplicate_log');

    await other.run(other.account.outbox[choice](other.entries()[0]!.item.id));
    await clock.advance(6 * MINUTE);
    for (const { account } of [phone, other]) {
      expect(account.logList.state.getState()).toMatchObject([
        { id: choice === 'keepMine' ? mine : theirs, status: 'submitted' },
      ]);
    }
  },
);

test('a log restored with "Keep mine" survives a repeat of the delete whose reply was lost', async () => {
  const { phone, other, logId, clock, received } = await sharedLog();
  await other.edit(logId, { notes: 'Still needed', issues: [] });
  await other.submit(logId);
  phone.strike(({ method }) => method === 'DELETE', { kind: 'lose_reply' });
  await phone.run(phone.account.logs.remove(logId));
  await clock.advance(SECOND);
  phone.setOnline(false);

  other.setOnline(true);
  await clock.advance(SECOND);
  await other.run(other.account.outbox.keepMine(other.entries()[0]!.item.id));
  await clock.advance(SECOND);
  phone.setOnline(true);
  await clock.advance(MINUTE);
  expect(await received()).toMatchObject([{ notes: 'Still needed' }]);
  expect(phone.status(logId)).toBe('submitted');
});

test.each(['retry', 'cancel'] as const)(
  'deleting a log that has since been changed asks first, then %s',
  async (choice) => {
    const { phone, other, logId, clock, received } = await sharedLog();
    await other.run(other.account.logs.remove(logId));
    await phone.edit(logId, { notes: 'Newer' });
    await phone.submit(logId);
    await phone.sync();
    other.setOnline(true);
    await clock.advance(HOUR);
    expect([(await received()).length, other.entries()[0]?.reason]).toEqual([
      2,
      expect.stringContaining('still on the server'),
    ]);

    await other.run(other.account.outbox[choice](other.entries()[0]!.item.id));
    await clock.advance(6 * MINUTE);
    const expected = choice === 'retry' ? [0, undefined] : [2, 'Newer'];
    expect([(await received()).length, (await other.form(logId))?.notes]).toEqual(expected);
  },
);

test('"Use the other" on a deleted log does not delete what a third phone has restored', async () => {
  const { phone, other, addPhone, logId, clock } = await sharedLog();
  const third = await addPhone();
  third.setOnline(false);
  await phone.run(phone.account.logs.remove(logId));
  await phone.sync();
  for (const late of [other, third]) {
    await late.edit(logId, { notes: 'Still needed', issues: [] });
    await late.submit(logId);
    late.setOnline(true);
    await late.sync();
  }
  await other.run(other.account.outbox.keepMine(other.entries()[0]!.item.id));
  await other.sync();
  await third.run(third.account.outbox.takeOther(third.entries()[0]!.item.id));
  await clock.advance(6 * MINUTE);
  expect([phone, other, third].map((each) => each.status(logId))).toEqual(['submitted', 'submitted', 'submitted']);
});

test('after "Use the other", the email that waited for my version asks before sending theirs', async () => {
  const { other, logId, clock, mailer } = await editedOnBoth();
  await other.run(other.account.logs.email(logId, TO_OFFICE));
  expect(other.banner()).toBe('Offline — 1 submission waiting');
  other.setOnline(true);
  await other.sync();
  await other.run(other.account.outbox.takeOther(other.entries()[0]!.item.id));
  await clock.advance(HOUR);
  expect([mailer.sent, other.entries()]).toMatchObject([[], [{ state: 'failed', choices: ['retry', 'cancel'] }]]);
});

test('a pull leaves a draft and an open log alone, and catches up afterwards', async () => {
  const { phone, other, logId, clock } = await sharedLog();
  await other.run(other.account.logs.open(logId));
  await phone.edit(logId, { notes: 'Newer' });
  await phone.submit(logId);
  await phone.sync();
  other.setOnline(true);
  await clock.advance(MINUTE);
  expect((await other.form(logId)).notes).toBe('Original');

  await other.run(other.account.logs.close(logId));
  await other.restart();
  await clock.advance(SECOND);
  expect((await other.form(logId)).notes).toBe('Newer');

  await other.edit(logId, { notes: 'Unsent' });
  await phone.run(phone.account.logs.remove(logId));
  await clock.advance(HOUR);
  expect([other.status(logId), (await other.form(logId)).notes]).toEqual(['draft', 'Unsent']);
});

test('a new phone gets back the logs, the names, the settings and, when opened, the media', async () => {
  const { phone, addPhone } = await startRig();
  const logId = await phone.file([PHOTO]);
  await phone.run(phone.account.profile.change({ companyName: 'Ridge Mining' }));
  await phone.sync();

  const fresh = await addPhone();
  const form = await fresh.form(logId);
  expect([fresh.status(logId), form]).toEqual(['submitted', await phone.form(logId)]);
  expect(fresh.account.roster.state.getState().map(({ name }) => name)).toEqual(['Worker 1', 'Worker 2']);
  expect([fresh.account.profile.user().companyName, fresh.files().size]).toEqual(['Ridge Mining', 0]);

  await fresh.run(fresh.account.fetchMedia(form.issues[0]!.attachments[0]!));
  expect([...fresh.files().keys()]).toEqual([...phone.files().keys()]);
  expect([...fresh.files().values()][0]!.equals([...phone.files().values()][0]!)).toBe(true);
});
