import {
  documentDirectory,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { MediaFolder } from '../../types/mediaFolder';
import { refuseForSpace } from './captured';
import { discardFile, fileSize } from './localFiles';

// The legacy functions work off the JavaScript thread; their successors block it.

export function openMediaFolder(ownerId: string): MediaFolder {
  const folder = `${documentDirectory}media/${encodeURIComponent(ownerId)}/`;
  const place = (name: string): string => folder + encodeURIComponent(name);

  return {
    async adopt(sourceUri, name) {
      const sizeBytes = await fileSize(sourceUri);
      if (sizeBytes === undefined) throw new Error('The phone no longer has that file. Capture it again.');
      await makeDirectoryAsync(folder, { intermediates: true }).catch(refuseForSpace);
      await moveAsync({ from: sourceUri, to: place(name) }).catch(refuseForSpace);
      return sizeBytes;
    },
    sizeOf: (name) => fileSize(place(name)),
    async list() {
      // Asking for a folder's info adds up all its files, so it is only done to explain a failure.
      const names = await readDirectoryAsync(folder).catch(async (error: unknown) => {
        if ((await getInfoAsync(folder)).exists) throw error;
        return [];
      });
      return Promise.all(names.map(async (name) => ({ name, sizeBytes: (await fileSize(place(name))) ?? 0 })));
    },
    remove: (name) => discardFile(place(name)),
    uriOf: async (name) => ((await fileSize(place(name))) === undefined ? undefined : place(name)),
  };
}
