import { expect } from 'vitest';

import { eventually, test, textOf } from '../support/fixtures';
import {
  addMineral,
  button,
  choice,
  dialog,
  field,
  fillDetails,
  goBack,
  logRow,
  newLog,
  openLog,
  openSubmitSheet,
  standing,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';
import { deliveredLogs, setStorageFull } from './steps';

const NO_LOGS = "No logs yet — start today's log";

test('what is typed survives a kill, half-filled rows too', async ({ phone }) => {
  await newLog(phone.page, { notes: '<b>Pump</b> =1+1 ⛏️\nsecond line' });
  await addMineral(phone.page, 'Gol', '1,2,');
  await fillDetails(phone.page, { site: 'East Pit' });
  // The header shows the site as it was last stored.
  await phone.page.getByRole('heading', { name: 'East Pit' }).waitFor();

  const page = await phone.reopen();
  await openLog(page, 'East Pit');
  expect(await field(page, 'Notes').inputValue()).toBe('<b>Pump</b> =1+1 ⛏️\nsecond line');
  await tab(page, 'Minerals').click();
  expect(await field(page, 'Quantity, Gol').inputValue()).toBe('1,2,');
});

test('a new log that is only looked at, or emptied again, leaves nothing', async ({ phone }) => {
  const { page } = phone;
  await newLog(page, { shift: 'Day' });
  await field(page, 'Site').click();
  for (const section of ['Crew', 'Minerals', 'Issues']) await tab(page, section).click();
  await button(page, 'Save draft').click();
  await goBack(page);

  await newLog(page, { site: 'Oops' });
  await button(page, 'Delete log').waitFor();
  await field(page, 'Site').clear();
  await button(page, 'Delete log').waitFor({ state: 'hidden' });
  await goBack(page);
  await textOf((await phone.reopen()).locator('body')).toContain(NO_LOGS);
});

test('check 7: editing the notes of a submitted log makes Draft revision 2, which submits', async ({
  phone: { page },
  account,
}) => {
  await writeLog(page, { site: 'East Pit' });
  await submitLog(page);
  await textOf(logRow(page, 'East Pit')).toContain('Submitted');

  await openLog(page, 'East Pit');
  await field(page, 'Notes').pressSequentially('Corrected');
  await textOf(standing(page)).toMatch(/Draft\s+Revision 2/);
  await submitLog(page);
  await textOf(logRow(page, 'East Pit')).toContain('Submitted');
  expect(await deliveredLogs(account)).toMatchObject([{ revision: 2, notes: 'Corrected' }]);
});

test('visiting fields, or changing a log and changing it back, makes no revision', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { logs: [filedLog('2020-01-05', manyEmployees(2))] });
  await openLog(page, 'North Decline');
  await choice(page, 'Night').click();
  await textOf(standing(page)).toMatch(/Draft\s+Revision 2/);
  await choice(page, 'Day').click();
  await textOf(standing(page)).toMatch(/Submitted\s+Revision 1/);

  await field(page, 'Site').click();
  await tab(page, 'Crew').click();
  await button(page, /^Ana Ruiz/).click();
  await field(page, 'Start, Ana Ruiz').click();
  await field(page, 'End, Ana Ruiz').click();
  await button(page, 'Remove Kofi Mensah').click();
  await button(page, 'Undo').click();
  await goBack(page);
  await textOf(logRow(page, 'North Decline')).toContain('Submitted');
  await textOf(logRow(await phone.reopen(), 'North Decline')).toContain('Submitted');
});

test('with storage full, the text stays on screen, and nothing is lost or counted', async ({ phone, account }) => {
  const { page } = phone;
  await writeLog(page, { site: 'East Pit' });
  await button(page, 'Save draft').click();
  await words(page, 'Draft saved').waitFor();

  await setStorageFull(page, true);
  await fillDetails(page, { notes: 'Typed on a full phone' });
  await words(page, 'Your latest changes are not saved').waitFor();
  const sheet = await openSubmitSheet(page);
  await button(sheet, 'Submit').click();
  await textOf(sheet).toMatch(/Not submitted[^]*out of space/);
  await button(sheet, 'Close').click();
  expect(await field(page, 'Notes').inputValue()).toBe('Typed on a full phone');
  await textOf(standing(page)).toContain('Draft');

  await setStorageFull(page, false);
  await words(page, 'Your latest changes are not saved').waitFor({ state: 'hidden' });
  await submitLog(page);
  expect(await deliveredLogs(account)).toMatchObject([{ notes: 'Typed on a full phone' }]);
  await words(page, /\b1 of 10\b/).waitFor();
});

test('deleting asks first, and takes the log off the server', async ({ phone: { page }, account }) => {
  await writeLog(page, { site: 'East Pit' });
  await submitLog(page);
  await textOf(logRow(page, 'East Pit')).toContain('Submitted');
  await openLog(page, 'East Pit');
  await button(page, 'Delete log').click();
  await button(dialog(page, 'Delete this log?'), 'Cancel').click();
  await button(page, 'Delete log').click();
  await button(dialog(page, 'Delete this log?'), 'Delete').click();
  await words(page, NO_LOGS).waitFor();
  await eventually(async () => (await account.call('GET', '/logs')).json().logs).toEqual([]);
});
