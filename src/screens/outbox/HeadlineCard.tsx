import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { RADIUS, SPACE, usePalette } from '../../theme';
import type { Headline } from './outboxWords';

export function HeadlineCard({ title, hint, tone, icon }: Headline): ReactElement {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <Row aria-live="polite" gap={SPACE.md} style={[styles.card, { backgroundColor: tint, borderColor: ink }]}>
      <Icon name={icon} size={36} ink={tone} />
      <View style={styles.words}>
        <Text variant="title" ink={tone}>
          {title}
        </Text>
        <Text variant="detail">{hint}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg },
  words: { flex: 1, gap: 2 },
});
