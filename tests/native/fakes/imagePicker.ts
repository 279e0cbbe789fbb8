import { truncateSync } from 'node:fs';

import { cacheFile, pathOf } from './disk';
import { codedError, isIos, nativeCall, phone } from './phone';

export const UIImagePickerControllerQualityType = { High: 0, Medium: 1, Low: 2, VGA640x480: 3 };

/** A fake picture is JSON that describes it. This one was taken upright, so it is stored on its side. */
export function photoAsset(changes = {}) {
  const picture = { format: 'heic', width: 4032, height: 3024, onItsSide: true, gps: [5.3, -1.99], ...changes };
  const uri = cacheFile('ImagePicker', `.${picture.format}`, JSON.stringify(picture));
  const { width, height } = picture;
  return { uri, type: 'image', mimeType: `image/${picture.format}`, width, height, duration: null, fileSize: 1 };
}

export function videoAsset({ seconds = 30, sizeBytes = 5000 } = {}) {
  const uri = cacheFile('ImagePicker', isIos ? '.mov' : '.mp4', 'moving pictures');
  truncateSync(pathOf(uri), sizeBytes);
  return {
    uri,
    type: 'video',
    mimeType: isIos ? 'video/quicktime' : 'video/mp4',
    duration: seconds * 1000,
    fileSize: 1,
  };
}

const resultOf = (asset) => (asset ? { canceled: false, assets: [asset] } : { canceled: true, assets: null });

export const permissionRequest = (sensor) =>
  nativeCall(() => {
    phone.asked.push(sensor);
    return { granted: phone.granted[sensor] };
  });

export const requestCameraPermissionsAsync = permissionRequest('camera');

export const launchCameraAsync = nativeCall(async (options) => {
  if (!phone.granted.camera)
    throw codedError(isIos ? 'ERR_MISSING_CAMERA_PERMISSION' : 'ERR_USER_REJECTED_PERMISSIONS');
  return resultOf(await phone.picker({ ...options, opened: 'camera' }));
});

export const launchImageLibraryAsync = nativeCall(async (options) =>
  resultOf(await phone.picker({ ...options, opened: 'library' })),
);

/** Android only, and only once. */
export const getPendingResultAsync = nativeCall(() => {
  const asset = phone.orphanedPick;
  phone.orphanedPick = undefined;
  return asset && !isIos ? resultOf(asset) : null;
});
