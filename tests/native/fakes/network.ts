import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { codedError, isIos, nativeCall, phone } from './phone';

function refusePlainHttp(url) {
  const [, host] = /^http:\/\/([^:/]+)/.exec(url) ?? [];
  if (!host) return;
  if (isIos && !/^([\d.]+|[^.]+|.+\.local)$/.test(host))
    throw new Error('The resource could not be loaded because the App Transport Security policy requires …');
  if (!isIos && phone.releaseBuild) throw new Error(`CLEARTEXT communication to ${host} not permitted`);
}

async function withNativeTimeout(afterMs, answer) {
  if (!afterMs) return answer;
  const timeout = { afterMs };
  const fired = new Promise((_resolve, reject) => (timeout.fire = () => reject(codedError('TIMEOUT'))));
  phone.nativeTimeouts.add(timeout);
  return Promise.race([answer, fired]).finally(() => phone.nativeTimeouts.delete(timeout));
}

export const overNetwork = nativeCall(async ({ headers, timeoutMs, ...request }) => {
  refusePlainHttp(request.url);
  if (!phone.network.isConnected) throw new Error('The Internet connection appears to be offline.');
  const named = Object.entries(headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]);
  const reply = await withNativeTimeout(timeoutMs, phone.server({ ...request, headers: Object.fromEntries(named) }));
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
