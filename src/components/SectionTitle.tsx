import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, themed } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={6} style={styles.row}>
      <View style={styles.dot} />
      <Text role="heading" aria-level={2} variant="label" ink="secondary">
        {title}
      </Text>
    </Row>
  );
}

const useStyles = themed(({ tones }) => ({
  row: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xs },
  dot: { backgroundColor: tones.accent.ink, borderRadius: RADIUS.round, height: 6, width: 6 },
}));
