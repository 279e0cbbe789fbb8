import { expect, test } from 'vitest';

import { signInFormSchema } from '../../src/rules/account/signInForm';
import { readWith } from '../../src/rules/form/formRows';

const read = (fields) =>
  readWith(signInFormSchema, { email: 'ana@mine.example', password: 'x', serverUrl: 'mine.example', ...fields });

test.each([
  ['logs.mine.example', 'https://logs.mine.example'],
  [' HTTPS://Logs.Mine.example/ ', 'https://logs.mine.example'],
  ['mine.example:8443/Logs//', 'https://mine.example:8443/Logs'],
  ['192.168.1.20:3000', 'https://192.168.1.20:3000'],
  ['office.local', 'https://office.local'],
  ['HTTP://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['10.mine.example', 'https://10.mine.example'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('the server address %j means %s', (serverUrl, meant) => {
  expect(read({ serverUrl }).entry.serverUrl).toBe(meant);
});

test.each(['', 'my mine', 'ftp://mine.example', 'ana@mine.example', 'https://'])(
  '%j is no server address',
  (serverUrl) => {
    expect(read({ serverUrl }).errors).toEqual({ serverUrl: expect.stringContaining("server's address") });
  },
);

test('spaces around the email are dropped, and those of the password kept', () => {
  expect(read({ email: ' ana@mine.example ', password: ' x ' }).entry).toMatchObject({
    email: 'ana@mine.example',
    password: ' x ',
  });
});
