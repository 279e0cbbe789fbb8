import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { outcome, setUp, storageForTest } from './support';

test('the web build is served at /, compressed, and nothing beside it', async () => {
  const { dataDir } = await storageForTest();
  const script = 'console.log("app");'.repeat(500);
  mkdirSync(join(dataDir, 'web'));
  writeFileSync(join(dataDir, 'web/index.html'), '<title>Mining Daily Log</title>');
  writeFileSync(join(dataDir, 'web/app.js'), script);
  writeFileSync(join(dataDir, 'private.txt'), 'private');
  const { app } = (await setUp({ env: { WEB_DIR: join(dataDir, 'web') } })).server;

  const page = await app.inject('/');
  expect(page.body).toContain('Mining Daily Log');
  expect(page.headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'public, max-age=0',
    'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'self';/),
  });
  const bundle = await app.inject({ url: '/app.js', headers: { 'accept-encoding': 'gzip' } });
  expect(gunzipSync(bundle.rawPayload).toString()).toBe(script);
  for (const url of ['/missing.js', '/..%2fprivate.txt', '/%2e%2e/private.txt', '/%00']) {
    expect(outcome(await app.inject(url)), url).toBe('404 not_found');
  }
});

test('without a web build the API still runs', async () => {
  const { app } = (await setUp()).server;
  expect(outcome(await app.inject('/'))).toBe('404 not_found');
  expect((await app.inject('/health')).json()).toEqual({ ok: true });
});
