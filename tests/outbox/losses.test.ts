import { readFileSync, rmSync, truncateSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { mediaPath } from '../../server/services/mediaFiles';
import { sweep } from '../../server/services/sweep';
import { takeBackup } from '../../sim/serverBackup';
import { isUpload, isWrite, MINUTE, PHOTO, startRig, TO_OFFICE } from './rig';

/** Two phones of one account, and the means to make their server lose things. */
async function start() {
  const rig = await startRig();
  const { server, owner, phone, mediaRows } = rig;
  const other = await rig.addPhone();
  const paths = async () => (await mediaRows()).map((row) => mediaPath(server.settings.dataDir, row));
  return {
    ...rig,
    other,
    paths,
    backUp: () => takeBackup(server.context),
    onServer: async (logId: string) => (await owner.call('GET', `/logs/${logId}`)).json(),
    bytesOnServer: async () => (await paths()).map((path) => readFileSync(path)),
    async correct(by: typeof phone, logId: string, notes: string) {
      await by.edit(logId, { notes });
      await by.submit(logId);
      await by.sync();
    },
    async syncBoth() {
      for (const each of [phone, other, phone]) await each.sync();
    },
  };
}

/** A log whose revision 2, "Lost", only the first phone has: the server is back at revision 1. */
async function startWithLostCorrection() {
  const rig = await start();
  const { phone, other } = rig;
  const logId = await phone.file([], { notes: 'First' });
  await rig.syncBoth();
  const backup = await rig.backUp();
  other.setOnline(false);
  await rig.correct(phone, logId, 'Lost');
  phone.setOnline(false);
  await backup.restore();
  other.setOnline(true);
  return { ...rig, logId };
}

const isPull = ({ path }: { path: string }) => path.startsWith('/logs?');

describe('after a restore from backup', () => {
  test('a lost log and its photo go again by themselves, shown in the outbox, with no email and no count', async () => {
    const { phone, clock, mailer, backUp, onServer, bytesOnServer } = await start();
    await phone.run(phone.account.profile.change({ defaultRecipients: TO_OFFICE.recipients }));
    await phone.sync();
    const backup = await backUp();
    const logId = await phone.file([PHOTO]);
    await phone.sync();
    const before = await onServer(logId);
    await backup.restore();

    phone.strike(isUpload, { kind: 'lose_request' });
    await phone.sync();
    expect([phone.status(logId), phone.entries()]).toMatchObject([
      'queued',
      [{ item: { kind: 'repair', lost: 'log' }, files: [{ uploaded: false }], choices: [] }],
    ]);
    expect(phone.account.receipts.state.getState().map(({ kind }) => kind)).toEqual(['email']);
    await phone.restart();
    await clock.advance(MINUTE);
    expect([await onServer(logId), await bytesOnServer()]).toEqual([before, [...phone.files().values()]]);
    expect([phone.status(logId), phone.counted(), mailer.sent.length]).toEqual(['submitted', 1, 1]);
  });

  test('a log taken in just before a kill, with the cursor not yet moved, is sent again too', async () => {
    const { phone, other, clock, backUp, onServer } = await start();
    const backup = await backUp();
    other.setOnline(false);
    const logId = await phone.file([], { notes: 'Only here' });
    await phone.sync();
    phone.kill();

    other.flash.interfere = (name) => (name.includes('/filed/') ? 'kill_after' : undefined);
    other.setOnline(true);
    await clock.advance(MINUTE);
    other.flash.interfere = () => undefined;
    await backup.restore();
    await other.restart();
    await other.sync();
    expect((await onServer(logId)).notes).toBe('Only here');
  });

  test('a write that the phone never saw in a pull is found, though its cursor is older than the backup', async () => {
    const { phone, other, backUp, onServer } = await start();
    await other.file();
    await other.sync();
    const backup = await backUp();
    phone.strike(isPull, { kind: 'lose_request' }, Infinity);
    const logId = await phone.file([], { notes: 'Kept' });
    await phone.sync();
    await backup.restore();
    for (let count = 0; count < 3; count++) await other.file();
    await other.sync();

    phone.network.interfere = () => undefined;
    await phone.restart();
    await phone.sync();
    expect([(await onServer(logId)).notes, phone.account.logList.state.getState().length]).toEqual(['Kept', 5]);
  });

  test('nothing is sent again when nothing was lost', async () => {
    const { phone, backUp, other } = await start();
    await phone.file([PHOTO]);
    await phone.sync();
    const backup = await backUp();
    const stranger = await other.file();
    await other.sync();
    await other.run(other.account.logs.remove(stranger));
    await other.sync();
    await phone.sync();
    await backup.restore();
    await phone.sync();
    expect([phone.sent(isWrite).length, phone.sent(isUpload).length]).toEqual([1, 1]);
  });

  test('an email of a lost correction waits until the correction is back', async () => {
    const { phone, clock, mailer, logId } = await startWithLostCorrection();
    await phone.run(phone.account.logs.email(logId, TO_OFFICE));
    phone.setOnline(true);
    await clock.advance(MINUTE);
    expect([mailer.sent.map(({ text }) => text), phone.entries()]).toEqual([[expect.stringContaining('Lost')], []]);
  });

  test('a lost correction goes again under a draft, which stays a draft', async () => {
    const { phone, logId, onServer } = await startWithLostCorrection();
    await phone.edit(logId, { notes: 'Still typing' });
    phone.setOnline(true);
    await phone.sync();
    expect([await onServer(logId), phone.summary(logId)]).toMatchObject([
      { revision: 2, notes: 'Lost' },
      { revision: 3, status: 'draft' },
    ]);
  });

  test('a phone whose version is between the restored one and the repaired one takes the repaired one', async () => {
    const { phone, other, backUp, correct, syncBoth } = await start();
    const logId = await phone.file();
    await phone.sync();
    const backup = await backUp();
    await correct(phone, logId, 'Second');
    await other.sync();
    await correct(phone, logId, 'Third');
    await backup.restore();
    await syncBoth();
    expect([(await other.form(logId)).notes, other.sent(isWrite), other.entries()]).toEqual(['Third', [], []]);
  });

  describe('when another phone has since written its own revision 2', () => {
    async function startWithRivals() {
      const rig = await startWithLostCorrection();
      await rig.correct(rig.other, rig.logId, 'Rival');
      return rig;
    }

    test.each([
      ['keepMine', { revision: 3, notes: 'Lost' }],
      ['takeOther', { revision: 2, notes: 'Rival' }],
    ] as const)('the user is asked, and %s settles it on both phones', async (choice, outcome) => {
      const { phone, other, logId, onServer, syncBoth } = await startWithRivals();
      phone.setOnline(true);
      await phone.sync();
      const [{ item }] = phone.entries();
      expect([phone.status(logId), item.failure]).toMatchObject(['failed', { current: { notes: 'Rival' } }]);

      await phone.run(phone.account.outbox[choice](item.id));
      await syncBoth();
      await phone.restart();
      expect(await onServer(logId)).toMatchObject(outcome);
      for (const each of [phone, other]) {
        expect([(await each.form(logId)).notes, each.status(logId)]).toEqual([outcome.notes, 'submitted']);
      }
    });

    test.each(['submit', 'delete'])('a %s that was queued over the lost one does not overwrite it', async (kind) => {
      const { phone, logId, onServer } = await startWithRivals();
      await phone.edit(logId, { notes: 'Third' });
      await phone.run(phone.account.logs[kind === 'submit' ? 'submit' : 'remove'](logId));
      phone.setOnline(true);
      await phone.sync();
      expect([(await onServer(logId)).notes, phone.entries()]).toMatchObject([
        'Rival',
        [{ state: 'failed', item: { kind, failure: { current: { notes: 'Rival' } } } }],
      ]);
    });
  });

  test('a deletion that never saw the lost correction stands, and the phone that has the last copy is asked', async () => {
    const { phone, other, logId, onServer } = await startWithLostCorrection();
    await other.run(other.account.logs.remove(logId));
    await other.sync();
    phone.setOnline(true);
    await phone.sync();
    expect([(await onServer(logId)).error.code, (await phone.form(logId)).notes]).toEqual(['deleted', 'Lost']);
    expect(phone.entries()).toMatchObject([{ item: { failure: { cause: 'deleted' } } }]);
  });

  test('a lost log that another phone then deletes is not sent again', async () => {
    const { phone, other, backUp, syncBoth, received } = await start();
    const backup = await backUp();
    const logId = await phone.file();
    await syncBoth();
    await backup.restore();
    await other.run(other.account.logs.remove(logId));
    await other.sync();
    await phone.sync();
    expect([await received(), phone.summary(logId), phone.entries()]).toEqual([[], undefined, []]);
  });

  test.each([
    ['retry', undefined],
    ['cancel', 'submitted'],
  ] as const)('a deleted log that comes back is asked about, once (%s)', async (choice, status) => {
    const { phone, backUp, received } = await start();
    const logId = await phone.file();
    await phone.sync();
    const backup = await backUp();
    await phone.run(phone.account.logs.remove(logId));
    await phone.sync();
    await backup.restore();
    await phone.sync();
    const [{ item, choices }] = phone.entries();
    expect([phone.summary(logId), item, choices]).toMatchObject([undefined, { cameBack: true }, ['retry', 'cancel']]);

    await phone.run(phone.account.outbox[choice](item.id));
    await phone.sync();
    expect([phone.status(logId), (await received()).length, phone.entries()]).toEqual([status, status ? 1 : 0, []]);
  });

  test('a deleted log that comes back is asked about even if another phone has corrected it since', async () => {
    const { phone, other, backUp, correct, syncBoth } = await start();
    const logId = await phone.file();
    await syncBoth();
    const backup = await backUp();
    await phone.run(phone.account.logs.remove(logId));
    await phone.sync();
    await backup.restore();
    await correct(other, logId, 'Corrected');
    await phone.sync();
    expect(phone.entries()).toMatchObject([{ item: { cameBack: true, failure: { current: { notes: 'Corrected' } } } }]);
  });

  test('a phone without the photo brings the log back, and the phone with it adds the photo', async () => {
    const { phone, other, backUp, syncBoth, bytesOnServer } = await start();
    const backup = await backUp();
    const logId = await phone.file([PHOTO]);
    await syncBoth();
    await backup.restore();
    await other.sync();
    expect(other.summary(logId)).toMatchObject({ status: 'submitted', lostFiles: [expect.any(String)] });

    await syncBoth();
    expect([await bytesOnServer(), other.summary(logId)?.lostFiles]).toEqual([[...phone.files().values()], undefined]);
  });

  test('freeing space keeps a photo that the server has lost, and sends it again', async () => {
    const { phone, clock, backUp, bytesOnServer } = await start();
    await phone.file([1_000]);
    await phone.sync();
    const backup = await backUp();
    await phone.file([PHOTO]);
    await phone.sync();
    await backup.restore();
    expect(await phone.run(phone.account.files.freeDelivered())).toEqual({ freedBytes: 1_000, keptFiles: 1 });
    await clock.advance(MINUTE);
    expect((await bytesOnServer()).map(({ length }) => length).sort()).toEqual([1_000, PHOTO]);
  });
});

describe('a file that is lost from the media folder', () => {
  const damages = { removed: (path: string) => rmSync(path), 'cut short': (path: string) => truncateSync(path, 10) };

  test.each(Object.entries(damages))('is uploaded again once the sweep has found it %s', async (_name, damage) => {
    const { phone, server, paths, bytesOnServer } = await start();
    await phone.file([PHOTO, 1_000]);
    await phone.sync();
    const before = await bytesOnServer();
    damage((await paths())[0]!);
    await sweep(server.context);
    await phone.sync();
    expect([await bytesOnServer(), phone.sent(isUpload).length]).toEqual([before, 3]);
  });

  test('is uploaded again before an email of its log goes', async () => {
    const { phone, clock, mailer, server, paths } = await start();
    const logId = await phone.file([PHOTO]);
    await phone.sync();
    rmSync((await paths())[0]!);
    await phone.run(phone.account.logs.email(logId, TO_OFFICE));
    await clock.advance(MINUTE);
    const [link = ''] = /\/links\/[\w-]+/.exec(mailer.sent[0]!.text) ?? [];
    expect([mailer.sent.length, (await server.app.inject(link)).rawPayload]).toEqual([1, ...phone.files().values()]);
  });

  test('after the phone freed its copy is shown as lost, and holds no email back', async () => {
    const { phone, clock, mailer, paths } = await start();
    const logId = await phone.file([PHOTO]);
    await phone.sync();
    await phone.run(phone.account.files.freeDelivered());
    rmSync((await paths())[0]!);
    await phone.run(phone.account.logs.email(logId, TO_OFFICE));
    await clock.advance(2 * MINUTE);
    expect([phone.summary(logId)?.lostFiles?.length, mailer.sent.length, phone.entries()]).toEqual([1, 1, []]);
  });

  test('is uploaded again by a phone that gave up its own correction for the version that names it', async () => {
    const { phone, other, server, paths, correct, syncBoth, bytesOnServer } = await start();
    const logId = await phone.file([PHOTO]);
    await syncBoth();
    await correct(other, logId, 'Theirs');
    await correct(phone, logId, 'Mine');
    rmSync((await paths())[0]!);
    await sweep(server.context);
    await phone.run(phone.account.outbox.takeOther(phone.entries()[0]!.item.id));
    await phone.sync();
    expect(await bytesOnServer()).toEqual([...phone.files().values()]);
  });

  test('and then refused is not offered again after "Send without it"', async () => {
    const { phone, server, paths } = await start();
    const logId = await phone.file([PHOTO]);
    await phone.sync();
    rmSync((await paths())[0]!);
    await sweep(server.context);
    phone.strike(isUpload, { kind: 'answer', reply: { status: 413, headers: {}, bytes: Buffer.alloc(0) } }, Infinity);
    await phone.sync();
    await phone.run(phone.account.outbox.sendWithout(phone.entries()[0]!.item.id));
    await phone.sync();
    expect([phone.entries(), phone.summary(logId)?.lostFiles?.length, phone.files().size]).toEqual([[], 1, 1]);
  });
});

test('an email for a lost revision waits for the conflict over its log, and does not blame the server', async () => {
  const { phone, other, logId, correct, clock, mailer } = await startWithLostCorrection();
  await correct(other, logId, 'Rival');
  await phone.run(phone.account.logs.email(logId, TO_OFFICE));
  phone.setOnline(true);
  await clock.advance(MINUTE);
  await correct(phone, logId, 'Later');
  const tries = () => phone.sent(({ path }) => path === '/email').length;
  const before = tries();

  await clock.advance(60 * MINUTE);
  const email = phone.entries().find(({ item }) => item.kind === 'email');
  expect([tries(), mailer.sent, email.reason]).toEqual([before, [], expect.stringContaining('Goes once')]);
});
