import type { MediaFolder } from '../src/types/mediaFolder';

export type MemoryFolder = MediaFolder & { files: Map<string, Buffer> };

/** A media folder over a Map. `captured` holds whatever can be adopted, by address. */
export function memoryFolder(files = new Map<string, Buffer>(), captured = new Map<string, Buffer>()): MemoryFolder {
  return {
    files,
    async adopt(sourceUri, name) {
      const bytes = captured.get(sourceUri);
      if (!bytes) throw new Error(`No file at ${sourceUri}`);
      captured.delete(sourceUri);
      files.set(name, bytes);
      return bytes.length;
    },
    sizeOf: async (name) => files.get(name)?.length,
    list: async () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    remove: async (name) => void files.delete(name),
    async uriOf(name) {
      const bytes = files.get(name);
      if (bytes) captured.set(`memory:${name}`, bytes);
      return bytes && `memory:${name}`;
    },
  };
}
