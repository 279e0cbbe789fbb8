import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';

import { file, issue, shiftLog } from '../support/reportSamples';
import { startSmtpInbox } from '../support/smtpInbox';
import { startTestServer } from '../support/testServer';

export const OFFICE = 'office@mine.example';

export const photoBytes = () =>
  sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export const emailOf = (log, more = {}) => ({
  id: randomUUID(),
  logId: log.id,
  recipients: [OFFICE],
  subject: 'Daily log – West Portal – 2027-01-05',
  attachFiles: true,
  ...more,
});

/** A server with a real mail server behind it, a clock to move, and a supervisor. All are closed after the test. */
export async function openMailRoom({ env, ...overrides } = {}) {
  const inbox = await startSmtpInbox();
  const clock = { time: Date.parse('2027-01-06T07:00:00Z') };
  const now = () => clock.time;
  const server = await startTestServer({
    env: { ...inbox.env, PUBLIC_URL: 'https://logs.mine.example', ...env },
    now,
    ...overrides,
  });
  onTestFinished(() => Promise.all([server.close(), inbox.close()]));
  const sam = await server.addAccount('sam@mine.example');

  async function submit(log = shiftLog()) {
    expect((await sam.put(log)).statusCode).toBe(200);
    return log;
  }
  /** A log, not yet submitted, whose one violation has these uploaded files. */
  async function withEvidence(...uploads) {
    const attachments = uploads.map(([kind, bytes]) => file(kind, { sizeBytes: bytes.length }));
    const log = shiftLog({ issues: [issue('Guard is off', { attachments })] });
    for (const [place, [, bytes, type]] of uploads.entries())
      await sam.upload(attachments[place].id, log.id, bytes, type);
    return log;
  }
  return {
    inbox,
    clock,
    now,
    server,
    sam,
    submit,
    withEvidence,
    post: (email, account = sam) => account.call('POST', '/email', email),
    follow: (link, headers = {}) => server.app.inject({ url: new URL(link).pathname, headers }),
  };
}

export const refusalIn = (reply) => [reply.statusCode, reply.json().error?.code];
