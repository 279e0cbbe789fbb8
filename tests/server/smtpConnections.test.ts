import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { shiftLog } from '../support/reportSamples';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { attachmentNamed, startSmtpInbox } from '../support/smtpInbox';
import { startTestServer } from '../support/testServer';
import { emailOf, OFFICE } from './mailRoom';

const folder = mkdtempSync(join(tmpdir(), 'daily-log-tls-'));
const [keyPath, certPath] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
const request = 'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', [...request.split(' '), '-keyout', keyPath, '-out', certPath], { stdio: 'pipe' });
afterAll(() => rmSync(folder, { recursive: true }));

const CERTIFIED = { key: readFileSync(keyPath), cert: readFileSync(certPath), allowInsecureAuth: false };
const STARTTLS = { ...CERTIFIED, disabledCommands: [] };
const IMPLICIT_TLS = { ...CERTIFIED, secure: true };
const TRUSTING = { NODE_EXTRA_CA_CERTS: certPath };

async function openInbox(options = {}) {
  const inbox = await startSmtpInbox(options);
  onTestFinished(() => inbox.close());
  return inbox;
}

/** The server in a process of its own, holding one submitted log. */
async function serveWith(env) {
  const seeded = await startTestServer();
  const sam = await seeded.addAccount();
  const log = shiftLog();
  await sam.put(log);
  const server = await startServerProcess({ ...seeded.storage.env, ...env });
  onTestFinished(() => server.stop('SIGKILL').then(seeded.close));
  const headers = { ...sam.headers, 'content-type': 'application/json' };
  const send = () => fetch(`${server.url}/email`, { method: 'POST', headers, body: JSON.stringify(emailOf(log)) });
  return { server, send };
}

test.each([
  ['STARTTLS', STARTTLS],
  ['TLS from the start', IMPLICIT_TLS],
])('the server signs in and sends a log over %s', async (_name, options) => {
  const inbox = await openInbox(options);
  const { send } = await serveWith({ ...inbox.env, ...TRUSTING });
  expect((await send()).status).toBe(200);
  expect(inbox.messages).toMatchObject([{ overTls: true, deliveredTo: [OFFICE] }]);
  expect(attachmentNamed(inbox.messages[0], '.pdf').content.toString('latin1', 0, 5)).toBe('%PDF-');
});

test("the server's log gives the mail server's reason for refusing to relay", async () => {
  const inbox = await openInbox();
  inbox.refuse.recipients[OFFICE] = '554 Relay access denied';
  const { server, send } = await serveWith(inbox.env);
  expect((await send()).status).toBe(503);
  expect((await server.stop()).stdout).toContain('554 Relay access denied');
});

test('SIGTERM ends the server while the mail server hangs', async () => {
  const inbox = await openInbox();
  inbox.hold = vi.fn(() => new Promise(() => {}));
  const { server, send } = await serveWith(inbox.env);
  const cutOff = expect(send()).rejects.toThrow();
  await vi.waitFor(() => expect(inbox.hold).toHaveBeenCalled(), { timeout: 60_000 });
  expect((await server.stop('SIGTERM')).status).toBe(0);
  await cutOff;
}, 120_000);

test("the test email arrives, and the command prints the mail server's answer", async () => {
  const inbox = await openInbox(STARTTLS);
  const env = { ...inbox.env, ...TRUSTING, SMTP_URL: `${inbox.env.SMTP_URL}?requireTLS=true` };
  const { status, stdout } = await runCommand(['mail', 'test', OFFICE], env);
  expect([status, stdout]).toEqual([0, expect.stringMatching(/The mail server answered: 250 /)]);
  expect(inbox.messages).toMatchObject([{ overTls: true, text: expect.stringContaining(env.PUBLIC_URL) }]);
});

test.each([
  ['an untrusted STARTTLS certificate', STARTTLS, (url) => url, /self.signed certificate/],
  ['an untrusted TLS certificate', IMPLICIT_TLS, (url) => url, /self.signed certificate/],
  ['no STARTTLS where it is required', {}, (url) => `${url}?requireTLS=true`, /STARTTLS/],
  ['a wrong password', {}, (url) => url.replace('secret', 'hunter2'), /535 Wrong password/],
  ['no SMTP_URL', {}, () => '', /SMTP_URL is not set/],
])('with %s nothing is sent, and the command says why', async (_fault, options, changed, reason) => {
  const inbox = await openInbox(options);
  const env = { ...inbox.env, SMTP_URL: changed(inbox.env.SMTP_URL) };
  const { status, stderr } = await runCommand(['mail', 'test', OFFICE], env);
  expect([status, stderr, inbox.messages]).toEqual([1, expect.stringMatching(reason), []]);
  expect(stderr).not.toMatch(/secret|hunter2/);
});
