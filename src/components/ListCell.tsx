import type { ReactElement } from 'react';
import { View, type CellRendererProps } from 'react-native';

/**
 * A list's `CellRendererComponent`. A browser gives the rows of a covered screen no size; a list that believed it
 * would stop drawing rows beyond them.
 */
export function ListCell({ children, style, onLayout, onFocusCapture }: CellRendererProps<unknown>): ReactElement {
  return (
    <View {...{ style, onFocusCapture }} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}>
      {children}
    </View>
  );
}
