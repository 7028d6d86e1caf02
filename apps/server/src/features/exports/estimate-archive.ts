import type { ArchiveContents } from './archive-contents.ts';

const SAMPLE_COUNT = 16;
const CSV_BYTE_COUNT = 1000;

/** Estimates an archive's size from evenly spaced samples, since a PDF's size is unknown until it is rendered. */
export async function estimateArchiveBytes({ csvs, files }: ArchiveContents): Promise<number> {
  const sampleCount = Math.min(SAMPLE_COUNT, files.length);
  let byteCount = csvs.length * CSV_BYTE_COUNT;
  for (let index = 0; index < sampleCount; index += 1) {
    const filesPerSample = files.length / sampleCount;
    const sample = await files[Math.floor((index + 0.5) * filesPerSample)]?.();
    byteCount += (sample?.content.length ?? 0) * filesPerSample;
  }
  return Math.round(byteCount);
}
