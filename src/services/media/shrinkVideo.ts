import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { cacheDirectory } from 'expo-file-system/legacy';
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

/**
 * Writes a small H.264 MP4 of the whole video, and gives its address; undefined where there is no encoder.
 * Both files are left without their location.
 */
export async function shrinkVideo(uri: string, onProgress: (share: number) => void): Promise<string | undefined> {
  await eraseMovieTags(uri);
  if (isRunningInExpoGo()) return undefined;

  setKeepAwake(true, 'shrinking');
  const encoded = await encode(uri, onProgress).finally(() => setKeepAwake(false, 'shrinking'));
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

function encode(uri: string, onProgress: (share: number) => void): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws in Expo Go.
  const { Video } = require('react-native-compressor') as { Video: VideoCompressorType };
  let jobId = '';
  let cancelTimer = (): void => {};

  return new Promise<string>((resolve, reject) => {
    function moved(share: number): void {
      cancelTimer();
      cancelTimer = systemClock.after(STALLED_MS, () => {
        Video.cancelCompression(jobId);
        reject(new Error('The encoder stalled'));
      });
      onProgress(share);
    }
    moved(0);
    Video.compress(uri, { ...SETTINGS, getCancellationId: (id) => (jobId = id) }, moved).then(resolve, reject);
  }).finally(() => cancelTimer());
}
