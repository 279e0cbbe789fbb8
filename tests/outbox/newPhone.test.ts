import { expect, test } from 'vitest';

import { jsonReply } from '../../sim/backend';
import { submittedContent } from '../../src/rules/form/formReview';
import { isWrite, MINUTE, PHOTO, SECOND, startRig } from './rig';

const isPull = ({ method, path }) => method === 'GET' && path.startsWith('/logs?');
const notesOf = (phone) => phone.account.pullNotes.state.getState();

/** Changes what the server holds, as a newer version of it and of the app would have written it. */
async function rewrite({ context: { db } }, logId, change) {
  const { content } = await db.selectFrom('revisions').select('content').where('log_id', '=', logId).executeTakeFirst();
  const log = JSON.parse(content);
  change(log);
  await db
    .updateTable('revisions')
    .set({ content: JSON.stringify(log) })
    .where('log_id', '=', logId)
    .execute();
}

/** The same phone after the app was removed and installed again. */
async function reinstall({ phone, owner }, prepare = () => {}) {
  phone.kill();
  phone.flash.values.clear();
  await phone.restart();
  prepare();
  await phone.run(phone.signIn(owner));
}

test('a first pull that is dropped stays due through a restart, and is tried again after 30 s', async () => {
  const rig = await startRig();
  const { phone, clock } = rig;
  const logId = await phone.file();
  await phone.sync();
  await reinstall(rig, () => phone.strike(isPull, { kind: 'lose_reply' }, 2));
  await clock.advance(5 * SECOND);
  await phone.restart();
  await clock.advance(5 * SECOND);
  expect([notesOf(phone).firstPullDue, phone.status(logId)]).toEqual([true, undefined]);

  await clock.advance(30 * SECOND);
  expect([notesOf(phone).firstPullDue, phone.status(logId)]).toEqual([false, 'submitted']);
});

test("a new phone starts from the account's count, with deleted logs and its own first Submit counted once", async () => {
  const rig = await startRig();
  const { phone, clock } = rig;
  const [deleted, corrected] = [await phone.file(), await phone.file()];
  await phone.sync();
  await phone.edit(corrected, { notes: 'Corrected' });
  await phone.submit(corrected);
  await phone.run(phone.account.logs.remove(deleted));
  await phone.sync();

  await reinstall(rig, () => phone.strike(({ path }) => path === '/me', { kind: 'lose_reply' }));
  await phone.file();
  await clock.advance(6 * MINUTE);
  await phone.restart();
  await phone.sync();
  expect(phone.counted()).toBe(4);
});

test('a log that this version cannot read is counted and passed over, and comes once it can be read', async () => {
  const { phone, server, addPhone } = await startRig();
  const [odd, plain] = [await phone.file(), await phone.file()];
  await phone.sync();
  await rewrite(server, odd, (log) => (log.shift = 'twilight'));

  const fresh = await addPhone();
  expect([fresh.status(odd), fresh.status(plain), fresh.banner()]).toEqual([undefined, 'submitted', undefined]);
  expect(notesOf(fresh)).toMatchObject({ firstPullDue: false, unreadable: [odd] });

  await rewrite(server, odd, (log) => (log.shift = 'night'));
  await fresh.restart();
  await fresh.sync();
  expect([fresh.status(odd), notesOf(fresh).unreadable]).toEqual(['submitted', []]);
});

test('fields from a newer version go back with a correction, at every depth and through a restart', async () => {
  const { phone, server, addPhone } = await startRig();
  const logId = await phone.file([PHOTO]);
  await phone.sync();
  await rewrite(server, logId, (log) => {
    log.gasReadings = [{ gas: 'CO', ppm: 12 }];
    log.crew[1].ticket = 'B-7';
    log.issues[0].attachments[0].caption = 'From the left';
  });

  const fresh = await addPhone();
  await fresh.edit(logId, { notes: 'Corrected', crew: (await fresh.form(logId)).crew.slice(1) });
  await fresh.restart();
  await fresh.submit(logId);
  await fresh.sync();
  const sent = JSON.parse(fresh.sent(isWrite)[0].request.body);
  expect(sent).toMatchObject({
    notes: 'Corrected',
    gasReadings: [{ gas: 'CO', ppm: 12 }],
    crew: [{ ticket: 'B-7' }],
    issues: [{ attachments: [{ caption: 'From the left' }] }],
  });
  expect([sent.crew[0].hours, sent.issues[0].attachments[0].remoteKey]).toEqual([undefined, undefined]);
});

test('a conflict with a log that this version cannot read fails the item instead of retrying for ever', async () => {
  const { phone, clock } = await startRig();
  const error = { code: 'revision_conflict', message: 'Changed elsewhere.', current: { shift: 'twilight' } };
  phone.strike(isWrite, { kind: 'answer', reply: jsonReply(409, { error }) });
  const logId = await phone.file();
  await clock.advance(SECOND);
  expect(phone.summary(logId)).toMatchObject({ status: 'failed', lastError: 'Changed elsewhere.' });
});

test("a submitted form is read as it was stored, even where it breaks today's rules", async () => {
  const { phone } = await startRig();
  const form = await phone.form(await phone.draft());
  form.crew[0] = { ...form.crew[0], start: '04:00', end: '22:00' };
  form.minerals[0] = { ...form.minerals[0], mineral: 'x'.repeat(70), carried: true };
  const content = submittedContent(form);
  expect([content.crew[0].end, content.minerals[0].mineral.length]).toEqual(['22:00', 70]);
  expect(content.minerals[0]).not.toHaveProperty('carried');
});
