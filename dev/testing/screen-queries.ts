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
import { listMatchingClients } from '../../apps/mobile/src/features/clients/matching-clients.ts';
import * as expenses from '../../apps/mobile/src/features/expenses/expense-queries.ts';
import { listLinkOptions } from '../../apps/mobile/src/features/expenses/list-link-options.ts';
import { countPeriodRecords } from '../../apps/mobile/src/features/exports/export-queries.ts';
import { getVisitExtras } from '../../apps/mobile/src/features/extra-items/extra-item-queries.ts';
import * as entries from '../../apps/mobile/src/features/forms/entry-queries.ts';
import * as templates from '../../apps/mobile/src/features/forms/template-queries.ts';
import * as invoices from '../../apps/mobile/src/features/invoices/invoice-queries.ts';
import { listJobNotes, listJobPhotos } from '../../apps/mobile/src/features/job-records/job-record-queries.ts';
import { getStageBilling } from '../../apps/mobile/src/features/jobs/billing-queries.ts';
import { findCopySource } from '../../apps/mobile/src/features/jobs/find-copy-source.ts';
import { findJobDetail, listJobs } from '../../apps/mobile/src/features/jobs/job-queries.ts';
import { hasVisitOnWay, listVisits } from '../../apps/mobile/src/features/jobs/visit-queries.ts';
import * as leads from '../../apps/mobile/src/features/leads/lead-queries.ts';
import { findJobMargin, listJobExpenses } from '../../apps/mobile/src/features/margins/margin-queries.ts';
import { getAmountsOwed, listMonthlyPayments } from '../../apps/mobile/src/features/money/money-queries.ts';
import { listNotifications, listUnreadIds } from '../../apps/mobile/src/features/notifications/notification-queries.ts';
import { findSavedItemId, listSavedItems } from '../../apps/mobile/src/features/price-book/price-book-queries.ts';
import * as projects from '../../apps/mobile/src/features/projects/project-queries.ts';
import * as quotes from '../../apps/mobile/src/features/quotes/quote-queries.ts';
import { listAgeTotals, listDebtors } from '../../apps/mobile/src/features/reports/debt-queries.ts';
import { listRankedJobs } from '../../apps/mobile/src/features/reports/job-margin-queries.ts';
import { getReport, listFigureEntries } from '../../apps/mobile/src/features/reports/report-queries.ts';
import { searchRecords } from '../../apps/mobile/src/features/search/search-records.ts';
import { findGettingStarted } from '../../apps/mobile/src/features/today/getting-started-queries.ts';
import { getNeedsYou } from '../../apps/mobile/src/features/today/needs-you-queries.ts';
import { listUnfinishedVisits } from '../../apps/mobile/src/features/visits/unfinished-visit-queries.ts';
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
  bindQuery(listVisits, { firstDate: today, lastDate: today, timezone }),
  bindQuery(getNeedsYou, { today, timezone }),
  bindQuery(findGettingStarted, null),
  bindQuery(listUnreadIds, null),
  bindQuery(hasVisitOnWay, null),
  bindQuery(findFirstSyncPercent, null),
];

