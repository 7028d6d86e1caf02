import { getReplacementInvoiceId } from '@trade-service/domain';
import { router } from 'expo-router';
import { useAccount } from '../../sync/account-context.ts';
import { useAction } from '../../ui/use-action.ts';

/** Returns the handler that reissues a void invoice and opens its replacement. */
export function useReissueInvoice(invoiceId: string): () => void {
  const { mutate } = useAccount();
  return useAction(async () => {
    await mutate('reissueInvoice', { invoiceId });
    router.push(`/invoices/${getReplacementInvoiceId(invoiceId)}`);
  }).run;
}
