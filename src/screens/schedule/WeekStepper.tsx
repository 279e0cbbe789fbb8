import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { daysAfter, noonOn } from '../../rules/values/calendar';

export function weekName(monday: string): string {
  return `${format(noonOn(monday), 'd MMM')} – ${format(noonOn(daysAfter(monday, 6)), 'd MMM yyyy')}`;
}

type Props = { weeksAhead: number; onChange: (weeksAhead: number) => void };

export function WeekStepper({ weeksAhead, onChange }: Props): ReactElement {
  return (
    <Row>
      <IconButton
        variant="outlined"
        stepper
        icon="chevron-back"
        label="Previous week"
        onPress={() => onChange(weeksAhead - 1)}
      />
      <Button
        label={weeksAhead === 0 ? 'This week' : 'Back to this week'}
        variant="quiet"
        onPress={() => onChange(0)}
        style={styles.middle}
      />
      <IconButton
        variant="outlined"
        stepper
        icon="chevron-forward"
        label="Next week"
        onPress={() => onChange(weeksAhead + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1 } });
