import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { voidInvoice } from '@trade-service/domain';

/** Records a payment offline on a demo invoice that another device voids meanwhile, then reconnects on Today. */
export async function recordRejectedPayment(phone: PhoneDriver): Promise<void> {
  const { dependencies } = phone.server;
  await phone.setOffline(true);
  await phone.openTab('Money');
  await phone.tapButtons('Mia Chen', 'Record payment', 'Save payment', 'Back');

  const { businessId, invoiceId } = await dependencies.database
    .selectFrom('invoices')
    .innerJoin('businesses', 'businesses.id', 'invoices.businessId')
    .innerJoin('users', 'users.id', 'businesses.ownerUid')
    .select(['invoices.businessId', 'invoices.id as invoiceId'])
    .where('users.subject', '=', phone.accountName)
    .where('title', '=', 'Burst pipe repair')
    .executeTakeFirstOrThrow();
  await writeBusiness(dependencies, businessId, (context) => voidInvoice(context, { invoiceId }));

  await phone.setOffline(false);
  await phone.openTab('Today');
}
