import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, type StyleProp, type ViewStyle } from 'react-native';

import { formatDay, localDay, noonOn } from '../rules/values/calendar';
import { usePalette } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

export type DayPickerProps = {
  label: string;
  value: string;
  onChange: (day: string) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Makes its children open the system's calendar. */
export function DayPicker({ label, value, onChange, style, children }: DayPickerProps): ReactElement {
  const { tones } = usePalette();
  // iOS reports a turn of the month wheel as a choice, so its calendar is confirmed with a button.
  const [browsedDay, setBrowsedDay] = useState<string>();

  const onPicked =
    (take: (day: string) => void) =>
    ({ type }: DateTimePickerEvent, date?: Date): void => {
      if (type === 'set' && date) take(localDay(date));
    };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ value: noonOn(value), onChange: onPicked(onChange) });
    else setBrowsedDay(value);
  }

  function confirm(day: string): void {
    setBrowsedDay(undefined);
    onChange(day);
  }

  return (
    <>
      <Tappable aria-label={`${label}, ${formatDay(value)}`} onPress={open} style={style}>
        {children}
      </Tappable>
      {browsedDay && (
        <Sheet
          title={label}
          onClose={() => setBrowsedDay(undefined)}
          footer={<Button label={`Use ${formatDay(browsedDay)}`} onPress={() => confirm(browsedDay)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            accentColor={tones.accent.ink}
            value={noonOn(browsedDay)}
            onChange={onPicked(setBrowsedDay)}
          />
        </Sheet>
      )}
    </>
  );
}
