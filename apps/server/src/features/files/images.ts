import { DomainError } from '@trade-service/domain';
import sharp from 'sharp';
import type { FileStorage } from '../../services/file-storage.ts';

export interface FileKey {
  businessId: string;
  fileId: string;
}

export interface Image {
  content: Buffer;
  contentType: string;
}

const LOGO_EDGE_PIXELS = 240;
/** The shorter edge, which fills a tile of the photo grid on a 3× screen. */
const THUMBNAIL_EDGE_PIXELS = 288;

export async function hasImage(fileStorage: FileStorage, { businessId, fileId }: FileKey): Promise<boolean> {
  return (await fileStorage.read(businessId, getImagePath(fileId))) !== null;
}

export function saveImage(fileStorage: FileStorage, { businessId, fileId }: FileKey, content: Buffer): Promise<void> {
  return fileStorage.write(businessId, getImagePath(fileId), content);
}

export async function readImage(fileStorage: FileStorage, { businessId, fileId }: FileKey): Promise<Image> {
  const content = await fileStorage.read(businessId, getImagePath(fileId));
  if (!content) throw new DomainError('not_found', `No file has id ${fileId}`);
  const { format } = await sharp(content).metadata();
  return { content, contentType: `image/${format}` };
}

/** Encodes a thumbnail on each call, because a phone asks for it once and keeps it. */
export async function readThumbnail(fileStorage: FileStorage, key: FileKey): Promise<Image> {
  const content = await sharp((await readImage(fileStorage, key)).content)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'outside', withoutEnlargement: true })
    .webp({ quality: 70 })
    .toBuffer();
  return { content, contentType: 'image/webp' };
}

/** Returns a small PNG of a logo for PDFs, emails and pages, or null if there is none or it has not been uploaded. */
export async function readLogo(
  fileStorage: FileStorage,
  businessId: string,
  fileId: string | null,
): Promise<Buffer | null> {
  if (fileId === null) return null;
  const logoPath = `logos/${fileId}.png`;
  const storedLogo = await fileStorage.read(businessId, logoPath);
  if (storedLogo) return storedLogo;

  const image = await fileStorage.read(businessId, getImagePath(fileId));
  if (!image) return null;
  // A PDF embeds an opaque PNG as it is, whereas one with alpha is decoded on every render.
  const logo = await sharp(image)
    .resize(LOGO_EDGE_PIXELS, LOGO_EDGE_PIXELS, { fit: 'inside' })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  await fileStorage.write(businessId, logoPath, logo);
  return logo;
}

function getImagePath(fileId: string): string {
  return `images/${fileId}`;
}
