import { useRef, useState } from 'react';

import { askToConfirm } from '../../../components/overlay/dialogs';
import { LIMITS } from '../../../rules/values/limits';
import { useAccount } from '../../../state/account';
import { captureInto, scantSpace, type CaptureTarget } from '../../../state/capture';
import type { PickSource } from '../../../state/media';
import { formatBytes } from '../../../utils/formatBytes';
import { explainCaptureFailure } from './explainCaptureFailure';
import { offerHeldVideo } from './offerHeldVideo';

/** Neither call rejects: each shows its own failure. */
export type Capture = {
  /** The source in use, from the tap until its file is safe. */
  busyWith?: PickSource;
  addTo(issueId: string, source: PickSource): Promise<boolean>;
  /** Opens the camera, and gives the id of the issue made for the photo. Backing out makes none. */
  startIssueFromPhoto(): Promise<string | undefined>;
};

export function useCapture(logId: string): Capture {
  const account = useAccount();
  const [busyWith, setBusyWith] = useState<PickSource>();
  // State would be too late for the second half of a double tap.
  const running = useRef(false);

  async function capture(target: CaptureTarget, source: PickSource): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusyWith(source);
    try {
      if (target.newIssue && account.openLogs.form(logId)?.issues.length === LIMITS.issues) {
        throw new Error(`A log can have at most ${LIMITS.issues} issues.`);
      }
      if (source === 'video' && !(await hasRoomOrConsent())) return false;
      return await captureInto(account, target, source, offerHeldVideo(account));
    } catch (failure) {
      void explainCaptureFailure(failure);
      return false;
    } finally {
      running.current = false;
      setBusyWith(undefined);
    }
  }

  return {
    busyWith,
    addTo: (issueId, source) => capture({ logId, issueId }, source),
    async startIssueFromPhoto() {
      const issueId = account.newId();
      return (await capture({ logId, issueId, newIssue: true }, 'camera')) ? issueId : undefined;
    },
  };
}

async function hasRoomOrConsent(): Promise<boolean> {
  const free = await scantSpace();
  if (free === undefined) return true;
  return askToConfirm({
    title: 'Storage is almost full',
    message: `Only ${formatBytes(free)} is free, so a video may not fit. Settings can free media that has been sent.`,
    confirmLabel: 'Record anyway',
  });
}
