import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';

import { launch, serveThisFile } from './app';
import { showApp } from './screen';

const server = serveThisFile();
let user;

// With nothing cached, compiling the app and its libraries takes longer than a test may.
beforeAll(() => void jest.requireActual('../../App'), 600_000);
afterEach(() => user?.close());

test('on the phone’s own screens, a pasted crew is added and planned for a week', async () => {
  await launch();
  user = showApp();
  const { serverUrl, email, password } = server.login();
  await user.type('Server address', serverUrl);
  await user.type('Email', email);
  await user.type('Password', password);
  await user.tap('Sign in');

  await user.tap('Roster', 'tab');
  await user.tap('Add a list');
  await user.type('People', 'Name,Role\n"Moyo, Lena",Bolter\nTom Phiri,Fitter');
  await user.tap('Add 2 people');
  await user.see('2 active');

  await user.tap('Schedule', 'tab');
  await user.tap('Plan shifts');
  await user.type('Start', '10pm');
  await user.type('End', '6');
  await user.tap('Select all');
  await user.tap('Set 10 shifts');
  await user.eventually(() => expect(user.screen.getAllByRole('button', { name: /22:00–06:00/ })).toHaveLength(10));
});
