// On the web a local file is a blob behind a blob: address, which lasts until the page is closed.

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function fileSize(uri: string): Promise<number | undefined> {
  // A revoked address fails like a network error.
  return readBlob(uri).then(
    (blob) => blob.size,
    () => undefined,
  );
}

export async function discardFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}

/** At most this much is free: a browser tells only what it would let the app use, and Safari before 17 not even that. */
export async function freeBytes(): Promise<number | undefined> {
  const { quota, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
  return quota === undefined ? undefined : quota - usage;
}
