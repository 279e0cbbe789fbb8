import { expect, test } from 'vitest';

import { readRecipients, settleRecipients } from '../../src/rules/email/recipientEntry';

test('an address that was typed but not confirmed still counts, once', () => {
  expect(readRecipients({ addresses: ['a@mine.example'], typed: 'B@mine.example A@Mine.example' })).toEqual({
    value: ['a@mine.example', 'b@mine.example'],
  });
});

test('what is no address stays in the field, and is named', () => {
  const entry = settleRecipients({ addresses: [], typed: 'a@mine.example; office@mine\nb@mine.example' });
  expect(entry).toEqual({ addresses: ['a@mine.example', 'b@mine.example'], typed: 'office@mine' });
  expect(readRecipients(entry).error).toContain('"office@mine"');
});

test('a 21st recipient is refused', () => {
  const addresses = Array.from({ length: 20 }, (_, number) => `office${number}@mine.example`);
  expect(readRecipients({ addresses, typed: '' }).value).toHaveLength(20);
  expect(readRecipients({ addresses, typed: 'more@mine.example' }).error).toContain('at most 20');
});
