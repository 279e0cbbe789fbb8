import type { Attachment, StoredAttachment } from '../../../rules/log/dailyLog';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import type { Warn } from '../storage/environment';
import { uploadRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

const FOLDER = 'upload/';

type Needs = { records: Records; warn: Warn };

/** Which files of unsent logs the server already has. */
export class Uploads {
  private readonly lostByServer = new Set<string>();

  private constructor(
    private readonly needs: Needs,
    private readonly remoteKeys: Map<string, string>,
  ) {}

  static async open(needs: Needs): Promise<Uploads> {
    const { records } = needs;
    return new Uploads(needs, await records.readMany(records.names(FOLDER), uploadRecord, { expendable: true }));
  }

  /** Undefined while the server does not have the file. */
  remoteKeyOf(attachment: StoredAttachment): string | undefined {
    if (this.lostByServer.has(attachment.id)) return undefined;
    return this.remoteKeys.get(FOLDER + mediaFileName(attachment)) ?? attachment.remoteKey;
  }

  has(fileName: string): boolean {
    return this.remoteKeys.has(FOLDER + fileName);
  }

  storedFileNames(): string[] {
    return this.needs.records.names(FOLDER).map((name) => name.slice(FOLDER.length));
  }

  /** Takes effect at once; `save` makes it outlast a restart. */
  markUploaded(attachment: Attachment, remoteKey: string): void {
    this.remoteKeys.set(FOLDER + mediaFileName(attachment), remoteKey);
    this.lostByServer.delete(attachment.id);
  }

  save(lock: WriteLock, attachment: Attachment, remoteKey: string): Promise<void> {
    const { records, warn } = this.needs;
    return records.write(lock, FOLDER + mediaFileName(attachment), remoteKey).catch(warn);
  }

  markNotOnServer(attachmentIds: readonly string[]): void {
    for (const id of attachmentIds) this.lostByServer.add(id);
  }

  async forget(lock: WriteLock, fileName: string): Promise<void> {
    const { records, warn } = this.needs;
    if (this.remoteKeys.delete(FOLDER + fileName)) await records.remove(lock, FOLDER + fileName).catch(warn);
  }
}
