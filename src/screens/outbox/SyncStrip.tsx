import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { SyncBanner } from '../../outbox/syncBanner';
import { useSyncBanner } from '../../state/outbox';
import { CONSTANT_INKS, SPACE } from '../../theme';

const ICONS: Record<SyncBanner['kind'], IconName> = {
  offline: 'time-outline',
  waiting: 'time-outline',
  sending: 'cloud-upload-outline',
  'sign-in': 'key-outline',
  failed: 'alert-circle',
};

export function SyncStrip(): ReactElement | null {
  const navigation = useNavigation();
  const banner = useSyncBanner();
  if (!banner) return null;

  const { kind, text, alarming } = banner;
  return (
    <Tappable
      aria-label={text}
      aria-live="polite"
      onPress={() => navigation.navigate(kind === 'sign-in' ? 'SignIn' : 'Outbox')}
      style={[styles.strip, alarming && styles.alarm]}
    >
      <Icon name={ICONS[kind]} size={18} color={CONSTANT_INKS.stripText} />
      <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} color={CONSTANT_INKS.stripText} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    backgroundColor: CONSTANT_INKS.strip,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  alarm: { backgroundColor: CONSTANT_INKS.stripAlarm },
  text: { color: CONSTANT_INKS.stripText, flexShrink: 1, fontSize: 14 },
});
