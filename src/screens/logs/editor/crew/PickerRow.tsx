import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { SHIFT_NAMES } from '../../../../rules/log/vocabulary';
import type { Employee } from '../../../../rules/people/roster';
import { SPACE, themed } from '../../../../theme';

export type Choose = (employeeIds: readonly string[], on: boolean) => void;

type Props = { employee: Employee; isChosen: boolean; isOnLog: boolean; onChoose: Choose };

export const PickerRow = memo(function PickerRow({ employee, isChosen, isOnLog, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { id, name, role, defaultShift } = employee;
  const details = isOnLog
    ? 'On this log. Tick to add a split shift'
    : [role, defaultShift && `${SHIFT_NAMES[defaultShift]} shift`].filter(Boolean).join(' · ');
  return (
    <View style={styles.spacing}>
      <Card
        role="checkbox"
        aria-checked={isChosen}
        aria-label={details ? `${name}, ${details}` : name}
        onPress={() => onChoose([id], !isChosen)}
        style={[styles.row, isChosen && styles.chosen]}
      >
        <Icon name={isChosen ? 'checkbox' : 'square-outline'} size={26} ink={isChosen ? 'accent' : 'secondary'} />
        <View style={styles.words}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          {details !== '' && (
            <Text variant="detail" ink={isOnLog ? 'info' : 'secondary'}>
              {details}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
});

const useStyles = themed(({ tones }) => ({
  spacing: { paddingBottom: SPACE.sm },
  row: { alignItems: 'center', flexDirection: 'row', minHeight: 60, padding: SPACE.md, paddingVertical: SPACE.sm },
  chosen: { backgroundColor: tones.accent.tint, borderColor: tones.accent.ink },
  words: { flex: 1 },
  name: { textAlign: 'left' },
}));
