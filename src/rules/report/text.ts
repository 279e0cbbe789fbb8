// No u flag: Babel rewrites it for phones in a way that swallows the character before a lone surrogate.
const PAIR_OR_NO_CHARACTER = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\ufffe\uffff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;

/** Users' text without what would corrupt a spreadsheet, a PDF or a message. */
export function printable(text: string): string {
  return text
    .replace(PAIR_OR_NO_CHARACTER, (_, pair?: string) => pair ?? '\ufffd')
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, '')
    .normalize('NFC');
}

export function oneLine(text: string): string {
  return printable(text).replace(/\s+/g, ' ').trim();
}

/** At most so many characters, the last of them an ellipsis where some were cut. */
export function shortened(text: string, most: number): string {
  const characters = [...text];
  return characters.length <= most ? text : `${characters.slice(0, most - 1).join('')}…`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
