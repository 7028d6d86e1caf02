import { readArchive, type Archive } from './read-archive.ts';
import type { TestOwner } from './test-owner.ts';

export const JANUARY_QUERY = 'scope=accountant&firstDate=2027-01-01&lastDate=2027-01-31';
export const EVERYTHING_QUERY = 'scope=everything';

export async function downloadArchive(owner: TestOwner, query: string): Promise<Archive> {
  return readArchive(await (await owner.request('GET', `/api/exports/archive?${query}`)).bytes());
}
