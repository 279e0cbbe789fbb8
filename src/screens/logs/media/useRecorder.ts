import { useEffect, useRef, useState } from 'react';

import { askToConfirm } from '../../../components/overlay/dialogs';
import type { Attachment } from '../../../rules/log/dailyLog';
import { useAccount } from '../../../state/account';
import { whileCapturing } from '../../../state/capture';
import { discardFile, fileSize, startRecording, type Captured, type RecordingEnd } from '../../../state/media';
import { messageOf } from '../../../utils/messageOf';
import { explainCaptureFailure } from './explainCaptureFailure';

export type RecorderState =
  | { phase: 'ready' | 'starting' | 'saving' }
  | { phase: 'recording'; seconds: number }
  | { phase: 'attached'; attachment: Attachment; end: RecordingEnd };

export type Recorder = { state: RecorderState; record(): void; stop(): void };

/** However a recording ends, the caller unmounting included, what it holds is attached to the issue. */
export function useRecorder(logId: string, issueId: string): Recorder {
  const account = useAccount();
  const [state, setState] = useState<RecorderState>({ phase: 'ready' });
  /** Set from Record until the clip is attached. */
  const stopper = useRef<AbortController>(undefined);

  async function keep(clip: Captured): Promise<Attachment | undefined> {
    try {
      return await account.logs.attach(logId, issueId, clip);
    } catch (failure) {
      // Once the file has moved, it is in the log, and only the save is still being retried.
      if ((await fileSize(clip.uri)) === undefined) throw failure;
      const question = { title: 'The recording is not saved yet', message: messageOf(failure) };
      if (await askToConfirm({ ...question, confirmLabel: 'Try again', cancelLabel: 'Discard it' })) return keep(clip);
      await discardFile(clip.uri);
      return undefined;
    }
  }

  async function recordAndKeep(stopping: AbortSignal): Promise<RecorderState> {
    const recording = await startRecording((seconds) => setState({ phase: 'recording', seconds }));
    if (stopping.aborted) recording.stop();
    stopping.addEventListener('abort', () => recording.stop());
    const { clip, end } = await recording.finished;
    setState({ phase: 'saving' });
    if (!clip) throw new Error('The recording stopped before any sound. Record it again.');
    const attachment = await keep(clip);
    return attachment ? { phase: 'attached', attachment, end } : { phase: 'ready' };
  }

  function record(): void {
    if (stopper.current) return;
    const { signal } = (stopper.current = new AbortController());
    setState({ phase: 'starting' });
    void whileCapturing(account, { logId, issueId }, 'audio', () => recordAndKeep(signal))
      .then(setState, (failure: unknown) => {
        setState({ phase: 'ready' });
        void explainCaptureFailure(failure);
      })
      .finally(() => (stopper.current = undefined));
  }

  useEffect(() => () => stopper.current?.abort(), []);

  return { state, record, stop: () => stopper.current?.abort() };
}
