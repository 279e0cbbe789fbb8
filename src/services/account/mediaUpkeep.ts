import { FILES_PER_CHECK } from '../../rules/api/wire';
import { attachmentIdOf } from '../../rules/log/mediaTypes';
import type { MediaFolder } from '../../types/mediaFolder';
import type { ServerApi } from '../api/serverApi';
import type { AccountStore } from '../store/accountStore';
import { unconfirmed } from './unconfirmed';

export type SpaceUsed = { totalBytes: number; freeableBytes: number };

/** `keptFiles` counts those that the server turned out not to have. */
export type SpaceFreed = { freedBytes: number; keptFiles: number };

const NEEDS_SIGNAL = 'The server must first confirm that it has these files.';

/** Looks after the media folder as a whole. Listing it is slow, so that is done without the store's lock. */
export class MediaUpkeep {
  constructor(
    private readonly media: MediaFolder,
    private readonly cleanup: AccountStore['fileCleanup'],
    private readonly api: ServerApi,
    /** Starts a pull, which finds what the server lacks and sends it again. */
    private readonly lookForLosses: () => void,
  ) {}

  /** Removes what a kill left behind. */
  async sweep(): Promise<void> {
    await this.cleanup.removeStrays((await this.media.list()).map((file) => file.name));
  }

  async spaceUsed(): Promise<SpaceUsed> {
    const files = await this.media.list();
    const freeable = this.cleanup.deliveredFiles();
    const bytesOf = (some: typeof files): number => some.reduce((sum, file) => sum + file.sizeBytes, 0);
    return { totalBytes: bytesOf(files), freeableBytes: bytesOf(files.filter((file) => freeable.has(file.name))) };
  }

  /** Removes media that the server has just confirmed. It downloads again when opened. */
  async freeDelivered(): Promise<SpaceFreed> {
    const delivered = this.cleanup.deliveredFiles();
    const files = (await this.media.list()).filter(({ name }) => delivered.has(name));
    const result = { freedBytes: 0, keptFiles: 0 };

    for (let start = 0; start < files.length; start += FILES_PER_CHECK) {
      const batch = files
        .slice(start, start + FILES_PER_CHECK)
        .map((file) => ({ ...file, id: attachmentIdOf(file.name) }));
      const heldIds = await this.api
        .confirmFiles(batch.map(({ id, sizeBytes }) => ({ id, sizeBytes })))
        .catch(unconfirmed(NEEDS_SIGNAL));
      for (const { id, name, sizeBytes } of batch) {
        if (!heldIds.includes(id)) result.keptFiles += 1;
        else if (await this.cleanup.removeUnlessUnsent(name)) result.freedBytes += sizeBytes;
      }
    }
    if (result.keptFiles > 0) this.lookForLosses();
    return result;
  }
}