export function getListQueries({ clientId }: Subjects): QueriesByScreen {
  return {
    Today: todayQueries,
    'Visits not completed': [bindQuery(listUnfinishedVisits, { today, timezone, limit: 100 })],
    'Today, with no visits': [
      bindQuery(listVisits, { firstDate: addDays(today, 1), lastDate: null, timezone, states: ['planned'], limit: 1 }),
    ],
    ...Object.fromEntries(
      (['day', 'week', 'month'] as const).map((unit) => [
        `Calendar, ${unit}`,
        [bindQuery(loadVisitSegments, { ...getVisibleRange(unit, '2026-12-15'), timezone })],
      ]),
    ),
    Leads: [
      bindQuery(leads.listLeads, { statuses: leads.OPEN_STATUSES, limit }),
      bindQuery(leads.countOpenLeads, null),
    ],
    'Leads, won': [bindQuery(leads.listLeads, { statuses: ['won'], limit })],
    Quotes: [bindQuery(quotes.listQuotes, { limit })],
    ...Object.fromEntries(
      (['sent', 'accepted', 'expired'] as const).map((status) => [
        `Quotes, ${status}`,
        [bindQuery(quotes.listQuotes, { filter: { status, today }, limit })],
      ]),
    ),
    'Jobs, open': [bindQuery(listJobs, { statuses: ['draft', 'scheduled', 'in_progress'], limit })],
    'Jobs, recurring': [
      bindQuery(listJobs, { statuses: ['scheduled', 'in_progress'], scheduleType: 'recurring', limit }),
    ],
    'Jobs, done': [bindQuery(listJobs, { statuses: ['completed'], limit })],
    Projects: [bindQuery(projects.listProjects, { limit: 10 })],
    Money: [
      bindQuery(invoices.listInvoices, { limit }),
      bindQuery(getAmountsOwed, { today }),
      bindQuery(listMonthlyPayments, { today, timezone }),
      bindQuery(listPlannedInvoices, { lastDate: null, timezone, gstRegistered: true }),
      bindQuery(listUnpricedJobs, { timezone }),
    ],
    'Billing warnings': [bindQuery(findOmittedWork, { today, timezone })],
    ...Object.fromEntries(
      (['overdue', 'paid'] as const).map((status) => [
        `Invoices, ${status}`,
        [bindQuery(invoices.listInvoices, { filter: { status, today }, limit })],
      ]),
    ),
    Expenses: [
      bindQuery(expenses.listExpensesWithTotals, { limit }),
      bindQuery(expenses.sumExpenses, { firstDate: '2026-08-01', lastDate: today }),
    ],
    'Expenses of a category': [bindQuery(expenses.listExpensesWithTotals, { category: 'materials', limit })],
    'Expenses with no receipt': [bindQuery(expenses.listExpensesWithTotals, { isMissingReceipt: true, limit })],
    Clients: [
      bindQuery(clients.listClients, { search: '', isArchived: false, limit }),
      bindQuery(clients.hasArchivedClients, null),
      bindQuery(clients.hasNoClients, null),
    ],
    Notifications: [bindQuery(listNotifications, { limit })],
    'Price book': [bindQuery(listSavedItems, { search: '', limit }), bindQuery(findSavedItemId, 'Labour')],
    'Form templates': [
      bindQuery(templates.listTemplates, null),
      bindQuery(templates.findTemplate, { templateId: clientId }),
    ],
    'Sync and Xero': [
      bindQuery(getSyncSummary, null),
      bindQuery(findXeroSummary, null),
      bindQuery(listXeroProblems, { limit }),
    ],
  };
}

