import {
  isExtraItemWaived,
  joinDetails,
  sortExtraItems,
  type ExtraItem,
  type Invoice,
  type Job,
} from '@trade-service/domain';

/** Formats extra items as "2 × Acid · Filter sock". */
export function formatExtraItems(extraItems: ExtraItem[]): string {
  const labels = sortExtraItems(extraItems).map(({ item: { qty, description } }) =>
    qty === 1 ? description : `${qty} × ${description}`,
  );
  return joinDetails(...labels);
}

/** Says whether the issued `invoice`, to which `extraItem` is linked, charged for it. */
export function describeIssuedExtraItem(extraItem: ExtraItem, invoice: Invoice): string {
  return `${isExtraItemWaived(extraItem, invoice) ? 'Not charged on' : 'On'} ${invoice.number ?? 'an invoice'}`;
}

/** Says which invoice a new extra item goes on. `visitInvoice` is the one that bills the visit. */
export function describeExtraBilling({ billing }: Job, visitInvoice: Invoice | undefined): string {
  if (!visitInvoice) return `For this visit only, on ${billing === 'monthly' ? 'the monthly' : 'its'} invoice.`;
  if (visitInvoice.status === 'draft') return "Anything you add goes on this visit's draft invoice.";
  return `This visit is on ${visitInvoice.number ?? 'an invoice'} already. Anything you add goes on the next invoice.`;
}
