import { isConflict, type DeleteItem, type RepairItem } from '../../../outbox/items';
import { attachmentsOf, type StoredAttachment, type StoredLog } from '../../../rules/log/dailyLog';
import { deletionMark, fingerprintOf, lineageOf, lineageText } from '../../../rules/log/lineage';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import type { MediaFolder } from '../../../types/mediaFolder';
import type { Uploads } from '../logs/uploads';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { Receipts } from '../outbox/receipts';
import { deletionRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

type Needs = { records: Records; media: MediaFolder; queue: OutboxQueue; receipts: Receipts; uploads: Uploads };

/** What the server lacks of a log, of all that this phone can give it. */
export type Repair = Pick<RepairItem, 'log' | 'lost' | 'files'>;

const CAME_BACK = 'You deleted this log, but the server has it again. It may have been restored from a backup.';

const deletionName = (logId: string): string => `deleted/${logId}`;

/** Puts into the outbox whatever will undo a loss on the server. */
export class Repairs {
  constructor(private readonly needs: Needs) {}

  /** The ids of those of these files that are whole on this phone. */
  async atHand(files: readonly StoredAttachment[]): Promise<string[]> {
    const sizes = await Promise.all(files.map((file) => this.needs.media.sizeOf(mediaFileName(file))));
    return files.filter((file, position) => sizes[position] === file.sizeBytes).map(({ id }) => id);
  }

  /** Takes a log's repair out of the outbox, unless it is the one that is still `needed`. */
  async withdraw(lock: WriteLock, logId: string, needed?: Repair): Promise<void> {
    const item = this.needs.queue.repairOf(logId);
    if (!item) return;
    const isSettled = needed?.lost === 'files' && item.failure && isConflict(item.failure);
    const stands = needed && !isSettled && fingerprintOf(needed.log) === fingerprintOf(item.log);
    if (!stands) await this.needs.queue.remove(lock, item);
  }

  async queue(lock: WriteLock, repair: Repair): Promise<void> {
    const { queue, receipts, uploads } = this.needs;
    const { log, files } = repair;
    if (queue.repairOf(log.id)) return;
    for (const file of attachmentsOf(log)) if (files.includes(file.id)) await uploads.forget(lock, mediaFileName(file));
    if (repair.lost === 'log') await receipts.withdraw(lock, log.id);
    await queue.add(lock, { kind: 'repair', logId: log.id, label: log, ...repair });
  }

  noteDeletion(lock: WriteLock, item: DeleteItem): Promise<void> {
    return this.needs.records.write(lock, deletionName(item.logId), deletionMark(item.id));
  }

  /** Whether this phone deleted the log, and the server's version knows nothing of that. */
  async hasComeBack(log: StoredLog): Promise<boolean> {
    const { records } = this.needs;
    const name = deletionName(log.id);
    const mark = records.has(name) && (await records.read(name, deletionRecord));
    return Boolean(mark && !log.ancestors?.includes(mark));
  }

  /** The restore may have been made to get this very log back, so it is the user who decides. */
  async askAboutReturn(lock: WriteLock, log: StoredLog): Promise<void> {
    await this.needs.receipts.withdraw(lock, log.id);
    await this.needs.queue.add(lock, {
      kind: 'delete',
      logId: log.id,
      label: log,
      cameBack: true,
      failure: { cause: 'refused', message: CAME_BACK, current: log },
      terms: { base: log.revision, known: lineageText(lineageOf(log)) },
    });
  }

  forgetDeletion(lock: WriteLock, logId: string): Promise<void> {
    return this.needs.records.remove(lock, deletionName(logId));
  }
}
