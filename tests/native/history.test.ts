import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import readXlsx from 'read-excel-file/node';

import { beginLog, launch, serveThisFile } from './app';
import { phone, setNetwork } from './fakes/phone';
import { showApp } from './screen';

const server = serveThisFile();
let user;

// With nothing cached, compiling the app and its libraries takes longer than a test may.
beforeAll(() => void jest.requireActual('../../App'), 600_000);
afterEach(() => user?.close());

test('offline, on the phone’s own screens, an open issue is found, reported and fixed in the next shift', async () => {
  const account = await server.signIn();
  setNetwork({ type: 'none', isConnected: false });
  const { logId } = await beginLog(account);
  account.logs.edit(logId, (form) => ({ ...form, site: 'Øst Pit', issues: [{ ...form.issues[0], open: true }] }));
  await account.logs.submit(logId);
  await launch();
  user = showApp();

  await user.type('Search logs', 'granite');
  await user.see('No logs match');
  await user.type('Search logs', 'ost guard');
  await user.see('1 still open');

  await user.tap('Report');
  await user.tap('Share');
  await user.eventually(() => expect(phone.shared).toHaveLength(1));
  const issues = (await readXlsx(phone.shared[0].bytes)).find(({ sheet }) => sheet === 'Issues');
  expect(issues.data[1]).toEqual(expect.arrayContaining(['Guard missing', 'Still open']));
  await user.tap('Close');

  await user.tap('New log');
  await user.tap('Night', 'radio');
  await user.type('Site', 'øst pit');
  await user.tap('Review open issues');
  await user.tap('Mark fixed');
  await user.see('Fixed this shift');
});
