import type { ReactElement } from 'react';

import { Notice } from '../../../../components/Notice';
import { useLogSummary } from '../../../../state/logs';
import { useEditor } from '../editorContext';

/** Says what editing does to a log that has gone, and that a correction has yet to go. */
export function RevisionNote(): ReactElement | null {
  const summary = useLogSummary(useEditor().logId);
  if (!summary || summary.status === 'failed') return null;
  if (summary.status !== 'draft') return <Notice message="Any change starts a new revision." />;
  return summary.revision > 1 ? <Notice tone="warning" message="Submit again to send your changes." /> : null;
}
