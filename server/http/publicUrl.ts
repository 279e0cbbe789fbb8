import type { FastifyInstance } from 'fastify';
import { isIPv6, type AddressInfo } from 'node:net';

import type { Settings } from '../settings';

export function listeningUrl(app: FastifyInstance, { host, port }: Settings): string {
  const listeningPort = (app.server.address() as AddressInfo | null)?.port ?? port;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${listeningPort}`;
}

/** The base of links. It never comes from a request's headers, which the sender chooses. */
export function publicUrl(app: FastifyInstance, settings: Settings): string {
  return settings.publicUrl ?? listeningUrl(app, settings);
}
