import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
  type ImagePickerResult,
} from 'expo-image-picker';

import { LIMITS } from '../../rules/values/limits';
import { AccessDenied, type Captured, type PickSource } from './captured';

const LAUNCHERS: Record<PickSource, () => Promise<ImagePickerResult>> = {
  camera: () => launchCameraAsync({ mediaTypes: 'images' }),
  library: () => launchImageLibraryAsync({ mediaTypes: 'images' }),
  video: () =>
    launchCameraAsync({
      mediaTypes: 'videos',
      videoMaxDuration: LIMITS.videoSeconds,
      // iOS only. Android's camera app keeps its own setting.
      videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    }),
};

/** Undefined when the user backs out. */
export async function openPicker(source: PickSource): Promise<Captured | undefined> {
  const result = await LAUNCHERS[source]().catch((error: { code?: string }) => {
    // Before Android 10 the camera also asks for storage access, by itself.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new AccessDenied('camera') : error;
  });
  return capturedOf(result);
}

/** What the picker returned while Android had closed the app behind it. */
export async function takeOrphanedPick(): Promise<Captured | undefined> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? capturedOf(result) : undefined;
}

function capturedOf({ assets }: ImagePickerResult): Captured | undefined {
  if (!assets?.[0]) return undefined;
  const { uri, type, mimeType, duration } = assets[0];
  return type === 'video'
    ? { uri, kind: 'video', mimeType: mimeType ?? 'video/mp4', durationSec: duration ? duration / 1000 : undefined }
    : { uri, kind: 'photo', mimeType: mimeType ?? 'image/jpeg' };
}
