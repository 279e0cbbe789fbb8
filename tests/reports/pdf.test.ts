import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';

import { pdfOf } from '../../server/reports/pdf';
import { makeReportFiles } from '../../server/reports/reportFiles';
import { reportOf } from '../../src/rules/report/content';
import { SEEDED } from '../rules/support';
import { mailOf } from '../support/mailContents';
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

const pdfOfLog = (log, more) => pdfOf(reportOf(sourceOf(log, more)), new Map(), new Date(0)).bytes;

const NAME_BY_FONT = {
  NotoSansArabic: 'عائشہ بٹ',
  NotoSansDevanagari: 'राजेश श्रीवास्तव',
  NotoSansBengali: 'সৌমিত্র চট্টোপাধ্যায়',
  NotoSansGurmukhi: 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ',
  NotoSansGujarati: 'હર્ષદ પટેલ',
  NotoSansOriya: 'ପ୍ରଦୀପ ମହାନ୍ତି',
  NotoSansTamil: 'முருகன் செல்வம்',
  NotoSansTelugu: 'శ్రీనివాస్ రెడ్డి',
  NotoSansKannada: 'ಕೃಷ್ಣ ಗೌಡ',
  NotoSansMalayalam: 'ഉണ്ണികൃഷ്ണൻ',
  NotoSansSinhala: 'ප්‍රියන්ත පෙරේරා',
  NotoSansThai: 'สมชาย ศรีสุวรรณ์',
  NotoSansKhmer: 'សុខ ច័ន្ទត្រា',
  NotoSansMyanmar: 'အောင်ကျော်မြင့်',
  NotoSansEthiopic: 'ተስፋዬ ገብረ',
  NotoSansHans: '王小明 たなか',
  NotoSansKR: '김민준',
  NotoEmoji: '👷🏽‍♂️',
};

/** The runs of text on the first page, each with its left and right edge. */
async function runsOf(pdf) {
  const { items } = await (await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1)).getTextContent();
  return items.map(({ str, transform, width }) => ({ str, left: transform[4], right: transform[4] + width }));
}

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
    'Tarkwa Hills Mining Daily shift log 1 safety violation Site West Portal Date Tue 5 Jan 2027 Shift Night Revision 1',
    'Filed by sam@mine.example Submitted Wed 6 Jan 2027, 06:41',
    'Needs attention No barricade at the ore pass Safety violation · Severity: High Area taped off',
    'Notes Fan 3 restarted. Conditions Damp at the face Other issues Pump is leaking',
    'Ana Ruiz Driller 22:00 06:30 30 8.00',
    'Total hours 14.75',
    'Waste 96 m³ Total Gold ore 0.3 t Daily log',
  ];
  expect(await pdfText(pdfOfLog(shiftLog()))).toMatch(new RegExp(inOrder.join('.*')));
});

test('200 crew run over pages, each with the column names, the log and its number', async () => {
  const crew = crewOf(200);
  const pages = await pdfPages(pdfOfLog(shiftLog({ crew })));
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
    notes: 'ก'.repeat(1000),
    conditions: 'ക്ഷ'.repeat(400),
    crew: [person(name, { role: name })],
    issues: [issue(word, { description: word })],
  });
  const pdf = pdfOfLog(log, { companyName: name });
  expect((await pdfText(pdf)).match(/Q(?!uantity)/g)).toHaveLength(20_000);
  expect(await rightmostInk(pdf)).toBeLessThan(560);
});

test('text for thousands of pages is cut short, says so, and leaves the rest of the log whole', async () => {
  const issues = Array.from({ length: 100 }, (_, place) =>
    issue(`Fault ${place}`, { description: 'a\n'.repeat(3000) }),
  );
  const pages = await pdfPages(pdfOfLog(shiftLog({ issues })));
  expect(pages.length).toBeLessThan(600);
  expect(pages.join(' ')).toMatch(/Fault 99 .*Cut short here.* Fan 3 restarted.* Total hours 14.75/);
});

test('thousands of marks stacked on one letter cost no more than other text', async () => {
  const pdf = pdfOfLog(shiftLog({ notes: `a${'\u0301'.repeat(9999)}` }));
  expect(pdf.length).toBeLessThan(60_000);
  expect(await pdfText(pdf)).toContain('Total hours 14.75');
});

test('markup, formulas, paths, addresses and emoji stay text', async () => {
  const texts = [...HOSTILE_TEXTS, 'data:image/png;base64,AAAA', 'file:///no/such.png', '#panic("x") $a$ *b* = c'];
  const text = await pdfText(pdfOfLog(shiftLog({ issues: texts.map((title) => issue(title)) })));
  for (const typed of texts) expect(text).toContain(typed);
});

