import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { DayPickerProps } from './DayPicker';
import { countsAsTap } from './doubleTaps';

const INVISIBLE_COVER: CSSProperties = {
  border: 0,
  cursor: 'pointer',
  height: '100%',
  inset: 0,
  opacity: 0,
  padding: 0,
  position: 'absolute',
  width: '100%',
};

/** The browser's own date input lies over the children, unseen, since it would write 6 January as 01/06. */
export function DayPicker({ label, value, onChange, style, children }: DayPickerProps): ReactElement {
  return (
    <View style={style}>
      {children}
      <input
        type="date"
        aria-label={label}
        required
        min="2000-01-01"
        max="2999-12-31"
        value={value}
        onClick={(event) => (countsAsTap(event) ? event.currentTarget.showPicker() : event.preventDefault())}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={INVISIBLE_COVER}
      />
    </View>
  );
}
