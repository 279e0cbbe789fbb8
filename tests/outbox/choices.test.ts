import { expect, test } from 'vitest';

import { jsonReply } from '../../sim/backend';
import { takeBackup } from '../../sim/serverBackup';
import { questionBefore } from '../../src/screens/outbox/choiceQuestions';
import { stakesOf } from '../../src/screens/outbox/conflictStakes';
import { HOUR, isWrite, MINUTE, PHOTO, SECOND, startRig, TO_OFFICE } from './rig';

const SHIFT = { date: '2027-01-05', site: 'North Pit' };

const firstItem = (phone) => phone.entries()[0].item;
const stakesOn = (phone) => stakesOf(firstItem(phone), phone.account.outbox.myVersions(firstItem(phone)));
const choose = (phone, choice) => phone.run(phone.account.outbox[choice](firstItem(phone).id));

async function addPhoto(phone, logId, fill) {
  const [issue] = (await phone.form(logId)).issues;
  await phone.run(phone.account.logs.attach(logId, issue.id, phone.capture('photo', Buffer.alloc(PHOTO, fill))));
}

async function sharedLog() {
  const rig = await startRig();
  const logId = await rig.phone.file([], { notes: 'Original' });
  await rig.phone.sync();
  return { ...rig, logId, other: await rig.addPhone() };
}

/** `other` has met a conflict over `mine`, with the first phone's `theirs`. */
const CONFLICTS = {
  async 'one log'() {
    const rig = await sharedLog();
    const { phone, other, logId } = rig;
    other.setOnline(false);
    for (const [number, each] of [phone, other].entries()) {
      await addPhoto(each, logId, number);
      await each.submit(logId);
      each.setOnline(true);
      await each.sync();
    }
    return { ...rig, mine: logId, theirs: logId };
  },
  async 'one shift'() {
    const rig = await startRig();
    const other = await rig.addPhone();
    const mine = await other.draft([PHOTO], SHIFT);
    other.setOnline(false);
    await other.submit(mine);
    const theirs = await rig.phone.file([PHOTO], SHIFT);
    await rig.phone.run(rig.phone.account.logs.email(theirs, TO_OFFICE));
    await rig.phone.sync();
    other.setOnline(true);
    await other.sync();
    return { ...rig, other, mine, theirs };
  },
};

test('two photos of one size are a difference, and each choice names the one that it would lose', async () => {
  const { other, mine } = await CONFLICTS['one log']();
  await other.edit(mine, { notes: 'Typed since' });
  await other.submit(mine);
  await other.sync();

  const stakes = stakesOn(other);
  const photo = { topic: 'Files', lines: [expect.stringMatching(/^Photo \(293 KB\) on /)] };
  expect(stakes.mineAlone).toEqual([photo, { topic: 'Notes', lines: ['Typed since'] }]);
  expect(stakes.otherAlone).toEqual([photo, { topic: 'Notes', lines: ['Original'] }]);
  expect(questionBefore('keepMine', firstItem(other), stakes).message).toMatch(/Files: Photo[^]*Notes: Original/);
  expect(questionBefore('takeOther', firstItem(other), stakes).message).toMatch(/Files: Photo[^]*Notes: Typed since/);
});

test.each(Object.keys(CONFLICTS))('"Use the other" over %s keeps mine once the other is deleted', async (kind) => {
  const { phone, other, mine, theirs } = await CONFLICTS[kind]();
  const before = await other.form(mine);
  await phone.run(phone.account.logs.remove(theirs));
  await phone.sync();

  await expect(choose(other, 'takeOther')).rejects.toThrow('yours is kept');
  await other.restart();
  expect([other.status(mine), await other.form(mine), other.files().size]).toEqual(['failed', before, 1]);
});

test('"Use the other" keeps mine once a restore has lost the version that was shown', async () => {
  const { server, phone, other, logId } = await sharedLog();
  const backup = await takeBackup(server.context);
  await other.edit(logId, { notes: 'Mine' });
  await phone.edit(logId, { notes: 'Theirs' });
  for (const each of [phone, other]) {
    await each.submit(logId);
    await each.sync();
  }
  phone.kill();
  await backup.restore();

  await expect(choose(other, 'takeOther')).rejects.toThrow('yours is kept');
  await choose(other, 'retry');
  await other.sync();
  expect([other.status(logId), (await other.form(logId)).notes]).toEqual(['submitted', 'Mine']);
});

const TAKING_AWAY = {
  deleting: (phone, logId) => phone.run(phone.account.logs.remove(logId)),
  moving: (phone, logId) => phone.edit(logId, { date: '2027-01-04' }).then(() => phone.submit(logId)),
};

test.each(Object.keys(TAKING_AWAY))('"Use the other" keeps mine while this phone is %s the other', async (way) => {
  const { clock, other, mine, theirs } = await CONFLICTS['one shift']();
  other.strike(({ method }) => method !== 'GET', { kind: 'lose_request' });
  await TAKING_AWAY[way](other, theirs);
  await other.sync();

  await expect(choose(other, 'takeOther')).rejects.toThrow('yours is kept');
  await clock.advance(MINUTE);
  await choose(other, 'retry');
  await other.sync();
  expect([other.status(mine), other.entries()]).toEqual(['submitted', []]);
});

