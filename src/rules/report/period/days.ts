import { endOfMonth } from 'date-fns/endOfMonth';

import { mondayOf } from '../../people/schedule';
import { daysAfter, localDay, noonOn } from '../../values/calendar';

/** Both days are included. */
export type Days = { firstDay: string; lastDay: string };

export const USUAL_PERIODS = ['this_week', 'last_week', 'this_month', 'last_month'] as const;
export type UsualPeriod = (typeof USUAL_PERIODS)[number];

/** Monday to Sunday, as in the schedule. */
export function weekOf(day: string): Days {
  const firstDay = mondayOf(day);
  return { firstDay, lastDay: daysAfter(firstDay, 6) };
}

function monthOf(day: string): Days {
  return { firstDay: `${day.slice(0, 7)}-01`, lastDay: localDay(endOfMonth(noonOn(day))) };
}

export function daysOfPeriod(period: UsualPeriod, today: string): Days {
  const around = period.endsWith('week') ? weekOf : monthOf;
  const current = around(today);
  return period.startsWith('this') ? current : around(daysAfter(current.firstDay, -1));
}

export function eachDay({ firstDay, lastDay }: Days): string[] {
  const days = [];
  for (let day = firstDay; day <= lastDay; day = daysAfter(day, 1)) days.push(day);
  return days;
}
