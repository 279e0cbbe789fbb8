import { expect, test, vi } from 'vitest';

import { errorReply } from '../../sim/standIn';
import { isAlert } from '../../src/services/store/outbox/receipts';
import { HOUR, isWrite, MINUTE, SECOND, startRig, TO_OFFICE } from './rig';

const OFFICE = ['office@mine.example'];
const REFUSAL = { kind: 'answer', reply: errorReply('invalid') } as const;

/** A phone with default recipients and no signal. */
async function startOffline() {
  const rig = await startRig();
  await rig.phone.run(rig.phone.account.profile.change({ defaultRecipients: OFFICE }));
  await rig.phone.sync();
  rig.phone.setOnline(false);
  async function reconnect() {
    rig.phone.setOnline(true);
    await rig.clock.advance(HOUR);
  }
  const kinds = () => rig.phone.entries().map(({ item }) => item.kind);
  return { ...rig, reconnect, kinds };
}

test('Submit emails the default recipients unless the switch has been turned off', async () => {
  const { phone, mailer, reconnect } = await startOffline();
  expect(await phone.submit(await phone.draft())).toEqual({ outcome: 'queued', emailedTo: OFFICE });
  await phone.run(phone.account.profile.prefer({ emailOnSubmit: false }));
  expect(await phone.submit(await phone.draft())).toEqual({ outcome: 'queued' });
  await phone.restart();
  await reconnect();
  expect(mailer.sent).toMatchObject([{ to: OFFICE }]);
});

test.each([
  ['kill_before', 1, 0],
  ['kill_after', 1, 1],
  ['kill_before', 2, 1],
  ['kill_after', 2, 1],
  ['kill_before', 3, 1],
  ['kill_after', 3, 1],
])('after a %s at outbox write %i, the log and its email both come %i times', async (fault, write, times) => {
  const { phone, clock, mailer, received } = await startOffline();
  const logId = await phone.draft();
  phone.setOnline(true);
  let writes = 0;
  phone.flash.interfere = (name) => (name.includes('/outbox/') && ++writes === write ? fault : undefined);
  void phone.account.logs.submit(logId);
  await clock.advance(MINUTE);
  expect(phone.isRunning()).toBe(false);

  await phone.restart();
  await clock.advance(HOUR);
  expect([(await received()).length, mailer.sent.length, phone.entries()]).toEqual([times, times, []]);
});

test('Submit, Cancel and Submit send one email, and Cancel alone sends none', async () => {
  const { phone, mailer, reconnect, kinds } = await startOffline();
  const logId = await phone.file();
  await phone.run(phone.account.outbox.cancel(phone.entries()[0]!.item.id));
  await phone.restart();
  expect(kinds()).toEqual([]);

  await phone.submit(logId);
  await reconnect();
  expect(mailer.sent).toHaveLength(1);
});

test('a refusal, Retry, another refusal, Edit and Submit send one email, of the mended log', async () => {
  const { phone, clock, mailer, reconnect } = await startOffline();
  phone.strike(isWrite, REFUSAL, 2);
  const logId = await phone.file();
  await reconnect();
  await phone.submit(logId);
  await clock.advance(SECOND);
  await phone.edit(logId, { site: 'South Pit' });
  await phone.submit(logId);
  await clock.advance(HOUR);
  expect(mailer.sent).toMatchObject([{ subject: expect.stringContaining('South Pit') }]);
});

test('a cancelled email of a Submit stays cancelled after a restart', async () => {
  const { phone, kinds } = await startOffline();
  await phone.file();
  await phone.run(phone.account.outbox.cancel(phone.entries()[1]!.item.id));
  await phone.restart();
  expect(kinds()).toEqual(['submit']);
});

test('a waiting email follows its log to the newest Submit, and its prefilled subject too', async () => {
  const { phone, mailer, reconnect } = await startOffline();
  const logId = await phone.file([], { site: 'Wrong Pit' });
  await phone.run(phone.account.profile.prefer({ emailOnSubmit: false }));
  await phone.edit(logId, { site: 'South Pit' });
  await phone.submit(logId);
  await reconnect();
  expect(mailer.sent).toMatchObject([
    { subject: expect.stringContaining('South Pit'), text: expect.stringContaining('South Pit') },
  ]);
});

test('a second Submit offline emails the recipients as they are then, once', async () => {
  const { phone, mailer, reconnect } = await startOffline();
  const logId = await phone.file();
  await phone.run(phone.account.profile.change({ defaultRecipients: ['manager@mine.example'] }));
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await reconnect();
  expect(mailer.sent).toMatchObject([{ to: ['manager@mine.example'] }]);
});

test('Submit, Email, a correction and Email again, all offline, send the correction once', async () => {
  const { phone, mailer, reconnect } = await startOffline();
  await phone.run(phone.account.profile.prefer({ emailOnSubmit: false }));
  const logId = await phone.file();
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await phone.edit(logId, { site: 'South Pit' });
  await phone.submit(logId);
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await reconnect();
  expect(mailer.sent).toMatchObject([{ text: expect.stringContaining('South Pit') }]);
});

test("an email that follows its log and the next Submit's own email are one message", async () => {
  const { phone, mailer, reconnect } = await startOffline();
  const logId = await phone.file();
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await phone.edit(logId, { notes: 'Second' });
  await phone.submit(logId);
  await reconnect();
  expect([mailer.sent.length, phone.entries()]).toEqual([1, []]);
});

test('Email sends a revision again to those who have it', async () => {
  const { phone, mailer, reconnect } = await startOffline();
  await phone.run(phone.account.logs.email(await phone.file(), TO_OFFICE));
  await reconnect();
  expect(mailer.sent).toHaveLength(2);
});

