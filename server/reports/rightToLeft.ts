import bidiFactory from 'bidi-js';

import type { Letter } from './fonts';

const bidi = bidiFactory();
const WORD_LETTER = /^[\p{L}\u200c\u200d]/u;

export type Direction = 'ltr' | 'rtl';

export function hasRightToLeft(text: string): boolean {
  return /[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text);
}

/** That of the paragraph's first letter. */
export function directionOf(paragraph: string): Direction {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

/**
 * One line's pieces from left to right. A word stays whole and as typed, since the font joins and
 * turns its letters; each digit, space and sign is a piece of its own, which the font cannot turn.
 */
export function visualOrder(line: readonly Letter[], direction: Direction): Letter[] {
  // One code unit for each letter, so that positions in the text are positions in the line.
  const text = line.map((letter) => (letter.family === 'emoji' ? '*' : letter.text[0])).join('');
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const mirrored = bidi.getMirroredCharactersMap(text, embedding.levels);

  const pieceAt: Letter[] = [];
  line.forEach((letter, position) => {
    const word = pieceAt[position - 1];
    const continuesWord =
      word?.family === letter.family &&
      embedding.levels[position - 1] === embedding.levels[position] &&
      WORD_LETTER.test(word.text) &&
      WORD_LETTER.test(letter.text);
    if (continuesWord) word.text += letter.text;
    pieceAt.push(continuesWord ? word : { ...letter, text: mirrored.get(position) ?? letter.text });
  });
  return [...new Set(bidi.getReorderedIndices(text, embedding).flatMap((position) => pieceAt[position] ?? []))];
}
