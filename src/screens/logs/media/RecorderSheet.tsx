import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { LIMITS } from '../../../rules/values/limits';
import type { RecordingEnd } from '../../../state/media';
import { MediaPlayer } from './MediaPlayer';
import { Stopwatch } from './Stopwatch';
import { useRecorder } from './useRecorder';

const ENDINGS: Record<RecordingEnd, string | undefined> = {
  stopped: undefined,
  interrupted: 'The recording was interrupted. Everything up to then is kept.',
  limit: 'The recording stopped at its limit of 10 minutes.',
};

type Props = { logId: string; issueId: string; onClose: () => void };

export function RecorderSheet({ logId, issueId, onClose }: Props): ReactElement {
  const { state, record, stop } = useRecorder(logId, issueId);
  const isRecording = state.phase === 'recording';

  function mainAction(): ReactElement {
    if (state.phase === 'attached') return <Button label="Done" onPress={onClose} />;
    if (isRecording) return <Button label="Stop" icon="stop" variant="danger" onPress={stop} />;
    return <Button label="Record" icon="mic" busy={state.phase !== 'ready'} onPress={record} />;
  }

  return (
    <Sheet title="Record audio" subtitle="Up to 10 minutes" onClose={onClose} footer={mainAction()}>
      {state.phase === 'attached' ? (
        <>
          <Notice tone="success" title="Attached to the issue" message={ENDINGS[state.end]} />
          <MediaPlayer attachment={state.attachment} />
        </>
      ) : (
        <Stopwatch
          caption={{ ready: 'Ready', starting: 'Starting…', recording: 'Recording', saving: 'Saving…' }[state.phase]}
          seconds={isRecording ? state.seconds : 0}
          totalSeconds={LIMITS.audioSeconds}
          tone={isRecording ? 'danger' : 'neutral'}
        />
      )}
    </Sheet>
  );
}
