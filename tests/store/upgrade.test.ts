import { expect, test } from 'vitest';

import { takeBackup } from '../../sim/serverBackup';
import { isWrite, startRig } from '../outbox/rig';

type Rig = Awaited<ReturnType<typeof startRig>>;

/** Takes out of a phone's store all that format 1 did not record about its server's copies. */
function asFormat1({ flash }: Rig['phone']) {
  flash.values.set('format', '1');
  for (const [key, text] of flash.values) {
    if (!/\/(filed\/.*|pull)$/.test(key)) continue;
    const { ancestors: _ancestors, unconfirmed: _unconfirmed, ...record } = JSON.parse(text);
    flash.values.set(key, JSON.stringify(record));
  }
}

/** A log at revision 3 on a phone of format 1, and a backup from when it was at `backedUp`. */
async function startBeforeUpgrade(backedUp: number) {
  const rig = await startRig();
  const { phone, server, owner } = rig;
  const logId = await phone.file();
  let backup;
  for (const revision of [1, 2]) {
    await phone.sync();
    if (revision === backedUp) backup = await takeBackup(server.context);
    await phone.edit(logId, { notes: `Revision ${revision + 1}` });
    await phone.submit(logId);
  }
  await phone.sync();
  phone.kill();
  asFormat1(phone);
  const revisionHeld = async () => (await owner.call('GET', `/logs/${logId}`)).json().revision;
  return { ...rig, backup: backup!, revisionHeld };
}

test('a store of format 1 is stamped when it opens, without a sign-in or a signal', async () => {
  const { phone } = await startBeforeUpgrade(1);
  phone.setOnline(false);
  await phone.restart();
  expect(phone.flash.values.get('format')).toBe('2');
});

test('a full phone opens its store of format 1 all the same', async () => {
  const { phone } = await startBeforeUpgrade(1);
  phone.flash.interfere = () => 'fail';
  await phone.restart();
  expect(phone.account.logList.state.getState()).toMatchObject([{ status: 'submitted', revision: 3 }]);
});

test('the first pull after the upgrade learns each log’s ancestry, so a later loss is put right unasked', async () => {
  const { phone, backup, revisionHeld } = await startBeforeUpgrade(2);
  await phone.restart();
  await phone.sync();
  expect(phone.sent(isWrite).length).toBe(3);
  await backup.restore();
  await phone.sync();
  expect([await revisionHeld(), phone.entries()]).toEqual([3, []]);
});

test.each([
  [1, 3, []],
  [2, 2, ['revision_conflict']],
])(
  'with ancestry unknown, a server that fell back to revision %i ends at %i, asking %j',
  async (backedUp, revision, causes) => {
    const { phone, backup, revisionHeld } = await startBeforeUpgrade(backedUp);
    await backup.restore();
    await phone.restart();
    await phone.sync();
    expect([await revisionHeld(), phone.entries().map(({ item }) => item.failure?.cause)]).toEqual([revision, causes]);
  },
);
