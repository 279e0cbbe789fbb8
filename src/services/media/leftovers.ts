import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { cacheDirectory } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { aacSeconds } from './aacFile';
import type { Captured, CaptureSource } from './captured';
import { discardFile } from './localFiles';
import { movieSeconds } from './movieFile';
import { takenAtOf } from './takenAt';

// The picker's own getPendingResultAsync needs state that is saved on an orderly exit, which a kill skips.
// So we look where the libraries have the camera and the recorder write.
const PICKER_FOLDER = `${cacheDirectory}ImagePicker/`;
const RECORDER_FOLDER = `${cacheDirectory}${Platform.OS === 'ios' ? 'AV' : 'Audio'}/`;
/** Some file systems keep times in whole seconds. */
const FILE_TIME_STEP_MS = 1000;

type Leftover = { uri: string; size: number; writtenAt: number };

/** Largest first. */
function writtenSince(folderUri: string, since: number): Leftover[] {
  const folder = new Directory(folderUri);
  return (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .map(({ uri, size, modificationTime }) => ({ uri, size, writtenAt: modificationTime ?? 0 }))
    .filter(({ writtenAt }) => writtenAt > since - FILE_TIME_STEP_MS)
    .sort((one, other) => other.size - one.size);
}

/**
 * Renames what the camera has written since then, so that the picker cannot delete it, and gives its new address.
 * Blocks, since on Android every asynchronous call would queue behind the picker's work.
 */
export function setRecordingAside(startedAt: number): string | undefined {
  const [recording] = writtenSince(PICKER_FOLDER, startedAt);
  if (!recording?.size) return undefined;
  const aside = `${PICKER_FOLDER}${randomUUID()}.mp4`;
  new File(recording.uri).move(new File(aside));
  return aside;
}

/** What a capture that began at `startedAt` had written when the app was ended: nothing, or a file that will not open. */
export async function findLeftover(
  source: CaptureSource,
  startedAt: number,
): Promise<Captured | 'nothing' | 'unusable'> {
  // Any second file is the picker's unfinished copy of the first.
  const [file, ...copies] = writtenSince(source === 'audio' ? RECORDER_FOLDER : PICKER_FOLDER, startedAt);
  await Promise.all(copies.map(({ uri }) => discardFile(uri)));
  if (!file) return 'nothing';

  const found = file.size === 0 ? 'nothing' : await identify(file, source, startedAt);
  if (typeof found === 'string') await discardFile(file.uri);
  return found;
}

async function identify(
  { uri, writtenAt }: Leftover,
  source: CaptureSource,
  startedAt: number,
): Promise<Captured | 'unusable'> {
  if (source === 'audio') {
    const durationSec = await aacSeconds(uri);
    return durationSec
      ? { uri, kind: 'audio', mimeType: 'audio/aac', durationSec, takenAt: takenAtOf(startedAt) }
      : 'unusable';
  }
  const takenAt = source === 'library' ? undefined : takenAtOf(writtenAt);
  if (source !== 'video') return { uri, kind: 'photo', mimeType: 'image/jpeg', takenAt };

  const durationSec = await movieSeconds(uri);
  const mimeType = uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  return durationSec === undefined ? 'unusable' : { uri, kind: 'video', mimeType, durationSec, takenAt };
}