test('a blank log is not emailed', async () => {
  const { phone, kinds } = await startOffline();
  const logId = phone.account.logs.create();
  await expect(phone.run(phone.account.logs.email(logId, TO_OFFICE))).rejects.toThrow('nothing in this log');
  expect(kinds()).toEqual([]);
});

test('a mended address gets the submitted revision, not the draft begun since', async () => {
  const { phone, clock, mailer } = await startRig();
  const logId = await phone.file([], { site: 'First Pit' });
  await clock.advance(SECOND);
  await phone.edit(logId, { site: 'Second Pit' });
  await phone.run(phone.account.logs.email(logId, TO_OFFICE, { asSubmitted: true }));
  await clock.advance(SECOND);
  expect(mailer.sent).toMatchObject([{ subject: TO_OFFICE.subject, text: expect.stringContaining('First Pit') }]);
});

test('the prefilled subject of a mended email follows a site that has been corrected since', async () => {
  const { phone, clock, mailer } = await startRig();
  const firstLabel = { site: 'First Pit', date: '2027-01-05', shift: 'day' };
  const logId = await phone.file([], firstLabel);
  await clock.advance(SECOND);
  await phone.edit(logId, { site: 'Second Pit' });
  await phone.submit(logId);
  await clock.advance(SECOND);
  for (const subject of ['Daily log – First Pit – 2027-01-05', 'As typed']) {
    await phone.run(phone.account.logs.email(logId, { ...TO_OFFICE, subject }, { asSubmitted: true, firstLabel }));
    await clock.advance(SECOND);
  }
  expect(mailer.sent.map(({ subject }) => subject)).toEqual([
    'Correction: Daily log – Second Pit – 2027-01-05',
    'Correction: As typed',
  ]);
});

test.each([
  ['the only recipient', []],
  ['one of two', OFFICE],
])('an address that is rejected as %s is no longer remembered', async (_which, others) => {
  const { phone, clock, mailer } = await startRig();
  const recipients = [...others, 'ofice@mine.example'];
  vi.spyOn(mailer, 'send').mockResolvedValue({
    refusals: [{ address: recipients.at(-1), verdict: 'rejected', answer: '550' }],
  });
  await phone.run(phone.account.profile.prefer({ recentRecipients: recipients }));
  await phone.run(phone.account.logs.email(await phone.file(), { ...TO_OFFICE, recipients }));
  await clock.advance(SECOND);
  expect(phone.account.profile.preferences().recentRecipients).toEqual(others);
});

test('a rejection outlasts later receipts and a restart, until it is dismissed', async () => {
  const { phone, clock, mailer } = await startRig();
  const logId = await phone.file();
  const typo = 'ofice@mine.example';
  vi.spyOn(mailer, 'send').mockResolvedValueOnce({ refusals: [{ address: typo, verdict: 'rejected', answer: '550' }] });
  await phone.run(phone.account.logs.email(logId, { ...TO_OFFICE, recipients: [...OFFICE, typo] }));
  await clock.advance(SECOND);
  for (let deletions = 0; deletions < 31; deletions++) {
    const other = await phone.draft();
    phone.setOnline(false);
    await phone.run(phone.account.logs.email(other, TO_OFFICE));
    await phone.run(phone.account.logs.remove(other));
    phone.setOnline(true);
    await clock.advance(SECOND);
  }
  await phone.restart();
  const alerts = () => phone.account.receipts.state.getState().filter(isAlert);
  expect(phone.account.receipts.state.getState()).toHaveLength(31);
  expect(alerts()).toMatchObject([{ logId, rejected: [typo], revision: 1 }]);

  await phone.run(phone.account.receipts.dismiss(alerts()[0]!.itemId));
  await phone.restart();
  expect(alerts()).toEqual([]);
});

test('once its request has left, an email stays with its revision', async () => {
  const { phone, clock, mailer, addPhone } = await startRig();
  const logId = await phone.file([], { site: 'First Pit' });
  mailer.isDown = true;
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await clock.advance(SECOND);
  const other = await addPhone();
  await other.edit(logId, { site: 'Second Pit' });
  await other.submit(logId);
  await clock.advance(10 * MINUTE);
  await phone.restart();
  mailer.isDown = false;
  await phone.sync();
  expect(mailer.sent).toMatchObject([{ text: expect.stringContaining('First Pit') }]);
  expect(mailer.sent[0]?.text).not.toContain('Second Pit');
});

test('a recipient whom the mail server will not relay to keeps no correction from the others for long', async () => {
  const { phone, clock, mailer, reconnect } = await startOffline();
  const outsider = { address: 'inspector@state.example', verdict: 'blocked', answer: '554 Relay access denied' };
  await phone.run(phone.account.profile.change({ defaultRecipients: [...OFFICE, outsider.address] }));
  const send = vi.spyOn(mailer, 'send').mockResolvedValue({ refusals: [outsider] });
  const toOffice = () =>
    send.mock.calls.filter(([mail]) => mail.deliverTo.includes(OFFICE[0])).map(([mail]) => mail.text);
  const logId = await phone.file();
  await reconnect();
  expect(phone.entries()).toMatchObject([{ reason: 'The mail server has not yet taken it for every recipient.' }]);

  await phone.edit(logId, { site: 'South Pit' });
  await phone.submit(logId);
  await clock.advance(MINUTE);
  expect(toOffice()).toEqual([expect.any(String), expect.stringContaining('South Pit')]);
});

test('a company name that was set offline heads the first report', async () => {
  const { phone, mailer, reconnect } = await startOffline();
  await phone.run(phone.account.profile.change({ companyName: 'Kestrel Gold' }));
  await phone.file();
  await reconnect();
  expect(mailer.sent[0]?.text).toContain('Kestrel Gold');
});
