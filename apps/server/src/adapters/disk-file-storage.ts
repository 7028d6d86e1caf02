import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { FileStorage } from '../services/file-storage.ts';

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  return {
    async read(businessId, path) {
      try {
        return await readFile(join(rootDirectory, businessId, path));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async write(businessId, path, content) {
      const filePath = join(rootDirectory, businessId, path);
      await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFileAtomic(filePath, content);
    },
  };
}
