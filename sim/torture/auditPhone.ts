import { attachmentsOf, type Attachment } from '../../src/rules/log/dailyLog';
import { localMonth } from '../../src/rules/values/calendar';
import type { SimulatedPhone } from '../phone';
import { revisionsHeld, wasDeletedLater, wasGivenUpAfterLoss } from './audit';
import { filedOn } from './auditTruth';
import type { Report } from './findings';
import { entriesOf } from './outboxActions';
import { grewFrom } from './witness';
import type { World } from './world';

// The checks on the account that is signed in on one phone.

/** Whatever is shown Failed must have been refused, by the server or for want of a file. */
export function auditFailures(world: World, phone: SimulatedPhone, report: Report): void {
  const { witness } = world;
  for (const { item, state, reason } of entriesOf(world, phone)) {
    const submission = witness.submissions.find(({ itemId }) => itemId === item.id);
    const email = witness.emails.find(({ itemId }) => itemId === item.id);
    const isReal = submission ? witness.wasRefused(submission) : !email || witness.wasRefused(email, email.subject);
    const asksAboutReturn = item.kind === 'delete' && item.cameBack && world.losses.happened;
    if (state === 'failed' && !asksAboutReturn && !witness.refused.has(item.id) && (!isReal || item.kind === 'delete'))
      report('stuck', `failed without a refusal: ${reason}`);
  }
}

function auditCount({ witness, clock, losses }: World, phone: SimulatedPhone, report: Report): void {
  const { queue, profile } = phone.account;
  const months = new Set(
    [-366, -365, -364, -1, 0, 1, 364, 365, 366].map((days) => localMonth(clock.now() + days * 86_400_000)),
  );
  const counted = [...months].reduce((sum, month) => sum + queue.submissionsIn(month), 0);
  const taps = witness.submissions.filter((tap) => tap.phone === phone && tap.ownerId === profile.user().id);
  // A refusal gives its submission back, and a phone starts from what others had sent before its first pull.
  const told = taps.filter((tap) => tap.told && !witness.wasRefused(tap)).length;
  const inherited = phone.network.traffic
    .filter(({ request, reply }) => request.path.startsWith('/usage') && reply?.status === 200)
    .reduce((sum, { reply }) => sum + Number(/"submissions":(\d+)/.exec(String(reply?.bytes))?.[1] ?? 0), 0);
  if (counted < told && !losses.accountWasRemade(profile.user().email))
    report('lost', `${counted} submissions counted of ${told}`);
  if (counted > taps.length + inherited) report('duplicated', `${counted} submissions counted of ${taps.length}`);
}

export async function auditPhone(world: World, phone: SimulatedPhone, report: Report): Promise<void> {
  const { witness, clock, server } = world;
  const { logList, logs, files, profile, damaged } = phone.account;
  const ownerId = profile.user().id;
  const name = world.nameOf(phone);

  for (const { item, reason } of entriesOf(world, phone))
    report('stuck', `${name}: ${item.kind} of ${item.logId}: ${reason}`);
  for (const record of damaged.getState()) report('lost', `${name}: ${record} is damaged`);
  auditCount(world, phone, report);

  const held = (await revisionsHeld(world)).filter((revision) => revision.ownerId === ownerId).map(({ log }) => log);
  const live = await server.context.db.selectFrom('logs').select('id').where('slot', 'is not', null).execute();
  const isLive = (logId: string): boolean => live.some(({ id }) => id === logId);
  for (const { id } of held) if (isLive(id) && !logList.summary(id)) report('stuck', `${name} never pulled ${id}`);

  const versions = held.map((log) => log.notes);
  const attachmentIds: string[] = [];
  for (const { id, status } of logList.state.getState()) {
    const form = await clock.waitFor(logs.read(id));
    const newest = isLive(id) ? held.findLast((log) => log.id === id) : undefined;
    if (witness.ownerOfLog.get(id) !== ownerId) report('leaked', `${name} shows another account's log ${id}`);
    if (status === 'submitted' && form?.notes !== newest?.notes) report('stuck', `${name} is out of date on ${id}`);
    versions.push(form?.notes ?? '');
    attachmentIds.push(...(form?.issues ?? []).flatMap((issue) => issue.attachments.map((file) => file.id)));
  }

  for (const draft of witness.drafts) {
    if (draft.phone !== phone || draft.ownerId !== ownerId || draft.withdrawn) continue;
    const survives = versions.some((notes) => grewFrom(notes, draft.notes));
    const wasEnded = [wasDeletedLater, wasGivenUpAfterLoss].some((test) => test(world, draft.logId, draft.notes));
    if (!survives && !wasEnded) report('lost', `${name}: saved draft "${draft.notes}"`);
  }

  // A draft may have dropped a file that the submitted revision beneath it still names.
  attachmentIds.push(...filedOn(phone).flatMap((log) => attachmentsOf<Attachment>(log).map(({ id }) => id)));
  await clock.waitFor(files.sweep());
  for (const fileName of phone.filesOf(ownerId).keys()) {
    if (!attachmentIds.includes(fileName.slice(0, 36))) report('leaked', `${name}: stray file ${fileName}`);
  }
}
