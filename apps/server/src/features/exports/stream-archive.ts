import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ArchiveContents } from './archive-contents.ts';

/**
 * Returns a ZIP that loads each entry only once the reader has taken the previous one. Destroying the stream stops the
 * work. A failure destroys the stream, so that a partial archive never ends like a complete one.
 */
export function streamArchive(contents: ArchiveContents): Readable {
  const zip = new ZipFile();
  const output = new PassThrough();
  const controller = new AbortController();
  const destroyOutput = (error: Error): void => void output.destroy(error);
  zip.on('error', destroyOutput);
  zip.outputStream.pipe(output);
  output.once('close', () => controller.abort());

  addEntries(zip, contents, controller.signal).catch(destroyOutput);
  return output;
}

async function addEntries(zip: ZipFile, { csvs, files }: ArchiveContents, signal: AbortSignal): Promise<void> {
  // yazl keeps each entry's callback until the archive ends, so a callback that captured its source would keep every file.
  const pendingSources: Readable[] = [];
  function takeSource(callback: (error: Error | null, source: Readable) => void): void {
    const source = pendingSources.shift();
    if (source) callback(null, source);
  }

  async function addEntry(path: string, source: Readable, compress: boolean): Promise<void> {
    try {
      pendingSources.push(source);
      zip.addReadStreamLazy(path, { compress }, takeSource);
      await finished(source, { signal, cleanup: true });
    } finally {
      source.destroy();
    }
  }

  for (const { path, generateText } of csvs) {
    await addEntry(path, Readable.from(generateText(), { objectMode: false }), true);
  }
  // PDFs and images are already compressed.
  for (const loadFile of files) {
    const { path, content } = await loadFile();
    await addEntry(path, Readable.from(content), false);
  }
  zip.end();
}
