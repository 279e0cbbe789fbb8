import { expect, test } from 'vitest';

import { shiftLog } from '../support/reportSamples';
import { emailOf, OFFICE, openMailRoom, refusalIn } from './mailRoom';

const MANAGER = 'manager@mine.example';

test('a revision that the server does not hold is refused with the newest that it does, and nothing goes', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = shiftLog({ revision: 2 });
  const missing = async (named) => (await post(emailOf(log, named))).json().error;
  expect(await missing({ revision: 2 })).toMatchObject({ code: 'revision_missing', revision: 0 });

  await submit(log);
  for (const named of [{ revision: 1 }, { revision: 3 }, { revision: 2, submittedAt: '2020-01-01T00:00:00.000Z' }]) {
    expect(await missing(named)).toMatchObject({ code: 'revision_missing', revision: 2 });
  }
  expect(inbox.messages).toEqual([]);
});

test('no revision of a deleted log is sent, and none is kept for having been emailed', async () => {
  const { server, sam, submit, post } = await openMailRoom();
  const log = await submit(shiftLog({ revision: 1 }));
  await post(emailOf(log));
  await sam.call('DELETE', `/logs/${log.id}`);
  expect(refusalIn(await post(emailOf(log, { revision: 1 })))).toEqual([409, 'deleted']);
  expect(await server.context.db.selectFrom('mailed_versions').selectAll().execute()).toEqual([]);
});

test('an email that names a later revision than at its last try is a new message, to everyone', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit(shiftLog({ revision: 1 }));
  const email = emailOf(log, { recipients: [OFFICE, MANAGER], revision: 1 });
  inbox.refuse.recipients = { [MANAGER]: 451 };
  expect((await post(email)).json().error.deferred).toEqual([MANAGER]);
  await submit({ ...log, revision: 2, notes: 'Corrected' });
  inbox.refuse.recipients = {};
  await post({ ...email, revision: 2 });

  const [first, second] = inbox.messages;
  expect(second).toMatchObject({ deliveredTo: [OFFICE, MANAGER], text: expect.stringContaining('Corrected') });
  expect(second.messageId).not.toBe(first.messageId);
});

test('a greylisted recipient whom another email has reached meanwhile gets no second copy', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit();
  const email = emailOf(log, { recipients: [OFFICE, MANAGER], once: true });
  inbox.refuse.recipients = { [MANAGER]: 451 };
  await post(email);
  inbox.refuse.recipients = {};
  await post(emailOf(log, { recipients: [MANAGER] }));
  expect((await post(email)).json().rejected).toEqual([]);
  expect(inbox.messages.map(({ deliveredTo }) => deliveredTo)).toEqual([[OFFICE], [MANAGER]]);
});

test('each recipient gets a revision once, unless asked for again', async () => {
  const { inbox, submit, post } = await openMailRoom();
  const log = await submit(shiftLog({ revision: 1 }));
  const send = async (more) => expect((await post(emailOf(log, { once: true, ...more }))).statusCode).toBe(200);
  await send({ draft: log });
  await send({ once: false });
  await send({ recipients: [OFFICE.toUpperCase()] });
  await send({ recipients: [OFFICE, MANAGER] });
  await send({ once: false, recipients: [MANAGER] });
  await submit({ ...log, revision: 2, notes: 'Corrected' });
  await send({ recipients: [OFFICE, MANAGER] });

  expect(inbox.messages.map(({ deliveredTo }) => deliveredTo)).toEqual([
    [OFFICE],
    [OFFICE],
    [MANAGER],
    [MANAGER],
    [OFFICE, MANAGER],
  ]);
});
