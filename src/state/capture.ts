import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { blankIssue } from '../rules/form/logForm';
import { withRow } from '../rules/form/rowEditing';
import { systemClock } from '../services/clock';
import type { Captured, CaptureSource, PickSource } from '../services/media/captured';
import { findLeftover } from '../services/media/leftovers';
import { discardFile, freeBytes } from '../services/media/localFiles';
import { openPicker } from '../services/media/picker';
import { preparePhoto } from '../services/media/preparePhoto';
import { requireAccess } from '../services/media/sensorAccess';
import type { ScreenAccount } from './account';
import { useIsShrinking, videoIntakeOf, type IntakeEntry } from './videos';

// Android's picker needs room for a copy of a recording of up to 300 MB.
const VIDEO_ROOM_BYTES = (Platform.OS === 'android' ? 600 : 200) * 2 ** 20;
const PICKER_STUCK =
  'Android has left the camera and the library stuck. Close this app from the list of recent apps, then open it again. Your log is saved.';

/** With `newIssue`, the issue is made only once there is a picture for it. */
export type CaptureTarget = { logId: string; issueId: string; newIssue?: boolean };

/** Hears of a video that is safe on the phone, but could not be attached. */
export type OnHeld = (video: IntakeEntry) => void;

/** What became of a capture that the app did not live to finish. */
export type Recovery = { source: CaptureSource; logId?: string; wasKept: boolean };

/** The capture that a screen is waiting for. */
const underWay = createStore<{ source: CaptureSource; logId: string } | undefined>(() => undefined);
let pickerIsStuck = false;

/** The free space, if it is too little to record a video without a warning. */
export async function scantSpace(): Promise<number | undefined> {
  const free = await freeBytes();
  return free !== undefined && free < VIDEO_ROOM_BYTES ? free : undefined;
}

/** While this holds, sending the log would leave a photo or a recording behind. */
export function useAwaitsMedia(logId: string): boolean {
  // A browser may never say that its file chooser was closed.
  const isCapturing = useStore(underWay, (capture) => capture?.logId === logId && Platform.OS !== 'web');
  return useIsShrinking(logId) || isCapturing;
}

/** Stores the log and where the capture belongs, since the system may end the app meanwhile, and then runs it. */
export async function whileCapturing<Result>(
  { logs, profile }: ScreenAccount,
  target: CaptureTarget,
  source: CaptureSource,
  capture: () => Promise<Result>,
): Promise<Result> {
  await logs.save(target.logId);
  const pendingCapture = { ...target, source, startedAt: systemClock.now() };
  underWay.setState(pendingCapture, true);
  let isOver = true;
  try {
    await profile.prefer({ pendingCapture });
    return await capture();
  } catch (error) {
    // A video that could not be moved is still where the camera left it, and is looked for again.
    isOver = source !== 'video';
    throw error;
  } finally {
    if (underWay.getState() === pendingCapture) {
      if (isOver) await profile.prefer({ pendingCapture: undefined }).catch(console.warn);
      underWay.setState(undefined, true);
    }
  }
}

/**
 * Opens the camera or library and attaches what comes back; a video is then safe, and follows once it has been shrunk.
 * Resolves false when the user backs out.
 */
export async function captureInto(
  account: ScreenAccount,
  target: CaptureTarget,
  source: PickSource,
  onHeld: OnHeld,
): Promise<boolean> {
  if (source !== 'library') await requireAccess('camera');
  // Android's camera app has a microphone permission of its own.
  if (source === 'video' && Platform.OS === 'ios') await requireAccess('microphone');

  return whileCapturing(account, target, source, async () => {
    const picked = await openPicker(source);
    if (!picked && pickerIsStuck) throw new Error(PICKER_STUCK);
    if (picked) await keep(account, target, picked, onHeld);
    return picked !== undefined;
  });
}

/**
 * For when the screens are built anew. If Android destroyed them behind the picker and let the process live, the picker
 * never answers, and calls every later pick cancelled.
 */
export function abandonCapture(): void {
  const capture = underWay.getState();
  if (capture && capture.source !== 'audio') pickerIsStuck = true;
  underWay.setState(undefined, true);
}

/** Attaches what the camera or the recorder had written when the app was ended. Call with the app in front. */
export async function recoverCapture(account: ScreenAccount, onHeld: OnHeld): Promise<Recovery | undefined> {
  const { logs, logList, profile } = account;
  const pending = profile.preferences().pendingCapture;
  if (!pending?.source || pending.startedAt === undefined || underWay.getState()) return undefined;

  const { source, startedAt, issueId } = pending;
  const recovering = { source, logId: pending.logId };
  underWay.setState(recovering, true);
  try {
    const found = await findLeftover(source, startedAt);
    let logId = logList.summary(pending.logId)?.id;
    if (typeof found !== 'string') {
      // A new log that began with the photo had nothing to store.
      logId ??= logs.create();
      await keep(account, { logId, issueId, newIssue: true }, found, onHeld);
    }
    if (underWay.getState() === recovering) await profile.prefer({ pendingCapture: undefined });
    // A picker that wrote nothing was backed out of.
    return found === 'nothing' && source !== 'audio'
      ? undefined
      : { source, logId, wasKept: typeof found !== 'string' };
  } finally {
    if (underWay.getState() === recovering) underWay.setState(undefined, true);
  }
}

async function keep(account: ScreenAccount, target: CaptureTarget, captured: Captured, onHeld: OnHeld): Promise<void> {
  const { logs } = account;
  const { logId, issueId, newIssue } = target;
  const file = captured.kind === 'photo' ? await preparePhoto(captured) : captured;
  await logs.open(logId);
  try {
    if (newIssue) logs.edit(logId, (form) => withRow(form, 'issues', blankIssue(issueId, systemClock.now())));
    if (file.kind === 'video') {
      const { outcome } = await videoIntakeOf(account).take(target, file);
      outcome.then((held) => held && onHeld(held), console.warn);
    } else {
      await logs.attach(logId, issueId, file);
    }
  } finally {
    // A photo is our own copy. A recording is the only one.
    await Promise.all([logs.close(logId), file.kind === 'photo' && discardFile(file.uri)]);
  }
}
