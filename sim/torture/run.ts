import { sweep } from '../../server/services/sweep';
import type { SimulatedPhone } from '../phone';
import { auditLogs, auditMail, auditServerFiles, auditTraffic } from './audit';
import { auditFailures, auditPhone } from './auditPhone';
import { auditTruth } from './auditTruth';
import { endPassingFaults, MISHAPS, startFaults } from './faults';
import { auditFilesToFollow } from './filesToFollow';
import type { Finding, Report } from './findings';
import { deleteLog, editLog, emailLog, writeNewLog } from './logActions';
import { renameOwners } from './losses';
import { planLosses } from './lossPlan';
import { setDefaultRecipients } from './messages';
import { auditHoldUps } from './obstacles';
import {
  accountOf,
  choose,
  chooseSomething,
  entriesOf,
  signInAs,
  switchAccount,
  takeOverEarlier,
} from './outboxActions';
import { auditPeopleEdits, auditPeopleOn, editPeople } from './people';
import { auditSubmitEmails } from './submitEmails';
import { World } from './world';

const PAUSES_MS = [0, 2, 30, 300, 2_000, 15_000, 45_000, 200_000];
const HOUR_MS = 3_600_000;
const MOST_CHOICES = 60;
const MOST_ROUNDS = 8;

const ACTIONS = {
  writeNewLog,
  editLog: (world: World, phone: SimulatedPhone) => editLog(world, phone),
  emailLog,
  deleteLog,
  editPeople,
  chooseSomething,
  switchAccount,
  freeSpace: (world: World, phone: SimulatedPhone) => world.attempt(phone, phone.account.files.freeDelivered()),
  sweep: (world: World, phone: SimulatedPhone) => world.attempt(phone, phone.account.files.sweep()),
  comeBack: (_world: World, phone: SimulatedPhone) => void phone.keeper.wake(),
  sendNow: (_world: World, phone: SimulatedPhone) => void phone.account.runner.sendNow(),
  reconnect(_world: World, phone: SimulatedPhone) {
    phone.setOnline(true);
    phone.setOnline(true);
  },
};

const ACTION_WEIGHTS = {
  writeNewLog: 12,
  editLog: 14,
  emailLog: 3,
  deleteLog: 3,
  editPeople: 10,
  chooseSomething: 8,
  switchAccount: 2,
  freeSpace: 1,
  sweep: 1,
  comeBack: 3,
  sendNow: 3,
  reconnect: 10,
};

const MISHAP_WEIGHTS = {
  kill: 5,
  loseSignal: 6,
  loseSignalUnnoticed: 2,
  jumpClock: 2,
  toggleMail: 1,
  expireSessions: 1,
  loseFile: 2,
};

async function takeStep(world: World): Promise<void> {
  const { random, phones, accounts } = world;
  const phone = random.pick(phones);

  if (random.chance(0.25)) {
    const mishap = random.weighted(MISHAP_WEIGHTS);
    world.faults += 1;
    world.trace(`${world.nameOf(phone)}: ${mishap}`);
    return MISHAPS[mishap](world, phone);
  }
  if (!(await world.ensureRunning(phone))) return;

  const account = phone.keeper.account();
  if (!account || (account.runner.status.getState().needsSignIn && random.chance(0.5))) {
    phone.setOnline(true);
    return signInAs(world, phone, accountOf(world, phone) ?? random.pick(accounts));
  }
  await takeOverEarlier(world, phone);
  if (!phone.isRunning() || !phone.keeper.account()) return;
  const action = random.weighted(ACTION_WEIGHTS);
  world.trace(`${world.nameOf(phone)}: ${action}`);
  await ACTIONS[action](world, phone);
}

/** Leaves the app to its own timers, as a wake would hide a runner that had stopped. Signs in again if it asks. */
async function drain(world: World, phone: SimulatedPhone): Promise<void> {
  const isAsking = (): boolean => phone.account.runner.status.getState().needsSignIn;
  const hasWork = (): boolean => {
    const { line, aside } = phone.account.runner.order();
    return line.length + aside.length > 0;
  };
  await world.clock.advanceUntil(() => !hasWork() || isAsking(), 6 * HOUR_MS);
  if (!isAsking()) return;
  await signInAs(world, phone, accountOf(world, phone)!);
  await world.clock.advanceUntil(() => !hasWork(), 6 * HOUR_MS);
}

/** Visits each account on each phone, starting with whoever is signed in there now. */
async function everywhere(world: World, visit: (phone: SimulatedPhone) => Promise<void>): Promise<void> {
  for (const phone of world.phones) {
    await world.ensureRunning(phone);
    await takeOverEarlier(world, phone);
    const currentId = phone.keeper.account()?.profile.user().id;
    const accounts = world.accounts[1]?.user.id === currentId ? [...world.accounts].reverse() : world.accounts;
    for (const account of accounts) {
      if (account.user.id !== currentId) await signInAs(world, phone, account);
      await drain(world, phone);
      await visit(phone);
    }
  }
}

