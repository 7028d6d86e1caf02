import { addMinutes, MINUTES_PER_DAY, type Delivery, type FormEntry } from '@trade-service/domain';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader, LocalSchema } from '../../database/local-schema.ts';
import { UNPAID_STATUSES } from '../invoices/invoice-queries.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';

// Each query keeps only a failed delivery that is the latest of its record, so sending again removes it.

/** Bounds the failed deliveries that are read. A series has visits this far ahead. */
const BOOKING_REMINDER_MINUTES = 366 * MINUTES_PER_DAY;

export interface FailedDocument {
  delivery: Delivery;
  number: string | null;
}

export interface FailedReport {
  delivery: Delivery;
  entry: FormEntry;
}

export interface FailedBooking {
  delivery: Delivery;
  summary: VisitSummary;
}

/** Returns the failed deliveries of unpaid invoices, and of quotes that the client can still accept. */
export async function listFailedDocuments(reader: LocalReader, today: string): Promise<FailedDocument[]> {
  const openDocuments = reader
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('status', 'in', UNPAID_STATUSES)
    .unionAll(
      reader.selectFrom('quotes').select(['id', 'number']).where('status', '=', 'sent').where('expiresOn', '>=', today),
    );
  const rows = await reader
    .selectFrom(openDocuments.as('documents'))
    // The cross join and the unary plus make SQLite start from the open documents, not from every failed delivery.
    .crossJoin('deliveries')
    .whereRef('deliveries.documentId', '=', 'documents.id')
    .where(sql`+deliveries.status`, '=', 'failed')
    .where(isLatestDelivery)
    .select(['deliveries.data', 'documents.number'])
    .orderBy('deliveries.createdAt')
    .execute();
  return rows.map(({ data, number }) => ({ delivery: parseJsonText(data), number }));
}

/** Returns the failed emails of form reports that were attempted at or after `earliestAt`. */
export async function listFailedReports(reader: LocalReader, earliestAt: string): Promise<FailedReport[]> {
  const rows = await reader
    .selectFrom('deliveries')
    .where('deliveries.status', '=', 'failed')
    .where('deliveries.createdAt', '>=', earliestAt)
    .where(isLatestDelivery)
    .innerJoin('formEntries', 'formEntries.id', 'deliveries.documentId')
    .select(['deliveries.data as delivery', 'formEntries.data as entry'])
    .orderBy('deliveries.createdAt')
    .execute();
  return rows.map(({ delivery, entry }) => ({ delivery: parseJsonText(delivery), entry: parseJsonText(entry) }));
}

/** Returns the failed confirmations and cancellations that still apply to visits at or after `earliestStartAt`. */
export async function listFailedBookings(reader: LocalReader, earliestStartAt: string): Promise<FailedBooking[]> {
  const rows = await reader
    .selectFrom('deliveries')
    .where('deliveries.status', '=', 'failed')
    .where('deliveries.createdAt', '>=', addMinutes(earliestStartAt, -BOOKING_REMINDER_MINUTES))
    .where(isLatestDelivery)
    // SQLite keeps the order of a cross join, so it starts from the few failed deliveries and not from every visit.
    .crossJoin('visits')
    .whereRef('visits.id', '=', 'deliveries.documentId')
    .innerJoin('jobs', 'jobs.id', 'visits.jobId')
    .innerJoin('clients', 'clients.id', 'jobs.clientId')
    .leftJoin('locations', 'locations.id', 'jobs.locationId')
    .select(['deliveries.data as delivery', 'visits.data as visit', 'jobs.data as job'])
    .select(['clients.data as client', 'locations.data as location'])
    .where('visits.startAt', '>=', earliestStartAt)
    .orderBy('deliveries.createdAt')
    .execute();
  return rows
    .map(({ delivery, visit, job, client, location }) => ({
      delivery: parseJsonText(delivery),
      summary: {
        visit: parseJsonText(visit),
        job: parseJsonText(job),
        client: parseJsonText(client),
        location: parseJsonText(location),
      },
    }))
    .filter(isStillNeeded);
}

function isStillNeeded({ delivery: { purpose, failureCode }, summary: { visit } }: FailedBooking): boolean {
  // Any other failure leaves `hasSkipReminder` set, so `listUnannouncedSkips` lists the visit.
  if (purpose === 'cancellation') return visit.state === 'skipped' && failureCode === 'not_delivered';
  const isUnanswered = visit.bookingStatus === 'unconfirmed' || visit.bookingStatus === 'sent';
  return purpose === 'booking' && visit.state === 'planned' && isUnanswered;
}

function isLatestDelivery(expression: ExpressionBuilder<LocalSchema, 'deliveries'>): Expression<SqlBool> {
  const laterDeliveries = expression
    .selectFrom('deliveries as later')
    .select('later.id')
    .whereRef('later.documentId', '=', 'deliveries.documentId')
    .whereRef('later.createdAt', '>', 'deliveries.createdAt');
  return expression.not(expression.exists(laterDeliveries));
}
