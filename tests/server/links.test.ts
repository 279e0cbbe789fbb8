import { expect, test } from 'vitest';

import { sweep } from '../../server/services/sweep';
import { linksIn } from '../support/smtpInbox';
import { emailOf, openMailRoom } from './mailRoom';

const DAY = 86_400_000;
const CLIP = ['video', '0123456789', 'video/mp4'];

async function emailedLink(upload = CLIP) {
  const room = await openMailRoom();
  const log = await room.submit(await room.withEvidence(upload));
  await room.sam.call('POST', '/email', emailOf(log), { host: 'evil.example', 'x-forwarded-host': 'evil.example' });
  return { ...room, log, link: linksIn(room.inbox.messages[0])[0] };
}

function expectGonePage(reply) {
  expect([reply.statusCode, reply.headers['content-type']]).toEqual([410, 'text/html; charset=utf-8']);
  expect(reply.body).toContain('This link has expired');
}

test('a link under PUBLIC_URL gives the file, or part of it, with no sign-in', async () => {
  const { link, follow } = await emailedLink();
  expect(link).toMatch(/^https:\/\/logs\.mine\.example\/links\/[\w-]{32}$/);
  expect(await follow(link)).toMatchObject({ body: '0123456789', headers: { 'content-type': 'video/mp4' } });
  expect(await follow(link, { range: 'bytes=2-4' })).toMatchObject({ statusCode: 206, body: '234' });
});

test('a link lasts 7 days from its own sending', async () => {
  const { link, log, clock, inbox, server, post, follow } = await emailedLink();
  clock.time += 7 * DAY - 1;
  expect((await follow(link)).statusCode).toBe(200);
  await post(emailOf(log));

  clock.time += 1;
  expectGonePage(await follow(link));
  clock.time += DAY;
  await sweep(server.context);
  expectGonePage(await follow(link));
  expect((await follow(linksIn(inbox.messages[1])[0])).statusCode).toBe(200);
});

test("a link ends with its log, and not with another account's log of that id", async () => {
  const { link, log, sam, server, follow } = await emailedLink();
  await (await server.addAccount()).call('DELETE', `/logs/${log.id}`);
  expect((await follow(link)).statusCode).toBe(200);

  await sam.call('DELETE', `/logs/${log.id}`);
  await sam.upload(log.issues[0].attachments[0].id, log.id, CLIP[1], CLIP[2]);
  expectGonePage(await follow(link));
});

test("a link never gives another account's file of the same id", async () => {
  const { link, log, server, follow } = await emailedLink();
  await (await server.addAccount()).upload(log.issues[0].attachments[0].id, log.id, 'other file');
  expect((await follow(link)).body).toBe('0123456789');
});

test("the sweep spares a draft's file for as long as its link lasts", async () => {
  const { clock, inbox, server, withEvidence, post, follow } = await openMailRoom();
  const draft = await withEvidence(CLIP);
  clock.time += 29 * DAY;
  await post(emailOf(draft, { draft }));
  clock.time += 6 * DAY;
  await sweep(server.context);
  expect((await follow(linksIn(inbox.messages[0])[0])).body).toBe('0123456789');
});

test('the database holds no token, and a changed or cut one opens nothing', async () => {
  const { link, server, follow } = await emailedLink();
  const rows = await server.context.db.selectFrom('links').selectAll().execute();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(link.slice(-32));

  expectGonePage(await follow(link.slice(0, -1) + (link.endsWith('a') ? 'b' : 'a')));
  expect(await follow(link.slice(0, -5))).toMatchObject({ statusCode: 404, body: expect.stringContaining('complete') });
});

test('a linked upload is never served as a page', async () => {
  const { link, follow } = await emailedLink(['photo', '<script>alert(1)</script>', 'text/html']);
  expect((await follow(link)).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
  });
});
