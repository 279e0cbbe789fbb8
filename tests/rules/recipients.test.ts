import fc from 'fast-check';
import { expect, test } from 'vitest';

import { defaultSubject, emailOptionsSchema, splitRecipients } from '../../src/rules/email/email';
import { SEEDED } from './support';

const BOTH = ['ana@mine.example', 'office@mine.example'];

test.each([
  'ana@mine.example,office@mine.example',
  'ana@mine.example; office@mine.example;',
  'ana@mine.example office@mine.example',
  'ana@mine.example\r\noffice@mine.example\r\n',
  'ana@mine.example\toffice@mine.example',
  'Ana@Mine.Example, ana@mine.example, office@mine.example.',
  '"Ruiz, Ana" <ana@mine.example>; Site Office <office@mine.example>',
  'Ruiz, Ana <ana@mine.example>; Office, Site <office@mine.example>',
  'Ruiz, Ana <ana@mine.example>, Office, Site (Days) <office@mine.example>',
  'ana@mine.example, Ruiz Peña, Dr. José <office@mine.example>',
  "ana@mine.example <ana@mine.example>\nO'Brien, Pat <mailto:office@mine.example>",
  'ana@mine.example Site Office <office@mine.example>',
  'mailto:ana@mine.example，office＠mine.example',
  '\u200eana@mine.example\u00a0office@mine.example',
  "'ana@mine.example'; 'office@mine.example'",
  '"ana@mine.example","office@mine.example"',
])('%j is two addresses', (text) => expect(splitRecipients(text)).toEqual({ addresses: BOTH, rejected: [] }));

test('an apostrophe or a plus within an address stays', () => {
  expect(splitRecipients("o'brien+logs@mine.example").addresses).toEqual(["o'brien+logs@mine.example"]);
});

test.each(['office', 'office@', 'office@mine', 'office@@mine.example', 'office@mine..example'])(
  '%j is handed back, not dropped',
  (word) => expect(splitRecipients(`${BOTH[0]}, ${word}`)).toEqual({ addresses: [BOTH[0]], rejected: [word] }),
);

test('a mistyped address is not taken for the surname of the next', () => {
  expect(splitRecipients('office@mine, Ruiz, Ana <ana@mine.example>').rejected).toEqual(['office@mine']);
});

test('any list survives any separators', () => {
  const address = fc.stringMatching(/^[a-z][a-z0-9]{0,6}@[a-z]{1,6}\.example$/);
  const separator = fc.string({ unit: fc.constantFrom(...',; \n\r\t'), minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.uniqueArray(address), separator, (addresses, between) => {
      expect(splitRecipients(addresses.join(between))).toEqual({ addresses, rejected: [] });
    }),
    SEEDED,
  );
});

test('an email takes 1 to 20 recipients', () => {
  const problem = (count) => {
    const recipients = Array.from({ length: count }, (_, index) => `r${index}@mine.example`);
    return emailOptionsSchema.safeParse({ recipients, subject: 'Log', attachFiles: true }).error?.issues[0].message;
  };
  expect([0, 20, 21].map(problem)).toEqual([
    'Add at least one recipient',
    undefined,
    'There can be at most 20 recipients',
  ]);
});

test('the subject is one line, whatever the site holds', () => {
  expect(defaultSubject({ site: 'North\r\nDecline', date: '2027-01-06' })).toBe(
    'Daily log – North Decline – 2027-01-06',
  );
});
