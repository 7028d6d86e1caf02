import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../services/services.ts';

export const nativeFileStorage: FileStorage = {
  async write(path, content) {
    const file = new File(Paths.document, path);
    // Writing beside the file and renaming means that an interrupted write leaves no partial file at `path`.
    // The name is unique because two writes to one path can overlap.
    const partialFile = new File(Paths.document, `${path}.${randomUUID()}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    try {
      await partialFile.write(content);
      await partialFile.move(file, { overwrite: true });
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    }
    return file.uri;
  },

  async read(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },

  getUri(path) {
    const file = new File(Paths.document, path);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  deleteDirectory(path) {
    // `nativeFileDownloader` writes to the cache.
    for (const root of [Paths.document, Paths.cache]) {
      const directory = new Directory(root, path);
      if (directory.exists) directory.delete();
    }
    return Promise.resolve();
  },
};
