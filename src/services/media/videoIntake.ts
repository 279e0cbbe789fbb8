import { createStore } from 'zustand/vanilla';

import { attachmentsOf } from '../../rules/log/dailyLog';
import { mediaExtension } from '../../rules/log/mediaTypes';
import { LIMITS } from '../../rules/values/limits';
import type { MediaFolder } from '../../types/mediaFolder';
import { messageOf } from '../../utils/messageOf';
import { oneAtATime } from '../../utils/oneAtATime';
import { systemClock } from '../clock';
import type { AccountStore } from '../store/accountStore';
import type { Captured } from './captured';
import { discardFile, fileSize } from './localFiles';
import { shareVideo } from './shareVideo';
import { shrinkVideo } from './shrinkVideo';
import { takenAtOf } from './takenAt';
import { fileNameOf, videoNamed, type WaitingVideo } from './waitingVideo';

// A camera that stops itself at the cap runs a little over it, and some Android cameras ignore it.
const OVERRUN_SECONDS = 2;

/** With a `problem` it stays here until the user deletes it. Without one it is on its way, `share` of it shrunk. */
export type IntakeEntry = WaitingVideo & { name: string; share: number; problem?: string };

type Needs = {
  /** Apart from the media folder, whose clean-up removes what no log names. */
  folder: MediaFolder;
  logs: AccountStore['logs'];
  isSignedIn(): boolean;
};

export function isTooLong({ durationSec = 0 }: WaitingVideo): boolean {
  return durationSec > LIMITS.videoSeconds + OVERRUN_SECONDS;
}

/** Takes a recording from the camera to its issue. The original goes only once the log holds the video. */
export class VideoIntake {
  readonly state = createStore<readonly IntakeEntry[]>(() => []);
  private readonly inTurn = oneAtATime();

  constructor(private readonly needs: Needs) {}

  /** Resolves once the recording is safe, or says why it is no video. `outcome` gives its entry if it was held back. */
  async take(
    { logId, issueId }: Pick<WaitingVideo, 'logId' | 'issueId'>,
    { uri, mimeType, durationSec, takenAt }: Captured,
  ): Promise<{ outcome: Promise<IntakeEntry | undefined> }> {
    if (!mimeType.startsWith('video/') || !mediaExtension(mimeType) || !(await fileSize(uri))) {
      await discardFile(uri);
      throw new Error('A video must be an MP4, MOV, WebM or 3GP file, and not an empty one.');
    }
    const takenAtMs = takenAt ? Date.parse(takenAt) : systemClock.now();
    const name = fileNameOf({ logId, issueId, takenAtMs, mimeType, durationSec });
    await this.needs.folder.adopt(uri, name);
    return { outcome: this.work(name, (video) => this.shrinkAndAttach(video)) };
  }

  /** Attaches what a kill interrupted, as it is: the encoder may be what killed the app. */
  async resume(): Promise<void> {
    const files = await this.needs.folder.list();
    await Promise.all(files.map(({ name }) => this.again(name, (video) => this.attachOriginal(video))));
  }

  async retry(name: string): Promise<void> {
    await this.again(name, (video) => this.shrinkAndAttach(video));
  }

  async share(video: IntakeEntry): Promise<void> {
    await shareVideo(await this.uriOf(video), video.mimeType);
  }

  async remove(name: string): Promise<void> {
    await this.needs.folder.remove(name);
    this.state.setState((entries) => entries.filter((entry) => entry.name !== name), true);
  }

  /** An earlier try may have got as far as the log. */
  private again(name: string, attach: (video: IntakeEntry) => Promise<void>): Promise<unknown> {
    const { logs } = this.needs;
    return this.work(name, async (video) => {
      const form = await logs.read(video.logId);
      const isThere =
        form &&
        attachmentsOf(form).some(
          ({ kind, takenAt = '' }) => kind === 'video' && Date.parse(takenAt) === video.takenAtMs,
        );
      await (isThere ? logs.save(video.logId) : attach(video));
    });
  }

  private work(name: string, attach: (video: IntakeEntry) => Promise<void>): Promise<IntakeEntry | undefined> {
    const video = { ...videoNamed(name), name, share: 0 };
    this.show(video);
    return this.inTurn(async () => {
      try {
        if (isTooLong(video)) throw new Error('A video can be at most 2 minutes.');
        await attach(video);
      } catch (error) {
        // Once the original has moved, it is in the log, and only the save is still being retried.
        if ((await this.needs.folder.sizeOf(name)) !== undefined)
          return this.show({ ...video, problem: messageOf(error) });
      }
      await this.remove(name);
      return undefined;
    });
  }

  private async shrinkAndAttach(video: IntakeEntry): Promise<void> {
    let isShrinking = true;
    const shrunk = await shrinkVideo(await this.uriOf(video), (share) => isShrinking && this.show({ ...video, share }))
      .catch((error: unknown) => console.info('The video goes as it was recorded:', error))
      .finally(() => (isShrinking = false));
    if (!shrunk) return this.attachOriginal(video);
    await this.attach({ ...video, mimeType: 'video/mp4' }, shrunk).finally(() => discardFile(shrunk));
  }

  private async attachOriginal(video: IntakeEntry): Promise<void> {
    if (((await this.needs.folder.sizeOf(video.name)) ?? 0) > LIMITS.fileBytes)
      throw new Error('An attachment can be at most 200 MB, and this video has not been made smaller.');
    await this.attach(video, await this.uriOf(video));
  }

  private async attach({ logId, issueId, mimeType, durationSec, takenAtMs }: WaitingVideo, uri: string): Promise<void> {
    if (!this.needs.isSignedIn()) throw new Error('It is attached when you sign in again.');
    const takenAt = takenAtOf(takenAtMs);
    await this.needs.logs.attach(logId, issueId, { uri, kind: 'video', mimeType, durationSec, takenAt });
  }

  private async uriOf({ name }: IntakeEntry): Promise<string> {
    const uri = await this.needs.folder.uriOf(name);
    if (!uri) throw new Error('The phone no longer has that video.');
    return uri;
  }

  private show(video: IntakeEntry): IntakeEntry {
    this.state.setState((entries) => {
      const others = entries.filter(({ name }) => name !== video.name);
      return [...others, video].sort((one, other) => one.takenAtMs - other.takenAtMs);
    }, true);
    return video;
  }
}
