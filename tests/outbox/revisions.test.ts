import { expect, test } from 'vitest';

import { pageReply } from '../../sim/backend';
import { errorReply } from '../../sim/standIn';
import { HOUR, isUpload, isWrite, MINUTE, PHOTO, SECOND, startRig, TO_OFFICE, WEAK_LINK } from './rig';

const REFUSAL = { kind: 'answer', reply: errorReply('invalid', { message: 'Site is closed' }) } as const;

test.each(['kill_before', 'kill_after'] as const)(
  '%s each write from Submit on, the log arrives once',
  async (fault) => {
    for (let write = 1; ; write++) {
      const { phone, clock, received } = await startRig();
      const logId = await phone.draft([PHOTO]);
      let writes = 0;
      phone.flash.interfere = () => (++writes === write ? fault : undefined);
      void phone.account.logs.submit(logId);
      await clock.advance(MINUTE);
      if (phone.isRunning()) return expect(write).toBeGreaterThan(8);

      await phone.restart();
      await clock.advance(MINUTE);
      const neverStored = write === 1 && fault === 'kill_before';
      expect([phone.status(logId), phone.counted(), (await received()).length, phone.entries()]).toEqual(
        neverStored ? ['draft', 0, 0, []] : ['submitted', 1, 1, []],
      );
      expect(phone.summary(logId)?.revision).toBe(1);
    }
  },
);

test('a refused log is Failed with the reason, also after a restart, and the others go', async () => {
  const { phone, clock, receivedIds } = await startRig();
  phone.setOnline(false);
  const [refused, other] = [await phone.file(), await phone.file()];
  phone.strike(isWrite, REFUSAL);
  phone.setOnline(true);
  await clock.advance(MINUTE);
  await phone.restart();
  await clock.advance(HOUR);
  expect(phone.summary(refused)).toMatchObject({ status: 'failed', lastError: 'Site is closed' });
  expect(await receivedIds()).toEqual([other]);
  expect(phone.entries()[0]?.choices).toEqual(['retry', 'edit', 'cancel']);

  await phone.run(phone.account.outbox.retry(phone.entries()[0]!.item.id));
  await clock.advance(SECOND);
  expect([phone.status(refused), phone.counted()]).toEqual(['submitted', 2]);
});

test('editing a Failed log keeps its revision, and its email waits for the new Submit', async () => {
  const { phone, clock, received, mailer } = await startRig();
  phone.strike(isWrite, REFUSAL);
  const logId = await phone.file();
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await clock.advance(SECOND);
  await phone.edit(logId, { site: 'South Pit' });
  await clock.advance(HOUR);
  expect(phone.summary(logId)).toMatchObject({ status: 'draft', revision: 1, lastError: undefined });
  expect(mailer.sent).toEqual([]);

  await phone.submit(logId);
  await clock.advance(SECOND);
  expect(await received()).toMatchObject([{ revision: 1, site: 'South Pit' }]);
  expect(mailer.sent).toMatchObject([{ text: expect.stringContaining('South Pit') }]);
});

test('a later revision replaces a refused one that it waits behind', async () => {
  const { phone, clock, received } = await startRig();
  phone.strike(isWrite, { kind: 'lose_request' });
  const logId = await phone.file();
  await clock.advance(SECOND);
  phone.setOnline(false);
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  expect(phone.entries()).toHaveLength(2);
  phone.strike(isWrite, REFUSAL);
  phone.setOnline(true);
  await clock.advance(SECOND);
  expect(await received()).toMatchObject([{ revision: 2, notes: 'Second' }]);
  expect([phone.status(logId), phone.entries(), phone.counted()]).toEqual(['submitted', [], 1]);
});

test('a log edited while it is being sent arrives unchanged, and revision 2 stays Draft', async () => {
  const { phone, clock, received } = await startRig();
  phone.network.link.speed = WEAK_LINK;
  const logId = await phone.file([PHOTO], { notes: 'First' });
  await clock.advance(5 * SECOND);
  await phone.edit(logId, { notes: 'Second', issues: [] });
  await phone.edit(logId, { notes: 'Third' });
  await clock.advance(MINUTE);

  expect(await received()).toMatchObject([{ revision: 1, notes: 'First', issues: [{ attachments: [{}] }] }]);
  expect(phone.summary(logId)).toMatchObject({ status: 'draft', revision: 2 });
  expect(phone.files().size).toBe(1);
});

test.each([5_000, 12_400, 12_550, 20_000])(
  'a log deleted %i ms into sending ends deleted on both sides',
  async (ms) => {
    const { phone, clock, received, mediaRows } = await startRig();
    phone.network.link.speed = WEAK_LINK;
    const logId = await phone.file([PHOTO]);
    await clock.advance(ms);
    await phone.run(phone.account.logs.remove(logId));
    expect([phone.summary(logId), phone.files().size]).toEqual([undefined, 0]);

    await clock.advance(HOUR);
    expect([await received(), await mediaRows(), phone.entries(), phone.summary(logId)]).toEqual([
      [],
      [],
      [],
      undefined,
    ]);
    expect(phone.counted()).toBe(1);
  },
);

test('deleting offline cancels the waiting email, and deleting a draft that never left queues nothing', async () => {
  const { phone, clock, received, mailer } = await startRig();
  const logId = await phone.file();
  await clock.advance(SECOND);
  phone.setOnline(false);
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await phone.run(phone.account.logs.remove(logId));
  await phone.run(phone.account.logs.remove(await phone.draft([PHOTO])));
  await phone.restart();
  expect(phone.entries().map(({ item }) => item.kind)).toEqual(['delete']);

  phone.setOnline(true);
  await clock.advance(SECOND);
  expect([await received(), mailer.sent, phone.files().size]).toEqual([[], [], 0]);
});

