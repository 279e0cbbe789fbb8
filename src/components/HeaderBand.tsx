import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONSTANT_INKS, SPACE, themed } from '../theme';
import { COLUMN } from './column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export type HeaderBandProps = {
  title: string;
  subtitle?: string;
  /** Writes the title in the greeting's hand. */
  greeting?: boolean;
  onBack?: () => void;
  /** Before the title, where there is no back button. */
  leading?: ReactNode;
  /** After the title: icon buttons of the `band` variant, or a chip. */
  actions?: ReactNode;
  /** Above the title, edge to edge. */
  strip?: ReactNode;
};

// The band never scrolls away, so its text grows less than the page's.
const BAND_TEXT_SCALE = 1.4;

export function HeaderBand(props: HeaderBandProps): ReactElement {
  const { title, subtitle, greeting, onBack, leading, actions, strip } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      {strip}
      <Row gap={SPACE.md} style={[COLUMN, styles.row]}>
        {onBack ? <IconButton variant="band" icon="arrow-back" label="Back" onPress={onBack} /> : leading}
        <Row wrap spread style={styles.middle}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={greeting ? 'greeting' : 'title'}
              maxFontSizeMultiplier={BAND_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" maxFontSizeMultiplier={BAND_TEXT_SCALE} style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions ? <Row>{actions}</Row> : null}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = themed(({ band, hairline }) => ({
  band: { backgroundColor: band, borderBottomColor: hairline, borderBottomWidth: 1 },
  row: { minHeight: 68, paddingHorizontal: SPACE.page, paddingVertical: 10 },
  middle: { flex: 1 },
  titles: { flexBasis: 96, flexGrow: 1, flexShrink: 1 },
  title: { color: CONSTANT_INKS.bandText },
  subtitle: { color: CONSTANT_INKS.bandDim },
}));
