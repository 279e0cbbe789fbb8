import type { WorkedSpan } from '../../../../rules/log/hours';

export function describeTimes({ start, end, breakMinutes }: WorkedSpan): string {
  return `${start}–${end} · ${breakMinutes > 0 ? `${breakMinutes} min break` : 'no break'}`;
}
