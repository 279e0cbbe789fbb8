import { expect, test } from '@jest/globals';

import { Random } from '../../sim/random';
import { sampleForm } from '../../sim/sampleForms';
import { appModule, attachmentsIn, beginLog, launch, serveThisFile, untilStatus } from './app';
import { bytesAt, cacheFile, cacheUri, filesUnder, moveDocuments, purgeCache } from './fakes/disk';
import { photoAsset, videoAsset } from './fakes/imagePicker';
import { killApp, letTimePass, phone, resetPhone, setAppState, setNetwork } from './fakes/phone';
import { until } from './until';

const server = serveThisFile();

const goOffline = () => setNetwork({ type: 'none', isConnected: false, isInternetReachable: false });
const goOnline = () => setNetwork({ type: 'wifi', isConnected: true, isInternetReachable: true });

async function capture(account, target, source, asset) {
  phone.picker = async () => asset;
  await appModule('state/capture').captureInto(account, target, source);
}

const localBytes = async (account, logId) =>
  Promise.all((await attachmentsIn(account, logId)).map(async (file) => bytesAt(await account.fetchMedia(file))));

async function serverBytes(logId) {
  const { issues } = JSON.parse(await server.get(`/logs/${logId}`));
  return Promise.all(issues[0].attachments.map(({ remoteKey }) => server.get(`/media/${remoteKey}`)));
}

async function queueLogWithPhoto() {
  const account = await server.signIn();
  goOffline();
  const target = await beginLog(account);
  await capture(account, target, 'camera', photoAsset());
  expect(await account.logs.submit(target.logId)).toEqual({ outcome: 'queued' });
  return { account, logId: target.logId, bytes: await localBytes(account, target.logId) };
}

test('a log filed underground arrives with its media, after a restart and a reconnect', async () => {
  let account = await server.signIn();
  goOffline();
  const target = await beginLog(account);
  const { logId, issueId } = target;
  const { crew, minerals } = sampleForm(new Random(1), 0);
  account.logs.edit(logId, (form) => ({ ...form, crew, minerals }));
  await capture(account, target, 'camera', photoAsset());
  await capture(account, target, 'video', videoAsset());
  await until(async () => expect(await attachmentsIn(account, logId)).toHaveLength(2));
  const recording = await appModule('state/media').startRecording(() => {});
  phone.recorder.seconds = 10;
  recording.stop();
  await account.logs.attach(logId, issueId, (await recording.finished).clip);
  await account.logs.submit(logId);
  const bytes = await localBytes(account, logId);

  account = await launch();
  expect(account.logList.summary(logId).status).toBe('queued');
  goOnline();
  await untilStatus(account, logId, 'submitted');

  const stored = JSON.parse(await server.get(`/logs/${logId}`));
  expect(stored.crew.map(({ name }) => name)).toEqual(['Worker 1', 'Worker 2']);
  expect(stored.issues[0].attachments.map(({ kind, durationSec }) => [kind, durationSec])).toEqual([
    ['photo', undefined],
    ['video', 30],
    ['audio', 10],
  ]);
  expect(Buffer.concat(await serverBytes(logId)).equals(Buffer.concat(bytes))).toBe(true);
  expect([filesUnder(cacheUri), phone.strayRequests]).toEqual([[], []]);
});

test('an .m4a clip, as the first release recorded, arrives whole and opens from the server', async () => {
  const account = await server.signIn();
  const { logId, issueId } = await beginLog(account);
  const uri = cacheFile('Audio', '.m4a', 'speech');
  const clip = await account.logs.attach(logId, issueId, { uri, kind: 'audio', mimeType: 'audio/mp4' });
  await account.logs.submit(logId);
  await untilStatus(account, logId, 'submitted');
  await account.logs.close(logId);
  expect((await account.files.freeDelivered()).freedBytes).toBe(clip.sizeBytes);

  const fetched = await account.fetchMedia((await attachmentsIn(account, logId))[0]);
  expect([fetched.endsWith(`${clip.id}.m4a`), bytesAt(fetched).toString()]).toEqual([true, 'speech']);
});

test('queued media uploads after the cache is cleared and the documents folder has moved', async () => {
  const { logId, bytes } = await queueLogWithPhoto();
  killApp();
  purgeCache();
  moveDocuments();
  goOnline();

  await untilStatus(await launch(), logId, 'submitted');
  expect(await serverBytes(logId)).toEqual(bytes);
});

test('Wi-Fi that reaches our server but not the internet sends the log', async () => {
  const { account, logId } = await queueLogWithPhoto();
  setNetwork({ type: 'wifi', isConnected: true, isInternetReachable: false });

  await untilStatus(account, logId, 'submitted');
  expect(phone.strayRequests).toEqual([]);
});

test('signal that returned in the background is used on return to the app', async () => {
  const { account, logId } = await queueLogWithPhoto();
  setAppState('background');
  goOnline();
  setAppState('active');

  await untilStatus(account, logId, 'submitted');
});

test('the background task sends the outbox with no screen and the phone locked', async () => {
  const { logId, bytes } = await queueLogWithPhoto();
  killApp();
  setAppState('background');
  goOnline();

  appModule('state/session');
  await phone.definedTasks.get([...phone.scheduledTasks.keys()][0])();
  expect(await serverBytes(logId)).toEqual(bytes);
});

test('a request that stalls in the background task ends, and the next run sends the log', async () => {
  const { logId, bytes } = await queueLogWithPhoto();
  killApp();
  setAppState('background');
  goOnline();
  const route = phone.server;
  let hasStalled = false;
  phone.server = (request) => (request.method === 'PUT' ? new Promise(() => (hasStalled = true)) : route(request));

  appModule('state/session');
  const task = phone.definedTasks.get([...phone.scheduledTasks.keys()][0]);
  const firstRun = task();
  await until(() => expect(hasStalled).toBe(true));
  phone.server = route;
  letTimePass(60_000);
  await firstRun;

  await task();
  expect(await serverBytes(logId)).toEqual(bytes);
});

test('a phone whose keystore has lost the token keeps its queue, and sends it after a sign-in', async () => {
  const { logId } = await queueLogWithPhoto();
  phone.keychain.clear();
  goOnline();

  const account = await launch();
  expect([account.runner.status.getState().needsSignIn, account.logList.summary(logId).status]).toEqual([
    true,
    'queued',
  ]);
  await untilStatus(await server.signIn(), logId, 'submitted');
});

test('a new phone downloads a photo when it is opened', async () => {
  const { account, logId, bytes } = await queueLogWithPhoto();
  goOnline();
  await untilStatus(account, logId, 'submitted');
  const route = phone.server;
  killApp();
  resetPhone();
  phone.server = route;

  const second = await server.signIn();
  await untilStatus(second, logId, 'submitted');
  expect(await second.media.list()).toEqual([]);
  expect(await localBytes(second, logId)).toEqual(bytes);
});
