import type { DraftLog } from '../log/dailyLog';
import { formatHours, totalHours, workedHours } from '../log/hours';
import { formatQuantity } from '../log/quantity';
import { ISSUE_TYPE_NAMES, SEVERITY_NAMES, SHIFT_NAMES, UNIT_NAMES } from '../log/vocabulary';
import { formatDay } from '../values/calendar';
import { nameKey } from '../values/names';
import { FIXED, labelledFiles, stateOf } from './issues';
import { crewNames } from './tables';
import { dotted, oneLine, printable, shortened } from './text';

/** One line of a correction. `topic` is the part of the log, and `what` the thing in it. */
export type Change = { topic: string; what: string; was: string; now: string };

/** A row of a log. If it is added or removed, `summary` stands beside `absence`; otherwise `fields` are compared. */
type Row = {
  id: string;
  name: string;
  /** Whether `name` says which of two namesakes this is. */
  isNamesake?: boolean;
  summary: string;
  absence?: string;
  fields: Record<string, string | undefined>;
  files?: { id: string; label: string }[];
};

const NAME_LENGTH = 80;
const EXCERPT_LENGTH = 1000;
const CONTEXT_LENGTH = 60;

const DETAILS: Record<string, (log: DraftLog) => string | undefined> = {
  Site: ({ site }) => site,
  Date: ({ date }) => formatDay(date),
  Shift: ({ shift }) => SHIFT_NAMES[shift],
  Notes: ({ notes }) => notes,
  Conditions: ({ conditions }) => conditions,
};

const ROWS: Record<string, (log: DraftLog) => Row[]> = {
  Issues: ({ issues }) =>
    issues.map((issue) => ({
      id: issue.id,
      name: issue.title,
      summary: dotted(ISSUE_TYPE_NAMES[issue.type], SEVERITY_NAMES[issue.severity], stateOf(issue)),
      fields: {
        title: issue.title,
        type: ISSUE_TYPE_NAMES[issue.type],
        severity: SEVERITY_NAMES[issue.severity],
        state: stateOf(issue) || 'Not open',
        time: issue.time,
        description: issue.description,
        'action taken': issue.actionTaken,
      },
      files: labelledFiles(issue).filter((file) => !file.omitted),
    })),
  // Those that are still open are the site's state at Submit, not something that the supervisor wrote.
  'Earlier issues': ({ earlierIssues = [] }) =>
    earlierIssues.flatMap(({ id, title, fix }) =>
      fix
        ? {
            id,
            name: title,
            summary: dotted(FIXED, fix.time),
            absence: 'Not listed as fixed',
            fields: { time: fix.time, fix: fix.actionTaken },
          }
        : [],
    ),
  Crew: ({ crew }) => {
    const nameOf = crewNames(crew);
    return crew.map((entry) => {
      const { id, name, role, start, end, breakMinutes } = entry;
      const hours = `${start}–${end}, ${breakMinutes} min break, ${formatHours(workedHours(entry))} h`;
      return {
        id,
        name: nameOf(entry),
        isNamesake: nameOf(entry) !== name,
        summary: hours,
        fields: { name, role, hours },
      };
    });
  },
  Minerals: ({ minerals }) =>
    minerals.map(({ id, mineral, quantity, unit }) => {
      const amount = `${formatQuantity(quantity)} ${UNIT_NAMES[unit]}`;
      return { id, name: mineral, summary: amount, fields: { name: mineral, amount } };
    }),
};

// Another phone's log of the same shift has other ids, so its rows are recognised by what they say.
const LIKENESSES: ((row: Row) => string)[] = [
  (row) => row.id,
  (row) => JSON.stringify([row.name, row.fields]),
  (row) => nameKey(row.name),
];

