import type { OutboxEntry } from '../../src/outbox/outboxEntries';
import { pageReply, type ServerRequest } from '../backend';
import type { NetworkFault } from '../network';
import type { SimulatedPhone } from '../phone';
import type { Report } from './findings';
import { entriesOf } from './outboxActions';
import type { World } from './world';

// Faults that stick to some requests for the whole of a run, and the check that they hold up nothing else.

const WEAK_LINK = { bitsPerSecond: 200e3, roundTripMs: 300 };
/** More than any photo or recording of a run, and less than any video. */
const LARGE_BYTES = 2 ** 20;
const LONGEST_HOLD_UP_MS = 24 * 3_600_000;

const BLOCKS: NetworkFault[] = [
  { kind: 'answer', reply: pageReply(403) },
  { kind: 'answer', reply: pageReply(502) },
  { kind: 'lose_request' },
  { kind: 'lose_request', hangs: true },
];

export class Obstacles {
  /** No video gets through: the signal never lasts that long, or a proxy refuses it. */
  readonly videos?: { windowMs: number } | 'refused';
  private readonly block: NetworkFault;
  private readonly blocks: 'nothing' | 'emails' | 'someLogs';

  constructor(
    private readonly world: World,
    phone: SimulatedPhone,
  ) {
    const { random } = world;
    const videos = random.weighted({ pass: 5, fitNoWindow: 4, refused: 1 });
    if (videos === 'refused') this.videos = videos;
    if (videos === 'fitNoWindow') {
      this.videos = { windowMs: random.between(8_000, 45_000) };
      phone.network.link.speed = WEAK_LINK;
    }
    this.block = random.pick(BLOCKS);
    this.blocks = random.weighted({ nothing: 7, emails: 1, someLogs: 2 });
  }

  faultFor(request: ServerRequest): NetworkFault | undefined {
    const { method, path, upload } = request;
    if (path === '/email' && this.blocks === 'emails') return this.block;
    if (method === 'PUT' && this.blocksLog(path.split('/')[2] ?? '')) return this.block;
    if (!this.videos || !upload || upload.bytes.length < LARGE_BYTES) return undefined;

    if (this.videos !== 'refused') {
      const windowBytes = (this.videos.windowMs * WEAK_LINK.bitsPerSecond) / 8_000;
      return { kind: 'cut', at: windowBytes / upload.bytes.length, hangs: this.world.random.chance(0.4) };
    }
    const reply = pageReply(413);
    this.world.witness.overhear(request, reply);
    return { kind: 'answer', reply };
  }

  standInWayOf(entry: OutboxEntry): boolean {
    const { kind, logId } = entry.item;
    return this.stopVideoOf(entry) || (kind === 'email' ? this.blocks === 'emails' : this.blocksLog(logId));
  }

  stopVideoOf({ files }: OutboxEntry): boolean {
    return Boolean(this.videos) && files.some((file) => !file.uploaded && file.attachment.sizeBytes >= LARGE_BYTES);
  }

  private blocksLog(logId: string): boolean {
    return this.blocks === 'someLogs' && logId < '5';
  }
}

/** What should have gone by now, although the obstacles still stand. */
function needlesslyWaiting(world: World, phone: SimulatedPhone, obstacles: Obstacles): OutboxEntry[] {
  const entries = entriesOf(world, phone);
  const { held } = phone.account.runner.order();
  return entries.filter((entry) => {
    const { item, state } = entry;
    if (state === 'failed' || obstacles.standInWayOf(entry)) return false;
    if (!held.includes(item)) return true;
    const [submit, ...others] = entries.filter((other) => other !== entry && other.item.logId === item.logId);
    const isHeldByVideo = submit?.item.kind === 'submit' && submit.state !== 'failed' && obstacles.stopVideoOf(submit);
    return item.kind === 'email' && isHeldByVideo && others.length === 0;
  });
}

/** Call once every other fault has ended. */
export async function auditHoldUps(world: World, phone: SimulatedPhone, report: Report): Promise<void> {
  const obstacles = world.obstacles.get(phone);
  const runner = phone.isRunning() ? phone.keeper.account()?.runner : undefined;
  if (!obstacles || !runner) return;

  const waiting = (): OutboxEntry[] =>
    runner.status.getState().needsSignIn ? [] : needlesslyWaiting(world, phone, obstacles);
  await world.clock.advanceUntil(() => waiting().length === 0, LONGEST_HOLD_UP_MS);
  for (const { item, reason } of waiting()) report('stuck', `${item.kind} of ${item.logId} was held up: ${reason}`);
}
