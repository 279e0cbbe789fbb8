import { pageReply, type ServerRequest } from '../backend';
import type { WriteFault } from '../flash';
import type { NetworkFault } from '../network';
import type { SimulatedPhone } from '../phone';
import { errorReply } from '../standIn';
import { Obstacles } from './obstacles';
import type { World } from './world';

const YEAR_MS = 365 * 86_400_000;
const WRITE_FAULTS: WriteFault[] = ['fail', 'fail_but_linger', 'kill_before', 'kill_after', 'kill_halfway'];
const SPEEDS = [
  { bitsPerSecond: 20e6, roundTripMs: 40 },
  { bitsPerSecond: 10e6, roundTripMs: 600 },
  { bitsPerSecond: 200e3, roundTripMs: 300 },
];

function networkFault({ random, witness }: World, request: ServerRequest): NetworkFault {
  const hangs = random.chance(0.4);
  const kind = random.weighted({ lose_request: 3, lose_reply: 5, cut: 3, repeat: 3, portal: 3, busy: 3, refuse: 1 });
  if (kind === 'cut') return { kind, at: 0.05 + random.fraction() * 0.9, hangs };
  if (kind === 'repeat') return { kind, afterMs: random.pick([0, 50, 20_000, 600_000]) };
  if (kind === 'portal') return { kind: 'answer', reply: pageReply(random.pick([200, 302, 401, 403, 404, 408, 502])) };

  if (kind === 'refuse' && (request.method === 'PUT' || request.upload)) {
    const reply = request.upload ? pageReply(413) : errorReply('invalid');
    witness.overhear(request, reply);
    return { kind: 'answer', reply };
  }
  if (kind === 'busy' || kind === 'refuse') {
    const rationed = errorReply('rate_limited', {}, { 'retry-after': String(random.between(1, 900)) });
    return { kind: 'answer', reply: random.chance(0.3) ? rationed : errorReply('unavailable') };
  }
  return { kind, hangs };
}

/** From now on, a share of this phone's writes and requests go wrong. Each run has rates of its own. */
export function startFaults(world: World, phone: SimulatedPhone): void {
  const { random } = world;
  const writeRate = random.pick([0, 0.01, 0.04, 0.1]);
  const requestRate = random.pick([0.05, 0.2, 0.5]);

  function strike<Fault>(fault: Fault, description: string): Fault {
    world.faults += 1;
    world.trace(`${world.nameOf(phone)}: fault ${description}`);
    return fault;
  }

  phone.storageMs = () => random.between(0, 4);
  phone.network.link.speed = random.pick(SPEEDS);
  const obstacles = new Obstacles(world, phone);
  world.obstacles.set(phone, obstacles);
  phone.flash.interfere = (name) => {
    const fault = random.chance(writeRate) ? random.pick(WRITE_FAULTS) : undefined;
    return fault && strike(fault, `${fault} at ${name.split('/').slice(2).join('/') || name}`);
  };
  phone.network.interfere = (request) => {
    const fault =
      obstacles.faultFor(request) ?? (random.chance(requestRate) ? networkFault(world, request) : undefined);
    const status = fault?.kind === 'answer' ? ` ${fault.reply.status}` : '';
    return fault && strike(fault, `${fault.kind}${status} on ${request.method} ${request.path.slice(0, 14)}`);
  };
}

/** Only the phone's obstacles remain. */
export function endPassingFaults(world: World, phone: SimulatedPhone): void {
  phone.flash.interfere = () => undefined;
  phone.network.interfere = (request) => world.obstacles.get(phone)?.faultFor(request);
  world.mailIsDown = false;
}

/** Things that befall a phone between the user's actions. */
export const MISHAPS = {
  kill: (_world: World, phone: SimulatedPhone): void => phone.kill(),
  loseSignal: (_world: World, phone: SimulatedPhone): void => phone.setOnline(false),
  loseSignalUnnoticed: (_world: World, phone: SimulatedPhone): void => phone.network.setUp(false),
  jumpClock(world: World, phone: SimulatedPhone): void {
    world.clockJumped = true;
    phone.clockErrorMs = world.random.pick([-YEAR_MS, YEAR_MS, -20 * 60_000, 0]);
  },
  toggleMail(world: World): void {
    world.mailIsDown = !world.mailIsDown;
  },
  async expireSessions({ server }: World): Promise<void> {
    await server.context.db.deleteFrom('sessions').execute();
  },
  loseFile({ random, witness, accounts }: World, phone: SimulatedPhone): void {
    const files = phone.filesOf(random.pick(accounts).user.id);
    const name = random.pick([...files.keys()]);
    if (!files.delete(name)) return;
    witness.refused.add(name.slice(0, 36));
    witness.lostFromPhone.add(name.slice(0, 36));
  },
};
