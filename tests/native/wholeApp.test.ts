import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';

import { launch, serveThisFile } from './app';
import { photoAsset, videoAsset } from './fakes/imagePicker';
import { isIos, phone, setNetwork } from './fakes/phone';
import { showApp } from './screen';

const server = serveThisFile();
let user;

async function restart() {
  await user?.close();
  await launch();
  user = showApp();
}

// With nothing cached, compiling the app and its libraries takes longer than a test may.
beforeAll(() => void jest.requireActual('../../App'), 600_000);
afterEach(() => user?.close());

test('check 5: on the phone’s own screens, a log with a photo is Queued offline and Submitted online', async () => {
  await restart();
  const { serverUrl, email, password } = server.login();
  await user.type('Server address', serverUrl);
  await user.type('Email', email);
  await user.type('Password', password);
  await user.tap('Sign in');
  await user.tap('New log');

  setNetwork({ type: 'none', isConnected: false });
  await user.type('Site', 'North Decline');
  await user.tap(/^Issues/, 'tab');
  phone.picker = async () => photoAsset();
  await user.tap('Start from photo');
  await user.see('Upload pending');
  await user.type('Title', 'Guard missing');
  await user.tap('Submit');
  const submitButtons = () => user.screen.getAllByRole('button', { name: 'Submit', disabled: false });
  await user.eventually(() => expect(submitButtons()).toHaveLength(2));
  await user.press(submitButtons()[1]);
  await user.see('Offline — 1 submission waiting');

  await restart();
  await user.see('Offline — 1 submission waiting');
  setNetwork({ type: 'wifi', isConnected: true });
  await user.tap(/North Decline.*Submitted/);
  await user.tap(/^Issues/, 'tab');
  await user.see('Upload done');
});

async function openIssuesOfNewLog(site) {
  await server.signIn();
  await restart();
  await user.tap('New log');
  await user.type('Site', site);
  await user.tap(/^Issues/, 'tab');
}

/** The camera writes its photo, and the picker never answers. */
async function takePhotoUnheard() {
  phone.picker = jest.fn(() => new Promise(() => photoAsset()));
  await user.tap('Start from photo');
  await user.eventually(() => expect(phone.picker).toHaveBeenCalled());
}

test('after dying behind the camera, the app reopens on the issue with its photo', async () => {
  await openIssuesOfNewLog('South Decline');
  await takePhotoUnheard();

  await restart();
  await user.see('Photo 1');
  await user.see('South Decline');
});

if (!isIos) {
  test('when Android destroys only the screens, the photo lands, and the stuck camera is explained', async () => {
    await openIssuesOfNewLog('East Decline');
    await takePhotoUnheard();
    await user.close();
    user = showApp();
    await user.see('Photo 1');

    await user.tap('Photo');
    await user.see(/Close this app from the list of recent apps/);
  });
}

test.each([
  [20.5, /What was recorded until then is attached/, [expect.stringMatching(/^Play Audio 1, 0:20/)]],
  [0, /could not be kept/, []],
])('a kill %d s into a recording keeps what there is, and says so', async (seconds, told, players) => {
  await openIssuesOfNewLog(`Adit ${seconds}`);
  await user.tap('Add issue');
  await user.tap('Audio');
  await user.tap('Record');
  await user.see('Recording');
  phone.recorder.seconds = seconds;

  const killed = user;
  await launch();
  await killed.close();
  user = showApp();
  await user.see(told);
  await user.tap('OK');
  await user.see('Library');
  const shown = user.screen.queryAllByRole('button', { name: /^Play Audio/ });
  expect(shown.map(({ props }) => props.accessibilityLabel)).toEqual(players);
});

test('Submit waits for a photo that the camera is still handing over', async () => {
  await openIssuesOfNewLog('Old Decline');
  await user.tap('Add issue');
  await user.type('Title', 'Loose rock');
  let handOver;
  phone.picker = () => new Promise((resolve) => (handOver = resolve));
  await user.tap('Photo');
  await user.eventually(() => expect(handOver).toBeDefined());
  await user.tap('Submit');
  await user.see('Submit this log');
  const submit = () => user.screen.getAllByRole('button', { name: 'Submit' }).at(-1);
  expect(submit().props.accessibilityState.disabled).toBe(true);

  handOver(photoAsset());
  await user.eventually(() => expect(submit().props.accessibilityState.disabled).toBe(false));
});

test('while a video shrinks the editor works and shows progress, and Submit waits for it', async () => {
  await openIssuesOfNewLog('West Decline');
  await user.tap('Add issue');
  let finish;
  phone.picker = async () => videoAsset();
  phone.encoder = (onProgress) => new Promise((resolve) => ((finish = resolve), onProgress(0.4)));
  await user.tap('Video');
  await user.eventually(() => expect(user.screen.getByRole('progressbar', { value: { now: 40 } })).toBeTruthy());
  await user.type('Title', 'Loose rock');
  await user.tap('Submit');
  await user.see('Submit this log');
  const submit = () => user.screen.getAllByRole('button', { name: 'Submit' }).at(-1);
  expect(submit().props.accessibilityState.disabled).toBe(true);

  finish();
  await user.eventually(() => expect(submit().props.accessibilityState.disabled).toBe(false));
  await user.press(submit());
  await user.tap(/West Decline.*Submitted/);
  await user.tap(/^Issues/, 'tab');
  await user.see('Video 1');
});
