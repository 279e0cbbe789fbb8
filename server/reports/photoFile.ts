import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

// An upload can hold anything, and sharp would also draw an SVG, which can name other files.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// Decoding can take several bytes a pixel, however small the file. The app's own photos have under 3 million.
const MOST_PIXELS = 25_000_000;

// Its cache would keep deleted photos open.
sharp.cache(false);

/** The photo upright, as a JPEG data URI no longer than `edge` pixels a side. Rejects where it cannot be read, or is huge. */
export async function shrinkPhotoFile(path: string, edge: number): Promise<string> {
  const head = await buffer(createReadStream(path, { end: 11 }));
  if (!JPEG_PNG_OR_WEBP.test(head.toString('latin1'))) throw new Error('Not a JPEG, PNG or WebP file');
  // The plainer kernel and coding save a third of the time, which is most of an email's.
  const jpeg = await sharp(path, { failOn: 'error', autoOrient: true, limitInputPixels: MOST_PIXELS })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70, optimiseCoding: false })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
