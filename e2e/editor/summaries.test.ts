import { expect } from 'vitest';

import { test, textOf } from '../support/fixtures';
import { addMineral, button, dialog, field, group, openSubmitSheet, writeLog } from '../support/screens';

test('the email sheet says that unfinished rows will be left out, until they are finished', async ({
  phone: { page },
}) => {
  await writeLog(page, { site: 'East Pit' });
  const gold = await addMineral(page, 'Gold', '1,250');
  const sheet = dialog(page, 'Email this log');
  await button(page, 'Email').click();
  await textOf(sheet).toContain('Left out: 1 unfinished row.');

  await button(sheet, 'Close').click();
  await field(gold, /^Quantity/).fill('1250');
  await button(page, 'Email').click();
  await textOf(sheet).toContain('marked DRAFT');
  expect(await sheet.innerText()).not.toContain('Left out');
});

test('a figure of one is labelled in the singular', async ({ phone: { page } }) => {
  await writeLog(page, { site: 'East Pit' });
  const sheet = await openSubmitSheet(page);
  await textOf(group(sheet, 'Minerals: 1')).toMatch(/mineral$/i);
  await textOf(group(sheet, 'Violations: 0')).toMatch(/violations$/i);
});
