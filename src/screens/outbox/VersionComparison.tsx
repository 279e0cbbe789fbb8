import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { OutboxItem } from '../../outbox/items';
import { reviewForm } from '../../rules/form/formReview';
import type { StoredLog } from '../../rules/log/dailyLog';
import { logDifferences, type LogDifference } from '../../rules/log/logDifferences';
import { shortened } from '../../rules/report/text';
import { useAccount } from '../../state/account';
import { RADIUS, SPACE, themed } from '../../theme';
import { formatInstant } from './outboxWords';

const LINES_AT_FIRST = 3;
const LETTERS_AT_FIRST = 120;

function abridged(lines: readonly string[]): string[] {
  const more = lines.length - LINES_AT_FIRST;
  const first = lines.slice(0, LINES_AT_FIRST).map((line) => shortened(line, LETTERS_AT_FIRST));
  return more > 0 ? [...first, `and ${more} more`] : first;
}

function isLong(lines: readonly string[]): boolean {
  return lines.length > LINES_AT_FIRST || lines.some((line) => line.length > LETTERS_AT_FIRST);
}

type SideProps = {
  title: string;
  submittedAt: string;
  side: 'mine' | 'other';
  differences: LogDifference[];
  whole: boolean;
};

function Side({ title, submittedAt, side, differences, whole }: SideProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" ink="secondary">{`Submitted ${formatInstant(submittedAt)}`}</Text>
      </View>
      {differences
        .filter((difference) => difference[side].length > 0)
        .map(({ topic, [side]: lines }) => (
          <View key={topic}>
            <Text variant="label" ink="accent">
              {topic}
            </Text>
            <Text variant="detail">{(whole ? lines : abridged(lines)).join('\n')}</Text>
          </View>
        ))}
    </View>
  );
}

/** The version that waits here beside the one on the server, showing what only each has. */
export function VersionComparison({ item, other }: { item: OutboxItem; other: StoredLog }): ReactElement | null {
  const styles = useStyles();
  const form = useAccount().outbox.formToSend(item);
  const [whole, setWhole] = useState(false);
  const differences = useMemo(() => form && logDifferences(reviewForm(form).content, other), [form, other]);
  if (!differences) return null;

  return (
    <>
      <Text variant="detail" ink="secondary">
        {differences.length > 0 ? 'What each version has that the other lacks:' : 'The two versions read the same.'}
      </Text>
      <View style={styles.sides}>
        <Side
          title="Mine, on this phone"
          side="mine"
          submittedAt={item.createdAt}
          differences={differences}
          whole={whole}
        />
        <Side
          title="The other, on the server"
          side="other"
          submittedAt={other.submittedAt}
          differences={differences}
          whole={whole}
        />
      </View>
      {!whole && differences.some((difference) => isLong(difference.mine) || isLong(difference.other)) && (
        <Button label="Show every difference" variant="quiet" onPress={() => setWhole(true)} />
      )}
    </>
  );
}

const useStyles = themed(({ field }) => ({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  side: {
    backgroundColor: field,
    borderRadius: RADIUS.field,
    flexBasis: 240,
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.sm,
    padding: SPACE.md,
  },
}));
