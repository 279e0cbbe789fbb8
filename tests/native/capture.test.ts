import { beforeEach, expect, test } from '@jest/globals';

import { appModule, attachmentsIn, beginLog, launch, serveThisFile } from './app';
import { bytesAt, cacheFile, cacheUri, documentsUri, filesUnder } from './fakes/disk';
import { photoAsset, videoAsset } from './fakes/imagePicker';
import { isIos, phone } from './fakes/phone';
import { until } from './until';

const server = serveThisFile();
let account, target, opened;

function capture(source, asset, into = target) {
  phone.picker = async (options) => {
    opened.push(options);
    return asset;
  };
  return appModule('state/capture').captureInto(account, into, source);
}

const recover = () => appModule('state/capture').recoverPendingCapture(account);
const pictureOf = async (attachment) => JSON.parse(bytesAt(await account.fetchMedia(attachment)));

/** Opens the camera, and kills the app behind it. */
async function dieBehindCamera(into) {
  void capture('camera', new Promise(() => {}), into);
  await until(() => expect(opened).toHaveLength(1));
  account = await launch();
}

beforeEach(async () => {
  opened = [];
  account = await server.signIn();
  target = await beginLog(account);
});

test.each(['camera', 'library'])('a photo from the %s is kept small, upright and without tags', async (source) => {
  await capture(source, photoAsset());

  const [attachment] = await attachmentsIn(account, target.logId);
  expect(attachment).toMatchObject({ kind: 'photo', mimeType: 'image/jpeg' });
  expect(await pictureOf(attachment)).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
  expect([opened[0].opened, phone.asked]).toEqual([source, source === 'camera' ? ['camera'] : []]);
  expect([filesUnder(cacheUri), phone.heldImages]).toEqual([[], 0]);
});

test('a small photo is not enlarged', async () => {
  await capture('library', photoAsset({ format: 'png', width: 640, height: 480, onItsSide: false }));
  const [attachment] = await attachmentsIn(account, target.logId);
  expect(await pictureOf(attachment)).toEqual({ format: 'jpeg', width: 640, height: 480 });
});

test('a video keeps its length in seconds and its size on disk', async () => {
  await capture('video', videoAsset({ seconds: 120.4, sizeBytes: 9000 }));

  expect(opened[0]).toMatchObject({ opened: 'camera', mediaTypes: 'videos', videoMaxDuration: 120 });
  expect(phone.asked).toEqual(isIos ? ['camera', 'microphone'] : ['camera']);
  expect(await attachmentsIn(account, target.logId)).toMatchObject([
    { kind: 'video', durationSec: 120.4, sizeBytes: 9000, mimeType: isIos ? 'video/quicktime' : 'video/mp4' },
  ]);
});

test.each([
  ['at most 2 minutes', 'video', () => videoAsset({ seconds: 150 })],
  ['at most 200 MB', 'video', () => videoAsset({ sizeBytes: 200 * 2 ** 20 + 1 })],
  ['could not be read as a photo', 'library', () => ({ type: 'image', uri: cacheFile('ImagePicker', '.jpg', 'text') })],
])('a refusal says "%s" and leaves no file', async (message, source, asset) => {
  await expect(capture(source, asset())).rejects.toThrow(message);

  expect(await attachmentsIn(account, target.logId)).toEqual([]);
  expect([filesUnder(cacheUri), filesUnder(documentsUri()), phone.heldImages]).toEqual([[], [], 0]);
});

test('an issue that starts from its photo exists only once there is one', async () => {
  const fromPhoto = { logId: target.logId, issueId: account.newId(), newIssue: true };
  expect(await capture('camera', undefined, fromPhoto)).toBe(false);
  expect((await account.logs.read(target.logId)).issues).toHaveLength(1);

  expect(await capture('camera', photoAsset(), fromPhoto)).toBe(true);
  expect((await account.logs.read(target.logId)).issues[1]).toMatchObject({ attachments: [{ kind: 'photo' }] });
});

test('the camera stays shut when what was typed cannot be saved first', async () => {
  phone.storageCapBytes = 0;
  await expect(capture('camera', photoAsset())).rejects.toThrow(/space|full/i);

  expect(opened).toEqual([]);
  expect((await account.logs.read(target.logId)).issues[0].title).toBe('Guard missing');
});

test('typed text survives the app dying behind the camera, and the photo lands on its issue', async () => {
  account.logs.edit(target.logId, (form) => ({ ...form, notes: 'Typed a moment ago' }));
  await dieBehindCamera(target);
  expect(await recover()).toBeUndefined();

  // Only Android's camera is an app of its own, which outlives ours.
  phone.orphanedPick = photoAsset();
  expect(await recover()).toBe(isIos ? undefined : target.logId);
  expect(await recover()).toBeUndefined();

  account = await launch();
  expect(await account.logs.read(target.logId)).toMatchObject({
    notes: 'Typed a moment ago',
    issues: [{ id: target.issueId, title: 'Guard missing', attachments: isIos ? [] : [{ kind: 'photo' }] }],
  });
});

if (!isIos) {
  test('a photo that was to begin a new log is kept too', async () => {
    const logId = account.logs.create();
    await account.logs.open(logId);
    await dieBehindCamera({ logId, issueId: account.newId(), newIssue: true });
    phone.orphanedPick = photoAsset();
    const recoveredId = await recover();

    account = await launch();
    expect(await attachmentsIn(account, recoveredId)).toMatchObject([{ kind: 'photo' }]);
  });
}
