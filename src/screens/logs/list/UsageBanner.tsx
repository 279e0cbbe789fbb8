import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useNow } from '../../../components/useNow';
import { useUsage } from '../../../state/account';
import { RADIUS, SPACE, themed } from '../../../theme';
import { usageInWords } from '../../account/planNames';

export function UsageBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const usage = useUsage(useNow(60_000));
  if (usage.subscribed) return null;

  const spent = usage.used >= usage.limit;
  return (
    <Tappable
      aria-label={`${usageInWords(usage)}. See plans`}
      onPress={() => navigation.navigate('Plans')}
      style={[styles.banner, spent && styles.spent]}
    >
      <Icon name={spent ? 'lock-closed' : 'speedometer-outline'} ink={spent ? 'danger' : 'accent'} />
      <Text variant="detail" style={styles.words}>
        {usageInWords(usage)}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const useStyles = themed(({ tones }) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: tones.accent.tint,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  spent: { backgroundColor: tones.danger.tint },
  words: { flex: 1 },
}));
