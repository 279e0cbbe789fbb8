import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { PAGE_PEOPLE_CHANGES } from '../../server/services/people';
import { CHANGES_PER_REQUEST } from '../../src/rules/people/changes';
import { outcome, setUp } from './support';

const employeeId = randomUUID();
const named = (name, changedAt = 1_800_000_000_000) => ({
  kind: 'employee',
  employeeId,
  changedAt,
  value: { name, active: true },
});
const send = (account, changes) => account.call('POST', '/people', { changes });
const held = async (account) => (await account.call('GET', '/people')).json().changes;

test('changes that arrive together end alike in any order, even those of one instant', async () => {
  const { server, ana } = await setUp();
  const ben = await server.addAccount();
  const changes = [named('Earlier', 5), named('Ana\u0000 \ud800'), named('Ana')];
  await Promise.all(changes.map((change) => send(ana, [change])));
  await send(ben, [...changes].reverse());

  expect([await held(ana), await held(ben)]).toEqual([[changes[1]], [changes[1]]]);
});

test('one account’s roster is neither seen nor changed by another', async () => {
  const { server, ana } = await setUp();
  const ben = await server.addAccount();
  const { history } = (await send(ana, [named('Ana', 1)])).json();

  expect((await ben.call('GET', `/people?history=${history}`)).json()).toMatchObject({ changes: [], restarted: true });
  await send(ben, [named('Ben', 2)]);
  expect(await held(ana)).toEqual([named('Ana', 1)]);
  expect(outcome(await server.app.inject({ url: '/people' }))).toBe('401 unauthorized');
});

test('a request with one bad change is refused whole, naming the field', async () => {
  const { ana } = await setUp();
  const reply = await send(ana, [named('Ana'), named(' ')]);

  expect([reply.statusCode, reply.json().error.message]).toEqual([422, 'changes[1].value.name: Name is required']);
  expect(outcome(await send(ana, Array(CHANGES_PER_REQUEST + 1).fill(named('Ana'))))).toBe('422 invalid');
  expect(await held(ana)).toEqual([]);
});

test('a record that changes while the pages are read turns up on a later one', async () => {
  const { ana } = await setUp();
  await send(ana, [named('Before', 1)]);
  for (let sent = 0; sent <= PAGE_PEOPLE_CHANGES; sent += CHANGES_PER_REQUEST) {
    await send(
      ana,
      Array.from({ length: CHANGES_PER_REQUEST }, () => ({ ...named('Other'), employeeId: randomUUID() })),
    );
  }
  const first = (await ana.call('GET', '/people')).json();
  await send(ana, [named('After', 2)]);
  const second = (await ana.call('GET', `/people?after=${first.after}&history=${first.history}`)).json();

  expect([first.more, second.more, second.restarted]).toEqual([true, false, false]);
  expect(first.changes.length + second.changes.length).toBe(PAGE_PEOPLE_CHANGES + CHANGES_PER_REQUEST + 2);
  expect(second.changes.at(-1)).toEqual(named('After', 2));
});
