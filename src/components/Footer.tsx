import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, themed } from '../theme';
import { COLUMN } from './column';
import { useKeyboardShown } from './useKeyboardShown';

type Props = { children?: ReactNode; aboveTabs?: boolean };

/** The foot of a page or sheet: its main actions, or just the room that the home bar needs. */
export function Footer({ children, aboveTabs }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const paddingBottom = aboveTabs || keyboardShown ? 0 : bottom;
  if (!children) return <View style={{ paddingBottom }} />;
  return (
    <View style={[styles.footer, aboveTabs && styles.aboveTabs, { paddingBottom }]}>
      <View style={[COLUMN, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = themed(({ card, hairline, page }) => ({
  footer: { backgroundColor: card, borderTopColor: hairline, borderTopWidth: 1 },
  aboveTabs: { backgroundColor: page, borderTopWidth: 0 },
  actions: { gap: SPACE.sm, paddingHorizontal: SPACE.page, paddingVertical: SPACE.md },
}));
