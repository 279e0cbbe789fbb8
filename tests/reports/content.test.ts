import { afterEach, expect, test, vi } from 'vitest';

import { reportOf } from '../../src/rules/report/content';
import { reportFileName } from '../../src/rules/report/fileName';
import { INK, TONES } from '../../src/rules/report/ink';
import { evidenceOf, fitPhotos } from '../../src/rules/report/photos';
import { sheetsOf } from '../../src/rules/report/sheets';
import { reportPage, sheetsPage } from '../../src/services/export/printPages';
import { DAY } from '../../src/theme/palette';
import { mailOf } from '../support/mailContents';
import { pdfText, sheetRows } from '../support/readReports';
import { earlierIssue, file, issue, mineral, person, shiftLog, sourceOf } from '../support/reportSamples';

afterEach(() => vi.unstubAllEnvs());

const sectionNamed = (log, heading) => reportOf(sourceOf(log)).sections.find((section) => section.heading === heading);
const photosOf = (count) => Array.from({ length: count }, () => file());

const titlesIn = (log, heading) => sectionNamed(log, heading).issues.map(({ title }) => title);
const headlineOf = (more) => reportOf(sourceOf(shiftLog({ issues: [], ...more }))).banners[0];

test('violations and High issues of any type lead, worst first and open before closed, then notes and conditions', () => {
  const log = shiftLog({
    issues: [
      issue('Pump', { type: 'equipment', severity: 'med' }),
      issue('Light', { type: 'equipment', severity: 'med', open: true }),
      issue('Dust', { severity: 'low' }),
      issue('Guard'),
      issue('Rockfall', { type: 'obstacle', open: true }),
    ],
  });
  expect(reportOf(sourceOf(log)).sections.map(({ heading }) => heading)).toEqual([
    'Needs attention',
    'Notes',
    'Conditions',
    'Other issues',
    'Crew',
    'Minerals',
  ]);
  expect(titlesIn(log, 'Needs attention')).toEqual(['Rockfall', 'Guard', 'Dust', 'Light']);
  expect(titlesIn(log, 'Other issues')).toEqual(['Pump']);
});

test.each([
  [{ issues: [issue('Rockfall', { type: 'obstacle' })] }, '1 High issue', 'danger'],
  [{ issues: [issue('Guard', { open: true })] }, '1 safety violation · 1 still open', 'danger'],
  [{ issues: [issue('Light', { type: 'other', severity: 'low', open: true })] }, '1 issue still open', 'warning'],
  [{ earlierIssues: [earlierIssue('Guard')], unlistedOpenIssues: 2 }, '3 issues open from earlier shifts', 'danger'],
  [{ unfinishedRows: 1 }, 'No safety violations or High issues in the finished rows', 'neutral'],
  [{ earlierIssues: [earlierIssue('Guard', { fix: {} })] }, 'No safety violations or High issues', 'success'],
])('the first line is all-clear only when nothing needs attention: %#', (more, text, tone) => {
  expect(headlineOf(more)).toEqual({ text, tone });
});

test("the message, both PDFs and the spreadsheet say the same, on the mine's clock", async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const photo = file('photo', { takenAt: '2027-01-06T01:14:00+05:30' });
  const source = sourceOf(
    shiftLog({
      filedBy: 'Sam Okoro',
      utcOffsetMinutes: 330,
      crew: [person('John Banda'), person('John Banda', { role: 'Fitter' })],
      issues: [issue('Rockfall', { time: '01:12', open: true, actionTaken: 'Crew withdrawn', attachments: [photo] })],
      earlierIssues: [earlierIssue('Phone is dead'), earlierIssue('No guard', { fix: { actionTaken: 'Bolted on' } })],
    }),
  );
  const mail = await mailOf(source, { urls: new Map([[photo.id, 'https://logs.mine.example/links/a']]) });
  const pdfs = [await pdfText(mail.attachments[0].content), reportPage(reportOf(source), new Map())];
  const sheets = JSON.stringify(await sheetRows(mail.attachments[1].content));
  const everywhere = ['Sam Okoro (sam@mine.example)', 'Crew withdrawn', 'Phone is dead', 'Bolted on', 'Fan 3', 'Damp'];

  for (const text of [mail.text, mail.html, ...pdfs, sheets]) {
    for (const words of everywhere) expect(text).toContain(words);
    expect(text).toMatch(/Rockfall/);
    expect(text).toMatch(/still open/i);
  }
  for (const text of [mail.text, mail.html, ...pdfs]) {
    for (const words of ['At 01:12', 'taken Wed 6 Jan 2027, 01:14', 'Wed 6 Jan 2027, 12:11 (UTC+5:30)'])
      expect(text).toContain(words);
  }
  for (const text of [...pdfs, sheets]) expect(text).toMatch(/John Banda \(Driller\)[^]*John Banda \(Fitter\)/);
  expect(sheets).toContain('"Submitted (UTC+5:30)","2027-01-06T12:1');
  expect(mail.text).toContain('until Wed 13 Jan 2027, 12:30 (UTC+5:30)');
});

test('a file that is to follow is said to be, and is not taken for lost', async () => {
  const video = file('video');
  const source = sourceOf(shiftLog({ issues: [issue('Guard', { attachments: [video] })] }), { toFollow: [video.id] });
  const mail = await mailOf(source, { urls: new Map([[video.id, 'https://logs.mine.example/links/a']]) });
  expect(mail.text).toContain('Video 1 (to follow): https://logs.mine.example/links/a');
  expect(mail.text).not.toContain('work until');
  expect(await pdfText(mail.attachments[0].content)).toContain('To follow, by the link in the email: Video 1.');
});

