import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { distinctNames, suggestNames } from '../../../rules/values/suggestions';
import { useLogSummaries, type LogSummary } from '../../../state/logs';
import { SPACE } from '../../../theme';
import { useEditor } from './editorContext';

type Props = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  namesIn: (log: LogSummary) => string | string[];
  onSuggestionTaken?: () => void;
};

const LOGS_TO_RECALL = 400;

/** A text field with names from earlier logs beneath it, the latest first. */
export function NameField({ namesIn, onSuggestionTaken = Keyboard.dismiss, ...field }: Props): ReactElement {
  const { logId } = useEditor();
  const logs = useLogSummaries();
  const known = useMemo(
    () => distinctNames(logs.slice(0, LOGS_TO_RECALL).flatMap((log) => (log.id === logId ? [] : namesIn(log)))),
    [logs, logId, namesIn],
  );
  const suggestions = suggestNames(known, field.value);
  return (
    <View style={styles.field}>
      <TextField autoCorrect={false} {...field} />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((name) => (
            <Pill
              key={name}
              icon="time-outline"
              label={name}
              spokenLabel={`Use ${name}`}
              onPress={() => {
                field.onChangeText(name);
                onSuggestionTaken();
              }}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
