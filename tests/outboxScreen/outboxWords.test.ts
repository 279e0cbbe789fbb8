import { expect, test } from 'vitest';

import { formatWait, receiptOutcome } from '../../src/screens/outbox/outboxWords';

const email = { kind: 'email', delivery: 'smtp', recipients: ['a@mine.example', 'b@mine.example'], rejected: [] };

test('a receipt names who got the email, and who was rejected', () => {
  expect(receiptOutcome(email)).toEqual({ text: 'Email sent to a@mine.example, b@mine.example' });
  expect(receiptOutcome({ ...email, rejected: ['b@mine.example'] })).toEqual({
    text: 'Email sent to a@mine.example',
    caveat: 'The mail server rejected b@mine.example.',
  });
});

test("mail that went to the server's folder is never called sent", () => {
  const { text, caveat } = receiptOutcome({ ...email, delivery: 'folder' });
  expect(text).toContain('folder');
  expect(text + caveat).not.toMatch(/\bsent\b/);
});

test('a wait is rounded up', () => {
  expect([-5, 29_001, 60_001, 1_800_000].map(formatWait)).toEqual(['1 s', '30 s', '2 min', '30 min']);
});
