import { useEffect, useRef, useState } from 'react';

import { askToConfirm } from '../../../components/overlay/dialogs';
import type { Attachment } from '../../../rules/log/dailyLog';
import { useAccount } from '../../../state/account';
import {
  discardFile,
  fileSize,
  startRecording,
  type Captured,
  type Recording,
  type RecordingEnd,
} from '../../../state/media';
import { messageOf } from '../../../utils/messageOf';
import { explainCaptureFailure } from './explainCaptureFailure';

export type RecorderState =
  | { phase: 'ready' | 'starting' | 'saving' }
  | { phase: 'recording'; seconds: number }
  | { phase: 'attached'; attachment: Attachment; end: RecordingEnd };

export type Recorder = { state: RecorderState; record(): void; stop(): void };

/** However a recording ends, the caller unmounting included, what it holds is attached to the issue. */
export function useRecorder(logId: string, issueId: string): Recorder {
  const { logs } = useAccount();
  const [state, setState] = useState<RecorderState>({ phase: 'ready' });
  const current = useRef<Promise<Recording>>(undefined);

  async function keep(clip: Captured): Promise<Attachment | undefined> {
    try {
      return await logs.attach(logId, issueId, clip);
    } catch (failure) {
      // Once the file has moved, it is in the log, and only the save is still being retried.
      if ((await fileSize(clip.uri)) === undefined) throw failure;
      const question = { title: 'The recording is not saved yet', message: messageOf(failure) };
      if (await askToConfirm({ ...question, confirmLabel: 'Try again', cancelLabel: 'Discard it' })) return keep(clip);
      await discardFile(clip.uri);
      return undefined;
    }
  }

  async function recordAndKeep(): Promise<RecorderState> {
    setState({ phase: 'starting' });
    current.current = startRecording((seconds) => setState({ phase: 'recording', seconds }));
    const { clip, end } = await (await current.current).finished;
    setState({ phase: 'saving' });
    if (!clip) throw new Error('The recording stopped before any sound. Record it again.');
    const attachment = await keep(clip);
    return attachment ? { phase: 'attached', attachment, end } : { phase: 'ready' };
  }

  function record(): void {
    if (current.current) return;
    void recordAndKeep()
      .then(setState, (failure: unknown) => {
        setState({ phase: 'ready' });
        void explainCaptureFailure(failure);
      })
      .finally(() => (current.current = undefined));
  }

  useEffect(() => () => stopOnceStarted(current.current), []);

  return { state, record, stop: () => stopOnceStarted(current.current) };
}

function stopOnceStarted(starting: Promise<Recording> | undefined): void {
  // A failure to start is shown by whoever started it.
  void Promise.allSettled([starting?.then((recording) => recording.stop())]);
}
