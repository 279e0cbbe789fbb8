import { beforeEach, expect, jest, test } from '@jest/globals';
import { randomBytes } from 'node:crypto';

import { bytesAt, cacheFile, cacheUri, filesUnder } from './fakes/disk';
import { videoAsset } from './fakes/imagePicker';
import { isIos, killApp, letTimePass, phone, setAppState, setNetwork } from './fakes/phone';
import { until } from './until';

let folder, transport, requests, stopper, shares;

function launch() {
  killApp();
  folder = jest.requireActual('../../src/services/media/mediaFolder').openMediaFolder('ana');
  transport = jest.requireActual('../../src/services/transport/transport').createTransport(folder);
}

function apiAt(serverUrl) {
  const { ServerApi } = jest.requireActual('../../src/services/api/serverApi');
  return new ServerApi({ transport, clock: jest.requireActual('../../src/services/clock').systemClock, serverUrl });
}

function answerWith(reply) {
  phone.server = async (request) => {
    requests.push(request);
    return reply;
  };
}

const call = () => ({
  url: 'https://mine.test/media',
  headers: { authorization: 'Bearer t' },
  signal: stopper.signal,
  onProgress: (share) => shares.push(share),
});
const upload = () =>
  transport.upload({ ...call(), fields: { attachmentId: 'a', logId: 'l' }, fileName: 'a.mp4', mimeType: 'video/mp4' });
const download = () => transport.download({ ...call(), fileName: 'b.jpg', sizeBytes: 5 });
const store = (content) => folder.adopt(cacheFile('ImagePicker', '.mp4', content), 'a.mp4');
const storeHuge = () => folder.adopt(videoAsset({ sizeBytes: 200 * 2 ** 20 }).uri, 'a.mp4');
const silence = new Promise(() => {});

beforeEach(() => {
  [requests, shares, stopper] = [[], [], new AbortController()];
  answerWith({ status: 200, body: '{}' });
  launch();
});

test('JSON goes as it is given, and any status comes back as text', async () => {
  answerWith({ status: 429, headers: { 'Retry-After': '7' }, body: '{"error":1}' });
  const reply = await transport.send({ ...call(), method: 'PUT', body: '{"site":"Pit é"}' });

  expect(reply).toEqual({ status: 429, headers: { 'retry-after': '7' }, body: '{"error":1}' });
  expect(requests[0].body.toString()).toBe('{"site":"Pit é"}');
  expect(requests[0].headers).toMatchObject({ authorization: 'Bearer t', 'content-type': 'application/json' });
});

test('a call without a body names no content type', async () => {
  await transport.send({ ...call(), method: 'POST' });
  expect(requests[0].headers['content-type']).toBeUndefined();
});

test.each([2.5, 64.5])('an upload of %d MB is the fields, then the same bytes', async (megabytes) => {
  const content = randomBytes(megabytes * 2 ** 20);
  await store(content);
  answerWith({ status: 503, headers: { 'Content-Type': 'text/html' }, body: 'busy' });
  expect(await upload()).toEqual({ status: 503, headers: { 'content-type': 'text/html' }, body: 'busy' });

  const [{ method, headers, body }] = requests;
  const boundary = /^multipart\/form-data; boundary=(.+)$/.exec(headers['content-type'])[1];
  const part = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const opening = `${part}"attachmentId"\r\n\r\na\r\n${part}"logId"\r\n\r\nl\r\n${part}"file"; filename="a.mp4"\r\nContent-Type: video/mp4\r\n\r\n`;
  expect([method, headers.authorization, shares.at(-1)]).toEqual(['POST', 'Bearer t', 1]);
  expect(body.equals(Buffer.concat([Buffer.from(opening), content, Buffer.from(`\r\n--${boundary}--\r\n`)]))).toBe(
    true,
  );
  expect(filesUnder(cacheUri)).toEqual([]);
});

test('a 200 MB video is never held in memory', async () => {
  await storeHuge();
  await upload();

  expect(requests[0].body.length).toBeGreaterThan(200 * 2 ** 20);
  expect(phone.largestRead).toBeLessThanOrEqual(2 ** 20);
  expect(phone.openHandles).toBe(0);
});

test('an upload fails at once without a network, or without its file', async () => {
  await expect(upload()).rejects.toThrow('a.mp4 is not on this phone');
  await store('video');
  setNetwork({ isConnected: false });
  await expect(upload()).rejects.toThrow(/offline|Network Error/);
  expect(filesUnder(cacheUri)).toEqual([]);
});

