import { onTestFinished } from 'vitest';

import { realBackend, type ServerRequest } from '../../sim/backend';
import type { NetworkFault } from '../../sim/network';
import { SimulatedPhone } from '../../sim/phone';
import { Random } from '../../sim/random';
import { sampleForm } from '../../sim/sampleForms';
import { VirtualClock } from '../../sim/virtualClock';
import { outboxEntries } from '../../src/outbox/outboxEntries';
import { syncBanner } from '../../src/outbox/syncBanner';
import { unsentWork } from '../../src/outbox/unsentWork';
import type { LogForm } from '../../src/rules/form/logForm';
import { startTestServer } from '../support/testServer';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const PHOTO = 300_000;
export const VIDEO = 3_000_000;
export const WEAK_LINK = { bitsPerSecond: 200_000, roundTripMs: 300 };
export const TO_OFFICE = { recipients: ['office@mine.example'], subject: 'Daily log', attachFiles: false };

export const isWrite = (request: ServerRequest) => request.method === 'PUT';
export const isUpload = (request: ServerRequest) => request.upload !== undefined;

/** The real server and a signed-in phone that runs the shipping code, on a virtual clock. */
export async function startRig() {
  const clock = new VirtualClock();
  const random = new Random(1);
  const mailer = {
    delivery: 'smtp' as const,
    isDown: false,
    sent: [] as { subject: string; text: string }[],
    async send(mail: { subject: string; text: string }) {
      if (mailer.isDown) throw new Error('The mail server is down');
      mailer.sent.push(mail);
      return {};
    },
  };
  const server = await startTestServer({ now: () => clock.now(), mailer });
  onTestFinished(() => server.close());
  const owner = await server.addAccount();
  let serial = 0;

  async function addPhone(account = owner) {
    const phone = new SimulatedPhone(clock, realBackend(server.app), random);
    const run = <Result>(action: Promise<Result>) => clock.waitFor(action);

    async function edit(logId: string, changes: Partial<LogForm>) {
      await run(phone.account.logs.open(logId));
      phone.account.logs.edit(logId, (form) => ({ ...form, ...changes }));
      await run(phone.account.logs.close(logId));
    }

    /** A saved draft with attachments of those sizes. */
    async function draft(sizes: number[] = [], changes: Partial<LogForm> = {}) {
      const logId = phone.account.logs.create();
      const form = { ...sampleForm(random, serial++), ...changes };
      await edit(logId, form);
      for (const size of sizes) {
        const captured = phone.capture(size >= VIDEO ? 'video' : 'photo', random.bytes(size));
        await run(phone.account.logs.attach(logId, form.issues[0]!.id, captured));
      }
      return logId;
    }

    const submit = (logId: string) => run(phone.account.logs.submit(logId));
    const user = Object.assign(phone, {
      run,
      edit,
      draft,
      submit,
      async file(sizes: number[] = [], changes: Partial<LogForm> = {}) {
        const logId = await draft(sizes, changes);
        await submit(logId);
        return logId;
      },
      /** The next so many requests that match meet this fault. */
      strike(matches: (request: ServerRequest) => boolean, fault: NetworkFault, times = 1) {
        phone.network.interfere = (request) => (matches(request) && times-- > 0 ? fault : undefined);
      },
      restart: () => run(phone.launch()),
      sync: () => run(phone.keeper.wake()),
      summary: (logId: string) => phone.account.logList.summary(logId),
      status: (logId: string) => phone.account.logList.summary(logId)?.status,
      form: async (logId: string) => (await run(phone.account.logs.read(logId)))!,
      entries: () => outboxEntries(phone.account.runnerStorage, phone.account.runner, clock.now()),
      banner: () =>
        syncBanner(unsentWork(phone.account.queue.items(), {}), phone.account.runner.status.getState())?.text,
      counted: () => phone.account.queue.submissionsIn('2027-01'),
      files: () => phone.filesOf(account.user.id),
      sent: (matches: (request: ServerRequest) => boolean) =>
        phone.network.traffic.filter(({ request }) => matches(request)),
    });
    await user.restart();
    await run(phone.signIn(account));
    await user.sync();
    return user;
  }

  /** Every revision that the server holds, in the order of arrival. */
  async function received() {
    const rows = await server.context.db.selectFrom('revisions').selectAll().orderBy('received_at').execute();
    return rows.map((row) => JSON.parse(row.content));
  }

  const receivedIds = async () => (await received()).map((log) => log.id);
  const mediaRows = () => server.context.db.selectFrom('media').selectAll().execute();
  const expireSessions = () => server.context.db.deleteFrom('sessions').execute();
  const phone = await addPhone();
  return { clock, server, owner, mailer, phone, addPhone, received, receivedIds, mediaRows, expireSessions };
}

export const UNLIMITED = { subscription: 'yearly', subscriptionExpiresAt: null } as const;
