import { getErrorCode } from '@trade-service/domain';
import type { FileStorage } from '../../services/file-storage.ts';
import { readImage, type FileKey } from '../files/images.ts';
import type { ArchiveFile } from './archive-contents.ts';

const MISSING_IMAGE_NOTICE =
  "This picture hasn't been uploaded yet. Open the app on the phone that took it, then export again.";

/** Returns an image under `path` plus its extension, or a text file in its place if it has not been uploaded. */
export async function loadImageFile(fileStorage: FileStorage, key: FileKey, path: string): Promise<ArchiveFile> {
  try {
    const { content, contentType } = await readImage(fileStorage, key);
    return { path: `${path}.${contentType.replace('image/', '').replace('jpeg', 'jpg')}`, content };
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    return { path: `${path} (missing).txt`, content: Buffer.from(MISSING_IMAGE_NOTICE) };
  }
}
