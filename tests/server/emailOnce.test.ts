import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApp } from '../../server/app';
import { CLAIM_MS } from '../../server/mail/emailRecord';
import { shiftLog } from '../support/reportSamples';
import { callsOf } from '../support/testServer';
import { emailOf, OFFICE, openMailRoom, refusalIn } from './mailRoom';

const MINUTE = 60_000;
const MANAGER = 'manager@mine.example';
const PATIENTLY = { timeout: 30_000 };

async function secondServer({ server, sam, now }, overrides = {}) {
  const app = await createApp(server.settings, { now, ...overrides });
  onTestFinished(() => app.close());
  return callsOf(app, sam.token);
}

/** A step that waits until it is let go. */
function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  const wait = vi.fn(() => opened);
  return { wait, open, reached: () => vi.waitFor(() => expect(wait).toHaveBeenCalled(), PATIENTLY) };
}

test('repeats at once, at two servers, and after the log is deleted make one email and one reply', async () => {
  const room = await openMailRoom();
  const log = await room.submit();
  const email = emailOf(log);
  const second = await secondServer(room);

  const replies = await Promise.all([room.sam, second, room.sam, second].map((at) => room.post(email, at)));
  await room.sam.call('DELETE', `/logs/${log.id}`);
  replies.push(await room.post(email, second));
  for (const reply of replies) expect(reply.json()).toEqual({ id: email.id, delivery: 'smtp', rejected: [] });
  expect(room.inbox.messages).toHaveLength(1);
});

test('a phone that hangs up on a slow mail server and repeats gets the one email', async () => {
  const { inbox, clock, server, sam, submit, post } = await openMailRoom();
  const email = emailOf(await submit());
  const slow = gate();
  inbox.hold = slow.wait;

  const hangUp = new AbortController();
  const first = fetch(`${await server.listen()}/email`, {
    method: 'POST',
    headers: { ...sam.headers, 'content-type': 'application/json' },
    body: JSON.stringify(email),
    signal: hangUp.signal,
  });
  await slow.reached();
  hangUp.abort();
  await expect(first).rejects.toThrow('aborted');
  clock.time += 2 * MINUTE;
  const repeat = post(email);
  await sam.call('GET', '/me');
  slow.open();

  expect((await repeat).statusCode).toBe(200);
  expect(inbox.messages).toHaveLength(1);
});

test('a server that is still sending keeps its claim fresh', async () => {
  const { inbox, clock, server, submit, post } = await openMailRoom();
  const slow = gate();
  inbox.hold = slow.wait;
  const reply = post(emailOf(await submit()));
  await slow.reached();

  clock.time += MINUTE;
  const claims = () => server.context.db.selectFrom('emails').select('claimed_at').execute();
  await expect.poll(claims, PATIENTLY).toEqual([{ claimed_at: clock.time }]);
  slow.open();
  expect((await reply).statusCode).toBe(200);
});

test("a dead server's email is taken over, with the same Message-ID", async () => {
  const room = await openMailRoom();
  const email = emailOf(await room.submit());
  const dead = gate();
  const diedAt = room.clock.time;
  const dying = await secondServer(room, { now: () => diedAt, mailer: { delivery: 'smtp', send: dead.wait } });
  const lost = room.post(email, dying);
  await dead.reached();

  room.clock.time += CLAIM_MS;
  expect((await room.post(email)).statusCode).toBe(200);
  expect(room.inbox.messages).toMatchObject([{ messageId: dead.wait.mock.calls[0][0].messageId }]);
  dead.open({});
  await lost;
});

test('a database that fails just after the mail has gone does not make it go twice', async () => {
  const { inbox, server, submit, post } = await openMailRoom();
  const email = emailOf(await submit());
  inbox.hold = () => sql`alter table emails rename to away`.execute(server.context.db);
  expect(refusalIn(await post(email))).toEqual([503, 'unavailable']);

  await sql`alter table away rename to emails`.execute(server.context.db);
  expect((await post(email)).statusCode).toBe(200);
  expect((await post(email)).statusCode).toBe(200);
  expect(inbox.messages).toHaveLength(1);
});

