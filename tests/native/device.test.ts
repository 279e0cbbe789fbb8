import { beforeEach, expect, jest, test } from '@jest/globals';

import { cacheFile, cacheUri, documentsUri, filesUnder } from './fakes/disk';
import { killApp, phone, setAppState, setNetwork } from './fakes/phone';
import { until } from './until';

const service = (name) => jest.requireActual(`../../src/services/${name}`);

beforeEach(killApp);

test('a network without internet counts as connected, and no outside host is asked', async () => {
  setNetwork({ isInternetReachable: false });
  const told = [];
  service('device/connectivity').watchConnection((connected) => told.push(connected));

  await until(() => expect(told).toEqual([true]));
  expect(phone.strayRequests).toEqual([]);
});

test('a change of network is told once, also one missed in the background', async () => {
  const { watchConnection, refreshConnection } = service('device/connectivity');
  const told = [];
  watchConnection((connected) => told.push(connected));
  await until(() => expect(told).toEqual([true]));

  setNetwork({ details: { strength: 40 } });
  setNetwork({ type: 'none', isConnected: false });
  setAppState('background');
  setNetwork({ type: 'cellular', isConnected: true });
  setAppState('active');
  await refreshConnection();

  expect(told).toEqual([true, false, true]);
});

test('the token stays out of plain storage, and the background task can read it', async () => {
  const { writeToken, readToken, clearToken } = service('device/tokenVault');
  await writeToken('secret');
  setAppState('background');

  expect(await readToken()).toBe('secret');
  expect(phone.storage.size).toBe(0);
  await clearToken();
  expect(await readToken()).toBeNull();
});

test('the screen stays on until its last reason ends', async () => {
  const { setKeepAwake } = service('device/keepAwake');
  setKeepAwake(true);
  setKeepAwake(true, 'recording');
  setKeepAwake(false);
  await until(() => expect([...phone.keptAwakeBy]).toEqual(['recording']));
  setKeepAwake(false, 'recording');
  await until(() => expect(phone.keptAwakeBy.size).toBe(0));
});

test('the background task reports how its run went', async () => {
  const { defineBackgroundSync, scheduleBackgroundSync } = service('device/backgroundSync');
  defineBackgroundSync(jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('No storage')));
  await scheduleBackgroundSync();

  const { Success, Failed } = jest.requireMock('expo-background-task').BackgroundTaskResult;
  const run = phone.definedTasks.get([...phone.scheduledTasks.keys()][0]);
  expect([await run(), await run()]).toEqual([Success, Failed]);
});

test("a media folder moves files out of the cache, and is one account's alone", async () => {
  const { openMediaFolder } = service('media/mediaFolder');
  const [ours, theirs] = [openMediaFolder('ana'), openMediaFolder('ben')];

  expect(await ours.adopt(cacheFile('ImagePicker', '.jpg', 'photo'), 'a.jpg')).toBe(5);
  expect(filesUnder(cacheUri)).toEqual([]);
  expect(await ours.list()).toEqual([{ name: 'a.jpg', sizeBytes: 5 }]);
  expect([await theirs.list(), await theirs.sizeOf('a.jpg'), await theirs.uriOf('a.jpg')]).toEqual([
    [],
    undefined,
    undefined,
  ]);

  await ours.remove('a.jpg');
  await ours.remove('a.jpg');
  expect(filesUnder(documentsUri())).toEqual([]);
  await expect(ours.adopt(`${cacheUri}gone.jpg`, 'b.jpg')).rejects.toThrow('no longer has that file');
});

test('waits go on through deep sleep, and a clock set back takes nothing from them', () => {
  const { systemClock } = service('clock');
  // On Android this counter stands still while the phone sleeps.
  const counter = jest.spyOn(performance, 'now').mockReturnValue(5000);
  const wall = jest.spyOn(Date, 'now').mockReturnValue(1e12);
  const start = systemClock.elapsed();
  const after = (awakeMs, wallMs) => {
    counter.mockReturnValue(performance.now() + awakeMs);
    wall.mockReturnValue(Date.now() + wallMs);
    return systemClock.elapsed() - start;
  };

  const readings = [after(100, 101), after(100, 3_600_000), after(100, -1e10), after(100, 60_000)];
  counter.mockRestore();
  wall.mockRestore();
  expect(readings.map(Math.round)).toEqual([100, 3_600_100, 3_600_200, 3_660_200]);
});
