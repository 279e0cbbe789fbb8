import { simpleParser } from 'mailparser';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { pdfText, sheetRows } from '../support/readReports';
import { file, HOSTILE_TEXTS, issue, shiftLog } from '../support/reportSamples';
import { attachmentNamed, linksIn } from '../support/smtpInbox';
import { emailOf, OFFICE, openMailRoom, photoBytes, refusalIn } from './mailRoom';

test('the office gets the PDF, the spreadsheet and the links, violations first', async () => {
  const { inbox, sam, submit, withEvidence, post } = await openMailRoom();
  await sam.call('PATCH', '/me', { companyName: 'Tarkwa Hills Mining' });
  const log = await withEvidence(['photo', await photoBytes()], ['audio', 'sound', 'audio/mp4']);
  log.issues.unshift(issue('Pump is leaking', { type: 'equipment' }));
  const email = emailOf(await submit(log));

  expect((await post(email)).json()).toEqual({ id: email.id, delivery: 'smtp', rejected: [] });
  const [message] = inbox.messages;
  expect(message).toMatchObject({
    subject: email.subject,
    deliveredTo: [OFFICE],
    from: { value: [{ address: 'logs@mine.example' }] },
    replyTo: { text: 'sam@mine.example' },
  });
  expect(message.text).toMatch(
    /^1 safety violation · 1 other High issue\n[^]*Total hours: 14.75[^]*Guard is off\n[^]*Pump is leaking/,
  );
  expect(message.text).toContain('until Wed 13 Jan 2027, 07:00 (UTC)');
  expect(linksIn(message)).toHaveLength(2);
  for (const link of linksIn(message)) expect(message.html).toContain(`href="${link}"`);
  expect(message.attachments.map(({ filename }) => filename)).toEqual([
    'West-Portal_2027-01-05_Night.pdf',
    'West-Portal_2027-01-05_Night.xlsx',
  ]);

  const pdf = attachmentNamed(message, '.pdf').content;
  expect(await pdfText(pdf)).toMatch(/^Tarkwa Hills Mining .* sam@mine.example .* only linked in the email: Audio 1\./);
  expect(pdf.toString('latin1')).toMatch(/\/Width 1200\s*\/Height 900/);
  expect((await sheetRows(attachmentNamed(message, '.xlsx').content)).Crew).toHaveLength(3);
});

test('with the toggle off, the PDF still goes', async () => {
  const { inbox, submit, post } = await openMailRoom();
  await post(emailOf(await submit(), { attachFiles: false }));
  expect(inbox.messages[0].attachments.map(({ contentType }) => contentType)).toEqual(['application/pdf']);
});

test('without SMTP_URL the message is written to the mail folder, and the reply says so', async () => {
  const { server, submit, post } = await openMailRoom({ env: { SMTP_URL: '', MAIL_FROM: '' } });
  const email = emailOf(await submit());
  expect((await post(email)).json().delivery).toBe('folder');

  const folder = join(server.settings.dataDir, 'mail');
  const names = readdirSync(folder);
  expect(names).toEqual([expect.stringMatching(/^\w+\.eml$/)]);
  expect(await simpleParser(readFileSync(join(folder, names[0])))).toMatchObject({ subject: email.subject });
});

test("a draft is marked DRAFT, and leaves the server's copy alone", async () => {
  const { inbox, sam, submit, post } = await openMailRoom();
  const log = await submit();
  const draft = { ...log, revision: 2, submittedAt: undefined, notes: 'Second thoughts', unfinishedRows: 1 };
  await post(emailOf(log, { draft }));

  expect(inbox.messages[0].subject).toBe('DRAFT: Daily log – West Portal – 2027-01-05');
  expect(inbox.messages[0].text).toContain('DRAFT');
  const text = await pdfText(attachmentNamed(inbox.messages[0], 'DRAFT.pdf').content);
  expect(text).toMatch(/DRAFT.*1 unfinished row.*Revision 2.*Second thoughts/);
  expect((await sam.call('GET', `/logs/${log.id}`)).json()).toMatchObject({ revision: 1, notes: log.notes });
});

test('an empty draft that the server has never seen can be emailed', async () => {
  const { inbox, sam, post } = await openMailRoom();
  const draft = shiftLog({ site: '', crew: [], minerals: [], issues: [], submittedAt: undefined });
  expect((await post(emailOf(draft, { draft }))).statusCode).toBe(200);
  expect(inbox.messages[0].text).toMatch(/^No safety violations/);
  expect((await sam.call('GET', '/logs')).json().logs).toEqual([]);
});

test("a draft's files must be uploaded first, or be stated as left out", async () => {
  const { inbox, post } = await openMailRoom();
  const photo = file();
  const draft = shiftLog({ issues: [issue('Guard is off', { attachments: [photo] })] });
  const email = emailOf(draft, { draft });
  const reply = await post(email);
  expect(refusalIn(reply)).toEqual([422, 'media_missing']);
  expect(reply.json().error.attachmentIds).toEqual([photo.id]);

  photo.omitted = true;
  expect((await post(email)).statusCode).toBe(200);
  expect(inbox.messages).toMatchObject([{ text: expect.stringContaining('Sent without 1 file') }]);
});

