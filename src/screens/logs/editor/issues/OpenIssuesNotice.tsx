import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { oneLine, shortened } from '../../../../rules/report/text';
import { plural } from '../../../../utils/plural';
import { useEarlierIssues } from './useEarlierIssues';

const TITLE_LENGTH = 80;

/** Draws nothing unless an earlier shift left something open that this log does not record as fixed. */
export function OpenIssuesNotice({ onReview }: { onReview: () => void }): ReactElement | null {
  const open = useEarlierIssues().filter((issue) => !issue.fix);
  const [gravest] = open;
  if (!gravest) return null;

  const others = open.length > 1 ? `, and ${open.length - 1} more` : '';
  return (
    <Notice
      tone="warning"
      title={`${plural(open.length, 'issue')} left open by earlier shifts`}
      message={shortened(oneLine(gravest.title), TITLE_LENGTH) + others}
    >
      <Button variant="secondary" label="Review open issues" onPress={onReview} />
    </Notice>
  );
}
