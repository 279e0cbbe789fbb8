import { useCallback } from 'react';

import type { LogForm } from '../rules/form/logForm';
import { attachmentsOf } from '../rules/log/dailyLog';
import { mediaFileName } from '../rules/log/mediaTypes';
import type { ReportFormat } from '../rules/report/fileName';
import type { Account } from '../services/account/account';
import { systemClock } from '../services/clock';
import { exportReport, type ExportResult, type Locate } from '../services/export/exportReport';
import { useWholeAccount } from './account';
import type { MakeFile } from './exportedFile';

const DOWNLOAD_WAIT_MS = 15_000;

/** Photos that only the server has are fetched, but a poor link holds the export up only so long. */
function photoFinder(account: Account, form: LogForm): Locate {
  // Only the form knows a file's key on the server.
  const stored = new Map(attachmentsOf(form).map((file) => [file.id, file]));
  const deadline = systemClock.elapsed() + DOWNLOAD_WAIT_MS;
  return async (photo) => {
    const local = await account.media.uriOf(mediaFileName(photo));
    const waitMs = deadline - systemClock.elapsed();
    if (local || waitMs <= 0) return local;
    return new Promise((resolve, reject) => {
      const stopWaiting = systemClock.after(waitMs, () => resolve(undefined));
      account
        .fetchMedia(stored.get(photo.id) ?? photo)
        .then(resolve, reject)
        .finally(stopWaiting);
    });
  };
}

export async function exportLog(account: Account, logId: string, format: ReportFormat): Promise<ExportResult> {
  const form = await account.logs.read(logId);
  if (!form) throw new Error('This log is no longer on the phone.');
  return exportReport(await account.logs.reportSource(logId, form), format, photoFinder(account, form));
}

export function useLogExport(logId: string): MakeFile {
  const account = useWholeAccount();
  return useCallback((format) => exportLog(account, logId, format), [account, logId]);
}
