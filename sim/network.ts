import type { HttpReply, JsonExchange, Transport } from '../src/types/transport';
import type { Backend, ServerReply, ServerRequest } from './backend';
import { Link, type LinkSpeed } from './link';
import type { MemoryFolder } from './memoryFolder';
import type { VirtualClock } from './virtualClock';

const HEADER_BYTES = 400;

export type NetworkFault =
  /** The request never arrives. With `hangs`, here and below, the phone hears nothing at all instead of an error. */
  | { kind: 'lose_request'; hangs?: boolean }
  | { kind: 'lose_reply'; hangs?: boolean }
  | { kind: 'cut'; at: number; hangs?: boolean }
  /** A second copy reaches the server later. */
  | { kind: 'repeat'; afterMs: number }
  /** Something answers in the server's place. */
  | { kind: 'answer'; reply: ServerReply };

export type Traffic = { at: number; endedAt?: number; request: ServerRequest; reply?: ServerReply };

type Watch = Pick<JsonExchange, 'signal' | 'onProgress'>;

/** One phone's way to the server, in virtual time. */
export class Network {
  readonly link: Link;
  /** Every request that the phone began, with the server's reply if it got that far. */
  readonly traffic: Traffic[] = [];
  interfere: (request: ServerRequest) => NetworkFault | undefined = () => undefined;
  private up = true;
  private readonly underWay = new Set<() => void>();

  constructor(
    private readonly clock: VirtualClock,
    private readonly backend: Backend,
    speed: LinkSpeed = { bitsPerSecond: 20e6, roundTripMs: 40 },
  ) {
    this.link = new Link(clock, speed);
  }

  /** Going down leaves what is under way hanging, as lost signal does; new requests fail at once. */
  setUp(up: boolean): void {
    this.up = up;
    if (!up) for (const stall of [...this.underWay]) stall();
  }

  transport({ files }: MemoryFolder): Transport {
    const pathOf = (url: string): string => url.slice(new URL(url).origin.length);
    const asText = ({ bytes, ...reply }: ServerReply): HttpReply => ({ ...reply, body: bytes.toString() });
    return {
      send: ({ method, url, headers, body, ...watch }) =>
        this.exchange({ method, path: pathOf(url), headers, body }, watch).then(asText),
      upload: async ({ url, headers, fields, fileName, mimeType, ...watch }) => {
        const bytes = files.get(fileName);
        if (!bytes) throw new Error('Network Error');
        const upload = { fields, bytes, mimeType };
        return asText(await this.exchange({ method: 'POST', path: pathOf(url), headers, upload }, watch));
      },
      download: async ({ url, headers, fileName, sizeBytes, ...watch }) => {
        const reply = await this.exchange({ method: 'GET', path: pathOf(url), headers }, watch);
        if (reply.status !== 200) return asText(reply);
        if (reply.bytes.length !== sizeBytes) throw new Error('The download has the wrong size');
        files.set(fileName, reply.bytes);
        return { ...reply, body: '' };
      },
    };
  }

  private exchange(request: ServerRequest, { signal, onProgress }: Watch): Promise<ServerReply> {
    const { clock, link, backend } = this;
    const traffic: Traffic = { at: clock.elapsed(), request };
    this.traffic.push(traffic);
    const fault = this.up ? this.interfere(request) : { kind: 'lose_request' as const };
    const oneWayMs = link.speed.roundTripMs / 2;

    return new Promise<ServerReply>((resolve, reject) => {
      let stopSending: (() => void) | undefined;
      const stall = (): boolean => {
        stopSending?.();
        return this.underWay.delete(stall);
      };
      const breakOff = (hangs?: boolean): void => {
        if (stall() && !hangs) reject(new Error('Network Error'));
      };

      // Once it has left the phone, a request reaches the server whatever becomes of the phone.
      const arrive = async (): Promise<void> => {
        if (fault?.kind === 'cut') {
          if (request.upload) await backend({ ...request, upload: { ...request.upload, cutAt: fault.at } });
          return breakOff(fault.hangs);
        }
        const reply = fault?.kind === 'answer' ? fault.reply : await backend(request);
        traffic.reply = reply;
        if (fault?.kind === 'repeat') clock.after(fault.afterMs, () => backend(request));
        if (fault?.kind === 'lose_reply') return breakOff(fault.hangs);
        clock.after(oneWayMs, () => stall() && resolve(reply));
      };

      this.underWay.add(stall);
      signal.addEventListener('abort', () => {
        stall();
        reject(new Error('Aborted'));
      });
      if (fault?.kind === 'lose_request') return void clock.after(1, () => breakOff(fault.hangs));

      const share = fault?.kind === 'cut' ? fault.at : 1;
      const sizeBytes = HEADER_BYTES + (request.upload?.bytes.length ?? request.body?.length ?? 0) * share;
      stopSending = link.transfer(
        sizeBytes,
        (sent) => onProgress(sent * share),
        () => clock.after(oneWayMs, arrive),
      );
    }).finally(() => (traffic.endedAt = clock.elapsed()));
  }
}
