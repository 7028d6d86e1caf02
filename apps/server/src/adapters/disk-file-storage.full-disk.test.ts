import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, type Result } from 'execa';
import { afterEach, beforeEach, expect, test } from 'vitest';

let rootDirectory: string;
beforeEach(async () => void (rootDirectory = await mkdtemp(join(tmpdir(), 'file-storage-'))));
afterEach(() => rm(rootDirectory, { recursive: true }));

/** A file size limit acts as a disk that fills up: one write stores part of its bytes, and the next one fails. */
function writeOverFileSizeLimit(): Promise<Result> {
  const script = `
    import { createDiskFileStorage } from ${JSON.stringify(import.meta.resolve('./disk-file-storage.ts'))};
    await createDiskFileStorage(process.argv[1]).write('business', 'photo', Buffer.alloc(100_000));
  `;
  const command = [process.execPath, '--input-type=module', '--eval', script, rootDirectory];
  return execa('sh', ['-c', 'ulimit -f 8 && exec "$@"', 'sh', ...command], { reject: false });
}

test('a write that does not fit rejects', async () => {
  const result = await writeOverFileSizeLimit();

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('EFBIG') as string });
});

test('a write that does not fit leaves no partial file', async () => {
  await writeOverFileSizeLimit();

  expect(await readdir(join(rootDirectory, 'business'))).toEqual([]);
});
