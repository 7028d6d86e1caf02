import {
  DomainError,
  getErrorCode,
  getSeller,
  listAnswerFileIds,
  type FormEntry,
  type Seller,
} from '@trade-service/domain';
import { limitAsync } from 'es-toolkit';
import sharp from 'sharp';
import type { Dependencies } from '../../dependencies.ts';
import type { FileStorage } from '../../services/file-storage.ts';
import { loadViewContext } from '../documents/load-document.ts';
import { readImage, readLogo, type FileKey } from '../files/images.ts';

// At least 270 dpi in print. It is half a stored photo's edge, a size that the JPEG decoder produces directly.
const IMAGE_EDGE_PIXELS = 800;
const JPEG_QUALITY = 70;
const IMAGE_CONCURRENCY = 3;

export interface FormReportRequest {
  businessId: string;
  entryId: string;
  shouldAllowMissingFiles: boolean;
}

export interface FormReport extends Pick<FormEntry, 'name' | 'fields' | 'answers' | 'visitStartAt'> {
  completedAt: string;
  subject: NonNullable<FormEntry['subject']>;
  seller: Seller;
  timezone: string;
  logo: Buffer | null;
  /** JPEGs, by file id. A file that has not been uploaded is absent. */
  images: Map<string, Buffer>;
}

/** Loads what the report of a completed entry shows. It holds none of the job's notes, items or costs. */
export async function loadFormReport(
  dependencies: Dependencies,
  { businessId, entryId, shouldAllowMissingFiles }: FormReportRequest,
): Promise<FormReport> {
  const { fileStorage } = dependencies;
  const { store, business } = await loadViewContext(dependencies, businessId);
  const { name, fields, answers, visitStartAt, completedAt, subject } = await store.get('formEntries', entryId);
  if (completedAt === null || subject === null) {
    throw new DomainError('form_not_completed', `Entry ${entryId} has completedAt null`);
  }

  const images = new Map<string, Buffer>();
  const loadImage = limitAsync(async (fileId: string) => {
    const image = await findReportImage(fileStorage, { businessId, fileId });
    if (image) images.set(fileId, image);
    else if (!shouldAllowMissingFiles) throw new DomainError('form_files_missing', `File ${fileId} is not uploaded`);
  }, IMAGE_CONCURRENCY);
  await Promise.all(listAnswerFileIds(answers).map((fileId) => loadImage(fileId)));

  return {
    name,
    fields,
    answers,
    visitStartAt,
    completedAt,
    subject,
    images,
    seller: getSeller(business),
    timezone: business.timezone,
    logo: await readLogo(fileStorage, businessId, business.logoFileId),
  };
}

/** A PDF embeds a JPEG without decoding it, and cannot embed WebP. */
async function findReportImage(fileStorage: FileStorage, key: FileKey): Promise<Buffer | null> {
  try {
    const { content } = await readImage(fileStorage, key);
    return await sharp(content)
      .resize(IMAGE_EDGE_PIXELS, IMAGE_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}
