import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';

import { launch, serveThisFile } from './app';
import { photoAsset } from './fakes/imagePicker';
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

if (!isIos) {
  test('after dying behind the camera, the app reopens on the issue with its photo', async () => {
    await server.signIn();
    await restart();
    await user.tap('New log');
    await user.type('Site', 'South Decline');
    await user.tap(/^Issues/, 'tab');
    phone.picker = () => new Promise(() => (phone.orphanedPick = photoAsset()));
    await user.tap('Start from photo');
    await user.eventually(() => expect(phone.orphanedPick).toBeDefined());

    await restart();
    await user.see('Photo 1');
    await user.see('South Decline');
  });
}
