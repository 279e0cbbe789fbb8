import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export type Family = 'text' | 'chinese' | 'emoji';
export type Weight = 'normal' | 'bold';
export type Fonts = Record<Family, Record<Weight, Font>>;

let opened: Fonts | undefined;

/** Parsed once and shared by all documents: parsing costs more than the rest of a small report. */
export function reportFonts(): Fonts {
  if (opened) return opened;
  const open = (path: string): Font => create(readFileSync(path)) as Font;
  const chinese = open(join(dirname(require.resolve('@embedpdf/fonts-sc')), '../fonts/NotoSansHans-Regular.otf'));
  const emoji = open(require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'));
  opened = {
    // Latin with its African letters, Cyrillic, Greek, Arabic and Hebrew.
    text: {
      normal: open(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf')),
      bold: open(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf')),
    },
    chinese: { normal: chinese, bold: chinese },
    emoji: { normal: emoji, bold: emoji },
  };
  return opened;
}

/** One character as a reader sees it, with the font that draws it and its width at a size of 1. */
export type Letter = { text: string; family: Family; width: number };

const LETTER = /\p{RI}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic}){0,10}/gu;
const EMOJI = /\p{Emoji_Presentation}|\ufe0f/u;
const INVISIBLE = /^\p{Default_Ignorable_Code_Point}/u;

function letterOf(text: string, weight: Weight): Letter {
  if (INVISIBLE.test(text)) return { text, family: 'text', width: 0 };
  const codePoint = text.codePointAt(0) ?? 0;
  const families: Family[] = EMOJI.test(text) ? ['emoji', 'text'] : ['text', 'chinese', 'emoji'];
  for (const family of families) {
    const font = reportFonts()[family][weight];
    if (font.hasGlyphForCodePoint(codePoint)) {
      return { text, family, width: font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm };
    }
  }
  return letterOf('\ufffd', weight);
}

export function lettersOf(text: string, weight: Weight): Letter[] {
  return (text.match(LETTER) ?? []).map((letter) => letterOf(letter, weight));
}
