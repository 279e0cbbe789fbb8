import { mediaExtension } from '../../rules/log/mediaTypes';
import { LIMITS } from '../../rules/values/limits';
import type { Captured } from './captured';
import { discardFile, fileSize } from './localFiles';
import { reducePhoto } from './reducePhoto';

// A camera that stops itself at the cap runs a little over it.
const OVERRUN_SECONDS = 2;

/** Makes what the picker gave fit to attach, or discards it and says why it is not. */
export async function preparePick(picked: Captured): Promise<Captured> {
  if (picked.kind === 'photo') {
    try {
      return { uri: await reducePhoto(picked.uri), kind: 'photo', mimeType: 'image/jpeg' };
    } catch (cause) {
      throw new Error('That file could not be read as a photo, or there is no space left to keep it.', { cause });
    } finally {
      await discardFile(picked.uri);
    }
  }
  const problem = await videoProblem(picked);
  if (!problem) return picked;
  await discardFile(picked.uri);
  throw new Error(problem);
}

async function videoProblem({ uri, mimeType, durationSec = 0 }: Captured): Promise<string | undefined> {
  if (!mimeType.startsWith('video/') || !mediaExtension(mimeType))
    return 'A video must be an MP4, MOV, WebM or 3GP file.';
  // Some Android cameras ignore the cap that they are given.
  if (durationSec > LIMITS.videoSeconds + OVERRUN_SECONDS)
    return 'A video can be at most 2 minutes. Record a shorter one.';
  if (((await fileSize(uri)) ?? 0) > LIMITS.fileBytes)
    return 'An attachment can be at most 200 MB. Record a shorter video.';
  return undefined;
}
