import type { ComponentType } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, themed } from '../theme';
import { Chip } from './Chip';
import { Text } from './Text';

/** What an ad vendor's banner has to be: a component that fills the width it is given and sets its own height. */
export type AdBanner = ComponentType<Record<string, never>>;

/** Holds the banner's place. It loads nothing and tracks nobody. */
export const PlaceholderAdBanner: AdBanner = () => {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label="Advertisement" style={styles.banner}>
      <Chip label="Ad" tone="neutral" />
      <Text variant="caption" ink="faint">
        Placeholder for an advertisement
      </Text>
    </View>
  );
};

const useStyles = themed(({ hairline }) => ({
  banner: {
    alignItems: 'center',
    borderColor: hairline,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: 50,
    padding: SPACE.sm,
  },
}));
