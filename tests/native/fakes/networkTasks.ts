import * as fs from 'node:fs';
import { basename } from 'node:path';

import { bytesAt, countRead, pathOf } from './disk';
import { overNetwork } from './network';
import { isIos, nativeCall, phone } from './phone';

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };
export const FileSystemUploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

const never = () => new Promise(() => {});

/** Resolves on any HTTP status, and with null once cancelled. In its default session iOS waits for a network. */
function networkTask({ sessionType }, transfer) {
  let cancel;
  const cancelled = new Promise((resolve) => (cancel = () => resolve(null)));
  const waits = () => isIos && sessionType !== FileSystemSessionType.FOREGROUND && !phone.network.isConnected;
  return {
    start: nativeCall(() => Promise.race([waits() ? never() : transfer(), cancelled])),
    cancelAsync: nativeCall(() => cancel()),
  };
}

function multipart(uri, { parameters = {}, fieldName, mimeType }) {
  const part = (name) => `--native\r\nContent-Disposition: form-data; name="${name}"`;
  const body = Buffer.concat([
    ...Object.entries(parameters).map(([name, value]) => Buffer.from(`${part(name)}\r\n\r\n${value}\r\n`)),
    Buffer.from(`${part(fieldName)}; filename="${basename(uri)}"\r\nContent-Type: ${mimeType}\r\n\r\n`),
    isIos ? countRead(bytesAt(uri)) : bytesAt(uri),
    Buffer.from('\r\n--native--\r\n'),
  ]);
  return { body, headers: { 'Content-Type': 'multipart/form-data; boundary=native' } };
}

export function createUploadTask(url, uri, options, onProgress) {
  const { start, cancelAsync } = networkTask(options, async () => {
    if (isIos && !fs.existsSync(pathOf(uri))) return never();
    const { body, headers } =
      options.uploadType === FileSystemUploadType.MULTIPART ? multipart(uri, options) : { body: bytesAt(uri) };
    const progress = (share) =>
      onProgress({ totalBytesSent: body.length * share, totalBytesExpectedToSend: body.length });
    progress(0.5);
    const reply = await overNetwork({
      method: options.httpMethod,
      url,
      headers: { ...options.headers, ...headers },
      body,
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
    const { body, ...reply } = await overNetwork({ method: 'GET', url, headers: options.headers });
    fs.writeFileSync(pathOf(uri), body);
    onProgress({ totalBytesWritten: body.length, totalBytesExpectedToWrite: body.length });
    return { ...reply, uri };
  });
  return { downloadAsync: start, cancelAsync };
}
