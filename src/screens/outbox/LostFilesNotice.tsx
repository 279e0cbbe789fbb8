import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useLogSummaries } from '../../state/logs';
import { plural } from '../../utils/plural';

/** What the server has lost and no repair from this phone can bring back. Usually nothing. */
export function LostFilesNotice(): ReactElement | null {
  const counts = useLogSummaries().flatMap(({ lostFiles }) => lostFiles?.length || []);
  if (counts.length === 0) return null;
  const files = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Notice
      tone="warning"
      title={`The server has lost ${plural(files, 'file')} that this phone cannot send again`}
      message={`Logs marks the ${counts.length === 1 ? 'log' : `${counts.length} logs`} concerned. Another phone of this account sends whatever it still has.`}
    />
  );
}
