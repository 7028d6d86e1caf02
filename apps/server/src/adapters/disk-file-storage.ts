import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { FileStorage } from '../services/file-storage.ts';

/** write-file-atomic names an unfinished file `<path>.<decimal hash>`. */
const TEMPORARY_FILE_PATTERN = /\.\d+$/;

function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  return {
    async read(businessId, path) {
      try {
        return await readFile(join(rootDirectory, businessId, path));
      } catch (error) {
        if (isNotFoundError(error)) return null;
        throw error;
      }
    },

    async write(businessId, path, content) {
      const filePath = join(rootDirectory, businessId, path);
      await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFileAtomic(filePath, content);
    },

    async list(businessId) {
      const businessDirectory = join(rootDirectory, businessId);
      try {
        const entries = await readdir(businessDirectory, { recursive: true, withFileTypes: true });
        return entries
          .filter((entry) => entry.isFile() && !TEMPORARY_FILE_PATTERN.test(entry.name))
          .map((entry) => relative(businessDirectory, join(entry.parentPath, entry.name)))
          .toSorted();
      } catch (error) {
        if (isNotFoundError(error)) return [];
        throw error;
      }
    },

    async deleteBusiness(businessId) {
      // An empty businessId would resolve to rootDirectory, which holds every business's files.
      if (businessId === '') throw new Error('businessId is empty.');
      await rm(join(rootDirectory, businessId), { recursive: true, force: true });
    },
  };
}
