import { existsSync, linkSync, rmSync, statSync, writeFileSync } from 'node:fs';

import { bytesAt, cacheFile, pathOf } from './disk';
import { writeMovie } from './movies';
import { codedError, isIos, nativeCall, phone, setAppState } from './phone';

export const UIImagePickerControllerQualityType = { High: 0, Medium: 1, Low: 2, VGA640x480: 3 };
export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible', Current: 'current' };

// An asset's file is in the cache from the moment that it is made, whether or not the app lives to be told of it.

/** A fake picture is JSON that describes it. This one was taken upright, so it is stored on its side. */
export function photoAsset({ exif = {}, ...changes } = {}) {
  const picture = { format: 'heic', width: 4032, height: 3024, onItsSide: true, gps: [5.3, -1.99], ...changes };
  const uri = cacheFile('ImagePicker', `.${picture.format}`, JSON.stringify(picture));
  const { width, height } = picture;
  return { uri, type: 'image', mimeType: `image/${picture.format}`, width, height, duration: null, fileSize: 1, exif };
}

export function videoAsset({ seconds = 30, sizeBytes = 5 * 2 ** 20, ...state } = {}) {
  return {
    uri: writeMovie('ImagePicker', isIos ? '.mov' : '.mp4', { seconds, sizeBytes, ...state, codec: 'camera' }),
    type: 'video',
    mimeType: isIos ? 'video/quicktime' : 'video/mp4',
    duration: seconds * 1000,
    fileSize: 1,
  };
}

/** Android makes the file before it opens the camera, so backing out leaves an empty one. */
export const emptyCameraFile = () => cacheFile('ImagePicker', '.jpeg', '');

/** Android hands over a copy of the camera's file, and deletes that file whether or not the copy fitted. */
function copyOfRecording(asset) {
  const reach = (moment) => phone.backInFront === moment && setAppState('active');
  const [recording, copy] = [pathOf(asset.uri), asset.uri.replace('.mp4', '-copy.mp4')];
  try {
    reach('before the copy');
    if (!existsSync(recording)) throw codedError('ERR_FAILED_TO_WRITE_FILE');
    const fits = statSync(recording).size <= (phone.freeBytes ?? Infinity);
    if (fits) linkSync(recording, pathOf(copy));
    else videoAsset({ sizeBytes: 9000, cutShort: true });
    reach('during the copy');
    if (!fits) throw new Error('Caused by: java.io.IOException: write failed: ENOSPC (No space left on device)');
    return { ...asset, uri: copy };
  } finally {
    rmSync(recording, { force: true });
    reach('after the copy');
  }
}

async function pick(options) {
  const cancelled = { canceled: true, assets: null };
  if (!isIos && phone.isPickerOpen) return cancelled;
  phone.isPickerOpen = true;
  const asset = await phone.picker(options);
  phone.isPickerOpen = false;
  if (!asset) return cancelled;
  if (!isIos && asset.type === 'video') return { canceled: false, assets: [copyOfRecording(asset)] };

  // Unless it is asked for a JPEG, iOS hands over the library's own file, whatever its depth.
  if (isIos && options.preferredAssetRepresentationMode === 'compatible' && bytesAt(asset.uri).includes('"bits":10'))
    writeFileSync(pathOf(asset.uri), JSON.stringify({ ...JSON.parse(bytesAt(asset.uri)), format: 'jpeg', bits: 8 }));
  return { canceled: false, assets: [{ ...asset, exif: options.exif ? asset.exif : null }] };
}

export const permissionRequest = (sensor) =>
  nativeCall(() => {
    phone.asked.push(sensor);
    return { granted: phone.granted[sensor] };
  });

export const requestCameraPermissionsAsync = permissionRequest('camera');

export const launchCameraAsync = nativeCall(async (options) => {
  if (!phone.granted.camera)
    throw codedError(isIos ? 'ERR_MISSING_CAMERA_PERMISSION' : 'ERR_USER_REJECTED_PERMISSIONS');
  return pick({ ...options, opened: 'camera' });
});

export const launchImageLibraryAsync = nativeCall((options) => pick({ ...options, opened: 'library' }));
