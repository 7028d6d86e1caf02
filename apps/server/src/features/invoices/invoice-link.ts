import type { Invoice } from '@trade-service/domain';

export const INVOICE_PATH = '/i';

/** Returns the URL of an invoice's public page, or null on a draft. */
export function getInvoiceLink(publicUrl: string, { publicToken }: Invoice): string | null {
  return publicToken && `${publicUrl}${INVOICE_PATH}/${publicToken}`;
}
