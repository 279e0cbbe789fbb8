import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET } from '../theme';
import { countsAsTap } from './doubleTaps';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Is meant to be tapped again and again, like +15, so every tap counts. */
  stepper?: boolean;
};

/** The base of every control: large enough for a glove, dimmed while pressed, and deaf to a double tap's second half. */
export function Tappable({ style, stepper, onPress, ...rest }: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => countsAsTap(event, stepper ? id : undefined) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
