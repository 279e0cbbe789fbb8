import { format } from 'date-fns/format';

import { daysAfter, noonOn } from '../../rules/values/calendar';

export function weekName(monday: string): string {
  return `${format(noonOn(monday), 'd MMM')} – ${format(noonOn(daysAfter(monday, 6)), 'd MMM yyyy')}`;
}

/** "Mon 4". */
export function dayName(date: string): string {
  return format(noonOn(date), 'EEE d');
}
