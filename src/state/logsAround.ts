import { useEffect, useState } from 'react';

import { daysAfter } from '../rules/values/calendar';
import type { FiledLog } from '../services/store/logs/filedLogs';
import { useAccount } from './account';

/** The other filed logs of that day and the days either side. Empty until they have been read. */
export function useLogsAround(logId: string, date: string, onFailure: (error: unknown) => void): readonly FiledLog[] {
  const { logs } = useAccount();
  const [around, setAround] = useState<readonly FiledLog[]>([]);
  useEffect(() => {
    // Reads are answered in the order asked, so the last date's is the one that stays.
    logs
      .filedBetween(daysAfter(date, -1), daysAfter(date, 1))
      .then((filed) => setAround(filed.logs.filter(({ id }) => id !== logId)), onFailure);
  }, [logs, logId, date, onFailure]);
  return around;
}
