import { extractText } from 'unpdf';
import type { InboxMessage } from '../fakes/server/inbox.ts';

/** Returns the text of a PDF, with each run of white space as one space. */
export async function readPdfText(pdf: ArrayBuffer | Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** Returns the first attachment of an email. */
export function getAttachedPdf(message: InboxMessage | undefined): Buffer {
  const attachment = message?.attachments[0];
  if (!attachment) throw new Error('message is undefined or has no attachments');
  return attachment.content;
}