test.each([
  ['refuses our password', { signIn: 535 }],
  ['refuses our sender', { sender: 553 }],
  ['wants a sign-in', { recipients: { [OFFICE]: 530, [MANAGER]: 530 } }],
  ['puts off one recipient and rejects the other', { recipients: { [OFFICE]: 451, [MANAGER]: 550 } }],
  ['has no room for now', { message: 452 }],
])('while the mail server %s the email waits, then arrives once', async (_fault, refusals) => {
  const { inbox, submit, post } = await openMailRoom();
  const email = emailOf(await submit(), { recipients: [OFFICE, MANAGER] });
  const healthy = inbox.refuse;
  inbox.refuse = { ...healthy, ...refusals };
  expect(refusalIn(await post(email))).toEqual([503, 'unavailable']);

  inbox.refuse = healthy;
  expect((await post(email)).json().rejected).toEqual([]);
  expect(inbox.messages).toMatchObject([{ deliveredTo: [OFFICE, MANAGER] }]);
});

test('a mail server that is down is a 503 that gives away no password', async () => {
  const { inbox, submit, post } = await openMailRoom();
  await inbox.close();
  const reply = await post(emailOf(await submit()));
  expect(refusalIn(reply)).toEqual([503, 'unavailable']);
  expect(reply.body).not.toContain('secret');
});

test('a rejected recipient is named, at every repeat, and the others get it', async () => {
  const { inbox, submit, post } = await openMailRoom();
  inbox.refuse.recipients[MANAGER] = 550;
  const email = emailOf(await submit(), { recipients: [OFFICE, MANAGER, MANAGER] });
  expect((await post(email)).json().rejected).toEqual([MANAGER]);
  expect((await post(email)).json().rejected).toEqual([MANAGER]);
  expect(inbox.messages).toMatchObject([{ deliveredTo: [OFFICE] }]);
});

test.each([
  [{ recipients: { [OFFICE]: 550 } }, `The mail server rejected ${OFFICE}`],
  [{ message: 552 }, 'The mail server refused this message: 552'],
])('a refusal for good is a 422, and Retry tries afresh', async (refusals, reason) => {
  const { inbox, submit, post } = await openMailRoom();
  const email = emailOf(await submit());
  const healthy = inbox.refuse;
  inbox.refuse = { ...healthy, ...refusals };
  const reply = await post(email);
  expect(refusalIn(reply)).toEqual([422, 'invalid']);
  expect(reply.json().error.message).toContain(reason);

  inbox.refuse = healthy;
  expect((await post(email)).statusCode).toBe(200);
});

test('a recipient who is put off gets it at the next try, and nobody gets it twice', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const email = emailOf(await submit(), { recipients: [OFFICE, MANAGER] });
  inbox.refuse.recipients = { [MANAGER]: 451 };
  expect(refusalIn(await post(email))).toEqual([503, 'unavailable']);

  inbox.refuse.recipients = {};
  expect((await post(email)).json().rejected).toEqual([]);
  expect(inbox.messages.map(({ deliveredTo }) => deliveredTo)).toEqual([[OFFICE], [MANAGER]]);
});

test('one full mailbox does not hold up the outbox for good', async () => {
  const { inbox, clock, submit, post } = await openMailRoom();
  const email = emailOf(await submit(), { recipients: [OFFICE, MANAGER] });
  inbox.refuse.recipients = { [MANAGER]: 452 };
  await post(email);
  clock.time += 59 * MINUTE;
  expect(refusalIn(await post(email))).toEqual([503, 'unavailable']);
  clock.time += MINUTE;
  expect((await post(email)).json().rejected).toEqual([MANAGER]);
  expect(inbox.messages).toHaveLength(1);
});

test('an account sends 200 emails an hour; repeats, retries and other accounts do not count', async () => {
  const send = vi.fn(async () => ({})).mockRejectedValueOnce(new Error('Down'));
  const { clock, server, submit, post } = await openMailRoom({ mailer: { delivery: 'smtp', send } });
  const log = await submit(shiftLog({ minerals: [], issues: [] }));
  const emails = Array.from({ length: 201 }, () => emailOf(log, { attachFiles: false }));
  expect((await post(emails[0])).statusCode).toBe(503);
  for (const email of [emails[0], ...emails.slice(0, 200)]) expect((await post(email)).statusCode).toBe(200);

  clock.time += 20 * MINUTE;
  const refused = await post(emails[200]);
  expect([...refusalIn(refused), refused.headers['retry-after']]).toEqual([429, 'rate_limited', '2400']);
  expect((await post(emails[7])).statusCode).toBe(200);
  expect((await post(emailOf(log, { draft: log }), await server.addAccount())).statusCode).toBe(200);
  clock.time += 40 * MINUTE;
  expect((await post(emails[200])).statusCode).toBe(200);
}, 180_000);
