import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Beside the words while there is room, else beneath them. */
  aside?: ReactNode;
  trailing?: ReactNode;
};

/** The inside of a row or a card's head: a title over its detail. */
export function ListRow({ title, detail, leading, aside, trailing }: Props): ReactElement {
  return (
    <Row gap={SPACE.md}>
      {leading}
      <Row wrap style={styles.middle}>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {detail ? (
            <Text variant="detail" ink="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {aside}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1 },
  words: { flexBasis: 140, flexGrow: 1, flexShrink: 1, gap: 2 },
});
