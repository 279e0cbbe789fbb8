import { createStore } from 'zustand/vanilla';

import { messageOf } from '../../utils/messageOf';
import { oneAtATime } from '../../utils/oneAtATime';
import { ServerApi } from '../api/serverApi';
import type { SessionRecord } from '../store/storage/formats';
import { setFormerAccount } from '../store/storage/formerAccounts';
import { readSession, stampFormat, writeSession } from '../store/storage/sessionRecords';
import { openAccount, type Account, type Device } from './account';
import { EarlierAccounts } from './earlierAccounts';

export type TokenVault = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
};

export type Session =
  | { phase: 'starting' }
  /** The app cannot go on; the message says why. */
  | { phase: 'blocked'; message: string }
  | { phase: 'signed-out'; email?: string; serverUrl?: string }
  /** Stays so when the session expires: then the runner's status has `needsSignIn`, and local work goes on. */
  | {
      phase: 'signed-in';
      account: Account;
      email: string;
      serverUrl: string;
      /** Set while the phone holds an earlier account with this email: how many logs that has. */
      earlierLogs?: number;
    };

export type SignInFields = { email: string; password: string; serverUrl: string };

const SOME_LOGS_STAYED = 'Some of those logs have unsent changes in this account too. Send or discard those first.';

/** Who is signed in. Only one account is ever open, and its runner has stopped before another's starts. */
export class SessionKeeper {
  readonly state = createStore<Session>(() => ({ phase: 'starting' }));
  private readonly inOrder = oneAtATime();
  private record?: SessionRecord;
  private tokenUnread = false;
  private connected = true;

  constructor(
    private readonly device: Device,
    private readonly vault: TokenVault,
  ) {}

  account(): Account | undefined {
    const session = this.state.getState();
    return session.phase === 'signed-in' ? session.account : undefined;
  }

  /** Opens the last session without the network. */
  start(): Promise<void> {
    return this.inOrder(async () => {
      try {
        this.record = await readSession(this.device.storage);
        // A full phone must still open, and send.
        await stampFormat(this.device.storage).catch(this.device.warn);
        if (!this.record?.signedIn) return this.showSignedOut();
        await this.open(this.record, await this.readToken(this.record));
      } catch (error) {
        this.block(error);
      }
    });
  }

  /** Also renews an expired session. Rejects with a message fit to show. */
  async signIn({ email, password, serverUrl }: SignInFields): Promise<void> {
    const { clock, storage } = this.device;
    const transport = this.device.createTransport(this.device.openMediaFolder('signed-out'));
    const { token, user } = await new ServerApi({ transport, clock, serverUrl }).signIn(email.trim(), password);

    await this.inOrder(async () => {
      const account = this.account();
      const renews = account && this.record?.user.id === user.id && this.record.serverUrl === serverUrl;
      if (!renews) await account?.logs.saveAll();

      const former = this.record;
      if (former && former.user.id !== user.id) {
        await setFormerAccount(storage, former.user.id, { user: former.user, serverUrl: former.serverUrl });
      }
      const record: SessionRecord = { user, serverUrl, signedIn: true };
      await this.vault.write(`${user.id} ${token}`);
      await writeSession(storage, record);
      this.record = record;
      this.tokenUnread = false;

      if (renews) return void account.renewToken(token);
      await account?.close();
      await this.open(record, token);
    });
  }

  /** Moves what the phone holds of earlier accounts with this email into the present one, which then sends it. */
  takeOverEarlier(): Promise<void> {
    return this.inOrder(async () => {
      const { record } = this;
      const account = this.account();
      if (!account || !record) return;
      const earlier = new EarlierAccounts(this.device, record);
      await account.logs.saveAll();
      await earlier.mergeInto(account);

      this.state.setState({ phase: 'starting' }, true);
      await account.close();
      await earlier.moveLogs().finally(async () => this.open(record, await this.readToken(record)));
      if (await earlier.countLogs()) throw new Error(SOME_LOGS_STAYED);
    });
  }

  /** Keeps everything, unsent work included, for the account's next sign-in. Rejects if edits cannot be saved. */
  signOut(): Promise<void> {
    return this.inOrder(async () => {
      const account = this.account();
      if (!account || !this.record) return;
      await account.logs.saveAll();
      await writeSession(this.device.storage, { ...this.record, signedIn: false });
      this.record = { ...this.record, signedIn: false };
      await account.close();
      this.showSignedOut();
      await this.vault.clear().catch(this.device.warn);
      // Offline, the token is simply forgotten, and lapses on the server.
      account.api.signOut().catch(this.device.warn);
    });
  }

  setConnected(connected: boolean): void {
    this.connected = connected;
    this.account()?.runner.setConnected(connected);
  }

  /** For a return to the foreground or a background run. Resolves when nothing more can be sent for now. */
  async wake(): Promise<void> {
    await this.inOrder(async () => {
      const token = this.tokenUnread && this.record && (await this.readToken(this.record));
      if (token) void this.account()?.renewToken(token);
    });
    await this.account()?.runner.wake();
  }

  /** The token is kept with its owner's id, so that no kill can pair one account's logs with another's token. */
  private async readToken({ user }: SessionRecord): Promise<string | undefined> {
    try {
      const [ownerId, token] = (await this.vault.read())?.split(' ') ?? [];
      this.tokenUnread = false;
      return ownerId === user.id ? token : undefined;
    } catch (error) {
      // The keychain can refuse for a while, as before the first unlock. That is no sign-out.
      this.tokenUnread = true;
      this.device.warn(error);
      return undefined;
    }
  }

  private async open(record: SessionRecord, token: string | undefined): Promise<void> {
    const { user, serverUrl } = record;
    const earlier = new EarlierAccounts(this.device, record);
    try {
      await earlier.finishMoving();
      const earlierLogs = await earlier.countLogs();
      const account = await openAccount(this.device, { user, serverUrl, token });
      this.state.setState({ phase: 'signed-in', account, email: user.email, serverUrl, earlierLogs }, true);
      account.runner.setConnected(this.connected);
    } catch (error) {
      this.block(error);
    }
  }

  private block(error: unknown): void {
    this.state.setState({ phase: 'blocked', message: messageOf(error) }, true);
  }

  private showSignedOut(): void {
    this.state.setState(
      { phase: 'signed-out', email: this.record?.user.email, serverUrl: this.record?.serverUrl },
      true,
    );
  }
}
