import {
  describeLine,
  errorWording,
  formatDate,
  formatDayAndTime,
  formatMoney,
  isErrorCode,
  lineItemsSchema,
  visitReferenceSchema,
  type MutationName,
} from '@trade-service/domain';
import { flattenObject } from 'es-toolkit/object';
import { z } from 'zod';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow } from '../../database/synced-rows.ts';
import type { UPLOAD_ISSUE_NAME } from '../../sync/files.ts';
import { describeFormEdit } from '../forms/describe-form-edit.ts';

export interface SyncIssueDescription {
  id: string;
  title: string;
  reason: string;
  retryLabel: string;
  /** What the user entered, so that they can copy it if a retry cannot work. */
  entries: Entry[];
}

interface Entry {
  label: string;
  text: string;
}

const titles: Record<string, string> = {
  updateBusiness: 'Business settings not saved',
  createClient: 'New client not saved',
  updateClient: 'Client changes not saved',
  deleteClient: 'Client not deleted',
  createLocation: 'New address not saved',
  updateLocation: 'Address changes not saved',
  importClients: 'Contacts not imported',
  createLead: 'New lead not saved',
  updateLead: 'Lead changes not saved',
  markLeadContacted: 'Lead not marked contacted',
  convertLead: 'Lead not converted to a client',
  deleteLead: 'Lead not deleted',
  declineQuote: 'Quote not marked declined',
  createQuote: 'New quote not saved',
  updateQuote: 'Quote changes not saved',
  deleteQuote: 'Quote not deleted',
  acceptQuote: 'Quote not marked accepted',
  createJob: 'New job not saved',
  updateJob: 'Job changes not saved',
  scheduleJob: 'Job time not saved',
  cancelJob: 'Job not cancelled',
  addJobItem: 'Material not added',
  linkMaterial: 'Receipt link not saved',
  createProject: 'New project not saved',
  renameProject: 'Project not renamed',
  deleteProject: 'Project not deleted',
  addMilestone: 'New milestone not saved',
  updateMilestone: 'Milestone changes not saved',
  deleteMilestone: 'Milestone not removed',
  startVisit: 'Visit not started',
  completeVisit: 'Visit not completed',
  reopenVisit: 'Visit not reopened',
  skipVisit: 'Visit not skipped',
  addVisit: 'New visit not saved',
  moveVisits: 'Visit not moved',
  undoVisitMoves: 'Visit not moved back',
  setBookingStatuses: 'Booking not marked as confirmed',
  skipVisits: 'Visit not skipped',
  setSkipReminders: 'Reminder to tell clients not changed',
  acceptRequestedTime: 'Requested time not accepted',
  endSeries: 'Series not ended',
  saveExtraItem: 'Extra item not saved',
  deleteExtraItem: 'Extra item not removed',
  markNotificationsRead: 'Notifications not marked read',
  createInvoice: 'New invoice not saved',
  updateInvoice: 'Invoice changes not saved',
  deleteInvoice: 'Invoice not deleted',
  voidInvoice: 'Invoice not voided',
  reissueInvoice: 'Invoice not reissued',
  recordPayment: 'Payment not recorded',
  reversePayment: 'Payment not reversed',
  recordRefund: 'Refund not recorded',
  createStageInvoice: 'Deposit or progress invoice not saved',
  createAdjustmentNote: 'Adjustment note not issued',
  createSavedItem: 'Price book item not saved',
  updateSavedItem: 'Price book changes not saved',
  deleteSavedItem: 'Price book item not deleted',
  recordSavedItemUse: 'Price book order not updated',
  createWebsite: 'Website not started',
  updateWebsite: 'Website changes not saved',
  createExpense: 'New expense not saved',
  updateExpense: 'Expense changes not saved',
  deleteExpense: 'Expense not deleted',
  createJobNote: 'New note not saved',
  updateJobNote: 'Note changes not saved',
  deleteJobNote: 'Note not deleted',
  createJobPhoto: 'Photo not added',
  deleteJobPhoto: 'Photo not deleted',
  createFormTemplate: 'New form not saved',
  updateFormTemplate: 'Form changes not saved',
  deleteFormTemplate: 'Form not deleted',
  chooseJobForms: "Job's forms not saved",
  addJobForm: 'Form not added to the job',
  removeJobForm: 'Form not removed from the job',
  answerFormField: 'Form answer not saved',
  addFormPhoto: 'Photo not added to the form',
  removeFormPhoto: 'Photo not removed from the form',
  completeFormEntry: 'Form not completed',
  deleteFormEntry: 'Form answers not deleted',
  uploadFile: 'Picture not uploaded',
} satisfies Record<MutationName | typeof UPLOAD_ISSUE_NAME, string>;

