import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { CONSTANT_INKS } from '../../theme';
import { Backdrop } from './Backdrop';

/** While the phone's store opens, or with the reason why it cannot. */
export function StartingScreen({ obstacle }: { obstacle?: string }): ReactElement {
  if (obstacle === undefined) {
    return (
      <View style={styles.ground}>
        <ActivityIndicator aria-label="Opening your logs" color={CONSTANT_INKS.bandGold} size="large" />
      </View>
    );
  }
  return (
    <Backdrop>
      <Notice tone="warning" message={obstacle} />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: CONSTANT_INKS.backdrop, flex: 1, justifyContent: 'center' },
});
