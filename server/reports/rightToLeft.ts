import bidiFactory from 'bidi-js';

import type { Letter } from './fonts';

const bidi = bidiFactory();
const LETTER_OR_SPACE = /^[\p{L} \u200c\u200d]/u;

export type Direction = 'ltr' | 'rtl';

export function hasRightToLeft(text: string): boolean {
  return /[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text);
}

/** That of the paragraph's first letter. */
export function directionOf(paragraph: string): Direction {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

// The font joins and turns any piece in a right-to-left script, which is right for words and wrong for Arabic digits.
function canShare({ text }: Letter, level: number): boolean {
  return level % 2 === 1 ? LETTER_OR_SPACE.test(text) : !hasRightToLeft(text);
}

/** One line's pieces from left to right. Within a piece the letters stay as typed. */
export function visualOrder(line: readonly Letter[], direction: Direction): Letter[] {
  // One code unit for each letter, so that positions in the text are positions in the line.
  const text = line.map((letter) => (letter.family === 'emoji' ? '*' : letter.text[0])).join('');
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const mirrored = bidi.getMirroredCharactersMap(text, embedding.levels);

  const pieceAt: Letter[] = [];
  line.forEach((letter, position) => {
    const piece = pieceAt[position - 1];
    const level = embedding.levels[position] ?? 0;
    const continues =
      piece?.family === letter.family &&
      embedding.levels[position - 1] === level &&
      canShare(piece, level) &&
      canShare(letter, level);
    if (continues) piece.text += letter.text;
    pieceAt.push(continues ? piece : { ...letter, text: mirrored.get(position) ?? letter.text });
  });
  return [...new Set(bidi.getReorderedIndices(text, embedding).flatMap((position) => pieceAt[position] ?? []))];
}
