import { useStore } from 'zustand';

import { openMediaFolder } from '../services/media/mediaFolder';
import { VideoIntake, type IntakeEntry } from '../services/media/videoIntake';
import { videosOwnerOf } from '../services/media/waitingVideo';
import { useAccount, type ScreenAccount } from './account';

export { isTooLong, type IntakeEntry } from '../services/media/videoIntake';
export { SHARE_LABEL } from '../services/export/outlets';

const intakes = new WeakMap<ScreenAccount, VideoIntake>();

/** Call as an account opens. Carries on with the videos that its last run left. */
export function openVideoIntake(account: ScreenAccount, isSignedIn: () => boolean): Promise<void> {
  const folder = openMediaFolder(videosOwnerOf(account.profile.user().id));
  const intake = new VideoIntake({ folder, logs: account.logs, isSignedIn });
  intakes.set(account, intake);
  return intake.resume();
}

export function videoIntakeOf(account: ScreenAccount): VideoIntake {
  return intakes.get(account)!;
}

/** The recordings that are not in their logs yet, oldest first. */
export function useWaitingVideos(): readonly IntakeEntry[] {
  return useStore(videoIntakeOf(useAccount()).state);
}

export function useIsShrinking(logId: string): boolean {
  const { state } = videoIntakeOf(useAccount());
  return useStore(state, (videos) => videos.some((video) => video.logId === logId && !video.problem));
}
