import sharp from 'sharp';
import { Tinypool } from 'tinypool';
import { expect, onTestFinished, test, vi } from 'vitest';

import { pdfText } from '../support/readReports';
import { linksIn } from '../support/smtpInbox';
import { emailOf, openMailRoom, photoBytes } from './mailRoom';

function watchWorkers() {
  const run = vi.spyOn(Tinypool.prototype, 'run');
  onTestFinished(() => run.mockRestore());
  return run;
}

test('the retries of an outage send the report that was made for the first try', async () => {
  const { inbox, clock, submit, withEvidence, post, follow } = await openMailRoom();
  const email = emailOf(await submit(await withEvidence(['photo', await photoBytes()])));
  inbox.refuse.sender = 451;
  for (let tries = 0; tries < 3; tries++, clock.time += 60_000) expect((await post(email)).statusCode).toBe(503);
  inbox.refuse.sender = 0;

  expect((await post(email)).statusCode).toBe(200);
  const [message] = inbox.messages;
  expect(message.date).toEqual(new Date('2027-01-06T07:03:00Z'));
  expect(message.attachments[0].content.toString('latin1')).toMatch(/CreationDate ?\(D:20270106070000/);
  expect((await follow(linksIn(message)[0])).statusCode).toBe(200);
});

test('a report is made again when what it shows has changed since the last try', async () => {
  const { inbox, sam, submit, post } = await openMailRoom();
  const email = emailOf(await submit());
  inbox.refuse.sender = 451;
  await post(email);
  inbox.refuse.sender = 0;
  await sam.call('PATCH', '/me', { companyName: 'Tarkwa Hills Mining' });
  await post(email);
  expect(await pdfText(inbox.messages[0].attachments[0].content)).toMatch(/^Tarkwa Hills Mining/);
});

test('many emails at once all go, made by two workers', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit();
  const run = watchWorkers();
  await Promise.all(Array.from({ length: 12 }, () => post(emailOf(log))));
  expect(inbox.messages).toHaveLength(12);
  expect(run.mock.contexts[0].threads).toHaveLength(2);
});

test('workers that die cost the emails in hand and in line one try, and the server nothing', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit();
  const emails = Array.from({ length: 5 }, () => emailOf(log));
  const run = watchWorkers();
  const replies = Promise.all(emails.map((email) => post(email)));
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(emails.length), { timeout: 30_000, interval: 1 });
  for (const { threadId: pid } of run.mock.contexts[0].threads) process.kill(pid, 'SIGKILL');
  expect((await replies).map(({ statusCode }) => statusCode)).toContain(503);

  for (const email of emails) expect((await post(email)).statusCode).toBe(200);
  expect(inbox.messages).toHaveLength(emails.length);
});

test('a picture of very many pixels is only linked', async () => {
  const { inbox, submit, withEvidence, post } = await openMailRoom();
  const huge = await sharp({ create: { width: 6000, height: 6000, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await post(emailOf(await submit(await withEvidence(['photo', huge], ['photo', await photoBytes()]))));
  expect(await pdfText(inbox.messages[0].attachments[0].content)).toContain('only linked in the email: Photo 1.');
  expect(linksIn(inbox.messages[0])).toHaveLength(2);
});
