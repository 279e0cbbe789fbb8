import { NoRoomError } from '../../utils/noRoomError';
import { videosOwnerOf } from '../media/waitingVideo';
import { profileRecord, type SessionRecord } from '../store/storage/formats';
import {
  accountPrefix,
  isPredecessor,
  readFormerAccounts,
  setFormerAccount,
  type FormerAccount,
} from '../store/storage/formerAccounts';
import { busyLogIdsOf, clearAccount, logIdsOf, moveLogs, type AccountPlace } from '../store/storage/movingLogs';
import { Records } from '../store/storage/records';
import type { Account, Device } from './account';

/** What this phone holds of earlier accounts with the same email and server, and the taking over of it. */
export class EarlierAccounts {
  constructor(
    private readonly device: Device,
    private readonly session: SessionRecord,
  ) {}

  /** Undefined if there is no such account. One without logs may still have a roster and settings. */
  async countLogs(): Promise<number | undefined> {
    const earlier = await this.list();
    const logIds = await Promise.all(earlier.map(({ user }) => logIdsOf(this.device.storage, user.id)));
    return earlier.length > 0 ? new Set(logIds.flatMap((ids) => [...ids])).size : undefined;
  }

  /** Merges roster and schedule into the open account, and fills in the settings that it lacks. */
  async mergeInto({ people, profile }: Account): Promise<void> {
    for (const { user } of await this.list()) {
      const records = await Records.open(this.device.storage, accountPrefix(user.id));
      await people.takeOver(records);
      const { companyName, defaultRecipients } = (await records.read('profile', profileRecord))?.user ?? user;
      if (companyName && !profile.user().companyName) await profile.change({ companyName });
      if (defaultRecipients.length > 0 && profile.user().defaultRecipients.length === 0) {
        await profile.change({ defaultRecipients });
      }
    }
  }

  /** With the account closed. One write commits each move. */
  async moveLogs(): Promise<void> {
    const { storage } = this.device;
    for (const former of await this.list()) {
      const exceptIds = [...(await busyLogIdsOf(storage, this.session.user.id))];
      await setFormerAccount(storage, former.user.id, { ...former, moving: { to: this.session.user.id, exceptIds } });
      await this.finishMoving();
    }
  }

  /** No account may open while a move is half done. */
  async finishMoving(): Promise<void> {
    const { storage } = this.device;
    try {
      for (const { moving, ...former } of await readFormerAccounts(storage)) {
        if (!moving) continue;
        const from = this.placeOf(former.user.id);
        await moveLogs(storage, from, this.placeOf(moving.to), moving.exceptIds);
        const isEmptied = (await logIdsOf(storage, from.userId)).size === 0;
        if (isEmptied) await clearAccount(storage, from);
        await setFormerAccount(storage, from.userId, isEmptied ? undefined : former);
      }
    } catch (error) {
      throw new NoRoomError(error);
    }
  }

  private async list(): Promise<FormerAccount[]> {
    return (await readFormerAccounts(this.device.storage)).filter((former) => isPredecessor(former, this.session));
  }

  private placeOf(userId: string): AccountPlace {
    const { device } = this;
    return {
      userId,
      media: device.openMediaFolder(userId),
      waitingVideos: device.openMediaFolder(videosOwnerOf(userId)),
    };
  }
}
