import { zodResolver } from '@hookform/resolvers/zod';
import { calculateTotals, type Job, type Pricing } from '@trade-service/domain';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useGuardedUpdate } from '../documents/use-guarded-update.ts';
import { buildJobPricing, createPriceFormSchema, type PriceFormValues } from './price-form.ts';

interface PriceForm {
  form: UseFormReturn<PriceFormValues>;
  /** The job's pricing with what has been entered so far. */
  pricing: Pricing;
  isValid: boolean;
  /** Adds the entered lines to the job. Resolves with false if the form shows an error instead. */
  savePrice: (options: { isRequired: boolean }) => Promise<boolean>;
}

export function usePriceForm(job: Job): PriceForm {
  const { mutate, createId } = useAccount();
  const guardUpdate = useGuardedUpdate();
  const context = { job, business: useBusiness() };
  const schema = createPriceFormSchema(context);
  const form = useForm<PriceFormValues>({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', taxMode: job.taxMode, pickedItems: [] },
  });
  const values = useWatch({ control: form.control, compute: (formValues: PriceFormValues) => formValues });
  const pricing = buildJobPricing(values, context);

  async function savePrice({ isRequired }: { isRequired: boolean }): Promise<boolean> {
    if (!(await form.trigger('amount', { shouldFocus: true }))) return false;
    if (isRequired && calculateTotals(pricing).totalCents === 0) {
      form.setError('amount', { message: 'Enter the price.' }, { shouldFocus: true });
      return false;
    }
    if (pricing.items.length === job.items.length) return true;

    const items = pricing.items.map((item) => (job.items.includes(item) ? item : { ...item, id: createId() }));
    const changes = { items, taxMode: pricing.taxMode };
    await guardUpdate(job.items, (baseItemsHash) => mutate('updateJob', { jobId: job.id, changes, baseItemsHash }));
    return true;
  }

  return { form, pricing, isValid: schema.safeParse(values).success, savePrice };
}
