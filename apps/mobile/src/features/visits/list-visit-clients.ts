import type { Client } from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import type { VisitSummary } from '../jobs/visit-queries.ts';

/** Returns each client of `summaries` once. */
export function listVisitClients(summaries: VisitSummary[]): Client[] {
  return uniqBy(summaries, ({ client }) => client.id).map(({ client }) => client);
}
