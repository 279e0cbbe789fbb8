import { useEffect, useState } from 'react';

import { SendError } from '../outbox/sendError';
import type { StoredAttachment } from '../rules/log/dailyLog';
import { mediaFileName } from '../rules/log/mediaTypes';
import { messageOf } from '../utils/messageOf';
import { useWholeAccount } from './account';

export { AccessDenied, type Captured, type PickSource } from '../services/media/captured';
export { discardFile, fileSize } from '../services/media/localFiles';
export { startPlayback, switchToLoudspeaker, type Playback } from '../services/media/playback';
export { startRecording, type RecordingEnd } from '../services/media/recording';
export { openAccessSettings, requireAccess } from '../services/media/sensorAccess';

const OUT_OF_REACH = 'This file is on the server, which cannot be reached now. Try again when you have signal.';

/** Neither field is set while the file is being looked up; `receivedShare` is while it downloads. */
export type OpenedMedia = { uri?: string; problem?: string; receivedShare?: number };

/** The file's address, downloaded first if only the server has it. */
export function useOpenedMedia(attachment: StoredAttachment): OpenedMedia & { retry(): void } {
  const account = useWholeAccount();
  const [opened, setOpened] = useState<OpenedMedia>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    setOpened({});
    account
      .fetchMedia(attachment, (receivedShare) => setOpened((now) => (now.uri || now.problem ? now : { receivedShare })))
      .then(
        (uri) => setOpened({ uri }),
        (error: unknown) => {
          const unanswered = error instanceof SendError && error.kind === 'no_answer';
          setOpened({ problem: unanswered ? OUT_OF_REACH : messageOf(error) });
        },
      );
  }, [account, attachment, attempt]);

  return { ...opened, retry: () => setAttempt(attempt + 1) };
}

/** The file's address if it is on this phone. Looks again whenever `occasion` changes. */
export function useLocalUri(attachment: StoredAttachment, occasion: unknown): string | undefined {
  const { media } = useWholeAccount();
  const fileName = mediaFileName(attachment);
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    // Opening the file reports the failure; a preview just goes without.
    media.uriOf(fileName).then(setUri, () => setUri(undefined));
  }, [media, fileName, occasion]);
  return uri;
}
