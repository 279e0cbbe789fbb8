import { del, entries, get, set } from 'idb-keyval';

import type { MediaFolder } from '../../types/mediaFolder';
import { openDurableStore } from '../device/browserDatabase.web';
import { refuseForSpace } from './captured';
import { discardFile, readBlob } from './localFiles.web';

export function openMediaFolder(ownerId: string): MediaFolder {
  const blobs = openDurableStore(`mining-daily-log/media/${ownerId}`);
  const addresses = new Map<string, string>();

  async function forgetAddress(name: string): Promise<void> {
    const address = addresses.get(name);
    addresses.delete(name);
    if (address) await discardFile(address);
  }

  return {
    async adopt(sourceUri, name) {
      const blob = await readBlob(sourceUri);
      await set(name, blob, blobs).catch(refuseForSpace);
      await Promise.all([discardFile(sourceUri), forgetAddress(name)]);
      return blob.size;
    },
    sizeOf: async (name) => (await get<Blob>(name, blobs))?.size,
    list: async () => (await entries<string, Blob>(blobs)).map(([name, blob]) => ({ name, sizeBytes: blob.size })),
    async remove(name) {
      await del(name, blobs);
      await forgetAddress(name);
    },
    async uriOf(name) {
      const blob = await get<Blob>(name, blobs);
      if (!blob) return undefined;
      if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
      return addresses.get(name);
    },
  };
}
