import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nameKey, searchKey, shiftKey, tidyName } from '../../src/rules/values/names';
import { distinctNames, matchesTyped, suggestNames } from '../../src/rules/values/suggestions';
import { SEEDED } from './support';

test.each([
  ['North Decline', '  north   DECLINE '],
  ['North Decline', 'North\u00a0Decline\u200b'],
  ['Peñón', 'Peñón'.normalize('NFD')],
  ['Pit 3', 'Ｐｉｔ ３'],
  ['Große Grube', 'GROSSE GRUBE'],
  ['Шахта', 'ШАХТА'],
  ['Λαύριος', 'ΛΑΎΡΙΟΣ'],
  ["King's Reef", 'King’s Reef'],
])('%j and %j are one site', (a, b) => {
  expect(shiftKey({ site: a, date: '2027-01-06', shift: 'day' })).toBe(
    shiftKey({ site: b, date: '2027-01-06', shift: 'day' }),
  );
});

test.each([
  ['Pit 1', 'Pit 11'],
  ['Peña', 'Pena'],
])('%j and %j are two sites', (a, b) => expect(nameKey(a)).not.toBe(nameKey(b)));

test('case, spacing and Unicode form never change a key', () => {
  const name = fc.string({ unit: fc.constantFrom(...'aZéÑßøЖяΣςά矿م3- '), maxLength: 12 });
  fc.assert(
    fc.property(name, (text) => {
      const spellings = [text.toUpperCase(), text.normalize('NFD'), ` ${text.replaceAll(' ', '  ')}\n`, tidyName(text)];
      expect(spellings.map(nameKey)).toEqual(spellings.map(() => nameKey(text)));
    }),
    SEEDED,
  );
});

test.each([
  ['jose', 'José Núñez'],
  ['nunez, jo', 'José Núñez'],
  ['obrien', 'Sean O’Brien'],
  ['lukasz', 'Łukasz Wójcik'],
  ['kwabena oseɛ', 'Kwabena Ɔsɛɛ'],
  ['петр', 'Пётр Иванов'],
  ['νικος', 'Νίκος Παππάς'],
  ['κωσ', 'Κώστας Παππάς'],
  ['伟', '王伟'],
  ['احمد', 'أَحمد علي'],
])('%j finds %j', (typed, name) => expect(matchesTyped(typed)(searchKey(name))).toBe(true));

test('a search needs every word', () => expect(matchesTyped('ana lopez')(searchKey('Ana Ruiz'))).toBe(false));

test('suggestions are the names used before that fit, each once', () => {
  const known = distinctNames(['Gold ore', 'Waste rock', 'GOLD ORE', '', 'Copper ore']);
  expect(suggestNames(known, '')).toEqual(['Gold ore', 'Waste rock', 'Copper ore']);
  expect(suggestNames(known, 'ORE')).toEqual(['Gold ore', 'Copper ore']);
  expect(suggestNames(known, 'gold ore ')).toEqual([]);
});