export function getDetailQueries(subjects: Subjects): QueriesByScreen {
  const { clientId, jobId, seriesId, visitId, projectId, jobFormId, lead } = subjects;
  return {
    'A client': [
      bindQuery(clients.findClientDetail, subjects),
      bindQuery(listJobs, { clientId, limit }),
      bindQuery(projects.listProjects, { clientId, limit }),
      bindQuery(quotes.listQuotes, { clientId, limit }),
      bindQuery(invoices.listInvoices, { clientId, limit }),
      bindQuery(listVisits, { clientId, timezone, firstDate: addDays(today, 1), lastDate: null, limit: 2 }),
      bindQuery(listVisits, { clientId, timezone, firstDate: null, lastDate: today, isNewestFirst: true, limit }),
    ],
    'A job': listJobQueries(jobId),
    'A series': [
      ...listJobQueries(seriesId),
      bindQuery(entries.listOpenEntries, { visitId }),
      bindQuery(getVisitExtras, { visitId }),
    ],
    'Job editor': [
      bindQuery(findJobDetail, subjects),
      bindQuery(findCopySource, subjects),
      bindQuery(projects.listClientProjects, subjects),
      bindQuery(templates.listTemplateOptions, subjects),
    ],
    'A lead': [bindQuery(leads.findLeadDetail, { leadId: lead.id })],
    'A quote': [bindQuery(quotes.findQuoteDetail, subjects), bindQuery(quotes.findQuoteContent, subjects)],
    'An invoice': [
      bindQuery(invoices.findInvoiceDetail, subjects),
      bindQuery(listXeroProblems, { recordId: subjects.invoiceId, limit: 2 }),
      bindQuery(hasUnsyncedChanges, { id: subjects.invoiceId }),
    ],
    'New invoice': [
      bindQuery(invoices.findInvoicePrefill, { jobId: seriesId, timezone }),
      bindQuery(getStageBilling, { jobId, gstRegistered: true }),
      bindQuery(invoices.listJobDeductions, subjects),
      bindQuery(invoices.findJobBilling, subjects),
    ],
    'An expense': [bindQuery(expenses.findExpense, subjects), bindQuery(expenses.findLinkedRecords, subjects)],
    'New expense': [
      bindQuery(expenses.findLastExpense, { supplier: 'Harbour Fuel' }),
      bindQuery(expenses.findDuplicateExpense, { date: today, amountCents: 1 }),
      bindQuery(listLinkOptions, { search: '', limit }),
    ],
    'A project': [
      bindQuery(projects.findProjectDetail, subjects),
      bindQuery(projects.findProject, subjects),
      bindQuery(projects.listLinkableJobs, { clientId, limit }),
      bindQuery(listJobNotes, { scope: { projectId }, limit }),
    ],
    'A form': [
      bindQuery(entries.findEntryDetail, { jobFormId, visitId: null }),
      bindQuery(entries.findJobFormName, { jobFormId }),
      bindQuery(entries.listVisitEntries, { jobFormId, today, timezone, limit }),
    ],
  };
}

export function getReportQueries({ business }: Subjects): QueriesByScreen {
  return {
    'A year, cash': [bindQuery(getReport, { business, period: year, basis: 'cash' })],
    'A year, accrual': [bindQuery(getReport, { business, period: year, basis: 'accrual' })],
    "A year's records": [bindQuery(listFigureEntries, { business, period: year, basis: 'cash', figure: 'profit' })],
    "A year's jobs by margin": [bindQuery(listRankedJobs, { business, range: year })],
    Debts: [bindQuery(listAgeTotals, { today }), bindQuery(listDebtors, { today })],
    "A year's export": [bindQuery(countPeriodRecords, { range: year, timezone })],
  };
}

export function getSearchQueries({ clientName, invoiceNumber, lead }: Subjects): QueriesByScreen {
  return {
    'One letter': [bindQuery(searchRecords, { search: 'e' })],
    "A client's name": [bindQuery(searchRecords, { search: clientName })],
    'An invoice number': [bindQuery(searchRecords, { search: invoiceNumber })],
    'A first name': [bindQuery(searchRecords, { search: 'olivia' })],
    'An address': [bindQuery(searchRecords, { search: '14 kent st' })],
    'Two common words that never occur together': [bindQuery(searchRecords, { search: 'gas toilet' })],
    'No match': [bindQuery(searchRecords, { search: 'zebra' })],
    'Clients only': [bindQuery(clients.listClients, { search: clientName, isArchived: null, limit })],
    "A lead's matching clients": [bindQuery(listMatchingClients, lead)],
  };
}

function listJobQueries(jobId: string): BoundQuery[] {
  return [
    bindQuery(findJobDetail, { jobId }),
    bindQuery(findJobMargin, { jobId }),
    bindQuery(listJobExpenses, { jobId }),
    bindQuery(expenses.listExpenses, { jobId }),
    bindQuery(listJobNotes, { scope: { jobId }, limit }),
    bindQuery(listJobPhotos, { jobId }),
    bindQuery(entries.listJobForms, { jobId, today, timezone }),
  ];
}

export function bindQuery<Parameters>(
  query: (reader: LocalReader, parameters: Parameters) => Promise<unknown>,
  parameters: NoInfer<Parameters>,
): BoundQuery {
  return { name: query.name, run: (reader) => query(reader, parameters) };
}
