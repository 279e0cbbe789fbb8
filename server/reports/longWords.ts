// Typst lets a word that is wider than its column run off the page, so such a word is given places to break.

/** Text as the template takes it: a string, or the pieces of one between which a line may break. */
export type Words = string | string[];

// No user's text holds one by now.
const SEAM = '\0';
const UNSPACED = String.raw`\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const LETTER = String.raw`(?:[^\s\p{M}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}${UNSPACED}]\p{M}*)`;
const JOINERS = '\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0c4d|\u0ccd|\u0d4d|\u0dca|\u200d';
const PIECE = new RegExp(`${LETTER}{8,12}?(?<!${JOINERS})(?=${LETTER}{3})`, 'gu');

/** Typst finds the words of scripts that have no spaces, but takes a `run` of letters that spell nothing for one. */
export type TooLong = { word: RegExp; run: RegExp };

const atLeast = (word: number, run: number): TooLong => ({
  word: new RegExp(`${LETTER}{${word},}`, 'gu'),
  run: new RegExp(String.raw`[${UNSPACED}]{${run}}\p{M}{0,3}`, 'gu'),
});
/** The shortest that may not fit. */
export const TOO_LONG = { cell: atLeast(15, 16), fact: atLeast(28, 28), page: atLeast(40, 48) };

const dictionary = new Intl.Segmenter('th', { granularity: 'word' });

// Memory grows with the square of the marks stacked on one letter: 10,000 on each of 50 took 10 GB.
const ANY_RUN = /[^ \n\0]{80}/gu;

function seamNearMiddle(run: string): string {
  const start = dictionary.segment(run).containing(run.length / 2)?.index ?? 0;
  return start > 0 ? run.slice(0, start) + SEAM + run.slice(start) : run + SEAM;
}

export function breakable(text: string, tooLong: TooLong = TOO_LONG.page): Words {
  const seamed = text
    .replace(tooLong.word, (word) => word.replace(PIECE, `$&${SEAM}`))
    .replace(tooLong.run, seamNearMiddle)
    .replace(ANY_RUN, `$&${SEAM}`);
  return seamed === text ? text : seamed.split(SEAM);
}
