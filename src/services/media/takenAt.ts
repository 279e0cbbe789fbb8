import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** With the phone's offset at that moment, so that reports can print the time that its clock showed. */
export function takenAtOf(instant: Date | number): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** A photo's own time, from tags such as "2027:01:05 22:14:09" and "+02:00". Without an offset it is the phone's. */
export function takenAtFromExif(dateTime: unknown, offset: unknown): string | undefined {
  const [, day, time] = /^(\d{4}:\d\d:\d\d) ((?:[01]\d|2[0-3]):\d\d:\d\d)/.exec(String(dateTime)) ?? [];
  const wallClock = `${day?.replaceAll(':', '-')}T${time}`;
  if (!isValid(parseISO(wallClock))) return undefined;
  return /^[+-][01]\d:[0-5]\d$/.test(String(offset)) ? wallClock + String(offset) : takenAtOf(parseISO(wallClock));
}
