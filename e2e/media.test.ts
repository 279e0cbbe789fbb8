import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';

import { accessibilityFaults } from './support/accessibility';
import { withGps } from './support/cameraPhoto';
import { eventually, test, textOf } from './support/fixtures';
import {
  addIssue,
  attachAudio,
  attachPhoto,
  button,
  dialog,
  field,
  logRow,
  newLog,
  openLog,
  submitLog,
  tab,
  takePhoto,
  words,
} from './support/screens';
import { mediaOnServer } from './support/serverMedia';

const SITE = 'North Decline';

async function beginIssue(page: Page) {
  await newLog(page, { site: SITE });
  return addIssue(page, 'Guard missing');
}

async function submitAndWait(page: Page) {
  await submitLog(page);
  await textOf(logRow(page, SITE)).toContain('Submitted');
}

async function openIssues(page: Page) {
  await openLog(page, SITE);
  await tab(page, 'Issues').click();
}

async function chooseFile(page: Page, control: Locator, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name: 'chosen', mimeType, buffer });
}

/** A second or so from the browser's fake camera. */
async function sampleVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const recorder = new MediaRecorder(stream, { mimeType: 'video/webm;codecs=vp8' });
    const pieces: Blob[] = [];
    await new Promise<void>((resolve) => {
      recorder.ondataavailable = ({ data }) => data.size > 0 && pieces.push(data) === 5 && resolve();
      recorder.start(200);
    });
    await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).stop());
    stream.getTracks().forEach((track) => track.stop());
    return [...new Uint8Array(await new Blob(pieces).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

/** Taps the control, and gives how many seconds of sound were played before the player stopped by itself. */
async function secondsPlayed(page: Page, control: Locator) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('timeupdate', () => (window.heard = Math.max(window.heard ?? 0, this.currentTime)));
      return play.call(this);
    };
  });
  await control.click();
  await page.waitForFunction(() => window.heard > 0);
  await button(page, 'Play').waitFor();
  return page.evaluate(() => window.heard);
}

const shownWidth = (page: Page) =>
  eventually(() =>
    dialog(page, 'Photo 1')
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalWidth),
  );

test('check 6: a denied camera is explained with Open settings, and the log stays editable', async ({ newPhone }) => {
  const { page } = await newPhone({ media: 'denied' });
  const issue = await beginIssue(page);

  await button(issue, 'Photo').click();
  await textOf(dialog(page, 'Camera access is off')).toContain('need the camera');
  expect(await accessibilityFaults(page, 'Camera denied')).toEqual([]);
  await button(page, 'Open settings').click();
  await textOf(dialog(page, 'Allow the camera')).toContain("the site's permissions");
  await button(page, 'OK').click();

  await button(issue, 'Audio').click();
  await button(dialog(page, 'Microphone access is off'), 'Not now').click();

  await field(issue, 'Title').fill('Guard missing on conveyor 3');
  await takePhoto(page, button(issue, 'Library'));
  await button(issue, /^View Photo 1/).waitFor();
  await submitAndWait(page);
});

test('a photo and an audio clip still open and play after the app is killed offline', async ({ phone }) => {
  await phone.goOffline();
  const issue = await beginIssue(phone.page);
  await attachPhoto(phone.page, issue);
  await attachAudio(phone.page, issue, 3);

  const page = await phone.reopen();
  await openIssues(page);
  await button(page, /^View Photo 1, .*Upload pending$/).click();
  await shownWidth(page).toBe(640);
  await button(page, 'Done').click();

  expect(await secondsPlayed(page, button(page, /^Play Audio 1/))).toBeGreaterThan(1);
});

test('a library photo arrives small, upright and without its GPS position', async ({ phone, server, account }) => {
  // Stored on its side, with a white band at what is to be the top.
  const band = { input: { create: { width: 400, height: 2400, channels: 3, background: 'white' } }, gravity: 'west' };
  const onItsSide = sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'black' } }).composite([
    band,
  ]);
  const original = await withGps(onItsSide).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const issue = await beginIssue(phone.page);
  await takePhoto(phone.page, button(issue, 'Library'), original);
  await button(issue, /^View Photo 1/).waitFor();
  await submitAndWait(phone.page);

  const [arrived] = await mediaOnServer(server, account);
  const { format, width, height, exif, xmp } = await sharp(arrived).metadata();
  expect([format, width, height, exif, xmp]).toEqual(['jpeg', 1200, 1600, undefined, undefined]);
  const shades = await sharp(arrived).greyscale().raw().toBuffer();
  const cornersLit = [0, 1199, -1200, -1].map((corner) => shades.at(corner)! > 128);
  expect(cornersLit).toEqual([true, true, false, false]);
});

