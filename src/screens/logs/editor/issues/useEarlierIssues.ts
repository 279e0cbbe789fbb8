import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { earlierIssuesOf } from '../../../../rules/form/earlierIssues';
import type { EarlierIssueRow } from '../../../../rules/form/logForm';
import { useOpenIssues } from '../../../../state/openIssues';
import { useEditor, useForm } from '../editorContext';

/** What earlier shifts left open at this log's site, the gravest first, with the fixes that this log records. */
export function useEarlierIssues(): readonly EarlierIssueRow[] {
  const { logId } = useEditor();
  const openIssues = useOpenIssues();
  const log = useForm(useShallow(({ site, date, shift, earlierIssues }) => ({ site, date, shift, earlierIssues })));
  return useMemo(() => (log ? earlierIssuesOf(log, openIssues.before(logId, log)) : []), [log, logId, openIssues]);
}
