import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { FileStorage } from '../services/file-storage.ts';
import { createDiskFileStorage } from './disk-file-storage.ts';

const CONTENT = Buffer.from('content');

let rootDirectory: string;
let storage: FileStorage;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'file-storage-'));
  storage = createDiskFileStorage(rootDirectory);
  await storage.write('first', 'photos/b.jpg', CONTENT);
  await storage.write('first', 'documents/a.pdf', CONTENT);
  await storage.write('second', 'photos/c.jpg', CONTENT);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

describe('list', () => {
  it('returns the relative paths of one business', async () => {
    expect(await storage.list('first')).toEqual(['documents/a.pdf', 'photos/b.jpg']);
  });

  it('returns no paths for a business without files', async () => {
    expect(await storage.list('third')).toEqual([]);
  });

  it('omits the temporary file of an unfinished write', async () => {
    await writeFile(join(rootDirectory, 'second', 'photos', 'd.jpg.1234567'), CONTENT);
    expect(await storage.list('second')).toEqual(['photos/c.jpg']);
  });
});

describe('deleteBusiness', () => {
  it('removes the files of one business only', async () => {
    await storage.deleteBusiness('first');
    expect(await storage.list('first')).toEqual([]);
    expect(await storage.list('second')).toEqual(['photos/c.jpg']);
  });

  it('accepts a business without files', async () => {
    await expect(storage.deleteBusiness('third')).resolves.toBeUndefined();
  });

  it('rejects an empty businessId', async () => {
    await expect(storage.deleteBusiness('')).rejects.toThrow('businessId is empty.');
  });
});
