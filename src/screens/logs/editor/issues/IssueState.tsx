import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pills } from '../../../../components/Pills';
import { Text } from '../../../../components/Text';
import type { IssueRow } from '../../../../rules/form/logForm';
import { SPACE } from '../../../../theme';
import { FixedLater } from './FixedLater';

// Three, since the office must not read "Fixed" of an issue merely because nobody said that it was open.
const STATES = ['noted', 'open', 'fixed'] as const;
const NAMES = { noted: 'Noted', open: 'Still open', fixed: 'Fixed' };
const IS_OPEN = { noted: undefined, open: true, fixed: false };

type Props = { issue: IssueRow; onChange: (open: boolean | undefined) => void };

export function IssueState({ issue, onChange }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Pills
        label="State"
        choices={STATES}
        names={NAMES}
        value={STATES.find((state) => IS_OPEN[state] === issue.open)}
        onChange={(state) => onChange(IS_OPEN[state])}
      />
      {issue.open && (
        <>
          <Text variant="caption" ink="faint">
            It shows in this site’s later logs until one records its fix.
          </Text>
          <FixedLater issueId={issue.id} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ state: { gap: SPACE.sm } });
