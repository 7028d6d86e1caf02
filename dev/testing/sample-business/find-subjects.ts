import { sql } from 'kysely';
import { findBusiness } from '../../../apps/mobile/src/database/find-business.ts';
import { parseJsonText } from '../../../apps/mobile/src/database/json-text.ts';
import type { LocalReader } from '../../../apps/mobile/src/database/local-schema.ts';
import type { Business, Lead } from '@trade-service/domain';

const TYPICAL_JOB_COUNT = 5;

/** The records that the detail screens are opened on. */
export interface Subjects {
  business: Business;
  clientId: string;
  clientName: string;
  jobId: string;
  seriesId: string;
  visitId: string;
  quoteId: string;
  invoiceId: string;
  invoiceNumber: string;
  expenseId: string;
  projectId: string;
  jobFormId: string;
  lead: Lead;
}

/** Picks recent records of a generated business, which hold the same work whatever the size of the business. */
export async function findSubjects(reader: LocalReader): Promise<Subjects> {
  const findLatestId = async (table: 'quotes' | 'expenses' | 'projects' | 'jobForms'): Promise<string> => {
    const query = reader.selectFrom(table).select('id');
    return (await query.orderBy(sql`data ->> 'createdAt'`, 'desc').executeTakeFirstOrThrow()).id;
  };
  const business = await findBusiness(reader);
  if (!business) throw new Error('The database has no business');

  const client = await reader
    .selectFrom('clients')
    .select(['id as clientId', 'name as clientName'])
    .where(sql`(select count(*) from jobs where clientId = clients.id)`, '=', TYPICAL_JOB_COUNT)
    .orderBy('name')
    .executeTakeFirstOrThrow();
  const invoice = await reader
    .selectFrom('invoices')
    .select(['id as invoiceId', 'number as invoiceNumber', 'jobId'])
    .orderBy('createdAt', 'desc')
    .$narrowType<{ invoiceNumber: string; jobId: string }>()
    .executeTakeFirstOrThrow();
  const visit = await reader
    .selectFrom('visits')
    .innerJoin('jobs', 'jobs.id', 'visits.jobId')
    .select(['visits.id as visitId', 'jobs.id as seriesId'])
    .where('scheduleType', '=', 'recurring')
    .where('status', '!=', 'completed')
    .orderBy('visits.startAt')
    .orderBy('jobs.billing')
    .executeTakeFirstOrThrow();
  const lead = await reader.selectFrom('leads').select('data').orderBy('createdAt', 'desc').executeTakeFirstOrThrow();

  return {
    ...client,
    ...invoice,
    ...visit,
    business,
    lead: parseJsonText(lead.data),
    quoteId: await findLatestId('quotes'),
    expenseId: await findLatestId('expenses'),
    projectId: await findLatestId('projects'),
    jobFormId: await findLatestId('jobForms'),
  };
}
