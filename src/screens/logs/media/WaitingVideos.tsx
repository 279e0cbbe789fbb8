import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { askToConfirm } from '../../../components/overlay/dialogs';
import { showFailure } from '../../../components/overlay/toasts';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatDay, localDay, localTime } from '../../../rules/values/calendar';
import { useAccount } from '../../../state/account';
import { isTooLong, SHARE_LABEL, useWaitingVideos, videoIntakeOf, type IntakeEntry } from '../../../state/videos';

type Props = { logId?: string; issueId?: string };

/** The recordings that are not attached yet: those of one issue, of one log, or all. */
export function WaitingVideos({ logId, issueId }: Props): ReactElement[] {
  return useWaitingVideos()
    .filter((video) => (logId ?? video.logId) === video.logId && (issueId ?? video.issueId) === video.issueId)
    .map((video) =>
      video.problem ? (
        <HeldVideo key={video.name} video={video} />
      ) : (
        <Notice
          key={video.name}
          icon="videocam"
          title="Preparing the video"
          message="It is safe on this phone. Keep the app open: its log can be sent once this is done."
        >
          <ProgressBar label="Preparing the video" share={video.share} />
        </Notice>
      ),
    );
}

function HeldVideo({ video }: { video: IntakeEntry }): ReactElement {
  const intake = videoIntakeOf(useAccount());
  const recorded = `${formatDay(localDay(video.takenAtMs))}, ${localTime(video.takenAtMs)}`;

  async function remove(): Promise<void> {
    const question = { title: 'Delete this video?', message: 'It is in no log, and cannot be brought back.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Delete', danger: true })) await intake.remove(video.name);
  }

  return (
    <Notice tone="warning" title="A video is not attached" message={`Recorded ${recorded}. ${video.problem}`}>
      <ButtonRow>
        <Button variant="secondary" label={SHARE_LABEL} onPress={() => void intake.share(video).catch(showFailure)} />
        {!isTooLong(video) && (
          <Button
            variant="secondary"
            label="Try again"
            onPress={() => void intake.retry(video.name).catch(showFailure)}
          />
        )}
        <Button variant="danger" label="Delete video" onPress={() => void remove().catch(showFailure)} />
      </ButtonRow>
    </Notice>
  );
}
