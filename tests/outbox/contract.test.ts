import { describe, expect, onTestFinished, test } from 'vitest';

import { realBackend } from '../../sim/backend';
import { memoryFolder } from '../../sim/memoryFolder';
import { Network } from '../../sim/network';
import { Random } from '../../sim/random';
import { sampleForm } from '../../sim/sampleForms';
import { STAND_IN_ACCOUNT, StandIn } from '../../sim/standIn';
import { VirtualClock } from '../../sim/virtualClock';
import { reviewForm } from '../../src/rules/form/formReview';
import type { DailyLog } from '../../src/rules/log/dailyLog';
import { mediaFileName } from '../../src/rules/log/mediaTypes';
import { ServerApi } from '../../src/services/api/serverApi';
import { startTestServer } from '../support/testServer';
import { TO_OFFICE } from './rig';

const BACKENDS = {
  'the stand-in': async () => ({ backend: new StandIn().backend, account: STAND_IN_ACCOUNT }),
  async 'the real server'() {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    return { backend: realBackend(server.app), account: await server.addAccount(STAND_IN_ACCOUNT.email) };
  },
};

async function connect({ backend, account }: Awaited<ReturnType<(typeof BACKENDS)['the stand-in']>>) {
  const clock = new VirtualClock();
  const random = new Random(1);
  const folder = memoryFolder();
  const session = { token: '' };
  const transport = new Network(clock, backend).transport(folder);
  const api = new ServerApi({ transport, clock, serverUrl: 'http://server.test', token: () => session.token });
  const run = <Result>(call: Promise<Result>) => clock.waitFor(call);
  session.token = (await run(api.signIn(account.email, account.password))).token;

  const newLog = (day = 0): DailyLog => ({
    ...reviewForm(sampleForm(random, day)).content,
    id: random.uuid(),
    revision: 1,
    submittedAt: '2027-01-06T06:41:00.000Z',
  });
  const put = (log: DailyLog, terms = {}) => run(api.deliver({ kind: 'submit', log, terms }));
  const remove = (logId: string, requestId = random.uuid()) => run(api.deliver({ kind: 'delete', logId, requestId }));
  return { api, run, session, folder, random, newLog, put, remove };
}

const refusal = (code: string, more = {}) => ({ kind: 'refused', details: { code, ...more } });

