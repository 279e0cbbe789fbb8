import type { SimulatedPhone } from '../phone';
import { deleteLog, editLog, emailLog, writeNewLog } from './logActions';
import { backUp, suffer } from './losses';
import type { World } from './world';

// The hardest loss, which chance alone seldom brings about: a restore takes a correction that only one phone has, and
// both phones go on working on that log before either has noticed. Faults strike throughout, so any step may fail.

const SENDING_MS = 40_000;

async function act(world: World, phone: SimulatedPhone, action: () => Promise<unknown> | void): Promise<void> {
  if ((await world.ensureRunning(phone)) && phone.keeper.account()) await action();
}

async function connect(world: World, phone: SimulatedPhone): Promise<void> {
  await act(world, phone, () => phone.setOnline(true));
  await world.clock.advance(SENDING_MS);
}

function sharedLog({ phones, random }: World): string | undefined {
  const [first = [], second = []] = phones.map((phone) => {
    const logs = (phone.isRunning() && phone.keeper.account()?.logList.state.getState()) || [];
    return logs.filter(({ status }) => status === 'submitted').map(({ id }) => id);
  });
  return random.pick(first.filter((id) => second.includes(id)));
}

export async function loseCorrection(world: World): Promise<void> {
  const { random, phones } = world;
  const [author, rival] = random.chance(0.5) ? [phones[0]!, phones[1]!] : [phones[1]!, phones[0]!];
  if (!sharedLog(world)) await act(world, author, () => writeNewLog(world, author));
  for (const phone of [author, rival]) await connect(world, phone);
  const logId = sharedLog(world);
  if (!logId) return;

  await backUp(world);
  rival.setOnline(false);
  await act(world, author, () => editLog(world, author, logId));
  await connect(world, author);
  author.setOnline(false);
  await suffer(world, 'restore');

  if (random.chance(0.6)) await act(world, rival, () => editLog(world, rival, logId));
  await connect(world, rival);
  const next = random.pick([undefined, editLog, emailLog, deleteLog]);
  await act(world, author, () => next?.(world, author, logId));
  await connect(world, author);
}
