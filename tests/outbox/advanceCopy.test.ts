import { expect, test } from 'vitest';

import { pageReply } from '../../sim/backend';
import { questionBefore } from '../../src/screens/outbox/choiceQuestions';
import { linksIn } from '../support/smtpInbox';
import { HOUR, isUpload, isWrite, MINUTE, PHOTO, SECOND, startRig, TO_OFFICE, WEAK_LINK } from './rig';

const LONG_VIDEO = 9_000_000;
const WINDOW = 90 * SECOND;
const isEmail = ({ path }) => path === '/email';
const isVideo = ({ upload }) => upload?.bytes.length === LONG_VIDEO;

/** A log with a video that fits no window, submitted with its email while offline. */
async function heldLog({ sizes = [LONG_VIDEO, PHOTO], emailed = true } = {}) {
  const rig = await startRig();
  const { phone, clock, server, mailer } = rig;
  if (emailed) await phone.run(phone.account.profile.change({ defaultRecipients: TO_OFFICE.recipients }));
  await phone.sync();
  phone.setOnline(false);
  phone.network.link.speed = WEAK_LINK;
  const logId = await phone.file(sizes, { notes: 'First' });
  return {
    ...rig,
    logId,
    submission: () => phone.entries().find(({ item }) => item.kind === 'submit')!,
    async window() {
      phone.setOnline(true);
      await clock.advance(WINDOW);
      phone.setOnline(false);
      await clock.advance(HOUR);
    },
    async goodLink() {
      phone.network.link.speed = { bitsPerSecond: 20e6, roundTripMs: 40 };
      phone.setOnline(true);
      await clock.advance(MINUTE);
    },
    async removeVideo() {
      await phone.run(phone.account.logs.open(logId));
      await phone.run(phone.account.logs.detach(logId, (await phone.form(logId)).issues[0]!.attachments[0]!.id));
      await phone.run(phone.account.logs.close(logId));
    },
    videoLink: (message = 0) => server.app.inject({ url: new URL(linksIn(mailer.sent[message])[0]).pathname }),
  };
}

test('the office hears in the first window, and the log is Submitted only once its video has followed', async () => {
  const { phone, logId, mailer, received, window, goodLink, submission, videoLink } = await heldLog();
  await window();
  expect(mailer.sent).toHaveLength(1);
  expect(mailer.sent[0].subject + mailer.sent[0].text).not.toContain('DRAFT');
  expect(phone.sent(isUpload)[0].request.upload.bytes).toHaveLength(PHOTO);
  expect([phone.status(logId), await received()]).toEqual(['queued', []]);
  expect(submission().toFollow).toBe('Office emailed, 1 video to follow');
  expect(submission().slowFile.needsMs).toBeCloseTo(6 * MINUTE, -4);
  expect((await videoLink()).body).toContain('to follow');

  await goodLink();
  expect([phone.status(logId), phone.entries(), mailer.sent.length]).toEqual(['submitted', [], 1]);
  expect((await videoLink()).rawPayload).toHaveLength(LONG_VIDEO);
});

test('on a good link nothing goes ahead', async () => {
  const { phone, mailer, goodLink } = await heldLog();
  await goodLink();
  expect(phone.sent(isUpload)).toHaveLength(2);
  expect(mailer.sent.map(({ text }) => text.includes('to follow'))).toEqual([false]);
});

test("every log's email goes before any slow video", async () => {
  const { phone, mailer, window } = await heldLog();
  await phone.file([LONG_VIDEO]);
  await phone.file([PHOTO]);
  await window();
  expect(mailer.sent).toHaveLength(3);
});

test('once windows have proved too short, each retry starts the video and stops within seconds', async () => {
  const { phone, window } = await heldLog();
  for (let windows = 0; windows < 10; windows++) {
    await window();
    await phone.restart();
  }
  const tries = phone.sent(isVideo).map(({ at, endedAt }) => endedAt - at);
  expect(tries.length).toBeGreaterThanOrEqual(10);
  expect(tries.filter((ms) => ms > 5 * SECOND)).toHaveLength(2);
});

