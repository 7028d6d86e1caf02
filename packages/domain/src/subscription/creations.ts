import { createInvoiceInputSchema } from '../invoices/create-invoice.ts';
import type { MutationName } from '../mutations/phone-mutations.ts';
import type { StoreReader } from '../store/store.ts';

const blockedMutationNames: ReadonlySet<string> = new Set<MutationName>([
  'createClient',
  'createQuote',
  'createJob',
  'createInvoice',
  'createStageInvoice',
  'reissueInvoice',
  'importClients',
  'createLead',
  'convertLead',
  'createProject',
  'createExpense',
]);

/** Returns true if a lapse blocks the mutation. */
export async function isCreation(
  store: StoreReader,
  { name, input }: { name: string; input: unknown },
): Promise<boolean> {
  if (name === 'createInvoice' && (await isInvoiceForCompletedWork(store, input))) return false;
  return blockedMutationNames.has(name);
}

/** A payment on the spot needs an invoice to be recorded against. Sending that invoice is still blocked. */
async function isInvoiceForCompletedWork(store: StoreReader, input: unknown): Promise<boolean> {
  const jobId = createInvoiceInputSchema.safeParse(input).data?.jobId;
  if (!jobId) return false;
  return (await store.list('visits', 'jobId', jobId)).some(({ state }) => state === 'done');
}
