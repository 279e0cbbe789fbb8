import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { formMineralTotals } from '../../../../rules/form/formFigures';
import type { LogForm } from '../../../../rules/form/logForm';
import { formatQuantity } from '../../../../rules/log/quantity';
import { UNIT_NAMES } from '../../../../rules/log/vocabulary';
import { SPACE } from '../../../../theme';

/** What was mined, and which carried-over minerals stay out for want of a quantity. */
export function MineralTotals({ form }: { form: LogForm }): ReactElement | null {
  const totals = formMineralTotals(form);
  const unanswered = form.minerals.filter((row) => row.mineral.trim() !== '' && row.quantity.trim() === '');
  if (totals.length + unanswered.length === 0) return null;
  return (
    <View style={styles.totals}>
      {totals.map(({ mineral, unit, quantity }) => (
        <Row key={`${unit} ${mineral}`} wrap spread>
          <Text>{mineral}</Text>
          <Text variant="heading" ink="accent">
            {formatQuantity(quantity, form.decimalMark)} {UNIT_NAMES[unit]}
          </Text>
        </Row>
      ))}
      {unanswered.map(({ id, mineral }) => (
        <Row key={id} wrap spread>
          <Text ink="secondary">{mineral}</Text>
          <Text variant="detail" ink="warning">
            No quantity, left out
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: SPACE.sm } });
