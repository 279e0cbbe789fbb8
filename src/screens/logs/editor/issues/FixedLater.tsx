import type { ReactElement } from 'react';

import { Notice } from '../../../../components/Notice';
import { useOpenIssues } from '../../../../state/openIssues';
import { dayAndShift } from '../../logNames';
import { useEditor } from '../editorContext';

/** This log keeps the issue as it stood in its own shift, so another log's fix is only pointed to. */
export function FixedLater({ issueId }: { issueId: string }): ReactElement | null {
  const { logId } = useEditor();
  const fixer = useOpenIssues().fixedIn(issueId);
  if (!fixer || fixer.id === logId) return null;
  return <Notice tone="success" message={`Recorded as fixed in the log of ${dayAndShift(fixer)}.`} />;
}
