import { useCallback } from 'react';

import { periodOf } from '../rules/report/period/period';
import type { PeriodChoice } from '../rules/report/period/source';
import { systemClock } from '../services/clock';
import { exportPeriod } from '../services/export/exportPeriod';
import { readPeriod } from '../services/export/readPeriod';
import { useWholeAccount } from './account';
import type { MakeFile } from './exportedFile';

export function usePeriodExport({ firstDay, lastDay, site }: PeriodChoice): MakeFile {
  const account = useWholeAccount();
  return useCallback(
    async (format) =>
      exportPeriod(periodOf(await readPeriod(account, { firstDay, lastDay, site }, systemClock.now())), format),
    [account, firstDay, lastDay, site],
  );
}
