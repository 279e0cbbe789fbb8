import { expect, test } from 'vitest';

import { judgeRecipient } from '../../server/mail/smtpReplies';
import { shiftLog } from '../support/reportSamples';
import { emailOf, OFFICE, openMailRoom, refusalIn } from './mailRoom';

const HOUR = 3_600_000;
const MANAGER = 'manager@mine.example';
const BOTH = { recipients: [OFFICE, MANAGER] };
const WAITING = [503, 'unavailable'];

const deliveries = (inbox) => inbox.messages.map(({ deliveredTo }) => deliveredTo);

test.each([
  ['rejected', '550 No such user'],
  ['rejected', '550 5.1.1 <a@b.example>: Recipient address rejected: User unknown in relay recipient table'],
  ['rejected', '550 5.4.1 Recipient address rejected: Access denied'],
  ['rejected', '550 <relay-room@mine.example> is unknown'],
  ['rejected', '551 User not local'],
  ['rejected', '553 Mailbox name not allowed'],
  ['rejected', '501 5.1.3 Bad recipient address syntax'],
  ['rejected', '552 5.2.2 Mailbox full'],
  ['deferred', '450 4.2.0 Greylisted, sender please try later'],
  ['deferred', '451 Local error'],
  ['overflow', '452 4.5.3 Too many recipients'],
  ['overflow', '552 Too many recipients'],
  ['overflow', '550 5.5.3 Too many recipients'],
  ['blocked', '421 4.3.2 Shutting down'],
  ['blocked', '503 Bad sequence of commands'],
  ['blocked', '530 5.7.0 Must issue a STARTTLS command first'],
  ['blocked', '550 relay not permitted'],
  ['blocked', '550 5.1.0 <logs@mine.example>: Sender address rejected: User unknown'],
  ['blocked', '553 Sender rejected'],
  ['blocked', '554 5.7.1 <a@b.example>: Relay access denied'],
  ['blocked', '554 5.7.1 <unknown[192.0.2.1]>: Client host rejected: Access denied'],
])('a recipient is %s by "%s"', (verdict, response) => {
  expect(judgeRecipient({ response, responseCode: parseInt(response) })).toBe(verdict);
});

test.each(['554 Relay access denied', '553 Sender rejected'])(
  'after "%s" the email waits for the operator, however long',
  async (reply) => {
    const { inbox, clock, submit, post } = await openMailRoom();
    const email = emailOf(await submit(), BOTH);
    inbox.refuse.recipients = { [OFFICE]: reply, [MANAGER]: reply };
    expect(refusalIn(await post(email))).toEqual(WAITING);

    delete inbox.refuse.recipients[OFFICE];
    await post(email);
    clock.time += 48 * HOUR;
    expect(refusalIn(await post(email))).toEqual(WAITING);

    inbox.refuse.recipients = {};
    expect((await post(email)).json().rejected).toEqual([]);
    expect(deliveries(inbox)).toEqual([[OFFICE], [MANAGER]]);
  },
);

test.each([452, 552])('recipients past a limit that is told with %i get it at once, and once', async (code) => {
  const { inbox, submit, post } = await openMailRoom();
  Object.assign(inbox, { mostRecipients: 2, tooMany: `${code} Too many recipients` });
  const recipients = [...'abcde'].map((name) => `${name}@mine.example`);
  expect((await post(emailOf(await submit(), { recipients }))).json().rejected).toEqual([]);
  expect(deliveries(inbox).flat()).toEqual(recipients);
});

test.each([
  ['sender', { sender: '421 Shutting down' }],
  ['recipient', { recipients: { [MANAGER]: '421 Shutting down' } }],
  ['message', { recipients: {}, message: '421 Shutting down' }],
])('a 421 to the %s, long after greylisting, is no rejection', async (_step, refusals) => {
  const { inbox, clock, submit, post } = await openMailRoom();
  const email = emailOf(await submit(), BOTH);
  const healthy = inbox.refuse;
  inbox.refuse = { ...healthy, recipients: { [MANAGER]: '450 Greylisted' } };
  await post(email);
  clock.time += 2 * HOUR;
  inbox.refuse = { ...healthy, ...refusals };
  for (let tries = 0; tries < 3; tries++) expect(refusalIn(await post(email))).toEqual(WAITING);

  inbox.refuse = healthy;
  expect((await post(email)).json()).toEqual({ id: email.id, delivery: 'smtp', rejected: [] });
  expect(deliveries(inbox)).toEqual([[OFFICE], [MANAGER]]);
});

test('a mail server that hangs up after every message gets two copies, and the phone is told', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const email = emailOf(await submit());
  inbox.hangsUp = true;
  expect(refusalIn(await post(email))).toEqual(WAITING);
  for (let tries = 0; tries < 3; tries++) expect((await post(email)).json().unconfirmed).toEqual([OFFICE]);
  expect(inbox.messages).toMatchObject([{}, { messageId: inbox.messages[0].messageId }]);
});

test('a message whose confirmation was lost once is confirmed by its repeat', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const email = emailOf(await submit());
  inbox.hangsUp = true;
  await post(email);
  inbox.hangsUp = false;
  expect((await post(email)).json()).toEqual({ id: email.id, delivery: 'smtp', rejected: [] });
});

test.each([
  ['names it', { revision: 1 }],
  ['names none', {}],
])('a greylisted recipient gets the same revision as the others when the request %s', async (_how, named) => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit(shiftLog({ revision: 1, site: 'First Pit' }));
  const email = emailOf(log, { ...BOTH, ...named });
  inbox.refuse.recipients = { [MANAGER]: 451 };
  await post(email);
  await submit({ ...log, revision: 2, site: 'Second Pit' });
  inbox.refuse.recipients = {};
  await post(email);

  const [first, second] = inbox.messages;
  expect(second).toMatchObject({ messageId: first.messageId, subject: first.subject, deliveredTo: [MANAGER] });
  expect(second.text).toContain('First Pit');
  expect(second.text).not.toContain('Second Pit');
});
