import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A log's date is a calendar day kept as YYYY-MM-DD text, never an instant, so no time zone can move it.

export function localDay(instant: Date | number): string {
  return format(instant, 'yyyy-MM-dd');
}

export function localMonth(instant: Date | number): string {
  return format(instant, 'yyyy-MM');
}

export function localTime(instant: Date | number): string {
  return format(instant, 'HH:mm');
}

/** Noon on that day in the phone's zone, for pickers and formatting; noon exists on every day. */
export function noonOn(day: string): Date {
  return parseISO(`${day}T12:00`);
}

export function daysAfter(day: string, days: number): string {
  return localDay(addDays(noonOn(day), days));
}

/** "January 2027", for any day of it. */
export function formatMonth(day: string): string {
  return format(noonOn(day), 'MMMM yyyy');
}

/** "Tue 5 Jan 2027", which no reader takes for the 1st of May. */
export function formatDay(day: string): string {
  return format(noonOn(day), 'EEE d MMM yyyy');
}
