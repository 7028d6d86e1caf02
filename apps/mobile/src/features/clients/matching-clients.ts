import { getMatchReason, normalizeText, type Client, type ClientMatch } from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import type { LocalReader } from '../../database/local-schema.ts';
import { listClients, type ClientSummary } from './client-queries.ts';

const MAX_MATCH_COUNT = 5;
const MAX_SEARCH_RESULT_COUNT = 100;

/** Returns the clients who have the phone, email or name of `person`, in that order. */
export async function listMatchingClients(
  reader: LocalReader,
  person: Pick<Client, 'name' | 'phone' | 'email'>,
): Promise<ClientMatch<ClientSummary>[]> {
  const matches: ClientMatch<ClientSummary>[] = [];
  for (const search of [person.phone, person.email, normalizeText(person.name)]) {
    if (!search) continue;
    for (const summary of await listClients(reader, { search, isArchived: null, limit: MAX_SEARCH_RESULT_COUNT })) {
      const reason = getMatchReason(person, summary.client);
      if (reason) matches.push({ client: summary, reason });
    }
  }
  return uniqBy(matches, (match) => match.client.client.id).slice(0, MAX_MATCH_COUNT);
}
