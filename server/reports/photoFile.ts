import sharp from 'sharp';

// An upload can hold anything. Only these are decoded: SVG, for one, can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
// Its cache would keep deleted photos open.
sharp.cache(false);

/** The photo upright, as a JPEG data URI no longer than `edge` pixels a side. Rejects where it cannot be read. */
export async function shrinkPhotoFile(path: string, edge: number): Promise<string> {
  const jpeg = await sharp(path, { failOn: 'error', autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
