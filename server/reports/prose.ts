import type { Style } from 'pdfmake/interfaces';

import { typeset, type Passage } from './typeset';

export type ProseSetter = (text: string, style?: Style) => Passage;

// Time and memory go by the piece, and the server answers nobody meanwhile. The largest log takes 10,000 pieces as
// ordinary text, but 300,000 as one letter a line.
const PIECES_IN_A_DOCUMENT = 15_000;
const PIECES_FOR_ANY_PASSAGE = 50;
const CUT_NOTE = '[Cut short here. The supervisor has the whole text in the app.]';

/** Sets one document's long texts, whole until they have taken some 250 pages. */
export function proseSetter(width: number): ProseSetter {
  let left = PIECES_IN_A_DOCUMENT;
  return (text, style) => {
    const passage = typeset(text, width, style);
    const allowed = Math.max(left, PIECES_FOR_ANY_PASSAGE);
    let used = 0;
    const kept = passage.stack.filter((line) => (used += line.text.length) <= allowed);
    left -= used;
    if (kept.length === passage.stack.length) return passage;
    return { ...passage, stack: [...kept, ...typeset(CUT_NOTE, width).stack] };
  };
}
