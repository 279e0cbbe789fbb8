import { resolve } from 'node:path';
import { expect, test } from 'vitest';

import { readSettings } from '../../server/settings';

const MAIL = { MAIL_FROM: 'a@mine.example', PUBLIC_URL: 'https://logs.example.com' };

test('with no settings the server is private to its machine', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    host: '127.0.0.1',
    port: 8080,
    dataDir: resolve('data'),
    webDir: resolve('dist/web'),
  });
});

test('settings are read as people write them', () => {
  const env = {
    HOST: '::',
    PORT: ' 80\r',
    PUBLIC_URL: 'https://logs.example.com/',
    MAIL_FROM: 'Logs <a@mine.example>',
  };
  expect(readSettings(env)).toMatchObject({ host: '::', port: 80, publicUrl: 'https://logs.example.com' });
});

test.each([
  'smtp://me%40mine.example:a%23b@mail.example:587?requireTLS=true',
  'smtps://me@mine.example:b@mail.example/',
])('the mail server may be named as %s', (SMTP_URL) =>
  expect(readSettings({ ...MAIL, SMTP_URL }).smtpUrl).toBe(SMTP_URL),
);

test.each([
  ['PORT', { PORT: '80a' }],
  ['PORT', { PORT: '65536' }],
  ['HOST', { HOST: 'http://0.0.0.0' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://me:hunter2@db/logs' }],
  ['SMTP_URL', { SMTP_URL: 'me:hunter2@mail.example', MAIL_FROM: 'a@mine.example' }],
  ['SMTP_URL', { ...MAIL, SMTP_URL: 'smtp://me:2525#hunter2@mail.example:587' }],
  ['SMTP_URL', { ...MAIL, SMTP_URL: 'smtp://me@mine.example:25#hunter2@mail.example' }],
  ['SMTP_URL', { ...MAIL, SMTP_URL: 'smtp://me:hunter2#@mail.example' }],
  ['SMTP_URL', { ...MAIL, SMTP_URL: 'smtp://me:25/hunter2@mail.example' }],
  ['SMTP_URL', { ...MAIL, SMTP_URL: 'smtp://me:25?hunter2@mail.example' }],
  ['PUBLIC_URL', { SMTP_URL: 'smtp://me:hunter2@mail.example', MAIL_FROM: 'a@mine.example' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://me:hunter2@mail.example' }],
  ['MAIL_FROM', { MAIL_FROM: 'The office' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'logs.example.com' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
])('a bad %s is named, without its value (%#)', (name, env) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name} must (?!.*hunter2)`, 's'));
});
