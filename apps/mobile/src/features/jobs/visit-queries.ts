import { addDays, toInstant, type Job, type Visit } from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import type { Parties } from '../documents/document-queries.ts';

export interface VisitSummary extends Parties {
  visit: Visit;
  job: Job;
}

export async function hasVisitOnWay(reader: LocalReader): Promise<boolean> {
  return (await reader.selectFrom('visits').select('id').where('state', '=', 'on_way').limit(1).execute()).length > 0;
}

export interface VisitListOptions {
  /** The first local date, or null for no lower bound. */
  firstDate: string | null;
  /** The last local date, or null for no upper bound. */
  lastDate: string | null;
  timezone: string;
  states?: Visit['state'][];
  clientId?: string;
  bookingStatus?: Visit['bookingStatus'];
  /** Keeps the visits that were moved by themselves. */
  isMoved?: boolean;
  /** Keeps the visits that are on no invoice, of recurring jobs with one of these kinds of billing. */
  unbilled?: Job['billing'][];
  /** Keeps the visits that have an extra item which is on no invoice. */
  hasUnbilledExtraItem?: boolean;
  isNewestFirst?: boolean;
  limit?: number;
}

/** Returns the visits that start in a range of dates, in time order. Skipped visits are left out by default. */
export async function listVisits(reader: LocalReader, options: VisitListOptions): Promise<VisitSummary[]> {
  const { firstDate, lastDate, timezone, states, clientId, bookingStatus, isMoved, unbilled, isNewestFirst, limit } =
    options;
  let query = reader
    .selectFrom('visits')
    .innerJoin('jobs', 'jobs.id', 'visits.jobId')
    .innerJoin('clients', 'clients.id', 'jobs.clientId')
    .leftJoin('locations', 'locations.id', 'jobs.locationId')
    .select(['visits.data as visit', 'jobs.data as job', 'clients.data as client', 'locations.data as location'])
    // The unary plus stops SQLite from reading every done visit in time order to find the few unbilled ones.
    .orderBy(unbilled ? sql`+visits.startAt` : sql`visits.startAt`, isNewestFirst ? 'desc' : 'asc');
  query = states ? query.where('state', 'in', states) : query.where('state', '!=', 'skipped');
  if (firstDate) query = query.where('visits.startAt', '>=', toInstant(firstDate, '00:00', timezone));
  if (lastDate) query = query.where('visits.startAt', '<', toInstant(addDays(lastDate, 1), '00:00', timezone));
  if (clientId) query = query.where('jobs.clientId', '=', clientId);
  if (bookingStatus) query = query.where('bookingStatus', '=', bookingStatus);
  if (isMoved) query = query.where(sql<boolean>`visits.data ->> 'isException'`);
  if (unbilled) {
    const seriesIds = reader
      .selectFrom('jobs')
      .select('id')
      .where('scheduleType', '=', 'recurring')
      .where('billing', 'in', unbilled);
    query = query.where('invoiceId', 'is', null).where('visits.jobId', 'in', seriesIds);
  }
  if (options.hasUnbilledExtraItem) {
    const visitIds = reader.selectFrom('extraItems').select('visitId').where('extraItems.invoiceId', 'is', null);
    query = query.where('visits.id', 'in', visitIds);
  }
  if (limit) query = query.limit(limit);

  const rows = await query.execute();
  return rows.map(({ visit, job, client, location }) => ({
    visit: parseJsonText(visit),
    job: parseJsonText(job),
    client: parseJsonText(client),
    location: parseJsonText(location),
  }));
}
