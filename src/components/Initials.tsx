import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONSTANT_INKS, RADIUS, themed } from '../theme';
import { Text } from './Text';

type Props = { name: string; onBand?: boolean };

export function Initials({ name, onBand }: Props): ReactElement {
  const styles = useStyles();
  const words = name.split(/[\s._-]+/).filter(Boolean);
  const letters = words.slice(0, 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.circle, onBand && styles.gold]}>
      <Text ink="accent" allowFontScaling={false} style={[styles.letters, onBand && styles.onGold]}>
        {letters.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themed(({ band, tones }) => ({
  circle: {
    alignItems: 'center',
    backgroundColor: tones.accent.tint,
    borderRadius: RADIUS.round,
    justifyContent: 'center',
    minHeight: 40,
    minWidth: 40,
  },
  gold: { backgroundColor: CONSTANT_INKS.bandGold },
  letters: { fontSize: 14, fontWeight: '900' },
  onGold: { color: band },
}));
