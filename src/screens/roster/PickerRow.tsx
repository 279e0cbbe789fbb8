import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Employee } from '../../rules/people/roster';
import { useListedName } from '../../state/people';
import { SPACE, themed } from '../../theme';
import { employeeDetails } from './employeeDetails';
import type { Choose } from './useChosen';

type Props = { employee: Employee; isChosen: boolean; isOnLog?: boolean; onChoose: Choose };

export const PickerRow = memo(function PickerRow({ employee, isChosen, isOnLog, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const name = useListedName()(employee);
  const details = isOnLog ? 'On this log. Tick to add a split shift' : employeeDetails(employee, name);
  return (
    <View style={styles.spacing}>
      <Card
        role="checkbox"
        aria-checked={isChosen}
        aria-label={details ? `${name}, ${details}` : name}
        onPress={() => onChoose([employee.id], !isChosen)}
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
