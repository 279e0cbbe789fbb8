import { Piscina } from 'piscina';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { pdfText } from '../support/readReports';
import { linksIn } from '../support/smtpInbox';
import { emailOf, openMailRoom, photoBytes } from './mailRoom';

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

test('many emails at once all go, made on two threads', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit();
  const run = vi.spyOn(Piscina.prototype, 'run');
  onTestFinished(() => run.mockRestore());
  await Promise.all(Array.from({ length: 12 }, () => post(emailOf(log))));
  expect(inbox.messages).toHaveLength(12);
  expect(run.mock.contexts[0].threads).toHaveLength(2);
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
