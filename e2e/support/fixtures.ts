import type { Browser, Locator } from 'playwright-core';
import { test as base, expect } from 'vitest';

import { startTestServer, type TestAccount, type TestServer } from '../../tests/support/testServer';
import { launchBrowser, openPhone, PATIENCE_MS, webDir, type Phone, type PhoneOptions } from './phone';
import { signIn } from './screens';

type NewPhoneOptions = PhoneOptions & {
  /** Another address than the test server's, such as a proxy in front of it. */
  url?: string;
  /** Who signs in: the test's account unless given, and nobody if null. */
  account?: { email: string; password: string } | null;
  media?: 'denied';
};

type Fixtures = {
  browser: Browser;
  /** Settings for the server. Override with `test.extend({ serverEnv: … })`. */
  serverEnv: Record<string, string>;
  server: TestServer & { url: string };
  account: TestAccount;
  newPhone: (options?: NewPhoneOptions) => Promise<Phone>;
  /** Signed in, on the Logs list. */
  phone: Phone;
};

/** Each test gets its own real server, account and phones, and fails if the app throws. */
export const test = base.extend<Fixtures>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  serverEnv: {},
  server: async ({ serverEnv }, provide) => {
    const server = await startTestServer({ env: { WEB_DIR: webDir, ...serverEnv } });
    await provide({ ...server, url: await server.listen() });
    await server.close();
  },
  account: async ({ server }, provide) => provide(await server.addAccount('supervisor@mine.example')),
  newPhone: async ({ browser, server, account: ownAccount, task }, provide) => {
    const phones: Phone[] = [];
    let denying: Browser | undefined;
    await provide(async ({ url = server.url, account = ownAccount, media, ...options } = {}) => {
      const phone = await openPhone(media ? (denying ??= await launchBrowser(media)) : browser, url, options);
      phones.push(phone);
      if (account) await signIn(phone.page, account);
      return phone;
    });

    const folder = task.result?.state === 'fail' && process.env.SCREENSHOT_DIR;
    for (const [number, phone] of phones.entries()) {
      if (folder) await phone.page.screenshot({ path: `${folder}/failed-${task.id}-${number}.png` });
      await phone.close();
    }
    await denying?.close();
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

/** `expect` that keeps reading until the assertion holds: `await eventually(() => row.count()).toBe(1)`. */
export function eventually<Value>(read: () => Value | Promise<Value>) {
  return expect.poll(read, { timeout: PATIENCE_MS, interval: 50 });
}

/** `await textOf(row).toContain('Queued')`. */
export function textOf(locator: Locator) {
  return eventually(() => locator.innerText());
}
