import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { daysOfWeek, weekLookup, type LoggedShift, type ScheduleWeek } from '../rules/people/schedule';
import { daysAfter } from '../rules/values/calendar';
import { useAccount } from './account';
import { useLogSummaries } from './logs';

type WeekOf = (employeeId: string) => ScheduleWeek;

/**
 * Undefined at first; after that it gives the last week until the next has been read, so that a list keeps its place.
 * While `shown` is false it does not follow changes to logs.
 */
export function useScheduleWeek(
  monday: string,
  shown: boolean,
  onFailure: (error: unknown) => void,
): WeekOf | undefined {
  const { schedule, logs } = useAccount();
  const plans = useStore(schedule.state);
  const summaries = useLogSummaries();
  const [logged, setLogged] = useState<{ monday: string; shifts: LoggedShift[] }>();

  useEffect(() => {
    if (!shown) return;
    let wanted = true;
    Promise.all([logs.filedBetween(monday, daysAfter(monday, 6)), schedule.load(daysOfWeek(monday))]).then(
      ([filed]) => {
        if (wanted) setLogged({ monday, shifts: filed.logs });
      },
      onFailure,
    );
    return () => {
      wanted = false;
    };
  }, [logs, schedule, monday, shown, summaries, onFailure]);

  return useMemo(() => {
    if (!logged) return undefined;
    const days = daysOfWeek(logged.monday);
    return weekLookup(
      days,
      days.flatMap((day) => plans[day] ?? []),
      logged.shifts,
    );
  }, [logged, plans]);
}