test.each(['Send now', 'a connection that outlasts them'])('after short windows, %s gets a full try', async (cause) => {
  const { phone, clock, logId, window, submission } = await heldLog();
  for (let windows = 0; windows < 3; windows++) await window();
  phone.setOnline(true);
  await clock.advance(10 * SECOND);
  expect(submission()).toMatchObject({ state: 'waiting', reason: expect.stringContaining('too short') });

  if (cause === 'Send now') void phone.account.runner.sendNow();
  await clock.advance(cause === 'Send now' ? 6.2 * MINUTE : 8.5 * MINUTE);
  expect(phone.status(logId)).toBe('submitted');
});

test.each(['kill_before', 'kill_after'] as const)(
  '%s each write, the office gets one email',
  async (fault) => {
    for (let write = 1; ; write++) {
      const { phone, logId, mailer, window, goodLink, submission } = await heldLog({ sizes: [LONG_VIDEO] });
      let writes = 0;
      phone.flash.interfere = () => (++writes === write ? fault : undefined);
      await window();
      if (phone.isRunning()) return expect(write).toBeGreaterThan(6);

      await phone.restart();
      await window();
      expect([mailer.sent.length, submission().toFollow]).toEqual([1, 'Office emailed, 1 video to follow']);
      await goodLink();
      expect([phone.status(logId), mailer.sent.length]).toEqual(['submitted', 1]);
    }
  },
  120_000,
);

test.each([LONG_VIDEO, PHOTO])(
  'a file of %i bytes that a proxy refuses fails the log, but not its email',
  async (size) => {
    const { phone, clock, logId, mailer, goodLink, submission, videoLink } = await heldLog({ sizes: [size] });
    phone.strike(isUpload, { kind: 'answer', reply: pageReply(413) }, Infinity);
    await goodLink();
    expect([phone.status(logId), mailer.sent.length]).toEqual(['failed', 1]);
    expect(submission().reason).toMatch(/was refused: .*proxy/);

    await phone.run(phone.account.outbox.sendWithout(submission().item.id));
    await clock.advance(SECOND);
    expect([phone.status(logId), mailer.sent.length]).toEqual(['submitted', 1]);
    expect((await videoLink()).body).toContain('filed without');
  },
);

test.each(['queued', 'failed'])(
  'a held log that is %s and has no email offers one, which is no draft',
  async (status) => {
    const { phone, logId, mailer, window, submission } = await heldLog({ emailed: false });
    if (status === 'failed') phone.strike(isVideo, { kind: 'answer', reply: pageReply(413) });
    for (let windows = 0; windows < 5 && phone.status(logId) !== 'failed'; windows++) {
      phone.network.link.speed = status === 'failed' ? { bitsPerSecond: 20e6, roundTripMs: 40 } : WEAK_LINK;
      await window();
    }
    expect([phone.status(logId), submission().offersEmail]).toEqual([status, true]);

    await phone.run(phone.account.logs.email(logId, TO_OFFICE));
    expect(submission().offersEmail).toBe(false);
    await window();
    expect(mailer.sent.map(({ text }) => text.includes('DRAFT'))).toEqual([false]);
    expect(submission()).toMatchObject({ offersEmail: false, toFollow: 'Office emailed, 1 video to follow' });
  },
);

test('a correction goes ahead in its turn, and both emails open the one upload of the video', async () => {
  const { phone, logId, mailer, received, window, goodLink, videoLink } = await heldLog();
  await window();
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await window();
  expect(mailer.sent.map(({ subject }) => subject.startsWith('Correction'))).toEqual([false, true]);

  await goodLink();
  expect(await received()).toMatchObject([{ revision: 2, notes: 'Second' }]);
  expect([(await videoLink(0)).statusCode, (await videoLink(1)).statusCode, mailer.sent.length]).toEqual([200, 200, 2]);
});

test('removing the video and submitting again files the log in one window, and the link says so', async () => {
  const { phone, logId, window, removeVideo, videoLink } = await heldLog();
  await window();
  await removeVideo();
  await phone.submit(logId);
  await window();
  expect(phone.summary(logId)).toMatchObject({ status: 'submitted', revision: 2 });
  expect((await videoLink()).body).toContain('filed without this video');
});

