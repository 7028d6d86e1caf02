import type { LocalReader } from '../../apps/mobile/src/database/local-schema.ts';
import { hasUnsyncedChanges } from '../../apps/mobile/src/database/prior-rows.ts';
import {
  findOmittedWork,
  listPlannedInvoices,
  listUnpricedJobs,
} from '../../apps/mobile/src/features/billing/billing-queries.ts';
import { getVisibleRange } from '../../apps/mobile/src/features/calendar/calendar-period.ts';
import { loadVisitSegments } from '../../apps/mobile/src/features/calendar/calendar-queries.ts';
import * as clients from '../../apps/mobile/src/features/clients/client-queries.ts';
import * as expenses from '../../apps/mobile/src/features/expenses/expense-queries.ts';
import { listLinkOptions } from '../../apps/mobile/src/features/expenses/list-link-options.ts';
import { countPeriodRecords } from '../../apps/mobile/src/features/exports/export-queries.ts';
import * as entries from '../../apps/mobile/src/features/forms/entry-queries.ts';
import * as templates from '../../apps/mobile/src/features/forms/template-queries.ts';
import * as invoices from '../../apps/mobile/src/features/invoices/invoice-queries.ts';
import { listJobNotes, listJobPhotos } from '../../apps/mobile/src/features/job-records/job-record-queries.ts';
import { findJobDetail, listJobs } from '../../apps/mobile/src/features/jobs/job-queries.ts';
import { hasVisitOnWay, listVisits } from '../../apps/mobile/src/features/jobs/visit-queries.ts';
import * as leads from '../../apps/mobile/src/features/leads/lead-queries.ts';
import { findJobMargin, listJobExpenses } from '../../apps/mobile/src/features/margins/margin-queries.ts';
import { getAmountsOwed, listMonthlyPayments } from '../../apps/mobile/src/features/money/money-queries.ts';
import { listNotifications, listUnreadIds } from '../../apps/mobile/src/features/notifications/notification-queries.ts';
import { listSavedItems } from '../../apps/mobile/src/features/price-book/price-book-queries.ts';
import * as projects from '../../apps/mobile/src/features/projects/project-queries.ts';
import * as quotes from '../../apps/mobile/src/features/quotes/quote-queries.ts';
import { listAgeTotals, listDebtors } from '../../apps/mobile/src/features/reports/debt-queries.ts';
import { listRankedJobs } from '../../apps/mobile/src/features/reports/job-margin-queries.ts';
import { getReport, listFigureEntries } from '../../apps/mobile/src/features/reports/report-queries.ts';
import { searchRecords } from '../../apps/mobile/src/features/search/search-records.ts';
import { findGettingStarted } from '../../apps/mobile/src/features/today/getting-started-queries.ts';
import { getNeedsYou } from '../../apps/mobile/src/features/today/needs-you-queries.ts';
import { findXeroSummary, listXeroProblems } from '../../apps/mobile/src/features/xero/xero-queries.ts';
import { findFirstSyncPercent } from '../../apps/mobile/src/sync/first-sync.ts';
import { getSyncSummary } from '../../apps/mobile/src/sync/sync-summary.ts';
import type { Subjects } from './sample-business/find-subjects.ts';
import { addDays, type ReportPeriod } from '@trade-service/domain';
import { businessSetup } from '@trade-service/domain/testing';

// The queries that each screen runs on a generated business, for the benchmark and the test of query plans.

export interface BoundQuery {
  /** The name of the query function. */
  name: string;
  run: (reader: LocalReader) => Promise<unknown>;
}

export type QueriesByScreen = Record<string, BoundQuery[]>;

const today = '2027-01-12';
const { timezone } = businessSetup;
const limit = 40;
const year: ReportPeriod = { unit: 'year', firstDate: '2026-02-01', lastDate: '2027-01-31' };

export const todayQueries = [
  bind(listVisits, { firstDate: today, lastDate: today, timezone }),
  bind(getNeedsYou, { today, timezone }),
  bind(findGettingStarted, null),
  bind(listUnreadIds, null),
  bind(hasVisitOnWay, null),
  bind(findFirstSyncPercent, null),
];

