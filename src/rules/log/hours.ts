import { minutesInDay } from 'date-fns/constants';

import { minuteOfDay } from '../values/clockTime';
import { LIMITS } from '../values/limits';

export type TimeSpan = { start: string; end: string };
export type WorkedSpan = TimeSpan & { breakMinutes: number };

// Wall-clock arithmetic, so a night on which clocks change counts like any other.
export function minutesBetween(start: string, end: string): number {
  return (minuteOfDay(end) - minuteOfDay(start) + minutesInDay) % minutesInDay;
}

/** End minus start (over midnight if need be) minus the break, to the nearest quarter hour. */
export function workedHours({ start, end, breakMinutes }: WorkedSpan): number {
  return Math.round((minutesBetween(start, end) - breakMinutes) / 15) / 4;
}

export function totalHours(spans: readonly WorkedSpan[]): number {
  return spans.reduce((total, span) => total + workedHours(span), 0);
}

export function formatHours(hours: number): string {
  return hours.toFixed(2);
}

/** Why these times cannot be a shift, if they cannot. */
export function hoursProblem(span: WorkedSpan): string | undefined {
  const hours = workedHours(span);
  if (span.start === span.end) return 'Start and end are the same time';
  if (hours <= 0) return 'Hours must be above 0. Check the times and the break';
  if (hours > LIMITS.shiftHours) return `That is ${formatHours(hours)} hours. The most is ${LIMITS.shiftHours}`;
  return undefined;
}

function startsDuring(span: TimeSpan, other: TimeSpan): boolean {
  return minutesBetween(other.start, span.start) < minutesBetween(other.start, other.end);
}

/** Positions of the rows that overlap an earlier row of the same person. */
export function overlappingRows(rows: readonly (TimeSpan & { employeeId: string })[]): number[] {
  const earlierRows = new Map<string, TimeSpan[]>();
  return rows.flatMap((row, position) => {
    const earlier = earlierRows.get(row.employeeId) ?? [];
    earlierRows.set(row.employeeId, [...earlier, row]);
    return earlier.some((other) => startsDuring(row, other) || startsDuring(other, row)) ? [position] : [];
  });
}
