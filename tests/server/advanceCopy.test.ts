import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { sweep } from '../../server/services/sweep';
import { file } from '../support/reportSamples';
import { linksIn } from '../support/smtpInbox';
import { emailOf, openMailRoom, photoBytes, refusalIn } from './mailRoom';

const DAY = 86_400_000;
const CLIP = '0123456789';

/** A log whose photo is on the server and whose video is not. */
async function heldLog() {
  const room = await openMailRoom();
  const log = await room.withEvidence(['photo', await photoBytes(), 'image/jpeg']);
  const video = file('video', { sizeBytes: CLIP.length });
  log.issues[0].attachments.push(video);
  log.site = 'West <b>Portal</b>';
  const linkSeed = randomUUID();
  const emailAhead = ({ terms = {}, toFollow = [video.id], ...more } = {}) =>
    room.post(emailOf(log, { advance: { log, terms: { base: 0, linkSeed, ...terms }, toFollow }, ...more }));
  return {
    ...room,
    log,
    video,
    emailAhead,
    links: () => linksIn(room.inbox.messages[0]),
    uploadVideo: () => room.sam.upload(video.id, log.id, CLIP, 'video/mp4'),
    write: (content = log) => room.sam.call('PUT', `/logs/${log.id}?base=0&linkSeed=${linkSeed}`, content),
  };
}

test('an advance copy is mailed with its PDF and a link for every file, is no draft, and writes no log', async () => {
  const { emailAhead, inbox, links, follow, sam, log } = await heldLog();
  expect((await emailAhead()).statusCode).toBe(200);

  const [message] = inbox.messages;
  expect(message.subject + message.text).not.toContain('DRAFT');
  expect(message.text).toContain('to follow');
  expect(message.attachments[0].contentType).toBe('application/pdf');
  expect(links()).toHaveLength(2);
  expect((await follow(links()[0])).headers['content-type']).toBe('image/jpeg');
  expect(refusalIn(await sam.call('GET', `/logs/${log.id}`))).toEqual([404, 'not_found']);
});

test('a link to follow names the log until its file lands, works for 7 days from then, and then names it again', async () => {
  const { emailAhead, links, follow, clock, server, uploadVideo } = await heldLog();
  await emailAhead();
  clock.time += 20 * DAY;
  await sweep(server.context);
  const waiting = await follow(links()[1]);
  expect([waiting.statusCode, waiting.headers['cache-control']]).toEqual([202, 'no-store']);
  expect(waiting.body).toMatch(/This video is to follow[^]*West &#60;b&#62;Portal.* · Tue 5 Jan 2027 · \w+ shift/);

  await uploadVideo();
  clock.time += 7 * DAY - 1;
  await uploadVideo();
  expect((await follow(links()[1])).body).toBe(CLIP);

  clock.time += DAY;
  await sweep(server.context);
  const expired = await follow(links()[1]);
  expect(expired.statusCode).toBe(410);
  expect(expired.body).toMatch(/This link has expired[^]*West &#60;b&#62;Portal/);
});

test('a link says so once the log has been filed without its file', async () => {
  const { emailAhead, links, follow, write, video } = await heldLog();
  await emailAhead();
  video.omitted = true;
  await write();
  expect(await follow(links()[1])).toMatchObject({
    statusCode: 410,
    body: expect.stringContaining('without this video'),
  });
});

test('links that a restore has lost work again once the log arrives', async () => {
  const { emailAhead, links, follow, server, uploadVideo, write } = await heldLog();
  await emailAhead();
  await server.context.db.deleteFrom('links').execute();
  await uploadVideo();
  await write();
  expect((await follow(links()[1])).body).toBe(CLIP);
});

test('only files that the server lacks are to follow, and one that was not announced must be there', async () => {
  const { emailAhead, inbox, uploadVideo, video } = await heldLog();
  const refused = await emailAhead({ toFollow: [] });
  expect([...refusalIn(refused), refused.json().error.attachmentIds]).toEqual([422, 'media_missing', [video.id]]);

  await uploadVideo();
  await emailAhead();
  expect(inbox.messages.map(({ text }) => text.includes('to follow'))).toEqual([false]);
});

test('those who had the advance copy are not sent the same revision again unasked', async () => {
  const { emailAhead, inbox, uploadVideo, write, post, log } = await heldLog();
  await emailAhead();
  await uploadVideo();
  await write();
  expect((await post(emailOf(log, { revision: log.revision, once: true }))).statusCode).toBe(200);
  expect(inbox.messages).toHaveLength(1);
});

test('an advance copy that would conflict is refused as its write would be, and goes on the same terms', async () => {
  const { emailAhead, inbox, submit, sam, log } = await heldLog();
  const other = await submit({ ...log, id: randomUUID(), issues: [] });
  expect(refusalIn(await emailAhead())).toEqual([409, 'duplicate_log']);
  expect((await emailAhead({ terms: { replaces: other.id, replacesRevision: other.revision } })).statusCode).toBe(200);
  expect((await sam.call('GET', `/logs/${other.id}`)).statusCode).toBe(200);

  await submit({ ...log, site: 'East Portal', issues: [] });
  expect(refusalIn(await emailAhead())).toEqual([409, 'revision_conflict']);
  await sam.call('DELETE', `/logs/${log.id}`);
  expect(refusalIn(await emailAhead())).toEqual([409, 'deleted']);
  expect(inbox.messages).toHaveLength(1);
});

test('an advance copy of another log, or beside a draft, is refused', async () => {
  const { emailAhead, log } = await heldLog();
  expect(refusalIn(await emailAhead({ logId: randomUUID() }))).toEqual([422, 'invalid']);
  expect(refusalIn(await emailAhead({ draft: log }))).toEqual([422, 'invalid']);
});
