import type { Captured } from './captured';
import { discardFile } from './localFiles';
import { reducePhoto } from './reducePhoto';

/** Makes a picked photo fit to attach, or says why it is not. Either way the picked file goes. */
export async function preparePhoto(picked: Captured): Promise<Captured> {
  try {
    return { ...picked, uri: await reducePhoto(picked.uri), mimeType: 'image/jpeg' };
  } catch (cause) {
    throw new Error('That file could not be read as a photo, or there is no space left to keep it.', { cause });
  } finally {
    await discardFile(picked.uri);
  }
}
