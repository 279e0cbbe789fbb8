import * as fs from 'node:fs';

import { countRead, pathOf, requireSpace } from './disk';
import { phone } from './phone';

// Of expo-file-system's newer, synchronous half, the part that the app uses.

export class File {
  constructor(uri) {
    this.uri = uri;
  }

  /** Throws if the file exists or its folder does not. */
  create() {
    fs.writeFileSync(pathOf(this.uri), '', { flag: 'wx' });
  }

  write(bytes) {
    requireSpace(bytes.length);
    fs.writeFileSync(pathOf(this.uri), bytes);
  }

  open() {
    const descriptor = fs.openSync(pathOf(this.uri), 'r+');
    phone.openHandles += 1;
    return {
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return countRead(bytes.subarray(0, fs.readSync(descriptor, bytes)));
      },
      writeBytes(bytes) {
        requireSpace(bytes.length);
        fs.writeSync(descriptor, bytes);
      },
      close() {
        fs.closeSync(descriptor);
        phone.openHandles -= 1;
      },
    };
  }
}
