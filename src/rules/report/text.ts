// No u flag: Babel rewrites it for phones in a way that swallows the character before a lone surrogate.
const PAIR_OR_NO_CHARACTER = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\ufffe\uffff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;

export type Fact = { label: string; value: string };

/** Users' text without what would corrupt a spreadsheet, a PDF or a message. */
export function printable(text: string): string {
  return text
    .replace(PAIR_OR_NO_CHARACTER, (_, pair?: string) => pair ?? '\ufffd')
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, '');
}

export function oneLine(text: string): string {
  return printable(text).replace(/\s+/g, ' ').trim();
}

/** At most so many characters, the last of them an ellipsis where some were cut. */
export function shortened(text: string, most: number): string {
  if (text.length <= most) return text;
  const characters = [...text.slice(0, 2 * most + 2)];
  return characters.length <= most ? text : `${characters.slice(0, most - 1).join('')}…`;
}

/** The parts that there are, as "one · two". */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
