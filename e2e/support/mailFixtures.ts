import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { startSmtpInbox } from '../../tests/support/smtpInbox';
import { test as base } from './fixtures';

/** Emailed links are made from the settings, so the server's port must be known before it starts. */
async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The usual fixtures, with the server's mail going to a real SMTP server, `inbox`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  inbox: async ({}, provide) => {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },
  serverEnv: async ({ inbox }, provide) => {
    const port = await freePort();
    await provide({ ...inbox.env, PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` });
  },
});