/** Answers whatever the outbox asks, until nothing is left or nothing more moves. */
async function settle(world: World, phone: SimulatedPhone, report: Report): Promise<void> {
  for (let round = 0; round < MOST_CHOICES; round++) {
    auditFailures(world, phone, report);
    const entries = entriesOf(world, phone);
    const isHeldEmail = (entry: (typeof entries)[number]): boolean =>
      entry.item.kind === 'email' && phone.account.logList.summary(entry.item.logId)?.status === 'draft';
    const entry = entries.find(({ state }) => state === 'failed') ?? entries.find(isHeldEmail);
    if (!entry) return;

    const choices = entry.choices.filter(
      (choice) => choice !== 'edit' && (choice !== 'cancel' || entry.item.kind !== 'submit'),
    );
    await choose(world, phone, entry, world.random.pick(choices));
    await drain(world, phone);
  }
}

/** Pulls, and sends what that has found missing. A restore may have ended the session. */
async function sync(world: World, phone: SimulatedPhone): Promise<void> {
  for (let pass = 0; pass < 2; pass++) {
    await world.clock.waitFor(phone.keeper.wake());
    await drain(world, phone);
  }
}

/** One phone's repair can give the other something to repair or decide, so they take turns until neither writes. */
async function settleLosses(world: World, report: Report): Promise<void> {
  const countWrites = (): number =>
    world.phones
      .flatMap(({ network }) => network.traffic)
      .filter(({ request }) => request.method !== 'GET' && !request.path.startsWith('/auth')).length;

  await sweep(world.server.context);
  for (let round = 0, before = -1; before < countWrites(); round++) {
    if (round === MOST_ROUNDS) return report('stuck', 'the phones never stop putting the server right');
    before = countWrites();
    await everywhere(world, async (phone) => {
      await sync(world, phone);
      await settle(world, phone, report);
    });
  }
  renameOwners(world);
}

async function healAndAudit(world: World, report: Report): Promise<void> {
  world.trace('The network heals');
  for (const phone of world.phones) {
    endPassingFaults(world, phone);
    if (world.random.chance(0.5)) phone.setOnline(true);
    else phone.network.setUp(true);
  }
  for (const phone of world.phones) await auditHoldUps(world, phone, report);
  world.trace('The obstacles go');
  world.obstacles.clear();
  await everywhere(world, (phone) => settle(world, phone, report));
  // Delayed repeats are still on their way.
  await world.clock.advance(11 * 60_000);
  if (world.losses.backup) await settleLosses(world, report);

  for (const phone of world.phones) {
    phone.kill();
    phone.setOnline(true);
  }
  await everywhere(world, async (phone) => {
    await world.clock.waitFor(phone.keeper.wake());
    await drain(world, phone);
    await world.clock.waitFor(phone.keeper.wake());
    await auditPeopleOn(world, phone, report);
    await auditTruth(world, phone, report);
    await auditPhone(world, phone, report);
  });
  await auditLogs(world, report);
  await auditPeopleEdits(world, report);
  auditMail(world, report);
  await auditSubmitEmails(world, report);
  await auditFilesToFollow(world, report);
  auditTraffic(world, report);
  await auditServerFiles(world, report);
}

/** One seeded run: a stretch of work under faults, then calm, then the checks. */
export async function runOnce(
  seed: number,
  trace: (line: string) => void = () => {},
): Promise<{ faults: number; serverLost: boolean; filesToFollow: number; findings: Finding[] }> {
  const world = await World.create(seed, trace);
  const { random, clock, phones, accounts } = world;
  const findings: Finding[] = [];
  try {
    await setDefaultRecipients(world);
    for (const phone of phones) {
      await world.ensureRunning(phone);
      await signInAs(world, phone, accounts[0]!);
      startFaults(world, phone);
    }
    const steps = random.between(10, 45);
    const losses = planLosses(world, steps);
    for (let step = 0; step < steps; step++) {
      await losses.get(step)?.(world);
      await takeStep(world);
      await clock.advance(random.pick(PAUSES_MS));
    }
    await healAndAudit(world, (kind, what) => findings.push({ kind, what }));
  } catch (error) {
    findings.push({ kind: 'stuck', what: error instanceof Error ? String(error.stack) : String(error) });
  } finally {
    for (const phone of phones) phone.kill();
    await world.server.close();
  }
  const { faults, losses, filesToFollow } = world;
  return { faults, serverLost: losses.happened, filesToFollow, findings };
}
