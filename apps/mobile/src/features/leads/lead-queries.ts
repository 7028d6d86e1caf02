import { findLeadLocation, type Job, type Lead, type LeadStatus, type Quote } from '@trade-service/domain';
import { orderBy } from 'es-toolkit/array';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';
import { findClientDetail, type ClientSummary } from '../clients/client-queries.ts';

export const OPEN_STATUSES: LeadStatus[] = ['new', 'contacted', 'quoted'];

/** Returns leads, newest first. */
export async function listLeads(
  reader: LocalReader,
  { statuses, limit }: { statuses: LeadStatus[]; limit: number },
): Promise<Lead[]> {
  const rows = await reader
    .selectFrom('leads')
    .select('data')
    .where('status', 'in', statuses)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}

export async function countOpenLeads(reader: LocalReader): Promise<{ openCount: number; newCount: number }> {
  return reader
    .selectFrom('leads')
    .select(({ fn }) => [
      fn.countAll<number>().as('openCount'),
      fn.countAll<number>().filterWhere('status', '=', 'new').as('newCount'),
    ])
    .where('status', 'in', OPEN_STATUSES)
    .executeTakeFirstOrThrow();
}

export interface LeadDetail {
  lead: Lead;
  /** Its location is the lead's address, or else the client's first. Null until the lead is converted. */
  linkedClient: ClientSummary | null;
  /** Newest first. */
  quotes: Quote[];
  /** Newest first. */
  jobs: Job[];
}

export async function findLeadDetail(
  reader: LocalReader,
  { leadId }: { leadId: string | null },
): Promise<LeadDetail | null> {
  const lead = await findRow(reader, 'leads', leadId);
  if (!lead) return null;
  const clientDetail = await findClientDetail(reader, { clientId: lead.clientId });
  const locations = clientDetail?.locations.filter(({ isArchived }) => !isArchived) ?? [];
  const location = findLeadLocation(lead, locations) ?? locations[0] ?? null;
  return {
    lead,
    linkedClient: clientDetail && { client: clientDetail.client, location },
    quotes: orderBy(await listRows(reader, 'quotes', 'leadId', lead.id), ['createdAt'], ['desc']),
    jobs: orderBy(await listRows(reader, 'jobs', 'leadId', lead.id), ['createdAt'], ['desc']),
  };
}
