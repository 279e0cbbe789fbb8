import { daysAfter, localDay, localTime } from '../values/calendar';
import { parseTime } from '../values/clockTime';
import { usualTimes } from './crewEditing';
import type { LogForm } from './logForm';

type Dated = Pick<LogForm, 'date' | 'shift'>;

const NIGHTFALL = '18:00';

/** A night shift written up before noon most likely began the day before: that day, where it is worth asking. */
export function likelyStartDay({ date, shift }: Dated, now: number): string | undefined {
  const isThisMorning = date === localDay(now) && localTime(now) < '12:00';
  return shift === 'night' && isThisMorning ? daysAfter(date, -1) : undefined;
}

/** When most of the crew start. A night that has no times, or a day's, is taken to start at nightfall. */
function startOf({ shift, crew }: Pick<LogForm, 'shift' | 'crew'>): string | undefined {
  const start = parseTime(usualTimes(crew).start).value;
  const suitsNight = start !== undefined && (start >= '12:00' || start < '04:00');
  return shift === 'night' && !suitsNight ? NIGHTFALL : start;
}

/** Whether the log is of a shift that still lies ahead, which is nearly always a wrong date. */
export function isYetToBegin(form: Dated & Pick<LogForm, 'crew'>, now: number): boolean {
  const today = localDay(now);
  return form.date === today ? (startOf(form) ?? '') > localTime(now) : form.date > today;
}
