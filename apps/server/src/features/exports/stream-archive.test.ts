import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readArchive } from '../../../../../dev/testing/read-archive.ts';
import type { ArchiveContents, FileSource } from './archive-contents.ts';
import { estimateArchiveBytes } from './estimate-archive.ts';
import { streamArchive } from './stream-archive.ts';

// No event marks that a stream has stalled. An unbounded one loads every file within this time.
const STALL_MS = 200;

function buildFile(index: number, byteCount: number): FileSource {
  return () => Promise.resolve({ path: `${index}.bin`, content: Buffer.alloc(byteCount, index) });
}

function buildCountedContents(): { contents: ArchiveContents; loadedIndexes: number[] } {
  const loadedIndexes: number[] = [];
  const files = range(100).map((index) => () => {
    loadedIndexes.push(index);
    return buildFile(index, 200_000)();
  });
  return { contents: { csvs: [], files }, loadedIndexes };
}

test('an archive holds each file unchanged', async () => {
  const archive = readArchive(
    await buffer(streamArchive({ csvs: [], files: [buildFile(1, 300_000), buildFile(2, 0)] })),
  );

  expect(archive.paths.map((path) => archive.readFile(path).length)).toEqual([300_000, 0]);
  expect(archive.readFile('1.bin').equals(Buffer.alloc(300_000, 1))).toBe(true);
});

test('a reader that stalls stops files from being loaded', async () => {
  const { contents, loadedIndexes } = buildCountedContents();

  const stream = streamArchive(contents);
  await delay(STALL_MS);
  stream.destroy();

  expect(loadedIndexes.length).toBeLessThan(6);
});

test('a file that has been sent is not kept in memory', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc') as () => void;
  const references: WeakRef<Buffer>[] = [];
  let retainedCount = Infinity;
  const files = range(50).map((index) => async () => {
    const file = await buildFile(index, 100_000)();
    if (index === 49) {
      // A WeakRef holds its target until the current task ends.
      await delay(0);
      collectGarbage();
      retainedCount = references.filter((reference) => reference.deref()).length;
    }
    references.push(new WeakRef(file.content));
    return file;
  });

  await finished(streamArchive({ csvs: [], files }).resume());

  expect(retainedCount).toBeLessThan(5);
});

test('destroying the stream stops files from being loaded', async () => {
  const { contents, loadedIndexes } = buildCountedContents();

  const stream = streamArchive(contents);
  await once(stream, 'data');
  stream.destroy();
  await delay(STALL_MS);

  expect(loadedIndexes.length).toBeLessThan(6);
});

test('a file that fails to load fails the stream', async () => {
  const files = [buildFile(1, 10), () => Promise.reject(new Error('Disk failure'))];

  await expect(buffer(streamArchive({ csvs: [], files }))).rejects.toThrow('Disk failure');
});

test('a CSV that fails part way fails the stream', async () => {
  async function* generateText(): AsyncGenerator<string> {
    yield 'Heading\r\n';
    await Promise.reject(new Error('Database failure'));
  }

  await expect(buffer(streamArchive({ csvs: [{ path: 'a.csv', generateText }], files: [] }))).rejects.toThrow(
    'Database failure',
  );
});

test('the estimate weighs small and large files by their share', async () => {
  const files = range(400).map((index) => buildFile(index, index < 300 ? 20_000 : 300_000));

  expect(await estimateArchiveBytes({ csvs: [], files })).toBe(36_000_000);
});
