import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCrewList } from '../../src/rules/people/crewList';

const CREW = [
  { name: 'Lena Moyo', role: 'Bolter', defaultShift: 'day' },
  { name: 'Jean-Luc O’Neil', role: 'Winder driver', defaultShift: 'night' },
];
const NAMES = CREW.map(({ name }) => ({ name }));

test.each([
  ['spreadsheet cells', 'Lena Moyo\tBolter\tDay\nJean-Luc O’Neil\tWinder driver\tNight\n'],
  ['cells with numbers', '1\tE104\tLena Moyo\t\tBolter\tD\n2\tE99\tJean-Luc O’Neil\t+260 97 1\tWinder driver\tN'],
  ['shift before role', 'Lena Moyo;day shift;Bolter\rJean-Luc O’Neil;NIGHTS;Winder driver'],
  [
    'a CSV file',
    '\ufeffsep=,\r\nName,Role,Shift\r\n"Lena  Moyo", "Bolter",Day.\r\n,,\r\nJean-Luc O’Neil,Winder driver,Night',
  ],
  [
    'columns in any order',
    'Shift;Employee;Surname;First name;Job title\nDay;17;Moyo;Lena;Bolter\nNight;18;O’Neil;Jean-Luc;Winder driver',
  ],
  [
    'a Markdown table',
    '```\n| Name | Role | Shift |\n|---|---|---|\n| Lena Moyo | Bolter | Day |\n| Jean-Luc O’Neil | Winder driver | Night |\n```',
  ],
  [
    'columns lined up with spaces',
    'Name    Role    Shift\nLena Moyo     Bolter    Day\nJean-Luc O’Neil   Winder driver   Night',
  ],
  [
    'a payroll’s headings',
    'No\tName & Surname\tJob role\tShift\n1\tLena Moyo\tBolter\tDay\n2\tJean-Luc O’Neil\tWinder driver\tNight',
  ],
  ['Spanish headings', 'Nombre;Apellido;Cargo;Turno\nLena;Moyo;Bolter;Día\nJean-Luc;O’Neil;Winder driver;Noche'],
  ['a numbered message', '1. Lena Moyo - Bolter - day\n2) Jean-Luc O’Neil (Winder driver), night'],
  ['a message with headings', '*Day shift:*\n• Lena Moyo: Bolter\n\nNight crew\n- Jean-Luc O’Neil – Winder driver'],
  [
    'messages copied together',
    '[06/01, 07:12] Grace: Lena Moyo, Bolter, Day\n06/01/2027, 07:13 - Grace: Jean-Luc O’Neil, Winder driver, Night',
  ],
])('people are read from %s', (_form, pasted) => {
  expect(readCrewList(pasted, [])).toMatchObject({ people: CREW, remarks: [] });
});

test('names alone are read one to a line, or along one line', () => {
  expect(readCrewList('Lena Moyo\nJean-Luc O’Neil', []).people).toEqual(NAMES);
  expect(readCrewList('Lena Moyo, Jean-Luc O’Neil, Tom Phiri', []).people).toEqual([...NAMES, { name: 'Tom Phiri' }]);
  expect(readCrewList('"Big" Tom Phiri\nLena Moyo, Worker', []).people).toEqual([
    { name: '"Big" Tom Phiri' },
    { name: 'Lena Moyo', role: 'Worker' },
  ]);
});

test('names run on over several lines, and after the name of their shift', () => {
  const pasted = 'Day shift: Lena Moyo, Tom Phiri, Sam Banda\nNights: Ana Ruiz, Mei Chen and Kofi Mensah';
  expect(readCrewList(pasted, []).people).toEqual([
    ...['Lena Moyo', 'Tom Phiri', 'Sam Banda'].map((name) => ({ name, defaultShift: 'day' })),
    ...['Ana Ruiz', 'Mei Chen', 'Kofi Mensah'].map((name) => ({ name, defaultShift: 'night' })),
  ]);
});

test.each([
  ['Name\nMoyo, Lena\nMoyo, Tom', ['Moyo, Lena', 'Moyo, Tom']],
  ['Surname,Initials,Occupation\nMoyo,L,Bolter\nMoyo,T,Bolter', ['L Moyo', 'T Moyo']],
  ['Nom;Prénom\nMoyo;Lena\nMoyo;Tom', ['Lena Moyo', 'Tom Moyo']],
])('two people of one surname stay two in %j', (pasted, names) => {
  expect(readCrewList(pasted, []).people.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['Lena Moyo;Bolter;Tom Phiri;Fitter', /which leaves out: Tom Phiri; Fitter\.$/],
  ['Name,Role\nLena Moyo,Bolter\nPhiri, Tom,Fitter', /^“Phiri, Tom, Fitter” is left out\. It has more commas/],
  ['Name - Role\nLena Moyo - Bolter', /^“Name, Role” is left out\. It reads as a heading/],
  ['Name,Role\nLena Moyo,Bolter\nTotal,1', /^“Total, 1” is left out\. It reads as a total/],
])('the part of %j that is not read as a person is named', (pasted, remark) => {
  expect(readCrewList(pasted, [])).toMatchObject({
    people: [{ name: 'Lena Moyo', role: 'Bolter' }],
    remarks: [expect.stringMatching(remark)],
  });
});

test('where a comma could mean three things, the reading is named and can be changed', () => {
  const pasted = 'Moyo, Lena\nPhiri, Tom';
  expect(readCrewList(pasted, [])).toMatchObject({ commas: 'role', people: [{ name: 'Moyo', role: 'Lena' }, {}] });
  expect(readCrewList(pasted, [], 'name').people).toEqual([{ name: 'Moyo, Lena' }, { name: 'Phiri, Tom' }]);
  expect(readCrewList(pasted, [], 'person').people).toHaveLength(4);
  expect(readCrewList('Name\n"Moyo, Lena"', [])).toEqual({ people: [{ name: 'Moyo, Lena' }], known: [], remarks: [] });
});

test('people on the roster are skipped however they are spelt, and namesakes with different roles are both added', () => {
  const roster = [{ id: 'a', name: 'José Banda', active: false }];
  const pasted = 'jose  banda\t\nBanda, José\t\nTom Phiri\tFitter\nTOM PHIRI\tBlaster\nTom Phiri\tfitter';
  expect(readCrewList(pasted, roster)).toEqual({
    known: roster,
    people: [
      { name: 'Tom Phiri', role: 'Fitter' },
      { name: 'TOM PHIRI', role: 'Blaster' },
    ],
    remarks: ['Tom Phiri is listed twice, and is added once.'],
  });
});

test('whatever is not taken is named, with the reason', () => {
  const { people, remarks } = readCrewList(
    `March crew\nName,Role,Shift\n,Fitter,Day\n${'x'.repeat(81)}\nLena Moyo,,B`,
    [],
  );
  expect(people).toEqual([{ name: 'Lena Moyo' }]);
  expect(remarks).toEqual([
    '“March crew” is left out. It is above the header.',
    '“Fitter, Day” is left out. Name is required.',
    `“${'x'.repeat(40)}…” is left out. Name can be at most 80 characters.`,
    'Lena Moyo gets no default shift: “B” is not Day, Night or Other.',
  ]);
});

test('pasting any text a second time adds nobody', () => {
  const piece = fc.constantFrom(...'Lena|Moyo|Name|Day|7|é| |,|;|\t|\n|"|(|)|:| - '.split('|'));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      const pasted = pieces.join('');
      const roster = readCrewList(pasted, []).people.map((person, at) => ({ ...person, id: `${at}`, active: true }));
      expect(readCrewList(pasted, roster).people).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
