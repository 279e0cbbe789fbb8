import { basename } from 'node:path';

import { bytesAt, countRead } from './disk';
import { isIos } from './phone';

/** A form as the system sends it. Android streams the file; iOS reads it into memory. */
export function multipart(fields, { fieldName, uri, fileName = basename(uri), mimeType }) {
  const part = (name) => `--native\r\nContent-Disposition: form-data; name="${name}"`;
  const body = Buffer.concat([
    ...Object.entries(fields).map(([name, value]) => Buffer.from(`${part(name)}\r\n\r\n${value}\r\n`)),
    Buffer.from(`${part(fieldName)}; filename="${fileName}"\r\nContent-Type: ${mimeType}\r\n\r\n`),
    isIos ? countRead(bytesAt(uri)) : bytesAt(uri),
    Buffer.from('\r\n--native--\r\n'),
  ]);
  return { body, headers: { 'Content-Type': 'multipart/form-data; boundary=native' } };
}
