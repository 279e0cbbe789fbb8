import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { appModule, attachmentsIn, beginLog, serveThisFile } from './app';
import { cacheUri, documentsUri, filesUnder } from './fakes/disk';
import { photoAsset, videoAsset } from './fakes/imagePicker';
import { isIos, phone, setAppState } from './fakes/phone';
import { show } from './screen';
import { until } from './until';

const server = serveThisFile();
let account, target, screen, see, tap, press, eventually, close;

const attached = () => attachmentsIn(account, target.logId);

async function record(seconds) {
  await tap('Audio');
  await tap('Record');
  await see('Recording');
  phone.recorder.seconds = seconds;
}

/** Leaves the app, and returns only once the recording is in the log. */
async function inBackground() {
  setAppState('background');
  await until(async () => expect(await attached()).toHaveLength(1));
  setAppState('active');
}

beforeEach(async () => {
  account = await server.signIn();
  target = await beginLog(account);
  await account.logs.save(target.logId);
  const { IssueMedia } = appModule('screens/logs/media/IssueMedia');
  ({ screen, see, tap, press, eventually, close } = show(account, IssueMedia, target));
});

afterEach(() => close());

test.each([
  ['camera', 'Photo', 'Camera access is off'],
  ['microphone', 'Audio', 'Microphone access is off'],
])('check 6: a denied %s is explained with Open settings, and the rest works', async (sensor, button, title) => {
  phone.granted[sensor] = false;
  await tap(button);
  await see(title);
  await tap('Open settings');
  expect(jest.requireActual('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);

  phone.picker = async () => photoAsset();
  await tap('Library');
  await see('Photo 1');
});

test('under 200 MB free, a video needs a yes first', async () => {
  phone.freeBytes = 150 * 2 ** 20;
  phone.picker = jest.fn(async () => videoAsset());
  await tap('Video');
  await see(/Only 150 MB is free/);
  await tap('Cancel');
  expect(phone.picker).not.toHaveBeenCalled();

  await tap('Video');
  await tap('Record anyway');
  await see('Video 1');
});

test('Android, whose picker needs room for two copies of a large recording, warns sooner', async () => {
  phone.freeBytes = 400 * 2 ** 20;
  phone.picker = async () => videoAsset();
  await tap('Video');
  await see(isIos ? 'Video 1' : /Only 400 MB is free/);
});

test('unknown free space is no reason to warn', async () => {
  phone.freeBytes = undefined;
  phone.picker = async () => videoAsset();
  await tap('Video');
  await see('Video 1');
});

test('a video from a camera that ignored the cap is offered for sharing, and stays until it is deleted', async () => {
  phone.picker = async () => videoAsset({ seconds: 150, sizeBytes: 9000 });
  await tap('Video');
  await see('The video is not attached');
  await press(screen.getAllByRole('button', { name: 'Share' }).at(-1));
  await eventually(() => expect(phone.shared.map(({ bytes }) => bytes.length)).toEqual([9000]));
  await see(/Recorded .* at most 2 minutes/);
  expect([await attached(), filesUnder(documentsUri()).length]).toEqual([[], 1]);

  await tap('Delete video');
  await tap(/^Delete$/);
  await eventually(() => expect(filesUnder(documentsUri())).toEqual([]));
});

test('removing an attachment asks first, then frees its file', async () => {
  phone.picker = async () => photoAsset();
  await tap('Photo');
  await tap('Remove Photo 1');
  await tap('Cancel');
  expect(await attached()).toHaveLength(1);

  await tap('Remove Photo 1');
  await tap(/^Remove$/);
  await eventually(() => expect(filesUnder(documentsUri())).toEqual([]));
  expect(await attached()).toEqual([]);
});

test('a call at 20 s attaches those 20 s, and they play', async () => {
  await record(20);
  await see('0:20');
  // iOS pauses the recorder under a banner; Android's call screen covers the app.
  if (isIos) phone.recorder.live = false;
  else await inBackground();

  await see(/The recording was interrupted/);
  expect(await attached()).toMatchObject([{ kind: 'audio', mimeType: 'audio/aac', durationSec: 20 }]);
  await tap(/^Play$/);
  await eventually(() => expect(phone.sounds).toMatchObject([{ codec: 'aac', seconds: 20, audible: true }]));
  await tap('Done');
  await eventually(() => expect(phone.sounds[0].loaded).toBe(false));
});

test.each([
  ['going to the background', inBackground],
  ['closing the recorder', () => tap('Close')],
  ['leaving the screen', () => screen.unmount()],
])('%s keeps the recording and frees the microphone', async (_event, happen) => {
  await record(7);
  await see('0:07');
  await happen();

  await eventually(async () => expect(await attached()).toMatchObject([{ durationSec: 7 }]));
  expect([phone.recorder, phone.keptAwakeBy.size, filesUnder(cacheUri)]).toEqual([undefined, 0, []]);
});

test('a recording that does not fit is held until there is room', async () => {
  await record(12);
  phone.freeBytes = 0;
  await tap('Stop');
  await see(/Free some space/);

  phone.freeBytes = 2 ** 30;
  await tap('Try again');
  await see('Attached to the issue');
  expect(await attached()).toMatchObject([{ durationSec: 12 }]);
});

test('a recording stops itself at 10 minutes', async () => {
  await record(600.2);
  await see(/stopped at its limit/);
  expect(await attached()).toMatchObject([{ durationSec: 600 }]);
});

if (!isIos) {
  test('a recorder that fails as it stops still leaves what it had written', async () => {
    await record(90);
    phone.recorder.hasFailed = true;
    await tap('Stop');
    await see('Attached to the issue');
    expect(await attached()).toMatchObject([{ durationSec: 90 }]);
  });

  test('a stop before any sound attaches nothing, and the next recording works', async () => {
    await record(0);
    await tap('Stop');
    await see(/stopped before any sound/);
    await tap('OK');
    expect([await attached(), filesUnder(cacheUri)]).toEqual([[], []]);

    await tap('Record');
    await see('Recording');
    phone.recorder.seconds = 3;
    await tap('Stop');
    await see('Attached to the issue');
  });
}
