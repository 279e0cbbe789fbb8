import { utf8Length } from '../../../utils/utf8Length';

/** Android stores a value of over 2 MB, and then cannot read it back. */
const VALUE_BYTES = 1_800_000;

/** As many of a cache's entries as one value can hold. Those left out are worked out again when they are needed. */
export function fittingOneValue<Entry>(entries: readonly Entry[]): readonly Entry[] {
  if (JSON.stringify(entries).length * 3 <= VALUE_BYTES) return entries;
  let room = VALUE_BYTES;
  return entries.filter((entry) => {
    const size = utf8Length(JSON.stringify(entry)) + 1;
    if (size > room) return false;
    room -= size;
    return true;
  });
}
