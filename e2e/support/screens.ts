import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';

// What a user does on the screens. Each step waits for its result.

type Scope = Page | Locator;
export type Times = { start: string; end: string; breakMinutes?: string };

export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string | RegExp) => scope.getByRole('textbox', { name, exact: true });
export const choice = (scope: Scope, name: string) => scope.getByRole('radio', { name, exact: true });
export const dialog = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name, exact: true });
export const group = (scope: Scope, name: string | RegExp) => scope.getByRole('group', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
/** Text that is on show, and not on a screen further down the stack. */
export const words = (scope: Scope, text: string | RegExp) => scope.getByText(text).filter({ visible: true });

/** A log's row on the Logs list. */
export const logRow = (page: Page, site: string) => page.getByRole('button').filter({ hasText: site });
/** Status and revision in the editor's header. */
export const standing = (page: Page) => group(page, 'Status of this log');

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
  await button(page, 'New log').waitFor();
}

export async function goBack(page: Page) {
  await button(page, 'Back').click();
}

/** Fills in the employee sheet, which must be open. */
export async function saveEmployee(page: Page, name: string, role?: string) {
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Name').fill(name);
  if (role) await field(sheet, /^Role/).fill(role);
  await button(sheet, /^(Save|Add)/).click();
  await sheet.waitFor({ state: 'hidden' });
}

/** From any tab, and back to Logs. */
export async function addEmployee(page: Page, name: string, role?: string) {
  await tab(page, 'Roster').click();
  await button(page, /^Add .*employee$/)
    .first()
    .click();
  await saveEmployee(page, name, role);
  await tab(page, 'Logs').click();
}

export async function openLog(page: Page, site: string) {
  await logRow(page, site).first().click();
  await standing(page).waitFor();
}

type Details = { site?: string; shift?: 'Day' | 'Night' | 'Other'; date?: string; notes?: string };

export async function fillDetails(page: Page, { site, shift, date, notes }: Details) {
  await tab(page, 'Details').click();
  if (date) await page.getByLabel('Date', { exact: true }).fill(date);
  if (shift) await choice(page, shift).click();
  if (site) await field(page, 'Site').fill(site);
  if (notes) await field(page, 'Notes').fill(notes);
}

export async function newLog(page: Page, details: Details = {}) {
  await button(page, 'New log').click();
  await fillDetails(page, details);
}

/** Types a person's times, or those of "everyone" in the sheet that sets them all. */
export async function fillTimes(scope: Scope, name: string, { start, end, breakMinutes }: Times) {
  await field(scope, `Start, ${name}`).fill(start);
  await field(scope, `End, ${name}`).fill(end);
  if (breakMinutes) await field(scope, `Break in minutes, ${name}`).fill(breakMinutes);
}

export async function pickCrew(page: Page, names: string[] | 'all') {
  await tab(page, 'Crew').click();
  await button(page, 'Add from roster').click();
  if (names === 'all') await button(page, 'Select all').click();
  else for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, /^Add \d+ pe/).click();
  await standing(page).waitFor();
}

export async function setTimesForAll(page: Page, times: Times) {
  await button(page, 'Set times for all').click();
  await fillTimes(page, 'everyone', times);
  await button(page, /^Set for/).click();
}

/** The first crew of a log, from people who are on the roster. */
export async function addCrew(page: Page, names: string[] | 'all', times: Times) {
  await pickCrew(page, names);
  if (names !== 'all' && names.length === 1) await fillTimes(page, names[0], times);
  else await setTimesForAll(page, times);
}

/** Taps a button that adds a row, and gives that row once the cursor is in it. */
async function addedRow(page: Page, kind: 'Mineral' | 'Issue', add: () => Promise<unknown>) {
  await add();
  const row = group(page, new RegExp(`^${kind} \\d+$`)).filter({ has: page.locator('input:focus, textarea:focus') });
  return group(page, (await row.getAttribute('aria-label'))!);
}

export async function addMineral(page: Page, mineral: string, quantity: string, unit?: string) {
  await tab(page, 'Minerals').click();
  const card = await addedRow(page, 'Mineral', () => button(page, 'Add mineral').click());
  await field(card, 'Mineral').fill(mineral);
  await field(card, /^Quantity/).fill(quantity);
  if (unit) await choice(card, unit).click();
  return card;
}

export async function addIssue(page: Page, title: string, type = 'Safety violation') {
  await tab(page, 'Issues').click();
  const card = await addedRow(page, 'Issue', () => button(page, 'Add issue').click());
  await field(card, 'Title').fill(title);
  await choice(card, type).click();
  return card;
}

/** A real JPEG of noise, different each time. */
function samplePhoto(width = 640, height = 480): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}

/** Taps a control that opens the camera or the library, and answers with a photo. */
export async function takePhoto(page: Page, control: Locator, photo?: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo ?? (await samplePhoto()) });
}

export async function attachPhoto(page: Page, issue: Locator, photo?: Buffer) {
  const photos = button(issue, /^View Photo/);
  const before = await photos.count();
  await takePhoto(page, button(issue, 'Photo'), photo);
  await photos.nth(before).waitFor();
}

export async function attachAudio(page: Page, issue: Locator, seconds = 1) {
  await button(issue, 'Audio').click();
  const recorder = dialog(page, 'Record audio');
  await button(recorder, 'Record').click();
  const timer = await recorder.getByRole('timer').elementHandle();
  await page.waitForFunction(
    ([shown, least]) => Number(/:(\d\d)/.exec(shown.textContent)?.[1]) >= least,
    [timer, seconds],
  );
  await button(recorder, 'Stop').click();
  await button(recorder, 'Done').click();
}

export async function openSubmitSheet(page: Page) {
  await button(page, 'Submit').click();
  return dialog(page, 'Submit this log');
}

/** Both taps, standing by the date if the clock says that the shift has not begun. It ends on the Logs list, or on Plans when the month's submissions are used up. */
export async function submitLog(page: Page) {
  const sheet = await openSubmitSheet(page);
  await sheet.waitFor();
  if ((await words(sheet, /has not begun/).count()) > 0) await button(sheet, /^(No, today|Keep this date)$/).click();
  await button(sheet, 'Submit').click();
  await standing(page).waitFor({ state: 'hidden' });
}

/** From the Logs list, the least log that can be submitted. It stays open. */
export async function writeLog(page: Page, details: Details & { site: string }) {
  await newLog(page, details);
  await addMineral(page, 'Copper ore', '412.5');
}

export async function emailLog(page: Page, recipients: string) {
  await button(page, 'Email').click();
  const sheet = dialog(page, 'Email this log');
  await field(sheet, 'Recipients').fill(recipients);
  await button(sheet, 'Send email').click();
  await sheet.waitFor({ state: 'hidden' });
}
