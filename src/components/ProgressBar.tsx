import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, themed, usePalette, type Tone } from '../theme';

type Props = { label: string; /** From 0 to 1. */ share: number; tone?: Tone };

export function ProgressBar({ label, share, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  const { ink } = usePalette().tones[tone];
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ backgroundColor: ink, flex: 1, width: `${percent}%` }} />
    </View>
  );
}

const useStyles = themed(({ hairline }) => ({
  track: { backgroundColor: hairline, borderRadius: RADIUS.round, height: 6, overflow: 'hidden' },
}));
