import type { ContentText, Style } from 'pdfmake/interfaces';

import { lettersOf, type Letter } from './fonts';
import { directionOf, hasRightToLeft, visualOrder } from './rightToLeft';

export const BODY_SIZE = 10;

/** Each piece of a line is in one font and direction. */
type Line = Style & { text: ContentText[] };
export type Passage = Style & { stack: Line[] };

// Without a list of features each word is shaped alone, and the words of a piece would run left to right.
const SHAPED_WHOLE: Style = { fontFeatures: [], preserveLeadingSpaces: true, preserveTrailingSpaces: true };

// pdfmake has no font fallback and no right-to-left order, and its time for one long word grows with the square
// of the length. So lines are broken here, and it only places them.

function breakLines(letters: readonly Letter[], room: number): Letter[][] {
  const lines: Letter[][] = [];
  let start = 0;
  let lastGap = 0;
  let used = 0;
  let usedAtGap = 0;
  letters.forEach((letter, position) => {
    if (used + letter.width > room && letter.text !== ' ' && position > start) {
      const end = lastGap > start ? lastGap : position;
      lines.push(letters.slice(start, end));
      used = lastGap > start ? used - usedAtGap : 0;
      start = end;
    }
    used += letter.width;
    if (letter.text === ' ' || letter.family !== 'text') [lastGap, usedAtGap] = [position + 1, used];
  });
  return [...lines, letters.slice(start)];
}

function joinedByFont(line: readonly Letter[]): Letter[] {
  const runs: Letter[] = [];
  for (const letter of line) {
    const run = runs.at(-1);
    if (run?.family === letter.family) run.text += letter.text;
    else runs.push({ ...letter });
  }
  return runs;
}

function linesOf(paragraph: string, width: number, { bold, fontSize = BODY_SIZE }: Style): Line[] {
  const lines = breakLines(lettersOf(paragraph || ' ', bold ? 'bold' : 'normal'), width / fontSize);
  const direction = hasRightToLeft(paragraph) ? directionOf(paragraph) : undefined;
  return lines.map((line) => ({
    text: (direction ? visualOrder(line, direction) : joinedByFont(line)).map(({ text, family }) => ({
      text,
      font: family,
      ...(hasRightToLeft(text) && SHAPED_WHOLE),
    })),
    noWrap: true,
    ...(direction === 'rtl' && lines.length > 1 && { alignment: 'right' }),
  }));
}

/** Text in any script, set in lines of at most `width` points. */
export function typeset(text: string, width: number, style: Style = {}): Passage {
  const paragraphs = text
    .trim()
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\n(?: ?\n)+/g, '\n\n')
    .split('\n');
  return { ...style, stack: paragraphs.flatMap((paragraph) => linesOf(paragraph, width, style)) };
}
