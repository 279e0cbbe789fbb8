import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { fileLogWithPhoto, newLog, outcome, pullAll, setUp } from './support';

const email = (logId, more = {}) => ({
  id: randomUUID(),
  logId,
  recipients: ['office@mine.example'],
  subject: 'Daily log',
  attachFiles: false,
  ...more,
});

/** What Ben tries with the ids of Ana's log, by route. Each must go as if Ana's did not exist. */
const ATTEMPTS = {
  'GET /me': async (ben) => expect((await ben.call('GET', '/me')).json()).toEqual(ben.user),
  'PATCH /me': async (ben, _, ana) =>
    expect((await ben.call('PATCH', '/me', { ...ana.user, adsRemoved: true })).json().id).toBe(ben.user.id),
  'POST /auth/logout': async (ben) => expect(outcome(await ben.call('POST', '/auth/logout'))).toBe('200'),
  'GET /logs': async (ben) => expect(await pullAll(ben)).toMatchObject({ logs: [], deleted: [] }),
  'GET /logs/:id': async (ben, { log }) =>
    expect(outcome(await ben.call('GET', `/logs/${log.id}`))).toBe('404 not_found'),
  'PUT /logs/:id': async (ben, { log }) => {
    expect(outcome(await ben.put(log))).toBe('422 media_missing');
    expect(outcome(await ben.put({ ...log, issues: [] }))).toBe('200');
    expect(outcome(await ben.put(newLog({ site: log.site }), `replaces=${log.id}&replacesRevision=1`))).toBe('200');
  },
  'DELETE /logs/:id': async (ben, { log }) => expect(outcome(await ben.call('DELETE', `/logs/${log.id}`))).toBe('200'),
  'POST /media': async (ben, { log, photo, remoteKey }) => {
    const reply = (await ben.upload(photo.id, log.id, 'his own')).json();
    expect(reply.remoteKey).not.toBe(remoteKey);
    expect((await ben.call('GET', `/media/${reply.remoteKey}`)).body).toBe('his own');
  },
  'GET /media/:remoteKey': async (ben, { remoteKey }) =>
    expect(outcome(await ben.call('GET', `/media/${remoteKey}`))).toBe('404 not_found'),
  'POST /email': async (ben, { log }) => {
    expect(outcome(await ben.call('POST', '/email', email(log.id)))).toBe('404 not_found');
    expect(outcome(await ben.call('POST', '/email', email(log.id, { draft: log })))).toBe('422 media_missing');
  },
};

test.each(Object.keys(ATTEMPTS))('%s cannot read, change or detect another account’s data', async (route) => {
  const { server, ana } = await setUp();
  const hers = await fileLogWithPhoto(ana);
  const before = await pullAll(ana);

  await ATTEMPTS[route](await server.addAccount(), hers, ana);

  expect(await pullAll(ana)).toEqual(before);
  expect((await ana.call('GET', '/me')).json()).toEqual(ana.user);
  expect((await ana.call('GET', `/media/${hers.remoteKey}`)).body).toBe(hers.bytes);
});

test.each(Object.keys(ATTEMPTS))('%s needs a session', async (route) => {
  const { server } = await setUp();
  const [method, url] = route.replace(/:\w+/, randomUUID()).split(' ');
  const guesses = route === 'POST /auth/logout' ? [] : [{ authorization: 'Bearer made-up' }];
  for (const headers of [{}, { authorization: 'Bearer ' }, ...guesses]) {
    expect(outcome(await server.app.inject({ method, url, headers }))).toBe('401 unauthorized');
  }
});
