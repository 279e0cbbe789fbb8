import { readBlob } from './localFiles.web';
import { PHOTO_QUALITY, reducedSize } from './photoSize';

// expo-image-manipulator resamples in JavaScript on the web, which freezes the page for seconds.

export async function reducePhoto(uri: string, longSide?: number): Promise<string> {
  const upright = await createImageBitmap(await readBlob(uri));
  const { width, height } = reducedSize(upright, longSide);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn a drawing's clear ground black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }));
}
