import { shortened } from '../../src/rules/report/text';
import { breakable, type TooLong, type Words } from './longWords';

export type Paragraph = { words: Words; rtl: boolean };
export type ProseSetter = (text: string) => Paragraph[];

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

// Time and memory go by the paragraph too: the largest log can hold 300,000 of one letter each.
const PARAGRAPH_COST = 100;
const ROOM_FOR_ANY_PASSAGE = 1000;
const CUT_NOTE = '[Cut short here. The supervisor has the whole text in the app.]';

/** The text in the direction of its first letter. */
export function paragraphOf(text: string, tooLong?: TooLong): Paragraph {
  return { words: breakable(text, tooLong), rtl: STARTS_RIGHT_TO_LEFT.test(text) };
}

/** Sets one document's long texts, whole until they have taken `room` characters. */
export function proseSetter(room: number): ProseSetter {
  let left = room;
  return (text) => {
    let allowed = Math.max(left, ROOM_FOR_ANY_PASSAGE);
    const kept: string[] = [];
    for (const line of text === '' ? [] : text.split('\n')) {
      const fits = line.length <= allowed;
      kept.push(...(fits ? [line] : [shortened(line, Math.max(allowed, 1)), CUT_NOTE]));
      allowed -= line.length + PARAGRAPH_COST;
      left -= line.length + PARAGRAPH_COST;
      if (!fits) break;
    }
    return kept.map((line) => paragraphOf(line));
  };
}
