import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formBytes, storesAlike } from '../../src/rules/form/formChanges';
import { mergeForms } from '../../src/rules/form/mergeForms';
import { crewRow, employee, form, issueRow, mineralRow, SEEDED } from './support';

const [ana, kofi, mei] = ['Ana', 'Kofi', 'Mei'].map((name) => employee(name));

test('a form weighs what its JSON weighs', () => {
  const texts = fc.array(fc.string({ unit: 'binary' }), { maxLength: 4 });
  const weighs = fc.property(fc.string({ unit: 'binary' }), texts, texts, (notes, names, titles) => {
    const typed = form({
      notes,
      crew: names.map((name) => crewRow(employee(name))),
      issues: titles.map((title) => issueRow(title)),
    });
    expect(formBytes(typed)).toBe(Buffer.byteLength(JSON.stringify(typed)));
  });
  fc.assert(weighs, SEEDED);
});

test('an edit that stores the same is no change, and any other is one', () => {
  const before = form({ issues: [issueRow('Guard')] });
  const changed = (changes) => ({ ...before, issues: [{ ...before.issues[0], ...changes }] });
  expect(storesAlike(before, changed({ title: 'Guard', description: undefined }))).toBe(true);
  for (const after of [changed({ title: 'Guards' }), changed({ description: '' }), { ...before, issues: [] }]) {
    expect([storesAlike(before, after), storesAlike(after, before)]).toEqual([false, false]);
  }
});

test('a twin adds what is new in it, once, and changes nothing that was there', () => {
  const own = form({ notes: 'Pump down', crew: [crewRow(ana), crewRow(kofi)], minerals: [mineralRow('Gold', '1.5')] });
  const twin = form({
    decimalMark: ',',
    notes: 'Fan noisy',
    conditions: 'Wet',
    crew: [crewRow(ana, '7'), crewRow(kofi, '6', '1430'), crewRow(mei)],
    minerals: [mineralRow('gold', '1,5'), mineralRow('Waste', '2,250'), mineralRow('Coal', '', { carried: true })],
    issues: [issueRow('Guard missing'), issueRow('')],
  });
  const merged = mergeForms(own, twin);
  expect(merged).toMatchObject({
    notes: 'Pump down\nFan noisy',
    conditions: 'Wet',
    crew: [own.crew[0], twin.crew[0], own.crew[1], twin.crew[2]],
    minerals: [own.minerals[0], { mineral: 'Waste', quantity: '2.25' }],
    issues: [twin.issues[0]],
  });
  expect(mergeForms(merged, twin)).toEqual(merged);
});
