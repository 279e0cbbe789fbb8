import type { LogLabel } from '../../outbox/items';
import { formatDay } from '../../rules/calendar';
import { SHIFT_NAMES } from '../../rules/vocabulary';

export function siteName({ site }: LogLabel): string {
  return site.trim() || 'No site yet';
}

export function shiftName({ shift }: Pick<LogLabel, 'shift'>): string {
  return `${SHIFT_NAMES[shift]} shift`;
}

export function dayAndShift(log: LogLabel): string {
  return `${formatDay(log.date)} · ${shiftName(log)}`;
}