test('a submitted file that the server has lost is stated, and the rest goes', async () => {
  const { inbox, server, submit, withEvidence, post } = await openMailRoom();
  const log = await submit(await withEvidence(['photo', await photoBytes()]));
  rmSync(join(server.settings.dataDir, 'media'), { recursive: true });
  expect((await post(emailOf(log))).statusCode).toBe(200);
  expect(inbox.messages[0].text).toContain('Photo 1 is no longer on the server');
});

test('what is no readable photo is only linked', async () => {
  const { inbox, submit, withEvidence, post } = await openMailRoom();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
  const log = await withEvidence(['photo', 'not a picture'], ['photo', drawing], ['photo', await photoBytes()]);
  await post(emailOf(await submit(log)));
  expect(await pdfText(inbox.messages[0].attachments[0].content)).toContain('in the email: Photo 1, Photo 2.');
  expect(linksIn(inbox.messages[0])).toHaveLength(3);
});

test('a message stays under 15 MB when its photos are far more than that', async () => {
  const { inbox, submit, withEvidence, post } = await openMailRoom();
  const raw = { width: 1200, height: 1200, channels: 3 };
  const noise = () => sharp(randomBytes(1200 * 1200 * 3), { raw }).jpeg({ quality: 95 });
  const uploads = await Promise.all(Array.from({ length: 16 }, async () => ['photo', await noise().toBuffer()]));
  await post(emailOf(await submit(await withEvidence(...uploads))));

  const [message] = inbox.messages;
  expect(message.sizeBytes).toBeGreaterThan(8_000_000);
  expect(message.sizeBytes).toBeLessThan(15_000_000);
  expect(linksIn(message)).toHaveLength(16);
  expect(await pdfText(message.attachments[0].content)).toMatch(/only linked in the email: .*Photo 16\./);
});

test.each([...HOSTILE_TEXTS, '=?utf-8?q?Other_words?='])('%s stays text in headers and body', async (text) => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit(shiftLog({ site: text, issues: [issue(text, { description: text })] }));
  await post(emailOf(log, { subject: `${text}\r\nBcc: thief@else.example` }));

  const [message] = inbox.messages;
  expect(message.subject).toBe(`${text} Bcc: thief@else.example`);
  expect(message.deliveredTo).toEqual([OFFICE]);
  expect(message.text).toContain(`Site: ${text}`);
  expect(message.html).not.toContain('<b>');
  for (const { filename } of message.attachments) expect(filename).toMatch(/^[\w-]+\.(pdf|xlsx)$/);
});

test('a site in another script names the files', async () => {
  const { inbox, submit, post } = await openMailRoom();
  await post(emailOf(await submit(shiftLog({ site: '北矿 Шахта' })), { subject: '北矿 Шахта' }));
  expect(inbox.messages[0].subject).toBe('北矿 Шахта');
  expect(inbox.messages[0].attachments[0].filename).toBe('北矿-Шахта_2027-01-05_Night.pdf');
});

test.each([
  ['recipients', { recipients: [] }],
  ['recipients', { recipients: ['a@b.example\r\nBcc: c@d.example'] }],
  ['recipients', { recipients: Array.from({ length: 21 }, (_, n) => `p${n}@mine.example`) }],
  ['subject', { subject: ' ' }],
  ['draft.id', { draft: shiftLog() }],
])('a bad request is refused, naming %s', async (field, fault) => {
  const { inbox, submit, post } = await openMailRoom();
  const reply = await post(emailOf(await submit(), fault));
  expect(refusalIn(reply)).toEqual([422, 'invalid']);
  expect(reply.json().error.message).toContain(field);
  expect(inbox.messages).toEqual([]);
});

test('an unknown, deleted or oversized log is refused', async () => {
  const { inbox, sam, submit, post } = await openMailRoom();
  expect(refusalIn(await post(emailOf(shiftLog())))).toEqual([404, 'not_found']);

  const log = await submit();
  await sam.call('DELETE', `/logs/${log.id}`);
  expect(refusalIn(await post(emailOf(log)))).toEqual([409, 'deleted']);
  expect(refusalIn(await post(emailOf(log, { draft: log })))).toEqual([409, 'deleted']);

  const long = 'w'.repeat(9000);
  const draft = shiftLog({ issues: Array.from({ length: 100 }, () => issue(long, { description: long })) });
  expect(refusalIn(await post(emailOf(draft, { draft })))).toEqual([413, 'too_large']);
  expect(inbox.messages).toEqual([]);
});

test("one account cannot email another's log or files, nor detect its emails", async () => {
  const { inbox, server, submit, withEvidence, post } = await openMailRoom();
  const log = await submit(await withEvidence(['photo', await photoBytes()]));
  const email = emailOf(log);
  await post(email);
  const other = await server.addAccount();

  expect(refusalIn(await server.app.inject({ method: 'POST', url: '/email', payload: email }))[0]).toBe(401);
  expect(refusalIn(await post(email, other))).toEqual([404, 'not_found']);
  expect(refusalIn(await post({ ...email, draft: log }, other))).toEqual([422, 'media_missing']);
  expect((await post({ ...email, draft: { ...log, issues: [] } }, other)).statusCode).toBe(200);
  expect(new Set(inbox.messages.map(({ messageId }) => messageId)).size).toBe(2);
});
