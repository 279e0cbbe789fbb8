import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { hoursToMinutes } from 'date-fns/hoursToMinutes';
import { minutesToHours } from 'date-fns/minutesToHours';

import type { Parsed } from '../../types/parsed';
import { plainDigits } from './typedDigits';

const TYPED_TIME = /^(\d{1,2})(?: ?[:.,h ]? ?(\d{2})(?::00)?)? ?(?:h|hrs?|([ap])\.? ?(?:m\.?)?)?$/;
const TYPED_MINUTES = /^(\d{1,4}) ?(?:m|mins?\.?|minutes?)?$/;
const TYPED_HOURS = /^(\d{1,2}) ?(?::|h|hrs?|hours?) ?(?:([0-5]\d) ?(?:m|mins?)?)?$/;

/** Minutes since midnight of an HH:MM time. */
export function minuteOfDay(time: string): number {
  return hoursToMinutes(Number(time.slice(0, 2))) + Number(time.slice(3));
}

/** The HH:MM time at so many minutes past midnight, wrapping around in both directions. */
export function timeAtMinute(minutes: number): string {
  const wrapped = ((minutes % minutesInDay) + minutesInDay) % minutesInDay;
  return [minutesToHours(wrapped), wrapped % minutesInHour].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Reads 22:00, 2200, 22.00, 22h00, 10pm, 630 or 24:00 as HH:MM. */
export function parseTime(typed: string): Parsed<string> {
  const text = plainDigits(typed).toLowerCase();
  if (text === '') return { error: 'Enter a time, like 06:30' };

  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const hourExists = half ? hour >= 1 && hour <= 12 : hour < 24 || (hour === 24 && minute === 0);
  if (!hourExists || minute >= minutesInHour) return { error: 'Not a time. Write it like 06:30 or 2200' };

  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { value: timeAtMinute(hoursToMinutes(hourOfDay) + minute) };
}

/** Reads 30, "30 min" or 1:15 as minutes. An empty field is no break. */
export function parseBreak(typed: string): Parsed<number> {
  const text = plainDigits(typed).toLowerCase();
  if (text === '') return { value: 0 };

  const inMinutes = TYPED_MINUTES.exec(text);
  if (inMinutes) return { value: Number(inMinutes[1]) };

  const inHours = TYPED_HOURS.exec(text);
  if (inHours) return { value: hoursToMinutes(Number(inHours[1])) + Number(inHours[2] ?? 0) };

  return { error: 'Enter the break in whole minutes, like 30' };
}
