import type { z } from 'zod';
import { businessSchema } from '../business/business.ts';
import { clientSchema, locationSchema } from '../clients/client.ts';
import { deliverySchema } from '../documents/delivery.ts';
import { expenseSchema } from '../expenses/expense.ts';
import { extraItemSchema } from '../extra-items/extra-item.ts';
import { formEntrySchema } from '../forms/form-entry.ts';
import { formTemplateSchema } from '../forms/form-template.ts';
import { jobFormSchema } from '../forms/job-form.ts';
import { adjustmentNoteSchema } from '../invoices/adjustment-note.ts';
import { invoiceSchema, paymentSchema } from '../invoices/invoice.ts';
import { jobNoteSchema, jobPhotoSchema } from '../job-records/job-record.ts';
import { jobSchema } from '../jobs/job.ts';
import { visitSchema } from '../jobs/visit.ts';
import { leadSchema } from '../leads/lead.ts';
import { notificationSchema } from '../notifications/notification.ts';
import { savedItemSchema } from '../price-book/saved-item.ts';
import { projectSchema } from '../projects/project.ts';
import { quoteSchema } from '../quotes/quote.ts';
import { websiteSchema } from '../website/website.ts';
import { xeroConnectionSchema } from '../xero/xero-connection.ts';
import { xeroProblemSchema } from '../xero/xero-problem.ts';

/** The tables that sync. A row holds exactly the fields of its schema, on both sides. */
export const rowSchemas = {
  businesses: businessSchema,
  clients: clientSchema,
  locations: locationSchema,
  leads: leadSchema,
  quotes: quoteSchema,
  jobs: jobSchema,
  visits: visitSchema,
  invoices: invoiceSchema,
  extraItems: extraItemSchema,
  payments: paymentSchema,
  adjustmentNotes: adjustmentNoteSchema,
  savedItems: savedItemSchema,
  deliveries: deliverySchema,
  notifications: notificationSchema,
  projects: projectSchema,
  expenses: expenseSchema,
  formTemplates: formTemplateSchema,
  jobForms: jobFormSchema,
  formEntries: formEntrySchema,
  jobNotes: jobNoteSchema,
  jobPhotos: jobPhotoSchema,
  xeroConnections: xeroConnectionSchema,
  xeroProblems: xeroProblemSchema,
  websites: websiteSchema,
};

export type TableName = keyof typeof rowSchemas;
export type Rows = { [Table in TableName]: z.infer<(typeof rowSchemas)[Table]> };

export function isTableName(name: string): name is TableName {
  return Object.hasOwn(rowSchemas, name);
}

export const tableNames = Object.keys(rowSchemas).filter(isTableName);

/** The fields that `Store.list` accepts. Each has an index in both databases. */
export interface IndexedFields {
  businesses: never;
  clients: never;
  locations: 'clientId';
  leads: 'clientId';
  quotes: 'clientId' | 'leadId' | 'number';
  jobs: 'clientId' | 'leadId' | 'projectId';
  visits: 'jobId' | 'invoiceId';
  invoices: 'clientId' | 'jobId' | 'number';
  extraItems: 'jobId' | 'visitId' | 'invoiceId';
  payments: 'invoiceId';
  adjustmentNotes: 'invoiceId';
  savedItems: never;
  xeroConnections: never;
  xeroProblems: never;
  websites: never;
  deliveries: 'documentId';
  notifications: never;
  formTemplates: 'isDefault';
  jobForms: 'jobId';
  formEntries: 'jobId';
  projects: 'clientId';
  expenses: 'jobId' | 'projectId';
  jobNotes: 'jobId';
  jobPhotos: 'jobId';
}
