import sharp from 'sharp';

/** Returns a 1600 × 1200 JPEG whose noise gives it the file size of a phone's compressed photo. */
export function buildPhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 14 } as const;
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey', noise } })
    .jpeg({ quality: 85 })
    .toBuffer();
}
