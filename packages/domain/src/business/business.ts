import { z } from 'zod';
import { emailSchema } from '../fields/email.ts';
import { idSchema } from '../fields/id.ts';
import { phoneSchema } from '../fields/phone.ts';
import { shortTextSchema } from '../fields/text.ts';
import { gstCodeSchema, taxModeSchema } from '../money/line-item.ts';
import { subscriptionFieldsSchema } from '../subscription/subscription.ts';
import { timezoneSchema } from '../time/time-schemas.ts';
import { abnSchema, removeSeparators } from './abn.ts';

export const bankAccountSchema = z.object({
  name: shortTextSchema.min(1, 'Enter the name on the account.'),
  bsb: z
    .string()
    .overwrite(removeSeparators)
    .regex(/^\d{6}$/, 'A BSB has 6 digits.'),
  number: z
    .string()
    .overwrite(removeSeparators)
    .regex(/^\d{5,10}$/, 'An account number has 5 to 10 digits.'),
});

export function formatBsb(bsb: string): string {
  return `${bsb.slice(0, 3)}-${bsb.slice(3)}`;
}

const SEQUENCE_NUMBER_MESSAGE = 'Enter a whole number from 1 to 99,999,999.';
const sequenceNumberSchema = z
  .int(SEQUENCE_NUMBER_MESSAGE)
  .min(1, SEQUENCE_NUMBER_MESSAGE)
  .max(99_999_999, SEQUENCE_NUMBER_MESSAGE);

/** What first-time setup asks for. */
export const businessSetupSchema = z.object({
  name: shortTextSchema.min(1, 'Enter your business name.'),
  abn: abnSchema,
  gstRegistered: z.boolean(),
  defaultGstCode: gstCodeSchema,
  logoFileId: idSchema.nullable(),
  email: emailSchema,
  phone: phoneSchema,
  invoicePrefix: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9_-]{0,10}$/, 'Use up to 10 letters, digits or dashes.'),
  timezone: timezoneSchema,
});
export type BusinessSetup = z.infer<typeof businessSetupSchema>;

/** Everything that the owner can change. */
export const businessFieldsSchema = businessSetupSchema.extend({
  address: shortTextSchema,
  licence: shortTextSchema,
  bankAccount: bankAccountSchema.nullable(),
  payId: shortTextSchema,
  paymentTermsDays: z.int().min(0).max(365),
  defaultTaxMode: taxModeSchema,
  /** The tax mode that the price of a job completed without one starts with: the one chosen last. */
  callOutTaxMode: taxModeSchema,
  gstBasis: z.enum(['cash', 'accrual']),
  nextInvoiceNo: sequenceNumberSchema,
  nextQuoteNo: sequenceNumberSchema,
  hasAutomaticReminders: z.boolean(),
  isGettingStartedHidden: z.boolean(),
});
export type BusinessFields = z.infer<typeof businessFieldsSchema>;

export const businessSchema = businessFieldsSchema.extend({
  id: idSchema,
  ...subscriptionFieldsSchema.shape,
  nextAdjustmentNoteNo: sequenceNumberSchema,
  /** The state of the business's Stripe account: `onboarding` waits on the owner, and `pending` on Stripe. */
  cardPaymentStatus: z.enum(['disconnected', 'onboarding', 'pending', 'active', 'rejected']),
});
export type Business = z.infer<typeof businessSchema>;