test('"Use the other" discards nothing without signal, and then takes the newest version', async () => {
  const { phone, other, mine } = await CONFLICTS['one log']();
  other.setOnline(false);
  await expect(choose(other, 'takeOther')).rejects.toThrow('Nothing was discarded');
  expect(other.status(mine)).toBe('failed');

  await phone.edit(mine, { notes: 'Third' });
  await phone.submit(mine);
  await phone.sync();
  other.setOnline(true);
  await choose(other, 'takeOther');
  expect([other.status(mine), (await other.form(mine)).notes]).toEqual(['submitted', 'Third']);
});

test('deleting the log that won a shift erases the photos and links of the one that lost', async () => {
  const { other, mine, mailer, server, mediaRows, received } = await CONFLICTS['one shift']();
  const link = /\/links\/[\w-]+/.exec(mailer.sent[0].text)[0];
  await choose(other, 'keepMine');
  await other.sync();
  expect((await server.app.inject(link)).statusCode).toBe(200);

  await other.run(other.account.logs.remove(mine));
  await other.sync();
  expect([await mediaRows(), await received(), (await server.app.inject(link)).statusCode]).toEqual([[], [], 410]);
});

test('deleting a log that once had a shift spares the one that later lost that shift to another', async () => {
  const { clock, phone, addPhone, mediaRows } = await startRig();
  const misdated = await phone.file([], SHIFT);
  await phone.sync();
  await TAKING_AWAY.moving(phone, misdated);
  await clock.advance(MINUTE);
  const other = await addPhone();
  const winner = await other.draft([], SHIFT);
  await phone.file([PHOTO], SHIFT);
  await phone.sync();
  await other.submit(winner);
  await other.sync();
  await choose(other, 'keepMine');
  await other.sync();

  await TAKING_AWAY.deleting(phone, misdated);
  await phone.sync();
  expect([phone.entries(), other.status(winner), (await mediaRows()).length]).toEqual([[], 'submitted', 1]);
});

test('a refused deletion shows what it would erase, and Cancel brings the log back at once, offline too', async () => {
  const { phone, other, logId } = await sharedLog();
  await phone.edit(logId, { notes: 'Newer' });
  await phone.submit(logId);
  await phone.sync();
  await other.run(other.account.logs.remove(logId));
  await other.sync();
  other.setOnline(false);
  await other.restart();
  expect(questionBefore('retry', firstItem(other), stakesOn(other)).message).toContain('Notes: Newer');

  await choose(other, 'cancel');
  expect([other.status(logId), (await other.form(logId)).notes]).toEqual(['submitted', 'Newer']);
});

test('"Do not send" says so when the log has left meanwhile', async () => {
  const { phone } = await startRig();
  phone.setOnline(false);
  await phone.file();
  const { id } = firstItem(phone);
  phone.setOnline(true);
  await phone.sync();
  await expect(phone.run(phone.account.outbox.cancel(id))).rejects.toThrow('Too late: the log has reached the server');
});

test('a draft is told that another phone corrected, then deleted, its log', async () => {
  const { phone, other, logId, clock } = await sharedLog();
  const change = () => other.account.pullNotes.changeElsewhere(logId);
  await other.edit(logId, { notes: 'Unsent' });
  await other.sync();
  expect(change()).toBeUndefined();

  await phone.edit(logId, { notes: 'Newer' });
  await phone.submit(logId);
  await clock.advance(6 * MINUTE);
  await other.restart();
  expect(change()).toBe('corrected');

  await phone.run(phone.account.logs.remove(logId));
  await clock.advance(6 * MINUTE);
  expect(change()).toBe('deleted');

  await other.submit(logId);
  await other.sync();
  await choose(other, 'keepMine');
  await other.sync();
  expect([other.status(logId), change()]).toEqual(['submitted', undefined]);
});

test('the tenth submission, refused, is mended with its reason on screen and goes as the tenth', async () => {
  const { phone, clock } = await startRig();
  for (let count = 0; count < 9; count++) await phone.file();
  await phone.sync();
  const error = { code: 'invalid', message: 'minerals[0].quantity: Quantity is too large' };
  phone.strike(isWrite, { kind: 'answer', reply: jsonReply(422, { error }) });
  const logId = await phone.file();
  await clock.advance(SECOND);
  const reason = `Minerals · ${(await phone.form(logId)).minerals[0].mineral}: Quantity is too large`;
  expect([phone.counted(), phone.summary(logId).lastError]).toEqual([9, reason]);

  await phone.edit(logId, { notes: 'Mended' });
  await phone.restart();
  expect([phone.counted(), phone.summary(logId)]).toMatchObject([9, { status: 'draft', refusal: reason }]);

  expect(await phone.submit(logId)).toEqual({ outcome: 'queued' });
  await clock.advance(HOUR);
  expect([phone.counted(), phone.status(logId), phone.summary(logId).refusal]).toEqual([10, 'submitted', undefined]);
});
