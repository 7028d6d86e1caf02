import type { PhoneDriver } from './phone-driver.ts';
import { getBusinessId, writeRecords } from './write-records.ts';
import { voidInvoice } from '@trade-service/domain';

/** Records a payment offline on a demo invoice that another device voids meanwhile, then reconnects on Today. */
export async function recordRejectedPayment(phone: PhoneDriver): Promise<void> {
  await phone.setOffline(true);
  await phone.openTab('Money');
  await phone.tapButtons('Mia Chen', 'Record payment', 'Save payment', 'Back');

  const { invoiceId } = await phone.server.dependencies.database
    .selectFrom('invoices')
    .select('id as invoiceId')
    .where('businessId', '=', await getBusinessId(phone))
    .where('title', '=', 'Burst pipe repair')
    .executeTakeFirstOrThrow();
  await writeRecords(phone, (context) => voidInvoice(context, { invoiceId }));

  await phone.setOffline(false);
  await phone.openTab('Today');
}
