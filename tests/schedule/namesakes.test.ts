import { expect, test } from 'vitest';

import { listedNames } from '../../src/rules/people/namesakes';

test('only namesakes are listed with their role, and with a number where the role is the same', () => {
  const people = [
    { id: 'a', name: 'Ana Ruiz', role: 'Driller' },
    { id: 'a', name: 'Ana Ruiz', role: 'Driller' },
    { id: 'c', name: 'john  banda', role: 'Fitter' },
    { id: 'b', name: 'John Banda', role: 'Fitter' },
    { id: 'd', name: 'John Banda', role: 'Blaster' },
    { id: 'e', name: 'José Silva' },
    { id: 'f', name: 'Jose Silva' },
  ];
  expect(people.map(listedNames(people, ({ id }) => id))).toEqual([
    'Ana Ruiz',
    'Ana Ruiz',
    'john  banda (Fitter, 2)',
    'John Banda (Fitter, 1)',
    'John Banda (Blaster)',
    'José Silva (1)',
    'Jose Silva (2)',
  ]);
});
