import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';

import { accessibilityFaults } from './support/accessibility';
import { startFaultProxy } from './support/faultProxy';
import { test as base, eventually, textOf } from './support/fixtures';
import { webDir } from './support/phone';
import { addIssue, button, dialog, logRow, newLog, submitLog, takePhoto, words, writeLog } from './support/screens';

/** The server has a copy of the web build that a test may upgrade. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  serverEnv: async ({}, provide) => {
    const WEB_DIR = mkdtempSync(join(tmpdir(), 'web-app-'));
    cpSync(webDir, WEB_DIR, { recursive: true });
    await provide({ WEB_DIR });
    rmSync(WEB_DIR, { recursive: true });
  },
});

function upgrade(folder: string) {
  const html = readFileSync(join(folder, 'index.html'), 'utf8');
  const [script] = /\/_expo\/[^"]+\.js/.exec(html)!;
  const upgraded = script.replace('.js', '-2.js');
  writeFileSync(join(folder, upgraded), `${readFileSync(join(folder, script), 'utf8')}\nwindow.isUpgraded = true;`);
  rmSync(join(folder, script));
  writeFileSync(join(folder, 'index.html'), html.replace(script, upgraded));
  return upgraded;
}

test.for([
  ['is cut', { kind: 'lose-reply' }],
  ['is answered by a portal', { kind: 'answer', status: 200, headers: { 'content-type': 'text/html' }, body: 'Wi-Fi' }],
  ['hangs', undefined],
] as const)(
  "while an upgrade's download %s, the old app opens, and the new one once it is whole",
  async ([, fault], { newPhone, server, serverEnv, onTestFinished }) => {
    const proxy = await startFaultProxy(server.url);
    onTestFinished(() => proxy.close());
    const phone = await newPhone({ url: proxy.url, serviceWorkers: 'allow' });
    await phone.page.evaluate(() => navigator.serviceWorker.ready);
    await writeLog(phone.page, { site: 'North Pit' });
    await submitLog(phone.page);

    const script = upgrade(serverEnv.WEB_DIR);
    let release = () => {};
    const held = new Promise<undefined>((resolve) => (release = () => resolve(undefined)));
    proxy.sabotage(({ path }) => (path === script ? (fault ?? held) : undefined));
    const opensUpgraded = async () => {
      await logRow(await phone.reopen(), 'North Pit').waitFor();
      return phone.page.evaluate(() => window.isUpgraded === true);
    };
    expect([await opensUpgraded(), await opensUpgraded()]).toEqual([false, false]);

    proxy.mend();
    release();
    await eventually(opensUpgraded).toBe(true);
    await proxy.close();
    expect(await opensUpgraded()).toBe(true);
  },
);

test('an upgrade replaces a copy that has lost its script', async ({ newPhone, serverEnv }) => {
  const phone = await newPhone({ serviceWorkers: 'allow' });
  await phone.page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    await (await caches.open('app')).delete(document.querySelector('script[src]')!.src, { ignoreVary: true });
  });
  await (await phone.context.newCDPSession(phone.page)).send('Network.clearBrowserCache');
  upgrade(serverEnv.WEB_DIR);

  await eventually(async () => (await phone.reopen()).evaluate(() => window.isUpgraded === true)).toBe(true);
});

test('while the browser may clear its storage, the app asks to be installed, and can be', async ({ newPhone }) => {
  const { page, context } = await newPhone({ evictable: true });
  await words(page, 'This browser may clear logs').waitFor();
  expect(await accessibilityFaults(page, 'Install notice')).toEqual([]);
  await button(page, /Tap to install/).click();
  await textOf(dialog(page, 'Install the app')).toContain('Add to Home Screen');
  await button(page, 'OK').click();

  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data!);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(
      await (await context.request.get(new URL(src, page.url()).href)).body(),
    ).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }

  await page.evaluate(() => {
    const prompt = async () => {
      navigator.storage.persist = async () => true;
      dispatchEvent(new Event('appinstalled'));
    };
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, /Tap to install/).click();
  await words(page, 'This browser may clear logs').waitFor({ state: 'detached' });
});

test('a browser that cannot estimate its storage still opens the video chooser', async ({ phone: { page } }) => {
  await page.evaluate(() => delete StorageManager.prototype.estimate);
  await newLog(page, { site: 'North Pit' });
  const issue = await addIssue(page, 'Guard missing');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(issue, 'Video').click()]);
  expect(await chooser.element().getAttribute('accept')).toBe('video/*');
});

test('a video over 200 MB is held through a restart, and can be downloaded', async ({ phone, serverEnv }) => {
  const path = join(serverEnv.WEB_DIR, 'long.mp4');
  writeFileSync(path, Buffer.alloc(200 * 2 ** 20 + 1));
  await newLog(phone.page, { site: 'North Pit' });
  const issue = await addIssue(phone.page, 'Guard missing');
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), button(issue, 'Video').click()]);
  await chooser.setFiles(path);
  await textOf(dialog(phone.page, 'The video is not attached')).toContain('at most 200 MB');

  const page = await phone.reopen();
  await words(page, 'A video is not attached').waitFor();
  expect(await accessibilityFaults(page, 'Held video')).toEqual([]);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(readFileSync(await download.path()).length).toBe(200 * 2 ** 20 + 1);
});

test('a recording cut off by closing the page is reported as lost', async ({ phone }) => {
  await newLog(phone.page, { site: 'North Pit' });
  await button(await addIssue(phone.page, 'Guard missing'), 'Audio').click();
  await button(phone.page, 'Record').click();
  await button(phone.page, 'Stop').waitFor();

  await textOf(dialog(await phone.reopen(), 'The app closed during a recording')).toContain('could not be kept');
});

test('a library photo arrives with the time that its camera wrote', async ({ phone: { page }, server }) => {
  const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'grey' } })
    .withExif({ IFD2: { DateTimeOriginal: '2026:12:30 22:14:09', OffsetTimeOriginal: '+02:00' } })
    .jpeg()
    .toBuffer();
  await newLog(page, { site: 'North Pit' });
  const issue = await addIssue(page, 'Guard missing');
  await takePhoto(page, button(issue, 'Library'), photo);
  await button(issue, /^View Photo 1/).waitFor();
  await submitLog(page);
  await textOf(logRow(page, 'North Pit')).toContain('Submitted');

  const revisions = await server.context.db.selectFrom('revisions').selectAll().execute();
  expect(JSON.stringify(revisions)).toContain('2026-12-30T22:14:09+02:00');
});

test('a script that finds its way into the page does not run', async ({ phone }) => {
  await phone.page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { textContent: 'window.didRun = true' }));
  });
  await eventually(() => phone.errors.splice(0)).toEqual([expect.stringContaining("script-src 'self'")]);
  expect(await phone.page.evaluate(() => window.didRun)).toBeUndefined();
});
