import { createHash } from 'node:crypto';
import { expect } from 'vitest';

import { test, textOf } from '../support/fixtures';
import {
  addCrew,
  addEmployee,
  addIssue,
  addMineral,
  attachAudio,
  attachPhoto,
  button,
  logRow,
  newLog,
  openLog,
  submitLog,
  tab,
  words,
} from '../support/screens';
import { mediaOnServer } from '../support/serverMedia';

const digest = (bytes) => createHash('sha256').update(Buffer.from(bytes)).digest('hex');

/** The bytes of every media file that the phone holds, read from beneath the app. */
function mediaOnPhone(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      const values = await done(database.transaction('entries').objectStore('entries').getAll());
      for (const blob of values.filter((value) => value instanceof Blob)) {
        files.push([...new Uint8Array(await blob.arrayBuffer())]);
      }
    }
    return files;
  });
}

test('a log written offline survives a restart, and arrives with the same media bytes', async ({
  phone,
  server,
  account,
}) => {
  let { page } = phone;
  await phone.goOffline();
  await addEmployee(page, 'Ana Ruiz', 'Driller');
  await newLog(page, { date: '2027-01-05', shift: 'Night', site: 'North Decline', notes: 'Pump 2 is back.' });
  await addCrew(page, ['Ana Ruiz'], { start: '2200', end: '630', breakMinutes: '30' });
  await addMineral(page, 'Waste rock', '96,5', 'm³');
  const issue = await addIssue(page, 'Guard missing');
  await attachPhoto(page, issue);
  await attachAudio(page, issue);
  await submitLog(page);
  await textOf(logRow(page, 'North Decline')).toContain('Queued');

  page = await phone.reopen();
  await textOf(logRow(page, 'North Decline')).toMatch(/Queued[^]*1 violation/);
  const captured = await mediaOnPhone(page);
  expect((await account.call('GET', '/logs')).json().logs).toEqual([]);

  await phone.goOnline();
  await textOf(logRow(page, 'North Decline')).toContain('Submitted');
  const { logs } = (await account.call('GET', '/logs')).json();
  expect(logs).toMatchObject([
    {
      revision: 1,
      date: '2027-01-05',
      shift: 'night',
      site: 'North Decline',
      notes: 'Pump 2 is back.',
      crew: [{ name: 'Ana Ruiz', role: 'Driller', start: '22:00', end: '06:30', breakMinutes: 30, hours: 8 }],
      minerals: [{ mineral: 'Waste rock', quantity: 96.5, unit: 'm3' }],
      issues: [
        { title: 'Guard missing', type: 'safety_violation', attachments: [{ kind: 'photo' }, { kind: 'audio' }] },
      ],
    },
  ]);
  const received = await mediaOnServer(server, account);
  expect(received.map(digest).sort()).toEqual(captured.map(digest).sort());
});

test('check 5: a photo and 10 s of audio queue in airplane mode, and are done once online', async ({ phone }) => {
  const { page } = phone;
  await phone.goOffline();
  await newLog(page, { site: 'East Pit' });
  const issue = await addIssue(page, 'Loose ground');
  await attachPhoto(page, issue);
  await attachAudio(page, issue, 10);
  await submitLog(page);
  await textOf(logRow(page, 'East Pit')).toContain('Queued');
  await words(page, 'Offline — 1 submission waiting').waitFor();

  await phone.goOnline();
  await textOf(logRow(page, 'East Pit')).toContain('Submitted');
  await openLog(page, 'East Pit');
  await tab(page, 'Issues').click();
  await button(page, /^View Photo 1, .*Upload done/).waitFor();
  await textOf(button(page, /^Play Audio 1, .*Upload done/)).toMatch(/0:[1-5]\d/);
});