test('a video plays from its issue, and the same bytes arrive', async ({ phone: { page }, server, account }) => {
  const video = await sampleVideo(page);
  const issue = await beginIssue(page);
  await chooseFile(page, button(issue, 'Video'), 'video/webm', video);

  await button(issue, /^Play Video 1/).click();
  await eventually(() =>
    page.locator('video').evaluate((player: HTMLVideoElement) => player.currentTime),
  ).toBeGreaterThan(0);
  expect(await accessibilityFaults(page, 'Video')).toEqual([]);
  await button(page, 'Done').click();
  await submitAndWait(page);
  expect((await mediaOnServer(server, account)).map((bytes) => bytes.equals(video))).toEqual([true]);
});

test('a file of the wrong kind is refused by name, and the next one is taken', async ({ phone: { page } }) => {
  const issue = await beginIssue(page);
  for (const [control, message] of [
    ['Library', 'could not be read as a photo'],
    ['Video', 'must be an MP4, MOV, WebM or 3GP file'],
  ]) {
    await chooseFile(page, button(issue, control), 'application/pdf', Buffer.from('%PDF-1.7'));
    await textOf(page.getByRole('dialog')).toContain(message);
    await button(page, 'OK').click();
  }
  await attachPhoto(page, issue);
  expect(await button(issue, /^(View|Play) /).count()).toBe(1);
});

test('a recording that loses its microphone is attached, and plays', async ({ phone: { page } }) => {
  await page.evaluate(() => {
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => (window.microphone = await ask(wanted));
  });
  await button(await beginIssue(page), 'Audio').click();
  await button(page, 'Record').click();
  await textOf(page.getByRole('timer')).toMatch(/0:(0[3-9]|[1-5]\d)/);
  expect(await accessibilityFaults(page, 'Recording')).toEqual([]);
  await page.evaluate(() => window.microphone.getTracks()[0].stop());

  await words(page, 'The recording was interrupted').waitFor();
  expect(await accessibilityFaults(page, 'Recorded')).toEqual([]);
  expect(await secondsPlayed(page, button(page, 'Play'))).toBeGreaterThan(1);
});

test('a new phone downloads a photo when opened, and says so when it cannot', async ({ phone, newPhone }) => {
  const issue = await beginIssue(phone.page);
  await attachPhoto(phone.page, issue);
  await attachAudio(phone.page, issue);
  expect(await accessibilityFaults(phone.page, 'Attachments')).toEqual([]);
  await submitAndWait(phone.page);

  const second = await newPhone();
  await openIssues(second.page);
  await second.goOffline();
  await button(second.page, /^View Photo 1, .*Upload done$/).click();
  await textOf(dialog(second.page, 'Photo 1')).toContain('Try again when you have signal');
  expect(await accessibilityFaults(second.page, 'Photo out of reach')).toEqual([]);

  await second.goOnline();
  await button(second.page, 'Try again').click();
  await shownWidth(second.page).toBe(640);
  expect(await accessibilityFaults(second.page, 'Photo')).toEqual([]);
});

test('a second tab waits for the first to close, then carries on with its work', async ({ phone }) => {
  await attachPhoto(phone.page, await beginIssue(phone.page));
  const second = await phone.context.newPage();
  await second.goto(phone.url);
  await words(second, 'open in another tab').waitFor();
  expect(await button(second, 'New log').count()).toBe(0);

  await phone.page.close();
  await openIssues(second);
  await button(second, /^View Photo 1/).waitFor();
});

test('a page opened over plain HTTP says that it needs HTTPS', async ({ phone, server }) => {
  // The name is never looked up: its requests are answered here.
  await phone.context.route('http://mine.test/**', async (route) => {
    const reply = await server.app.inject(new URL(route.request().url()).pathname);
    await route.fulfill({
      status: reply.statusCode,
      contentType: reply.headers['content-type'],
      body: reply.rawPayload,
    });
  });
  await phone.page.goto('http://mine.test/');
  await textOf(phone.page.locator('body')).toContain('only on an https:// address');
});
