import type { MediaKind } from '../src/rules/log/vocabulary';
import type { Account, Device } from '../src/services/account/account';
import { SessionKeeper } from '../src/services/account/sessionKeeper';
import type { CapturedFile } from '../src/services/store/logs/attachments';
import type { Backend } from './backend';
import { Flash, type Process } from './flash';
import { memoryFolder, type MemoryFolder } from './memoryFolder';
import { Network } from './network';
import type { Random } from './random';
import type { VirtualClock } from './virtualClock';

export const SERVER_URL = 'http://server.test';

const never = new Promise<never>(() => {});

/** A phone that runs the shipping session, store, runner and API client, and whose app can be killed at any await. */
export class SimulatedPhone {
  readonly flash = new Flash();
  readonly network: Network;
  /** Media files by owner, then name. */
  readonly folders = new Map<string, Map<string, Buffer>>();
  /** How far the phone's calendar is from the truth. */
  clockErrorMs = 0;
  /** What each storage call takes; without it they take no virtual time. */
  storageMs?: () => number;
  token: string | null = null;
  private readonly captured = new Map<string, Buffer>();
  private connected = true;
  private running?: { keeper: SessionKeeper; ended: AbortController };

  constructor(
    private readonly clock: VirtualClock,
    backend: Backend,
    private readonly random: Random,
  ) {
    this.network = new Network(clock, backend);
  }

  get keeper(): SessionKeeper {
    if (!this.running) throw new Error('The app is not running');
    return this.running.keeper;
  }

  get account(): Account {
    const account = this.keeper.account();
    if (!account) throw new Error('Nobody is signed in');
    return account;
  }

  isRunning(): boolean {
    return this.running !== undefined;
  }

  /** Opens the app, first killing it if it runs. */
  launch(): Promise<void> {
    this.kill();
    const ended = new AbortController();
    const process: Process = {
      pause: async () => {
        if (this.storageMs) await this.clock.sleep(this.storageMs());
        if (ended.signal.aborted) await never;
      },
      kill: () => {
        this.kill();
        return never;
      },
    };
    const setToken = (token: string | null): Promise<void> =>
      this.flash.change(process, 'token', () => void (this.token = token));
    const keeper = new SessionKeeper(this.deviceFor(process, ended.signal), {
      read: async () => this.token,
      write: setToken,
      clear: () => setToken(null),
    });
    this.running = { keeper, ended };
    keeper.setConnected(this.connected);
    return keeper.start();
  }

  kill(): void {
    const ended = this.running?.ended;
    this.running = undefined;
    ended?.abort();
  }

  signIn({ email, password }: { email: string; password: string }): Promise<void> {
    return this.keeper.signIn({ email, password, serverUrl: SERVER_URL });
  }

  /** Takes the network up or down, and tells the app as the system would. */
  setOnline(online: boolean): void {
    this.connected = online;
    this.network.setUp(online);
    this.running?.keeper.setConnected(online);
  }

  capture(kind: MediaKind, bytes: Buffer): CapturedFile {
    const uri = `cache:${this.random.uuid()}`;
    this.captured.set(uri, bytes);
    return { uri, kind };
  }

  filesOf(ownerId: string): Map<string, Buffer> {
    const files = this.folders.get(ownerId) ?? new Map<string, Buffer>();
    this.folders.set(ownerId, files);
    return files;
  }

  private deviceFor(process: Process, ended: AbortSignal): Device {
    const { clock, flash } = this;
    const openMediaFolder = (ownerId: string): MemoryFolder => {
      const folder = memoryFolder(this.filesOf(ownerId), this.captured);
      return {
        ...folder,
        adopt: (uri, name) => flash.change(process, name, () => folder.adopt(uri, name)),
        remove: (name) => flash.change(process, name, () => folder.remove(name)),
      };
    };

    // A killed app's sockets close, and nothing in it hears of that.
    const whileAlive =
      <Exchange extends { signal: AbortSignal }, Reply>(call: (exchange: Exchange) => Promise<Reply>) =>
      (exchange: Exchange): Promise<Reply> =>
        ended.aborted
          ? never
          : call({ ...exchange, signal: AbortSignal.any([exchange.signal, ended]) }).finally(
              () => ended.aborted && never,
            );

    return {
      storage: flash.storageFor(process),
      clock: {
        now: () => clock.now() + this.clockErrorMs,
        elapsed: () => clock.elapsed(),
        after: (delayMs, run) => clock.after(delayMs, () => void (ended.aborted || run())),
      },
      newId: () => this.random.uuid(),
      decimalMark: '.',
      // Faults are the point here, so what the app gets over by itself is not news.
      warn: () => {},
      openMediaFolder,
      createTransport: (folder) => {
        const { send, upload, download } = this.network.transport(folder as MemoryFolder);
        return { send: whileAlive(send), upload: whileAlive(upload), download: whileAlive(download) };
      },
    };
  }
}
