import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import type { LogStatus } from '../../../rules/log/vocabulary';
import { CONSTANT_INKS } from '../../../theme';

type Props = { status: LogStatus; revision: number };

/** Status and revision, on the header band. */
export function LogStanding({ status, revision }: Props): ReactElement {
  return (
    <View role="group" aria-label="Status of this log" aria-live="polite" style={styles.standing}>
      <StatusChip status={status} />
      <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.revision}>
        Revision {revision}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { alignItems: 'flex-end', gap: 2 },
  revision: { color: CONSTANT_INKS.bandDim },
});
