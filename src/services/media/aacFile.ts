import { readAt, withOpenFile } from './openFile';

const SAMPLES_PER_FRAME = 1024;
const HEAD_BYTES = 7;
const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000];

/** The length of an AAC stream (ADTS), up to its last whole frame. */
export function aacSeconds(uri: string): Promise<number> {
  return withOpenFile(uri, (file) => {
    const stream = readAt(file, 0, file.size ?? 0);
    let seconds = 0;
    for (let at = 0; at + HEAD_BYTES <= stream.byteLength && stream.getUint16(at) >> 4 === 0xfff;) {
      const sampleRate = SAMPLE_RATES[(stream.getUint8(at + 2) >> 2) & 0xf];
      const frameBytes = (stream.getUint32(at + 2) >> 5) & 0x1fff;
      at += frameBytes;
      if (!sampleRate || frameBytes < HEAD_BYTES || at > stream.byteLength) break;
      seconds += SAMPLES_PER_FRAME / sampleRate;
    }
    return seconds;
  });
}
