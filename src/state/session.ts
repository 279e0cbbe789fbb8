import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Account, Device } from '../services/account/account';
import { SessionKeeper, type Session, type SignInFields } from '../services/account/sessionKeeper';
import { systemClock } from '../services/clock';
import { defineBackgroundSync, scheduleBackgroundSync } from '../services/device/backgroundSync';
import { refreshConnection, watchConnection } from '../services/device/connectivity';
import { setKeepAwake } from '../services/device/keepAwake';
import { claimSoleInstance } from '../services/device/soleInstance';
import { deviceStorage } from '../services/device/storage';
import { clearToken, readToken, writeToken } from '../services/device/tokenVault';
import { openMediaFolder } from '../services/media/mediaFolder';
import { createTransport } from '../services/transport/transport';
import { messageOf } from '../utils/messageOf';
import { openVideoIntake } from './videos';

export { defaultServerUrl, serverUrlIsEditable } from '../services/device/serverAddress';

const OPEN_ELSEWHERE = 'The app is open in another tab. Close that one, and this one carries on.';
/** Lets the first screen draw before the media folder is listed. */
const SWEEP_DELAY_MS = 10_000;

const device: Device = {
  storage: deviceStorage,
  clock: systemClock,
  newId: randomUUID,
  decimalMark: (1.5).toLocaleString().includes(',') ? ',' : '.',
  openMediaFolder,
  createTransport,
  warn: (problem) => console.warn(problem),
};

const keeper = new SessionKeeper(device, { read: readToken, write: writeToken, clear: clearToken });
let started: Promise<void> | undefined;

function block(message: string): void {
  keeper.state.setState({ phase: 'blocked', message }, true);
}

function attend(account: Account): void {
  openVideoIntake(account, () => keeper.account() === account).catch(device.warn);
  account.runner.status.subscribe(({ sendingItemId }, before) => {
    if (Boolean(sendingItemId) !== Boolean(before.sendingItemId)) setKeepAwake(Boolean(sendingItemId));
  });
  systemClock.after(SWEEP_DELAY_MS, () => {
    if (keeper.account() === account) account.files.sweep().catch(device.warn);
  });
}

async function start(): Promise<void> {
  await claimSoleInstance(() => block(OPEN_ELSEWHERE));
  keeper.state.subscribe((session) => session.phase === 'signed-in' && attend(session.account));
  watchConnection((connected) => keeper.setConnected(connected));
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') Promise.all([refreshConnection(), keeper.wake()]).catch(device.warn);
    else keeper.account()?.logs.saveAll().catch(device.warn);
  });
  await keeper.start();
  scheduleBackgroundSync().catch(device.warn);
}

/** Opens the last session and starts the outbox, once, whether a screen or the background task asks first. */
export function startApp(): Promise<void> {
  started ??= start().catch((error: unknown) => block(messageOf(error)));
  return started;
}

defineBackgroundSync(() => startApp().then(() => keeper.wake()));

export function useSession(): Session {
  return useStore(keeper.state);
}

/** Rejects with a message fit to show. */
export function signIn(fields: SignInFields): Promise<void> {
  return keeper.signIn(fields);
}

/** Rejects, still signed in, if edits cannot be saved. */
export function signOut(): Promise<void> {
  return keeper.signOut();
}

/** How many logs the phone holds of an earlier account with this email. Undefined if it holds no such account. */
export function useEarlierLogs(): number | undefined {
  return useStore(keeper.state, (session) => (session.phase === 'signed-in' ? session.earlierLogs : undefined));
}

/** Rejects with a message fit to show. */
export function takeOverEarlierAccount(): Promise<void> {
  return keeper.takeOverEarlier();
}
