import { daysAfter, localDay } from './calendar';
import type { LogForm } from './logForm';

/** A night shift written up before noon most likely began the day before: that day, where it is worth asking. */
export function likelyStartDay({ date, shift }: Pick<LogForm, 'date' | 'shift'>, now: number): string | undefined {
  const isThisMorning = date === localDay(now) && new Date(now).getHours() < 12;
  return shift === 'night' && isThisMorning ? daysAfter(date, -1) : undefined;
}
