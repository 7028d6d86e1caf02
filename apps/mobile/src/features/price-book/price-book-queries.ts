import type { SavedItem } from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchText, matchSearch } from '../../database/search-text.ts';

/** Returns the saved item with this description, ignoring case and accents. */
export async function findSavedItemId(reader: LocalReader, description: string): Promise<string | null> {
  const row = await reader
    .selectFrom('savedItems')
    .select('id')
    .where('searchText', '=', buildSearchText('savedItems', { description }))
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Returns the saved items that match `search`, most used first. */
export async function listSavedItems(
  reader: LocalReader,
  { search, limit }: { search: string; limit: number },
): Promise<SavedItem[]> {
  let query = reader
    .selectFrom('savedItems')
    .select('data')
    .orderBy('useCount', 'desc')
    .orderBy('searchText')
    .limit(limit);
  if (search.trim()) query = query.where(matchSearch(sql.ref('searchText'), search));
  return (await query.execute()).map(({ data }) => parseJsonText(data));
}
