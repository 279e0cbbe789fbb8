import { beforeEach, expect, test } from '@jest/globals';
import { utimesSync } from 'node:fs';

import { appModule, attachmentsIn, beginLog, launch, serveThisFile } from './app';
import { bytesAt, cacheFile, cacheUri, documentsUri, filesUnder, pathOf } from './fakes/disk';
import { emptyCameraFile, photoAsset, videoAsset } from './fakes/imagePicker';
import { phone } from './fakes/phone';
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

const recover = () => appModule('state/capture').recoverCapture(account);
const pictureOf = async (attachment) => JSON.parse(bytesAt(await account.fetchMedia(attachment)));

/** Opens the camera, and kills the app behind it. */
async function dieBehindCamera(into, source = 'camera') {
  void capture(source, new Promise(() => {}), into);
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

test("an iPhone's 10-bit HDR photo is taken", async () => {
  await capture('library', photoAsset({ bits: 10 }));
  expect(await attachmentsIn(account, target.logId)).toMatchObject([{ kind: 'photo' }]);
});

test.each([
  [{ DateTimeOriginal: '2027:01:05 22:14:09', OffsetTimeOriginal: '-03:30' }, /^2027-01-05T22:14:09-03:30$/],
  [{ DateTimeOriginal: '2027:01:05 22:14:09' }, /^2027-01-05T22:14:09[+-]\d\d:\d\d$/],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, /^none$/],
  [{}, /^none$/],
])('a library photo tagged %j has its own time, or none', async (exif, takenAt) => {
  await capture('library', photoAsset({ exif }));
  expect((await attachmentsIn(account, target.logId))[0].takenAt ?? 'none').toMatch(takenAt);
});

test('a photo from the camera was taken now', async () => {
  const before = Date.now() - 1000;
  await capture('camera', photoAsset());
  expect(Date.parse((await attachmentsIn(account, target.logId))[0].takenAt)).toBeGreaterThan(before);
});

test('a file that is no photo is refused, and leaves nothing', async () => {
  const text = { type: 'image', uri: cacheFile('ImagePicker', '.jpg', 'text') };
  await expect(capture('library', text)).rejects.toThrow('could not be read as a photo');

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

test('typed text survives the app dying behind the camera, and the photo lands on its issue, once', async () => {
  account.logs.edit(target.logId, (form) => ({ ...form, notes: 'Typed a moment ago' }));
  await dieBehindCamera(target);
  photoAsset();
  expect(await Promise.all([recover(), recover()])).toEqual([
    { source: 'camera', logId: target.logId, wasKept: true },
    undefined,
  ]);

  account = await launch();
  expect(await recover()).toBeUndefined();
  expect(await account.logs.read(target.logId)).toMatchObject({
    notes: 'Typed a moment ago',
    issues: [{ id: target.issueId, title: 'Guard missing', attachments: [{ kind: 'photo' }] }],
  });
  expect(filesUnder(cacheUri)).toEqual([]);
});

test('a photo that was to begin a new log is kept too', async () => {
  const logId = account.logs.create();
  await account.logs.open(logId);
  await dieBehindCamera({ logId, issueId: account.newId(), newIssue: true });
  photoAsset();
  const recovery = await recover();

  account = await launch();
  expect(await attachmentsIn(account, recovery.logId)).toMatchObject([{ kind: 'photo' }]);
});

test('a video lands on its issue too, shrunk, and the unfinished copy of it goes', async () => {
  await dieBehindCamera(target, 'video');
  videoAsset({ seconds: 100, sizeBytes: 210 * 2 ** 20 });
  videoAsset({ sizeBytes: 2 ** 20, finished: false });
  await recover();

  await until(async () => expect(await attachmentsIn(account, target.logId)).toMatchObject([{ durationSec: 100 }]));
  expect(filesUnder(cacheUri)).toEqual([]);
});

test('a video that the camera never finished is reported as lost', async () => {
  await dieBehindCamera(target, 'video');
  videoAsset({ finished: false });
  expect(await recover()).toEqual({ source: 'video', logId: target.logId, wasKept: false });
});

test('backing out of the camera after a kill attaches nothing, not even an older stray photo', async () => {
  const lastWeek = new Date(Date.now() - 7 * 86_400_000);
  utimesSync(pathOf(photoAsset().uri), lastWeek, lastWeek);
  await dieBehindCamera(target);
  emptyCameraFile();

  expect(await recover()).toBeUndefined();
  expect(await attachmentsIn(account, target.logId)).toEqual([]);
});

test('an ordinary return from the camera is no occasion to recover its file', async () => {
  let answer;
  const capturing = capture('camera', new Promise((resolve) => (answer = resolve)));
  await until(() => expect(opened).toHaveLength(1));
  const asset = photoAsset();
  expect(await recover()).toBeUndefined();

  answer(asset);
  await capturing;
  expect(await attachmentsIn(account, target.logId)).toHaveLength(1);
});

test('a video that a full phone could not move is attached once there is room', async () => {
  phone.picker = async () => {
    phone.freeBytes = 0;
    return videoAsset();
  };
  await expect(appModule('state/capture').captureInto(account, target, 'video')).rejects.toThrow('Free some space');

  phone.freeBytes = 2 ** 30;
  await recover();
  await until(async () => expect(await attachmentsIn(account, target.logId)).toMatchObject([{ kind: 'video' }]));
});
