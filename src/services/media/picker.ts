import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { LIMITS } from '../../rules/values/limits';
import { systemClock } from '../clock';
import { AccessDenied, refuseForSpace, type Captured, type PickSource } from './captured';
import { guardRecording } from './guardRecording';
import { takenAtFromExif, takenAtOf } from './takenAt';

const LAUNCHERS: Record<PickSource, () => Promise<ImagePickerResult>> = {
  camera: () => launchCameraAsync({ mediaTypes: 'images' }),
  library: () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      exif: true,
      // Has iOS convert a HEIC, since the image manipulator fails on one with 10-bit colour.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  video: () =>
    launchCameraAsync({
      mediaTypes: 'videos',
      videoMaxDuration: LIMITS.videoSeconds,
      // iOS only. Android's camera app keeps its own setting.
      videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    }),
};

/** Undefined when the user backs out. */
export function openPicker(source: PickSource): Promise<Captured | undefined> {
  return source === 'video' && Platform.OS === 'android' ? guardRecording(() => pick(source)) : pick(source);
}

async function pick(source: PickSource): Promise<Captured | undefined> {
  const result = await LAUNCHERS[source]().catch((error: Error & { code?: string }) => {
    if (error.message.includes('ENOSPC')) refuseForSpace(error);
    // Before Android 10 the camera also asks for storage access, by itself.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new AccessDenied('camera') : error;
  });
  return result.assets?.[0] && capturedOf(result.assets[0], source);
}

function capturedOf({ uri, type, mimeType, duration, exif }: ImagePickerAsset, source: PickSource): Captured {
  const takenAt =
    source === 'library'
      ? takenAtFromExif(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal)
      : takenAtOf(systemClock.now());
  if (type !== 'video') return { uri, kind: 'photo', mimeType: mimeType ?? 'image/jpeg', takenAt };
  const durationSec = duration ? duration / 1000 : undefined;
  return { uri, kind: 'video', mimeType: mimeType ?? 'video/mp4', durationSec, takenAt };
}
