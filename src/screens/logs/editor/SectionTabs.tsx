import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { COLUMN } from '../../../components/column';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { FORM_SECTIONS, SECTION_NAMES } from '../../../rules/form/problemPlaces';
import { SPACE, themed } from '../../../theme';
import { useEditor, useView } from './editorContext';
import { useCramped } from './useCramped';

export const SectionTabs = memo(function SectionTabs(): ReactElement | null {
  const styles = useStyles();
  const { goTo } = useEditor();
  const current = useView((view) => view.section);
  if (useCramped()) return null;
  return (
    <View style={styles.bar}>
      <View role="tablist" aria-label="Sections of the log" style={[COLUMN, styles.tabs]}>
        {FORM_SECTIONS.map((section) => (
          <Tappable
            key={section}
            role="tab"
            aria-selected={section === current}
            onPress={() => {
              Keyboard.dismiss();
              goTo({ section });
            }}
            style={[styles.tab, section === current && styles.current]}
          >
            <Text variant="strong" ink={section === current ? 'accent' : 'secondary'} maxFontSizeMultiplier={1.4}>
              {SECTION_NAMES[section]}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
});

const useStyles = themed(({ card, hairline, tones }) => ({
  bar: { backgroundColor: card, borderBottomColor: hairline, borderBottomWidth: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  tab: {
    alignItems: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingTop: 3,
  },
  current: { borderBottomColor: tones.accent.ink },
}));
