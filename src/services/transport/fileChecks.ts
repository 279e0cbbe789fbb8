import type { MediaFolder } from '../../types/mediaFolder';

/** Checked first because iOS never answers an upload of a missing file, and Android calls it a network error. */
export async function uriToUpload(folder: MediaFolder, fileName: string): Promise<string> {
  const uri = await folder.uriOf(fileName);
  if (uri === undefined) throw new Error(`The file ${fileName} is not on this phone`);
  return uri;
}

/** A cut-off download, or a portal's page in its place, counts as no answer. */
export function requireWholeDownload(receivedBytes: number | undefined, expectedBytes: number): void {
  if (receivedBytes !== expectedBytes) throw new Error('The download did not arrive whole');
}
