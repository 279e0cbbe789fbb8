import type { ReactElement } from 'react';

import { CONSTANT_INKS, RADIUS, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import type { Ink } from './Text';

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  ink?: Ink;
  /** `band` is for the dark header. */
  variant?: 'plain' | 'filled' | 'outlined' | 'band';
  disabled?: boolean;
  /** Every tap counts, however quick. */
  stepper?: boolean;
};

export function IconButton({ icon, label, onPress, ink, variant = 'plain', ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...rest} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} ink={ink} color={variant === 'band' ? CONSTANT_INKS.bandText : undefined} />
    </Tappable>
  );
}

const useStyles = themed(({ card, field, outline }) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.field, justifyContent: 'center' },
  plain: {},
  filled: { backgroundColor: field },
  outlined: { backgroundColor: card, borderColor: outline, borderWidth: 1, minHeight: 52, minWidth: 64 },
  band: { backgroundColor: CONSTANT_INKS.bandControl },
}));