test('any text at all makes a PDF', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.nat(0x2fff).map((code) => String.fromCharCode(code)),
  );
  const crew = fc.sample(fc.string({ unit, maxLength: 40, size: 'max' }), SEEDED).map((name) => person(name));
  expect(await pdfText(pdfOfLog(shiftLog({ crew })))).toContain('Total hours 2400.00');
});

test('names in the main scripts read back as typed', async () => {
  const names = [...NAMES_IN_MANY_SCRIPTS.slice(0, -1), '김민준', 'たなか', 'ተስፋዬ', 'สมชาย'];
  const text = await pdfText(pdfOfLog(shiftLog({ crew: names.map((name) => person(name)) })));
  for (const name of names) expect(text).toContain(name);
});

test.each(Object.entries(NAME_BY_FONT))(
  '%s draws %s, plain and bold, and no letter is reported missing',
  (font, name) => {
    const report = reportOf(sourceOf(shiftLog({ site: name, crew: [person(name)] })));
    const { bytes, missing } = pdfOf(report, new Map(), new Date(0));
    expect(missing).toEqual([]);
    expect(Buffer.from(bytes).toString('latin1')).toContain(`+${font}`);
  },
);

test('a letter that no font has is reported in the message', async () => {
  expect((await mailOf(sourceOf(shiftLog()))).text).not.toContain('no font');
  const mail = await mailOf(sourceOf(shiftLog({ crew: [person('ꦗꦮ')] })));
  for (const body of [mail.text, mail.html]) expect(body).toMatch(/The PDF has no font for 2 letters.*: ꦗ ꦮ/);
});

test('a paragraph in Arabic or Hebrew starts at the right margin and runs left', async () => {
  const runs = await runsOf(pdfOfLog(shiftLog({ notes: 'نفق Alpha نفق Beta', conditions: 'שלום Gamma' })));
  const leftOf = (word) => runs.find(({ str }) => str.includes(word)).left;
  expect(leftOf('Beta')).toBeLessThan(leftOf('Alpha'));
  for (const word of ['Beta', 'Gamma']) expect(leftOf(word)).toBeGreaterThan(400);
});

test("a correction's cells run in their own direction, and keep long words to their column", async () => {
  const earlier = shiftLog({ notes: 'نفق Alpha نفق Beta', conditions: 'Dry' });
  const log = { ...earlier, notes: undefined, conditions: 'ก'.repeat(400) };
  const pdf = pdfOfLog(log, { corrects: { earlier } });
  const runs = await runsOf(pdf);
  const leftOf = (word) => runs.find(({ str }) => str.includes(word)).left;
  expect(leftOf('Beta')).toBeLessThan(leftOf('Alpha'));
  expect(await rightmostInk(pdf)).toBeLessThan(560);
});

test("one report's accented letters do not spoil the text of the next", async () => {
  pdfOfLog(shiftLog({ notes: 'Ž Ẍ Ĵ Ё Ќ Ά ĳ' }));
  expect(await pdfText(pdfOfLog(shiftLog({ notes: 'Z X J Е К Α j' })))).toContain('Z X J Е К Α j');
});

test('photos give way when a log of many different letters makes the fonts large', async () => {
  const letters = (from) => String.fromCodePoint(...Array.from({ length: 5000 }, (_, step) => from + step));
  const issues = [0, 1, 2, 3].map((part) => issue('Guard', { description: letters(0x4e00 + part * 5000) }));
  issues[0].attachments = Array.from({ length: 16 }, () => file());
  const raw = { width: 1000, height: 1000, channels: 3 };
  const folder = mkdtempSync(join(tmpdir(), 'report-photos-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const paths = new Map(issues[0].attachments.map(({ id }) => [id, join(folder, id)]));
  for (const path of paths.values()) await sharp(randomBytes(3e6), { raw }).jpeg({ quality: 70 }).toFile(path);

  const mail = await mailOf(sourceOf(shiftLog({ issues })), { paths });
  expect(mail.attachments[0].content.length).toBeLessThan(10_500_000);
  expect(await pdfText(mail.attachments[0].content)).toMatch(/only linked in the email: Photo \d+/);
});

test('words give way when they alone outgrow the room', async () => {
  const words = () => Array.from({ length: 1000 }, () => randomBytes(4).toString('hex')).join(' ');
  const source = sourceOf(
    shiftLog({ issues: Array.from({ length: 20 }, () => issue('Guard', { description: words() })) }),
  );
  const { pdf } = await makeReportFiles({ source, paths: new Map(), room: 150_000, madeAt: new Date(0) });
  expect(pdf.length).toBeLessThan(150_000);
  expect(await pdfText(pdf)).toMatch(/Cut short here.*Total hours 14.75/);
});
