import { afterEach, expect, test, vi } from 'vitest';

import { contentsOf } from '../../server/mail/contents';
import { defaultSubject } from '../../src/rules/email/email';
import { reportOf } from '../../src/rules/report/content';
import { reportFileName } from '../../src/rules/report/fileName';
import { evidenceOf, fitPhotos } from '../../src/rules/report/photos';
import { sheetsOf } from '../../src/rules/report/sheets';
import { reportPage, sheetsPage } from '../../src/services/export/printPages';
import { pdfText, sheetRows } from '../support/readReports';
import { file, issue, mineral, person, shiftLog, sourceOf } from '../support/reportSamples';

afterEach(() => vi.unstubAllEnvs());

const sectionNamed = (log, heading) => reportOf(sourceOf(log)).sections.find((section) => section.heading === heading);
const photosOf = (count) => Array.from({ length: count }, () => file());

test('violations come first, the gravest at the top', () => {
  const issues = [issue('Rock', { type: 'obstacle' }), issue('Dust', { severity: 'low' }), issue('Guard')];
  const { sections } = reportOf(sourceOf(shiftLog({ issues })));
  expect(sections[0]).toMatchObject({ heading: 'Safety violations', issues: [{ title: 'Guard' }, { title: 'Dust' }] });
  expect(sections[3]).toMatchObject({ heading: 'Other issues', issues: [{ title: 'Rock' }] });
});

test('hours add the rounded rows, and a split shift is one person', () => {
  const first = person('Ana', { start: '06:00', end: '10:07', breakMinutes: 0 });
  const log = shiftLog({ crew: [first, { ...first, start: '12:00', end: '16:07' }] });
  expect(sectionNamed(log, 'Crew').table.totals[0].at(-1)).toBe('8.00');
  expect(reportOf(sourceOf(log)).figures).toContainEqual({ label: 'People', value: '1' });
});

test('mineral totals are exact, per mineral and unit', () => {
  const minerals = [mineral('Gold', 0.1), mineral('GOLD', 0.2), mineral('Gold', 5, 'm3')];
  expect(sectionNamed(shiftLog({ minerals }), 'Minerals').table.totals).toEqual([
    ['Total Gold', '0.3', 't'],
    ['Total Gold', '5', 'm³'],
  ]);
});

test('only a draft is marked DRAFT, and it says what was left out', () => {
  expect(JSON.stringify(reportOf(sourceOf(shiftLog())))).not.toContain('DRAFT');
  expect(reportOf(sourceOf(shiftLog({ unfinishedRows: 2 }), { isDraft: true }))).toMatchObject({
    name: 'West-Portal_2027-01-05_Night_DRAFT',
    caption: expect.stringMatching(/^DRAFT/),
    warnings: [expect.stringMatching(/^DRAFT/), 'Left out: 2 unfinished rows.'],
  });
});

test('every file of an issue is shown, named as being elsewhere, or stated as not sent', () => {
  const attachments = [file('photo', { omitted: true }), file(), file(), file('video')];
  const [shown] = reportOf(sourceOf(shiftLog({ issues: [issue('Guard', { attachments })] }))).issues;
  expect(evidenceOf(shown, new Map([[attachments[1].id, 'uri']]), 'Linked')).toEqual({
    pictures: [{ label: 'Photo 2', uri: 'uri' }],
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
      const source = sourceOf(shiftLog({ date, crew: [person('Ana')] }));
      const links = { urls: new Map(), expiresAt: new Date() };
      const options = { subject: defaultSubject(source.log), attachFiles: true };
      const mail = await contentsOf(source, options, { links, date: new Date() });
      const [pdf, workbook] = mail.attachments;

      for (const text of [mail.text, await pdfText(pdf.content), reportPage(reportOf(source), new Map())]) {
        expect(new Set(text.match(/\w+ \d+ \w+ 2027/g))).toEqual(new Set([inWords]));
        expect(text).toContain('8.00');
      }
      for (const text of [mail.subject, pdf.filename, workbook.filename]) expect(text).toContain(date);
      expect((await sheetRows(workbook.content)).Crew[1].slice(5, 7)).toEqual([8, date]);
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

test("markup stays text everywhere in the phone's printed pages", () => {
  const text = '"><script>x</script>';
  const log = shiftLog({
    site: text,
    notes: text,
    conditions: text,
    crew: [person(text, { role: text })],
    minerals: [mineral(text, 1)],
    issues: [issue(text, { description: text })],
  });
  const source = sourceOf(log, { companyName: text, filedBy: text });
  for (const page of [reportPage(reportOf(source), new Map()), sheetsPage(text, sheetsOf(source))]) {
    expect(page).not.toContain('<script');
    expect(page).toContain('&#60;script&#62;');
  }
});
