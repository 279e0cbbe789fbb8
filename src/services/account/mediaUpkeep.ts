import type { MediaFolder } from '../../types/mediaFolder';
import type { AccountStore } from '../store/accountStore';

export type SpaceUsed = { totalBytes: number; freeableBytes: number };

/** Looks after the media folder as a whole. Listing it is slow, so that is done without the store's lock. */
export class MediaUpkeep {
  constructor(
    private readonly media: MediaFolder,
    private readonly cleanup: AccountStore['fileCleanup'],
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

  /** Removes media that the server holds. It downloads again when opened. */
  async freeDelivered(): Promise<void> {
    const files = await this.media.list();
    const delivered = this.cleanup.deliveredFiles();
    for (const { name } of files) if (delivered.has(name)) await this.cleanup.removeUnlessUnsent(name);
  }
}
