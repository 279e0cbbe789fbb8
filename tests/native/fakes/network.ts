import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { nativeCall, phone } from './phone';

export const overNetwork = nativeCall(async ({ headers, ...request }) => {
  if (!phone.network.isConnected) throw new Error('The Internet connection appears to be offline.');
  const named = Object.entries(headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]);
  const reply = await phone.server({ ...request, headers: Object.fromEntries(named) });
  return { headers: {}, ...reply, body: Buffer.from(reply.body ?? '') };
});

/** A `phone.server` that passes requests on to a real one at `origin`. */
export const forwardTo =
  (origin) =>
  ({ method, url, headers, body }) =>
    new Promise((resolve, reject) => {
      if (!url.startsWith(`${origin}/`)) throw new Error(`No route to ${url}`);
      const answer = async (reply) => ({ status: reply.statusCode, headers: reply.headers, body: await buffer(reply) });
      httpRequest(url, { method, headers, agent: false }, (reply) => resolve(answer(reply)))
        .on('error', reject)
        .end(body);
    });
