import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';

import type { Phone } from '../support/phone';
import { button, tab } from '../support/screens';
import { writeStorage } from '../support/seed';

/** A Wednesday morning, far from the end of a day, week or month. */
export const NOW = '2027-01-06T09:00:00Z';

export async function openFromMore(page: Page, screen: 'Outbox' | 'Plans' | 'Settings') {
  await tab(page, 'More').click();
  await button(page, new RegExp(`^${screen},`)).click();
  await page.getByRole('heading', { name: screen, exact: true }).waitFor();
}

/** As if so many logs had been submitted in the month of NOW. It starts the app again. */
export async function spendSubmissions(phone: Phone, userId: string, count: number) {
  const itemIds = Array.from({ length: count }, () => randomUUID());
  await writeStorage(phone, [[`account/${userId}/usage/${NOW.slice(0, 7)}`, JSON.stringify(itemIds)]]);
  return phone.reopen();
}

export async function userOnServer(account) {
  return (await account.call('GET', '/me')).json();
}
