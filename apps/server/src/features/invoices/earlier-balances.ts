import {
  formatDate,
  getBalanceCents,
  listUnpaidDeductedInvoices,
  type AmountRow,
  type Invoice,
  type StoreReader,
} from '@trade-service/domain';
import { uniqBy } from 'es-toolkit';
import { formatEarlierBalances, type DocumentView } from '../documents/document-view.ts';

/** Describes what is unpaid of the deposit and progress invoices that `invoice` deducts. */
export async function buildEarlierBalancesView(
  store: StoreReader,
  invoice: Invoice,
  issueDate: string,
): Promise<Pick<DocumentView, 'earlierBalances' | 'totalsNotice'>> {
  if (invoice.status === 'void') return { earlierBalances: [], totalsNotice: null };

  const unpaidInvoices = await listUnpaidDeductedInvoices(store, invoice);
  const earlierBalances = unpaidInvoices.map((unpaid) => buildBalanceRow(unpaid, getBalanceCents(unpaid)));
  const balancesAtIssue = invoice.status === 'draft' ? earlierBalances : await listBalancesAtIssue(store, invoice);
  const totalsNotice =
    balancesAtIssue.length === 0
      ? null
      : `Also owing for this job as at ${formatDate(issueDate, 'full')}: ${formatEarlierBalances(balancesAtIssue)}. That was invoiced earlier, and is not part of the total above.`;
  return { earlierBalances, totalsNotice };
}

async function listBalancesAtIssue(store: StoreReader, { deductions }: Invoice): Promise<AmountRow[]> {
  const rows: AmountRow[] = [];
  for (const { invoiceId, balanceAtIssueCents } of uniqBy(deductions, (deduction) => deduction.invoiceId)) {
    if (balanceAtIssueCents) rows.push(buildBalanceRow(await store.get('invoices', invoiceId), balanceAtIssueCents));
  }
  return rows;
}

function buildBalanceRow({ number }: Invoice, amountCents: number): AmountRow {
  return { label: String(number), amountCents };
}
