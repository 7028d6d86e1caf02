import { listPlannedInvoices, type PlannedInvoice } from '../../apps/mobile/src/features/billing/billing-queries.ts';
import type { TestPhone } from './test-phone.ts';
import { businessSetup } from '@trade-service/domain/testing';

/** Returns the invoices that monthly billing would create on `phone`, for the visits through `lastDate`. */
export function planInvoices({ account }: TestPhone, lastDate: string | null = null): Promise<PlannedInvoice[]> {
  const { timezone, gstRegistered } = businessSetup;
  return listPlannedInvoices(account.database.reader, { lastDate, timezone, gstRegistered });
}

export async function syncAndPlanInvoices(phone: TestPhone, lastDate: string | null = null): Promise<PlannedInvoice[]> {
  await phone.sync();
  return planInvoices(phone, lastDate);
}
