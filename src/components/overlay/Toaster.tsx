import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { CONSTANT_INKS, RADIUS, SPACE, TARGET, themed } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { hideToast, useToast, type ToastContent } from './toasts';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'information-circle' } as const;
const GLANCE_MS = 3000;
const READING_MS = 8000;
// Clears a footer and the tab bar, so that the main action is never covered.
const ABOVE_FOOTER = 148;

function ToastBar({ message, tone = 'success', action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View pointerEvents="box-none" style={[styles.bar, tone === 'danger' && styles.alarm]}>
      <View role="status" pointerEvents="none" style={styles.words}>
        <Icon name={ICONS[tone]} color={CONSTANT_INKS.stripText} />
        <Text variant="strong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="heading" style={styles.actionText}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  bar: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (isVisible ? <ToastBar {...props} /> : null),
};

export function Toaster(): ReactElement {
  const toast = useToast((state) => state.current);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return Toast.hide();
    Toast.show({ type: 'bar', props: toast });
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'danger' ? READING_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={bottom + ABOVE_FOOTER}
      keyboardOffset={0}
      autoHide={false}
      swipeable={false}
    />
  );
}

const useStyles = themed(({ band, outline }) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: band,
    borderColor: outline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: 'row',
    maxWidth: 480,
    minHeight: TARGET,
    width: '90%',
  },
  alarm: { backgroundColor: CONSTANT_INKS.stripAlarm },
  words: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md },
  message: { color: CONSTANT_INKS.bandText },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
  actionText: { color: CONSTANT_INKS.stripText },
}));
