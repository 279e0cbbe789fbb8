import { readAt, withOpenFile, type OpenFile } from './openFile';

// An MP4 or MOV file is a tree of boxes, each headed by its size and a type of four letters.

type Span = { contentStart: number; end: number };
type Box = Span & { type: string; start: number };

const TAG_BOXES = ['udta', 'meta'];

const uint64At = (bytes: DataView, at: number): number => bytes.getUint32(at) * 2 ** 32 + bytes.getUint32(at + 4);

/** Stops at anything that is not a whole box. */
function boxesIn(file: OpenFile, parent: Span): Box[] {
  const boxes: Box[] = [];
  for (let start = parent.contentStart; start + 8 <= parent.end; start = boxes.at(-1)!.end) {
    const head = readAt(file, start, 16);
    const isLong = head.getUint32(0) === 1 && head.byteLength === 16;
    const contentStart = start + (isLong ? 16 : 8);
    // A size of 0 means all the rest.
    const end = isLong ? start + uint64At(head, 8) : start + (head.getUint32(0) || parent.end - start);
    if (end < contentStart || end > parent.end) break;
    boxes.push({ type: String.fromCharCode(...[4, 5, 6, 7].map((at) => head.getUint8(at))), start, contentStart, end });
  }
  return boxes;
}

function indexBoxes(file: OpenFile): Box[] {
  const boxes = boxesIn(file, { contentStart: 0, end: file.size ?? 0 });
  const index = boxes.find(({ type }) => type === 'moov');
  // A copy that was cut short may begin with the index of the whole.
  return index && boxes.some(({ type }) => type === 'mdat') ? boxesIn(file, index) : [];
}

/** Undefined for a video that was never finished. */
export function movieSeconds(uri: string): Promise<number | undefined> {
  return withOpenFile(uri, (file) => {
    const box = indexBoxes(file).find(({ type }) => type === 'mvhd');
    if (!box) return undefined;
    const header = readAt(file, box.contentStart, 32);
    const hasLongTimes = header.getUint8(0) === 1;
    return hasLongTimes ? uint64At(header, 24) / header.getUint32(20) : header.getUint32(16) / header.getUint32(12);
  });
}

/** Turns the boxes that hold the place and other tags into padding, so that nothing else in the file moves. */
export function eraseMovieTags(uri: string): Promise<void> {
  return withOpenFile(uri, (file) => {
    const boxes = indexBoxes(file).flatMap((box) => (box.type === 'trak' ? boxesIn(file, box) : box));
    for (const { start, contentStart, end } of boxes.filter(({ type }) => TAG_BOXES.includes(type))) {
      file.offset = start + 4;
      file.writeBytes(new TextEncoder().encode('free'));
      file.offset = contentStart;
      file.writeBytes(new Uint8Array(end - contentStart));
    }
  });
}
