import { load as readTags } from 'exifreader';

import type { Captured, PickSource } from './captured';
import { takenAtFromExif, takenAtOf } from './takenAt';

// expo-image-picker's own file chooser never answers when the file is neither a picture nor a video.

export async function openPicker(source: PickSource): Promise<Captured | undefined> {
  const file = await chooseFile(source);
  if (!file) return undefined;
  // A library's file is dated by when it was copied, which says nothing of the picture.
  const takenAt = source === 'library' ? undefined : takenAtOf(file.lastModified);
  const picked = { uri: URL.createObjectURL(file), mimeType: file.type, takenAt };
  if (source !== 'video') return { ...picked, kind: 'photo', takenAt: (await photoTime(file)) ?? takenAt };
  return { ...picked, kind: 'video', durationSec: await videoSeconds(picked.uri) };
}

/** Undefined for a picture without tags, and for a file that is no picture. */
function photoTime(file: File): Promise<string | undefined> {
  return readTags(file).then(
    (tags) => takenAtFromExif(tags.DateTimeOriginal?.description, tags.OffsetTimeOriginal?.description),
    () => undefined,
  );
}

function chooseFile(source: PickSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  input.accept = source === 'video' ? 'video/*' : 'image/*';
  if (source !== 'library') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise<File | undefined>((resolve, reject) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    // A long wait at the permission prompt uses up the tap, and the browser would ignore this click.
    if (navigator.userActivation.isActive) input.click();
    else reject(new Error('The browser needs one more tap. Try that button again.'));
  }).finally(() => input.remove());
}

/** Undefined when the browser cannot tell, as with a format that it does not play. */
function videoSeconds(uri: string): Promise<number | undefined> {
  const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
  return new Promise((resolve) => {
    video.onloadedmetadata = video.onerror = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
  });
}
