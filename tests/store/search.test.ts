import { expect, test } from 'vitest';

import { filedLog } from '../../e2e/support/seed';
import { blankIssue } from '../../src/rules/form/logForm';
import { wordsMatcher } from '../../src/rules/search/logWords';
import { daysAfter } from '../../src/rules/values/calendar';
import { MINUTE, startRig } from '../outbox/rig';

type Phone = Awaited<ReturnType<typeof startRig>>['phone'];

async function find(phone: Phone, typed: string): Promise<string[]> {
  const { search, logList } = phone.account;
  while (await phone.run(search.readMore()));
  const { wordsOf } = search.state.getState()!;
  const matches = wordsMatcher(typed)!;
  return logList.state.getState().flatMap(({ id }) => (matches(wordsOf(id) ?? '') ? [id] : []));
}

test('a search follows drafts, submissions and another phone’s corrections', async () => {
  const { phone, addPhone, clock } = await startRig();
  const logId = await phone.draft([], { notes: 'Pump tripped' });
  expect(await find(phone, 'pump')).toEqual([logId]);
  await phone.submit(logId);
  await clock.advance(MINUTE);
  expect(await find(phone, 'pump')).toEqual([logId]);

  const second = await addPhone();
  await second.edit(logId, { notes: 'Fan tripped' });
  await second.submit(logId);
  await clock.advance(MINUTE);
  await phone.restart();
  await phone.sync();
  expect([await find(phone, 'pump'), await find(phone, 'fan')]).toEqual([[], [logId]]);
});

test('after a restart a search reads no log again, and a deleted log’s words are gone from storage', async () => {
  const { phone, clock } = await startRig();
  const [kept, deleted] = [await phone.file([], { notes: 'Pump' }), await phone.file([], { notes: 'Zebra' })];
  await clock.advance(MINUTE);
  await find(phone, 'pump');
  await phone.restart();
  await phone.run(phone.account.logs.remove(deleted));
  expect([...phone.flash.values.values()].join().toLowerCase()).not.toContain('zebra');

  phone.setOnline(false);
  for (const key of phone.flash.values.keys()) if (key.includes('/filed/')) phone.flash.unreadable.add(key);
  expect([await find(phone, 'pump'), phone.account.damaged.getState()]).toEqual([[kept], []]);
});

test('a search works on a full phone, and past a damaged log', async () => {
  const { phone, clock } = await startRig();
  const [whole, damaged] = [await phone.file([], { notes: 'Pump' }), await phone.file([], { notes: 'Pump' })];
  await clock.advance(MINUTE);
  phone.setOnline(false);
  for (const key of phone.flash.values.keys()) if (key.includes(`/filed/${damaged}`)) phone.flash.values.set(key, '{');
  phone.flash.interfere = () => 'fail';
  expect(await find(phone, 'pump')).toEqual([whole]);
});

test('logs full of text and open issues never make a value that Android cannot read', async () => {
  const { phone, owner } = await startRig();
  phone.setOnline(false);
  const text = (seed: string) => `${seed}${'坑'.repeat(800)}`;
  for (let serial = 0; serial < 12; serial++) {
    const issues = Array.from({ length: 100 }, (_, number) => {
      const [title, description, actionTaken] = ['a', 'b', 'c'].map((part) => text(`x${serial}x${number}${part}`));
      return { ...blankIssue(crypto.randomUUID(), 0), title, description, actionTaken, open: true };
    });
    // One first two digits put them all in one part of the index, and of the words.
    const log = filedLog(daysAfter('2027-01-01', -serial), [], { id: `ab${crypto.randomUUID().slice(2)}`, issues });
    phone.flash.values.set(`account/${owner.user.id}/filed/${log.id}/1`, JSON.stringify(log));
  }

  for (let start = 0; start < 2; start++) {
    await phone.restart();
    expect([(await find(phone, '坑')).length, (await find(phone, 'x11x99c')).length]).toEqual([12, 1]);
    expect(phone.account.logList.state.getState().flatMap((log) => log.openIssues)).toHaveLength(1200);
  }
  const sizes = [...phone.flash.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});
