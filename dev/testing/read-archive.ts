import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

export interface Archive {
  paths: string[];
  readFile: (path: string) => Buffer;
  /** Returns the rows of a CSV, keyed by heading. */
  readCsv: (path: string) => Record<string, string>[];
}

export function readArchive(content: Uint8Array): Archive {
  const files = unzipSync(content);

  function readFile(path: string): Buffer {
    const file = files[path];
    if (!file) throw new Error(`The archive has no path ${path}; it has ${Object.keys(files).join(', ')}`);
    return Buffer.from(file);
  }

  return { paths: Object.keys(files), readFile, readCsv: (path) => parseCsv(readFile(path)) };
}

export function parseCsv(content: Buffer | string): Record<string, string>[] {
  return parse<Record<string, string>>(content, { bom: true, columns: true });
}
