import { formatAbn, formatBsb, formatPhone, joinDetails, type Seller } from '@trade-service/domain';
import type { Detail } from '../../pages/render-email.ts';

/** Returns "ABN 51 824 753 556 · Lic. 123456C". Free text such as "QBCC 123456" gets no prefix. */
export function formatRegistration({ abn, licence }: Seller): string {
  return joinDetails(`ABN ${formatAbn(abn)}`, /^\S+$/.test(licence) ? `Lic. ${licence}` : licence);
}

export function formatEmailFooter(seller: Seller): string {
  const contactLine = `Questions? Reply to this email or call ${formatPhone(seller.phone)}.`;
  return [contactLine, seller.name, formatRegistration(seller)].join('\n');
}

/** Returns "Call Harbour Plumbing on 0491 570 006", with no-break spaces in the number. */
export function formatCallPrompt({ name, phone }: Seller): string {
  return `Call ${name} on ${formatPhone(phone).replaceAll(' ', '\u00a0')}`;
}

export function getPaymentDetails({ bankAccount, payId }: Pick<Seller, 'bankAccount' | 'payId'>): Detail[] {
  const details: Detail[] = [];
  if (bankAccount) {
    details.push(
      { label: 'Account name', value: bankAccount.name },
      { label: 'BSB', value: formatBsb(bankAccount.bsb) },
      { label: 'Account number', value: bankAccount.number },
    );
  }
  if (payId) details.push({ label: 'PayID', value: payId });
  return details;
}

/** Returns how to pay invoice `number` by transfer, or nothing if the seller has given no account. */
export function getTransferDetails(seller: Pick<Seller, 'bankAccount' | 'payId'>, number: string | null): Detail[] {
  const details = getPaymentDetails(seller);
  return details.length > 0 && number !== null ? [...details, { label: 'Reference', value: number }] : details;
}
