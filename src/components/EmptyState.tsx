import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, type Tone } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = { icon: IconName; title: string; hint?: string; tone?: Tone; children?: ReactNode };

export function EmptyState({ icon, title, hint, tone, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text variant="detail" ink="secondary" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
  centred: { maxWidth: '100%', textAlign: 'center' },
});
