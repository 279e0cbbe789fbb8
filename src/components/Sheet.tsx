import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Platform, Pressable, StyleSheet, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONSTANT_INKS, RADIUS, SPACE, themed } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { COLUMN } from './column';
import { countsAsTap } from './doubleTaps';
import { Footer } from './Footer';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Questions } from './overlay/Overlays';
import { Toaster } from './overlay/Toaster';
import { Row } from './Row';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Leave it out where the sheet is mounted only while open. */
  visible?: boolean;
  onClose: () => void;
  /** The main action; it stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

// iOS keeps a modal upright unless it is told otherwise.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** iOS shows one modal per parent: a sheet that opens over another belongs among that one's children. */
export function Sheet({ visible = true, ...sheet }: Props): ReactElement | null {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, subtitle, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(80));
  useEffect(() => {
    Animated.timing(drop, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [drop]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.scrim, { paddingTop: top + SPACE.xl, paddingLeft: left, paddingRight: right }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => countsAsTap(event) && onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Toaster level="sheet" />
        <Animated.View style={[COLUMN, styles.sheet, { transform: [{ translateY: drop }] }]}>
          <Row style={styles.head}>
            <View style={styles.titles}>
              <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" ink="secondary" maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton variant="filled" icon="close" label="Close" onPress={onClose} />
          </Row>
          <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
          <Footer>{footer}</Footer>
        </Animated.View>
      </AboveKeyboard>
      <Questions level="sheet" />
    </Modal>
  );
}

const useStyles = themed(({ card, hairline }) => ({
  scrim: { backgroundColor: CONSTANT_INKS.scrim, flex: 1, justifyContent: 'flex-end' },
  sheet: {
    backgroundColor: card,
    borderColor: hairline,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    flexShrink: 1,
  },
  head: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.page, paddingTop: SPACE.lg },
  titles: { flex: 1, gap: 2 },
  content: { gap: SPACE.lg, padding: SPACE.page, paddingTop: SPACE.sm },
}));
