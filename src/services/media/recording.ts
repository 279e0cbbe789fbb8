import { AppState } from 'react-native';

import { LIMITS } from '../../rules/values/limits';
import { systemClock } from '../clock';
import { setKeepAwake } from '../device/keepAwake';
import type { Captured } from './captured';
import { openMicrophone } from './microphone';
import { takenAtOf } from './takenAt';

const READ_EVERY_MS = 250;

export type RecordingEnd = 'stopped' | 'interrupted' | 'limit';

export type Recording = {
  stop(): void;
  /** Settles once, however the recording ends. There is no clip when it ended before any sound. */
  finished: Promise<{ clip?: Captured; end: RecordingEnd }>;
};

/** Records until it is stopped, reaches the cap, or loses the microphone to a call or to the background. */
export async function startRecording(onSeconds: (seconds: number) => void): Promise<Recording> {
  const microphone = await openMicrophone();
  const takenAt = takenAtOf(systemClock.now());
  let finish: (end: RecordingEnd) => void = () => {};
  const ending = new Promise<RecordingEnd>((resolve) => (finish = resolve));
  let durationSec = 0;

  async function read(): Promise<void> {
    // A recorder that no longer answers has been taken away too.
    const { live, seconds } = await microphone.read().catch(() => ({ live: false, seconds: 0 }));
    // iOS reports 0 from the moment that it pauses or stops.
    durationSec = Math.min(Math.max(durationSec, seconds), LIMITS.audioSeconds);
    onSeconds(durationSec);
    if (!live) finish('interrupted');
    else if (durationSec === LIMITS.audioSeconds) finish('limit');
  }

  const reading = setInterval(() => void read(), READ_EVERY_MS);
  // Phones give an app in the background silence, and may kill it without notice.
  const watching = AppState.addEventListener('change', (state) => state === 'background' && finish('interrupted'));
  setKeepAwake(true, 'recording');

  const finished = ending.then(async (end) => {
    clearInterval(reading);
    watching.remove();
    setKeepAwake(false, 'recording');
    await read();
    const file = await microphone.close();
    return { end, clip: file && ({ ...file, kind: 'audio', durationSec, takenAt } as const) };
  });
  return { stop: () => finish('stopped'), finished };
}
