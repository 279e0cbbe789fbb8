import * as fs from 'node:fs';

import { bytesAt, pathOf } from './disk';
import { multipart } from './multipart';
import { overNetwork } from './network';
import { isIos, nativeCall, phone } from './phone';

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };
export const FileSystemUploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

/** OkHttp's read and write timeouts, and URLSession's default. */
const timeoutMs = 60_000;
let running = 0;

const never = () => new Promise(() => {});

/** Resolves on any HTTP status, and with null once cancelled. In its default session iOS waits for a network. */
function networkTask({ sessionType }, transfer) {
  let cancel;
  const cancelled = new Promise((resolve) => (cancel = () => resolve(null)));
  const waits = () => isIos && sessionType !== FileSystemSessionType.FOREGROUND && !phone.network.isConnected;
  return {
    start: nativeCall(() => {
      running += 1;
      if (isIos) phone.mostFileTasks = Math.max(phone.mostFileTasks, running);
      return Promise.race([waits() ? never() : transfer(), cancelled]).finally(() => (running -= 1));
    }),
    cancelAsync: nativeCall(() => cancel()),
  };
}

export function createUploadTask(url, uri, options, onProgress) {
  const { start, cancelAsync } = networkTask(options, async () => {
    if (isIos && !fs.existsSync(pathOf(uri))) return never();
    const { body, headers } =
      options.uploadType === FileSystemUploadType.MULTIPART
        ? multipart(options.parameters, { ...options, uri })
        : { body: bytesAt(uri) };
    const progress = (share) =>
      onProgress({ totalBytesSent: body.length * share, totalBytesExpectedToSend: body.length });
    progress(0.5);
    const reply = await overNetwork({
      method: options.httpMethod,
      url,
      headers: { ...options.headers, ...headers },
      body,
      timeoutMs,
    });
    progress(1);
    return { ...reply, body: reply.body.toString() };
  });
  return { uploadAsync: start, cancelAsync };
}

/** Writes the body to the file whatever the status. */
export function createDownloadResumable(url, uri, options, onProgress) {
  const { start, cancelAsync } = networkTask(options, async () => {
    fs.writeFileSync(pathOf(uri), 'the first bytes');
    const { body, ...reply } = await overNetwork({ method: 'GET', url, headers: options.headers, timeoutMs });
    fs.writeFileSync(pathOf(uri), body);
    onProgress({ totalBytesWritten: body.length, totalBytesExpectedToWrite: body.length });
    return { ...reply, uri };
  });
  return { downloadAsync: start, cancelAsync };
}
