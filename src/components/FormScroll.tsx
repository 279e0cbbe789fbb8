import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

// Leaves room for the field's error beneath it.
const CLEARANCE = 40;

type Props = ScrollViewProps & { ref?: Ref<ScrollView | null> };

/** A scroll view that keeps the focused field above the keyboard. A list can take it as `renderScrollComponent`. */
export function FormScroll({ ref, onScroll, ...rest }: Props): ReactElement<ScrollViewProps> {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      // Android announces the keyboard before the page has shrunk to make room for it.
      setTimeout(() => {
        scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
          TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, fieldTop, _fieldWidth, fieldHeight) => {
            const covered = fieldTop + fieldHeight + CLEARANCE - (top + height);
            if (height > 0 && covered > 0) scroll.current?.scrollTo({ y: offset.current + covered });
          });
        });
      }, 100);
    });
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      {...rest}
      ref={scroll}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
