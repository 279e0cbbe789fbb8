import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { PAGE_CONTENT } from './column';
import { Footer } from './Footer';
import { FormScroll } from './FormScroll';
import { HeaderBand, type HeaderBandProps } from './HeaderBand';
import { Toaster } from './overlay/Toaster';

export type PageProps = HeaderBandProps & {
  children: ReactNode;
  /** Stays in place under the header. */
  pinned?: ReactNode;
  /** The main actions; they stay above the keyboard. */
  footer?: ReactNode;
  /** The children scroll by themselves: a list, with `PAGE_CONTENT` as its content container's style. */
  list?: boolean;
  aboveTabs?: boolean;
  scrollRef?: Ref<ScrollView | null>;
};

export function Page({ children, pinned, footer, list, aboveTabs, scrollRef, ...header }: PageProps): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const isScreen = useContext(NavigationContext) !== undefined;
  return (
    <AboveKeyboard style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <HeaderBand {...header} />
      {pinned}
      <View style={styles.body}>
        {list ? (
          children
        ) : (
          <FormScroll ref={scrollRef} contentContainerStyle={PAGE_CONTENT}>
            {children}
          </FormScroll>
        )}
      </View>
      {isScreen && <ScreenToaster />}
      <Footer aboveTabs={aboveTabs}>{footer}</Footer>
    </AboveKeyboard>
  );
}

/** Screens further down the stack, and other tabs, stay mounted. */
function ScreenToaster(): ReactElement | null {
  return useIsFocused() ? <Toaster level="page" /> : null;
}

const useStyles = themed(({ page }) => ({
  page: { backgroundColor: page, flex: 1 },
  body: { flex: 1 },
}));
