import { extractText } from 'unpdf';

/** Returns the text of a PDF, with each run of white space as one space. */
export async function readPdfText(pdf: ArrayBuffer | Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
