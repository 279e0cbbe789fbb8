import { format } from 'date-fns/format';

import type { LogForm } from '../form/logForm';
import { fixedEarlierIssues } from '../form/earlierIssues';
import type { LogContent } from '../log/dailyLog';
import { SHIFT_NAMES } from '../log/vocabulary';
import { noonOn } from '../values/calendar';
import { searchKey } from '../values/names';

/** Punctuation around a word is no part of it. A keyboard adds a full stop after two spaces. */
const AROUND_A_WORD = /^[.;:!?"“”«»()]+|[.;:!?"“”«»()]+$/g;

const wordsIn = (text: string): string[] =>
  searchKey(text)
    .split(/[ ,]+/)
    .map((word) => word.replace(AROUND_A_WORD, '') || word)
    .filter(Boolean);

/** Each word by which the log can be found, once, without its case or accents. */
export function logWords(log: LogForm | LogContent): string {
  const texts = [
    log.site,
    SHIFT_NAMES[log.shift],
    format(noonOn(log.date), 'd MMMM yyyy'),
    log.conditions,
    log.notes,
    log.crew.map((entry) => entry.name),
    log.minerals.map((entry) => entry.mineral),
    log.issues.flatMap(({ title, description, actionTaken }) => [title, description, actionTaken]),
    // Not those still open: every log since would be found by them.
    fixedEarlierIssues(log).flatMap(({ title, fix }) => [title, fix?.actionTaken]),
  ];
  return [...new Set(wordsIn(texts.flat().join(' ')))].join(' ');
}

/** A test of whether a log's words hold every typed one, whole or in part. Undefined while nothing is typed. */
export function wordsMatcher(typed: string): ((words: string) => boolean) | undefined {
  const tests = wordsIn(typed).map((word) => {
    // A short number stands alone, or "2 march" would find every day of March 2027.
    const number = /^\d\d?$/.test(word) && new RegExp(`(?:^|\\D)0?${Number(word)}(?!\\d)`);
    return (words: string) => (number ? number.test(words) : words.includes(word));
  });
  return tests.length > 0 ? (words) => tests.every((test) => test(words)) : undefined;
}
