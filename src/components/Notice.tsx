import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

type Props = { tone?: Tone; icon?: IconName; title?: string; message?: string; children?: ReactNode };

/** A tinted message within a page. Its children are its actions. */
export function Notice({ tone = 'info', icon, title, message, children }: Props): ReactElement {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: ink }]}>
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.lead}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} ink={tone} />
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" ink={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="detail">{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderLeftWidth: 3, borderRadius: RADIUS.field, gap: SPACE.md, padding: SPACE.md },
  lead: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
});
