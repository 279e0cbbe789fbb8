import { startSmtpInbox } from '../../tests/support/smtpInbox';
import { test as base } from './fixtures';

/** The usual fixtures, with the server's mail going to a real SMTP server, `inbox`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  inbox: async ({}, provide) => {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },
  serverEnv: ({ inbox }, provide) => provide(inbox.env),
});
