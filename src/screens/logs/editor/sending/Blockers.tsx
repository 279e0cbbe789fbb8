import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Tappable } from '../../../../components/Tappable';
import { Text } from '../../../../components/Text';
import type { PlacedProblem } from '../../../../rules/form/problemPlaces';
import { RADIUS, SPACE, themed } from '../../../../theme';
import { plural } from '../../../../utils/plural';

type Props = { problems: readonly PlacedProblem[]; onJump: (problem: PlacedProblem) => void };

const MOST_LISTED = 12;

/** What stands in the way of Submit. Each line leads to its field. */
export function Blockers({ problems, onJump }: Props): ReactElement | null {
  const styles = useStyles();
  if (problems.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text role="alert" variant="heading" ink="danger">
        {plural(problems.length, 'thing')} to fix first
      </Text>
      {problems.slice(0, MOST_LISTED).map((problem) => (
        <Tappable
          key={`${problem.rowId} ${problem.field} ${problem.message}`}
          onPress={() => onJump(problem)}
          style={styles.blocker}
        >
          <Icon name="alert-circle" ink="danger" />
          <View style={styles.words}>
            <Text variant="strong">{problem.message}</Text>
            <Text variant="caption" ink="secondary">
              {problem.place}
            </Text>
          </View>
          <Icon name="chevron-forward" />
        </Tappable>
      ))}
      {problems.length > MOST_LISTED && (
        <Text variant="detail" ink="secondary">
          And {problems.length - MOST_LISTED} more.
        </Text>
      )}
    </View>
  );
}

const useStyles = themed(({ tones }) => ({
  list: { gap: SPACE.sm },
  blocker: {
    alignItems: 'center',
    backgroundColor: tones.danger.tint,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  words: { flex: 1 },
}));
