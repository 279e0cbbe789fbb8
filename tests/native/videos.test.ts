import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { appModule, attachmentsIn, beginLog, launch, serveThisFile } from './app';
import { cacheUri, documentsUri, filesUnder, purgeCache } from './fakes/disk';
import { videoAsset } from './fakes/imagePicker';
import { holdsText, movieAt, PLACE } from './fakes/movies';
import { isIos, phone, setAppState } from './fakes/phone';
import { until } from './until';

const MB = 2 ** 20;
const server = serveThisFile();
let account, target, held, asked;

const intake = () => appModule('state/videos').videoIntakeOf(account);
const attached = () => attachmentsIn(account, target.logId);
const allDone = () => until(() => expect(intake().state.getState()).toEqual([]));
const heldBack = (problem) =>
  until(() => expect(intake().state.getState()).toMatchObject([{ problem: expect.stringContaining(problem) }]));
const brokenEncoder = () => Promise.reject(new Error('Compression Failed'));

function record(video) {
  phone.picker = async (options) => {
    asked = options;
    return videoAsset(video);
  };
  return appModule('state/capture').captureInto(account, target, 'video', (entry) => held.push(entry));
}

/** Records, and gives a function that lets the encoder finish. */
function recordAndPause(video) {
  return new Promise((paused) => {
    phone.encoder = () => new Promise(paused);
    void record(video);
  });
}

async function theVideo() {
  const [attachment, ...more] = await until(async () => {
    expect(await attached()).not.toEqual([]);
    return attached();
  });
  await allDone();
  expect([more, filesUnder(cacheUri), filesUnder(documentsUri()).length]).toEqual([[], [], 1]);
  const uri = await account.fetchMedia(attachment);
  return { ...attachment, ...movieAt(uri), uri };
}

beforeEach(async () => {
  held = [];
  jest.spyOn(console, 'info').mockImplementation(() => {});
  account = await server.signIn();
  target = await beginLog(account);
});
afterEach(() => void jest.restoreAllMocks());

test('two minutes at 17 Mbit/s are attached as a small H.264 MP4 without a location', async () => {
  await record({ seconds: 120.4, sizeBytes: 245 * MB });

  const video = await theVideo();
  expect(asked).toMatchObject({ opened: 'camera', mediaTypes: 'videos', videoMaxDuration: 120 });
  expect(phone.asked).toEqual(isIos ? ['camera', 'microphone'] : ['camera']);
  expect(video).toMatchObject({ mimeType: 'video/mp4', codec: 'h264', longSide: 640, durationSec: 120.4 });
  expect(video.sizeBytes).toBeLessThanOrEqual(15e6);
  expect([holdsText(video.uri, PLACE), holdsText(video.uri, 'upright')]).toEqual([false, true]);
  expect([phone.largestRead < MB, phone.openHandles, phone.keptAwakeBy.size]).toEqual([true, 0, 0]);
});

test.each([
  ['fails', brokenEncoder],
  ['stops short', async () => 12],
])('when the encoder %s, the original is attached, without its location', async (_fault, encoder) => {
  phone.encoder = encoder;
  await record({ sizeBytes: 9000 });

  const video = await theVideo();
  expect(video).toMatchObject({ codec: 'camera', sizeBytes: 9000, mimeType: isIos ? 'video/quicktime' : 'video/mp4' });
  expect(holdsText(video.uri, PLACE)).toBe(false);
});

test('an encoder that stops moving is cancelled, and the original attached', async () => {
  const timers = jest.spyOn(appModule('services/clock').systemClock, 'after');
  await recordAndPause();
  timers.mock.calls.findLast(([delayMs]) => delayMs === 60_000)[1]();

  expect([(await theVideo()).codec, phone.cancelledEncodings]).toEqual(['camera', 1]);
});

test('shrinking that fails while the phone is locked starts again once the app is in front', async () => {
  phone.encoder = () => {
    phone.encoder = async () => expect(phone.appState).toBe('active');
    setAppState('background');
    return brokenEncoder();
  };
  await record();
  await until(() => expect([phone.appState, phone.keptAwakeBy.size]).toEqual(['background', 0]));
  setAppState('active');
  expect((await theVideo()).codec).toBe('h264');
});