test.each([
  ['call', () => transport.send({ ...call(), method: 'GET' })],
  ['upload', upload],
  ['download', download],
])('a hanging %s ends when it is aborted, and leaves nothing', async (_name, start) => {
  await store('video');
  answerWith(silence);
  const hanging = start();
  await until(() => expect(requests).toHaveLength(1));
  stopper.abort();

  await expect(hanging).rejects.toThrow();
  expect(filesUnder(cacheUri)).toEqual([]);
  await expect(start()).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('what a killed transfer left is removed at the next launch', async () => {
  await store('video');
  answerWith(silence);
  void upload();
  void download();
  await until(() => expect(requests).toHaveLength(2));
  expect(filesUnder(cacheUri)).toHaveLength(1);

  launch();
  await until(() => expect(filesUnder(cacheUri)).toEqual([]));
  expect(await folder.list()).toEqual([{ name: 'a.mp4', sizeBytes: 5 }]);
});

test('a download becomes a media file only when it is whole', async () => {
  answerWith({ status: 404, body: '{"a"}' });
  expect(await download()).toMatchObject({ status: 404, body: '{"a"}' });
  answerWith({ status: 200, body: '<html>Sign in to the Wi-Fi</html>' });
  await expect(download()).rejects.toThrow('did not arrive whole');
  expect(await folder.list()).toEqual([]);

  answerWith({ status: 200, body: 'photo' });
  expect((await download()).status).toBe(200);
  expect(bytesAt(await folder.uriOf('b.jpg')).toString()).toBe('photo');
  expect(filesUnder(cacheUri)).toEqual([]);
});

test('a phone with no space left sends the longest video that an iPhone records', async () => {
  await folder.adopt(videoAsset({ sizeBytes: 60 * 2 ** 20 }).uri, 'a.mp4');
  phone.freeBytes = 0;
  expect((await upload()).status).toBe(200);
});

test("transfers side by side never share iOS's unlocked dispatcher", async () => {
  await store('video');
  answerWith({ status: 200, body: 'photo' });
  const replies = await Promise.all([upload(), upload(), upload(), download(), download()]);

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(phone.mostFileTasks).toBeLessThanOrEqual(1);
});

test('in the background the system ends a stalled call, with no help from a timer', async () => {
  answerWith(silence);
  setAppState('background');
  const outcome = apiAt('https://mine.test')
    .user()
    .catch((error) => error.kind);
  await until(() => expect(requests).toHaveLength(1));
  expect([...phone.nativeTimeouts]).toMatchObject([{ afterMs: 20_000 }]);

  letTimePass(20_000);
  expect(await outcome).toBe('no_answer');
});

test('with the app open, a slow reply has no limit on its total time', async () => {
  answerWith(silence);
  void apiAt('https://mine.test').changesSince('');
  await until(() => expect(requests).toHaveLength(1));
  expect(phone.nativeTimeouts.size).toBe(0);
});

test('a build that refuses plain HTTP says so', async () => {
  phone.releaseBuild = true;
  const signingIn = apiAt(isIos ? 'http://logs.mine.test' : 'http://192.168.1.20:8080').signIn('ana@mine.test', 'x');

  await expect(signingIn).rejects.toThrow('does not allow plain http://');
  expect(requests).toEqual([]);
});

test.each([
  ['Unable to parse TLS packet header', /no certificate that this phone trusts/],
  ['Trust anchor for certification path not found.', /no certificate that this phone trusts/],
  ['An SSL error has occurred and a secure connection to the server cannot be made.', /no certificate/],
  ['SSL handshake timed out', /Check your connection/],
])('the system\'s "%s" is told as %s', async (reason, told) => {
  phone.server = () => Promise.reject(new Error(reason));
  await expect(apiAt('https://192.168.1.20:8080').signIn('ana@mine.test', 'x')).rejects.toThrow(told);
});

test('where a full phone cannot prepare a huge upload, that is not taken for a lack of signal', async () => {
  const id = '00000000-0000-4000-8000-000000000001';
  await folder.adopt(videoAsset({ sizeBytes: 65 * 2 ** 20 }).uri, `${id}.mp4`);
  answerWith({ status: 200, body: JSON.stringify({ remoteKey: 'key', attachmentId: id, sizeBytes: 5 }) });
  phone.freeBytes = 0;

  const api = apiAt('https://mine.test');
  const outcome = await api.upload(id, { id, kind: 'video', sizeBytes: 5 }).catch((error) => error.message);
  expect(outcome).toMatch(isIos ? /out of space/ : /^key$/);
});
