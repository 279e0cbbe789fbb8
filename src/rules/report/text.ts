// Under the u flag a surrogate matches only where it stands alone.
const NOT_A_CHARACTER = /[\ud800-\udfff\ufffe\uffff]/gu;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /[^\P{Cc}\t\n]/gu;

/** Users' text without what would corrupt a spreadsheet, a PDF or a message. */
export function printable(text: string): string {
  return text.replace(NOT_A_CHARACTER, '\ufffd').replace(LINE_BREAK, '\n').replace(CONTROL, '').normalize('NFC');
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
