import sharp from 'sharp';

import { Random } from '../../sim/random';

const [WIDTH, HEIGHT] = [4032, 3024];
const RGB = { raw: { width: WIDTH, height: HEIGHT, channels: 3 } } as const;

/** Rock has detail at every scale: sizes of its features in pixels, each with its weight. */
const ROCK_GRAIN = [
  [500, 0.5],
  [170, 0.42],
  [60, 0.34],
  [22, 0.28],
  [8, 0.22],
  [3, 0.14],
] as const;

/** Its smallest letters are 1% of the picture's height, like 2 cm lettering from 2 m away. */
const sign = (random: Random) => `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <g transform="translate(${random.between(600, 2400)} ${random.between(500, 1700)}) rotate(${random.between(-6, 6)})"
     font-family="sans-serif" font-weight="bold" text-anchor="middle" fill="#1c1a18">
    <rect width="1000" height="620" rx="24" fill="#ddd8c8" stroke="#1c1a18" stroke-width="14"/>
    <rect x="30" y="30" width="940" height="190" fill="#b3261e"/>
    <text x="500" y="178" font-size="150" fill="#eee9dc">DANGER</text>
    <text x="500" y="340" font-size="70">UNSUPPORTED GROUND</text>
    <text x="500" y="445" font-size="56">No entry past this point</text>
    <text x="500" y="550" font-size="42">Permit ${random.between(1000, 9999)}, call shift boss on channel 6</text>
  </g></svg>`;

async function rockFace(random: Random): Promise<Uint8ClampedArray> {
  const relief = new Float32Array(WIDTH * HEIGHT);
  for (const [size, weight] of ROCK_GRAIN) {
    const raw = { width: Math.ceil(WIDTH / size), height: Math.ceil(HEIGHT / size), channels: 1 } as const;
    const spots = new Uint8Array(raw.width * raw.height).map(() => random.between(0, 255));
    const layer = await sharp(spots, { raw }).resize(WIDTH, HEIGHT, { fit: 'fill' }).extractChannel(0).raw().toBuffer();
    // Folding the layer at its middle turns soft blobs into ridges and cracks.
    for (let at = 0; at < relief.length; at += 1) relief[at] += (weight * Math.abs(layer[at] - 128)) / 128;
  }
  const pixels = new Uint8ClampedArray(relief.length * 3);
  relief.forEach((height, at) => {
    const lamp = 1 - 0.9 * (((at % WIDTH) / WIDTH - 0.5) ** 2 + (at / WIDTH / HEIGHT - 0.5) ** 2);
    const light = (10 + 145 * height) * lamp;
    pixels[at * 3] = light * 1.1;
    pixels[at * 3 + 1] = light * 0.97;
    pixels[at * 3 + 2] = light * 0.8;
  });
  return pixels;
}

/** A 12-megapixel JPEG as a phone takes it underground: a sign on rock, lens softness, sensor noise and a GPS tag. */
export async function cameraPhoto(seed: number): Promise<Buffer> {
  const random = new Random(seed);
  const scene = await sharp(await rockFace(random), RGB)
    .composite([{ input: Buffer.from(sign(random)) }])
    .removeAlpha()
    .raw()
    .toBuffer();
  const throughLens = new Uint8ClampedArray(await sharp(scene, RGB).blur(0.8).raw().toBuffer());
  const exposed = throughLens.map((value) => value + 9 * (random.fraction() - random.fraction()));
  return withGps(sharp(exposed, RGB)).jpeg({ quality: 92 }).toBuffer();
}

export const withGps = (picture: sharp.Sharp) =>
  picture.withExif({ IFD0: { Make: 'Camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '5/1 18/1 0/1' } });
