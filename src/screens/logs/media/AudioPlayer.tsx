import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { showFailure } from '../../../components/overlay/toasts';
import { startPlayback } from '../../../state/media';
import { Stopwatch } from './Stopwatch';

type Props = { uri: string; durationSec?: number; autoPlay?: boolean; onUnplayable: () => void };

export function AudioPlayer({ uri, durationSec, autoPlay = false, onUnplayable }: Props): ReactElement {
  const [playing, setPlaying] = useState(autoPlay);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!playing) return;
    const starting = startPlayback(uri, { onSeconds: setSeconds, onEnd: () => setPlaying(false) }).catch(onUnplayable);
    return () => void starting.then((playback) => playback?.stop()).catch(showFailure);
  }, [playing, uri, onUnplayable]);

  function toggle(): void {
    setSeconds(0);
    setPlaying(!playing);
  }

  return (
    <>
      <Stopwatch
        caption={playing ? 'Playing' : 'Stopped'}
        seconds={playing ? seconds : 0}
        totalSeconds={durationSec}
        tone={playing ? 'accent' : 'neutral'}
      />
      <Button label={playing ? 'Stop' : 'Play'} icon={playing ? 'stop' : 'play'} variant="secondary" onPress={toggle} />
    </>
  );
}
