import type { ReactElement } from 'react';
import { View } from 'react-native';

import { daysAfter, formatDay, localDay } from '../rules/values/calendar';
import { RADIUS, SPACE, themed } from '../theme';
import { DayPicker } from './DayPicker';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; value: string; onChange: (day: string) => void };

function remarkOn(day: string): string | undefined {
  const today = localDay(Date.now());
  if (day > today) return 'In the future';
  return day === today ? 'Today' : day === daysAfter(today, -1) ? 'Yesterday' : undefined;
}

/** A calendar day. The arrows move it by one; a tap on it opens the system's calendar. */
export function DateField({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const remark = remarkOn(value);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" ink="secondary">
        {label}
      </Text>
      <Row gap={0} style={styles.box}>
        <IconButton stepper icon="chevron-back" label="Day before" onPress={() => onChange(daysAfter(value, -1))} />
        <DayPicker label={label} value={value} onChange={onChange} style={styles.day}>
          <Text variant="strong" style={styles.centred}>
            {formatDay(value)}
          </Text>
          {remark && (
            <Text variant="caption" ink="secondary" style={styles.centred}>
              {remark}
            </Text>
          )}
        </DayPicker>
        <IconButton stepper icon="chevron-forward" label="Day after" onPress={() => onChange(daysAfter(value, 1))} />
      </Row>
    </View>
  );
}

const useStyles = themed(({ field, outline }) => ({
  field: { gap: 6 },
  box: { backgroundColor: field, borderColor: outline, borderRadius: RADIUS.field, borderWidth: 1 },
  day: { flex: 1, justifyContent: 'center', minHeight: 52, paddingVertical: SPACE.xs },
  centred: { textAlign: 'center' },
}));