export function getListQueries({ clientId }: Subjects): QueriesByScreen {
  return {
    Today: todayQueries,
    'Today, with no visits': [
      bind(listVisits, { firstDate: addDays(today, 1), lastDate: null, timezone, states: ['planned'], limit: 1 }),
    ],
    ...Object.fromEntries(
      (['day', 'week', 'month'] as const).map((unit) => [
        `Calendar, ${unit}`,
        [bind(loadVisitSegments, { ...getVisibleRange(unit, '2026-12-15'), timezone })],
      ]),
    ),
    Leads: [bind(leads.listLeads, { statuses: leads.OPEN_STATUSES, limit }), bind(leads.countOpenLeads, null)],
    'Leads, won': [bind(leads.listLeads, { statuses: ['won'], limit })],
    Quotes: [bind(quotes.listQuotes, { limit })],
    ...Object.fromEntries(
      (['sent', 'accepted', 'expired'] as const).map((status) => [
        `Quotes, ${status}`,
        [bind(quotes.listQuotes, { filter: { status, today }, limit })],
      ]),
    ),
    'Jobs, open': [bind(listJobs, { statuses: ['draft', 'scheduled', 'in_progress'], limit })],
    'Jobs, recurring': [bind(listJobs, { statuses: ['scheduled', 'in_progress'], scheduleType: 'recurring', limit })],
    'Jobs, done': [bind(listJobs, { statuses: ['completed'], limit })],
    Projects: [bind(projects.listProjects, { limit: 10 })],
    Money: [
      bind(invoices.listInvoices, { limit }),
      bind(getAmountsOwed, { today }),
      bind(listMonthlyPayments, { today, timezone }),
      bind(listPlannedInvoices, { lastDate: null, timezone, gstRegistered: true }),
      bind(listUnpricedJobs, { timezone }),
    ],
    'Billing warnings': [bind(findOmittedWork, { today, timezone })],
    ...Object.fromEntries(
      (['overdue', 'paid'] as const).map((status) => [
        `Invoices, ${status}`,
        [bind(invoices.listInvoices, { filter: { status, today }, limit })],
      ]),
    ),
    Expenses: [
      bind(expenses.listExpensesWithTotals, { limit }),
      bind(expenses.sumExpenses, { firstDate: '2026-08-01', lastDate: today }),
    ],
    'Expenses of a category': [bind(expenses.listExpensesWithTotals, { category: 'materials', limit })],
    'Expenses with no receipt': [bind(expenses.listExpensesWithTotals, { isMissingReceipt: true, limit })],
    Clients: [
      bind(clients.listClients, { search: '', isArchived: false, limit }),
      bind(clients.hasArchivedClients, null),
    ],
    Notifications: [bind(listNotifications, { limit })],
    'Price book': [bind(listSavedItems, { search: '', limit })],
    'Form templates': [bind(templates.listTemplates, null), bind(templates.findTemplate, { templateId: clientId })],
    'Sync and Xero': [bind(getSyncSummary, null), bind(findXeroSummary, null), bind(listXeroProblems, { limit })],
  };
}

