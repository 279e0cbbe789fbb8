import { useState, type ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { SectionTitle } from '../../../../components/SectionTitle';
import { EarlierIssueCard } from './EarlierIssueCard';
import { useEarlierIssues } from './useEarlierIssues';

// This shift's own issues are below these, and must stay within reach.
const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

export function EarlierIssues(): ReactElement | null {
  const issues = useEarlierIssues();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (issues.length === 0) return null;

  const shown = issues.filter((issue, position) => position < most || issue.fix);
  const hidden = issues.length - shown.length;
  return (
    <>
      <SectionTitle title="From earlier shifts" />
      {shown.map((issue) => (
        <EarlierIssueCard key={issue.id} issue={issue} />
      ))}
      {hidden > 0 && (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={`${hidden} more still open`}
          onPress={() => setMost(most + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