const retryLabels: Record<string, string> = { stale_items: 'Use my items', stale_document: 'Record anyway' };

/** The input fields that the user typed or picked, by the last segment of their path. */
const fieldLabels: Record<string, string> = {
  name: 'Name',
  title: 'Title',
  abn: 'ABN',
  email: 'Email',
  phone: 'Phone',
  label: 'Label',
  address: 'Address',
  accessNotes: 'Access notes',
  message: 'Message',
  notes: 'Notes',
  licence: 'Licence',
  headline: 'Headline',
  tagline: 'Tagline',
  about: 'About',
  bsb: 'BSB',
  number: 'Account number',
  payId: 'PayID',
  invoicePrefix: 'Invoice prefix',
  nextInvoiceNo: 'Next invoice number',
  nextQuoteNo: 'Next quote number',
  supplier: 'Supplier',
  date: 'Date',
  amountCents: 'Amount',
  gstCents: 'GST',
  text: 'Note',
  reason: 'Reason',
  description: 'Description',
  unitPriceCents: 'Price',
  startAt: 'Start',
  endAt: 'Finish',
  receivedAt: 'Received',
  expiresOn: 'Valid until',
  dueDate: 'Due',
  dueOn: 'Due',
  qty: 'Quantity',
  unitCostCents: 'Your cost',
};

const inputSchema = z.looseObject({
  clientId: z.string().optional(),
  quoteId: z.string().optional(),
  jobId: z.string().optional(),
  invoiceId: z.string().optional(),
  visit: visitReferenceSchema.optional(),
  visits: z.array(visitReferenceSchema).optional(),
  entry: z.looseObject({ jobId: z.string() }).optional(),
  moves: z.array(z.looseObject({ visit: visitReferenceSchema })).optional(),
  items: lineItemsSchema.optional(),
  changes: z.looseObject({ items: lineItemsSchema.optional() }).optional(),
});
type Input = z.infer<typeof inputSchema>;

export async function listSyncIssues(
  reader: LocalReader,
  { timezone }: { timezone: string },
): Promise<SyncIssueDescription[]> {
  const issues = await reader.selectFrom('syncIssues').selectAll().orderBy('sequence').execute();
  return Promise.all(
    issues.map(async ({ id, name, input: inputText, errorCode }) => {
      const input = inputSchema.safeParse(parseJsonText(inputText)).data ?? {};
      return {
        id,
        title: titles[name] ?? 'Change not saved',
        reason: errorWording[isErrorCode(errorCode) ? errorCode : 'internal_error'],
        retryLabel: retryLabels[errorCode] ?? 'Retry',
        entries: [
          ...(await describeSubject(reader, input)),
          ...describeFields(input, timezone),
          ...describeItems(input),
          ...describeFormEdit(input),
        ],
      };
    }),
  );
}

async function describeSubject(reader: LocalReader, input: Input): Promise<Entry[]> {
  const document =
    (await findRow(reader, 'invoices', input.invoiceId ?? null)) ??
    (await findRow(reader, 'quotes', input.quoteId ?? null)) ??
    (await findRow(
      reader,
      'jobs',
      input.jobId ?? (input.entry ?? input.visit ?? input.visits?.[0] ?? input.moves?.[0]?.visit)?.jobId ?? null,
    ));
  const client = await findRow(reader, 'clients', input.clientId ?? document?.clientId ?? null);
  const text = [client?.name, document && 'number' in document && document.number, document?.title]
    .filter(Boolean)
    .join(' · ');
  return text ? [{ label: 'For', text }] : [];
}

function describeFields(input: Input, timezone: string): Entry[] {
  return Object.entries<unknown>(flattenObject(input)).flatMap(([path, value]) => {
    if (path.startsWith('entry.') || path.includes('items.')) return [];
    const field = path.slice(path.lastIndexOf('.') + 1);
    // A visit reference repeats the stored times; the user did not enter them.
    const label = /(^|\.)visits?\./.test(path) ? undefined : fieldLabels[field];
    const text = label && formatValue(field, value, timezone);
    return label && text ? [{ label, text }] : [];
  });
}

function formatValue(field: string, value: unknown, timezone: string): string {
  if (typeof value === 'number') return field.endsWith('Cents') ? formatMoney(value) : String(value);
  if (typeof value !== 'string') return '';
  if (field.endsWith('At')) return formatDayAndTime(value, timezone);
  return /(On|Date|^date)$/.test(field) ? formatDate(value, 'full') : value;
}

function describeItems({ items, changes }: Input): Entry[] {
  return (items ?? changes?.items ?? []).map((item, index) => ({
    label: `Item ${index + 1}`,
    text: `${item.description}, ${describeLine(item, true)}`,
  }));
}
