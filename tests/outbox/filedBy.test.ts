import { afterEach, expect, test, vi } from 'vitest';

import { changesOf, reportOf } from '../../src/rules/report/content';
import { HOUR, MINUTE, startRig, TO_OFFICE } from './rig';

afterEach(() => vi.unstubAllEnvs());

const rename = (phone, filedBy) => phone.run(phone.account.profile.prefer({ filedBy }));

async function exportSource(phone, logId) {
  const { logs } = phone.account;
  return phone.run(logs.reportSource(logId, await phone.run(logs.read(logId))));
}

test('a revision keeps the name and clock of its Submit, whatever changes while it waits', async () => {
  const { phone, mailer, clock } = await startRig();
  phone.setOnline(false);
  vi.stubEnv('TZ', 'Asia/Kolkata');
  await rename(phone, 'Sam Okoro');
  const logId = await phone.file();
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  vi.stubEnv('TZ', 'UTC');
  await rename(phone, 'Ana Ruiz');
  await phone.restart();
  phone.setOnline(true);
  await clock.advance(HOUR);
  expect(mailer.sent[0].text).toMatch(/Filed by: Sam Okoro \(.*\)\nSubmitted: .* \(UTC\+5:30\)/);
});

test('an emailed draft names who sent it, and has no time of submission', async () => {
  const { phone, mailer, clock } = await startRig();
  await rename(phone, 'Sam Okoro');
  await phone.run(phone.account.logs.email(await phone.draft(), TO_OFFICE));
  await clock.advance(HOUR);
  expect(mailer.sent[0].text).toContain('Filed by: Sam Okoro');
  expect(mailer.sent[0].text).not.toContain('Submitted:');
});

test("each phone has its own name, and exports another's log and correction as the email has them", async () => {
  const { phone, addPhone, mailer, clock } = await startRig();
  const other = await addPhone();
  await rename(phone, 'Sam Okoro');
  await rename(other, 'Ana Ruiz');
  const logId = await phone.file([], { notes: 'One' });
  await clock.advance(HOUR);
  expect(await exportSource(other, logId)).toMatchObject({ log: { filedBy: 'Sam Okoro' }, corrects: undefined });

  other.setOnline(false);
  await other.edit(logId, { notes: 'Two' });
  expect(await exportSource(other, logId)).toMatchObject({ isDraft: true, log: { filedBy: 'Ana Ruiz' } });
  await other.submit(logId);
  await other.run(other.account.logs.email(logId, TO_OFFICE));
  const whileQueued = await exportSource(other, logId);
  other.setOnline(true);
  await clock.advance(HOUR);
  await phone.restart();

  for (const source of [whileQueued, await exportSource(other, logId), await exportSource(phone, logId)]) {
    const { banners, facts } = reportOf(source);
    expect(changesOf(source)).toMatchObject([{ what: 'Notes', was: 'One', now: 'Two' }]);
    for (const { text } of banners) expect(mailer.sent[0].text).toContain(text);
    for (const { label, value } of facts) expect(mailer.sent[0].text).toContain(`${label}: ${value}`);
  }
  expect(mailer.sent[0].text).toContain('Filed by: Ana Ruiz');
});

test('a log that took the place of another is exported as the correction that its email is', async () => {
  const { phone, addPhone, mailer, clock } = await startRig();
  const other = await addPhone();
  const shift = { site: 'West Portal', date: '2027-01-05', shift: 'night' };
  other.setOnline(false);
  await phone.file([], { ...shift, notes: 'Their thoughts' });
  const logId = await other.file([], { ...shift, notes: 'My thoughts' });
  await other.run(other.account.logs.email(logId, TO_OFFICE));
  await clock.advance(HOUR);
  other.setOnline(true);
  await clock.advance(MINUTE);

  other.setOnline(false);
  await other.run(other.account.outbox.keepMine(other.entries()[0].item.id));
  const whileQueued = await exportSource(other, logId);
  other.setOnline(true);
  await clock.advance(HOUR);
  await other.restart();

  for (const source of [whileQueued, await exportSource(other, logId)]) {
    const { name, banners } = reportOf(source);
    expect(name).toMatch(/_Correction_rev1$/);
    expect(changesOf(source)[0]).toMatchObject({ was: 'Their thoughts', now: 'My thoughts' });
    for (const { text } of banners) expect(mailer.sent[0].text).toContain(text);
  }
  await other.run(other.account.logs.remove(logId));
  await clock.advance(HOUR);
  expect([...other.flash.values.values()].join()).not.toContain('thoughts');
});

test('a phone that never had the earlier revision still exports a correction as one', async () => {
  const { phone, addPhone, clock } = await startRig();
  const logId = await phone.file();
  await clock.advance(HOUR);
  await phone.edit(logId, { notes: 'Two' });
  await phone.submit(logId);
  await clock.advance(HOUR);
  const fresh = await addPhone();
  await clock.advance(HOUR);
  expect(reportOf(await exportSource(fresh, logId))).toMatchObject({
    name: expect.stringMatching(/_Correction_rev2$/),
    banners: [{}, { text: 'Correction: this replaces any earlier revision of the log.' }],
  });
});

test('deleting a corrected log leaves neither revision on the phone', async () => {
  const { phone, clock } = await startRig();
  const logId = await phone.file([], { notes: 'First thoughts' });
  await clock.advance(HOUR);
  await phone.edit(logId, { notes: 'Second thoughts' });
  await phone.submit(logId);
  await clock.advance(HOUR);
  const stored = () => [...phone.flash.values.values()].join();
  expect(stored()).toContain('First thoughts');
  await phone.run(phone.account.logs.remove(logId));
  await clock.advance(HOUR);
  expect(stored()).not.toContain('thoughts');
});
