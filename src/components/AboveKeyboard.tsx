import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

import { useKeyboardShown } from './useKeyboardShown';

/** Makes room for the keyboard. On Android too, where an edge-to-edge window does not shrink for it. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const keyboardShown = useKeyboardShown();
  // Android reports a closed keyboard as one the height of the system bars, which would stay as a dead band.
  return <KeyboardAvoidingView behavior="padding" enabled={Platform.OS !== 'android' || keyboardShown} {...props} />;
}
