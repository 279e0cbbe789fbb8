import type { OutgoingMail } from '../../server/mail/mailer';
import { startTestServer, type TestAccount, type TestServer } from '../../tests/support/testServer';
import { realBackend, type Backend } from '../backend';
import { SimulatedPhone } from '../phone';
import { Random } from '../random';
import { VirtualClock } from '../virtualClock';
import { Losses } from './losses';
import { takeMail } from './messages';
import type { Obstacles } from './obstacles';
import type { PeopleEdit } from './people';
import { Witness } from './witness';

const LONGEST_ACTION_MS = 10 * 60_000;

export type Outcome<Value> = { ended: 'done'; value: Value } | { ended: 'failed' | 'killed'; value?: undefined };

/** One run: the real server, two accounts and two phones on one virtual clock. */
export class World {
  readonly clock = new VirtualClock();
  readonly witness = new Witness();
  readonly losses = new Losses();
  readonly mail: OutgoingMail[] = [];
  readonly peopleEdits: PeopleEdit[] = [];
  readonly obstacles = new Map<SimulatedPhone, Obstacles>();
  readonly random: Random;
  server!: TestServer;
  accounts!: TestAccount[];
  phones!: SimulatedPhone[];
  faults = 0;
  filesToFollow = 0;
  mailIsDown = false;
  clockJumped = false;
  serverAheadMs = 0;

  private constructor(
    seed: number,
    readonly trace: (line: string) => void,
  ) {
    this.random = new Random(seed);
  }

  static async create(seed: number, trace: (line: string) => void): Promise<World> {
    const world = new World(seed, (line) => trace(`${(world.clock.elapsed() / 1000).toFixed(3)}s ${line}`));
    const { clock, witness, random } = world;

    world.server = await startTestServer({
      now: () => clock.now() + world.serverAheadMs,
      mailer: {
        delivery: 'smtp',
        async send(mail) {
          if (world.mailIsDown) throw new Error('The mail server is down');
          return takeMail(world, mail);
        },
      },
    });
    world.accounts = [await world.server.addAccount('a@mine.example'), await world.server.addAccount('b@mine.example')];

    const routes = realBackend(world.server.app);
    const backend: Backend = async (request) => {
      const reply = await routes(request);
      world.trace(
        `server: ${request.method} ${request.path.replace(/(cursor|history)=.*|(?<=media\/).*/, '…')} ${reply.status}`,
      );
      witness.overhear(request, reply);
      return reply;
    };
    world.phones = [new SimulatedPhone(clock, backend, random), new SimulatedPhone(clock, backend, random)];
    return world;
  }

  nameOf(phone: SimulatedPhone): string {
    return `phone ${this.phones.indexOf(phone) + 1}`;
  }

  /** Lets time pass until the action ends, or the app that it runs in dies. */
  async attempt<Value>(phone: SimulatedPhone, action: Promise<Value>): Promise<Outcome<Value>> {
    let outcome: Outcome<Value> | undefined;
    action.then(
      (value) => (outcome = { ended: 'done', value }),
      () => (outcome = { ended: 'failed' }),
    );
    const ended = await this.clock.advanceUntil(() => outcome !== undefined || !phone.isRunning(), LONGEST_ACTION_MS);
    if (!ended) throw new Error(`An action on ${this.nameOf(phone)} never ended`);
    return outcome ?? { ended: 'killed' };
  }

  /** Has the app open on that phone, as far as faults allow. */
  async ensureRunning(phone: SimulatedPhone): Promise<boolean> {
    if (!phone.isRunning()) await this.attempt(phone, phone.launch());
    return phone.isRunning();
  }
}
