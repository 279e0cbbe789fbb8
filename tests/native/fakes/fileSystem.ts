import * as fs from 'node:fs';

import { countRead, pathOf, requireSpace } from './disk';
import { phone } from './phone';

// Of expo-file-system's newer, synchronous half, the part that the app uses.

export class Directory {
  constructor(uri) {
    this.uri = uri;
  }

  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }

  list() {
    return fs.readdirSync(pathOf(this.uri)).map((name) => new File(this.uri + name));
  }
}

export class File {
  constructor(uri) {
    this.uri = uri;
  }

  get size() {
    return fs.statSync(pathOf(this.uri)).size;
  }

  get modificationTime() {
    return fs.statSync(pathOf(this.uri)).mtimeMs;
  }

  /** Throws if the file exists or its folder does not. */
  create() {
    fs.writeFileSync(pathOf(this.uri), '', { flag: 'wx' });
  }

  write(bytes) {
    requireSpace(bytes.length);
    fs.writeFileSync(pathOf(this.uri), bytes);
  }

  move(destination) {
    fs.renameSync(pathOf(this.uri), pathOf(destination.uri));
    this.uri = destination.uri;
  }

  open() {
    const descriptor = fs.openSync(pathOf(this.uri), 'r+');
    phone.openHandles += 1;
    return {
      offset: 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return countRead(bytes.subarray(0, count));
      },
      writeBytes(bytes) {
        requireSpace(this.offset + bytes.length - this.size);
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close() {
        fs.closeSync(descriptor);
        phone.openHandles -= 1;
      },
    };
  }
}
