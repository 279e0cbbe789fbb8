import * as fs from 'node:fs';

import { bytesAt, cacheFile, pathOf } from './disk';

// A fake video has the boxes of a real MP4. Its picture data is JSON that describes it, then zeros.

export const PLACE = '+05.3000-001.9900/';

function box(type, ...contents) {
  const body = Buffer.concat(contents.map((content) => Buffer.from(content, 'latin1')));
  const head = Buffer.from(`size${type}`, 'latin1');
  head.writeUInt32BE(body.length + 8);
  return Buffer.concat([head, body]);
}

function index(seconds) {
  const header = Buffer.alloc(100);
  header.writeUInt32BE(600, 12);
  header.writeUInt32BE(Math.round(seconds * 600), 16);
  const place = box('udta', box('©xyz', PLACE));
  return box('moov', box('mvhd', header), box('trak', box('tkhd', 'upright'), place), place, box('meta', PLACE));
}

/** Cameras write the index last, so a video that was never finished has none. Android may put it in front. */
export function writeMovie(folder, extension, { seconds, sizeBytes, finished = true, cutShort, ...picture }) {
  const [start, end] = [box('ftyp', 'isom'), finished ? index(seconds) : Buffer.alloc(0)];
  const data = box('mdat', JSON.stringify({ seconds, ...picture }));
  data.writeUInt32BE(sizeBytes - start.length - end.length);
  if (cutShort) return cacheFile(folder, extension, Buffer.concat([start, end, data]));
  const uri = cacheFile(folder, extension, Buffer.concat([start, data]));
  fs.truncateSync(pathOf(uri), sizeBytes - end.length);
  fs.appendFileSync(pathOf(uri), end);
  return uri;
}

export function movieAt(uri) {
  const start = Buffer.alloc(200);
  const descriptor = fs.openSync(pathOf(uri));
  fs.readSync(descriptor, start);
  fs.closeSync(descriptor);
  return JSON.parse(/{"seconds".*?}/.exec(start.toString('latin1'))[0]);
}

export const holdsText = (uri, text) => bytesAt(uri).includes(text);
