import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { PlannedShift } from '../rules/people/roster';
import { daysOfWeek, weekLookup, type LoggedShift, type ScheduleWeek } from '../rules/people/schedule';
import { daysAfter } from '../rules/values/calendar';
import { useAccount } from './account';
import { useLogSummaries } from './logs';

export type WeekView = {
  days: string[];
  weekOf: (employeeId: string) => ScheduleWeek;
  logged: readonly LoggedShift[];
  /** With those of the day before and the day after, which may overlap the week's. */
  planned: readonly PlannedShift[];
};

function daysAround(monday: string): string[] {
  return [daysAfter(monday, -1), ...daysOfWeek(monday), daysAfter(monday, 7)];
}

/**
 * Undefined at first; after that it gives the last week until the next has been read, so that a list keeps its place.
 * While `shown` is false it does not follow changes to logs.
 */
export function useScheduleWeek(
  monday: string,
  shown: boolean,
  onFailure: (error: unknown) => void,
): WeekView | undefined {
  const { schedule, logs } = useAccount();
  const plans = useStore(schedule.state);
  const summaries = useLogSummaries();
  const [read, setRead] = useState<{ monday: string; logged: LoggedShift[] }>();

  useEffect(() => {
    if (!shown) return;
    let wanted = true;
    Promise.all([logs.filedBetween(monday, daysAfter(monday, 6)), schedule.load(daysAround(monday))]).then(
      ([filed]) => wanted && setRead({ monday, logged: filed.logs }),
      onFailure,
    );
    return () => {
      wanted = false;
    };
  }, [logs, schedule, monday, shown, summaries, onFailure]);

  return useMemo(() => {
    if (!read) return undefined;
    const days = daysOfWeek(read.monday);
    const planned = daysAround(read.monday).flatMap((day) => plans[day] ?? []);
    return { days, planned, logged: read.logged, weekOf: weekLookup(days, planned, read.logged) };
  }, [read, plans]);
}
