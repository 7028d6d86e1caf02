import { zodResolver } from '@hookform/resolvers/zod';
import type { Deduction, Job, LineItem, Pricing } from '@trade-service/domain';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useGuardedUpdate } from '../documents/use-guarded-update.ts';
import {
  buildJobPricing,
  canChooseTaxMode,
  createPriceFormSchema,
  findBillingErrorMessage,
  getInitialTaxMode,
  type PriceFormValues,
} from './price-form.ts';

interface PriceForm {
  form: UseFormReturn<PriceFormValues>;
  /** The job, with `extraLines` after its own. */
  billedJob: Job;
  /** The pricing of the job's invoice: the lines of `billedJob` and those entered so far, less `deductions`. */
  pricing: Pricing;
  isValid: boolean;
  /**
   * Adds the entered lines to the job, and saves a chosen tax mode as the business's `callOutTaxMode`. Resolves with
   * false if the form shows an error instead.
   */
  savePrice: (options: { isRequired: boolean }) => Promise<boolean>;
}

/** `extraLines` are the unbilled extra items of a job that used to be a series. */
export function usePriceForm(job: Job, extraLines: LineItem[], deductions: Deduction[]): PriceForm {
  const { mutate, createId } = useAccount();
  const guardUpdate = useGuardedUpdate();
  const business = useBusiness();
  const billedJob = { ...job, items: [...job.items, ...extraLines] };
  const context = { job: billedJob, business };
  const schema = createPriceFormSchema(context);
  const form = useForm<PriceFormValues>({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', taxMode: getInitialTaxMode(context), pickedItems: [] },
  });
  const values = useWatch({ control: form.control, compute: (formValues: PriceFormValues) => formValues });
  const pricing = { ...buildJobPricing(values, context), deductions };

  async function savePrice({ isRequired }: { isRequired: boolean }): Promise<boolean> {
    if (!(await form.trigger('amount', { shouldFocus: true }))) return false;
    const message = isRequired && findBillingErrorMessage(pricing);
    if (message) {
      form.setError('amount', { message }, { shouldFocus: true });
      return false;
    }
    if (canChooseTaxMode(context) && pricing.taxMode !== business.callOutTaxMode) {
      await mutate('updateBusiness', { changes: { callOutTaxMode: pricing.taxMode } });
    }
    const enteredLines = pricing.items.slice(billedJob.items.length);
    if (enteredLines.length === 0) return true;

    const items = [...job.items, ...enteredLines.map((line) => ({ ...line, id: createId() }))];
    const changes = { items, taxMode: pricing.taxMode };
    await guardUpdate(job.items, (baseItemsHash) => mutate('updateJob', { jobId: job.id, changes, baseItemsHash }));
    return true;
  }

  return { form, billedJob, pricing, isValid: schema.safeParse(values).success, savePrice };
}
