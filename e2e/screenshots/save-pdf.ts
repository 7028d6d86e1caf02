import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { screenshotDirectory } from './capture.ts';

export async function savePdf(name: string, pdf: Buffer): Promise<void> {
  const pdfDirectory = join(screenshotDirectory, 'pdf');
  await mkdir(pdfDirectory, { recursive: true });
  await writeFile(join(pdfDirectory, `${name}.pdf`), pdf);
}
