import { AppState } from 'react-native';

import { systemClock } from '../clock';
import type { Captured } from './captured';
import { findLeftover, setRecordingAside } from './leftovers';
import { discardFile, fileSize } from './localFiles';

/**
 * Android's picker copies a recording, then deletes it even if there was no room for the copy.
 * So the recording is set aside as the camera closes, and stands in for a copy that fails.
 */
export async function guardRecording(record: () => Promise<Captured | undefined>): Promise<Captured | undefined> {
  const startedAt = systemClock.now();
  let aside: string | undefined;
  const watching = AppState.addEventListener('change', (state) => {
    try {
      if (state === 'active') aside ??= setRecordingAside(startedAt);
    } catch (error) {
      console.info('The picker was there first:', error);
    }
  });

  try {
    const picked = await record().finally(() => watching.remove());
    // What was set aside may be the picker's finished copy.
    if (picked && aside && (await fileSize(picked.uri)) === undefined) return { ...picked, uri: aside };
    if (aside) await discardFile(aside);
    return picked;
  } catch (error) {
    const found = await findLeftover('video', startedAt);
    if (typeof found === 'string') throw error;
    return found;
  }
}
