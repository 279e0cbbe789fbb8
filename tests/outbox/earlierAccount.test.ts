import { expect, test } from 'vitest';

import { removeAccount } from '../../server/services/accounts';
import { videosOwnerOf } from '../../src/services/media/waitingVideo';
import { isWrite, MINUTE, PHOTO, SECOND, startRig, TO_OFFICE } from './rig';

/** A phone with a submitted log, a queued one and a draft, signed in to the account that took the place of theirs. */
async function startRemade() {
  const rig = await startRig();
  const { phone, server, owner } = rig;
  await phone.run(phone.account.profile.change({ companyName: 'Ridge Mining' }));
  const submitted = await phone.file([PHOTO], { notes: 'Submitted' });
  await phone.sync();
  const other = await rig.addPhone();
  await removeAccount(server.context, owner.user.id);
  const queued = await phone.file([1_000], { notes: 'Queued' });
  const draft = await phone.draft([2_000], { notes: 'Draft' });
  const remade = await server.addAccount(owner.email);
  await phone.run(phone.signIn(remade));
  await phone.sync();

  const earlierLogs = (on = phone) => (on.keeper.state.getState() as { earlierLogs?: number }).earlierLogs;
  const statuses = () => [submitted, queued, draft].map(phone.status);
  return { ...rig, other, remade, submitted, earlierLogs, statuses };
}

test('the logs of an earlier account with this email are offered, also after a restart, and sent when asked', async () => {
  const { phone, owner, remade, mailer, received, mediaRows, earlierLogs, statuses } = await startRemade();
  await phone.restart();
  expect([earlierLogs(), await received()]).toEqual([3, []]);

  await phone.run(phone.keeper.takeOverEarlier());
  await phone.sync();
  expect([earlierLogs(), statuses()]).toEqual([undefined, ['submitted', 'submitted', 'draft']]);
  expect((await received()).map(({ notes }) => notes).sort()).toEqual(['Queued', 'Submitted']);
  expect([(await mediaRows()).length, phone.filesOf(remade.user.id).size, mailer.sent]).toEqual([2, 3, []]);
  expect((await remade.call('GET', '/me')).json().companyName).toBe('Ridge Mining');
  expect([...phone.flash.values.keys()].filter((key) => key.includes(owner.user.id))).toEqual([]);
});

test('a photo that was taken over can be freed, opened again and emailed', async () => {
  const { phone, clock, mailer, submitted } = await startRemade();
  await phone.run(phone.keeper.takeOverEarlier());
  await phone.sync();
  expect((await phone.run(phone.account.files.freeDelivered())).freedBytes).toBe(PHOTO + 1_000);
  const [photo] = (await phone.form(submitted)).issues[0]!.attachments;
  expect(await phone.run(phone.account.fetchMedia(photo!))).toContain(photo!.id);
  await phone.run(phone.account.logs.email(submitted, TO_OFFICE));
  await clock.advance(MINUTE);
  expect(mailer.sent.length).toBe(1);
});

test('a video that was waiting to be attached comes along', async () => {
  const { phone, owner, remade } = await startRemade();
  const [from, to] = [owner, remade].map(({ user }) => phone.filesOf(videosOwnerOf(user.id)));
  const [recording] = phone.filesOf(owner.user.id).values();
  from!.set('waiting.mp4', recording!);

  await phone.run(phone.keeper.takeOverEarlier());
  expect([from!.size, to!.get('waiting.mp4')]).toEqual([0, recording]);
});

test('a kill at any write of the move loses nothing', async () => {
  for (let survived = 0, wasKilled = true; wasKilled; survived += 2) {
    const { phone, clock, remade, earlierLogs, statuses } = await startRemade();
    let writes = 0;
    phone.flash.interfere = () => (writes++ === survived ? 'kill_after' : undefined);
    void phone.keeper.takeOverEarlier();
    await clock.advance(MINUTE);
    wasKilled = !phone.isRunning();

    phone.flash.interfere = () => undefined;
    await phone.restart();
    if (earlierLogs()) await phone.run(phone.keeper.takeOverEarlier());
    await phone.sync();
    await phone.run(phone.account.files.sweep());
    expect([statuses(), phone.filesOf(remade.user.id).size]).toEqual([['submitted', 'submitted', 'draft'], 3]);
  }
}, 120_000);

test('a log with unsent changes in both accounts stays behind until those of the new one have gone', async () => {
  const { phone, other, remade, submitted, earlierLogs } = await startRemade();
  await other.run(other.signIn(remade));
  await other.run(other.keeper.takeOverEarlier());
  await other.sync();
  await phone.sync();
  await phone.edit(submitted, { notes: 'Corrected' });

  await expect(phone.run(phone.keeper.takeOverEarlier())).rejects.toThrow('unsent changes');
  expect([earlierLogs(), (await phone.form(submitted)).notes]).toEqual([1, 'Corrected']);
  await phone.run(phone.account.logs.discardChanges(submitted));
  await phone.run(phone.keeper.takeOverEarlier());
  await phone.sync();
  expect([earlierLogs(), (await phone.form(submitted)).notes, phone.summary(submitted)?.lostFiles]).toEqual([
    undefined,
    'Submitted',
    undefined,
  ]);
});

test('a Submit whose reply was lost does not overwrite a correction made in the new account', async () => {
  const { phone, clock, server, owner, addPhone } = await startRig();
  phone.strike(isWrite, { kind: 'lose_reply' });
  const logId = await phone.file([], { notes: 'First' });
  await clock.advance(SECOND);
  phone.setOnline(false);
  expect(phone.entries()).toMatchObject([{ item: { dispatched: true } }]);
  const other = await addPhone();
  await removeAccount(server.context, owner.user.id);
  const remade = await server.addAccount(owner.email);
  await other.run(other.signIn(remade));
  await other.run(other.keeper.takeOverEarlier());
  await other.edit(logId, { notes: 'Corrected' });
  await other.submit(logId);
  await other.sync();

  phone.setOnline(true);
  await phone.run(phone.signIn(remade));
  await phone.sync();
  await phone.run(phone.keeper.takeOverEarlier());
  await clock.advance(10 * MINUTE);
  expect((await remade.call('GET', `/logs/${logId}`)).json().notes).toBe('Corrected');
  expect([phone.status(logId), (await phone.form(logId)).notes]).toEqual(['submitted', 'Corrected']);
});

test('an account with another email is offered nothing', async () => {
  const { phone, server, earlierLogs } = await startRemade();
  await phone.run(phone.signIn(await server.addAccount()));
  expect(earlierLogs()).toBeUndefined();
});
