import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { createImageNormalizer } from './normalize-image.ts';

test('no decoder stays in memory after an image is normalized', async () => {
  const image = await buildImage().jpeg({ progressive: true }).toBuffer();

  await createImageNormalizer()(image);

  expect(sharp.cache().items.current).toBe(0);
});

test('a large image that fails to decode does not block the next', async () => {
  const normalizeImage = createImageNormalizer();
  const image = await buildImage(2000, 2000).jpeg().toBuffer();

  const results = await Promise.allSettled([normalizeImage(image.subarray(0, 2000)), normalizeImage(image)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
