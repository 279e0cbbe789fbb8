import { nameKey, searchKey, tidyName } from './names';

/** A test of whether a text has every typed word in it, whatever their order, case or accents. */
export function matchesTyped(typed: string): (key: string) => boolean {
  const words = searchKey(typed).split(/[ ,]+/);
  return (key) => words.every((word) => key.includes(word));
}

/** Each name once, in its first spelling. */
export function distinctNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = nameKey(name);
    if (key && !spellings.has(key)) spellings.set(key, tidyName(name));
  }
  return [...spellings.values()];
}

/** Names used before that fit what is typed so far, in the order given. None once a known name is typed in full. */
export function suggestNames(known: readonly string[], typed: string, most: number = 4): string[] {
  const typedKey = nameKey(typed);
  if (known.some((name) => nameKey(name) === typedKey)) return [];
  const matches = matchesTyped(typed);
  return known.filter((name) => matches(searchKey(name))).slice(0, most);
}
