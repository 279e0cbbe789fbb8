import type { LogLabel } from '../../outbox/items';
import { SHIFT_NAMES } from '../../rules/log/vocabulary';
import { formatDay } from '../../rules/values/calendar';

export function siteName({ site }: LogLabel): string {
  return site.trim() || 'No site yet';
}

export function shiftName({ shift }: Pick<LogLabel, 'shift'>): string {
  return `${SHIFT_NAMES[shift]} shift`;
}

export function dayAndShift(log: LogLabel): string {
  return `${formatDay(log.date)} · ${shiftName(log)}`;
}
