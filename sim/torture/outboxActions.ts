import type { OutboxChoice } from '../../src/outbox/choices';
import { outboxEntries, type OutboxEntry } from '../../src/outbox/outboxEntries';
import type { TestAccount } from '../../tests/support/testServer';
import type { SimulatedPhone } from '../phone';
import { editLog, itemIdsOf } from './logActions';
import type { World } from './world';

// What a supervisor does on the Outbox and sign-in screens.

export function entriesOf({ clock }: World, { account }: SimulatedPhone): OutboxEntry[] {
  return outboxEntries(account.runnerStorage, account.runner, clock.now());
}

export async function choose(
  world: World,
  phone: SimulatedPhone,
  { item }: OutboxEntry,
  choice: OutboxChoice,
): Promise<void> {
  const { witness } = world;
  const { logId, failure } = item;
  world.trace(`${world.nameOf(phone)}: ${choice} on ${item.kind} of ${logId} (${failure?.cause ?? 'waiting'})`);
  if (choice === 'edit') return editLog(world, phone, logId);

  if (choice === 'keepMine' || (choice === 'cancel' && item.kind === 'delete')) witness.keptMine.add(logId);
  if (choice === 'takeOther') witness.gaveWay.add(logId);
  if (choice === 'keepMine' && failure?.cause === 'duplicate_log') witness.replacedBy.set(failure.current.id, logId);
  if (choice === 'sendWithout' && failure?.cause === 'file') witness.sentWithout.add(failure.attachmentId);
  if (choice === 'takeOther') for (const id of itemIdsOf(phone, logId)) witness.refused.add(id);
  if (choice === 'takeOther') witness.withdraw({ phone, logId, ownerId: '' }, itemIdsOf(phone, logId));
  if (choice === 'takeOther' || (choice === 'cancel' && item.kind === 'email')) witness.emailGivenUp.add(logId);
  if (choice === 'cancel') witness.withdraw({ phone, logId: '', ownerId: '' }, [item.id]);
  await world.attempt(phone, phone.account.outbox[choice](item.id));
}

export async function chooseSomething(world: World, phone: SimulatedPhone): Promise<void> {
  const entries = entriesOf(world, phone).filter(({ choices }) => choices.length > 0);
  const failed = entries.filter(({ state }) => state === 'failed');
  const entry = world.random.pick(failed.length > 0 || world.random.chance(0.7) ? failed : entries);
  if (entry) await choose(world, phone, entry, world.random.pick(entry.choices));
}

export async function signInAs(world: World, phone: SimulatedPhone, account: TestAccount): Promise<void> {
  const { ended } = await world.attempt(phone, phone.signIn(account));
  world.trace(`${world.nameOf(phone)}: sign in as ${account.email} ${ended}`);
  await takeOverEarlier(world, phone);
}

/** Accepts the offer of an earlier account's logs, if there is one. */
export async function takeOverEarlier(world: World, phone: SimulatedPhone): Promise<void> {
  const session = phone.isRunning() ? phone.keeper.state.getState() : undefined;
  if (session?.phase !== 'signed-in' || session.earlierLogs === undefined) return;
  const { ended } = await world.attempt(phone, phone.keeper.takeOverEarlier());
  world.trace(`${world.nameOf(phone)}: take over ${session.earlierLogs} logs ${ended}`);
}

/** The account that now has the email with which this phone is signed in. */
export function accountOf({ accounts }: World, phone: SimulatedPhone): TestAccount | undefined {
  return accounts.find(({ email }) => email === phone.keeper.account()?.profile.user().email);
}

export async function switchAccount(world: World, phone: SimulatedPhone): Promise<void> {
  if (world.random.chance(0.7)) await world.attempt(phone, phone.keeper.signOut());
  if (phone.isRunning()) await signInAs(world, phone, world.random.pick(world.accounts));
}