describe.each(Object.entries(BACKENDS))('%s', (_name, start) => {
  test('knows its user, and takes no wrong password or token', async () => {
    const { api, run, session } = await connect(await start());
    await run(api.ping({}));
    await run(api.changeUser({ companyName: 'Ridge Mining' }));
    expect(await run(api.user())).toMatchObject({
      email: STAND_IN_ACCOUNT.email,
      companyName: 'Ridge Mining',
      subscription: 'none',
    });
    await expect(run(api.signIn(STAND_IN_ACCOUNT.email, 'wrong'))).rejects.toMatchObject({ kind: 'unauthorized' });
    session.token = 'stale';
    await expect(run(api.user())).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  test('gives a repeat its first reply, and hands back changes once', async () => {
    const { api, run, newLog, put } = await connect(await start());
    const log = newLog();
    const receipt = await put(log);
    await put({ ...log, revision: 2, notes: 'Second' });
    expect(await put(log)).toEqual(receipt);

    const page = await run(api.changesSince(''));
    expect(page).toMatchObject({ logs: [{ id: log.id, revision: 2, notes: 'Second' }], deleted: [], more: false });
    expect((await run(api.changesSince(page.cursor))).logs).toEqual([]);
  });

  test('refuses a broken rule, a stale revision and an unseen one', async () => {
    const { newLog, put } = await connect(await start());
    const log = newLog();
    await expect(put({ ...log, site: ' ' })).rejects.toMatchObject(refusal('invalid'));
    await put(log);
    const conflict = refusal('revision_conflict', { current: { id: log.id, revision: 1 } });
    await expect(put({ ...log, notes: 'Other' })).rejects.toMatchObject(conflict);
    await expect(put({ ...log, revision: 5 }, { base: 0 })).rejects.toMatchObject(conflict);
  });

  test('keeps one log per shift, unless told which to replace', async () => {
    const { api, run, newLog, put } = await connect(await start());
    const [first, second] = [newLog(), { ...newLog(), site: 'NORTH  decline' }];
    await put(first);
    await expect(put(second)).rejects.toMatchObject(refusal('duplicate_log', { current: { id: first.id } }));
    await put(second, { replaces: first.id, replacesRevision: 1 });
    expect(await run(api.changesSince(''))).toMatchObject({ logs: [{ id: second.id }], deleted: [first.id] });
  });

  test('wants media before the log, and gives the same bytes back', async () => {
    const { api, run, newLog, put, folder, random } = await connect(await start());
    const log = newLog();
    const photo = { id: random.uuid(), kind: 'photo' as const, sizeBytes: 5 };
    log.issues[0]!.attachments.push(photo);
    await expect(put(log)).rejects.toMatchObject(refusal('media_missing', { attachmentIds: [photo.id] }));

    folder.files.set(mediaFileName(photo), Buffer.from('12345'));
    const remoteKey = await run(api.upload(log.id, photo));
    expect(await run(api.upload(log.id, photo))).toBe(remoteKey);
    await put(log);
    expect(await run(api.changesOf(log.id))).toMatchObject({ logs: [{ issues: [{ attachments: [{ remoteKey }] }] }] });
    folder.files.clear();
    await run(api.download(photo, remoteKey));
    expect(String(folder.files.get(mediaFileName(photo)))).toBe('12345');
  });

  test('keeps a log deleted until it is restored on purpose', async () => {
    const { api, run, newLog, put, remove, random } = await connect(await start());
    const [log, requestId] = [newLog(), random.uuid()];
    expect(await run(api.changesOf(log.id))).toMatchObject({ missing: [log.id] });
    await put(log);
    await expect(run(api.deliver({ kind: 'delete', logId: log.id, requestId, base: 0 }))).rejects.toMatchObject(
      refusal('revision_conflict'),
    );
    await remove(log.id, requestId);
    await expect(put({ ...log, revision: 2 })).rejects.toMatchObject(refusal('deleted', { revision: 1 }));

    await put({ ...log, revision: 2 }, { base: 1, restore: 'true' });
    await remove(log.id, requestId);
    expect(await run(api.changesOf(log.id))).toMatchObject({ logs: [{ revision: 2 }] });
  });

  test('emails an advance copy without the files that are to follow, unless its write would conflict', async () => {
    const { api, run, random, newLog, put } = await connect(await start());
    const video = { id: random.uuid(), kind: 'video', sizeBytes: 10 } as const;
    const log = newLog();
    log.issues[0]!.attachments.push(video);
    const email = (toFollow: string[]) => {
      const request = {
        ...TO_OFFICE,
        id: random.uuid(),
        logId: log.id,
        advance: { log, terms: { base: 0 }, toFollow },
      };
      return run(api.deliver({ kind: 'email', request }));
    };
    await expect(email([])).rejects.toMatchObject(refusal('media_missing', { attachmentIds: [video.id] }));
    expect(await email([video.id])).toMatchObject({ rejected: [] });
    await put(newLog());
    await expect(email([video.id])).rejects.toMatchObject(refusal('duplicate_log'));
  });

  test('emails a stored log or a draft, and no log that it lacks', async () => {
    const { api, run, newLog, put, random } = await connect(await start());
    const log = newLog();
    const email = (more = {}) =>
      run(api.deliver({ kind: 'email', request: { ...TO_OFFICE, id: random.uuid(), logId: log.id, ...more } }));
    await expect(email()).rejects.toMatchObject(refusal('not_found'));
    expect(await email({ draft: log })).toMatchObject({ delivery: 'folder', rejected: [] });
    await put(log);
    expect(await email()).toMatchObject({ delivery: 'folder', rejected: [] });

    const { revision, submittedAt } = log;
    expect(await email({ revision, submittedAt })).toMatchObject({ delivery: 'folder' });
    await expect(email({ revision: revision + 1 })).rejects.toMatchObject({
      details: { code: 'revision_missing', revision },
    });
  });

  test('keeps the later change to the roster, and tells a phone whose history it does not know', async () => {
    const { api, run, random } = await connect(await start());
    const earlier = { kind: 'employee' as const, employeeId: random.uuid(), changedAt: 1, value: null };
    const later = { ...earlier, changedAt: 2, value: { name: 'Ana Ruiz', active: true } };
    const { after, history, changes } = await run(api.exchangePeople({ after: 0, history: '' }, [later]));
    expect(changes).toEqual([later]);

    const unchanged = { changes: [], after, history, more: false, restarted: false };
    expect(await run(api.exchangePeople({ after, history }, [earlier, later]))).toMatchObject(unchanged);
    const restarted = await run(api.exchangePeople({ after, history: '1.another' }, []));
    expect(restarted).toMatchObject({ ...unchanged, changes: [later], restarted: true });
  });
});

test.each([
  ['invalid', 'refused'],
  ['unavailable', 'server_error'],
  ['unauthorized', 'unauthorized'],
] as const)('the stand-in answers %s on demand', async (code, kind) => {
  const standIn = new StandIn();
  const { newLog, put } = await connect({ backend: standIn.backend, account: STAND_IN_ACCOUNT });
  standIn.answerWith = () => code;
  await expect(put(newLog())).rejects.toMatchObject({ kind });
  expect(standIn.histories.size).toBe(0);
});