export function getDetailQueries(subjects: Subjects): QueriesByScreen {
  const { clientId, jobId, seriesId, visitId, projectId, jobFormId, lead } = subjects;
  return {
    'A client': [
      bind(clients.findClientDetail, subjects),
      bind(listJobs, { clientId, limit }),
      bind(projects.listProjects, { clientId, limit }),
      bind(quotes.listQuotes, { clientId, limit }),
      bind(invoices.listInvoices, { clientId, limit }),
      bind(listVisits, { clientId, timezone, firstDate: addDays(today, 1), lastDate: null, limit: 2 }),
      bind(listVisits, { clientId, timezone, firstDate: null, lastDate: today, isNewestFirst: true, limit }),
    ],
    'A job': listJobQueries(jobId),
    'A series': [...listJobQueries(seriesId), bind(entries.listOpenEntries, { visitId })],
    'Job editor': [
      bind(findJobDetail, subjects),
      bind(projects.listClientProjects, subjects),
      bind(templates.listTemplateOptions, subjects),
    ],
    'A lead': [bind(leads.findLeadDetail, { leadId: lead.id })],
    'A quote': [bind(quotes.findQuoteDetail, subjects), bind(quotes.findQuoteContent, subjects)],
    'An invoice': [
      bind(invoices.findInvoiceDetail, subjects),
      bind(listXeroProblems, { recordId: subjects.invoiceId, limit: 2 }),
      bind(hasUnsyncedChanges, { id: subjects.invoiceId }),
    ],
    'New invoice': [
      bind(invoices.findInvoicePrefill, { jobId: seriesId, timezone }),
      bind(invoices.listJobDeductions, subjects),
      bind(invoices.findJobBilling, subjects),
    ],
    'An expense': [bind(expenses.findExpense, subjects), bind(expenses.findLinkedRecords, subjects)],
    'New expense': [
      bind(expenses.findLastExpense, { supplier: 'Harbour Fuel' }),
      bind(expenses.findDuplicateExpense, { date: today, amountCents: 1 }),
      bind(listLinkOptions, { search: '', limit }),
    ],
    'A project': [
      bind(projects.findProjectDetail, subjects),
      bind(projects.findProject, subjects),
      bind(projects.listLinkableJobs, { clientId, limit }),
      bind(listJobNotes, { scope: { projectId }, limit }),
    ],
    'A form': [
      bind(entries.findEntryDetail, { jobFormId, visitId: null }),
      bind(entries.findJobFormName, { jobFormId }),
      bind(entries.listVisitEntries, { jobFormId, today, timezone, limit }),
    ],
  };
}

export function getReportQueries({ business }: Subjects): QueriesByScreen {
  return {
    'A year, cash': [bind(getReport, { business, period: year, basis: 'cash' })],
    'A year, accrual': [bind(getReport, { business, period: year, basis: 'accrual' })],
    "A year's records": [bind(listFigureEntries, { business, period: year, basis: 'cash', figure: 'profit' })],
    "A year's jobs by margin": [bind(listRankedJobs, { business, range: year })],
    Debts: [bind(listAgeTotals, { today }), bind(listDebtors, { today })],
    "A year's export": [bind(countPeriodRecords, { range: year, timezone })],
  };
}

export function getSearchQueries({ clientName, invoiceNumber, lead }: Subjects): QueriesByScreen {
  return {
    'One letter': [bind(searchRecords, { search: 'e' })],
    "A client's name": [bind(searchRecords, { search: clientName })],
    'An invoice number': [bind(searchRecords, { search: invoiceNumber })],
    'A first name': [bind(searchRecords, { search: 'olivia' })],
    'An address': [bind(searchRecords, { search: '14 kent st' })],
    'Two common words that never occur together': [bind(searchRecords, { search: 'gas toilet' })],
    'No match': [bind(searchRecords, { search: 'zebra' })],
    'Clients only': [bind(clients.listClients, { search: clientName, isArchived: null, limit })],
    "A lead's matching clients": [bind(leads.listMatchingClients, lead)],
  };
}

function listJobQueries(jobId: string): BoundQuery[] {
  return [
    bind(findJobDetail, { jobId }),
    bind(findJobMargin, { jobId }),
    bind(listJobExpenses, { jobId }),
    bind(expenses.listExpenses, { jobId }),
    bind(listJobNotes, { scope: { jobId }, limit }),
    bind(listJobPhotos, { jobId }),
    bind(entries.listJobForms, { jobId, today, timezone }),
  ];
}

export function bind<Parameters>(
  query: (reader: LocalReader, parameters: Parameters) => Promise<unknown>,
  parameters: NoInfer<Parameters>,
): BoundQuery {
  return { name: query.name, run: (reader) => query(reader, parameters) };
}
