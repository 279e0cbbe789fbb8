import type { FastifyInstance } from 'fastify';

import type { JsonExchange } from '../src/types/transport';
import { uploadForm } from '../tests/support/testServer';

export type ServerRequest = {
  method: JsonExchange['method'];
  path: string;
  headers: Record<string, string>;
  body?: string;
  /** With `cutAt`, only that share of the file arrives before the connection closes. */
  upload?: { fields: Record<string, string>; bytes: Buffer; mimeType: string; cutAt?: number };
};

export type ServerReply = { status: number; headers: Record<string, string>; bytes: Buffer };

/** Whatever stands at the far end of the simulated network. */
export type Backend = (request: ServerRequest) => Promise<ServerReply>;

export function jsonReply(status: number, body: object, headers: Record<string, string> = {}): ServerReply {
  return { status, headers, bytes: Buffer.from(JSON.stringify(body)) };
}

export function pageReply(status: number): ServerReply {
  return { status, headers: { 'content-type': 'text/html' }, bytes: Buffer.from('<h1>Log in to this Wi-Fi</h1>') };
}

/** The real server's routes, without a socket. */
export function realBackend(app: FastifyInstance): Backend {
  return async ({ method, path, headers, body, upload }) => {
    const form = upload && uploadForm(upload.fields, upload.bytes, upload.mimeType);
    const cutAt =
      form && upload.cutAt !== undefined ? form.head.length + upload.bytes.length * upload.cutAt : undefined;
    const payload = form?.payload.subarray(0, cutAt) ?? body;
    const reply = await app.inject({ method, url: path, headers: { ...headers, ...form?.headers }, payload });
    const replyHeaders = Object.entries(reply.headers).map(([name, value]) => [name, String(value)] as const);
    return { status: reply.statusCode, headers: Object.fromEntries(replyHeaders), bytes: reply.rawPayload };
  };
}
