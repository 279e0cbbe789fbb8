import { OutboxRunner } from '../../outbox/runner';
import type { User } from '../../rules/account/user';
import type { StoredAttachment } from '../../rules/log/dailyLog';
import { mediaFileName } from '../../rules/log/mediaTypes';
import type { KeyValue } from '../../types/keyValue';
import type { MediaFolder } from '../../types/mediaFolder';
import type { Transport } from '../../types/transport';
import { ServerApi } from '../api/serverApi';
import { openAccountStore, type AccountStore } from '../store/accountStore';
import type { StoreEnvironment } from '../store/storage/environment';
import { MediaUpkeep } from './mediaUpkeep';
import { refreshing } from './refresh';
import { withPeople } from './syncPeople';
import { takeOther } from './takeOther';

/** All that comes from the phone itself, or from whatever stands in for one. */
export type Device = Omit<StoreEnvironment, 'media'> & {
  storage: KeyValue;
  openMediaFolder(ownerId: string): MediaFolder;
  createTransport(folder: MediaFolder): Transport;
};

export type Credentials = { user: User; serverUrl: string; token?: string };

/** One signed-in account: its store, its connection to the server, and the runner between them. */
export type Account = Omit<AccountStore, 'outbox'> & {
  outbox: Omit<AccountStore['outbox'], 'takeOther'> & { takeOther(itemId: string): Promise<void> };
  api: ServerApi;
  media: MediaFolder;
  files: MediaUpkeep;
  newId(): string;
  runner: OutboxRunner;
  /** An address for showing or playing the file, which is downloaded first if only the server has it. */
  fetchMedia(attachment: StoredAttachment, onProgress?: (share: number) => void): Promise<string>;
  renewToken(token: string): Promise<void>;
  /** Stops all sending and autosaving. Save first. */
  close(): Promise<void>;
};

/** The runner starts at its first `wake` or `setConnected`. */
export async function openAccount(device: Device, credentials: Credentials): Promise<Account> {
  const { storage, clock, warn } = device;
  const { user, serverUrl } = credentials;
  let { token } = credentials;

  const media = device.openMediaFolder(user.id);
  const store = await openAccountStore(storage, user, { ...device, media });
  const api = new ServerApi({ transport: device.createTransport(media), clock, serverUrl, token: () => token });
  const refresh = withPeople(refreshing(api, store, clock), api, store);
  const runner = new OutboxRunner({ clock, api, storage: store.runnerStorage, refresh, needsSignIn: !token, warn });
  const stopWatchingProfile = store.profile.state.subscribe(({ unsent }, before) => {
    if (unsent !== before.unsent && Object.keys(unsent).length > 0) void runner.nudge();
  });
  const stopWatchingPeople = store.people.state.subscribe(({ edits }, before) => {
    if (edits !== before.edits) void runner.nudge();
  });

  return {
    ...store,
    outbox: {
      ...store.outbox,
      takeOther: (itemId) => takeOther(api, store, itemId),
      async cancel(itemId) {
        const isDeletion = store.queue.items().some(({ id, kind }) => id === itemId && kind === 'delete');
        await store.outbox.cancel(itemId);
        // A log that was spared its deletion has to be fetched again.
        if (isDeletion) void runner.nudge();
      },
    },
    api,
    media,
    files: new MediaUpkeep(media, store.fileCleanup, api, () => void runner.nudge()),
    newId: device.newId,
    runner,
    async fetchMedia(attachment, onProgress) {
      const remoteKey = store.uploads.remoteKeyOf(attachment);
      if (remoteKey && !(await store.runnerStorage.hasFile(attachment)))
        await api.download(attachment, remoteKey, { onProgress });
      const uri = await media.uriOf(mediaFileName(attachment));
      if (!uri) throw new Error('This file is no longer on the phone, and never reached the server.');
      return uri;
    },
    renewToken(fresh) {
      token = fresh;
      return runner.signedInAgain();
    },
    async close() {
      stopWatchingProfile();
      stopWatchingPeople();
      await runner.stop();
      store.autosaves.cancelAll();
    },
  };
}