test.each(['queued', 'cancelled'])('deleting a %s log that was emailed ahead ends its links', async (fate) => {
  const { phone, logId, window, submission, videoLink, mediaRows } = await heldLog({ sizes: [LONG_VIDEO] });
  await window();
  if (fate === 'cancelled') await phone.run(phone.account.outbox.cancel(submission().item.id));
  await phone.run(phone.account.logs.remove(logId));
  await window();
  expect([(await videoLink()).statusCode, await mediaRows()]).toEqual([410, []]);
});

test('a conflict stops the advance copy and fails the log, and after Keep mine the email goes', async () => {
  const { phone, logId, mailer, addPhone, window, submission } = await heldLog();
  const { date } = await phone.form(logId);
  const other = await addPhone();
  await other.file([], { date });
  await other.sync();
  mailer.sent.length = 0;

  await window();
  expect([phone.status(logId), submission().item.failure.cause, mailer.sent]).toEqual(['failed', 'duplicate_log', []]);
  expect(phone.entries().map(({ state }) => state)).toEqual(['failed', 'waiting']);

  await phone.run(phone.account.outbox.keepMine(submission().item.id));
  await window();
  expect([mailer.sent.length, submission().toFollow]).toEqual([1, 'Office emailed, 1 video to follow']);
});

test('an advance copy whose reply was lost is not mailed again, even after a correction', async () => {
  const { phone, clock, logId, mailer, goodLink } = await heldLog();
  phone.strike(isEmail, { kind: 'lose_reply' });
  phone.setOnline(true);
  await clock.advance(25 * SECOND);
  phone.setOnline(false);
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await goodLink();
  expect(mailer.sent.map(({ text }) => text.includes('Second'))).toEqual([false, true]);
  expect(phone.entries()).toEqual([]);
});

test('with mail down the video still goes, and the email follows as an ordinary one', async () => {
  const { phone, clock, logId, mailer, window, goodLink } = await heldLog();
  mailer.isDown = true;
  await window();
  await goodLink();
  expect(phone.status(logId)).toBe('submitted');
  mailer.isDown = false;
  await clock.advance(30 * MINUTE);
  expect(mailer.sent.map(({ text }) => text.includes('to follow'))).toEqual([false]);
});

test('with mail down, a correction without the video replaces the revision whose email was tried', async () => {
  const { phone, clock, logId, mailer, received, window, removeVideo } = await heldLog();
  mailer.isDown = true;
  await window();
  await removeVideo();
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await window();
  expect(await received()).toMatchObject([{ revision: 2 }]);

  mailer.isDown = false;
  phone.setOnline(true);
  await clock.advance(HOUR);
  expect([mailer.sent.map(({ text }) => text.includes('Second')), phone.entries()]).toEqual([[true], []]);
});

test('with mail down, the retries of an email do not keep restarting a video', async () => {
  const { phone, clock, logId, mailer } = await heldLog({ sizes: [LONG_VIDEO] });
  mailer.isDown = true;
  phone.network.link.speed = { ...WEAK_LINK, bitsPerSecond: 36_000 };
  phone.setOnline(true);
  await clock.advance(20 * MINUTE);
  void phone.account.runner.wake();
  await clock.advance(20 * MINUTE);
  expect(phone.status(logId)).toBe('submitted');
});

test("a draft's slow video gives way to a Submit", async () => {
  const { phone, clock } = await startRig();
  phone.setOnline(false);
  phone.network.link.speed = WEAK_LINK;
  await phone.run(phone.account.logs.email(await phone.draft([LONG_VIDEO]), TO_OFFICE));
  const logId = await phone.file();
  phone.setOnline(true);
  await clock.advance(10 * SECOND);
  expect(phone.status(logId)).toBe('submitted');
});

