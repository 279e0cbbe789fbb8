import { formatBytes } from '../../utils/formatBytes';
import { formatSeconds } from '../../utils/formatSeconds';
import { formatDay } from '../values/calendar';
import type { Attachment, Issue, LogContent } from './dailyLog';
import { newerFieldsOf } from './newerFields';
import { formatQuantity } from './quantity';
import { ISSUE_TYPE_NAMES, MEDIA_KIND_NAMES, SEVERITY_NAMES, SHIFT_NAMES, UNIT_NAMES } from './vocabulary';

/** The lines that each version has and the other lacks. */
export type LogDifference = { topic: string; mine: string[]; other: string[] };

/** With an `id`, a line matches only one with the same: two photos can be described in the same words. */
type Line = string | { id: string; text: string };

/** Otherwise an Arabic or Hebrew name turns the times and figures beside it around. */
function setApart(name: string): string {
  return /[\u0590-\u08ff]/.test(name) ? `\u2068${name}\u2069` : name;
}

const listed = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(', ');

function issueLine({ title, type, severity, time, open, description, actionTaken }: Issue): string {
  const facts = listed(ISSUE_TYPE_NAMES[type], SEVERITY_NAMES[severity], time, open && 'still open');
  return `${setApart(title)} (${facts})${description ? `: ${description}` : ''}${actionTaken ? ` Action: ${actionTaken}` : ''}`;
}

function fileLine({ id, kind, durationSec, sizeBytes }: Attachment, { title }: Issue): Line {
  const facts = listed(durationSec !== undefined && formatSeconds(durationSec), formatBytes(sizeBytes));
  return { id, text: `${MEDIA_KIND_NAMES[kind]} (${facts}) on ${setApart(title)}` };
}

const TOPICS: Record<string, (log: LogContent) => Line[]> = {
  Shift: ({ site, date, shift }) => [`${setApart(site)}, ${formatDay(date)}, ${SHIFT_NAMES[shift]}`],
  Crew: ({ crew }) =>
    crew.map(({ employeeId, name, role, start, end, breakMinutes }) => ({
      id: employeeId,
      text: `${setApart(name)}${role ? ` (${setApart(role)})` : ''} ${start}–${end}, ${breakMinutes} min break`,
    })),
  Minerals: ({ minerals }) =>
    minerals.map(
      ({ mineral, quantity, unit }) => `${setApart(mineral)} ${formatQuantity(quantity)} ${UNIT_NAMES[unit]}`,
    ),
  Issues: ({ issues }) => issues.map(issueLine),
  Files: ({ issues }) =>
    issues.flatMap((issue) => issue.attachments.filter((file) => !file.omitted).map((file) => fileLine(file, issue))),
  Fixes: ({ earlierIssues = [] }) =>
    earlierIssues.flatMap(({ title, fix }) =>
      fix ? listed(`${setApart(title)} fixed`, fix.time, fix.actionTaken) : [],
    ),
  Conditions: ({ conditions }) => (conditions ? [conditions] : []),
  Notes: ({ notes }) => (notes ? [notes] : []),
  'From a newer version of the app': (log) =>
    Object.entries(newerFieldsOf(log) ?? {}).flatMap(([id, fields]) =>
      Object.entries(fields).map(([name, value]) => ({ id, text: `${name}: ${JSON.stringify(value)}` })),
    ),
};

/** Counts repeats: two loads of 5 t are not one. */
function without(lines: readonly Line[], others: readonly Line[]): string[] {
  const unmatched = others.map((line) => JSON.stringify(line));
  return lines.flatMap((line) => {
    const position = unmatched.indexOf(JSON.stringify(line));
    if (position < 0) return typeof line === 'string' ? line : line.text;
    unmatched.splice(position, 1);
    return [];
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

/** All that a version holds, for the user who is about to erase it. */
export function logLines(log: LogContent): { topic: string; lines: string[] }[] {
  return Object.entries(TOPICS)
    .map(([topic, linesOf]) => ({ topic, lines: without(linesOf(log), []) }))
    .filter(({ lines }) => lines.length > 0);
}
