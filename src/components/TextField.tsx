import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, TARGET, themed, TYPE, usePalette } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { useFieldTaps } from './useFieldTaps';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** For screen readers, where the label alone is ambiguous: "Start, Ana Ruiz". */
  spokenLabel?: string;
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Big figures, for quantities. */
  large?: boolean;
  /** With `multiline`: starts one line high. */
  compact?: boolean;
  /** Drawn inside the field's outline, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Drawn above the error and the hint, so that it stays put as those come and go. */
  beneath?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField(props: TextFieldProps): ReactElement {
  const { label, spokenLabel, labelHidden, error, hint, large, compact, leading, trailing, beneath, style, ...input } =
    props;
  const styles = useStyles();
  const palette = usePalette();
  const taps = useFieldTaps();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!labelHidden && (
        <Text aria-hidden variant="label" ink="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={spokenLabel ?? label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.faint}
          {...(compact && Platform.OS === 'web' && { rows: 1 })}
          {...taps}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, large && TYPE.figure, input.multiline && !compact && styles.multiline]}
        />
        {trailing}
      </View>
      {beneath}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" ink="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themed(({ field, outline, text, tones }) => ({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    backgroundColor: field,
    borderColor: outline,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
  },
  focused: { borderColor: tones.accent.ink, outlineColor: tones.accent.ink, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: tones.danger.ink, outlineColor: tones.danger.ink },
  input: {
    color: text,
    flex: 1,
    fontSize: 16,
    fontWeight: '500',
    minHeight: TARGET,
    minWidth: TARGET,
    // The box draws the focus ring, around what leads and trails too.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: SPACE.md,
  },
  multiline: { maxHeight: 200, minHeight: 88, textAlignVertical: 'top' },
}));
