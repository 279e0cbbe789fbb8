const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** Letters that people type without their stroke or hook, and that Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ɛ: 'e', ɔ: 'o', æ: 'ae', œ: 'oe' };

/** A name as it is stored and shown: one line, single spaces. */
export function tidyName(name: string): string {
  return name.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Equal for two spellings of one site or mineral, whatever their case, spacing or Unicode form. */
export function nameKey(name: string): string {
  // Lower, upper, lower again folds ß, ẞ and SS together. iOS curls apostrophes as they are typed; Android does not.
  return tidyName(name.normalize('NFKC').replace(/[‘’]/g, "'"))
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
}

/** Looser than `nameKey`: accents are dropped too, so "jose" finds "José". */
export function searchKey(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|'/g, '')
    .replace(/ς/g, 'σ')
    .replace(/[øłđıɛɔæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Equal for two logs of the same site, date and shift, of which there may be only one. */
export function shiftKey(log: { site: string; date: string; shift: string }): string {
  return `${log.date}|${log.shift}|${nameKey(log.site)}`;
}
