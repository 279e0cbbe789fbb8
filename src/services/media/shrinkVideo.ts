import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { cacheDirectory } from 'expo-file-system/legacy';
import { AppState } from 'react-native';
import type { VideoCompressorType } from 'react-native-compressor';

import { systemClock } from '../clock';
import { setKeepAwake } from '../device/keepAwake';
import { discardFile } from './localFiles';
import { eraseMovieTags, movieSeconds } from './movieFile';

// Android copies the camera's sound, at up to 320 kbit/s. With that, two minutes come to 13.8 MB.
const SETTINGS = { compressionMethod: 'manual', maxSize: 640, bitrate: 600_000, progressDivider: 1 } as const;
const STALLED_MS = 60_000;
/** An encoder may drop a few frames at the end. */
const LOST_SECONDS_ALLOWED = 1;

const isAway = (): boolean => AppState.currentState === 'background';

/**
 * Writes a small H.264 MP4 of the whole video, and gives its address; undefined where there is no encoder.
 * Both files are left without their location.
 */
export async function shrinkVideo(uri: string, onProgress: (share: number) => void): Promise<string | undefined> {
  await eraseMovieTags(uri);
  if (isRunningInExpoGo()) return undefined;

  const encoded = await encodeInFront(uri, onProgress);
  // iOS leaves it in a folder from which the legacy functions will neither move nor delete.
  const shrunk = `${cacheDirectory}${randomUUID()}.mp4`;
  new File(encoded).move(new File(shrunk));

  try {
    const [whole = 0, kept] = [await movieSeconds(uri), await movieSeconds(shrunk)];
    if (!kept || kept < whole - LOST_SECONDS_ALLOWED) throw new Error('The encoder stopped short');
    // The library finds the place also where a maker hides it, and writes it into its own file.
    await eraseMovieTags(shrunk);
    return shrunk;
  } catch (error) {
    await discardFile(shrunk);
    throw error;
  }
}

/** A locked iPhone stops the encoder, and Android may hand it to the app in front. Neither is the video's fault. */
async function encodeInFront(uri: string, onProgress: (share: number) => void): Promise<string> {
  for (;;) {
    let wasAway = isAway();
    let onReturn = (): void => {};
    const watching = AppState.addEventListener('change', () => (isAway() ? (wasAway = true) : onReturn()));
    try {
      return await encode(uri, onProgress);
    } catch (error) {
      if (!wasAway) throw error;
      if (isAway()) await new Promise<void>((resolve) => (onReturn = resolve));
    } finally {
      watching.remove();
    }
  }
}

function encode(uri: string, onProgress: (share: number) => void): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws in Expo Go.
  const { Video } = require('react-native-compressor') as { Video: VideoCompressorType };
  let jobId = '';
  let cancelTimer = (): void => {};
  let giveUp: (error: Error) => void = () => {};

  /** Not in the background, where the system may freeze the encoder along with the app. */
  function watchForStall(): void {
    cancelTimer();
    if (isAway()) return;
    cancelTimer = systemClock.after(STALLED_MS, () => {
      Video.cancelCompression(jobId);
      giveUp(new Error('The encoder stalled'));
    });
  }

  function moved(share: number): void {
    watchForStall();
    onProgress(share);
  }

  const watching = AppState.addEventListener('change', watchForStall);
  setKeepAwake(true, 'shrinking');
  return new Promise<string>((resolve, reject) => {
    giveUp = reject;
    moved(0);
    Video.compress(uri, { ...SETTINGS, getCancellationId: (id) => (jobId = id) }, moved).then(resolve, reject);
  }).finally(() => {
    cancelTimer();
    watching.remove();
    setKeepAwake(false, 'shrinking');
  });
}
