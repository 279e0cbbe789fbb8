import type { MediaKind } from '../../src/rules/log/vocabulary';
import type { SimulatedPhone } from '../phone';
import { sampleForm } from '../sampleForms';
import type { Place } from './witness';
import type { World } from './world';

// What a supervisor does with logs. Each stops where the app dies, and tells the witness only what the screen told.

/** Few enough days that two phones sometimes file the same shift. */
const DAYS = 10;
const VIDEO_BYTES = 2.2 * 2 ** 20;

function placeOf(phone: SimulatedPhone, logId: string): Place {
  return { phone, logId, ownerId: phone.account.profile.user().id };
}

export function anyLog({ random }: World, phone: SimulatedPhone): string | undefined {
  return random.pick(phone.account.logList.state.getState())?.id;
}

export function itemIdsOf(phone: SimulatedPhone, logId: string): string[] {
  return phone.account.queue.of(logId).map((item) => item.id);
}

function type({ random, witness }: World, phone: SimulatedPhone, logId: string): void {
  const word = random.uuid().slice(0, 8);
  witness.typedOver.add(phone.account.openLogs.form(logId)?.notes ?? '');
  phone.account.logs.edit(logId, (form) => ({ ...form, notes: `${form.notes} ${word}`.trim() }));
}

async function attach(world: World, phone: SimulatedPhone, logId: string): Promise<void> {
  const { random, witness } = world;
  const { logs, openLogs } = phone.account;
  const kind = random.weighted<MediaKind>({ photo: 12, audio: 4, video: world.obstacles.get(phone)?.videos ? 5 : 1 });
  const bytes = random.bytes(kind === 'video' ? Math.round(VIDEO_BYTES) : random.between(1_000, 90_000));
  const attachmentIds = (): string[] => openLogs.form(logId)?.issues[0]?.attachments.map(({ id }) => id) ?? [];

  const before = attachmentIds();
  await world.attempt(phone, logs.attach(logId, openLogs.form(logId)?.issues[0]?.id ?? '', phone.capture(kind, bytes)));
  for (const id of attachmentIds()) if (!before.includes(id)) witness.mediaBytes.set(id, bytes);
}

async function submit(world: World, phone: SimulatedPhone, logId: string): Promise<void> {
  const { logs, openLogs, queue } = phone.account;
  const form = openLogs.form(logId);
  if (!form) return;

  const place = placeOf(phone, logId);
  const before = itemIdsOf(phone, logId);
  let itemId: string | undefined;
  const stopWatching = queue.state.subscribe(
    () => (itemId ??= queue.of(logId).find(({ id }) => !before.includes(id))?.id),
  );
  const withEmail = phone.account.profile.user().defaultRecipients.length > 0;
  const isRetry = phone.account.logList.summary(logId)?.status !== 'draft';
  const taps = world.random.chance(0.2) ? [logs.submit(logId), logs.submit(logId)] : [logs.submit(logId)];
  const { ended, value } = await world.attempt(phone, Promise.allSettled(taps));
  stopWatching();

  const told = value?.some((tap) => tap.status === 'fulfilled' && tap.value.outcome === 'queued') ?? false;
  world.trace(`${world.nameOf(phone)}: submit ${logId} "${form.notes}" ${told ? 'queued' : ended}`);
  if (isRetry || !(told || ended === 'killed')) return;
  const submission = { ...place, form, told, itemId, withEmail };
  for (const earlier of world.witness.submissions)
    if (before.includes(earlier.itemId ?? '')) earlier.followedBy = submission;
  world.witness.submissions.push(submission);
}

/** Types, changes attachments, perhaps submits, perhaps types on while it goes, and leaves. */
async function workOn(world: World, phone: SimulatedPhone, logId: string): Promise<void> {
  const { random, witness, clock } = world;
  const { logs, openLogs } = phone.account;
  const place = placeOf(phone, logId);
  const steps: (() => unknown)[] = [() => type(world, phone, logId)];

  for (let files = random.between(0, 2); files > 0; files--) steps.push(() => attach(world, phone, logId));
  const first = openLogs.form(logId)?.issues[0]?.attachments[0];
  if (first && random.chance(0.3)) steps.push(() => world.attempt(phone, logs.detach(logId, first.id)));
  if (random.chance(0.8)) steps.push(() => submit(world, phone, logId));
  if (random.chance(0.25)) {
    steps.push(
      () => clock.advance(random.pick([0, 3, 50, 700])),
      () => type(world, phone, logId),
    );
    if (random.chance(0.6)) steps.push(() => submit(world, phone, logId));
  }
  steps.push(async () => {
    const notes = openLogs.form(logId)?.notes;
    const { ended } = await world.attempt(phone, logs.close(logId));
    if (ended === 'done' && notes) witness.drafts.push({ ...place, notes });
  });

  for (const step of steps) if (phone.isRunning()) await step();
}

export async function writeNewLog(world: World, phone: SimulatedPhone): Promise<void> {
  const { logs } = phone.account;
  const logId = logs.create();
  world.witness.ownerOfLog.set(logId, placeOf(phone, logId).ownerId);
  if (!(await world.attempt(phone, logs.open(logId))).value) return;
  logs.edit(logId, () => sampleForm(world.random, world.random.between(1, DAYS)));
  await workOn(world, phone, logId);
}

export async function editLog(world: World, phone: SimulatedPhone, logId = anyLog(world, phone)): Promise<void> {
  if (logId && (await world.attempt(phone, phone.account.logs.open(logId))).value) await workOn(world, phone, logId);
}

export async function emailLog(world: World, phone: SimulatedPhone, logId = anyLog(world, phone)): Promise<void> {
  const { logs, queue } = phone.account;
  const form = logId && (await world.attempt(phone, logs.read(logId))).value;
  if (!logId || !form || !phone.isRunning()) return;

  const place = placeOf(phone, logId);
  const subject = `Log ${world.random.uuid()}`;
  const options = { recipients: ['office@mine.example'], subject, attachFiles: false };
  const { ended } = await world.attempt(phone, logs.email(logId, options));
  const itemId = queue.of(logId).find((item) => item.kind === 'email' && item.options.subject === subject)?.id;
  world.trace(`${world.nameOf(phone)}: email ${logId} "${subject}" ${ended}`);
  if (ended !== 'failed') world.witness.emails.push({ ...place, form, subject, itemId, told: ended === 'done' });
}

export async function deleteLog(world: World, phone: SimulatedPhone, logId = anyLog(world, phone)): Promise<void> {
  if (!logId) return;
  const place = placeOf(phone, logId);
  world.witness.meantDeleted.add(logId);
  world.witness.withdraw(place, itemIdsOf(phone, logId));
  const { ended } = await world.attempt(phone, phone.account.logs.remove(logId));
  world.trace(`${world.nameOf(phone)}: delete ${logId} ${ended}`);
  if (ended === 'done') world.witness.toldDeleted.push(place);
}
