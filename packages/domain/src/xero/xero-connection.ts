import { z } from 'zod';
import { expenseCategorySchema } from '../expenses/expense.ts';
import { idSchema } from '../fields/id.ts';
import { paymentSchema } from '../invoices/invoice.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const xeroOrganisationSchema = z.object({ id: z.string(), name: z.string() });
export type XeroOrganisation = z.infer<typeof xeroOrganisationSchema>;

const accountKeySchema = z.string().min(1, 'Choose an account.').max(50);

export const xeroSettingsSchema = z.object({
  /** Invoices and expenses with an earlier date are not sent. */
  startDate: dateSchema,
  salesAccountCode: accountKeySchema,
  // A bank account can lack a code, so it is named by its id.
  paymentAccountIds: z.record(paymentSchema.shape.method, accountKeySchema),
  /** Null if expenses are not sent. */
  expenses: z
    .object({ bankAccountId: accountKeySchema, accountCodes: z.record(expenseCategorySchema, accountKeySchema) })
    .nullable(),
});
export type XeroSettings = z.infer<typeof xeroSettingsSchema>;

/** The units of sync. An invoice includes its payments and adjustment notes; a receipt has its expense's id. */
export const xeroRecordKindSchema = z.enum(['client', 'invoice', 'expense', 'receipt']);
export type XeroRecordKind = z.infer<typeof xeroRecordKindSchema>;

export const xeroRecordSchema = z.object({
  recordKind: xeroRecordKindSchema,
  recordId: idSchema,
  /** The invoice's number, or the client's or supplier's name. */
  recordName: z.string(),
});
export type XeroRecord = z.infer<typeof xeroRecordSchema>;

const xeroLogEntrySchema = xeroRecordSchema.extend({
  event: z.enum([
    'created',
    'updated',
    'removed',
    'voided',
    'payment_sent',
    'payment_removed',
    'payment_imported',
    'payment_withdrawn',
    'credit_note_sent',
    'refund_sent',
    'problem',
  ]),
  amountCents: z.int().nullable(),
  createdAt: instantSchema,
});
export type XeroLogEntry = z.infer<typeof xeroLogEntrySchema>;

/** What the phone knows of the connection. Its id is the business's, and only the server writes it. */
export const xeroConnectionSchema = z.object({
  id: idSchema,
  /** `setup` waits for the owner to choose the organisation and accounts, and `expired` for them to reconnect. */
  status: z.enum(['setup', 'active', 'expired']),
  organisation: xeroOrganisationSchema.nullable(),
  settings: xeroSettingsSchema.nullable(),
  lastSyncedAt: instantSchema.nullable(),
  waitingCounts: z.partialRecord(xeroRecordKindSchema, z.int()),
  /** Why the last sync stopped early, and when the next one starts. */
  delay: z.object({ reason: z.enum(['rate_limit', 'outage']), retryAt: instantSchema }).nullable(),
  /** The latest entries, newest first. */
  log: z.array(xeroLogEntrySchema),
});
export type XeroConnection = z.infer<typeof xeroConnectionSchema>;
