import type { Bytes, FileStorage } from '../../../apps/mobile/src/services/services.ts';

export function createMemoryFileStorage(): FileStorage {
  const files = new Map<string, Bytes>();
  return {
    write(path, content) {
      files.set(path, content);
      return Promise.resolve(`memory://${path}`);
    },
    read: (path) => Promise.resolve(files.get(path) ?? null),
    getUri: (path) => Promise.resolve(files.has(path) ? `memory://${path}` : null),
    deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
      return Promise.resolve();
    },
  };
}
