import { afterAll, beforeEach, jest } from '@jest/globals';

import { isIos, killApp, phone, resetPhone, scrapPhone } from './fakes/phone';
import { FakeXMLHttpRequest } from './fakes/xmlHttpRequest';

jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./fakes/asyncStorage'));
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () =>
  jest.requireActual('./fakes/netInfo'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => globalThis.fakePhone.inExpoGo }));
jest.mock('expo-av', () => jest.requireActual('./fakes/av'));
jest.mock('expo-background-task', () => jest.requireActual('./fakes/backgroundTask'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fakes/legacyFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakes/imageManipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./fakes/imagePicker'));
jest.mock('expo-keep-awake', () => jest.requireActual('./fakes/keepAwake'));
jest.mock('expo-print', () => jest.requireActual('./fakes/print'));
jest.mock('expo-sharing', () => jest.requireActual('./fakes/sharing'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secureStore'));
jest.mock('expo-task-manager', () => jest.requireActual('./fakes/backgroundTask'));
jest.mock('react-native-compressor', () => jest.requireActual('./fakes/compressor'));
jest.mock('react-native/Libraries/AppState/AppState', () => jest.requireActual('./fakes/appState'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.requireActual('react-native-gesture-handler/jestSetup');

// Screens follow the store and the outbox, which change on their own time. Tests wait for what they expect.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
globalThis.XMLHttpRequest = FakeXMLHttpRequest;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.fetch = async (url) => {
  phone.strayRequests.push(String(url));
  throw new TypeError('Network request failed');
};

// A killed app's timers die with it.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((run, delayMs, ...parameters) => {
    const fire = () => run(...parameters);
    const isHeld = () => !isIos && phone.appState === 'background' && delayMs > 0;
    const timer = start(() => (isHeld() ? phone.overdueTimers.set(timer, fire) : fire()), delayMs);
    phone.timers.add(timer);
    return timer;
  }, start);
}

for (const name of ['clearTimeout', 'clearInterval']) {
  const stop = globalThis[name];
  globalThis[name] = (timer) => {
    phone.overdueTimers.delete(timer);
    stop(timer);
  };
}

beforeEach(resetPhone);
afterAll(() => {
  killApp();
  scrapPhone();
});
