import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';

import type { TestAccount, TestServer } from '../../tests/support/testServer';
import { startFaultProxy, type Call } from '../support/faultProxy';
import { textOf } from '../support/fixtures';
import { test as base } from '../support/mailFixtures';
import * as screens from '../support/screens';

/** `phone` reaches the server through `proxy`. */
export const test = base.extend({
  proxy: async ({ server }, provide) => {
    const proxy = await startFaultProxy(server.url);
    await provide(proxy);
    await proxy.close();
  },
  phone: async ({ newPhone, proxy }, provide) => provide(await newPhone({ url: proxy.url })),
});

export const OFFICE = 'office@mine.example';

export const isUpload = ({ method, path }: Call) => method === 'POST' && path === '/media';
export const isLogWrite = ({ method }: Call) => method === 'PUT';

export const logsOnServer = async (account: TestAccount) => (await account.call('GET', '/logs')).json().logs;

/** Every file in the server's data folder apart from its database, whole or not. */
export function filesOnServer({ storage }: TestServer) {
  return readdirSync(storage.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.includes('.sqlite'))
    .map((entry) => join(entry.parentPath, entry.name));
}

/** From the Logs list and back to it. */
export async function fileLog(page: Page, site: string, { photos = 0, notes = '' } = {}) {
  await screens.writeLog(page, { site, notes, date: '2027-01-05', shift: 'Day' });
  if (photos > 0) {
    const issue = await screens.addIssue(page, 'Guard missing');
    for (let taken = 0; taken < photos; taken++) await screens.attachPhoto(page, issue);
  }
  await screens.submitLog(page);
}

export async function emailOffice(page: Page, site: string) {
  await screens.openLog(page, site);
  await screens.emailLog(page, OFFICE);
  await screens.goBack(page);
}

export const statusOf = (page: Page, site: string) => textOf(screens.logRow(page, site));
export const outboxItem = (page: Page, kind: 'Log' | 'Email' | 'Deletion', site: string) =>
  screens.group(page, new RegExp(`^${kind}, ${site},`));
export const outboxEmptied = (page: Page) => screens.words(page, 'Nothing is waiting').waitFor();
