import { expect, test } from 'vitest';

import { prefilledRecipients, remembering, suggestedRecipients } from '../../src/rules/email/rememberedRecipients';

const [OFFICE, INSPECTOR, INSURER] = ['office@mine.example', 'inspector@state.example', 'claims@insurer.example'];
const REMEMBERED = remembering({ recentRecipients: [INSURER, OFFICE] }, [INSPECTOR]);

test('an email starts with the defaults, and with the last recipients only when there are none', () => {
  expect(prefilledRecipients([OFFICE], REMEMBERED)).toEqual([OFFICE]);
  expect(prefilledRecipients([], REMEMBERED)).toEqual([INSPECTOR]);
});

test('remembered addresses are suggested, newest first, and narrow with what is typed', () => {
  const suggested = (addresses, typed = '') => suggestedRecipients([OFFICE], REMEMBERED, { addresses, typed });
  expect(suggested([OFFICE])).toEqual([INSPECTOR, INSURER]);
  expect(suggested([INSPECTOR])).toEqual([OFFICE, INSURER]);
  expect(suggested([], 'Clai')).toEqual([INSURER]);
});