test('a submission can be cancelled until its request has left', async () => {
  const { phone, clock } = await startRig();
  phone.setOnline(false);
  const logId = await phone.file();
  await phone.run(phone.account.outbox.cancel(phone.entries()[0]!.item.id));
  expect(phone.summary(logId)).toMatchObject({ status: 'draft', revision: 1 });

  phone.strike(isWrite, { kind: 'lose_reply' });
  phone.setOnline(true);
  await phone.submit(logId);
  await clock.advance(SECOND);
  expect(phone.entries()[0]?.choices).toEqual([]);
  await expect(phone.run(phone.account.outbox.cancel(phone.entries()[0]!.item.id))).rejects.toThrow('may already be');
});

test.each(['gone', 'cut short', 'refused'])(
  'a file that is %s fails the item by name; it can go without',
  async (fate) => {
    const { phone, clock, received } = await startRig();
    phone.setOnline(false);
    const logId = await phone.file([PHOTO, PHOTO + 1]);
    const secondName = [...phone.files().keys()][1]!;
    if (fate === 'gone') phone.files().delete(secondName);
    if (fate === 'cut short') phone.files().set(secondName, Buffer.alloc(10));
    if (fate === 'refused')
      phone.strike((request) => request.upload?.bytes.length === PHOTO + 1, { kind: 'answer', reply: pageReply(413) });
    phone.setOnline(true);
    await clock.advance(MINUTE);

    const [entry] = phone.entries();
    expect(entry?.reason).toMatch(/^Photo 2 of "Guard missing on conveyor \d+" /);
    expect(entry?.files.map((file) => file.state)).toEqual(['done', 'error']);
    await phone.run(phone.account.outbox.sendWithout(entry!.item.id));
    await clock.advance(SECOND);
    expect(phone.status(logId)).toBe('submitted');
    expect((await received())[0].issues[0].attachments.map((file: { omitted?: true }) => file.omitted)).toEqual([
      undefined,
      true,
    ]);
  },
);

test('a file that the server has lost is uploaded again', async () => {
  const { phone, clock, server } = await startRig();
  phone.strike(isWrite, { kind: 'lose_request' });
  const logId = await phone.file([PHOTO]);
  await clock.advance(5 * SECOND);
  await server.context.db.deleteFrom('media').execute();
  await clock.advance(30 * SECOND);
  expect([phone.status(logId), phone.sent(isUpload).length]).toEqual(['submitted', 2]);
});

test('while the server or its mail is down, logs and emails wait, and then all arrive', async () => {
  const { phone, clock, mailer, receivedIds } = await startRig();
  mailer.isDown = true;
  phone.strike(isWrite, { kind: 'answer', reply: errorReply('unavailable') });
  phone.setOnline(false);
  const first = await phone.file();
  await phone.run(phone.account.logs.email(first, TO_OFFICE));
  const second = await phone.file();
  phone.setOnline(true);
  await clock.advance(MINUTE);
  expect(await receivedIds()).toEqual([first, second]);
  expect([phone.status(first), phone.entries().map(({ state }) => state)]).toEqual(['submitted', ['waiting']]);

  mailer.isDown = false;
  await clock.advance(30 * MINUTE);
  expect([mailer.sent.length, phone.entries()]).toEqual([1, []]);
});

test('an emailed draft goes as it stood, and changes neither its status, the server nor the count', async () => {
  const { phone, clock, mailer, received } = await startRig();
  phone.setOnline(false);
  const logId = await phone.draft([PHOTO], { site: 'As emailed' });
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await phone.edit(logId, { site: 'Changed later', issues: [] });
  phone.setOnline(true);
  await clock.advance(MINUTE);

  expect(mailer.sent[0]?.text).toMatch(/DRAFT[^]*\/links\//);
  expect(mailer.sent[0]?.text).toContain('As emailed');
  expect([phone.status(logId), await received(), phone.counted(), phone.files().size]).toEqual(['draft', [], 0, 0]);
});

test("a refused email is the email's failure, and holds back no later revision", async () => {
  const { phone, clock } = await startRig();
  const logId = await phone.file();
  phone.strike(({ path }) => path === '/email', REFUSAL);
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await clock.advance(SECOND);
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await clock.advance(SECOND);
  expect(phone.summary(logId)).toMatchObject({ status: 'submitted', revision: 2 });
  expect(phone.entries()).toMatchObject([{ state: 'failed', item: { kind: 'email' } }]);
});

test.each(['cancelled', 'edited'])(
  'deleting a log that arrived unseen, was refused and then %s, reaches the server',
  async (fate) => {
    const { phone, clock, received } = await startRig();
    phone.strike(isWrite, { kind: 'lose_reply' });
    const logId = await phone.file();
    await clock.advance(SECOND);
    phone.strike(isWrite, { kind: 'answer', reply: pageReply(413) });
    await clock.advance(MINUTE);
    if (fate === 'edited') await phone.edit(logId, { notes: 'Shorter' });
    else await phone.run(phone.account.outbox.cancel(phone.entries()[0]!.item.id));

    await phone.run(phone.account.logs.remove(logId));
    await clock.advance(SECOND);
    await phone.run(phone.account.outbox.retry(phone.entries()[0]!.item.id));
    await clock.advance(HOUR);
    expect([await received(), phone.summary(logId)]).toEqual([[], undefined]);
  },
);
