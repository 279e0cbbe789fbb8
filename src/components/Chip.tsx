import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export type ChipProps = { label: string; tone: Tone; icon?: IconName };

export function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const { tint } = usePalette().tones[tone];
  return (
    <Row gap={SPACE.xs} style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text variant="caption" ink={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.field, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  label: { fontWeight: '800' },
});