test('a small clip that is slow and broke off lets other logs pass', async () => {
  const { phone, clock, logId, window } = await heldLog({ sizes: [], emailed: false });
  phone.network.link.speed = { ...WEAK_LINK, bitsPerSecond: 50_000 };
  await phone.run(phone.account.logs.open(logId));
  const recording = phone.capture('audio', new Uint8Array(1_500_000));
  await phone.run(phone.account.logs.attach(logId, (await phone.form(logId)).issues[0]!.id, recording));
  await phone.submit(logId);
  const behind = await phone.file();
  await window();
  phone.setOnline(true);
  await clock.advance(5 * SECOND);
  expect([phone.status(logId), phone.status(behind)]).toEqual(['queued', 'submitted']);
});

test('Cancel still warns of the emailed link once a correction has replaced that revision', async () => {
  const { phone, logId, window, submission } = await heldLog();
  await window();
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  expect(questionBefore('cancel', submission().item).message).toContain('still to follow');
});

test("a correction's email goes ahead of a video that the server has lost", async () => {
  const { phone, logId, server, mailer, window, goodLink } = await heldLog();
  await goodLink();
  phone.setOnline(false);
  phone.network.link.speed = WEAK_LINK;
  await server.context.db.deleteFrom('media').execute();
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await window();
  expect(mailer.sent.map(({ text }) => text.includes('to follow'))).toEqual([false, true]);
});

test('after a restore to before the email, its links work once the log is in, and nobody is mailed twice', async () => {
  const { phone, logId, server, mailer, window, goodLink, videoLink } = await heldLog();
  await window();
  await phone.edit(logId, { notes: 'Second' });
  await phone.run(phone.account.profile.prefer({ emailOnSubmit: false }));
  await phone.submit(logId);
  for (const table of ['links', 'media', 'emails', 'mailed_versions'])
    await server.context.db.deleteFrom(table).execute();

  await goodLink();
  expect([phone.status(logId), mailer.sent.length]).toEqual(['submitted', 1]);
  expect((await videoLink()).rawPayload).toHaveLength(LONG_VIDEO);
});

test('a revision that has not left is replaced by the next Submit, and its wrong photo never goes', async () => {
  const { phone, logId, mailer, received, removeVideo, goodLink } = await heldLog({ sizes: [PHOTO + 1, PHOTO] });
  await removeVideo();
  await phone.submit(logId);
  expect([phone.banner(), phone.files().size]).toEqual(['Offline — 1 submission waiting', 1]);

  await goodLink();
  expect(phone.sent(isUpload).map(({ request }) => request.upload.bytes.length)).toEqual([PHOTO]);
  expect([await received(), phone.counted()]).toMatchObject([[{ revision: 2 }], 2]);
  expect(mailer.sent.map(({ subject }) => subject.startsWith('Correction'))).toEqual([false]);
});

test('a correction does not start a video again that is on its way', async () => {
  const { phone, clock, logId } = await heldLog({ sizes: [LONG_VIDEO], emailed: false });
  phone.setOnline(true);
  await clock.advance(5 * MINUTE);
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  expect(phone.entries()).toMatchObject([{ state: 'sending' }]);
  await clock.advance(2 * MINUTE);
  expect([phone.status(logId), phone.sent(isUpload).length, phone.sent(isWrite).length]).toEqual(['submitted', 1, 1]);
});

test('an earlier email that carried a correction into a conflict fails once, and does not go on asking', async () => {
  const { phone, addPhone, clock } = await startRig();
  const logId = await phone.file();
  await phone.sync();
  const other = await addPhone();
  phone.setOnline(false);
  await other.run(other.account.logs.remove(logId));
  await other.sync();

  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  const [issue] = (await phone.form(logId)).issues;
  await phone.run(phone.account.logs.attach(logId, issue.id, phone.capture('video', Buffer.alloc(LONG_VIDEO))));
  await phone.submit(logId);
  phone.network.link.speed = WEAK_LINK;
  phone.setOnline(true);
  await clock.advance(MINUTE);
  expect(phone.entries().map(({ state }) => state)).toEqual(['failed', 'failed']);
  expect(phone.sent(isEmail)).toHaveLength(2);
});
