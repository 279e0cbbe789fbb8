import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';

import { contentsOf } from '../../server/mail/contents';
import { lettersOf, reportFonts } from '../../server/reports/fonts';
import { pdfOf } from '../../server/reports/pdf';
import { typeset } from '../../server/reports/typeset';
import { reportOf } from '../../src/rules/report/content';
import { SEEDED } from '../rules/support';
import { pdfPages, pdfText } from '../support/readReports';
import {
  crewOf,
  file,
  HOSTILE_TEXTS,
  issue,
  NAMES_IN_MANY_SCRIPTS,
  person,
  shiftLog,
  sourceOf,
} from '../support/reportSamples';

const pdfOfLog = (log, more) => pdfOf(reportOf(sourceOf(log, more)), new Map(), new Date(0));
const piecesOf = (text, width = 500) => typeset(text, width).stack.map((line) => line.text.map((piece) => piece.text));

async function rightmostInk(pdf) {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  let rightmost = 0;
  for (let page = 1; page <= document.numPages; page++) {
    const { items } = await (await document.getPage(page)).getTextContent();
    for (const { str, transform, width } of items)
      if (str.trim()) rightmost = Math.max(rightmost, transform[4] + width);
  }
  return rightmost;
}

test('the PDF holds the whole log, violations first', async () => {
  const inOrder = [
    'Tarkwa Hills Mining Daily shift log Site West Portal Date Tue 5 Jan 2027 Shift Night Revision 1',
    'Filed by sam@mine.example',
    'Safety violations No barricade at the ore pass Safety violation · Severity: High Area taped off',
    'Ana Ruiz Driller 22:00 06:30 30 8.00',
    'Total hours 14.75',
    'Total Gold ore 0.3 t Total Waste 96 m³',
    'Other issues Pump is leaking',
    'Conditions Damp at the face Notes Fan 3 restarted',
  ];
  expect(await pdfText(await pdfOfLog(shiftLog()))).toMatch(new RegExp(inOrder.join('.*')));
});

test('200 crew run over pages, each with the column names, the log and its number', async () => {
  const crew = crewOf(200);
  const pages = await pdfPages(await pdfOfLog(shiftLog({ crew })));
  expect(pages.join(' ').match(/Miner \d+ Ruiz(?= Driller 22:00 06:30 30 8.00)/g)).toEqual(
    crew.map(({ name }) => name),
  );
  expect(pages.join(' ')).toContain('Total hours 1600.00');
  pages.forEach((page, place) => {
    if (page.includes('Miner ')) expect(page).toContain('Name Role Start End Break (min) Hours');
    expect(page).toContain(`Tue 5 Jan 2027 · Night shift · West Portal Page ${place + 1} of ${pages.length}`);
  });
});

test('a 10,000-character word is all there, inside the margins', async () => {
  const word = 'Q'.repeat(10_000);
  const name = 'W'.repeat(80);
  const log = shiftLog({
    site: name,
    crew: [person(name, { role: name })],
    issues: [issue(word, { description: word })],
  });
  const pdf = await pdfOfLog(log, { companyName: name });
  expect((await pdfText(pdf)).match(/Q(?!uantity)/g)).toHaveLength(20_000);
  expect(await rightmostInk(pdf)).toBeLessThan(560);
});

test('text for thousands of pages is cut short, says so, and leaves the rest of the log whole', async () => {
  const issues = Array.from({ length: 100 }, (_, place) =>
    issue(`Fault ${place}`, { description: 'a\n'.repeat(3000) }),
  );
  const pages = await pdfPages(await pdfOfLog(shiftLog({ issues })));
  expect(pages.length).toBeLessThan(600);
  expect(pages.join(' ')).toMatch(/Fault 99 .*Cut short here.* Total hours 14.75 .* Fan 3 restarted/);
});

test('markup, formulas, paths, addresses and emoji stay text', async () => {
  const texts = [...HOSTILE_TEXTS, 'data:image/png;base64,AAAA', 'file:///no/such.png'];
  const text = await pdfText(await pdfOfLog(shiftLog({ issues: texts.map((title) => issue(title)) })));
  for (const typed of texts) expect(text).toContain(typed);
});

test('any text at all makes a PDF', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.nat(0x2fff).map((code) => String.fromCharCode(code)),
  );
  const crew = fc.sample(fc.string({ unit, maxLength: 40, size: 'max' }), SEEDED).map((name) => person(name));
  expect(await pdfText(await pdfOfLog(shiftLog({ crew })))).toContain('Total hours 2400.00');
});

test('every letter of every script has a glyph, and reads back', async () => {
  for (const weight of ['normal', 'bold']) {
    for (const { text, family } of lettersOf(`${NAMES_IN_MANY_SCRIPTS.join()}m³🔥`, weight)) {
      expect(text).not.toBe('\ufffd');
      expect(
        reportFonts()
          [family][weight].layout(text)
          .glyphs.map(({ id }) => id),
      ).not.toContain(0);
    }
  }
  const text = await pdfText(await pdfOfLog(shiftLog({ crew: NAMES_IN_MANY_SCRIPTS.map((name) => person(name)) })));
  for (const name of NAMES_IN_MANY_SCRIPTS.slice(0, -1)) expect(text).toContain(name);
  expect(text).toContain('محمد');
});

test('Arabic words are joined and run from right to left, and numbers do not', async () => {
  const pdf = await pdfOfLog(shiftLog({ notes: 'محمد عبد الله' }));
  // The reader puts letters back in the order typed, judging by where they stand.
  expect(await pdfText(pdf)).toContain('Notes محمد عبد');
  expect(piecesOf('Ask عبد الله now')).toEqual([['Ask ', 'عبد الله', ' now']]);
  expect(piecesOf('نفق (٤٢) 17')).toEqual([['17', ' ', '(', '٤', '٢', ')', 'نفق ']]);
  expect(piecesOf('محمد عبد الله', 50)).toEqual([['محمد عبد '], ['الله']]);

  const glyphsOf = (word) =>
    reportFonts()
      .text.normal.layout(word)
      .glyphs.map(({ id }) => id);
  expect(glyphsOf('محمد')).not.toContain(glyphsOf('ح')[0]);
});

test("one report's accented letters do not spoil the text of the next", async () => {
  await pdfOfLog(shiftLog({ notes: 'Ž Ẍ Ĵ Ё Ќ Ά ĳ' }));
  expect(await pdfText(await pdfOfLog(shiftLog({ notes: 'Z X J Е К Α j' })))).toContain('Z X J Е К Α j');
});

test('photos give way when a log of many different letters makes the fonts large', async () => {
  const letters = (from) => String.fromCodePoint(...Array.from({ length: 5000 }, (_, step) => from + step));
  const issues = [0, 1, 2, 3].map((part) => issue('Guard', { description: letters(0x4e00 + part * 5000) }));
  issues[0].attachments = Array.from({ length: 16 }, () => file());
  const raw = { width: 1000, height: 1000, channels: 3 };
  const loadPhoto = async () =>
    `data:image/jpeg;base64,${(await sharp(randomBytes(3e6), { raw }).jpeg({ quality: 70 }).toBuffer()).toString('base64')}`;
  const makings = { links: { urls: new Map(), expiresAt: new Date(0) }, loadPhoto, date: new Date(0) };

  const mail = await contentsOf(sourceOf(shiftLog({ issues })), { subject: 'Log', attachFiles: true }, makings);
  expect(mail.attachments[0].content.length).toBeLessThan(10_500_000);
  expect(await pdfText(mail.attachments[0].content)).toMatch(/only linked in the email: Photo \d+/);
});
