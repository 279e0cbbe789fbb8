import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 40 }: Props): ReactElement {
  const { tint } = usePalette().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint, borderRadius: size / 4, minHeight: size, minWidth: size }]}>
      <Icon name={icon} size={size / 2} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
