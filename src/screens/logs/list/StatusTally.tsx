import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Tappable } from '../../../components/Tappable';
import { Text, type Ink } from '../../../components/Text';
import { LOG_STATUS_NAMES, LOG_STATUSES, type LogStatus } from '../../../rules/log/vocabulary';
import { RADIUS, SPACE, themed } from '../../../theme';

const CALLS_FOR_ATTENTION: Partial<Record<LogStatus, Ink>> = { queued: 'warning', failed: 'danger' };

type Props = {
  logs: readonly { status: LogStatus }[];
  /** Undefined is all. */
  value: LogStatus | undefined;
  onChange: (status: LogStatus | undefined) => void;
};

/** The figure strip of the Logs list. Each figure is also the filter for what it counts. */
export function StatusTally({ logs, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label="Filter by status" style={styles.strip}>
      {[undefined, ...LOG_STATUSES].map((status) => {
        const name = status ? LOG_STATUS_NAMES[status] : 'All';
        const count = status ? logs.filter((log) => log.status === status).length : logs.length;
        const selected = status === value;
        const countInk = count === 0 ? 'faint' : status && CALLS_FOR_ATTENTION[status];
        return (
          <Tappable
            key={name}
            role="radio"
            aria-checked={selected}
            aria-label={`${name}, ${count}`}
            onPress={() => onChange(status)}
            style={[styles.figure, selected && styles.selected]}
          >
            <Text variant="title" ink={selected ? 'onFill' : countInk}>
              {count}
            </Text>
            <Text variant="caption" ink={selected ? 'onFill' : 'secondary'}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Card>
  );
}

const useStyles = themed(({ tones }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACE.xs },
  figure: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  selected: { backgroundColor: tones.accent.ink },
}));
