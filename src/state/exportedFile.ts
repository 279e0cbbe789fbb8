import { useEffect, useState } from 'react';

import type { ReportFormat } from '../rules/report/fileName';
import type { ExportResult } from '../services/export/exportReport';
import { messageOf } from '../utils/messageOf';

export { SHARE_LABEL } from '../services/export/outlets';

export type MakeFile = (format: ReportFormat) => Promise<ExportResult>;

type Outcome = Partial<ExportResult> & { error?: string };

/** Makes the file when mounted, and again when either argument changes. Until then there is neither `file` nor `error`. */
export function useExportedFile(make: MakeFile, format: ReportFormat): Outcome & { retry(): void } {
  const [outcome, setOutcome] = useState<Outcome>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    void make(format)
      .catch((error: unknown) => ({ error: messageOf(error) }))
      .then((result) => isWanted && setOutcome(result));
    return () => {
      isWanted = false;
      setOutcome({});
    };
  }, [make, format, attempt]);

  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
