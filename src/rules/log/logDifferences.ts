import { plural } from '../../utils/plural';
import { formatDay } from '../values/calendar';
import type { LogContent } from './dailyLog';
import { formatQuantity } from './quantity';
import { ISSUE_TYPE_NAMES, SEVERITY_NAMES, SHIFT_NAMES, UNIT_NAMES } from './vocabulary';

/** The lines that each version has and the other lacks. */
export type LogDifference = { topic: string; mine: string[]; other: string[] };

/** Otherwise an Arabic or Hebrew name turns the times and figures beside it around. */
function setApart(name: string): string {
  return /[\u0590-\u08ff]/.test(name) ? `\u2068${name}\u2069` : name;
}

const TOPICS: Record<string, (log: LogContent) => string[]> = {
  Shift: ({ site, date, shift }) => [`${setApart(site)}, ${formatDay(date)}, ${SHIFT_NAMES[shift]}`],
  Crew: ({ crew }) =>
    crew.map(({ name, start, end, breakMinutes }) => `${setApart(name)} ${start}–${end}, ${breakMinutes} min break`),
  Minerals: ({ minerals }) =>
    minerals.map(
      ({ mineral, quantity, unit }) => `${setApart(mineral)} ${formatQuantity(quantity)} ${UNIT_NAMES[unit]}`,
    ),
  Issues: ({ issues }) =>
    issues.map(({ title, type, severity, description, attachments }) => {
      const facts = `${ISSUE_TYPE_NAMES[type]}, ${SEVERITY_NAMES[severity]}, ${plural(attachments.length, 'file')}`;
      return `${setApart(title)} (${facts})${description ? `: ${description}` : ''}`;
    }),
  Conditions: ({ conditions }) => (conditions ? [conditions] : []),
  Notes: ({ notes }) => (notes ? [notes] : []),
};

/** Counts repeats: two loads of 5 t are not one. */
function without(lines: readonly string[], others: readonly string[]): string[] {
  const unmatched = [...others];
  return lines.filter((line) => {
    const position = unmatched.indexOf(line);
    if (position >= 0) unmatched.splice(position, 1);
    return position < 0;
  });
}

/** Where two versions of a shift's log differ, for the user who must choose between them. */
export function logDifferences(mine: LogContent, other: LogContent): LogDifference[] {
  return Object.entries(TOPICS)
    .map(([topic, linesOf]) => {
      const [myLines, otherLines] = [linesOf(mine), linesOf(other)];
      return { topic, mine: without(myLines, otherLines), other: without(otherLines, myLines) };
    })
    .filter((difference) => difference.mine.length + difference.other.length > 0);
}
