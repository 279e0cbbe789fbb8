import type { ReactElement } from 'react';

import { RADIUS, SPACE, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => void;
  /** Given, the pill is one choice of a group; left out, it is a button, such as a suggestion. */
  selected?: boolean;
  /** Any number of its group can be selected. */
  several?: boolean;
  icon?: IconName;
  spokenLabel?: string;
};

export function Pill({ label, onPress, selected, several, icon, spokenLabel }: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'secondary';
  return (
    <Tappable
      role={selected === undefined ? 'button' : several ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text ink={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(({ card, hairline, tones }) => ({
  pill: {
    alignItems: 'center',
    backgroundColor: card,
    borderColor: hairline,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  selected: { backgroundColor: tones.accent.ink, borderColor: tones.accent.ink },
  label: { fontSize: 14, fontWeight: '800' },
}));
