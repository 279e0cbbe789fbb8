/** Typed text with full-width and Arabic digits, marks and odd spaces turned into ASCII. */
export function plainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u200b\u200e\u200f\u061c\ufeff]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
