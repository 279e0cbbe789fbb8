import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLUMN } from '../components/column';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { SPACE, themed } from '../theme';
import type { TabParams } from '../types/routes';

const ICONS = { Logs: 'document-text', Roster: 'people', Schedule: 'calendar', More: 'grid' } as const;

/** The library's bar has a fixed height; this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[COLUMN, styles.tabs]}>
        {state.routes.map(({ key, name }, position) => {
          const selected = position === state.index;
          const icon = ICONS[name as keyof TabParams];
          const ink = selected ? 'accent' : 'faint';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable key={key} role="tab" aria-selected={selected} aria-label={name} onPress={open} style={styles.tab}>
              <Icon name={selected ? icon : `${icon}-outline`} size={24} ink={ink} />
              <Text variant="caption" ink={ink} style={styles.label}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(({ card, hairline }) => ({
  bar: { backgroundColor: card, borderTopColor: hairline, borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { alignItems: 'center', flexGrow: 1, gap: 2, minWidth: '20%', paddingVertical: SPACE.sm },
  label: { fontSize: 11, fontWeight: '800' },
}));