test("reports use the app's colours", () => {
  expect(TONES).toEqual(DAY.tones);
  expect(INK).toEqual({ text: DAY.text, faint: DAY.secondary, rule: DAY.hairline, tint: DAY.page, band: DAY.band });
});

test('hours add the rounded rows, and a split shift is one person', () => {
  const first = person('Ana', { start: '06:00', end: '10:07', breakMinutes: 0 });
  const log = shiftLog({ crew: [first, { ...first, start: '12:00', end: '16:07' }] });
  expect(sectionNamed(log, 'Crew').table.totals[0].at(-1)).toBe('8.00');
  expect(reportOf(sourceOf(log)).figures).toContainEqual({ label: 'People', value: '1' });
});

test('mineral totals are exact, per mineral and unit, and only where rows are added up', () => {
  const minerals = [mineral('Gold', 0.1), mineral('GOLD', 0.2), mineral('Gold', 5, 'm3')];
  expect(sectionNamed(shiftLog({ minerals }), 'Minerals').table.totals).toEqual([['Total Gold', '0.3', 't']]);
  expect(sectionNamed(shiftLog({ crew: [person('Ana')] }), 'Crew').table.totals).toEqual([]);
});

test('only a draft is marked DRAFT, and it says what was left out', () => {
  expect(JSON.stringify(reportOf(sourceOf(shiftLog())))).not.toContain('DRAFT');
  expect(reportOf(sourceOf(shiftLog({ unfinishedRows: 2 }), { isDraft: true }))).toMatchObject({
    name: 'West-Portal_2027-01-05_Night_DRAFT',
    caption: expect.stringMatching(/^DRAFT/),
    banners: [{}, { text: expect.stringMatching(/^DRAFT/) }, { text: 'Left out: 2 unfinished rows.' }],
  });
});

test('every file of an issue is shown, named as being elsewhere, or stated as not sent', () => {
  const attachments = [file('photo', { omitted: true }), file(), file(), file('video')];
  const [shown] = sectionNamed(shiftLog({ issues: [issue('Guard', { attachments })] }), 'Needs attention').issues;
  expect(evidenceOf(shown, new Map([[attachments[1].id, 'uri']]), 'Linked')).toEqual({
    pictures: [{ caption: 'Photo 2', uri: 'uri' }],
    remarks: ['Linked: Photo 3, Video 1.', 'Sent without 1 file that could not be uploaded: Photo 1.'],
  });
});

test('of 2,000 photos, each issue shows its first, and no more are read than can be shown', async () => {
  const issues = Array.from({ length: 100 }, () => issue('Guard', { attachments: photosOf(20) }));
  const load = vi.fn(async () => 'x'.repeat(1000));
  const photos = await fitPhotos(reportOf(sourceOf(shiftLog({ issues }))), 100_500, load);
  expect([...photos.keys()]).toEqual(issues.map(({ attachments }) => attachments[0].id));
  expect(load.mock.calls.length).toBeLessThan(105);
});

test.each(['America/Los_Angeles', 'Pacific/Tongatapu', 'Europe/London'])(
  'in %s, on a night when clocks change, every report shows one date and 8.00 hours',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    for (const [date, inWords] of [
      ['2027-03-13', 'Sat 13 Mar 2027'],
      ['2027-10-30', 'Sat 30 Oct 2027'],
    ]) {
      const source = sourceOf(shiftLog({ date, submittedAt: undefined, crew: [person('Ana')] }));
      const mail = await mailOf(source);
      const [pdf, workbook] = mail.attachments;

      for (const text of [mail.text, await pdfText(pdf.content), reportPage(reportOf(source), new Map())]) {
        expect(new Set(text.match(/\w+ \d+ \w+ 2027/g))).toEqual(new Set([inWords]));
        expect(text).toContain('8.00');
      }
      for (const text of [mail.subject, pdf.filename, workbook.filename]) expect(text).toContain(date);
      expect((await sheetRows(workbook.content)).Crew[1].slice(5, 7)).toEqual([8, new Date(date)]);
    }
  },
);

test.each([
  ['../../etc/passwd', 'etc-passwd'],
  ['C:\\pit "2"?\r\n<b>', 'C-pit-2-b'],
  ['🔥 .. \u202e', 'Daily-log'],
  ['Jose\u0301 北矿 منجم', 'José-北矿-منجم'],
  ['𠀀'.repeat(80), '𠀀'.repeat(50)],
])('the site %j makes a safe file name', (site, start) => {
  expect(reportFileName(sourceOf(shiftLog({ site })), 'pdf')).toBe(`${start}_2027-01-05_Night.pdf`);
});

test("markup stays text everywhere in the message and the phone's printed pages", async () => {
  const text = '"><script>x</script>';
  const log = shiftLog({
    site: text,
    notes: text,
    conditions: text,
    crew: [person(text, { role: text })],
    minerals: [mineral(text, 1)],
    issues: [issue(text, { description: text, actionTaken: text })],
    earlierIssues: [earlierIssue(text, { description: text, fix: { actionTaken: text } })],
    filedBy: text,
  });
  const source = sourceOf(log, {
    companyName: text,
    filedBy: text,
    corrects: { earlier: shiftLog({ filedBy: text }) },
  });
  for (const page of [
    (await mailOf(source)).html,
    reportPage(reportOf(source), new Map()),
    sheetsPage(text, sheetsOf(source)),
  ]) {
    expect(page).not.toContain('<script');
    expect(page).toContain('&#60;script&#62;');
  }
});
