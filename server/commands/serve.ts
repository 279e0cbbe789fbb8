import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { networkInterfaces } from 'node:os';

import { createApp } from '../app';
import { OperatorError, reasonOf } from '../errors';
import { listeningUrl } from '../http/publicUrl';
import { keepReserve } from '../services/diskSpace';
import { sweep } from '../services/sweep';
import type { Settings } from '../settings';

/** How long requests under way may finish in at shutdown. Phones repeat whatever is cut off. */
const GRACE_MS = 5000;

/** Sweeps now and every hour. Gives a function that stops this, and waits for a sweep under way. */
function startSweeping(app: FastifyInstance): () => Promise<void> {
  let latest = Promise.resolve();
  function sweepNext(): void {
    latest = latest
      .then(() => sweep(app.context))
      .then(() => keepReserve(app.context.settings.dataDir))
      .catch((err: unknown) => app.log.error({ err }, 'The sweep failed'));
  }
  sweepNext();
  const timer = setInterval(sweepNext, millisecondsInHour);
  return () => {
    clearInterval(timer);
    return latest;
  };
}

/** Nobody can open "every address", so that stands for each of this machine's. */
function reachableUrls(url: string): string[] {
  const { hostname, port } = new URL(url);
  if (hostname !== '0.0.0.0' && hostname !== '[::]') return [url];
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.filter(({ family }) => family === 'IPv4').map(({ address }) => `http://${address}:${port || 80}`);
}

/** Serves until SIGINT or SIGTERM. */
export async function serve(settings: Settings): Promise<FastifyInstance> {
  const app = await createApp(settings);
  await app.listen({ host: settings.host, port: settings.port }).catch(async (error: unknown) => {
    await app.close();
    throw new OperatorError(`Cannot listen on HOST ${settings.host}, PORT ${settings.port}: ${reasonOf(error)}`);
  });
  const stopSweeping = startSweeping(app);

  async function shutDown(): Promise<void> {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await stopSweeping();
    await app.close();
  }
  // Under npm, Ctrl-C arrives twice.
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (shutdown ??= shutDown()));

  console.log(`Mining Daily Log is at ${reachableUrls(listeningUrl(app, settings)).join(' and ')}`);
  return app;
}
