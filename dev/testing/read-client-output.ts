import { listPublicPaths } from './list-routes.ts';
import { readPdfText } from './read-pdf-text.ts';
import type { SampleBusiness } from './sample-business.ts';
import type { TestServer } from './server-test.ts';

export interface ClientOutput {
  /** A route's path, or a message's channel and subject. */
  source: string;
  contentType: string;
  /** The body as it was sent, or the extracted text of a PDF. */
  text: string;
}

/** Returns each page and file that a client of `business` can open, and each part of the messages in the inbox. */
export async function readClientOutput(server: TestServer, business: SampleBusiness): Promise<ClientOutput[]> {
  const outputs: ClientOutput[] = [];
  async function addOutput(source: string, contentType: string, content: Buffer): Promise<void> {
    const text = contentType === 'application/pdf' ? await readPdfText(content) : content.toString();
    outputs.push({ source, contentType: contentType.split(';')[0] ?? '', text });
  }

  for (const path of listPublicPaths(server).filter((path) => path.includes(':'))) {
    const response = await fetch(business.getPublicUrl(path), { redirect: 'manual' });
    if (response.status >= 400) throw new Error(`GET ${path} returned ${response.status}`);
    await addOutput(path, response.headers.get('content-type') ?? '', Buffer.from(await response.arrayBuffer()));
  }
  for (const { channel, subject, text, html, attachments } of server.inbox.messages) {
    const source = `${channel} ${subject}`;
    outputs.push({ source, contentType: 'text/plain', text: `${subject}\n${text}` });
    if (html) outputs.push({ source, contentType: 'text/html', text: html });
    for (const { filename, contentType, content } of attachments) await addOutput(filename, contentType, content);
  }
  return outputs;
}
