import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { OutboxItem } from '../../outbox/items';
import { RADIUS, SPACE, themed } from '../../theme';
import { abridged, isLong, type Stakes, type Topic } from './conflictStakes';
import { formatInstant } from './outboxWords';

type SideProps = { title: string; submittedAt: string; filedBy?: string; topics: Topic[]; whole: boolean };

function Side({ title, submittedAt, filedBy, topics, whole }: SideProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <View>
        <Text variant="heading">{title}</Text>
        <Text
          variant="caption"
          ink="secondary"
        >{`Submitted ${formatInstant(submittedAt)}${filedBy ? ` by ${filedBy}` : ''}`}</Text>
      </View>
      {topics.map(({ topic, lines }) => (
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
export function VersionComparison({ item, stakes }: { item: OutboxItem; stakes: Stakes }): ReactElement {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const { other, mineAlone, otherAlone } = stakes;
  const isDeletion = item.kind === 'delete';
  const topics = [...mineAlone, ...otherAlone];
  const lead = topics.length > 0 ? 'What each version has that the other lacks:' : 'The two versions read the same.';

  return (
    <>
      {!isDeletion && (
        <Text variant="detail" ink="secondary">
          {lead}
        </Text>
      )}
      <View style={styles.sides}>
        {!isDeletion && (
          <Side
            title="Mine, on this phone"
            submittedAt={item.kind === 'repair' ? item.log.submittedAt : item.createdAt}
            topics={mineAlone}
            whole={whole}
          />
        )}
        <Side
          title={isDeletion ? 'On the server now' : 'The other, on the server'}
          submittedAt={other.submittedAt}
          filedBy={other.filedBy}
          topics={otherAlone}
          whole={whole}
        />
      </View>
      {!whole && topics.some(({ lines }) => isLong(lines)) && (
        <Button
          label={isDeletion ? 'Show all of it' : 'Show every difference'}
          variant="quiet"
          onPress={() => setWhole(true)}
        />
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
