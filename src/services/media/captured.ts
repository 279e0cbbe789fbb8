import type { MediaKind } from '../../rules/log/vocabulary';

/** A file fresh from the camera, the library or the microphone, still where the system left it. */
export type Captured = { uri: string; kind: MediaKind; mimeType: string; durationSec?: number; takenAt?: string };

export type PickSource = 'camera' | 'library' | 'video';

export type CaptureSource = PickSource | 'audio';

export type Sensor = 'camera' | 'microphone';

export type OpenMicrophone = {
  /** `live` turns false when the system takes the microphone away. */
  read(): Promise<{ live: boolean; seconds: number }>;
  /** Finishes the file. Undefined when no sound had come yet. */
  close(): Promise<Pick<Captured, 'uri' | 'mimeType'> | undefined>;
};

export class AccessDenied extends Error {
  constructor(readonly sensor: Sensor) {
    super(`Access to the ${sensor} is turned off`);
  }
}

/** The systems' own words for a file that cannot be stored are no help to the user. */
export function refuseForSpace(cause: unknown): never {
  throw new Error('This phone could not store the file. Free some space, then try again.', { cause });
}
