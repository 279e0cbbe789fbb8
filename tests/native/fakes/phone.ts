import { jest } from '@jest/globals';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** What a phone holds and how it is set. Tests read and change this; every test starts with a new one. */
const newPhone = () => ({
  storage: new Map(),
  storageCapBytes: isIos ? Infinity : 6 * 2 ** 20,
  /** iOS keeps values that it failed to write, and serves them until the app ends. */
  storageReadCache: new Map(),
  keychain: new Map(),
  keychainLocked: false,
  documents: 'documents',
  freeBytes: 8 * 2 ** 30,
  /** The most bytes of one file that JavaScript or the system has held in memory. */
  largestRead: 0,
  openHandles: 0,
  heldImages: 0,
  granted: { camera: true, microphone: true },
  asked: [],
  /** Stands for the user in the camera or library: gives an asset, or nothing to cancel. */
  picker: async () => undefined,
  /** Stands for the video encoder at work. It may report progress, throw, or give how many seconds it got through. */
  encoder: async (_onProgress) => undefined,
  cancelledEncodings: 0,
  /** When the app hears that it is in front again, while Android's picker copies a recording. */
  backInFront: 'during the copy',
  inExpoGo: false,
  audioMode: {},
  recorder: undefined,
  sounds: [],
  network: { type: 'wifi', isConnected: true, isInternetReachable: true },
  /** Answers each request `{ method, url, headers, body }` with `{ status, headers, body }`. */
  server: async () => Promise.reject(new Error('No server')),
  strayRequests: [],
  /** A release build on Android refuses plain HTTP. On iOS every build does, except to the local network. */
  releaseBuild: false,
  /** The timeouts that the system keeps, as `{ afterMs, fire }`. `letTimePass` fires them. */
  nativeTimeouts: new Set(),
  /** The most tasks that expo-file-system's unlocked iOS dispatcher has held at once. */
  mostFileTasks: 0,
  /** How the print dialog and the share sheet end: 'done', 'cancelled' or 'broken'. */
  outlet: 'done',
  printJobs: [],
  shared: [],
  keptAwakeBy: new Set(),
  appState: 'active',
  scheduledTasks: new Map(),
});

/** What ends with the app's process. */
const newProcess = () => ({
  launch: Symbol('launch'),
  timers: new Set(),
  /** Android runs no JavaScript timers in the background. These are due, and run on return. */
  overdueTimers: new Map(),
  appStateListeners: new Set(),
  definedTasks: new Map(),
  /** Android answers "cancelled" while a picker has not returned, which one whose activity was destroyed never does. */
  isPickerOpen: false,
  networkChanged: () => {},
});

// Kept outside the module registry, which a relaunch empties.
export const phone = (globalThis.fakePhone ??= {
  root: mkdtempSync(join(tmpdir(), 'phone-')),
  ...newPhone(),
  ...newProcess(),
});

export function scrapPhone() {
  rmSync(phone.root, { recursive: true, force: true });
}

export function resetPhone() {
  scrapPhone();
  Object.assign(phone, newPhone());
  for (const folder of [phone.documents, 'cache']) mkdirSync(join(phone.root, folder), { recursive: true });
}

/** Ends the app without notice. The next `require` of its code is a new launch. */
export function killApp() {
  phone.timers.forEach((timer) => clearTimeout(timer));
  phone.storageReadCache.clear();
  Object.assign(phone, newProcess(), { recorder: undefined });
  jest.resetModules();
}

const launch = phone.launch;

/** Makes an asynchronous native call, which neither acts nor answers once the app that made it has been killed. */
export const nativeCall =
  (work) =>
  async (...parameters) => {
    const whileAlive = () => (phone.launch === launch ? undefined : new Promise(() => {}));
    await whileAlive();
    try {
      return await work(...parameters);
    } finally {
      await whileAlive();
    }
  };

export const codedError = (code, message = code) => Object.assign(new Error(message), { code });

export function setAppState(state) {
  phone.appState = state;
  if (isIos && state === 'background' && phone.recorder) phone.recorder.live = false;
  [...phone.appStateListeners].forEach((listener) => listener(state));
  if (state !== 'active') return;
  const overdue = [...phone.overdueTimers.values()];
  phone.overdueTimers.clear();
  overdue.forEach((run) => run());
}

/** For the system alone: JavaScript's timers are not moved on. */
export function letTimePass(ms) {
  for (const { afterMs, fire } of [...phone.nativeTimeouts]) if (afterMs <= ms) fire();
}

export function setNetwork(change) {
  Object.assign(phone.network, change);
  if (!isIos || phone.appState === 'active') phone.networkChanged();
}
