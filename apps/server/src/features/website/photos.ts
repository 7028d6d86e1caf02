import { DomainError, getErrorCode } from '@trade-service/domain';
import sharp, { type Sharp } from 'sharp';
import { z } from 'zod';
import type { FileStorage } from '../../services/file-storage.ts';
import { readImage, type FileKey } from '../files/images.ts';

export const photoVariantSchema = z.enum(['small.webp', 'medium.webp', 'large.webp', 'social.jpg']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export const photoWidths = { 'small.webp': 480, 'medium.webp': 960, 'large.webp': 1600 };

const encoders: Record<PhotoVariant, (image: Sharp) => Sharp> = {
  'small.webp': (image) => resizeToWebp(image, photoWidths['small.webp']),
  'medium.webp': (image) => resizeToWebp(image, photoWidths['medium.webp']),
  'large.webp': (image) => resizeToWebp(image, photoWidths['large.webp']),
  // The size and format that every link preview accepts.
  'social.jpg': (image) => image.resize(1200, 630).flatten({ background: 'white' }).jpeg({ quality: 78 }),
};

/** Returns a resized copy of an uploaded photo, which is encoded on first use and then stored. */
export async function readPhoto(fileStorage: FileStorage, key: FileKey, variant: PhotoVariant): Promise<Buffer> {
  const path = `website/${key.fileId}-${variant}`;
  const storedPhoto = await fileStorage.read(key.businessId, path);
  if (storedPhoto) return storedPhoto;

  const { content } = await readImage(fileStorage, key);
  const photo = await encoders[variant](sharp(content)).toBuffer();
  await fileStorage.write(key.businessId, path, photo);
  return photo;
}

/** Encodes each thumbnail ahead of the first visitor. Throws `website_photo_missing` if a photo has not been uploaded. */
export async function preparePhotos(fileStorage: FileStorage, businessId: string, fileIds: string[]): Promise<void> {
  try {
    await Promise.all(fileIds.map((fileId) => readPhoto(fileStorage, { businessId, fileId }, 'small.webp')));
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    throw new DomainError('website_photo_missing', `A photo has not been uploaded: ${String(error)}`, { cause: error });
  }
}

function resizeToWebp(image: Sharp, width: number): Sharp {
  return image.resize({ width, withoutEnlargement: true }).webp({ quality: 76 });
}
