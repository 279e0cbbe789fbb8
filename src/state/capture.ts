import { Platform } from 'react-native';

import { blankIssue } from '../rules/form/logForm';
import { withRow } from '../rules/form/rowEditing';
import { systemClock } from '../services/clock';
import type { Captured, PickSource } from '../services/media/captured';
import { discardFile, freeBytes } from '../services/media/localFiles';
import { openPicker, takeOrphanedPick } from '../services/media/picker';
import { preparePick } from '../services/media/preparePick';
import { requireAccess } from '../services/media/sensorAccess';
import type { ScreenAccount } from './account';

const VIDEO_ROOM_BYTES = 200 * 2 ** 20;

/** With `newIssue`, the issue is made only once there is a picture for it. */
export type CaptureTarget = { logId: string; issueId: string; newIssue?: boolean };

/** The free space, if it is too little to record a video without a warning. */
export async function scantSpace(): Promise<number | undefined> {
  const free = await freeBytes();
  return free !== undefined && free < VIDEO_ROOM_BYTES ? free : undefined;
}

/** Opens the camera or library and attaches what comes back. Resolves false when the user backs out. */
export async function captureInto(account: ScreenAccount, target: CaptureTarget, source: PickSource): Promise<boolean> {
  if (source !== 'library') await requireAccess('camera');
  // Android's camera app has a microphone permission of its own.
  if (source === 'video' && Platform.OS === 'ios') await requireAccess('microphone');

  // The system may end the app to make room for the camera.
  await account.logs.save(target.logId);
  await account.profile.prefer({ pendingCapture: target });

  const picked = await openPicker(source);
  if (picked) await attachPick(account, target, picked);
  return picked !== undefined;
}

/**
 * Attaches what the camera took after Android had ended the app, and gives its log's id.
 * The target stays stored when there is nothing yet, since the camera may still be open.
 */
export async function recoverPendingCapture(account: ScreenAccount): Promise<string | undefined> {
  const target = account.profile.preferences().pendingCapture;
  const picked = target && (await takeOrphanedPick());
  if (!target || !picked) return undefined;

  // A new log that began with the photo had nothing to store.
  const logId = account.logList.summary(target.logId) ? target.logId : account.logs.create();
  await attachPick(account, { ...target, logId, newIssue: true }, picked);
  return logId;
}

async function attachPick({ logs }: ScreenAccount, target: CaptureTarget, picked: Captured): Promise<void> {
  const { logId, issueId, newIssue } = target;
  const file = await preparePick(picked);
  await logs.open(logId);
  try {
    if (newIssue) logs.edit(logId, (form) => withRow(form, 'issues', blankIssue(issueId, systemClock.now())));
    await logs.attach(logId, issueId, file);
  } finally {
    await Promise.all([logs.close(logId), discardFile(file.uri)]);
  }
}
