import { useId, useRef } from 'react';
import { Keyboard, TextInput, type TextInputProps } from 'react-native';

import { countsAsTap } from './doubleTaps';

/**
 * Props that keep a double tap's second half from moving the cursor to this field. Its own taps are noted too, since
 * the keyboard that they open lifts the footer's buttons under the finger. Two on one field still select a word.
 */
export function useFieldTaps(): Pick<TextInputProps, 'onPressIn' | 'onPress'> {
  const id = useId();
  const focusedBefore = useRef<{ focus(): void } | null>(null);
  return {
    onPressIn() {
      focusedBefore.current = TextInput.State.currentlyFocusedInput();
    },
    onPress(event) {
      if (countsAsTap(event, id)) return;
      // The field takes the cursor as soon as this returns, and cannot be told not to.
      const before = focusedBefore.current;
      setTimeout(() => (before ? before.focus() : Keyboard.dismiss()));
    },
  };
}
