import { randomInt } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import type { FileStorage } from '../services/file-storage.ts';

/** An unfinished file is named `<path>.<random integer>`, and a killed process can leave one behind. */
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
      await writeFileAtomically(filePath, content);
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

    delete: (businessId, path) => rm(join(rootDirectory, businessId, path), { force: true }),

    async deleteBusiness(businessId) {
      // An empty businessId would resolve to rootDirectory, which holds every business's files.
      if (businessId === '') throw new Error('businessId is empty.');
      await rm(join(rootDirectory, businessId), { recursive: true, force: true });
    },
  };
}

// The write-file-atomic package ignores a short write, so on a full disk it stores a truncated file and reports success.
async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomInt(2 ** 47)}`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  await flushDirectory(dirname(filePath));
}

/** Makes a rename in `directoryPath` survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(directoryPath: string): Promise<void> {
  if (process.platform === 'win32') return;
  const directory = await open(directoryPath);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}
