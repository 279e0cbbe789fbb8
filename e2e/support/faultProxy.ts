import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Call = { method: string; path: string; body: Buffer };

export type Fault =
  /** The server does the work, and the phone never hears of it. */
  | { kind: 'lose-reply' }
  /** Half of the request reaches the server, and then the link drops. */
  | { kind: 'cut' }
  /** The server gets this body in place of the phone's. */
  | { kind: 'rewrite'; body: string }
  /** Something else answers, and the server hears nothing. */
  | { kind: 'answer'; status: number; headers: Record<string, string>; body: string };

type Saboteur = (call: Call) => Fault | undefined | Promise<Fault | undefined>;

/** Stands on loopback between phones and a test server. `sabotage` picks each call's fault; `calls` lists them all. */
export async function startFaultProxy(serverUrl: string) {
  const calls: Call[] = [];
  let saboteur: Saboteur | undefined;

  async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
    const call = { method: incoming.method!, path: incoming.url!.split('?')[0], body: await buffer(incoming) };
    calls.push(call);
    const fault = await saboteur?.(call);
    // Chromium silently repeats a request that dies on a reused connection, which would hide the fault from the app.
    outgoing.shouldKeepAlive = false;
    if (fault?.kind === 'answer') return void outgoing.writeHead(fault.status, fault.headers).end(fault.body);

    const body = fault?.kind === 'rewrite' ? Buffer.from(fault.body) : call.body;
    const headers = { ...incoming.headers, connection: 'close', 'content-length': body.length };
    const onward = request(serverUrl, { method: call.method, path: incoming.url, headers });
    onward.on('error', () => outgoing.destroy());
    if (fault?.kind === 'cut') return void onward.write(body.subarray(0, body.length >> 1), () => onward.destroy());

    onward.end(body).on('response', (reply) => {
      if (fault?.kind === 'lose-reply') reply.resume().on('end', () => outgoing.destroy());
      else reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
    });
  }

  const server = createServer((incoming, outgoing) => void relay(incoming, outgoing).catch(() => outgoing.destroy()));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    sabotage: (next: Saboteur) => void (saboteur = next),
    mend: () => void (saboteur = undefined),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