test('time away from the app is no stall', async () => {
  const running = new Set();
  jest.spyOn(appModule('services/clock').systemClock, 'after').mockImplementation((delayMs, run) => {
    if (delayMs === 60_000) running.add(run);
    return () => running.delete(run);
  });
  const finish = await recordAndPause();
  setAppState('background');
  running.forEach((run) => run());
  setAppState('active');
  finish();

  expect([(await theVideo()).codec, phone.cancelledEncodings]).toEqual(['h264', 0]);
});

if (!isIos) {
  test.each([
    ['before the copy', 8000],
    ['during the copy', 8000],
    ['after the copy', 8000],
    ['before the copy', 100],
    ['during the copy', 100],
  ])("back in front %s, with %d MB free, the camera's 245 MB are attached once", async (moment, freeMb) => {
    Object.assign(phone, { backInFront: moment, freeBytes: freeMb * MB });
    await record({ seconds: 120, sizeBytes: 245 * MB });
    expect(await theVideo()).toMatchObject({ codec: 'h264', seconds: 120, durationSec: 120 });
  });

  test('a recording that the picker has deleted is reported, and the piece of its copy is not attached', async () => {
    Object.assign(phone, { backInFront: 'after the copy', freeBytes: 100 * MB });
    await expect(record({ sizeBytes: 245 * MB })).rejects.toThrow('Free some space');

    expect(await appModule('state/capture').recoverCapture(account)).toBeUndefined();
    expect([await attached(), filesUnder(cacheUri)]).toEqual([[], []]);
  });

  test('a recording that the user threw away in the camera stays away', async () => {
    phone.picker = async () => {
      videoAsset();
      setAppState('active');
    };
    expect(await appModule('state/capture').captureInto(account, target, 'video')).toBe(false);
    expect([await attached(), filesUnder(cacheUri)]).toEqual([[], []]);
  });
}

test('in Expo Go, which has no encoder, the original is attached', async () => {
  phone.inExpoGo = true;
  await record();
  expect((await theVideo()).codec).toBe('camera');
  expect(console.info).not.toHaveBeenCalled();
});

test('a kill while shrinking leaves the original attached, even if the cache is cleared', async () => {
  await recordAndPause();
  purgeCache();
  account = await launch();
  expect(await theVideo()).toMatchObject({ codec: 'camera', durationSec: 30 });
});

test('a kill between attaching the small video and removing the original attaches it once', async () => {
  const removal = jest.spyOn(intake(), 'remove').mockReturnValue(new Promise(() => {}));
  await record();
  await until(() => expect(removal).toHaveBeenCalled());

  account = await launch();
  await until(() => expect(filesUnder(documentsUri())).toHaveLength(1));
  expect((await theVideo()).codec).toBe('h264');
});

test('an original that does not fit is kept through a failure, a restart and the clean-up, until it shrinks', async () => {
  phone.encoder = brokenEncoder;
  await record({ seconds: 110, sizeBytes: 200 * MB + 1 });
  await heldBack('at most 200 MB');
  await until(() => expect(held).toHaveLength(1));

  account = await launch();
  await heldBack('at most 200 MB');
  await account.files.sweep();
  expect(await attached()).toEqual([]);

  phone.encoder = async () => undefined;
  await intake().retry(held[0].name);
  expect(await theVideo()).toMatchObject({ codec: 'h264', durationSec: 110 });
});

test('a video whose issue was removed meanwhile is held, not lost', async () => {
  const finish = await recordAndPause();
  account.logs.edit(target.logId, (form) => ({ ...form, issues: [] }));
  finish();

  await heldBack('no longer in the log');
  expect([filesUnder(cacheUri), filesUnder(documentsUri()).length]).toEqual([[], 1]);
});

test('signing out while a video shrinks leaves it for the next sign-in', async () => {
  const finish = await recordAndPause();
  await appModule('state/session').signOut();
  finish();
  await heldBack('sign in again');

  account = await server.signIn();
  expect((await theVideo()).codec).toBe('camera');
});
