import { randomUUID } from 'expo-crypto';
import { cacheDirectory, makeDirectoryAsync } from 'expo-file-system/legacy';

import { discardFile } from '../media/localFiles';

const FOLDER = `${cacheDirectory}transfers/`;

let sweep: Promise<void> | undefined;

/** Removes what transfers left when the app was killed. Acts once a run, before the first transfer. */
export function sweepScratchFiles(): Promise<void> {
  return (sweep ??= discardFile(FOLDER).catch(leaveToNextStart));
}

/** Lends `work` the address of a file that is removed afterwards. */
export async function withScratchFile<Result>(work: (uri: string) => Promise<Result>): Promise<Result> {
  await sweepScratchFiles();
  await makeDirectoryAsync(FOLDER, { intermediates: true });
  const uri = FOLDER + randomUUID();
  try {
    return await work(uri);
  } finally {
    await discardFile(uri).catch(leaveToNextStart);
  }
}

function leaveToNextStart(error: unknown): void {
  console.warn('A temporary file could not be removed:', error);
}
