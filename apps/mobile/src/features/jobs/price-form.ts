import {
  calculateTotals,
  errorWording,
  findTotalsError,
  getSavedLine,
  parseMoney,
  positiveAmountCentsSchema,
  type Business,
  type Job,
  type LineItem,
  type Pricing,
  type SavedItem,
  type TaxMode,
} from '@trade-service/domain';
import { z } from 'zod';
import { moneyTextSchema } from '../../ui/forms/text-schemas.ts';

export interface PickedItem {
  savedItem: SavedItem;
  qty: number;
}

export interface PriceFormValues {
  /** The text of the price field, which may be blank. */
  amount: string;
  /** Whether `amount` includes GST. Picked items are converted to it. */
  taxMode: TaxMode;
  pickedItems: PickedItem[];
}

export interface PriceFormContext {
  job: Pick<Job, 'id' | 'title' | 'items' | 'taxMode' | 'scheduleType'>;
  business: Pick<Business, 'gstRegistered' | 'defaultGstCode' | 'callOutTaxMode'>;
}

const amountSchema = moneyTextSchema.pipe(positiveAmountCentsSchema);

/** False for a series, whose items would price every visit. */
export function isUnpriced({ scheduleType, items }: Pick<Job, 'scheduleType' | 'items'>): boolean {
  return scheduleType !== 'recurring' && items.every(({ unitPriceCents }) => unitPriceCents === 0);
}

/** False for a priced job, since another tax mode would change what its prices come to. */
export function canChooseTaxMode({ job, business }: PriceFormContext): boolean {
  return business.gstRegistered && business.defaultGstCode === 'GST' && isUnpriced(job);
}

export function getInitialTaxMode(context: PriceFormContext): TaxMode {
  return canChooseTaxMode(context) ? context.business.callOutTaxMode : context.job.taxMode;
}

/**
 * Returns the job's pricing with the form's lines: the amount, then the picked items. Those have the `id` of the job or
 * the saved item until they are saved.
 */
export function buildJobPricing(
  { amount, taxMode, pickedItems }: PriceFormValues,
  { job, business: { gstRegistered, defaultGstCode } }: PriceFormContext,
): Pricing {
  const unitPriceCents = parseMoney(amount) ?? 0;
  const description = isUnpriced(job) ? job.title : 'Extra work';
  const amountLines: LineItem[] =
    unitPriceCents > 0
      ? [{ id: job.id, description, kind: 'service', qty: 1, unitPriceCents, gstCode: defaultGstCode }]
      : [];
  const pickedLines = pickedItems.map((pickedItem) => getPickedLine(pickedItem, { taxMode, gstRegistered }));
  return { items: [...job.items, ...amountLines, ...pickedLines], taxMode, gstRegistered };
}

export function getPickedLine({ savedItem, qty }: PickedItem, pricing: Omit<Pricing, 'items'>): LineItem {
  return { ...getSavedLine(savedItem, pricing), qty };
}

/** Returns the form's error if an invoice with `pricing` would bill nothing. */
export function findBillingErrorMessage(pricing: Pricing): string | undefined {
  if (calculateTotals(pricing).totalCents > 0) return undefined;
  return pricing.deductions?.length ? "There's nothing left to bill." : 'Enter the price.';
}

/** A blank form is valid, since the job can be priced later. */
export function createPriceFormSchema(context: PriceFormContext): z.ZodType<PriceFormValues, PriceFormValues> {
  return z.custom<PriceFormValues>().superRefine((values, refinement) => {
    const message = findErrorMessage(values, context);
    if (message) refinement.addIssue({ code: 'custom', path: ['amount'], message });
  });
}

function findErrorMessage(values: PriceFormValues, context: PriceFormContext): string | undefined {
  const amountError = values.amount.trim() === '' ? undefined : amountSchema.safeParse(values.amount).error;
  if (amountError) return amountError.issues[0]?.message;
  const totalsError = findTotalsError(buildJobPricing(values, context));
  return totalsError ? errorWording[totalsError.code] : undefined;
}
