import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { expect, test, vi } from 'vitest';

import { LIMITS } from '../../src/rules/values/limits';
import { uploadForm } from '../support/testServer';
import { fileLogWithPhoto, mediaFiles, openRequest, outcome, PATIENTLY, setUp } from './support';

const newIds = () => ({ attachmentId: randomUUID(), logId: randomUUID() });

async function openUpload(server, account, headers = {}) {
  const form = uploadForm(newIds(), '');
  const url = `${await server.listen()}/media`;
  const request = openRequest(url, 'POST', {
    ...account.headers,
    ...form.headers,
    connection: 'keep-alive',
    ...headers,
  });
  request.outgoing.write(form.head);

  /** Like a phone, it sends everything before it looks at the reply. */
  async function finish(sizeBytes: number) {
    const megabyte = Buffer.alloc(2 ** 20, 7);
    for (let left = sizeBytes; left > 0; left -= megabyte.length) {
      await new Promise((sent) => request.outgoing.write(megabyte.subarray(0, left), sent));
    }
    await once(request.outgoing.end(form.tail), 'finish');
    return request.reply;
  }
  return { ...request, finish };
}

test('an upload repeated, also at once, keeps one file and gets one reply', async () => {
  const { server, ana } = await setUp();
  const { attachmentId, logId } = newIds();
  const bytes = randomBytes(300_000);
  const replies = await Promise.all(Array.from({ length: 5 }, () => ana.upload(attachmentId, logId, bytes)));
  const { remoteKey } = replies[0].json();
  expect(replies.map((reply) => reply.json())).toEqual(Array(5).fill({ remoteKey, attachmentId, sizeBytes: 300_000 }));
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toHaveLength(1);

  const download = await ana.call('GET', `/media/${remoteKey}`, undefined, { 'accept-encoding': 'gzip' });
  expect(download.rawPayload.equals(bytes)).toBe(true);
});

test('the file of a submitted log cannot be swapped', async () => {
  const { server, ana } = await setUp();
  const { log, photo, remoteKey } = await fileLogWithPhoto(ana, 'evidence');
  await ana.upload(photo.id, log.id, 'tampered');
  expect(outcome(await ana.upload(photo.id, log.id, 'something else'))).toBe('422 invalid');
  expect((await ana.call('GET', `/media/${remoteKey}`)).body).toBe('evidence');
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toHaveLength(1);
});

test('media is served in ranges, and a file that is gone is not found', async () => {
  const { server, ana } = await setUp();
  const { remoteKey } = await fileLogWithPhoto(ana, '0123456789');
  const get = (range) => ana.call('GET', `/media/${remoteKey}`, undefined, { range });
  expect(await get('bytes=2-4')).toMatchObject({
    statusCode: 206,
    body: '234',
    headers: { 'content-range': 'bytes 2-4/10', 'cache-control': 'no-store' },
  });
  expect((await get('bytes=-3')).body).toBe('789');
  const beyond = await get('bytes=50-');
  expect([outcome(beyond), beyond.headers['content-range']]).toEqual(['416 invalid', 'bytes */10']);

  rmSync(mediaFiles(server.settings.dataDir, ana.user.id)[0]);
  expect(outcome(await get('bytes=0-'))).toBe('404 not_found');
});

test.each([
  ['video/mp4', 'video/mp4', 'inline'],
  ['audio/webm;codecs=opus', 'audio/webm', 'inline'],
  ['text/html', 'application/octet-stream', 'attachment'],
  ['image/svg+xml', 'application/octet-stream', 'attachment'],
])('a file sent as %s is served as %s, %s', async (sent, served, disposition) => {
  const { ana } = await setUp();
  const { remoteKey } = (await ana.upload(randomUUID(), randomUUID(), '<script>alert(1)</script>', sent)).json();
  expect((await ana.call('GET', `/media/${remoteKey}`)).headers).toMatchObject({
    'content-type': served,
    'content-disposition': expect.stringMatching(`^${disposition};`),
    'x-content-type-options': 'nosniff',
  });
});

test('a form that lacks a part is refused by name', async () => {
  const { server, ana } = await setUp();
  const post = async ({ payload, headers }) => (await ana.call('POST', '/media', payload, headers)).json().error;
  const refusal = (field) => ({ code: 'invalid', message: expect.stringMatching(`^${field}: `) });
  const misnamed = uploadForm(newIds(), 'x');
  misnamed.payload = Buffer.from(misnamed.payload.toString().replace('name="file"', 'name="photo"'));

  expect(await post(uploadForm({ attachmentId: randomUUID() }, 'x'))).toEqual(refusal('logId'));
  expect(await post(uploadForm({ ...newIds(), attachmentId: '../../x' }, 'x'))).toEqual(refusal('attachmentId'));
  expect(await post(misnamed)).toEqual(refusal('file'));
  expect(await post({ payload: newIds(), headers: {} })).toEqual(refusal('file'));
  expect(await post({ payload: 'x', headers: { 'content-type': 'multipart/form-data' } })).toEqual(refusal('file'));
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toEqual([]);
});

test('a form cut off anywhere is never a refusal, and keeps nothing', async () => {
  const { server, ana } = await setUp();
  const { payload, headers } = uploadForm(newIds(), 'some photo bytes');
  // The last two bytes are a line break that the format does not need.
  for (let length = 0; length < payload.length - 2; length++) {
    const reply = await ana.call('POST', '/media', payload.subarray(0, length), headers);
    expect(outcome(reply), `cut at ${length} of ${payload.length}`).toBe('503 unavailable');
  }
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toEqual([]);
});

test('a connection that drops during a file leaves nothing', async () => {
  const { server, ana } = await setUp();
  const { outgoing } = await openUpload(server, ana);
  outgoing.write(randomBytes(100_000));
  const files = () => mediaFiles(server.settings.dataDir, ana.user.id);
  await vi.waitFor(() => expect(files()).toHaveLength(1), PATIENTLY);
  outgoing.destroy();
  await vi.waitFor(() => expect(files()).toEqual([]), PATIENTLY);
});

test('an upload has no total time limit, but a silent one is dropped', async () => {
  const { server, ana } = await setUp();
  expect(server.app.server).toMatchObject({ requestTimeout: 0, timeout: 120_000 });
  server.app.server.timeout = 200;
  const { reply } = await openUpload(server, ana);
  expect(await reply).toMatchObject({ code: 'ECONNRESET' });
  await vi.waitFor(() => expect(mediaFiles(server.settings.dataDir, ana.user.id)).toEqual([]), PATIENTLY);
});

test.each([
  [0, '200', 1],
  [1, '413 too_large', 0],
])('a file of 200 MB and %i bytes: %s', async (extra, expected, kept) => {
  const { server, ana } = await setUp();
  const upload = await openUpload(server, ana);
  expect(outcome(await upload.finish(LIMITS.fileBytes + extra))).toBe(expected);
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toHaveLength(kept);
});

test('a file announced as too large is refused before it is sent', async () => {
  const { server, ana } = await setUp();
  const { reply } = await openUpload(server, ana, { 'content-length': 2 * LIMITS.fileBytes });
  expect(outcome(await reply)).toBe('413 too_large');
});

test('a large upload on an ended session hears its 401', async () => {
  const { server, ana } = await setUp();
  await ana.call('POST', '/auth/logout');
  const upload = await openUpload(server, ana);
  expect(outcome(await upload.finish(30 * 2 ** 20))).toBe('401 unauthorized');
});
