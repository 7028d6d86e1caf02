import { formatMoney } from '@trade-service/domain';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { useState } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import type { PlannedInvoice } from './billing-queries.ts';
import { sendPlannedInvoice, type BillingResult } from './send-planned-invoice.ts';

export interface BillingRun {
  invoices: PlannedInvoice[];
  /** By the invoice's key, as each finishes. */
  results: Record<string, BillingResult>;
}

interface BillingRunner {
  /** Null until the user confirms. */
  run: BillingRun | null;
  startRun: AsyncAction<[PlannedInvoice[]]>;
  retryFailures: AsyncAction<[BillingRun]>;
}

export function useBillingRun(): BillingRunner {
  const { feedback } = useServices();
  const account = useAccount();
  const { gstRegistered } = useBusiness();
  const [run, setRun] = useState<BillingRun | null>(null);

  /** Sends each invoice that has no result, or has failed. */
  async function sendRemaining({ invoices, results: priorResults }: BillingRun): Promise<void> {
    const remainingInvoices = invoices.filter(({ key }) => (priorResults[key]?.outcome ?? 'failed') === 'failed');
    let results = omit(
      priorResults,
      remainingInvoices.map(({ key }) => key),
    );
    setRun({ invoices, results });
    for (const invoice of remainingInvoices) {
      const attempt = { ...invoice, invoiceId: priorResults[invoice.key]?.invoiceId };
      results = { ...results, [invoice.key]: await sendPlannedInvoice(account, attempt, gstRegistered) };
      setRun({ invoices, results });
    }
    account.sync.requestSync();
    feedback.playSuccessHaptic();
  }

  const startRun = useAction(async (invoices: PlannedInvoice[]) => {
    // Checks the connection before any invoice is created.
    await account.sync.flush();
    const isConfirmed = await feedback.confirm({
      title: `Send ${formatCount(invoices.length, 'invoice')}?`,
      message: `The total is ${formatMoney(sumBy(invoices, ({ totalCents }) => totalCents))}. A sent invoice can't be edited.`,
      confirmLabel: 'Send',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    if (isConfirmed) await sendRemaining({ invoices, results: {} });
  });

  const retryFailures = useAction(async (finishedRun: BillingRun) => {
    await account.sync.flush();
    await sendRemaining(finishedRun);
  });

  return { run, startRun, retryFailures };
}
