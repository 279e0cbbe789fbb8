import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { UploadExchange } from '../../types/transport';
import { withOpenFile } from '../media/openFile';

const PIECE_BYTES = 2 ** 20;

/** Writes an upload's multipart body to `bodyUri`, a piece at a time, and gives its content type. */
export async function writeMultipartFile(
  { fields, fileName, mimeType, signal, onProgress }: UploadExchange,
  sourceUri: string,
  bodyUri: string,
): Promise<string> {
  const boundary = randomUUID();
  const partHead = (name: string): string => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const opening = [
    ...Object.entries(fields).map(([name, value]) => `${partHead(name)}\r\n\r\n${value}\r\n`),
    `${partHead('file')}; filename="${fileName}"\r\nContent-Type: ${mimeType}\r\n\r\n`,
  ];

  new File(bodyUri).create();
  await withOpenFile(sourceUri, (source) =>
    withOpenFile(bodyUri, async (body) => {
      body.writeBytes(new TextEncoder().encode(opening.join('')));
      for (let left = source.size ?? 0; left > 0; left -= PIECE_BYTES) {
        if (signal.aborted) throw new Error('The transfer was stopped');
        body.writeBytes(source.readBytes(Math.min(left, PIECE_BYTES)));
        onProgress(0);
        // Reads and writes block, so the screen gets a turn between pieces.
        if (left > PIECE_BYTES) await new Promise((resolve) => setTimeout(resolve));
      }
      body.writeBytes(new TextEncoder().encode(`\r\n--${boundary}--\r\n`));
    }),
  );
  return `multipart/form-data; boundary=${boundary}`;
}
