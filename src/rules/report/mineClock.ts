import { millisecondsInMinute } from 'date-fns/constants';

import { formatDay } from '../values/calendar';
import { timeAtMinute } from '../values/clockTime';

// The phone and the server may be in different zones, so neither's own is used.

export type WallClock = { date: string; time: string };

export function wallClock(instant: string | Date, utcOffsetMinutes: number = 0): WallClock {
  const shifted = new Date(new Date(instant).getTime() + utcOffsetMinutes * millisecondsInMinute);
  const [date = '', time = ''] = shifted.toISOString().split('T');
  // An offset can carry the first or last day of the calendar out of it.
  return /^\d{4}-/.test(date) ? { date, time: time.slice(0, 5) } : writtenClock(String(instant));
}

function writtenClock(instant: string): WallClock {
  return { date: instant.slice(0, 10), time: instant.slice(11, 16) };
}

export function zoneName(utcOffsetMinutes: number = 0): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const hours = timeAtMinute(Math.abs(utcOffsetMinutes)).replace(/^0|:00$/g, '');
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${hours}`;
}

function inWords({ date, time }: WallClock): string {
  return `${formatDay(date)}, ${time}`;
}

/** "Wed 6 Jan 2027, 08:41 (UTC+2)" */
export function formatMoment(instant: string | Date, utcOffsetMinutes?: number): string {
  return `${inWords(wallClock(instant, utcOffsetMinutes))} (${zoneName(utcOffsetMinutes)})`;
}

/** A file's time has the offset of its own moment, which differs from the log's on a night when clocks change. */
export function formatTakenAt(takenAt: string, utcOffsetMinutes?: number): string {
  return takenAt.endsWith('Z') ? formatMoment(takenAt, utcOffsetMinutes) : inWords(writtenClock(takenAt));
}
