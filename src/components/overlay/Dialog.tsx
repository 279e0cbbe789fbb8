import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CONSTANT_INKS, RADIUS, SPACE, themed } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import type { OpenDialog } from './dialogs';

export function Dialog({
  title,
  message,
  confirmLabel,
  danger,
  cancelLabel = 'Cancel',
  answer,
}: OpenDialog): ReactElement {
  const styles = useStyles();
  const cancel = (): void => answer(false);
  const question = (
    <SafeAreaView accessibilityViewIsModal onAccessibilityEscape={cancel} style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text ink="secondary">{message}</Text> : null}
          <View style={styles.choices}>
            {confirmLabel ? (
              <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
            ) : null}
            <Button label={cancelLabel} variant="secondary" onPress={cancel} />
          </View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
  // iOS drops a modal that is presented while another, or the camera, is coming or going.
  if (Platform.OS === 'ios') return question;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={cancel}>
      {question}
    </Modal>
  );
}

const useStyles = themed(({ card, hairline }) => ({
  scrim: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    backgroundColor: CONSTANT_INKS.scrim,
    justifyContent: 'center',
    padding: SPACE.page,
  },
  dialog: {
    backgroundColor: card,
    borderColor: hairline,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    maxHeight: '100%',
    maxWidth: 420,
    width: '100%',
  },
  content: { gap: SPACE.sm, padding: SPACE.page },
  choices: { gap: SPACE.sm, marginTop: SPACE.md },
}));
