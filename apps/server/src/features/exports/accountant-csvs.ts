import {
  buildInvoiceHistories,
  expenseCsvColumns,
  getInstantRange,
  listAdjustmentNoteColumns,
  listInvoiceColumns,
  listPaymentColumns,
  selectColumns,
  type Business,
  type DateRange,
  type Expense,
  type ExpenseCsvRow,
  type Invoice,
  type InvoiceHistory,
} from '@trade-service/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { CsvSource } from './archive-contents.ts';
import { generateCsv, generateRowPages, listRowsIn } from './row-pages.ts';

export async function listAccountantCsvs(
  database: Database,
  business: Business,
  range: DateRange,
): Promise<CsvSource[]> {
  const businessId = business.id;
  const hasGst = business.gstRegistered || (await hasGstRecords(database, businessId));
  const { startAt, endAt } = getInstantRange(range, business.timezone);
  const isIssuedInRange = sql<boolean>`issue_date between ${range.firstDate} and ${range.lastDate}`;
  const isReceivedInRange = sql<boolean>`received_at >= ${startAt} and received_at < ${endAt}`;
  const isPrepaidInRange = sql<boolean>`issue_date > ${range.lastDate} and id in (
    select invoice_id from payments where business_id = ${businessId} and ${isReceivedInRange}
  )`;

  return [
    {
      path: 'Invoices.csv',
      generateText: () =>
        generateCsv(
          selectColumns(listInvoiceColumns(business, range), { hasGst }),
          generateRowPages(database, {
            businessId,
            table: 'invoices',
            sortField: 'number',
            // A void of an earlier invoice, and a payment of a later one, change the range's accrual figures too.
            condition: sql<boolean>`(${isIssuedInRange} or ${isPrepaidInRange} or voided_at >= ${startAt} and voided_at < ${endAt})`,
          }),
          (invoices) => loadHistories(database, businessId, invoices),
        ),
    },
    {
      path: 'Payments.csv',
      generateText: () =>
        generateCsv(
          selectColumns(listPaymentColumns(business), { hasGst }),
          generateRowPages(database, {
            businessId,
            table: 'payments',
            sortField: 'receivedAt',
            condition: isReceivedInRange,
          }),
          (payments) => attachHistories(database, businessId, payments),
        ),
    },
    {
      path: 'Adjustment notes.csv',
      generateText: () =>
        generateCsv(
          selectColumns(listAdjustmentNoteColumns(business), { hasGst }),
          generateRowPages(database, {
            businessId,
            table: 'adjustmentNotes',
            sortField: 'createdAt',
            condition: isIssuedInRange,
          }),
          (notes) => attachHistories(database, businessId, notes),
        ),
    },
    {
      path: 'Expenses.csv',
      generateText: () =>
        generateCsv(
          selectColumns(expenseCsvColumns, { hasGst }),
          generateRowPages(database, {
            businessId,
            table: 'expenses',
            sortField: 'date',
            condition: sql<boolean>`date between ${range.firstDate} and ${range.lastDate}`,
          }),
          (expenses) => attachWorkNames(database, businessId, expenses),
        ),
    },
  ];
}

/** Returns whether the business has an invoice or an expense from a time when it was registered for GST. */
async function hasGstRecords(database: Database, businessId: string): Promise<boolean> {
  const { rows } = await sql`
    select from invoices where business_id = ${businessId} and seller ->> 'gstRegistered' = 'true'
    union all select from expenses where business_id = ${businessId} and gst_cents <> 0
    limit 1
  `.execute(database);
  return rows.length > 0;
}

async function attachHistories<Row extends { invoiceId: string }>(
  database: Database,
  businessId: string,
  rows: Row[],
): Promise<{ row: Row; history: InvoiceHistory }[]> {
  const invoiceIds = rows.map(({ invoiceId }) => invoiceId);
  const invoices = await listRowsIn(database, { businessId, table: 'invoices' }, 'id', invoiceIds);
  const histories = await loadHistories(database, businessId, invoices);
  return rows.flatMap((row) =>
    histories.filter(({ invoice }) => invoice.id === row.invoiceId).map((history) => ({ row, history })),
  );
}

async function loadHistories(database: Database, businessId: string, invoices: Invoice[]): Promise<InvoiceHistory[]> {
  const invoiceIds = invoices.map(({ id }) => id);
  return buildInvoiceHistories(
    invoices,
    await listRowsIn(database, { businessId, table: 'payments' }, 'invoiceId', invoiceIds),
    await listRowsIn(database, { businessId, table: 'adjustmentNotes' }, 'invoiceId', invoiceIds),
  );
}

async function attachWorkNames(database: Database, businessId: string, expenses: Expense[]): Promise<ExpenseCsvRow[]> {
  const jobIds = expenses.map(({ jobId }) => jobId);
  const jobs = await listRowsIn(database, { businessId, table: 'jobs' }, 'id', jobIds);
  const projectIds = [...expenses, ...jobs].map(({ projectId }) => projectId);
  const projects = await listRowsIn(database, { businessId, table: 'projects' }, 'id', projectIds);
  return expenses.map((expense) => {
    const job = jobs.find(({ id }) => id === expense.jobId);
    const project = projects.find(({ id }) => id === (expense.projectId ?? job?.projectId));
    return { expense, jobTitle: job?.title ?? null, projectName: project?.name ?? null };
  });
}
