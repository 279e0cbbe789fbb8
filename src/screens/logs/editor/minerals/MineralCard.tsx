import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { Pills } from '../../../../components/Pills';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { readMineralRow } from '../../../../rules/form/formRows';
import { formatQuantity } from '../../../../rules/log/quantity';
import { UNIT_NAMES, UNITS } from '../../../../rules/log/vocabulary';
import { tidyName } from '../../../../rules/values/names';
import type { LogSummary } from '../../../../state/logs';
import { SPACE } from '../../../../theme';
import { useEditor, useForm, useRow } from '../editorContext';
import { NameField } from '../NameField';
import type { RowProps } from '../RowList';
import { usePatientErrors } from '../usePatientErrors';
import { useRowActions } from '../useRowActions';
import { useWantedField } from '../useWantedField';
import { LoadCounter } from './LoadCounter';

const mineralsOf = (log: LogSummary): string[] => log.minerals;

export const MineralCard = memo(function MineralCard({ rowId, number }: RowProps): ReactElement | null {
  const { goTo } = useEditor();
  const row = useRow('minerals', rowId);
  const decimalMark = useForm((form) => form.decimalMark) ?? '.';
  const { change, remove } = useRowActions('minerals', rowId);
  const { entry, errors } = row ? readMineralRow(row, decimalMark) : { entry: undefined, errors: {} };
  const { shown } = usePatientErrors(row, errors);
  const nameInput = useWantedField('mineral', rowId);
  const quantityInput = useWantedField('quantity', rowId);
  if (!row) return null;

  const name = tidyName(row.mineral) || `mineral ${number}`;
  const toQuantity = (): void => goTo({ section: 'minerals', rowId, field: 'quantity' });
  // "1.250" is one and a quarter here, which is worth saying to someone who meant over a thousand.
  const reading = entry && formatQuantity(entry.quantity, decimalMark);
  const readingHint = reading && reading !== row.quantity.trim() ? `Read as ${reading}` : undefined;
  const isPrompt = row.carried && row.quantity === '';

  return (
    <Card role="group" aria-label={`Mineral ${number}`}>
      <NameField
        ref={nameInput}
        label="Mineral"
        placeholder="What was mined?"
        value={row.mineral}
        error={shown.mineral}
        namesIn={mineralsOf}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(mineral) => change({ mineral })}
        onSubmitEditing={toQuantity}
        onSuggestionTaken={toQuantity}
      />
      <TextField
        ref={quantityInput}
        large
        label="Quantity"
        spokenLabel={`Quantity, ${name}`}
        keyboardType="decimal-pad"
        returnKeyType="done"
        value={row.quantity}
        error={shown.quantity}
        hint={isPrompt ? 'From the last shift. Left empty, it stays out of this log.' : readingHint}
        onChangeText={(quantity) => change({ quantity })}
        trailing={
          <Text aria-hidden variant="heading" ink="secondary" style={styles.unit}>
            {UNIT_NAMES[row.unit]}
          </Text>
        }
        beneath={row.unit === 'loads' && <LoadCounter rowId={rowId} name={name} />}
      />
      <Row spread gap={0}>
        <View style={styles.units}>
          <Pills
            label="Unit"
            labelHidden
            choices={UNITS}
            names={UNIT_NAMES}
            value={row.unit}
            onChange={(unit) => change({ unit })}
          />
        </View>
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={() => remove(name)} />
      </Row>
      {(shown.quantity ?? shown.mineral) && (
        <Row>
          <Chip tone="danger" icon="alert-circle" label="Not saved as an entry" />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ unit: { flexShrink: 0, paddingRight: SPACE.md }, units: { flex: 1 } });