/** Each new row's old self, where it has one. */
function pairRows(before: readonly Row[], after: readonly Row[]): Map<Row, Row> {
  const pairs = new Map<Row, Row>();
  for (const keyOf of LIKENESSES) {
    const paired = new Set(pairs.values());
    const waiting = new Map<string, Row[]>();
    for (const row of before.filter((old) => !paired.has(old))) {
      const key = keyOf(row);
      waiting.set(key, [...(waiting.get(key) ?? []), row]);
    }
    for (const row of after) {
      const old = pairs.has(row) ? undefined : waiting.get(keyOf(row))?.shift();
      if (old) pairs.set(row, old);
    }
  }
  return pairs;
}

/** In two long texts, only the stretch where they differ, so that the reader need not hunt for it. */
function excerpts(was: string, now: string): [string, string] {
  const [old, fresh] = [[...was], [...now]];
  const shortest = Math.min(old.length, fresh.length);
  let [head, tail] = [0, 0];
  while (head < shortest && old[head] === fresh[head]) head++;
  while (tail < shortest - head && old.at(-1 - tail) === fresh.at(-1 - tail)) tail++;
  const [from, fromEnd] = [head, tail].map((same) => (same > 2 * CONTEXT_LENGTH ? same - CONTEXT_LENGTH : 0));
  const excerpt = (letters: string[]): string => {
    const stretch = letters.slice(from, letters.length - (fromEnd ?? 0)).join('');
    return shortened(`${from ? '…' : ''}${stretch}${fromEnd ? '…' : ''}`, EXCERPT_LENGTH) || 'None';
  };
  return [excerpt(old), excerpt(fresh)];
}

function changed(topic: string, what: string, before: string = '', after: string = ''): Change[] {
  if (before === after) return [];
  const [was, now] = excerpts(printable(before), printable(after));
  return [{ topic, what, was, now }];
}

/** Labels alone would not show that one photo has taken another's place. */
function fileChanges(topic: string, what: string, before: Row, after: Row): Change[] {
  const listed = ({ files = [] }: Row, other: Row, mark: string): string =>
    files
      .map(({ id, label }) => (other.files?.some((file) => file.id === id) ? label : `${label} (${mark})`))
      .join(', ');
  const [was, now] = [listed(before, after, 'removed'), listed(after, before, 'new')];
  return `${was}${now}`.includes('(') ? [{ topic, what, was: was || 'None', now: now || 'None' }] : [];
}

function rowChanges(topic: string, before: readonly Row[], after: readonly Row[]): Change[] {
  const pairs = pairRows(before, after);
  const kept = new Set(pairs.values());
  const nameOf = (row: Row): string => shortened(oneLine(row.name), NAME_LENGTH);
  return [
    ...after.flatMap((row) => {
      const old = pairs.get(row);
      if (!old) return { topic, what: nameOf(row), was: row.absence ?? 'Not listed', now: row.summary };
      // The office still has both namesakes when a correction has removed one.
      const name = nameOf(old.isNamesake && !row.isNamesake ? old : row);
      return [
        ...Object.entries(row.fields).flatMap(([field, value]) =>
          changed(topic, `${name}: ${field}`, old.fields[field], value),
        ),
        ...fileChanges(topic, `${name}: files`, old, row),
      ];
    }),
    ...before.flatMap((row) =>
      kept.has(row) ? [] : { topic, what: nameOf(row), was: row.summary, now: row.absence ?? 'Removed' },
    ),
  ];
}

/** Everything that the supervisor wrote differently in `log`, old beside new. */
export function changesSince(earlier: DraftLog, log: DraftLog): Change[] {
  return [
    ...Object.entries(DETAILS).flatMap(([topic, read]) => changed(topic, topic, read(earlier), read(log))),
    ...Object.entries(ROWS).flatMap(([topic, rowsOf]) => rowChanges(topic, rowsOf(earlier), rowsOf(log))),
    ...changed('Crew', 'Total hours', formatHours(totalHours(earlier.crew)), formatHours(totalHours(log.crew))),
  ];
}
