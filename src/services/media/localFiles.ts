import { deleteAsync, getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';

/** Undefined when there is no such file. */
export async function fileSize(uri: string): Promise<number | undefined> {
  const info = await getInfoAsync(uri);
  return info.exists ? info.size : undefined;
}

export function discardFile(uri: string): Promise<void> {
  return deleteAsync(uri, { idempotent: true });
}

/** Undefined when the system will not say. */
export function freeBytes(): Promise<number | undefined> {
  return getFreeDiskStorageAsync().catch(() => undefined);
}
