import { isEqual } from 'es-toolkit/predicate';
import type { Business } from '../business/business.ts';
import type { Deduction } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { StoreReader } from '../store/store.ts';
import { getAdjustedPortions } from './adjustment-note.ts';
import { getBalanceCents, isInForce, type Invoice } from './invoice.ts';

export const stageLabels = { deposit: 'Deposit', progress: 'Progress payment' };

/** Returns what a job's next ordinary invoice deducts: its deposit and progress invoices that none has deducted yet. */
export async function listPendingDeductions(
  { store, business }: { store: StoreReader; business: Business },
  jobId: string | null,
): Promise<Deduction[]> {
  if (jobId === null) return [];
  const invoices = (await store.list('invoices', 'jobId', jobId)).filter(isInForce);
  const deductions: Deduction[] = [];
  for (const invoice of invoices.sort((left, right) => left.createdAt.localeCompare(right.createdAt))) {
    if (invoice.stage === null || isDeducted(invoice, invoices)) continue;
    const notes = await store.list('adjustmentNotes', 'invoiceId', invoice.id);
    const description = `Less ${stageLabels[invoice.stage].toLowerCase()} ${invoice.number ?? ''}`.trim();
    for (const portion of getAdjustedPortions(invoice, notes, business)) {
      deductions.push({ ...portion, invoiceId: invoice.id, description });
    }
  }
  return deductions;
}

/** Brings a job's ordinary drafts up to date. Call it after one of the job's invoices is issued, adjusted or voided. */
export async function refreshDraftDeductions(context: MutationContext, jobId: string | null): Promise<void> {
  if (jobId === null) return;
  const deductions = await listPendingDeductions(context, jobId);
  for (const invoice of await context.store.list('invoices', 'jobId', jobId)) {
    if (invoice.status === 'draft' && invoice.stage === null && !isEqual(invoice.deductions, deductions)) {
      await context.store.update('invoices', invoice.id, { deductions });
    }
  }
}

/** Returns the invoices that `invoice` deducts and that have a balance, which its own total does not include. */
export async function listUnpaidDeductedInvoices(
  store: StoreReader,
  invoice: Pick<Invoice, 'deductions'>,
): Promise<Invoice[]> {
  const invoiceIds = new Set(invoice.deductions.map(({ invoiceId }) => invoiceId));
  const unpaidInvoices: Invoice[] = [];
  for (const invoiceId of invoiceIds) {
    const deductedInvoice = await store.find('invoices', invoiceId);
    if (deductedInvoice && getBalanceCents(deductedInvoice) > 0) unpaidInvoices.push(deductedInvoice);
  }
  return unpaidInvoices;
}

/** Returns the deductions that `invoice` is issued with: those of an unpaid invoice gain its current balance. */
export async function buildIssuedDeductions(store: StoreReader, invoice: Invoice): Promise<Deduction[]> {
  const unpaidInvoices = await listUnpaidDeductedInvoices(store, invoice);
  return invoice.deductions.map((deduction) => {
    const unpaidInvoice = unpaidInvoices.find(({ id }) => id === deduction.invoiceId);
    return unpaidInvoice ? { ...deduction, balanceAtIssueCents: getBalanceCents(unpaidInvoice) } : deduction;
  });
}

export function isDeducted({ id }: Invoice, jobInvoices: Invoice[]): boolean {
  return jobInvoices.filter(isInForce).some(({ deductions }) => deductions.some(({ invoiceId }) => invoiceId === id));
}
