import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SPACE, type Tone } from '../../../theme';
import { formatSeconds } from '../../../utils/formatSeconds';

type Props = { caption: string; seconds: number; totalSeconds?: number; tone: Tone };

export function Stopwatch({ caption, seconds, totalSeconds, tone }: Props): ReactElement {
  return (
    <View style={styles.stopwatch}>
      <Text variant="label" ink={tone} aria-live="polite">
        {caption}
      </Text>
      <Row wrap style={styles.figures}>
        <Text role="timer" variant="figure" style={styles.elapsed}>
          {formatSeconds(seconds)}
        </Text>
        {totalSeconds ? <Text ink="secondary">of {formatSeconds(totalSeconds)}</Text> : null}
      </Row>
      {totalSeconds ? <ProgressBar label={caption} share={seconds / totalSeconds} tone={tone} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stopwatch: { gap: SPACE.sm },
  figures: { alignItems: 'baseline' },
  elapsed: { fontSize: 44 },
});
