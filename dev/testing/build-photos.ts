import { range } from 'es-toolkit';
import sharp from 'sharp';

/**
 * Returns 1600 × 1200 JPEGs whose noise gives them the file size of a phone's compressed photos.
 * Each has its own brightness, because a PDF stores identical images once.
 */
export async function buildPhotos(photoCount: number): Promise<Buffer[]> {
  const dimensions = { width: 1600, height: 1200, channels: 3 } as const;
  const noise = { type: 'gaussian', mean: 100, sigma: 14 } as const;
  const pixels = await sharp({ create: { ...dimensions, background: 'grey', noise } })
    .raw()
    .toBuffer();
  return Promise.all(
    range(photoCount).map((index) =>
      sharp(pixels, { raw: dimensions }).linear(1, index).jpeg({ quality: 85 }).toBuffer(),
    ),
  );
}
