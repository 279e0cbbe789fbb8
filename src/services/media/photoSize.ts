type Size = { width: number; height: number };

// Enough to read a sign or a gauge, at a tenth of the camera's bytes.
const LONG_SIDE = 1600;
export const PHOTO_QUALITY = 0.7;

/** Never larger than the original. */
export function reducedSize({ width, height }: Size, longSide: number = LONG_SIDE): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
