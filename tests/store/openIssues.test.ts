import { expect, test } from 'vitest';

import { withFix } from '../../src/rules/form/earlierIssues';
import { blankIssue, type IssueRow, type LogForm } from '../../src/rules/form/logForm';
import { LIMITS } from '../../src/rules/values/limits';
import { MINUTE, startRig, TO_OFFICE } from '../outbox/rig';

type Phone = Awaited<ReturnType<typeof startRig>>['phone'];

const TUESDAY = { date: '2027-01-05', issues: [] };
const WEDNESDAY = { date: '2027-01-06', issues: [] };
const THURSDAY = { date: '2027-01-07', issues: [] };
const FIX = { time: '930', actionTaken: ' New guard fitted ' };

function issue(title: string, more: Partial<IssueRow> = {}): IssueRow {
  return { ...blankIssue(crypto.randomUUID(), 0), title, time: '2.20', open: true, ...more };
}

function openAt(phone: Phone, log: Partial<LogForm> = {}): string[] {
  const slot = { site: 'North Decline', date: '2027-01-07', shift: 'day', ...log } as const;
  const open = phone.account.logList.openIssues().before('a new log', slot);
  return open.map(({ title }) => title).sort();
}

async function recordFix(phone: Phone, logId: string, fix: typeof FIX | undefined = FIX) {
  const form = await phone.form(logId);
  const [earlier] = phone.account.logList.openIssues().before(logId, form);
  await phone.edit(logId, withFix(form, earlier, fix));
}

test('an open issue shows in the later logs of its site only, with no signal and after a restart', async () => {
  const { phone } = await startRig();
  phone.setOnline(false);
  const issues = [
    issue('Guard missing'),
    issue('Spill', { open: false }),
    issue('Old', { open: undefined }),
    issue(''),
  ];
  await phone.file([], { ...TUESDAY, issues });
  await phone.restart();

  expect(openAt(phone, { site: ' north  DECLINE' })).toEqual(['Guard missing']);
  expect(openAt(phone, { date: TUESDAY.date, shift: 'night' })).toEqual(['Guard missing']);
  expect(openAt(phone, { date: TUESDAY.date, shift: 'other' })).toEqual(['Guard missing']);
  expect(openAt(phone, { date: '2027-01-04', shift: 'night' })).toEqual([]);
  expect(openAt(phone, { site: 'South Pit' })).toEqual([]);
});

test('a second phone carries an issue forward and fixes it, and the first log does not change', async () => {
  const { phone, addPhone, clock, received } = await startRig();
  const guard = issue('Guard missing', { actionTaken: 'Taped off' });
  const first = await phone.file([], { ...TUESDAY, issues: [guard] });
  await clock.advance(MINUTE);

  const second = await addPhone();
  await second.file([], WEDNESDAY);
  const fixing = await second.draft([], THURSDAY);
  await recordFix(second, fixing);
  await second.submit(fixing);
  await clock.advance(MINUTE);
  await phone.sync();

  const carried = { id: guard.id, logId: first, date: TUESDAY.date, time: '02:20', actionTaken: 'Taped off' };
  const [tuesday, wednesday, thursday, ...others] = await received();
  expect(others).toEqual([]);
  expect([tuesday.earlierIssues, tuesday.issues[0].open]).toEqual([undefined, true]);
  expect(wednesday.earlierIssues).toEqual([
    { ...carried, site: 'North Decline', shift: 'day', title: 'Guard missing', type: 'other', severity: 'med' },
  ]);
  expect(thursday.earlierIssues).toMatchObject([
    { ...carried, fix: { time: '09:30', actionTaken: 'New guard fitted' } },
  ]);

  expect(openAt(phone, { date: '2027-01-08' })).toEqual([]);
  expect(openAt(phone, { date: WEDNESDAY.date, shift: 'night' })).toEqual(['Guard missing']);
  expect(phone.account.logList.openIssues().countIn(phone.summary(first)!)).toBe(0);
});

