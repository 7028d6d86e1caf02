import type { Invoice } from '@trade-service/domain';

/** Returns the text of an invoice's public page as it shows without JavaScript, with each run of white space as one space. */
export async function readPageText(serverUrl: string, { publicToken }: Invoice, query = ''): Promise<string> {
  const page = await (await fetch(`${serverUrl}/i/${publicToken}${query}`)).text();
  return page.replace(/<(style|script)>.*?<\/\1>|<button[^>]* hidden>[^<]*|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}
