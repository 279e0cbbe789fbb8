import { randomBytes } from 'node:crypto';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { pdfText } from '../../tests/support/readReports';
import { attachmentNamed, linksIn } from '../../tests/support/smtpInbox';
import { openFromMore } from '../home/steps';
import { accessibilityFaults } from '../support/accessibility';
import { eventually, textOf } from '../support/fixtures';
import {
  addIssue,
  attachPhoto,
  button,
  dialog,
  field,
  goBack,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { isLogWrite, logsOnServer, OFFICE, outboxEmptied, outboxItem, statusOf, test } from './steps';

const SITE = 'North Pit';
const WEAK_BYTES_PER_SECOND = 200_000 / 8;
const WINDOW_MS = 90_000;
const TO_FOLLOW = 'Office emailed, 1 video to follow';

/** The browser's own throttle, which paces an upload's progress as a weak link does. */
async function signalOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  return (strength: 'none' | 'weak' | 'good') =>
    session.send('Network.emulateNetworkConditions', {
      offline: strength === 'none',
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: strength === 'weak' ? WEAK_BYTES_PER_SECOND : -1,
    });
}

/** A violation with a 9 MB clip, then a photo. Gives the clip's bytes. */
async function fileViolation(page: Page) {
  const clip = randomBytes(9_000_000);
  await writeLog(page, { site: SITE, date: '2027-01-05', shift: 'Day' });
  const issue = await addIssue(page, 'Guard missing');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(issue, 'Video').click()]);
  await chooser.setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer: clip });
  await button(issue, /^Play Video 1/).waitFor();
  await attachPhoto(page, issue);
  await submitLog(page);
  return clip;
}

const bytesAt = async (link: string) => Buffer.from(await (await fetch(link)).arrayBuffer());

test('the office has the email in the first weak window, and the video by its link later', async ({
  newPhone,
  proxy,
  account,
  inbox,
}) => {
  await account.call('PATCH', '/me', { defaultRecipients: [OFFICE] });
  const { page, context } = await newPhone({ url: proxy.url });
  const setSignal = await signalOf(page);
  await setSignal('none');
  const clip = await fileViolation(page);

  await setSignal('weak');
  await expect.poll(() => inbox.messages, { timeout: WINDOW_MS }).toHaveLength(1);
  await statusOf(page, SITE).toMatch(new RegExp(`Queued[^]*${TO_FOLLOW}`, 'i'));
  expect(proxy.calls.filter(isLogWrite)).toEqual([]);
  const [message] = inbox.messages;
  expect(message.subject).toBe('Daily log – North Pit – 2027-01-05');
  expect(await pdfText(attachmentNamed(message, '.pdf').content)).toMatch(/^(?![^]*DRAFT)[^]*To follow/);
  const [videoLink, photoLink] = linksIn(message);
  expect((await fetch(photoLink)).headers.get('content-type')).toBe('image/jpeg');

  await setSignal('none');
  expect(await accessibilityFaults(page, 'Logs with a video to follow')).toEqual([]);
  await openFromMore(page, 'Outbox');
  await textOf(outboxItem(page, 'Log', SITE)).toMatch(new RegExp(`${TO_FOLLOW}[^]*needs about [5-8] min`));
  await button(page, 'Send now').click();
  await words(page, /^Still no connection/).waitFor();
  expect(await accessibilityFaults(page, 'Outbox with a video to follow')).toEqual([]);

  const office = await context.newPage();
  await office.goto(videoLink);
  await textOf(office.getByRole('main')).toMatch(/This video is to follow[^]*North Pit · Tue 5 Jan 2027 · Day shift/);
  expect(await accessibilityFaults(office, 'Link to follow')).toEqual([]);
  await office.close();

  await setSignal('good');
  await eventually(() => words(page, /^Still no connection/).count()).toBe(0);
  await outboxEmptied(page);
  expect((await bytesAt(videoLink)).equals(clip)).toBe(true);
  expect([await logsOnServer(account), inbox.messages.length]).toMatchObject([[{ site: SITE, revision: 1 }], 1]);
}, 240_000);

test('a log whose video a proxy refuses offers an email, which goes ahead and is no draft', async ({
  phone: { page },
  proxy,
  inbox,
}) => {
  const tooLarge = { kind: 'answer', status: 413, headers: {}, body: '<h1>413 Request Entity Too Large</h1>' } as const;
  proxy.sabotage(({ body }) => (body.length > 2 ** 20 ? tooLarge : undefined));
  const clip = await fileViolation(page);
  await button(page, '1 submission failed — tap to fix').click();
  await textOf(outboxItem(page, 'Log', SITE)).toContain('too large for a proxy');
  expect(await accessibilityFaults(page, 'Outbox offering an email')).toEqual([]);

  await button(page, 'Email the office now').click();
  const sheet = dialog(page, 'Email this log');
  await field(sheet, 'Recipients').fill(OFFICE);
  expect(await sheet.innerText()).not.toContain('DRAFT');
  await button(sheet, 'Send email').click();
  await eventually(() => inbox.messages).toMatchObject([{ subject: 'Daily log – North Pit – 2027-01-05' }]);
  await goBack(page);
  await textOf(outboxItem(page, 'Log', SITE)).toContain(TO_FOLLOW);

  proxy.mend();
  await button(page, 'Retry').click();
  await outboxEmptied(page);
  expect((await bytesAt(linksIn(inbox.messages[0])[0])).equals(clip)).toBe(true);
});

test('settings that have not gone show in the strip and the Outbox, and at sign-out', async ({ phone }) => {
  const { page } = phone;
  await phone.goOffline();
  await openFromMore(page, 'Settings');
  await field(page, 'Company name').fill('Harmattan Gold');
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await button(dialog(page, 'Changes to settings have not gone yet'), 'Stay signed in').click();
  await goBack(page);
  await tab(page, 'Logs').click();
  await button(page, 'Offline — changes to settings waiting').click();
  await words(page, 'Changes to settings have not gone yet').waitFor();

  await phone.goOnline();
  await outboxEmptied(page);
});
