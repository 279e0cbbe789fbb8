import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { CONSTANT_INKS, RADIUS, SPACE, TARGET, themed } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { hideToast, useToast, type ToastContent } from './toasts';
import { createTopmost, type Level } from './topmost';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'information-circle' } as const;
const GLANCE_MS = 3000;
const READING_MS = 8000;
const SLIDE = { type: 'timing', duration: 200 } as const;

function ToastBar({
  message,
  tone = 'success',
  action,
  onLayout,
}: ToastContent & Pick<ViewProps, 'onLayout'>): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={[styles.bar, tone === 'danger' && styles.alarm]}>
      <View role="status" style={styles.words}>
        <Icon name={ICONS[tone]} color={CONSTANT_INKS.stripText} />
        <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.message}>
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
          <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.actionText}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useIsTopmost = createTopmost();

/** Toasts get room of their own in the layout, so that they never cover a control or a field. */
export function Toaster({ level }: { level: Level }): ReactElement | null {
  const isTopmost = useIsTopmost(level);
  const toast = useToast((state) => state.current);
  return isTopmost && toast ? <ToastRoom toast={toast} level={level} /> : null;
}

function ToastRoom({ toast, level }: { toast: ToastContent; level: Level }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(TARGET);
  const config = useMemo(
    (): ToastConfig => ({
      bar: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
        isVisible ? <ToastBar {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} /> : null,
    }),
    [],
  );
  useEffect(() => {
    Toast.show({ type: 'bar', props: toast });
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'danger' ? READING_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View
      pointerEvents="box-none"
      style={[
        styles.room,
        level === 'app' && styles.beneathApp,
        { height: height + 2 * SPACE.sm + (level === 'app' ? bottom : 0) },
      ]}
    >
      <Toast
        config={config}
        position="top"
        topOffset={SPACE.sm}
        autoHide={false}
        swipeable={false}
        animationConfig={SLIDE}
      />
    </View>
  );
}

const useStyles = themed(({ band, outline }) => ({
  room: { overflow: 'hidden' },
  beneathApp: { backgroundColor: band },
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