test('a draft can raise an issue, but only a filed log closes one', async () => {
  const { phone, clock } = await startRig();
  const guard = issue('Guard missing');
  const first = await phone.draft([], { ...TUESDAY, issues: [guard] });
  expect(openAt(phone)).toEqual(['Guard missing']);

  await phone.submit(first);
  await clock.advance(MINUTE);
  await phone.edit(first, { site: 'North', issues: [{ ...guard, open: false }] });
  const fixing = await phone.draft([], WEDNESDAY);
  await recordFix(phone, fixing);
  expect(openAt(phone)).toEqual(['Guard missing']);

  phone.setOnline(false);
  await phone.submit(fixing);
  expect(openAt(phone)).toEqual([]);
  await phone.edit(fixing, { notes: 'An afterthought' });
  expect(openAt(phone)).toEqual([]);
  await phone.run(phone.account.logs.remove(fixing));
  expect(openAt(phone)).toEqual(['Guard missing']);
});

test('an issue that arrives after a draft was written goes in its email and its Submit', async () => {
  const { phone, addPhone, clock, received, mailer } = await startRig();
  const logId = await phone.draft([], WEDNESDAY);
  await (await addPhone()).file([], { ...TUESDAY, issues: [issue('Loose rock at the portal')] });
  await clock.advance(MINUTE);
  await phone.sync();

  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  await clock.advance(MINUTE);
  expect(mailer.sent[0].text).toContain('Loose rock at the portal');
  await phone.submit(logId);
  await clock.advance(MINUTE);
  expect((await received())[1].earlierIssues).toMatchObject([{ title: 'Loose rock at the portal' }]);
});

test('a fix stays when its issue’s log is deleted, and goes when its own log moves to another site', async () => {
  const { phone, clock, received } = await startRig();
  const first = await phone.draft([], { ...TUESDAY, issues: [issue('Guard missing')] });
  const [kept, moved] = [await phone.draft([], WEDNESDAY), await phone.draft([], THURSDAY)];
  for (const logId of [kept, moved]) await recordFix(phone, logId);
  await phone.edit(moved, { site: 'South Pit' });
  await phone.run(phone.account.logs.remove(first));

  for (const logId of [kept, moved]) await phone.submit(logId);
  await clock.advance(MINUTE);
  expect((await received()).map((log) => log.earlierIssues?.length)).toEqual([1, undefined]);
});

test('a fix that is marked and taken back leaves a submitted log submitted', async () => {
  const { phone, clock } = await startRig();
  const logId = await phone.file([], WEDNESDAY);
  await phone.file([], { ...TUESDAY, issues: [issue('Guard missing')] });
  await clock.advance(MINUTE);

  await recordFix(phone, logId);
  expect(phone.status(logId)).toBe('draft');
  const form = await phone.form(logId);
  await phone.edit(logId, withFix(form, form.earlierIssues![0], undefined));
  expect(phone.summary(logId)).toMatchObject({ status: 'submitted', revision: 1 });
});

test('a site with more open issues than a log can list still files, gravest first, and says how many more', async () => {
  const { phone, clock, received } = await startRig();
  const long = 'ق'.repeat(1_000);
  for (const date of ['2027-01-01', '2027-01-02', '2027-01-03']) {
    const severity = date === '2027-01-01' ? 'high' : 'low';
    const issues = Array.from({ length: 90 }, () => issue(long, { severity, description: long, actionTaken: long }));
    await phone.draft([], { date, issues });
  }
  await phone.file([], WEDNESDAY);
  await clock.advance(MINUTE);

  const [{ earlierIssues, unlistedOpenIssues }] = await received();
  expect([earlierIssues.length, unlistedOpenIssues]).toEqual([LIMITS.earlierIssues, 70]);
  expect(earlierIssues.filter(({ severity }) => severity === 'high')).toHaveLength(90);
});
