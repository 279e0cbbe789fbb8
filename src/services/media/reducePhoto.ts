import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_QUALITY, reducedSize } from './photoSize';

/** Writes a small, upright JPEG of the pixels alone, which leaves GPS and other tags behind. */
export async function reducePhoto(uri: string, longSide?: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Full-size bitmaps live outside JavaScript's heap, where the garbage collector sees no reason to hurry.
  const held: { release(): void }[] = [context];
  try {
    // The picker's own width and height can be those from before the photo is turned upright.
    const upright = await context.renderAsync();
    held.push(upright);
    const reduced = await context.resize(reducedSize(upright, longSide)).renderAsync();
    held.push(reduced);
    return (await reduced.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
  } finally {
    held.forEach((native) => native.release());
  }
}
