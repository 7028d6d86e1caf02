import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { xeroOrganisationSchema, xeroSettingsSchema } from './xero-connection.ts';

const organisationIdSchema = z.string().min(1).max(50);

/** `key` is the value that the settings store: the account's code or its id. */
const accountOptionsSchema = z.array(z.object({ key: z.string(), label: z.string() }));
export type XeroAccountOptions = z.infer<typeof accountOptionsSchema>;

const xeroAccountChoicesSchema = z.object({
  sales: accountOptionsSchema,
  payment: accountOptionsSchema,
  bank: accountOptionsSchema,
  expense: accountOptionsSchema,
});
export type XeroAccountChoices = z.infer<typeof xeroAccountChoicesSchema>;

export const xeroOrganisationsResponseSchema = z.object({ organisations: z.array(xeroOrganisationSchema) });

export const xeroAccountsRequestSchema = z.object({ organisationId: organisationIdSchema });

export const xeroAccountsResponseSchema = z.object({
  choices: xeroAccountChoicesSchema,
  /** `expenses` is null if the organisation lacks the accounts for them. */
  suggestedSettings: xeroSettingsSchema,
  shouldSendExpenses: z.boolean(),
});
export type XeroAccountsResponse = z.infer<typeof xeroAccountsResponseSchema>;

export const xeroSetupRequestSchema = xeroAccountsRequestSchema.extend({ settings: xeroSettingsSchema });
export type XeroSetupRequest = z.infer<typeof xeroSetupRequestSchema>;

export const xeroResolveRequestSchema = z.object({
  problemId: idSchema,
  /** `same_payment` and `separate_payments` answer a `possible_duplicate`. */
  action: z.enum(['retry', 'dismiss', 'same_payment', 'separate_payments']),
});
export type XeroResolveRequest = z.infer<typeof xeroResolveRequestSchema>;
