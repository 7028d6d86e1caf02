import { DomainError, limits } from '@trade-service/domain';
import { Mutex } from 'es-toolkit';
import sharp, { type Metadata } from 'sharp';

/** The first bytes of a JPEG, a PNG and a WebP file, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;
/** The decoded size of an image at the pixel limit, with 4 channels of 8 bits. */
const MAX_DECODED_BYTES = limits.imagePixels * 4;
/** The app reduces a photo before it uploads it, so its uploads never wait for the mutex. */
const MAX_CONCURRENT_PIXELS = limits.imageEdgePixels ** 2;

/** Returns an upload upright, reduced and without metadata. Throws `invalid_image`. */
export type ImageNormalizer = (upload: Buffer) => Promise<Buffer>;

export function createImageNormalizer(): ImageNormalizer {
  // libvips would keep each decoder, with up to 300 MB of a progressive JPEG, though no image is decoded twice.
  sharp.cache(false);
  // An interlaced image is held whole while it is decoded, outside the heap, so large images are decoded one at a time.
  const mutex = new Mutex();

  async function normalizeImage(upload: Buffer): Promise<Buffer> {
    const { width, height } = await readMetadata(upload);
    if (width * height <= MAX_CONCURRENT_PIXELS) return reduceImage(upload);
    await mutex.acquire();
    return reduceImage(upload).finally(() => mutex.release());
  }

  return (upload) =>
    normalizeImage(upload).catch((error: unknown) => {
      throw new DomainError('invalid_image', `The body is not a usable image: ${String(error)}`, { cause: error });
    });
}

/** Reads the header only, and throws if the image is of another format or past a limit. */
async function readMetadata(upload: Buffer): Promise<Metadata> {
  // Checked first, so that no other decoder of libvips, such as the one for SVG, parses an upload.
  if (!SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new Error('expected JPEG, PNG or WebP');
  }
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata();
  const { width, height, channels, depth, isProgressive } = metadata;
  const pixelCount = width * height;
  if (pixelCount > limits.imagePixels) throw new Error(`${pixelCount} pixels; expected at most ${limits.imagePixels}`);

  const decodedBytes = pixelCount * channels * (depth === 'ushort' ? 2 : 1);
  if (isProgressive && decodedBytes > MAX_DECODED_BYTES) {
    throw new Error(`interlaced, and ${decodedBytes} bytes once decoded; expected at most ${MAX_DECODED_BYTES}`);
  }
  return metadata;
}

function reduceImage(upload: Buffer): Promise<Buffer> {
  return sharp(upload, { limitInputPixels: limits.imagePixels })
    .autoOrient()
    .resize(limits.imageEdgePixels, limits.imageEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}
