import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, themed } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** The whole row is the switch, since the system's own is too small for a glove. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" ink="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themed(({ field, onFill, outline, tones }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  track: {
    backgroundColor: field,
    borderColor: outline,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    padding: 2,
    width: 52,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.accent.ink, borderColor: tones.accent.ink },
  thumb: { backgroundColor: outline, borderRadius: RADIUS.round, height: 24, width: 24 },
  thumbOn: { backgroundColor: onFill },
}));
