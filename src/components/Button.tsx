import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, themed, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { inkColor, Text, type Ink } from './Text';

const INKS = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'danger',
  dashed: 'accent',
  quiet: 'accent',
} satisfies Record<string, Ink>;

export type ButtonVariant = keyof typeof INKS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  /** Every tap counts, however quick. */
  stepper?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, spokenLabel, disabled, busy, stepper, style } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[variant];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      stepper={stepper}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={inkColor(palette, ink)} /> : icon && <Icon name={icon} ink={ink} />}
      <Text ink={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(({ tones, card, outline }) => ({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  label: { fontWeight: '800', textAlign: 'center' },
  primary: { backgroundColor: tones.accent.ink },
  secondary: { backgroundColor: card, borderColor: outline },
  danger: { backgroundColor: tones.danger.tint, borderColor: tones.danger.ink },
  dashed: { borderColor: tones.accent.ink, borderStyle: 'dashed' },
  quiet: {},
}));
