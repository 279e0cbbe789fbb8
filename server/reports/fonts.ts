import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** `file` is the regular weight. `folders` hold that and the bold. */
type Family = { name: string; file: string; folders: string[]; opened?: Font };

function inOneFolder(name: string, file: string): Family {
  return { name, file, folders: [dirname(file)] };
}

function noto(name: string): Family {
  const fileOf = (weight: string): string =>
    require.resolve(
      `@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}/${weight}/${name.replaceAll(' ', '')}_${weight}.ttf`,
    );
  const file = fileOf('400Regular');
  return { name, file, folders: [dirname(file), dirname(fileOf('700Bold'))] };
}

function eastAsian(name: string, packageName: string, fileName: string): Family {
  return inOneFolder(name, join(dirname(require.resolve(packageName)), '..', 'fonts', fileName));
}

/** Latin with its African letters, Cyrillic, Greek, Armenian, Georgian, Hebrew, Lao, and many signs. */
const MAIN = inOneFolder('DejaVu Sans', require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'));
const SCRIPTS =
  'Arabic Devanagari Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam Sinhala Thai Khmer Myanmar Ethiopic';

/** A letter is drawn by the first that has it. */
const FAMILIES = [
  MAIN,
  ...SCRIPTS.split(' ').map((script) => noto(`Noto Sans ${script}`)),
  noto('Noto Emoji'),
  eastAsian('Noto Sans S Chinese', '@embedpdf/fonts-sc', 'NotoSansHans-Regular.otf'),
  eastAsian('Noto Sans Korean', '@embedpdf/fonts-kr', 'NotoSansKR-Regular.otf'),
];

export const FONT_FOLDERS = FAMILIES.flatMap((family) => family.folders);

// The main font has most of Arabic but not Urdu's letters, and some parts of emoji. Neither can be joined across fonts.
const NOT_FOR_MAIN = String.raw`\p{Script=Arabic}\p{Emoji_Presentation}`;
const IS_NOT_FOR_MAIN = new RegExp(`[${NOT_FOR_MAIN}]`, 'u');
const INVISIBLE = /[\s\p{Default_Ignorable_Code_Point}]/u;

function familyOf(letter: string): Family | undefined {
  return FAMILIES.find((family) => {
    if (family === MAIN && IS_NOT_FOR_MAIN.test(letter)) return false;
    family.opened ??= create(readFileSync(family.file)) as Font;
    return family.opened.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0);
  });
}

export type FontChoice = {
  /** As Typst's `text` takes them. It tries each in turn on every word, so only those that are needed. */
  fonts: { name: string; covers?: string }[];
  /** The letters that no font has. */
  missing: string[];
};

export function fontsFor(text: string): FontChoice {
  const letters = [...new Set(text)].filter((letter) => !INVISIBLE.test(letter));
  const families = letters.map(familyOf);
  const needed = new Set([MAIN, ...families]);
  return {
    fonts: FAMILIES.filter((family) => needed.has(family)).map((family) => ({
      name: family.name,
      covers: family === MAIN && needed.size > 1 ? `[^${NOT_FOR_MAIN}]` : undefined,
    })),
    missing: letters.filter((_, place) => !families[place]),
  };
}
